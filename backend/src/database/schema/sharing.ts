import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { incidents } from './incidents';
import { trips } from './trips';
import { languageEnum, users } from './users';

export const trustedContacts = pgTable(
  'trusted_contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    phone: text().notNull(),
    language: languageEnum().notNull(),
    sharesNightTrips: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [uniqueIndex('trusted_contacts_one_per_phone').on(table.ownerId, table.phone)],
);
export type TrustedContactRow = typeof trustedContacts.$inferSelect;

/** A link follows either a trip or the sender of an SOS. */
export const shareLinks = pgTable(
  'share_links',
  {
    token: text().primaryKey(),
    ownerId: uuid().notNull(),
    tripId: uuid().references(() => trips.id),
    incidentId: uuid().references(() => incidents.id),
  },
  (table) => [uniqueIndex('share_links_one_per_owner_and_trip').on(table.ownerId, table.tripId)],
);

export const smsQuotaEnum = pgEnum('sms_quota', ['trip', 'sos']);
export type SmsQuota = (typeof smsQuotaEnum.enumValues)[number];

/** One row for each SMS that an account caused to be sent to someone else. */
export const smsUsage = pgTable(
  'sms_usage',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    quota: smsQuotaEnum().notNull(),
    /** When the SMS stops counting against the quota. */
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('sms_usage_by_user').on(table.userId)],
);
