import type { Position } from '@adey/core';
import { sql, type WithSubquery } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { driverPresence } from '../database/schema/presence';
import { getGridCell } from './grid';

export interface DriverPosition {
  driverId: string;
  position: Position;
  receivedAtMs: number;
}

/**
 * Defines `input`, the rows of the `json` placeholder, and `stored`, the presences that they
 * updated. The position of a driver who is offline and has no trip is not stored.
 */
function buildUpdate(
  db: Executor,
  jsonFunction: 'json_to_record' | 'json_to_recordset',
): WithSubquery[] {
  const input = sql`select * from ${sql.raw(jsonFunction)}(${sql.placeholder('json')})
    as (id uuid, lat float8, lng float8, heading real, cell integer, ms float8)`;
  const stored = sql`update ${driverPresence}
    set lat = input.lat, lng = input.lng, heading = input.heading, grid_cell = input.cell,
      updated_at = to_timestamp(input.ms / 1000)
    from input where driver_id = input.id and (online or busy)
    returning id, online, busy`;
  return [db.$with('input', {}).as(input), db.$with('stored', {}).as(stored)];
}

const storePositionQuery = definePreparedQuery('store_position', (db) =>
  db
    .with(...buildUpdate(db, 'json_to_record'))
    .select({ online: sql<boolean>`online`, busy: sql<boolean>`busy` })
    .from(sql`stored`),
);

// Most drivers are online and free, so only the others are sent back.
const storePositionsQuery = definePreparedQuery('store_positions', (db) =>
  db
    .with(...buildUpdate(db, 'json_to_recordset'))
    .select({
      busyIds: sql<string[] | null>`json_agg(id) filter (where busy)`,
      notOnlineIds: sql<string[] | null>`(
        select json_agg(id) from input where id not in (select id from stored where online)
      )`,
    })
    .from(sql`stored`),
);

function toInputRow({ driverId, position, receivedAtMs }: DriverPosition): object {
  const { lat, lng, heading } = position;
  return { id: driverId, lat, lng, heading, cell: getGridCell(position), ms: receivedAtMs };
}

export async function storePosition(
  db: Executor,
  position: DriverPosition,
): Promise<{ online: boolean; busy: boolean } | undefined> {
  const [presence] = await storePositionQuery(db).execute({
    json: JSON.stringify(toInputRow(position)),
  });
  return presence;
}

export async function storePositions(
  db: Executor,
  positions: DriverPosition[],
): Promise<{ busyIds: Set<string>; notOnlineIds: Set<string> }> {
  const [row] = await storePositionsQuery(db).execute({
    json: JSON.stringify(positions.map(toInputRow)),
  });
  return { busyIds: new Set(row?.busyIds), notOnlineIds: new Set(row?.notOnlineIds) };
}
