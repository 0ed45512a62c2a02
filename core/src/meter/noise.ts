import { getIntervalSeconds, getSpeed, type Fix } from './fix';
import { getMedian, getQuantile, mapAdjacentPairs } from './statistics';
import { getDistance, interpolatePosition, projectOntoSegment } from './vector';

/** Standard deviations of the position error on each axis. */
export interface Noise {
  /** The part of the error that changes from one fix to the next. */
  jitterMetres: number;
  /** The whole error, including the part that changes slowly. */
  driftMetres: number;
}

/** A larger offset is a turn, not noise. */
const MAX_OFFSET_METRES = 60;
const MIN_OFFSET_COUNT = 6;

// For white noise of 1 m, these are the stated quantile of the offsets of a moving and of a
// standing car. The quantile is low because turns enlarge up to half of the offsets.
const OFFSET_QUANTILE = 1 / 3;
const UNIT_NOISE_OFFSET = 0.58;
const UNIT_NOISE_STANDING_OFFSET = 0.8;

const MAX_JITTER_METRES = 14;
const SPARSE_INTERVAL_SECONDS = 10;
const MAX_SPARSE_JITTER_METRES = 8;

const SLOW_WINDOW_FIX_COUNT = 3;
const MAX_SLOW_SPEED = 2;
/** A car that drives in loops also stays in one area, but with longer steps. */
const MAX_SLOW_STEP_METRES = 45;

const DRIFT_LAG_SECONDS = 60;
/** Only a part of a slow drift shows within `DRIFT_LAG_SECONDS`. */
const DRIFT_PER_OFFSET = 1.35;

/** Phones report accuracy as a 68% radius, which is about this many standard deviations. */
const ACCURACY_PER_DRIFT = 1.4;
const DEFAULT_ACCURACY_METRES = 16;
const MIN_CREDIBLE_ACCURACY_METRES = 11;
/** Keeps a smooth track exact, whatever accuracy it reports and however slowly it turns. */
const MAX_DRIFT_PER_JITTER = 12;
const MIN_DRIFT_METRES = 0.1;
const MAX_DRIFT_METRES = 20;

/** The distance of each fix from the segment between the fixes `lag` indices before and after. */
function getOffsets(sections: readonly Fix[][], lag: number): number[] {
  const offsets = sections.flatMap((fixes) =>
    fixes.flatMap((fix, index) => {
      const [previous, next] = [fixes[index - lag], fixes[index + lag]];
      if (!previous || !next) return [];
      const nearest = interpolatePosition(previous, next, projectOntoSegment(fix, previous, next));
      const offset = getDistance(fix, nearest);
      return offset <= MAX_OFFSET_METRES ? offset : [];
    }),
  );
  return offsets.length >= MIN_OFFSET_COUNT ? offsets : [];
}

function isSlowAt(fixes: readonly Fix[], index: number): boolean {
  const startIndex = Math.max(0, index - SLOW_WINDOW_FIX_COUNT);
  const nearbyFixes = fixes.slice(startIndex, index + SLOW_WINDOW_FIX_COUNT + 1);
  const [first, last] = [nearbyFixes[0], nearbyFixes.at(-1)];
  if (!first || !last || getSpeed(first, last) >= MAX_SLOW_SPEED) return false;
  return getMedian(mapAdjacentPairs(nearbyFixes, getDistance)) < MAX_SLOW_STEP_METRES;
}

/** Where the car stands or crawls, offsets come from the receiver and not from the road. */
function findSlowSections(fixes: readonly Fix[]): Fix[][] {
  const sections: Fix[][] = [[]];
  fixes.forEach((fix, index) => {
    if (isSlowAt(fixes, index)) sections.at(-1)?.push(fix);
    else sections.push([]);
  });
  return sections.filter((section) => section.length > 0);
}

function estimateJitterMetres(fixes: Fix[], slowSections: Fix[][], isSparse: boolean): number {
  const slowOffsets = getOffsets(slowSections, 1);
  const slowJitter = getQuantile(slowOffsets, OFFSET_QUANTILE) / UNIT_NOISE_STANDING_OFFSET;
  const overallJitter = getQuantile(getOffsets([fixes], 1), OFFSET_QUANTILE) / UNIT_NOISE_OFFSET;
  // Some receivers are smooth in motion and noisy at rest.
  if (!isSparse) return Math.max(slowJitter, overallJitter);
  // Between sparse fixes, a winding road looks like noise.
  return slowOffsets.length > 0 ? slowJitter : Math.min(overallJitter, MAX_SPARSE_JITTER_METRES);
}

function getReportedDriftMetres(fixes: readonly Fix[]): number {
  const accuracy = getMedian(fixes.map(({ point }) => point.accuracy ?? DEFAULT_ACCURACY_METRES));
  return Math.max(accuracy, MIN_CREDIBLE_ACCURACY_METRES) / ACCURACY_PER_DRIFT;
}

export function estimateNoise(track: readonly Fix[]): Noise {
  // A position that the phone repeats says nothing about its noise.
  const fixes = track.filter(
    (fix, index) => index === 0 || getDistance(track[index - 1] ?? fix, fix) > 0,
  );
  const intervalSeconds = getMedian(mapAdjacentPairs(fixes, getIntervalSeconds));
  const slowSections = findSlowSections(fixes);
  const jitterMetres = Math.min(
    estimateJitterMetres(fixes, slowSections, intervalSeconds > SPARSE_INTERVAL_SECONDS),
    MAX_JITTER_METRES,
  );
  const driftOffsets = getOffsets(slowSections, Math.ceil(DRIFT_LAG_SECONDS / intervalSeconds));
  const observedDrift = DRIFT_PER_OFFSET * getMedian(driftOffsets);
  const driftMetres = Math.min(
    Math.max(jitterMetres, observedDrift, getReportedDriftMetres(fixes)),
    MAX_DRIFT_PER_JITTER * jitterMetres,
    MAX_DRIFT_METRES,
  );
  return { jitterMetres, driftMetres: Math.max(driftMetres, MIN_DRIFT_METRES) };
}
