import { OFFLINE_REASONS } from '@adey/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { users } from './users';

export const offlineReasonEnum = pgEnum('offline_reason', OFFLINE_REASONS);

export const driverPresence = pgTable(
  'driver_presence',
  {
    driverId: uuid()
      .primaryKey()
      .references(() => users.id),
    online: boolean().notNull().default(false),
    /** True exactly while the driver has a live trip. */
    busy: boolean().notNull().default(false),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    heading: real(),
    /** Indexed instead of the coordinates, so that most position updates write no index entry. */
    gridCell: integer().notNull(),
    /** When the server received the position. */
    updatedAt: timestamptz().notNull(),
    consecutiveExpiredOffers: smallint().notNull().default(0),
    offlineReason: offlineReasonEnum(),
  },
  (table) => [
    index('driver_presence_free_by_cell')
      .on(table.gridCell)
      .where(sql`online and not busy`),
  ],
);
export type PresenceRow = typeof driverPresence.$inferSelect;
