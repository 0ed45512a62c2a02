import type * as english from '../en/operator';

export const operator: typeof english.operator = {};

export const operatorRefusals: typeof english.operatorRefusals = {};
