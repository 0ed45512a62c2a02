import type { TripPoint } from '../trips';
import { toSortedFixes, type Fix } from './fix';
import { getDistance } from './vector';

const MAX_ACCURACY_METRES = 50;
const MAX_SPEED_METRES_PER_SECOND = 45;

function isDuplicate(fix: Fix, previous: Fix): boolean {
  return fix.seconds === previous.seconds;
}

function hasPoorAccuracy({ point }: Fix): boolean {
  return (point.accuracy ?? 0) > MAX_ACCURACY_METRES;
}

function isImpossibleJump(from: Fix, to: Fix): boolean {
  return getDistance(from, to) > MAX_SPEED_METRES_PER_SECOND * (to.seconds - from.seconds);
}

export function selectFixes(points: readonly TripPoint[]): Fix[] {
  const kept: Fix[] = [];
  for (const fix of toSortedFixes(points)) {
    const previous = kept.at(-1);
    if (hasPoorAccuracy(fix)) continue;
    if (previous && (isDuplicate(fix, previous) || isImpossibleJump(previous, fix))) continue;
    kept.push(fix);
  }
  return kept;
}

/** The points worth drawing, in time order. */
export function filterTrack(points: readonly TripPoint[]): TripPoint[] {
  return selectFixes(points).map((fix) => fix.point);
}
