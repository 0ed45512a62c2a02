import type { BackgroundLocation } from './locationSource';

/** A browser has no background location. An open tab keeps reporting from its timer. */
export const backgroundLocation: BackgroundLocation = {
  defineTask: () => undefined,
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};
