import { getVelocity, type Fix } from './fix';
import { getSum, mapAdjacentPairs } from './statistics';
import { getDistance } from './vector';

/** Consecutive fixes that are kept or dropped together, with the fixes on each side of them. */
export interface Run {
  before: readonly Fix[];
  fixes: readonly Fix[];
  after: readonly Fix[];
  isBesideDroppedFix: boolean;
}

const RUN_LENGTHS = [1, 2, 3];
const CONTEXT_FIX_COUNT = 4;
/** A turn changes only the direction, while an outlier also changes the speed. */
const SPEED_CHANGE_WEIGHT = 0.5;

/** Every short run of `keptFixes`, which are a subsequence of `allFixes`. */
export function listRuns(keptFixes: readonly Fix[], allFixes: readonly Fix[]): Run[] {
  const kept = new Set(keptFixes);
  const besideDropped = new Set(
    allFixes.flatMap((fix, index) =>
      kept.has(fix) ? [] : [allFixes[index - 1], allFixes[index + 1]],
    ),
  );
  // Outliers must be a minority, or the true track would look like the detour.
  return RUN_LENGTHS.filter((length) => 2 * length < keptFixes.length).flatMap((length) =>
    Array.from({ length: keptFixes.length - length + 1 }, (_, index) => {
      const before = keptFixes.slice(Math.max(0, index - CONTEXT_FIX_COUNT), index);
      const fixes = keptFixes.slice(index, index + length);
      const after = keptFixes.slice(index + length, index + length + CONTEXT_FIX_COUNT);
      const isBesideDroppedFix = fixes.some((fix) => besideDropped.has(fix));
      return { before, fixes, after, isBesideDroppedFix };
    }),
  );
}

function getVelocityChange(fixes: readonly Fix[]): number {
  const changes = mapAdjacentPairs(mapAdjacentPairs(fixes, getVelocity), (from, to) => {
    const speedChange = Math.abs(Math.hypot(to.x, to.y) - Math.hypot(from.x, from.y));
    return getDistance(from, to) + SPEED_CHANGE_WEIGHT * speedChange;
  });
  return getSum(changes);
}

/** How much more the car must accelerate, brake and turn with the run than without it, in m/s. */
export function getAddedVelocityChange({ before, fixes, after }: Run): number {
  return (
    getVelocityChange([...before, ...fixes, ...after]) - getVelocityChange([...before, ...after])
  );
}
