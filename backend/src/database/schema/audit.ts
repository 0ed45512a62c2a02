import type { AuditAction, AuditDetails } from '@adey/core';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { trips } from './trips';
import { users } from './users';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    at: timestamptz().notNull(),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    action: text().$type<AuditAction>().notNull(),
    subjectUserId: uuid().references(() => users.id),
    tripId: uuid().references(() => trips.id),
    reason: text(),
    details: jsonb().$type<AuditDetails>().notNull().default({}),
  },
  (table) => [
    index('audit_entries_by_time').on(table.at),
    index('audit_entries_by_action').on(table.action, table.at),
    index('audit_entries_by_subject_user').on(table.subjectUserId, table.at),
    index('audit_entries_by_trip').on(table.tripId, table.at),
  ],
);
