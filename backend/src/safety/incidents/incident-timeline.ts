import type { TimelineEntry } from '@adey/core';
import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/database.service';
import { incidentNotes, type IncidentRow } from '../../database/schema/incidents';
import { rideChecks } from '../../database/schema/ride-checks';
import { tripMessages } from '../../database/schema/trip-messages';
import { tripTransitions } from '../../database/schema/trips';
import { users } from '../../database/schema/users';
import { toTripMessageView } from '../messages/trip-message.view';

/** A shorter delay between the tap and its arrival is ordinary latency. */
const MIN_REPORTED_DELAY_MS = 30_000;

async function listTripEntries(db: Executor, tripId: string): Promise<TimelineEntry[]> {
  const [transitions, checks, messages] = await Promise.all([
    db
      .select()
      .from(tripTransitions)
      .where(eq(tripTransitions.tripId, tripId))
      .orderBy(tripTransitions.version),
    db.select().from(rideChecks).where(eq(rideChecks.tripId, tripId)).orderBy(rideChecks.party),
    db.select().from(tripMessages).where(eq(tripMessages.tripId, tripId)),
  ]);
  return [
    ...transitions.map(({ at, status, actor, reason }): TimelineEntry => ({
      type: 'transition',
      at: at.toISOString(),
      status,
      actor,
      reason,
    })),
    ...checks.map(({ askedAt, party, answer }): TimelineEntry => ({
      type: 'ride_check',
      at: askedAt.toISOString(),
      party,
      answer,
    })),
    ...messages
      .map(toTripMessageView)
      .map((message): TimelineEntry => ({ type: 'message', at: message.createdAt, message })),
  ];
}

async function listIncidentEntries(db: Executor, incident: IncidentRow): Promise<TimelineEntry[]> {
  const { id, raisedAt, createdAt, escalatedAt, takenAt, takenBy, closedAt, closedBy } = incident;
  const notes = await db.select().from(incidentNotes).where(eq(incidentNotes.incidentId, id));
  const operatorIds = [takenBy, closedBy, ...notes.map(({ authorId }) => authorId)].filter(
    (userId) => userId !== null,
  );
  const operators = await db.select().from(users).where(inArray(users.id, operatorIds));
  const getName = (userId: string | null): string =>
    operators.find((operator) => operator.id === userId)?.name ?? '';

  const entries: TimelineEntry[] = [{ type: 'opened', at: createdAt.toISOString() }];
  if (createdAt.getTime() - raisedAt.getTime() >= MIN_REPORTED_DELAY_MS) {
    entries.push({ type: 'raised', at: raisedAt.toISOString() });
  }
  if (escalatedAt) entries.push({ type: 'escalated', at: escalatedAt.toISOString() });
  if (takenAt)
    entries.push({ type: 'taken', at: takenAt.toISOString(), operatorName: getName(takenBy) });
  for (const note of notes) {
    entries.push({
      type: 'note',
      at: note.createdAt.toISOString(),
      operatorName: getName(note.authorId),
      text: note.text,
    });
  }
  if (closedAt) {
    const at = closedAt.toISOString();
    entries.push(
      closedBy
        ? { type: 'closed', at, operatorName: getName(closedBy) }
        : { type: 'signal_restored', at },
    );
  }
  return entries;
}

/** The events of an incident and of its trip, oldest first. */
export async function loadTimeline(db: Executor, incident: IncidentRow): Promise<TimelineEntry[]> {
  const tripEntries = incident.tripId ? await listTripEntries(db, incident.tripId) : [];
  const entries = [...tripEntries, ...(await listIncidentEntries(db, incident))];
  return entries.sort((first, second) => first.at.localeCompare(second.at));
}
