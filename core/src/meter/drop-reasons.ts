import { getIntervalSeconds, getMedianSpeed, getSpeed, getStepSpeeds, type Fix } from './fix';
import { getAddedVelocityChange, type Run } from './run';
import { getMean } from './statistics';
import { getDistance } from './vector';

const MAX_ACCURACY_METRES = 50;
/** Drift alone can explain a shorter step. */
const MIN_JUMP_METRES = 50;

// Speeds and changes of velocity are in metres per second.
const MAX_CAR_SPEED = 45;
const MAIN_ROAD_SPEED = 30;
/** Within a few sampling intervals, a standing car can reach this speed and stop again. */
export const STREET_SPEED = 12;

const MAX_SAMPLING_INTERVAL_SECONDS = 18;
/** Over a longer step, the speed of the neighbouring steps predicts nothing. */
const MAX_PREDICTABLE_SECONDS = 65;

// These limits are fitted on simulated drives.
const MIN_SPIKE_SPEED_RATIO = 1.2;
const SPIKE_DRIFT_METRES = 190;
/** Each fix of a run may hide a real turn or stop, worth the cruise speed plus this. */
const VELOCITY_CHANGE_PER_FIX = 4.5;
/** A turn at a single fix mostly remains in the track without that fix. */
const FIRST_FIX_WEIGHT = 0.5;
const VELOCITY_CHANGE_PER_ADJACENT_SPEED = 1.5;
const ENDPOINT_SPEED_MARGIN = 3;
const SECONDS_TO_CRUISE_SPEED = 25;
const MAX_SPEED_PER_CRUISE_SPEED = 1.4;
/** Outliers come in bursts, so a fix beside a dropped one gets only this part of the tolerance. */
const BURST_TOLERANCE_FACTOR = 0.6;

/** The distance that a car near `expectedSpeed` can cover between two fixes. */
export function getRangeMetres(from: Fix, to: Fix, expectedSpeed: number): number {
  const seconds = getIntervalSeconds(from, to);
  const minSpeed = seconds > MAX_PREDICTABLE_SECONDS ? MAIN_ROAD_SPEED : 0;
  return seconds * Math.max(expectedSpeed, minSpeed);
}

/** Where the phone recorded nothing for `seconds`, even a standing car may have driven on. */
function getGapSpeed(run: Run, seconds: number): number {
  return seconds > MAX_SAMPLING_INTERVAL_SECONDS && !run.isBesideDroppedFix ? STREET_SPEED : 0;
}

export function isDuplicate(fix: Fix, previous: Fix | undefined): boolean {
  return fix.seconds === previous?.seconds;
}

export function hasPoorAccuracy({ point }: Fix): boolean {
  return (point.accuracy ?? 0) > MAX_ACCURACY_METRES;
}

export function isImpossibleJump(from: Fix, to: Fix): boolean {
  return getSpeed(from, to) > MAX_CAR_SPEED;
}

/** The track jumps to `run` and back, with more acceleration than turns, stops and drift explain. */
export function isSpike(run: Run, cruiseSpeed: number): boolean {
  const { before, fixes, after } = run;
  const [previous, first, last, next] = [before.at(-1), fixes[0], fixes.at(-1), after[0]];
  if (!previous || !first || !last || !next) return false;
  const jumpMetres = Math.max(getDistance(previous, first), getDistance(last, next));
  const stepSeconds = [getIntervalSeconds(previous, first), getIntervalSeconds(last, next)];
  const [minSeconds, maxSeconds] = [Math.min(...stepSeconds), Math.max(...stepSeconds)];
  if (jumpMetres < MIN_JUMP_METRES || minSeconds > MAX_PREDICTABLE_SECONDS) return false;

  const adjacentSpeeds = [...getStepSpeeds(before.slice(-2)), ...getStepSpeeds(after.slice(0, 2))];
  const adjacentSpeed = adjacentSpeeds.length > 0 ? getMean(adjacentSpeeds) : cruiseSpeed;
  const expectedSpeed = Math.max(
    adjacentSpeed,
    getSpeed(previous, next),
    getGapSpeed(run, maxSeconds),
  );
  const jumpSpeed = Math.max(getSpeed(previous, first), getSpeed(last, next));
  if (jumpSpeed <= MIN_SPIKE_SPEED_RATIO * expectedSpeed) return false;

  const tolerance =
    SPIKE_DRIFT_METRES / minSeconds +
    VELOCITY_CHANGE_PER_ADJACENT_SPEED * adjacentSpeed +
    (VELOCITY_CHANGE_PER_FIX + cruiseSpeed) * (FIRST_FIX_WEIGHT + fixes.length - 1);
  const isInBurst = run.isBesideDroppedFix && fixes.length === 1;
  return getAddedVelocityChange(run) > (isInBurst ? BURST_TOLERANCE_FACTOR : 1) * tolerance;
}

/** `run` opens or closes the track, and the step to the rest is much faster than the car there. */
export function isDisplacedEndpoint(run: Run, cruiseSpeed: number): boolean {
  const { before, fixes, after } = run;
  if (before.length > 0 && after.length > 0) return false;
  const innermost = after.length > 0 ? fixes.at(-1) : fixes[0];
  const neighbours = after.length > 0 ? after : [...before].reverse();
  const [nearest, secondNearest] = neighbours;
  if (!innermost || !nearest || !secondNearest) return false;

  const seconds = getIntervalSeconds(innermost, nearest);
  const reachableSpeed = (cruiseSpeed * seconds * fixes.length) / SECONDS_TO_CRUISE_SPEED;
  const expectedSpeed = Math.max(
    getGapSpeed(run, seconds),
    Math.min(reachableSpeed, MAX_SPEED_PER_CRUISE_SPEED * cruiseSpeed),
    getSpeed(nearest, secondNearest),
    getMedianSpeed(neighbours),
  );
  const excessMetres =
    getDistance(innermost, nearest) - getRangeMetres(innermost, nearest, expectedSpeed);
  const marginSeconds = run.isBesideDroppedFix
    ? Math.min(seconds, MAX_SAMPLING_INTERVAL_SECONDS)
    : seconds;
  return excessMetres > MIN_JUMP_METRES + ENDPOINT_SPEED_MARGIN * marginSeconds;
}
