import type { driver as english } from '../en/driver';

export const driver: typeof english = {};
