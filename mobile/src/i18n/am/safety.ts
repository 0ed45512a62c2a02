import type * as english from '../en/safety';

export const safety: typeof english.safety = {};

export const safetyRefusals: typeof english.safetyRefusals = {};
