import { getKmPerLngDegree, KM_PER_DEGREE } from '../geo';
import { SECOND_MS } from '../time';
import type { TripPoint } from '../trips';
import { getMedian, mapAdjacentPairs } from './statistics';
import { getDistance, type Vector } from './vector';

export const METRES_PER_KM = 1000;

export interface Fix extends Vector {
  /** Unix time. */
  seconds: number;
  point: TripPoint;
}

export function getIntervalSeconds(from: Fix, to: Fix): number {
  return Math.abs(to.seconds - from.seconds);
}

/** Metres per second. */
export function getSpeed(from: Fix, to: Fix): number {
  return getDistance(from, to) / getIntervalSeconds(from, to);
}

export function getVelocity(from: Fix, to: Fix): Vector {
  const seconds = to.seconds - from.seconds;
  return { x: (to.x - from.x) / seconds, y: (to.y - from.y) / seconds };
}

export function getStepSpeeds(fixes: readonly Fix[]): number[] {
  return mapAdjacentPairs(fixes, getSpeed);
}

export function getMedianSpeed(fixes: readonly Fix[]): number {
  return getMedian(getStepSpeeds(fixes));
}

export function getMedianPosition(positions: readonly Vector[]): Vector {
  return { x: getMedian(positions.map(({ x }) => x)), y: getMedian(positions.map(({ y }) => y)) };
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
