import { PLACE_KINDS } from '@adey/core';
import {
  boolean,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  serial,
  text,
} from 'drizzle-orm/pg-core';

export const placeKindEnum = pgEnum('place_kind', PLACE_KINDS);

/** The places that operators added, and their corrections to bundled places. */
export const places = pgTable(
  'places',
  {
    /** A UUID, or the id of the bundled place that this row replaces. */
    id: text().primaryKey(),
    /** Renewed by every write, so that a server loads only the rows that it has not seen. */
    revision: serial(),
    name: text().notNull(),
    nameAm: text().notNull(),
    altNames: text().array().notNull(),
    kind: placeKindEnum().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The row stays, so that every server learns of the removal. */
    removed: boolean().notNull().default(false),
  },
  (table) => [index('places_by_revision').on(table.revision)],
);
export type PlaceRow = typeof places.$inferSelect;
