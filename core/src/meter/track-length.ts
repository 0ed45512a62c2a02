import { getCornerCorrectionMetres } from './corner-correction';
import { getIntervalSeconds, getMedianPosition, getSpeed, METRES_PER_KM, type Fix } from './fix';
import { estimateNoise, type Noise } from './noise';
import { simplifyPath } from './simplify-path';
import { getQuantile, getSum, mapAdjacentPairs } from './statistics';
import { getDistance, getTurnAngle, type Vector } from './vector';
import { toWaypoints } from './waypoints';

const PARKED_FIX_FRACTION = 0.75;
const PARKED_RADIUS_METRES = 40;
/** Outliers nearer than this can pass the filters. */
const MAX_PARKED_STRAY_METRES = 200;
const MAX_PRECISE_DRIFT_METRES = 1;
const PRECISE_PARKED_RADIUS_METRES = 25;

const MAX_EXTRAPOLATED_SECONDS = 20;
/** The time that pulling away or stopping costs, compared with a steady speed. */
const ACCELERATION_SECONDS = 6;

function isParked(fixes: readonly Fix[], { driftMetres }: Noise): boolean {
  const centre = getMedianPosition(fixes);
  const distances = fixes.map((fix) => getDistance(centre, fix));
  const maxDistance =
    driftMetres < MAX_PRECISE_DRIFT_METRES ? PRECISE_PARKED_RADIUS_METRES : MAX_PARKED_STRAY_METRES;
  return (
    distances.every((distance) => distance < maxDistance) &&
    getQuantile(distances, PARKED_FIX_FRACTION) < PARKED_RADIUS_METRES
  );
}

/** A waypoint is a mean, so the outermost fix can lie beyond it along the outermost leg. */
function getOverhangMetres(fix?: Vector, outerCorner?: Vector, innerCorner?: Vector): number {
  if (!fix || !outerCorner || !innerCorner) return 0;
  return getDistance(outerCorner, fix) * Math.cos(getTurnAngle(innerCorner, outerCorner, fix));
}

function measurePathMetres(fixes: readonly Fix[], noise: Noise): number {
  const corners = simplifyPath(toWaypoints(fixes, noise));
  const metres =
    getOverhangMetres(fixes[0], corners[0], corners[1]) +
    getSum(mapAdjacentPairs(corners, getDistance)) +
    getCornerCorrectionMetres(corners, noise) +
    getOverhangMetres(fixes.at(-1), corners.at(-1), corners.at(-2));
  return Math.max(0, metres);
}

/** The distance beyond the outermost kept fix, when the fix at Start or End was dropped. */
function extrapolateEndpointMetres(recorded?: Fix, outermost?: Fix, inner?: Fix): number {
  if (!recorded || !outermost || !inner) return 0;
  const seconds = Math.min(getIntervalSeconds(recorded, outermost), MAX_EXTRAPOLATED_SECONDS);
  return getSpeed(outermost, inner) * Math.max(0, seconds - ACCELERATION_SECONDS);
}

/** `fixes` are those of `recordedFixes` that passed the filters. */
export function measureTrackKm(fixes: readonly Fix[], recordedFixes: readonly Fix[]): number {
  const noise = estimateNoise(fixes);
  if (isParked(fixes, noise)) return 0;
  const metres =
    extrapolateEndpointMetres(recordedFixes[0], fixes[0], fixes[1]) +
    measurePathMetres(fixes, noise) +
    extrapolateEndpointMetres(recordedFixes.at(-1), fixes.at(-1), fixes.at(-2));
  return metres / METRES_PER_KM;
}
