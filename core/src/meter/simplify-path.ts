import { getDistance, interpolatePosition, projectOntoSegment, type Vector } from './vector';

/** Longer paths are halved first, which bounds the quadratic worst case of the algorithm. */
const MAX_SECTION_LENGTH = 512;

/**
 * The index of the position farthest from the segment `first`–`last`, or null when all are
 * within the tolerance. Progress along the segment never decreases, so that driving back along
 * the same street counts as a deviation.
 */
function findSplitIndex(
  path: readonly Vector[],
  [first, last]: [Vector, Vector],
  toleranceMetres: number,
): number | null {
  if (path.length > MAX_SECTION_LENGTH) return Math.floor(path.length / 2);
  let splitIndex: number | null = null;
  let maxDeviation = toleranceMetres;
  let progress = 0;
  path.forEach((position, index) => {
    progress = Math.max(progress, projectOntoSegment(position, first, last));
    const deviation = getDistance(position, interpolatePosition(first, last, progress));
    if (deviation > maxDeviation) {
      maxDeviation = deviation;
      splitIndex = index;
    }
  });
  return splitIndex;
}

/** Douglas–Peucker simplification: keeps the two ends and the corners between them. */
export function simplifyPath<Position extends Vector>(
  path: readonly Position[],
  toleranceMetres: number,
): Position[] {
  const [first, last] = [path[0], path.at(-1)];
  if (!first || !last || path.length <= 2) return [...path];
  const splitIndex = findSplitIndex(path, [first, last], toleranceMetres);
  if (splitIndex === null) return [first, last];
  return [
    ...simplifyPath(path.slice(0, splitIndex + 1), toleranceMetres),
    ...simplifyPath(path.slice(splitIndex), toleranceMetres).slice(1),
  ];
}
