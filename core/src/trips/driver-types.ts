import type { IsoDay, IsoTimestamp } from '../api';
import type { TripEstimate } from '../fare';
import type { Position } from '../geo';
import type { LocalizedStop } from '../places';
import type { TripPassenger } from './types';

export interface PresenceRequest extends Partial<Position> {
  online: boolean;
  /**
   * Marks an automatic update. A heartbeat stores the position and leaves `online` unchanged,
   * so that it cannot undo the server setting the driver offline.
   */
  heartbeat?: boolean;
}

/** Why the server, and not the driver, set her offline. */
export const OFFLINE_REASONS = ['missed_offers', 'not_eligible'] as const;
export type OfflineReason = (typeof OFFLINE_REASONS)[number];

/** The response of `GET` and `PUT /driver/presence`. */
export interface DriverPresence {
  online: boolean;
  busy: boolean;
  offlineReason: OfflineReason | null;
  /** When the server received the latest position. */
  updatedAt: IsoTimestamp | null;
}

export interface Offer {
  id: string;
  tripId: string;
  expiresAt: IsoTimestamp;
  pickup: LocalizedStop;
  destination: LocalizedStop;
  /** Straight-line distance from the driver to the pickup. */
  pickupKm: number;
  estFare: number;
  passenger: Omit<TripPassenger, 'phone'>;
}

/** An unclaimed pre-order. Its stops hold only the neighbourhood and a grid-snapped position. */
export interface OpenPreOrder extends TripEstimate {
  id: string;
  scheduledFor: IsoTimestamp;
  pickup: LocalizedStop;
  destination: LocalizedStop;
  pickupKm: number;
}

export interface DailyEarnings {
  day: IsoDay;
  trips: number;
  fares: number;
}
