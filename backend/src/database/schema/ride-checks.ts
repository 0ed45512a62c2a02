import { RIDE_CHECK_ANSWERS, RIDE_CHECK_CAUSES, type LatLng } from '@adey/core';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { tripPartyEnum } from './trip-messages';
import { trips } from './trips';

export const rideCheckCauseEnum = pgEnum('ride_check_cause', RIDE_CHECK_CAUSES);
export const rideCheckAnswerEnum = pgEnum('ride_check_answer', RIDE_CHECK_ANSWERS);

export interface RideSample extends LatLng {
  atMs: number;
}

export interface RideMonitorState {
  /** The two latest raw samples, oldest first. */
  latestSamples: [RideSample, RideSample];
  /** Filtered samples since the car was last 50 m or more from where it is now, oldest first. */
  stationarySamples: RideSample[];
  /** The smallest distance to the destination so far. */
  closestKm: number;
  silent: boolean;
}

/** What the ride monitor retains between sweeps, for each trip in progress. */
export const rideMonitors = pgTable('ride_monitors', {
  // No foreign key: checking it would make a whole batch wait for one locked trip.
  tripId: uuid().primaryKey(),
  state: jsonb().$type<RideMonitorState>().notNull(),
});

export const rideChecks = pgTable(
  'ride_checks',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    party: tripPartyEnum().notNull(),
    cause: rideCheckCauseEnum().notNull(),
    askedAt: timestamptz().notNull(),
    /** Null once the check is answered or its timeout is handled. */
    answerDueAt: timestamptz(),
    answer: rideCheckAnswerEnum(),
  },
  (table) => [
    index('ride_checks_by_trip').on(table.tripId),
    index('ride_checks_by_deadline')
      .on(table.answerDueAt)
      .where(sql`answer_due_at is not null`),
  ],
);
export type RideCheckRow = typeof rideChecks.$inferSelect;
