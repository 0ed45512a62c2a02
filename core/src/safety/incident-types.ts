import type { Car, Role, UserStatus } from '../account';
import type { IsoTimestamp } from '../api';
import type { LatLng } from '../geo';
import type { LocalizedStop } from '../places';
import type { TripActor, TripPoint, TripStatus } from '../trips';
import { RIDE_CHECK_CAUSES, type RideCheckAnswer, type TripMessage, type TripParty } from './types';

/** In descending order of urgency. */
export const INCIDENT_KINDS = [
  'sos',
  ...RIDE_CHECK_CAUSES,
  'silent_phone',
  'unsafe',
  'pin_locked',
  'report',
] as const;
export type IncidentKind = (typeof INCIDENT_KINDS)[number];

export const USER_INCIDENT_KINDS = ['sos', 'report'] as const;

export const REPORT_CATEGORIES = [
  'lost_property',
  'behaviour',
  'dangerous_driving',
  'wrong_person',
  'fare',
  'other',
] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export const INCIDENT_OUTCOMES = [
  'everyone_safe',
  'false_alarm',
  'emergency_services',
  'account_suspended',
  'property_returned',
  'other',
] as const;
export type IncidentOutcome = (typeof INCIDENT_OUTCOMES)[number];

export interface IncidentRequest extends Partial<LatLng> {
  /** A UUID made by the client, so that a repeated request returns the same incident. */
  id: string;
  kind: (typeof USER_INCIDENT_KINDS)[number];
  tripId?: string;
  category?: ReportCategory;
  text?: string;
  /** The time of the tap, on the server's clock. An SOS can wait for a connection. */
  at?: IsoTimestamp;
}

/** An incident as its reporter sees it. */
export interface Incident {
  id: string;
  kind: IncidentKind;
  tripId: string | null;
  status: 'open' | 'taken' | 'closed';
  /** The first name of the operator who took it. */
  operatorName: string | null;
  /** How many trusted contacts were sent the link. */
  notifiedContactCount: number;
  createdAt: IsoTimestamp;
}

/** A person's details at the time of the incident. A rider has no account. */
export interface IncidentPerson {
  userId: string | null;
  role: Role | 'rider';
  name: string;
  phone: string;
  /** True for a driver who had been assigned to the trip and no longer was. */
  hasLeftTrip?: boolean;
}

export interface OperatorIncident extends Incident {
  /** An SOS, or a "No" to a ride check. It sounds the alarm until an operator takes it. */
  urgent: boolean;
  category: ReportCategory | null;
  text: string | null;
  /** Null when the server opened the incident. */
  reporterId: string | null;
  people: IncidentPerson[];
  position: LocalizedStop | null;
  takenBy: string | null;
  outcome: IncidentOutcome | null;
}

export type TimelineEntry = { at: IsoTimestamp } & (
  | { type: 'raised' | 'opened' | 'escalated' | 'signal_restored' }
  | { type: 'taken' | 'closed'; operatorName: string }
  | { type: 'note'; operatorName: string; text: string }
  | { type: 'transition'; status: TripStatus; actor: TripActor; reason: string | null }
  | { type: 'ride_check'; party: TripParty; answer: RideCheckAnswer | null }
  | { type: 'message'; message: TripMessage }
);

export interface IncidentDetail extends OperatorIncident {
  people: (IncidentPerson & { status: UserStatus | null })[];
  trip: {
    status: TripStatus;
    pickup: LocalizedStop;
    destination: LocalizedStop;
  } | null;
  car: Car | null;
  positionAt: IsoTimestamp | null;
  track: TripPoint[];
  timeline: TimelineEntry[];
}

export interface CloseIncidentRequest {
  outcome: IncidentOutcome;
  note?: string;
}
