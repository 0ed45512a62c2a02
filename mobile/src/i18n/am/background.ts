import type { background as english } from '../en/background';

export const background: typeof english = {};
