import type { IsoDay, IsoTimestamp } from '../api';
import type { FareRates } from '../fare';
import type { PersonReference } from './people-types';

export const AUDIT_CATEGORIES = ['people', 'trips', 'fares', 'data'] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

export const AUDIT_ACTIONS_BY_CATEGORY = {
  people: [
    'application_approved',
    'application_rejected',
    'user_suspended',
    'user_reinstated',
    'operator_granted',
    'operator_revoked',
  ],
  trips: ['trip_cancelled', 'trip_returned_to_search', 'trip_ended', 'trip_reviewed'],
  fares: ['fare_corrected', 'fares_changed'],
  data: [
    'trips_exported',
    'driver_totals_exported',
    'place_saved',
    'place_removed',
    'places_imported',
  ],
} as const satisfies Record<AuditCategory, string[]>;
export type AuditAction = (typeof AUDIT_ACTIONS_BY_CATEGORY)[AuditCategory][number];

export interface AuditFilter {
  category?: AuditCategory;
  userId?: string;
  tripId?: string;
}

interface ValueChange<Value> {
  before: Value;
  after: Value;
}

/** Holds no personal data, since an entry outlives the accounts that it refers to. */
export interface AuditDetails {
  fare?: ValueChange<number>;
  rates?: ValueChange<FareRates>;
  days?: { from: IsoDay; to: IsoDay };
  placeName?: string;
  importCounts?: { added: number; updated: number };
}

export interface AuditEntry {
  id: string;
  at: IsoTimestamp;
  action: AuditAction;
  operator: PersonReference;
  subjectUser: PersonReference | null;
  tripId: string | null;
  /** The rider or the passenger of the trip. */
  travellerName: string | null;
  reason: string | null;
  details: AuditDetails;
}
