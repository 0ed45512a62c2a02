import { getDistance, interpolatePosition, projectOntoSegment, type Vector } from './vector';
import type { Waypoint } from './waypoints';

/** Longer paths are halved first, which bounds the quadratic worst case of the algorithm. */
const MAX_SECTION_LENGTH = 512;

/**
 * The index of the waypoint farthest from the segment `first`–`last`, or null when all are
 * within their tolerance. Progress along the segment never decreases, so that driving back along
 * the same street counts as a deviation.
 */
function findSplitIndex(path: readonly Waypoint[], first: Vector, last: Vector): number | null {
  if (path.length > MAX_SECTION_LENGTH) return Math.floor(path.length / 2);
  let splitIndex: number | null = null;
  let maxDeviation = 0;
  let progress = 0;
  path.forEach((waypoint, index) => {
    progress = Math.max(progress, projectOntoSegment(waypoint, first, last));
    const deviation = getDistance(waypoint, interpolatePosition(first, last, progress));
    if (deviation > Math.max(maxDeviation, waypoint.toleranceMetres)) {
      maxDeviation = deviation;
      splitIndex = index;
    }
  });
  return splitIndex;
}

/** Douglas–Peucker simplification: keeps the two ends and the corners between them. */
export function simplifyPath(path: readonly Waypoint[]): Waypoint[] {
  const [first, last] = [path[0], path.at(-1)];
  if (!first || !last || path.length <= 2) return [...path];
  const splitIndex = findSplitIndex(path, first, last);
  if (splitIndex === null) return [first, last];
  return [
    ...simplifyPath(path.slice(0, splitIndex + 1)),
    ...simplifyPath(path.slice(splitIndex)).slice(1),
  ];
}
