import { Injectable } from '@nestjs/common';
import { and, eq, notInArray, or, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.service';
import { incidentNotes, incidents, type IncidentRow } from '../database/schema/incidents';
import { shareLinks, trustedContacts } from '../database/schema/sharing';
import { tripMessages } from '../database/schema/trip-messages';
import { TripErasureService } from '../trips/trip-erasure.service';
import { deleteEndedMonitors } from './ride-checks/ride-monitor.queries';

/** Keeps the kind, the times and the outcome. Free text by anyone can name the deleted user. */
async function anonymiseIncident(
  { db }: Transaction,
  incident: IncidentRow,
  userId: string,
): Promise<void> {
  const isDriver = incident.people.some(
    (person) => person.userId === userId && person.role === 'driver',
  );
  const people = incident.people.map((person) => {
    const isErased = person.userId === userId || (person.role === 'rider' && !isDriver);
    return isErased ? { ...person, name: '', phone: '' } : person;
  });
  await db
    .update(incidents)
    .set({
      people,
      car: isDriver ? null : incident.car,
      text: null,
      position: null,
      positionAt: null,
    })
    .where(eq(incidents.id, incident.id));
  await db.delete(incidentNotes).where(eq(incidentNotes.incidentId, incident.id));
}

@Injectable()
export class SafetyErasureService {
  constructor(private readonly tripErasure: TripErasureService) {}

  /**
   * Erases a deleted user's safety data and anonymises her trips, except the evidence of open
   * incidents. Closing such an incident calls this again.
   */
  async eraseUserData(tx: Transaction, userId: string): Promise<void> {
    const { db } = tx;
    const userIncidents = await db
      .select()
      .from(incidents)
      .where(sql`${incidents.people} @> ${JSON.stringify([{ userId }])}::jsonb`);
    const openIncidents = userIncidents.filter(({ closedAt }) => !closedAt);
    const evidenceTripIds = openIncidents.flatMap(({ tripId }) => tripId ?? []);

    for (const incident of userIncidents) {
      if (incident.closedAt) await anonymiseIncident(tx, incident, userId);
    }
    await db.delete(trustedContacts).where(eq(trustedContacts.ownerId, userId));
    await db.delete(shareLinks).where(eq(shareLinks.ownerId, userId));
    await db
      .delete(tripMessages)
      .where(
        and(
          or(eq(tripMessages.passengerId, userId), eq(tripMessages.driverId, userId)),
          notInArray(tripMessages.tripId, evidenceTripIds),
        ),
      );
    await deleteEndedMonitors(db);
    await this.tripErasure.eraseUserTrips(tx, userId, evidenceTripIds);
  }
}
