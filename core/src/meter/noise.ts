import { getIntervalSeconds, getSpeed, type Fix } from './fix';
import { getMedian, getQuantile } from './statistics';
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

// For white noise of 1 m, these are the stated quantile of all offsets and the median offset of
// a standing car. The quantile is low because turns enlarge up to half of the offsets.
const OFFSET_QUANTILE = 1 / 3;
const UNIT_NOISE_OFFSET = 0.58;
const UNIT_NOISE_STANDING_OFFSET = 1.2;

const SPARSE_INTERVAL_SECONDS = 10;
const STANDING_WINDOW_FIX_COUNT = 3;
const MAX_STANDING_SPEED = 1.5;

/** Phones report accuracy as a 68% radius, which is about this many standard deviations. */
const ACCURACY_PER_DRIFT = 1.4;
const DEFAULT_ACCURACY_METRES = 16;
/** Keeps a smooth track exact, whatever accuracy it reports. */
const MAX_DRIFT_PER_JITTER = 8;
const MIN_DRIFT_METRES = 0.1;
const MAX_DRIFT_METRES = 20;

/** The distance of each selected fix from the segment between its two neighbours. */
function getOffsets(fixes: readonly Fix[], isSelected: (index: number) => boolean): number[] {
  const offsets = fixes.flatMap((fix, index) => {
    const [previous, next] = [fixes[index - 1], fixes[index + 1]];
    // A position that the phone repeats says nothing about its noise.
    if (!previous || !next || getDistance(previous, fix) === 0 || !isSelected(index)) return [];
    const nearest = interpolatePosition(previous, next, projectOntoSegment(fix, previous, next));
    const offset = getDistance(fix, nearest);
    return offset <= MAX_OFFSET_METRES ? offset : [];
  });
  return offsets.length >= MIN_OFFSET_COUNT ? offsets : [];
}

function isStandingAt(fixes: readonly Fix[], index: number): boolean {
  const earlier = fixes[index - STANDING_WINDOW_FIX_COUNT];
  const later = fixes[index + STANDING_WINDOW_FIX_COUNT];
  return !!earlier && !!later && getSpeed(earlier, later) < MAX_STANDING_SPEED;
}

/** Between sparse fixes, a winding road looks like noise. */
function isSparse(fixes: readonly Fix[]): boolean {
  const intervals = fixes.map((fix, index) => getIntervalSeconds(fixes[index - 1] ?? fix, fix));
  return getMedian(intervals) > SPARSE_INTERVAL_SECONDS;
}

function estimateJitterMetres(fixes: readonly Fix[]): number {
  const standingOffsets = getOffsets(fixes, (index) => isStandingAt(fixes, index));
  const standingJitter = getMedian(standingOffsets) / UNIT_NOISE_STANDING_OFFSET;
  if (standingOffsets.length > 0 && isSparse(fixes)) return standingJitter;

  // Some receivers are smooth in motion and noisy at rest.
  const allOffsets = getOffsets(fixes, () => true);
  return Math.max(standingJitter, getQuantile(allOffsets, OFFSET_QUANTILE) / UNIT_NOISE_OFFSET);
}

export function estimateNoise(fixes: readonly Fix[]): Noise {
  const jitterMetres = Math.min(estimateJitterMetres(fixes), MAX_DRIFT_METRES);
  const accuracy = getMedian(fixes.map(({ point }) => point.accuracy ?? DEFAULT_ACCURACY_METRES));
  const reportedDrift = Math.min(
    accuracy / ACCURACY_PER_DRIFT,
    jitterMetres * MAX_DRIFT_PER_JITTER,
    MAX_DRIFT_METRES,
  );
  return { jitterMetres, driftMetres: Math.max(jitterMetres, reportedDrift, MIN_DRIFT_METRES) };
}
