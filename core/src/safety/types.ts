import type { Language } from '../account';
import type { IsoTimestamp } from '../api';
import type { LatLng } from '../geo';

export const TRIP_PARTIES = ['passenger', 'driver'] as const;
export type TripParty = (typeof TRIP_PARTIES)[number];

export interface TrustedContactRequest {
  name: string;
  phone: string;
  /** The language of the texts to this contact. Defaults to the owner's. */
  language?: Language;
}

export interface TrustedContact extends Required<TrustedContactRequest> {
  id: string;
  /** Whether this contact receives the link of every night trip. */
  sharesNightTrips: boolean;
}

export interface ShareLink {
  token: string;
  url: string;
}

export type FollowStatus =
  | 'searching'
  | 'claimed'
  | 'to_pickup'
  | 'at_pickup'
  | 'in_progress'
  | 'arrived'
  | 'cancelled'
  | 'sos'
  | 'sos_closed';

/** What anyone who holds a share link may know. Only `status` remains after the end. */
export interface FollowState {
  status: FollowStatus;
  /** The person whom the link follows. */
  firstName?: string;
  driver?: { firstName: string; plate: string; car: string };
  position?: LatLng & { ageSeconds: number };
  etaMin?: number;
}

export const PASSENGER_PHRASES = ['at_gate', 'coming_out', 'please_wait', 'where_are_you'] as const;
export const DRIVER_PHRASES = ['on_my_way', 'i_am_here', 'in_traffic', 'cannot_find_you'] as const;
export const MESSAGE_PHRASES = [...PASSENGER_PHRASES, ...DRIVER_PHRASES] as const;
export type MessagePhrase = (typeof MESSAGE_PHRASES)[number];

/** Holds either `phrase` or `text`. */
export interface TripMessageRequest {
  /** A UUID made by the client, so that a repeated request sends one message. */
  id: string;
  phrase?: MessagePhrase;
  text?: string;
}

export interface TripMessage {
  id: string;
  tripId: string;
  sender: TripParty;
  phrase: MessagePhrase | null;
  text: string | null;
  createdAt: IsoTimestamp;
}

export const RIDE_CHECK_CAUSES = ['long_stop', 'off_route'] as const;
export type RideCheckCause = (typeof RIDE_CHECK_CAUSES)[number];

export const RIDE_CHECK_ANSWERS = ['ok', 'not_ok'] as const;
export type RideCheckAnswer = (typeof RIDE_CHECK_ANSWERS)[number];

/** The question "Are you all right?" to one party of a trip. */
export interface RideCheck {
  id: string;
  tripId: string;
  cause: RideCheckCause;
}
