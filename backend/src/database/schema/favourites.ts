import { bigserial, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { users } from './users';

export const favourites = pgTable(
  'favourites',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of the owner's chips. */
    sequence: bigserial({ mode: 'number' }),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index('favourites_by_owner').on(table.ownerId)],
);
export type FavouriteRow = typeof favourites.$inferSelect;
