import { getCornerCorrectionMetres } from './corner-correction';
import { getIntervalSeconds, getMedianPosition, getSpeed, METRES_PER_KM, type Fix } from './fix';
import { estimateNoise, type Noise } from './noise';
import { simplifyPath } from './simplify-path';
import { getSum } from './statistics';
import { getDistance } from './vector';
import { toWaypoints } from './waypoints';

// Multiples of the track's drift.
const CORNER_TOLERANCE = 2;
const PARKED_RADIUS = 6;

const MIN_PARKED_RADIUS_METRES = 25;
const MAX_EXTRAPOLATED_SECONDS = 30;
/** The time that pulling away or stopping costs, compared with a steady speed. */
const ACCELERATION_SECONDS = 3;

function isParked(fixes: readonly Fix[], { driftMetres }: Noise): boolean {
  const centre = getMedianPosition(fixes);
  const radius = Math.max(PARKED_RADIUS * driftMetres, MIN_PARKED_RADIUS_METRES);
  return fixes.every((fix) => getDistance(centre, fix) < radius);
}

function measurePathMetres(fixes: readonly Fix[], noise: Noise): number {
  const corners = simplifyPath(toWaypoints(fixes, noise), CORNER_TOLERANCE * noise.driftMetres);
  const legs = corners.map((corner, index) => getDistance(corner, corners[index + 1] ?? corner));
  return getSum(legs) + getCornerCorrectionMetres(corners, noise);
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
