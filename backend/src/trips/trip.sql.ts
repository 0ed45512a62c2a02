import { ADDIS_TIME_ZONE, PRIVACY_GRID_DEGREES, type IsoDay } from '@adey/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blockedPairs } from '../database/schema/blocks';
import { trips, tripTransitions } from '../database/schema/trips';

export function buildAddisDay(time: SQLWrapper): SQL<IsoDay> {
  return sql<IsoDay>`(${time} at time zone '${sql.raw(ADDIS_TIME_ZONE)}')::date`;
}

export function buildStopDegrees(stop: SQLWrapper, axis: 'lat' | 'lng'): SQL {
  return sql`(${stop} -> '${sql.raw(axis)}')::float8`;
}

export const PICKUP_LAT = buildStopDegrees(trips.pickup, 'lat');
export const PICKUP_LNG = buildStopDegrees(trips.pickup, 'lng');

/** The SQL form of core's `snapToPrivacyGrid`, for one axis. */
export function buildSnappedDegrees(degrees: SQL): SQL {
  const gridDegrees = sql.raw(String(PRIVACY_GRID_DEGREES));
  return sql`(round(${degrees} / ${gridDegrees})::numeric * ${gridDegrees})::float8`;
}

/** False for a driver who is blocked with the trip's passenger, or who already gave the trip up. */
export function buildPairingFilter(driverId: SQLWrapper | string): SQL {
  return sql`not exists (
    select from ${blockedPairs}
    where ${blockedPairs.passengerId} = ${trips.passengerId} and ${blockedPairs.driverId} = ${driverId}
  ) and not exists (
    select from ${tripTransitions}
    where ${tripTransitions.tripId} = ${trips.id} and ${tripTransitions.actorId} = ${driverId}
  )`;
}
