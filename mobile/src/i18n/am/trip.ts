import type { trip as english } from '../en/trip';

export const trip: typeof english = {};
