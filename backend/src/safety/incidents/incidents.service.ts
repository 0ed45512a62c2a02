import { addMs, DAY_MS, MAX_OPEN_REPORTS, type Incident, type LatLng } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { lockUser } from '../../auth/user.queries';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/refusal';
import { DatabaseService, type Executor, type Transaction } from '../../database/database.service';
import { incidents } from '../../database/schema/incidents';
import type { TripRow } from '../../database/schema/trips';
import type { UserRow } from '../../database/schema/users';
import { findTrip, isTripParty, listLiveTrips } from '../../trips/trip.queries';
import { ContactAlertsService } from '../sharing/contact-alerts.service';
import { getReportableTrip } from '../trip-party';
import { IncidentWriterService } from './incident-writer.service';
import {
  createIncidentNotFound,
  findIncident,
  IS_OPEN_INCIDENT,
  IS_OPEN_SOS,
  listIncidents,
  type LocatedIncident,
} from './incident.queries';
import { toIncidentView } from './incident.view';
import type { CreateIncidentDto } from './incidents.dto';

function getPosition({ lat, lng }: CreateIncidentDto): LatLng | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** A wrong `tripId` must not lose an SOS, so it falls back to the trip that she travels on. */
async function findSosTrip(
  db: Executor,
  userId: string,
  tripId?: string,
): Promise<TripRow | undefined> {
  const namedTrip = tripId ? await findTrip(db, tripId) : undefined;
  if (namedTrip && isTripParty(namedTrip, userId)) return namedTrip;
  const liveTrips = await listLiveTrips(db, userId);
  return liveTrips.find((trip) => trip.driverId === userId || !trip.riderPhone);
}

/** What a passenger or a driver does with incidents. */
@Injectable()
export class IncidentsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly writer: IncidentWriterService,
    private readonly contactAlerts: ContactAlertsService,
  ) {}

  async createIncident(reporter: UserRow, dto: CreateIncidentDto): Promise<Incident> {
    const incident = await this.database.runTransaction(async (tx) => {
      await lockUser(tx, reporter.id);
      const existing = await findIncident(tx.db, dto.id);
      if (existing && existing.reporterId !== reporter.id) throw createIncidentNotFound(dto.id);
      if (existing) return existing;
      return dto.kind === 'sos'
        ? this.openSos(tx, reporter, dto)
        : this.openReport(tx, reporter, dto);
    });
    return toIncidentView(incident);
  }

  async listOpenSos(reporterId: string): Promise<Incident[]> {
    const filter = and(eq(incidents.reporterId, reporterId), IS_OPEN_SOS);
    const rows = await listIncidents(this.database.db, filter, [desc(incidents.createdAt)]);
    return rows.map(toIncidentView);
  }

  /** Moves every open SOS of the reporter, since each one has its own link. */
  async updateSosPosition(reporterId: string, { lat, lng }: LatLng): Promise<void> {
    const now = this.clock.now();
    await this.database.db
      .update(incidents)
      .set({ position: { lat, lng }, positionAt: now, phoneReportedAt: now })
      .where(and(eq(incidents.reporterId, reporterId), IS_OPEN_SOS));
  }

  private async openSos(
    tx: Transaction,
    reporter: UserRow,
    dto: CreateIncidentDto,
  ): Promise<LocatedIncident> {
    const now = this.clock.now();
    const isTapTimePlausible = dto.at && dto.at < now && dto.at > addMs(now, -DAY_MS);
    const incident = await this.writer.openIncident(tx, {
      id: dto.id,
      kind: 'sos',
      urgent: true,
      reporter,
      trip: await findSosTrip(tx.db, reporter.id, dto.tripId),
      position: getPosition(dto),
      text: dto.text,
      raisedAt: isTapTimePlausible ? dto.at : now,
    });
    const notifiedContactCount = await this.contactAlerts.sendSosAlerts(tx, reporter, incident);
    if (notifiedContactCount === 0) return incident;
    return this.writer.updateIncident(tx, incident.id, { notifiedContactCount });
  }

  private async openReport(
    tx: Transaction,
    reporter: UserRow,
    dto: CreateIncidentDto,
  ): Promise<LocatedIncident> {
    const { id, tripId, category, text } = dto;
    const trip = tripId
      ? await getReportableTrip(tx.db, tripId, reporter.id, this.clock.now())
      : undefined;
    const openReportCount = await tx.db.$count(
      incidents,
      and(eq(incidents.reporterId, reporter.id), eq(incidents.kind, 'report'), IS_OPEN_INCIDENT),
    );
    if (openReportCount >= MAX_OPEN_REPORTS) {
      throw new Refusal('report_limit_reached', `A user can have ${MAX_OPEN_REPORTS} open reports`);
    }
    return this.writer.openIncident(tx, {
      id,
      kind: 'report',
      reporter,
      trip,
      position: getPosition(dto),
      category,
      text,
    });
  }
}
