import type { IsoTimestamp } from './api';
import { getDistanceKm, type LatLng } from './geo';

/** Whole birr. */
export interface FareRates {
  base: number;
  perKm: number;
  perMin: number;
  minimum: number;
}

export interface FareConfig extends FareRates {
  /** Null, like `updatedBy`, until an operator edits the default rates. */
  updatedAt: IsoTimestamp | null;
  updatedBy: string | null;
}

export interface TripEstimate {
  estFare: number;
  estKm: number;
  estMin: number;
}

export const DEFAULT_FARE_RATES: FareRates = { base: 50, perKm: 15, perMin: 2, minimum: 80 };
export const MAX_FARE_RATE = 10_000;

const ROAD_DISTANCE_FACTOR = 1.3;
const AVERAGE_SPEED_KMH = 20;

export function calculateFare(rates: FareRates, km: number, minutes: number): number {
  const total = rates.base + rates.perKm * km + rates.perMin * minutes;
  // toFixed removes binary floating-point error, so an exact half birr always rounds up.
  return Math.round(Number(Math.max(rates.minimum, total).toFixed(6)));
}

/** Distances are stored and shown to the nearest 10 m. */
export function roundKm(km: number): number {
  return Math.round(km * 100) / 100;
}

/** Unrounded road distance and driving time. */
export function estimateRoute(from: LatLng, to: LatLng): { km: number; minutes: number } {
  const km = getDistanceKm(from, to) * ROAD_DISTANCE_FACTOR;
  return { km, minutes: (km / AVERAGE_SPEED_KMH) * 60 };
}

export const DRIVING_MINUTES_PER_STRAIGHT_KM = (ROAD_DISTANCE_FACTOR / AVERAGE_SPEED_KMH) * 60;

export function estimateEtaMinutes(from: LatLng, to: LatLng): number {
  return Math.max(1, Math.round(estimateRoute(from, to).minutes));
}

export function estimateTrip(rates: FareRates, pickup: LatLng, destination: LatLng): TripEstimate {
  const { km, minutes } = estimateRoute(pickup, destination);
  return {
    estFare: calculateFare(rates, km, minutes),
    estKm: roundKm(km),
    estMin: estimateEtaMinutes(pickup, destination),
  };
}
