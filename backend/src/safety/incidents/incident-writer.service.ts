import { randomUUID } from 'node:crypto';
import {
  addMs,
  SOS_ESCALATION_DELAY_MS,
  type IncidentKind,
  type IncidentPerson,
  type LatLng,
  type ReportCategory,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Executor, Transaction } from '../../database/database.service';
import { incidents, type IncidentRow } from '../../database/schema/incidents';
import type { TripRow } from '../../database/schema/trips';
import type { UserRow } from '../../database/schema/users';
import { PlacesService } from '../../places/places.service';
import { RealtimeService } from '../../realtime/realtime.service';
import { loadTripDetails } from '../../trips/trip-details';
import { listAssignedDrivers } from '../../trips/trip.queries';
import { getIncident, IS_OPEN_INCIDENT, type LocatedIncident } from './incident.queries';
import { toIncidentView, toOperatorIncidentView } from './incident.view';

interface NewIncident {
  id?: string;
  kind: IncidentKind;
  urgent?: boolean;
  trip?: TripRow;
  reporter?: UserRow;
  position?: LatLng;
  category?: ReportCategory;
  text?: string;
  raisedAt?: Date;
}

function toIncidentPerson({ id, role, name, phone }: UserRow): IncidentPerson {
  return { userId: id, role, name, phone };
}

/** Includes drivers who gave the trip up, since a report can be about one of them. */
async function listTripPeople(db: Executor, trip: TripRow): Promise<IncidentPerson[]> {
  const { passenger, riderName, riderPhone } = await loadTripDetails(db, trip);
  const people = [toIncidentPerson(passenger)];
  if (riderName && riderPhone)
    people.push({ userId: null, role: 'rider', name: riderName, phone: riderPhone });
  for (const driver of await listAssignedDrivers(db, trip.id)) {
    const person = toIncidentPerson(driver);
    people.push(driver.id === trip.driverId ? person : { ...person, hasLeftTrip: true });
  }
  return people;
}

/** Writes incidents, and publishes each change after the commit. */
@Injectable()
export class IncidentWriterService {
  constructor(
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
    private readonly places: PlacesService,
  ) {}

  async openIncident(tx: Transaction, newIncident: NewIncident): Promise<LocatedIncident> {
    const now = this.clock.now();
    const {
      id = randomUUID(),
      raisedAt = now,
      urgent = false,
      trip,
      reporter,
      ...values
    } = newIncident;
    const people = trip ? await listTripPeople(tx.db, trip) : [];
    if (!trip && reporter) people.push(toIncidentPerson(reporter));

    await tx.db.insert(incidents).values({
      ...values,
      id,
      urgent,
      escalationDueAt: urgent ? addMs(now, SOS_ESCALATION_DELAY_MS) : null,
      tripId: trip?.id,
      reporterId: reporter?.id,
      people,
      car: trip?.car,
      positionAt: values.position && raisedAt,
      raisedAt,
      createdAt: now,
    });
    return this.publishIncident(tx, id);
  }

  async updateIncident(
    tx: Transaction,
    id: string,
    values: Partial<IncidentRow>,
  ): Promise<LocatedIncident> {
    await tx.db.update(incidents).set(values).where(eq(incidents.id, id));
    return this.publishIncident(tx, id);
  }

  async lockTripIncident(
    tx: Transaction,
    tripId: string,
    kind: IncidentKind,
  ): Promise<IncidentRow | undefined> {
    const [incident] = await tx.db
      .select()
      .from(incidents)
      .where(and(eq(incidents.tripId, tripId), eq(incidents.kind, kind), IS_OPEN_INCIDENT))
      .for('no key update');
    return incident;
  }

  /** Does nothing if the trip has an open incident of this kind. `trip` must be locked by `tx`. */
  async openTripIncidentOnce(
    tx: Transaction,
    newIncident: NewIncident & { trip: TripRow },
  ): Promise<void> {
    const existing = await this.lockTripIncident(tx, newIncident.trip.id, newIncident.kind);
    if (!existing) await this.openIncident(tx, newIncident);
  }

  private async publishIncident(tx: Transaction, id: string): Promise<LocatedIncident> {
    const incident = await getIncident(tx.db, id);
    tx.afterCommit(() => {
      this.realtime.emitToOperators(
        'operator:incident',
        toOperatorIncidentView(incident, this.places),
      );
      if (incident.kind === 'sos' && incident.reporterId) {
        this.realtime.emitToUser(incident.reporterId, 'incident', toIncidentView(incident));
      }
    });
    return incident;
  }
}
