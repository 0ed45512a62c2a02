import type { CloseIncidentRequest, IncidentDetail, OperatorIncident, Page } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, isNotNull } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Keyset, PAGE_QUERY_LIMIT, toPage, type Cursor } from '../../common/pagination';
import { Refusal } from '../../common/refusal';
import { DatabaseService, type Transaction } from '../../database/database.service';
import { incidentNotes, incidents, type IncidentRow } from '../../database/schema/incidents';
import { users } from '../../database/schema/users';
import { MeterService } from '../../meter/meter.service';
import { PlacesService } from '../../places/places.service';
import { findTrip } from '../../trips/trip.queries';
import { SafetyErasureService } from '../safety-erasure.service';
import { loadTimeline } from './incident-timeline';
import { IncidentWriterService } from './incident-writer.service';
import {
  buildPeopleFilter,
  createIncidentNotFound,
  getIncident,
  IS_OPEN_INCIDENT,
  listIncidents,
} from './incident.queries';
import { toOperatorIncidentView } from './incident.view';

const URGENCY_ORDER = [
  desc(incidents.urgent),
  asc(isNotNull(incidents.takenAt)),
  asc(incidents.kind),
  asc(incidents.createdAt),
];
const CLOSED_KEYSET = new Keyset(incidents.closedAt, incidents.id, 'desc');

async function lockOpenIncident(tx: Transaction, id: string): Promise<IncidentRow> {
  const [incident] = await tx.db
    .select()
    .from(incidents)
    .where(eq(incidents.id, id))
    .for('no key update');
  if (!incident) throw createIncidentNotFound(id);
  if (incident.closedAt) throw new Refusal('incident_closed', `Incident ${id} is closed`);
  return incident;
}

/** What an operator does with incidents. */
@Injectable()
export class OperatorIncidentsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly places: PlacesService,
    private readonly meter: MeterService,
    private readonly writer: IncidentWriterService,
    private readonly erasure: SafetyErasureService,
  ) {}

  async listOpenIncidents(): Promise<OperatorIncident[]> {
    const rows = await listIncidents(this.database.db, IS_OPEN_INCIDENT, URGENCY_ORDER);
    return rows.map((row) => toOperatorIncidentView(row, this.places));
  }

  async listClosedIncidents(cursor?: Cursor): Promise<Page<OperatorIncident>> {
    const filter = and(isNotNull(incidents.closedAt), CLOSED_KEYSET.getCondition(cursor));
    const rows = await listIncidents(
      this.database.db,
      filter,
      CLOSED_KEYSET.order,
      PAGE_QUERY_LIMIT,
    );
    return toPage(
      rows,
      ({ id, closedAt, createdAt }) => ({ id, time: closedAt ?? createdAt }),
      (row) => toOperatorIncidentView(row, this.places),
    );
  }

  async getIncidentDetail(id: string): Promise<IncidentDetail> {
    const { db } = this.database;
    const incident = await getIncident(db, id);
    const trip = incident.tripId ? await findTrip(db, incident.tripId) : undefined;
    const accounts = await db.select().from(users).where(buildPeopleFilter(incident));
    return {
      ...toOperatorIncidentView(incident, this.places),
      people: incident.people.map((person) => ({
        ...person,
        status: accounts.find((account) => account.id === person.userId)?.status ?? null,
      })),
      trip: trip
        ? { status: trip.status, pickup: trip.pickup, destination: trip.destination }
        : null,
      car: incident.car,
      positionAt: incident.positionAt?.toISOString() ?? null,
      track: trip ? await this.meter.getTrack(trip) : [],
      timeline: await loadTimeline(db, incident),
    };
  }

  takeIncident(operatorId: string, id: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const { takenBy } = await lockOpenIncident(tx, id);
      if (takenBy === operatorId) return;
      if (takenBy) throw new Refusal('incident_taken', `Another operator has taken incident ${id}`);
      await this.writer.updateIncident(tx, id, {
        takenBy: operatorId,
        takenAt: this.clock.now(),
        escalationDueAt: null,
      });
    });
  }

  addNote(operatorId: string, id: string, text: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      await lockOpenIncident(tx, id);
      await this.insertNote(tx, operatorId, id, text);
    });
  }

  /** Any operator can close an incident, since the one who took it may have ended her shift. */
  closeIncident(
    operatorId: string,
    id: string,
    { outcome, note }: CloseIncidentRequest,
  ): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const { position, positionAt, people } = await getIncident(tx.db, id);
      // The lock orders this transaction with a concurrent deletion of one of these accounts.
      const accounts = await tx.db
        .select()
        .from(users)
        .where(buildPeopleFilter({ people }))
        .orderBy(users.id)
        .for('no key update');
      await lockOpenIncident(tx, id);

      if (note) await this.insertNote(tx, operatorId, id, note);
      await this.writer.updateIncident(tx, id, {
        position,
        positionAt,
        outcome,
        closedBy: operatorId,
        closedAt: this.clock.now(),
        escalationDueAt: null,
      });
      for (const account of accounts) {
        if (account.status === 'deleted') await this.erasure.eraseUserData(tx, account.id);
      }
    });
  }

  private async insertNote(
    tx: Transaction,
    authorId: string,
    incidentId: string,
    text: string,
  ): Promise<void> {
    await tx.db
      .insert(incidentNotes)
      .values({ incidentId, authorId, text, createdAt: this.clock.now() });
  }
}
