export const background = {};
