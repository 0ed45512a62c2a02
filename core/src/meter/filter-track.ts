import type { TripPoint } from '../trips';
import { hasPoorAccuracy, isDisplacedEndpoint, isDuplicate, isSpike } from './drop-reasons';
import { selectDrivableChain } from './drivable-chain';
import { toSortedFixes, type Fix } from './fix';

const MAX_RUN_LENGTH = 3;
/** The fixes on each side of a run that give the car's speed there. */
const CONTEXT_FIX_COUNT = 4;

/** Outliers must be a minority, or the true track would look like the detour. */
function getMaxRunLength(fixes: readonly Fix[]): number {
  return Math.min(MAX_RUN_LENGTH, Math.floor((fixes.length - 1) / 2));
}

function dropSpikesOfLength(fixes: readonly Fix[], runLength: number): Fix[] {
  const kept: Fix[] = [];
  let resumeIndex = 0;
  fixes.forEach((fix, index) => {
    if (index < resumeIndex) return;
    const endIndex = index + runLength;
    const before = kept.slice(-CONTEXT_FIX_COUNT);
    const after = fixes.slice(endIndex, endIndex + CONTEXT_FIX_COUNT);
    if (isSpike(before, fixes.slice(index, endIndex), after)) resumeIndex = endIndex;
    else kept.push(fix);
  });
  return kept;
}

/** Shortest first, so that the good fixes between two spikes are never taken for a third. */
function dropSpikes(fixes: readonly Fix[]): readonly Fix[] {
  let kept = fixes;
  for (let runLength = 1; runLength <= getMaxRunLength(kept); runLength++) {
    kept = dropSpikesOfLength(kept, runLength);
  }
  return kept;
}

function dropDisplacedStart(fixes: readonly Fix[]): Fix[] {
  for (let index = getMaxRunLength(fixes); index > 0; index--) {
    const after = fixes.slice(index, index + CONTEXT_FIX_COUNT);
    if (isDisplacedEndpoint(fixes.slice(0, index), after)) return fixes.slice(index);
  }
  return [...fixes];
}

function dropDisplacedEndpoints(fixes: readonly Fix[]): Fix[] {
  return dropDisplacedStart(dropDisplacedStart(fixes).reverse()).reverse();
}

export function selectFixes(recordedFixes: readonly Fix[]): Fix[] {
  const fixes = recordedFixes.filter(
    (fix, index) => !isDuplicate(fix, recordedFixes[index - 1]) && !hasPoorAccuracy(fix),
  );
  return dropDisplacedEndpoints(dropSpikes(selectDrivableChain(fixes)));
}

/** The points worth drawing, in time order. */
export function filterTrack(points: readonly TripPoint[]): TripPoint[] {
  return selectFixes(toSortedFixes(points)).map((fix) => fix.point);
}
