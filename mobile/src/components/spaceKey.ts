/** Android and iOS already press a focused control with the space key. */
export const SPACE_KEY_PROPS = {};
