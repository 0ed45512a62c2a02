import type { Car } from '../account';
import type { IsoTimestamp } from '../api';
import type { FareRates, TripEstimate } from '../fare';
import type { LatLng, Position } from '../geo';
import type { LocalizedStop, Stop } from '../places';
import type { TripStatus } from './status';

/** `no_show` and `unsafe` end the trip. Any other reason returns it to the search. */
export const DRIVER_CANCEL_REASONS = [
  'car_problem',
  'cannot_reach_pickup',
  'passenger_asked',
  'other',
  'no_show',
  'unsafe',
] as const;
export type DriverCancelReason = (typeof DRIVER_CANCEL_REASONS)[number];

/** The cause of the latest transition, where both parties may know it. */
export const STATUS_CAUSES = ['driver_cancelled', 'claim_lapsed', 'no_show', 'operator'] as const;
export type StatusCause = (typeof STATUS_CAUSES)[number];

/** Why a trip is marked for an operator. */
export const REVIEW_FLAGS = ['no_track', 'over_estimate', 'started_after_cancel'] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];

export const CANCELLING_PARTIES = ['passenger', 'driver', 'system'] as const;
export type CancellingParty = (typeof CANCELLING_PARTIES)[number];

/** The person who travels, when someone else booked the trip. */
export interface Rider {
  name: string;
  phone: string;
}

export interface Quote extends TripEstimate {
  /** Null when no free car is within the search radius. */
  pickupEtaMin: number | null;
}

export interface CreateTripRequest {
  /** A UUID made by the client, so that a repeated request returns the same trip. */
  id: string;
  pickup: Stop;
  destination: Stop;
  scheduledFor?: IsoTimestamp | null;
  withPin?: boolean;
  note?: string;
  rider?: Rider;
}

export interface StatusChangeRequest {
  /** A driver gives up a trip, or drops a claim, by sending `cancelled`. */
  status: TripStatus;
  /** The time of the tap, on the server's clock. */
  at?: IsoTimestamp;
  /** A `DriverCancelReason`, or free text for operators to read. */
  reason?: string;
  pin?: string;
}

export interface TripPassenger {
  firstName: string;
  rating: number | null;
  phone?: string;
}

export interface TripDriver extends Car {
  /** Empty, like the car's fields, once the driver has deleted her account. */
  name: string;
  photoUrl: string | null;
  /** Null while the driver is "New". */
  rating: number | null;
  phone?: string;
}

/** All that a driver receives of a trip that is no longer hers. */
export interface ReleasedTrip {
  id: string;
  status: TripStatus;
  version: number;
}

export interface Trip extends ReleasedTrip, TripEstimate {
  passengerId: string;
  driverId: string | null;
  pickup: LocalizedStop;
  destination: LocalizedStop;
  note: string | null;
  scheduledFor: IsoTimestamp | null;
  /** True from a driver's claim of a pre-order until her On my way. */
  claimed: boolean;
  statusCause: StatusCause | null;
  /** The rates that held when the trip was booked. */
  fareRates: FareRates;
  actualKm: number | null;
  actualMin: number | null;
  finalFare: number | null;
  /** True when an operator replaced the metered fare. */
  fareCorrected: boolean;
  cancelledBy: CancellingParty | null;
  lateCancel: boolean;
  createdAt: IsoTimestamp;
  searchExpiresAt: IsoTimestamp | null;
  assignedAt: IsoTimestamp | null;
  arrivedAt: IsoTimestamp | null;
  noShowAllowedAt: IsoTimestamp | null;
  startedAt: IsoTimestamp | null;
  endedAt: IsoTimestamp | null;
  withPin: boolean;
  /** Only in the passenger's view. */
  pin?: string;
  /** Only in the passenger's view. The driver sees the rider as `passenger`. */
  rider?: Rider;
  /** The stars that the reader gave for this trip. */
  givenStars: number | null;
  passenger: TripPassenger;
  driver?: TripDriver;
}

/** `GET /trips?scope=`: `open` trips have not ended, and `past` trips have. */
export const TRIP_SCOPES = ['open', 'past'] as const;
export type TripScope = (typeof TRIP_SCOPES)[number];

export interface TripPoint extends LatLng {
  at: IsoTimestamp;
  /** Horizontal accuracy in metres, as the phone reports it. */
  accuracy?: number;
}

export interface TripPosition extends Position {
  tripId: string;
  /** Minutes to the pickup, or to the destination once the trip is in progress. */
  etaMin: number;
}

export interface RatingRequest {
  stars: number;
  comment?: string;
}
