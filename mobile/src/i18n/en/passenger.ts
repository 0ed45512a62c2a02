export const passenger = {};
