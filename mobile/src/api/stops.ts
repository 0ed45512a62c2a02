import type { Stop } from '@adey/core';

/** Drops the other fields of a search result or a favourite, which no request takes. */
export function toStop({ address, lat, lng }: Stop): Stop {
  return { address, lat, lng };
}
