import type { LatLng } from '@adey/core';
import { and, eq, gt, notInArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database.service';
import { driverPresence } from '../../database/schema/presence';
import {
  rideMonitors,
  type RideMonitorState,
  type RideSample,
} from '../../database/schema/ride-checks';
import { IS_LIVE_WITH_DRIVER, tripPoints, trips } from '../../database/schema/trips';

export interface MonitoredRide {
  id: string;
  driverId: string;
  pickup: LatLng;
  destination: LatLng;
  startedAt: Date;
  state: RideMonitorState | null;
  heartbeat: (LatLng & { at: Date }) | null;
  /** Track points that are newer than the latest sample in `state`, oldest first. */
  newPoints: RideSample[] | null;
}

// A rush hour's thousands of rides, assessed at once, would hold up every offer.
export const MONITOR_PAGE_SIZE = 200;

const IS_IN_PROGRESS = and(IS_LIVE_WITH_DRIVER, eq(trips.status, 'in_progress'));
const LATEST_SAMPLE_AT = sql`to_timestamp((${rideMonitors.state} #>> '{latestSamples,1,atMs}')::float8 / 1000)`;

/** Lists up to `MONITOR_PAGE_SIZE` rides, by driver. */
export function listMonitoredRides(
  db: Executor,
  now: Date,
  afterDriverId?: string,
): Promise<MonitoredRide[]> {
  return db
    .select({
      id: trips.id,
      driverId: sql<string>`${trips.driverId}`,
      pickup: trips.pickup,
      destination: trips.destination,
      startedAt: trips.statusChangedAt,
      state: rideMonitors.state,
      heartbeat: { lat: driverPresence.lat, lng: driverPresence.lng, at: driverPresence.updatedAt },
      newPoints: sql<RideSample[] | null>`(
        select json_agg(
          json_build_object('lat', point.lat, 'lng', point.lng, 'atMs', extract(epoch from point.at) * 1000)
          order by point.at)
        from ${tripPoints} point
        where point.trip_id = ${trips.id}
          and point.at > coalesce(${LATEST_SAMPLE_AT}, ${trips.statusChangedAt})
          and point.at <= ${now.toISOString()})`,
    })
    .from(trips)
    .leftJoin(rideMonitors, eq(rideMonitors.tripId, trips.id))
    .leftJoin(driverPresence, eq(driverPresence.driverId, trips.driverId))
    .where(and(IS_IN_PROGRESS, afterDriverId ? gt(trips.driverId, afterDriverId) : undefined))
    .orderBy(trips.driverId)
    .limit(MONITOR_PAGE_SIZE);
}

export interface StateChange {
  id: string;
  previousState: RideMonitorState | null;
  state: RideMonitorState;
}

/**
 * Stores each state only if its row still holds `previousState`, so that of several servers
 * exactly one acts on a change. Returns the number of rows stored.
 */
export async function saveMonitorStates(db: Executor, changes: StateChange[]): Promise<number> {
  if (changes.length === 0) return 0;
  const batch = JSON.stringify(
    changes.map(({ id, previousState, state }) => ({ id, previous: previousState, state })),
  );
  const { rows } = await db.execute(sql`
    with batch as (select * from json_to_recordset(${batch}) as change(id uuid, previous jsonb, state jsonb)),
    inserted as (
      insert into ${rideMonitors} (trip_id, state) select id, state from batch where previous is null
      on conflict do nothing returning trip_id),
    updated as (
      update ${rideMonitors} monitor set state = batch.state from batch
      where monitor.trip_id = batch.id and monitor.state = batch.previous returning trip_id)
    select trip_id from inserted union all select trip_id from updated`);
  return rows.length;
}

export async function deleteEndedMonitors(db: Executor): Promise<void> {
  const tripIdsInProgress = db.select({ id: trips.id }).from(trips).where(IS_IN_PROGRESS);
  await db.delete(rideMonitors).where(notInArray(rideMonitors.tripId, tripIdsInProgress));
}
