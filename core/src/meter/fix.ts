import { getKmPerLngDegree, KM_PER_DEGREE } from '../geo';
import { SECOND_MS } from '../time';
import type { TripPoint } from '../trips';
import { getMedian } from './statistics';
import type { Vector } from './vector';

export const METRES_PER_KM = 1000;

/** A position in metres east (`x`) and north (`y`) on a flat projection, with its Unix time. */
export interface TimedPosition extends Vector {
  seconds: number;
}

export interface Fix extends TimedPosition {
  point: TripPoint;
}

/** Orders by time, then by accuracy and position, so that upload order never affects the result. */
function compareFixes(left: Fix, right: Fix): number {
  return (
    left.seconds - right.seconds ||
    (left.point.accuracy ?? 0) - (right.point.accuracy ?? 0) ||
    left.x - right.x ||
    left.y - right.y
  );
}

export function toSortedFixes(points: readonly TripPoint[]): Fix[] {
  const kmPerLngDegree = getKmPerLngDegree(getMedian(points.map((point) => point.lat)));
  return points
    .map((point) => ({
      x: point.lng * kmPerLngDegree * METRES_PER_KM,
      y: point.lat * KM_PER_DEGREE * METRES_PER_KM,
      seconds: Date.parse(point.at) / SECOND_MS,
      point,
    }))
    .sort(compareFixes);
}
