export const safety = {};

export const safetyRefusals = {};
