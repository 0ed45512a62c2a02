import type { IsoDay, IsoTimestamp } from '../api';
import type { FareRates } from '../fare';
import type { Position } from '../geo';
import type { LocalizedStop } from '../places';
import type { ReviewFlag, Trip, TripActor, TripPoint, TripStatus } from '../trips';
import type { PersonReference, RatingRecord, ReasonRequest } from './people-types';

export interface OperatorTrip extends Trip {
  /** The full name of the account that booked: a passenger, or an operator for a caller. */
  bookerName: string;
  statusChangedAt: IsoTimestamp;
  /** The offers sent so far, while the trip is searching. */
  offerCount: number;
  /** Null again once an operator has reviewed the trip. */
  reviewFlag: ReviewFlag | null;
}

export interface OfferRecord {
  id: string;
  driver: PersonReference;
  pickupKm: number;
  sentAt: IsoTimestamp;
  response: 'pending' | 'accepted' | 'declined' | 'expired';
}

export interface TransitionRecord {
  version: number;
  status: TripStatus;
  at: IsoTimestamp;
  actor: TripActor;
  actorName: string | null;
  reason: string | null;
}

export interface OperatorTripDetail extends OperatorTrip {
  offers: OfferRecord[];
  transitions: TransitionRecord[];
  ratings: RatingRecord[];
  track: TripPoint[];
  /** The driver's latest position, while the trip is live. */
  carPosition: Position | null;
}

interface TripSearch {
  /** A name in either script, a phone number, or a plate or its last characters. */
  q?: string;
}

export const OPEN_TRIP_GROUPS = ['searching', 'pre_orders'] as const;
export type OpenTripGroup = (typeof OPEN_TRIP_GROUPS)[number];

export interface OpenTripFilter extends TripSearch {
  group?: OpenTripGroup;
}

export interface PastTripFilter extends TripSearch {
  day?: IsoDay;
  userId?: string;
}

export interface TripCorrectionRequest extends ReasonRequest {
  /** The `version` that the operator saw. The correction is refused if it has changed. */
  version?: number;
}

export interface FareCorrectionRequest extends TripCorrectionRequest {
  finalFare: number;
}

export interface FareRatesRequest extends FareRates, Partial<ReasonRequest> {
  /** The rates that the operator edited. The change is refused if they are no longer in force. */
  previous?: FareRates;
}

/** What earlier bookings for a phone number hold. A new caller has no name and no stops. */
export interface CallerHistory {
  name: string | null;
  stops: LocalizedStop[];
}
