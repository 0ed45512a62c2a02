import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { trips } from './trips';
import { users } from './users';

export const offerResponseEnum = pgEnum('offer_response', [
  'pending',
  'accepted',
  'declined',
  'expired',
]);

export const tripOffers = pgTable(
  'trip_offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    pickupKm: doublePrecision().notNull(),
    sentAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    response: offerResponseEnum().notNull().default('pending'),
  },
  (table) => [
    uniqueIndex('trip_offers_one_pending_per_trip')
      .on(table.tripId)
      .where(sql`response = 'pending'`),
    uniqueIndex('trip_offers_one_pending_per_driver')
      .on(table.driverId)
      .where(sql`response = 'pending'`),
    index('trip_offers_by_trip').on(table.tripId),
  ],
);
export type OfferRow = typeof tripOffers.$inferSelect;
