import {
  INCIDENT_KINDS,
  INCIDENT_OUTCOMES,
  REPORT_CATEGORIES,
  type Car,
  type IncidentPerson,
  type LatLng,
} from '@adey/core';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { trips } from './trips';

export const incidentKindEnum = pgEnum('incident_kind', INCIDENT_KINDS);
export const reportCategoryEnum = pgEnum('report_category', REPORT_CATEGORIES);
export const incidentOutcomeEnum = pgEnum('incident_outcome', INCIDENT_OUTCOMES);

export const incidents = pgTable(
  'incidents',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: incidentKindEnum().notNull(),
    urgent: boolean().notNull(),
    category: reportCategoryEnum(),
    text: text(),
    tripId: uuid().references(() => trips.id),
    /** Null when the server opened the incident. */
    reporterId: uuid(),
    /** `people` and `car` are copies, so that deleting an account cannot remove open evidence. */
    people: jsonb().$type<IncidentPerson[]>().notNull(),
    car: jsonb().$type<Car>(),
    position: jsonb().$type<LatLng>(),
    positionAt: timestamptz(),
    /** When the sender's own phone last updated `position` after the SOS. */
    phoneReportedAt: timestamptz(),
    notifiedContactCount: smallint().notNull().default(0),

    /** The time of the tap, which precedes `createdAt` when the SOS waited for a connection. */
    raisedAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
    escalationDueAt: timestamptz(),
    escalatedAt: timestamptz(),
    takenBy: uuid(),
    takenAt: timestamptz(),
    /** Null on a closed incident when the server closed it. */
    closedBy: uuid(),
    closedAt: timestamptz(),
    outcome: incidentOutcomeEnum(),
  },
  (table) => [
    index('incidents_open_by_reporter')
      .on(table.reporterId)
      .where(sql`closed_at is null`),
    index('incidents_closed_by_time')
      .on(table.closedAt, table.id)
      .where(sql`closed_at is not null`),
    index('incidents_by_escalation_deadline')
      .on(table.escalationDueAt)
      .where(sql`escalation_due_at is not null`),
    index('incidents_by_trip').on(table.tripId),
    index('incidents_by_person').using('gin', table.people.op('jsonb_path_ops')),
  ],
);
export type IncidentRow = typeof incidents.$inferSelect;

export const incidentNotes = pgTable(
  'incident_notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id),
    authorId: uuid().notNull(),
    text: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index('incident_notes_by_incident').on(table.incidentId)],
);
