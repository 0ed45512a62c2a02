import { getMedianPosition, type Fix } from './fix';
import { estimateNoise, type Noise } from './noise';
import { simplifyPath } from './simplify-path';
import { getDistance, getTurnAngle, interpolatePosition, type Vector } from './vector';

/** The mean of consecutive fixes that drift alone could have separated. */
interface Cluster extends Vector {
  fixCount: number;
}

interface Waypoint extends Cluster {
  /** The distance to the nearer of the two adjacent waypoints. */
  spacingMetres: number;
}

// Multiples of the track's drift.
const CLUSTER_RADIUS = 4;
const CORNER_TOLERANCE = 2;
const PARKED_RADIUS = 6;

const MIN_PARKED_RADIUS_METRES = 25;
/** A track with less jitter is precise enough to be summed with no corner correction. */
const MIN_CORRECTED_JITTER_METRES = 1;

// Fitted by least squares on simulated drives, for a mean error of zero.
const SAMPLING_LOSS_WEIGHT = 0.85;
const SMOOTHING_LOSS_WEIGHT = 0.55;
const MAX_SAMPLING_LOSS_RADIANS = 2;
/** A wider spacing is a gap in the track, which counts as a straight line. */
const MAX_SAMPLING_SPACING_METRES = 250;

function isDrift(fix: Fix, cluster: Cluster, { driftMetres }: Noise): boolean {
  return getDistance(cluster, fix) < CLUSTER_RADIUS * driftMetres;
}

function isParked(fixes: readonly Fix[], { driftMetres }: Noise): boolean {
  const centre = getMedianPosition(fixes);
  const radius = Math.max(PARKED_RADIUS * driftMetres, MIN_PARKED_RADIUS_METRES);
  return fixes.every((fix) => getDistance(centre, fix) < radius);
}

function clusterFixes(fixes: readonly Fix[], noise: Noise): Cluster[] {
  const clusters: Cluster[] = [];
  for (const fix of fixes) {
    const cluster = clusters.at(-1);
    if (cluster && isDrift(fix, cluster, noise)) {
      cluster.fixCount += 1;
      Object.assign(cluster, interpolatePosition(cluster, fix, 1 / cluster.fixCount));
    } else {
      clusters.push({ x: fix.x, y: fix.y, fixCount: 1 });
    }
  }
  return clusters;
}

function toWaypoints(clusters: readonly Cluster[]): Waypoint[] {
  return clusters.map((cluster, index) => ({
    ...cluster,
    spacingMetres: Math.min(
      getDistance(cluster, clusters[index - 1] ?? cluster),
      getDistance(cluster, clusters[index + 1] ?? cluster),
    ),
  }));
}

/**
 * Sampling and smoothing both cut a corner short. Jitter lengthens it, because simplification
 * selects the waypoint that lies farthest out.
 */
function getCornerCorrectionMetres(corner: Waypoint, turnAngle: number, noise: Noise): number {
  const { jitterMetres, driftMetres } = noise;
  const { spacingMetres, fixCount } = corner;
  if (jitterMetres < MIN_CORRECTED_JITTER_METRES) return 0;
  if (spacingMetres > MAX_SAMPLING_SPACING_METRES) return 0;

  const chordShortfall = 1 - Math.cos(Math.min(turnAngle, MAX_SAMPLING_LOSS_RADIANS) / 2);
  const lengthPerOutwardMetre = 2 * Math.sin(turnAngle / 2);
  const samplingLoss = SAMPLING_LOSS_WEIGHT * spacingMetres * chordShortfall;
  const smoothingLoss = SMOOTHING_LOSS_WEIGHT * driftMetres * lengthPerOutwardMetre;
  const jitterGain = (jitterMetres / Math.sqrt(fixCount)) * lengthPerOutwardMetre;
  return samplingLoss + smoothingLoss - jitterGain;
}

export function measureTrackMetres(fixes: readonly Fix[]): number {
  const noise = estimateNoise(fixes);
  if (isParked(fixes, noise)) return 0;
  const waypoints = toWaypoints(clusterFixes(fixes, noise));
  const corners = simplifyPath(waypoints, CORNER_TOLERANCE * noise.driftMetres);

  let metres = 0;
  corners.forEach((corner, index) => {
    const [previous, next] = [corners[index - 1], corners[index + 1]];
    if (next) metres += getDistance(corner, next);
    if (previous && next) {
      metres += getCornerCorrectionMetres(corner, getTurnAngle(previous, corner, next), noise);
    }
  });
  return metres;
}
