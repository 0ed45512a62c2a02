import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { users } from './users';

/** Pairs that are never matched again, whichever of the two asked. */
export const blockedPairs = pgTable(
  'blocked_pairs',
  {
    passengerId: uuid()
      .notNull()
      .references(() => users.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.passengerId, table.driverId] })],
);
