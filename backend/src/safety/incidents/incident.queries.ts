import { addMs, SECOND_MS, type LatLng } from '@adey/core';
import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { Refusal } from '../../common/refusal';
import type { Executor } from '../../database/database.service';
import { incidents, type IncidentRow } from '../../database/schema/incidents';
import { driverPresence, type PresenceRow } from '../../database/schema/presence';
import { trips } from '../../database/schema/trips';
import { users } from '../../database/schema/users';

/** An incident with its latest known position and the name of the operator who took it. */
export interface LocatedIncident extends IncidentRow {
  takenByName: string | null;
}

const MAX_LISTED_INCIDENTS = 500;
const PHONE_POSITION_MAX_AGE_MS = 30 * SECOND_MS;

export const IS_OPEN_INCIDENT = isNull(incidents.closedAt);
/** A filter for `listIncidents`: open incidents whose position follows a car. */
export const IS_FOLLOWING_CAR = isNotNull(driverPresence.driverId);
export const IS_OPEN_SOS = and(IS_OPEN_INCIDENT, eq(incidents.kind, 'sos'));

/** An SOS follows the trip's car only while its sender is travelling in that car. */
const TRACKED_DRIVER_ID = sql`case
  when ${trips.status} = 'in_progress' and (${incidents.kind} <> 'sos'
    or (${trips.passengerId} = ${incidents.reporterId} and ${trips.riderPhone} is null))
  then ${trips.driverId}
  when ${incidents.kind} = 'sos' then ${incidents.reporterId}
end`;

/** The sender's own phone takes precedence while it reports, since she may have left the car. */
function selectPosition(
  { position, positionAt, phoneReportedAt }: IncidentRow,
  car: PresenceRow | null,
): { position: LatLng | null; positionAt: Date | null } {
  const currentUntil = phoneReportedAt
    ? addMs(phoneReportedAt, PHONE_POSITION_MAX_AGE_MS)
    : positionAt;
  return car && (!currentUntil || car.updatedAt > currentUntil)
    ? { position: { lat: car.lat, lng: car.lng }, positionAt: car.updatedAt }
    : { position, positionAt };
}

export function createIncidentNotFound(id: string): Refusal {
  return new Refusal('not_found', `Incident ${id} was not found`);
}

export async function listIncidents(
  db: Executor,
  filter: SQL | undefined,
  order: SQL[] = [],
  limit = MAX_LISTED_INCIDENTS,
): Promise<LocatedIncident[]> {
  const rows = await db
    .select({ incident: incidents, takenByName: users.name, car: driverPresence })
    .from(incidents)
    .leftJoin(users, eq(users.id, incidents.takenBy))
    .leftJoin(trips, eq(trips.id, incidents.tripId))
    .leftJoin(driverPresence, and(IS_OPEN_INCIDENT, eq(driverPresence.driverId, TRACKED_DRIVER_ID)))
    .where(filter)
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ incident, takenByName, car }) => ({
    ...incident,
    ...selectPosition(incident, car),
    takenByName,
  }));
}

export async function findIncident(db: Executor, id: string): Promise<LocatedIncident | undefined> {
  const [incident] = await listIncidents(db, eq(incidents.id, id));
  return incident;
}

export async function getIncident(db: Executor, id: string): Promise<LocatedIncident> {
  const incident = await findIncident(db, id);
  if (!incident) throw createIncidentNotFound(id);
  return incident;
}

/** Selects the accounts of the people in an incident. */
export function buildPeopleFilter({ people }: Pick<IncidentRow, 'people'>): SQL {
  return inArray(
    users.id,
    people.flatMap(({ userId }) => userId ?? []),
  );
}
