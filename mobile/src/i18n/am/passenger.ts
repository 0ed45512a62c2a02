import type { passenger as english } from '../en/passenger';

export const passenger: typeof english = {};
