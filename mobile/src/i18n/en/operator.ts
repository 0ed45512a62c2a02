export const operator = {};

export const operatorRefusals = {};
