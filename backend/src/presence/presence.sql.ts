import { addMs, KM_PER_DEGREE, PRESENCE_MAX_AGE_MS } from '@adey/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { matchAny } from '../database/placeholders';
import { driverPresence } from '../database/schema/presence';

/** A presence received before the returned time counts as offline. */
export function getFreshSince(now: Date): Date {
  return addMs(now, -PRESENCE_MAX_AGE_MS);
}

/** Takes the placeholder `freshSince`. The subquery keeps the planner from planning each call anew. */
export const IS_DRIVER_FREE = sql`${driverPresence.online} and not ${driverPresence.busy}
  and ${driverPresence.updatedAt} >= (select ${sql.placeholder('freshSince')}::timestamptz)`;

/** Takes the placeholder `cells`. */
export const IS_DRIVER_IN_CELLS = matchAny(driverPresence.gridCell, 'cells', 'int');

/** The SQL form of core's `getDistanceKm`, measured from the driver's position. */
export function buildDriverDistanceKm(lat: SQLWrapper, lng: SQLWrapper): SQL<number> {
  return sql<number>`(${sql.raw(String(KM_PER_DEGREE))} * sqrt(
    (${lat} - ${driverPresence.lat}) ^ 2 +
    ((${lng} - ${driverPresence.lng}) * cosd((${lat} + ${driverPresence.lat}) / 2)) ^ 2
  ))`;
}
