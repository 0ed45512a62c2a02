import {
  CANCELLING_PARTIES,
  REVIEW_FLAGS,
  STATUS_CAUSES,
  TRIP_ACTORS,
  TRIP_STATUSES,
  type Car,
  type FareRates,
  type LocalizedStop,
} from '@adey/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { toDocumentKey, toNameVector, tsvector } from '../search-keys';
import { users } from './users';

export const tripStatusEnum = pgEnum('trip_status', TRIP_STATUSES);
export const tripActorEnum = pgEnum('trip_actor', TRIP_ACTORS);
export const cancellingPartyEnum = pgEnum('cancelling_party', CANCELLING_PARTIES);
export const statusCauseEnum = pgEnum('status_cause', STATUS_CAUSES);
export const reviewFlagEnum = pgEnum('review_flag', REVIEW_FLAGS);

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    version: integer().notNull().default(1),
    status: tripStatusEnum().notNull(),
    statusChangedAt: timestamptz().notNull(),
    statusCause: statusCauseEnum(),
    /** The passenger, or the operator who booked for a caller. */
    passengerId: uuid()
      .notNull()
      .references(() => users.id),
    riderName: text(),
    riderNameVector: tsvector().generatedAlwaysAs(toNameVector(sql`rider_name`)),
    riderPhone: text(),
    driverId: uuid().references(() => users.id),
    /** The driver's car at assignment, so that a later change of car does not rewrite history. */
    car: jsonb().$type<Car>(),
    pickup: jsonb().$type<LocalizedStop>().notNull(),
    destination: jsonb().$type<LocalizedStop>().notNull(),
    note: text(),

    scheduledFor: timestamptz(),
    /** True from a driver's claim of a pre-order until her On my way. */
    claimed: boolean().notNull().default(false),
    unclaimedNoticeDueAt: timestamptz(),
    searchExpiresAt: timestamptz(),
    noShowAllowedAt: timestamptz(),

    pin: text(),
    pinFailureCount: smallint().notNull().default(0),
    pinLockedUntil: timestamptz(),

    fareRates: jsonb().$type<FareRates>().notNull(),
    estFare: integer().notNull(),
    estKm: doublePrecision().notNull(),
    estMin: integer().notNull(),
    actualKm: doublePrecision(),
    actualMin: integer(),
    finalFare: integer(),
    fareCorrected: boolean().notNull().default(false),
    reviewFlag: reviewFlagEnum(),
    reviewedAt: timestamptz(),

    cancelledBy: cancellingPartyEnum(),
    lateCancel: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
    assignedAt: timestamptz(),
    arrivedAt: timestamptz(),
    startedAt: timestamptz(),
    /** Set by every final status, so `ended_at is null` selects the open trips. */
    endedAt: timestamptz(),
  },
  // No index reads `status`, so the transitions between assignment and End are heap-only updates.
  (table) => [
    uniqueIndex('trips_one_live_per_driver')
      .on(table.driverId)
      .where(sql`ended_at is null and not claimed and driver_id is not null`),
    index('trips_open_by_passenger')
      .on(table.passengerId)
      .where(sql`ended_at is null`),
    index('trips_claims_by_driver')
      .on(table.driverId)
      .where(sql`claimed`),
    index('trips_searches_by_deadline')
      .on(table.searchExpiresAt)
      .where(sql`search_expires_at is not null`),
    index('trips_open_pre_orders')
      .on(table.scheduledFor)
      .where(sql`ended_at is null and scheduled_for is not null`),
    index('trips_by_passenger').on(table.passengerId, table.createdAt),
    index('trips_by_driver')
      .on(table.driverId, table.createdAt)
      .where(sql`driver_id is not null`),
    index('trips_ended_by_driver')
      .on(table.driverId, table.endedAt)
      .where(sql`ended_at is not null`),
    index('trips_ended_by_passenger')
      .on(table.passengerId, table.endedAt)
      .where(sql`ended_at is not null`),
    index('trips_open_by_creation')
      .on(table.createdAt)
      .where(sql`ended_at is null`),
    index('trips_by_rider_name')
      .using('gin', table.riderNameVector)
      .where(sql`rider_name is not null`),
    index('trips_by_plate_suffix')
      .on(sql`reverse(${toDocumentKey(sql`car ->> 'plate'`)}) text_pattern_ops`)
      .where(sql`car is not null and ended_at is not null`),
    index('trips_fares_by_end')
      .on(table.endedAt)
      .where(sql`final_fare is not null`),
    index('trips_by_creation').on(table.createdAt),
    index('trips_by_rider_phone')
      .on(table.riderPhone, table.createdAt)
      .where(sql`rider_phone is not null`),
    index('trips_awaiting_review')
      .on(table.createdAt)
      .where(sql`review_flag is not null and reviewed_at is null`),
  ],
);
export type TripRow = typeof trips.$inferSelect;

/** Selects the trips that keep a driver busy, through `trips_one_live_per_driver`. */
export const IS_LIVE_WITH_DRIVER = sql`${trips.endedAt} is null and not ${trips.claimed} and ${trips.driverId} is not null`;

export const tripTransitions = pgTable(
  'trip_transitions',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    /** The trip's version after this transition. */
    version: integer().notNull(),
    status: tripStatusEnum().notNull(),
    at: timestamptz().notNull(),
    actor: tripActorEnum().notNull(),
    /** Null for `system`. The actor of an `assigned` transition is the matched driver. */
    actorId: uuid(),
    /** For operators only: it can be `unsafe`. */
    reason: text(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.version] })],
);

export const tripPoints = pgTable(
  'trip_points',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    at: timestamptz().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracy: doublePrecision(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.at] }),
    index('trip_points_by_time').on(table.at),
  ],
);
