import { sql } from 'drizzle-orm';
import { check, index, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { trips } from './trips';
import { users } from './users';

export const ratings = pgTable(
  'ratings',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    fromUser: uuid().notNull(),
    toUser: uuid()
      .notNull()
      .references(() => users.id),
    stars: smallint().notNull(),
    comment: text(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex('ratings_one_per_trip_and_rater').on(table.tripId, table.fromUser),
    index('ratings_by_recipient').on(table.toUser, table.createdAt),
    check('ratings_stars_range', sql`stars between 1 and 5`),
  ],
);
