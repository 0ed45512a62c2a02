import type { TripPoint } from '../src';
import { getDistance, interpolatePosition, type Vector } from '../src/meter/vector';
import { createPoint } from './gps-simulator';

/** The corners of a route of 6 km. */
export type Route = Vector[];

const ROUTE_METRES = 6000;
const DURATION_SECONDS = 14 * 60;

export const STRAIGHT_ROUTE: Route = [0, ROUTE_METRES].map((x) => ({ x, y: 0 }));

function getPositionAlong([from, ...rest]: Route, metres: number): Vector {
  const legMetres = getDistance(from!, rest[0]!);
  if (metres > legMetres && rest.length > 1) return getPositionAlong(rest, metres - legMetres);
  return interpolatePosition(from!, rest[0]!, metres / legMetres);
}

/** Noise-free, evenly spaced points of a 14-minute drive along `route`. */
export function createSteadyTrack(
  route: Route,
  pointCount: number,
  accuracy?: number,
): TripPoint[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    return createPoint(
      getPositionAlong(route, fraction * ROUTE_METRES),
      fraction * DURATION_SECONDS,
      accuracy,
    );
  });
}
