import type { OperatorTrip } from './trip-types';

export type FleetPosition = [lat: number, lng: number];

export interface Fleet {
  freeCount: number;
  busyCount: number;
  free: FleetPosition[];
  busy: FleetPosition[];
}

/** Most urgent first. */
export const TRIP_ALERT_KINDS = [
  'driver_silent',
  'search_failing',
  'pre_order_unclaimed',
  'marked',
] as const;
export type TripAlertKind = (typeof TRIP_ALERT_KINDS)[number];

export interface TripAlert {
  kind: TripAlertKind;
  trip: OperatorTrip;
}

/** Each figure is null until a trip of the day gives it a value. */
export interface TodayFigures {
  medianWaitSeconds: number | null;
  servedShare: number | null;
}

export interface DeskOverview {
  searchingCount: number;
  today: TodayFigures;
  alerts: TripAlert[];
}
