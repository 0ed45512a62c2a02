import { MESSAGE_PHRASES, TRIP_PARTIES } from '@adey/core';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { trips } from './trips';

export const messagePhraseEnum = pgEnum('message_phrase', MESSAGE_PHRASES);
export const tripPartyEnum = pgEnum('trip_party', TRIP_PARTIES);

export const tripMessages = pgTable(
  'trip_messages',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    passengerId: uuid().notNull(),
    /** The trip's driver at the time. A later driver does not see this message. */
    driverId: uuid().notNull(),
    sender: tripPartyEnum().notNull(),
    phrase: messagePhraseEnum(),
    text: text(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index('trip_messages_by_trip').on(table.tripId),
    index('trip_messages_by_passenger').on(table.passengerId),
    index('trip_messages_by_driver').on(table.driverId),
  ],
);
export type TripMessageRow = typeof tripMessages.$inferSelect;
