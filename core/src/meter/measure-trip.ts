import { calculateFare, roundKm, type FareRates } from '../fare';
import { MINUTE_MS } from '../time';
import type { TripPoint } from '../trips';
import { selectFixes } from './filter-track';
import { METRES_PER_KM } from './fix';
import { measureTrackMetres } from './track-length';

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

function isOutsideTrip(point: TripPoint, startedAt: Date, endedAt: Date): boolean {
  const time = new Date(point.at);
  return time < startedAt || time > endedAt;
}

export function measureTrip(input: MeterInput): MeterReading {
  const { points, startedAt, endedAt, estKm, fareRates } = input;
  const fixes = selectFixes(points.filter((point) => !isOutsideTrip(point, startedAt, endedAt)));
  const hasUsableTrack = fixes.length >= 2;
  const actualKm = roundKm(hasUsableTrack ? measureTrackMetres(fixes) / METRES_PER_KM : estKm);
  const actualMin = Math.max(0, Math.round((endedAt.getTime() - startedAt.getTime()) / MINUTE_MS));
  const fare = calculateFare(fareRates, actualKm, actualMin);
  return { actualKm, actualMin, fare, hasUsableTrack };
}
