import { calculateFare, roundKm, type FareRates } from '../fare';
import { addMs, MINUTE_MS, SECOND_MS } from '../time';
import type { TripPoint } from '../trips';
import { selectFixes } from './filter-track';
import { getIntervalSeconds, toSortedFixes, type Fix } from './fix';
import { measureTrackKm } from './track-length';

export interface MeterInput {
  /** In any order, duplicates included. */
  points: readonly TripPoint[];
  startedAt: Date;
  endedAt: Date;
  estKm: number;
  fareRates: FareRates;
}

export interface MeterReading {
  /** Equals `estKm` when `hasUsableTrack` is false. */
  actualKm: number;
  actualMin: number;
  fare: number;
  hasUsableTrack: boolean;
}

/** The server clamps the time of a tap, but not that of the point recorded with it. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;
const MIN_COVERED_FRACTION = 0.8;
const TOLERATED_UNCOVERED_MS = 5 * MINUTE_MS;

function isOutsideTrip(point: TripPoint, startedAt: Date, endedAt: Date): boolean {
  const time = new Date(point.at);
  return time < addMs(startedAt, -CLOCK_TOLERANCE_MS) || time > addMs(endedAt, CLOCK_TOLERANCE_MS);
}

/** False when the phone missed much of the trip's start or end, for example because it died. */
function isTrackUsable(fixes: readonly Fix[], durationMs: number): boolean {
  const [first, last] = [fixes[0], fixes.at(-1)];
  if (!first || !last || first === last) return false;
  const coveredMs = getIntervalSeconds(first, last) * SECOND_MS;
  return (
    coveredMs >= MIN_COVERED_FRACTION * durationMs ||
    durationMs - coveredMs <= TOLERATED_UNCOVERED_MS
  );
}

export function measureTrip(input: MeterInput): MeterReading {
  const { points, startedAt, endedAt, estKm, fareRates } = input;
  const tripPoints = points.filter((point) => !isOutsideTrip(point, startedAt, endedAt));
  const recordedFixes = toSortedFixes(tripPoints);
  const fixes = selectFixes(recordedFixes);
  const durationMs = Math.max(0, endedAt.getTime() - startedAt.getTime());
  const hasUsableTrack = isTrackUsable(fixes, durationMs);
  const actualKm = roundKm(hasUsableTrack ? measureTrackKm(fixes, recordedFixes) : estKm);
  const actualMin = Math.round(durationMs / MINUTE_MS);
  const fare = calculateFare(fareRates, actualKm, actualMin);
  return { actualKm, actualMin, fare, hasUsableTrack };
}
