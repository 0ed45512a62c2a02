import type { Fix } from './fix';
import { getDistance } from './vector';

const MIN_STEP_METRES = 30;

export function measureTrackMetres(fixes: readonly Fix[]): number {
  let metres = 0;
  let anchor = fixes[0];
  for (const fix of fixes) {
    const step = anchor ? getDistance(anchor, fix) : 0;
    if (step < MIN_STEP_METRES) continue;
    metres += step;
    anchor = fix;
  }
  return metres;
}
