import { MAX_PLACES } from '@adey/core';
import { Refusal } from '../../common/refusal';

/** Every server holds all places in memory. */
export function assertWithinPlaceLimit(placeCount: number): void {
  if (placeCount > MAX_PLACES) {
    throw new Refusal(
      'place_limit_reached',
      `${placeCount} places exceed the limit of ${MAX_PLACES}`,
    );
  }
}
