import { getIntervalSeconds, type Fix } from './fix';
import type { Noise } from './noise';
import { getDistance, interpolatePosition, type Vector } from './vector';

/** The mean of consecutive fixes that drift alone could have separated. */
interface Cluster extends Vector {
  fixCount: number;
}

export interface Waypoint extends Vector {
  /** The distance to the nearer of the two adjacent waypoints. */
  spacingMetres: number;
  /** The distance from a straight street that noise can explain. */
  toleranceMetres: number;
}

const CLUSTER_RADIUS_PER_DRIFT = 3.3;
/** After a fix this far from its cluster, the car has left, even if the track returns. */
const EXIT_RADIUS_PER_DRIFT = 5.2;
/** Over this time, the error between two fixes grows from the jitter to the whole drift. */
const DRIFT_GROWTH_SECONDS = 30;
const TOLERANCE_PER_NOISE = 1.6;

function isDrift(distanceMetres: number, elapsedSeconds: number, noise: Noise): boolean {
  const growth = Math.min(1, elapsedSeconds / DRIFT_GROWTH_SECONDS);
  const variance = (1 - growth) * noise.jitterMetres ** 2 + growth * noise.driftMetres ** 2;
  return distanceMetres < CLUSTER_RADIUS_PER_DRIFT * Math.sqrt(variance);
}

/** The cluster extends to the last fix that is drift, so that a stray fix does not split a stop. */
function growCluster(fixes: readonly Fix[], first: Fix, firstIndex: number, noise: Noise): Cluster {
  let cluster: Cluster = { x: first.x, y: first.y, fixCount: 1 };
  let mean: Vector = first;
  for (let fixCount = 2; ; fixCount++) {
    const fix = fixes[firstIndex + fixCount - 1];
    if (!fix) return cluster;
    const distance = getDistance(cluster, fix);
    if (distance > EXIT_RADIUS_PER_DRIFT * noise.driftMetres) return cluster;
    mean = interpolatePosition(mean, fix, 1 / fixCount);
    if (isDrift(distance, getIntervalSeconds(first, fix), noise)) {
      cluster = { x: mean.x, y: mean.y, fixCount };
    }
  }
}

function clusterFixes(fixes: readonly Fix[], noise: Noise): Cluster[] {
  const clusters: Cluster[] = [];
  let index = 0;
  for (let first = fixes[index]; first; first = fixes[index]) {
    const cluster = growCluster(fixes, first, index, noise);
    clusters.push(cluster);
    index += cluster.fixCount;
  }
  return clusters;
}

export function toWaypoints(fixes: readonly Fix[], noise: Noise): Waypoint[] {
  const clusters = clusterFixes(fixes, noise);
  return clusters.map((cluster, index) => ({
    x: cluster.x,
    y: cluster.y,
    spacingMetres: Math.min(
      getDistance(cluster, clusters[index - 1] ?? cluster),
      getDistance(cluster, clusters[index + 1] ?? cluster),
    ),
    toleranceMetres:
      TOLERANCE_PER_NOISE * (noise.driftMetres + noise.jitterMetres / Math.sqrt(cluster.fixCount)),
  }));
}
