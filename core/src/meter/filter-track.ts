import type { TripPoint } from '../trips';
import { selectDrivableChain } from './drivable-chain';
import { hasPoorAccuracy, isDisplacedEndpoint, isDuplicate, isSpike } from './drop-reasons';
import { getStepSpeeds, toSortedFixes, type Fix } from './fix';
import { getAddedVelocityChange, listRuns, type Run } from './run';
import { getMedian } from './statistics';

/** A run of three outliers spoils four steps, which is a minority of these. */
const CRUISE_STEP_COUNT = 9;
const MAX_CRUISE_SPEED = 12;
const MAX_PASS_COUNT = 6;

/** The highest speed that the car sustains, in m/s. It is near 0 for a parked car. */
function getCruiseSpeed(fixes: readonly Fix[]): number {
  const speeds = getStepSpeeds(fixes);
  let maxSpeed = 0;
  for (let index = 0; index <= Math.max(0, speeds.length - CRUISE_STEP_COUNT); index++) {
    maxSpeed = Math.max(maxSpeed, getMedian(speeds.slice(index, index + CRUISE_STEP_COUNT)));
  }
  return Math.min(maxSpeed, MAX_CRUISE_SPEED);
}

function getSeverity(run: Run): number {
  return getAddedVelocityChange(run) / Math.sqrt(run.fixes.length);
}

/** An outlier makes its neighbours look wrong too, so only the most severe nearby run is taken. */
function findOutliers(runs: readonly Run[], cruiseSpeed: number): Set<Fix> {
  const candidates = runs
    .filter((run) => isSpike(run, cruiseSpeed) || isDisplacedEndpoint(run, cruiseSpeed))
    .sort((left, right) => getSeverity(right) - getSeverity(left));
  const outliers = new Set<Fix>();
  for (const { before, fixes, after } of candidates) {
    if ([...before, ...fixes, ...after].some((fix) => outliers.has(fix))) continue;
    for (const fix of fixes) outliers.add(fix);
  }
  return outliers;
}

export function selectFixes(recordedFixes: readonly Fix[]): Fix[] {
  const fixes = recordedFixes.filter((fix, index) => !isDuplicate(fix, recordedFixes[index - 1]));
  let keptFixes = selectDrivableChain(fixes.filter((fix) => !hasPoorAccuracy(fix)));
  const cruiseSpeed = getCruiseSpeed(keptFixes);
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const outliers = findOutliers(listRuns(keptFixes, fixes), cruiseSpeed);
    if (outliers.size === 0) break;
    keptFixes = keptFixes.filter((fix) => !outliers.has(fix));
  }
  return keptFixes;
}

/** The points worth drawing, in time order. */
export function filterTrack(points: readonly TripPoint[]): TripPoint[] {
  return selectFixes(toSortedFixes(points)).map((fix) => fix.point);
}
