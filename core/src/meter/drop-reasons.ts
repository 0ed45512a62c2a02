import { getIntervalSeconds, getMedianSpeed, getSpeed, type Fix } from './fix';
import { getDistance } from './vector';

const MAX_ACCURACY_METRES = 50;

// Speeds are in metres per second.
const MAX_CAR_SPEED = 45;
const MAIN_ROAD_SPEED = 30;
/** Within a few sampling intervals, a standing car can reach this speed and stop again. */
const STREET_SPEED = 12;

const MAX_SAMPLING_INTERVAL_SECONDS = 20;
/** Over a longer step, the speed of the neighbouring steps predicts nothing. */
const MAX_PREDICTABLE_SECONDS = 65;
const DETOUR_MARGIN_METRES = 50;
const DETOUR_MARGIN_METRES_PER_SECOND = 2;

/** The distance that a car near `expectedSpeed` can cover between two fixes. */
export function getRangeMetres(from: Fix, to: Fix, expectedSpeed: number): number {
  const seconds = getIntervalSeconds(from, to);
  const minSpeed = seconds > MAX_PREDICTABLE_SECONDS ? MAIN_ROAD_SPEED : 0;
  return seconds * Math.max(expectedSpeed, minSpeed);
}

function getExcessMetres(from: Fix, to: Fix, expectedSpeed: number): number {
  return getDistance(from, to) - getRangeMetres(from, to, expectedSpeed);
}

/** The excess that drift and acceleration can explain. */
function getMarginMetres(from: Fix, to: Fix): number {
  return DETOUR_MARGIN_METRES + DETOUR_MARGIN_METRES_PER_SECOND * getIntervalSeconds(from, to);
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

/** The track leaves for `run` and returns, much faster than the car moves before and after. */
export function isSpike(
  before: readonly Fix[],
  run: readonly Fix[],
  after: readonly Fix[],
): boolean {
  const [previous, first, last, next] = [before.at(-1), run[0], run.at(-1), after[0]];
  if (!previous || !first || !last || !next) return false;
  const margin = getMarginMetres(previous, next);
  const exceedsSpeed = (speed: number): boolean => {
    const outbound = getExcessMetres(previous, first, speed);
    const inbound = getExcessMetres(last, next, speed);
    const hasTwoJumps = run.length === 1 || Math.min(outbound, inbound) > margin / 4;
    return hasTwoJumps && outbound + inbound > margin;
  };
  return (
    exceedsSpeed(run.length > 1 ? STREET_SPEED : 0) &&
    exceedsSpeed(getSpeed(previous, next)) &&
    exceedsSpeed((getMedianSpeed(before) + getMedianSpeed(after)) / 2)
  );
}

/**
 * The track opens with `run` and then jumps to `after`, much faster than the car moves there.
 * For the end of a track, pass both in reverse order.
 */
export function isDisplacedEndpoint(run: readonly Fix[], after: readonly Fix[]): boolean {
  const [last, next, afterNext] = [run.at(-1), after[0], after[1]];
  if (!last || !next || !afterNext) return false;
  const isOneInterval =
    run.length === 1 && getIntervalSeconds(last, next) <= MAX_SAMPLING_INTERVAL_SECONDS;
  const speed = Math.max(
    isOneInterval ? 0 : STREET_SPEED,
    getSpeed(next, afterNext),
    getMedianSpeed(after),
  );
  return getExcessMetres(last, next, speed) > getMarginMetres(last, next);
}
