import type { Noise } from './noise';
import { getDistance, interpolatePosition, type Vector } from './vector';

/** The mean of consecutive fixes that drift alone could have separated. */
interface Cluster extends Vector {
  fixCount: number;
}

export interface Waypoint extends Cluster {
  /** The distance to the nearer of the two adjacent waypoints. */
  spacingMetres: number;
}

const CLUSTER_RADIUS_PER_DRIFT = 4;

function isDrift(fix: Vector, cluster: Cluster, { driftMetres }: Noise): boolean {
  return getDistance(cluster, fix) < CLUSTER_RADIUS_PER_DRIFT * driftMetres;
}

function clusterFixes(fixes: readonly Vector[], noise: Noise): Cluster[] {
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

export function toWaypoints(fixes: readonly Vector[], noise: Noise): Waypoint[] {
  const clusters = clusterFixes(fixes, noise);
  return clusters.map((cluster, index) => ({
    ...cluster,
    spacingMetres: Math.min(
      getDistance(cluster, clusters[index - 1] ?? cluster),
      getDistance(cluster, clusters[index + 1] ?? cluster),
    ),
  }));
}
