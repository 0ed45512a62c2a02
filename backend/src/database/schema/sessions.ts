import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';

/** A session belongs to a verified contact, so it exists before sign-up and stays valid after. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    contact: text().notNull(),
    lastUsedAt: timestamptz().notNull(),
  },
  // `last_used_at` has no index, so that its frequent updates are heap-only.
  (table) => [index('sessions_by_contact').on(table.contact)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    contact: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: smallint().notNull().default(0),
    used: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index('sign_in_codes_by_contact').on(table.contact, table.createdAt)],
);
