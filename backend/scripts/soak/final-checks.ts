import type { Client } from 'pg';
import type { RunLog } from './run-log';
import type { SoakClient } from './soak-client';

/** The violations of each check, by the check's name. An empty list is a pass. */
export type CheckResults = Record<string, unknown[]>;

const SELECT_DOUBLE_BOOKINGS = `
  select earlier.id, later.id as later_id from trips as earlier
  join trips as later on later.driver_id = earlier.driver_id and later.id <> earlier.id
  where later.assigned_at >= earlier.assigned_at and later.assigned_at < earlier.ended_at`;

const SELECT_WRONG_RATING_COUNTS = `
  select id from users where rating_count <> (select count(*) from ratings where to_user = users.id)`;

export async function runFinalChecks(
  database: Client,
  log: RunLog,
  clients: SoakClient[],
): Promise<CheckResults> {
  const selectRows = async (sql: string, values?: string[]): Promise<unknown[]> =>
    (await database.query(sql, values)).rows;

  /** The keys of `expectedRows` are column names of `table`. */
  async function findMissingRows(table: string, expectedRows: object[]): Promise<unknown[]> {
    if (!expectedRows[0]) return [`The run wrote nothing to ${table}`];
    const columns = Object.keys(expectedRows[0]).join(', ');
    return selectRows(
      `select ${columns} from json_populate_recordset(null::${table}, $1)
       except select ${columns} from ${table}`,
      [JSON.stringify(expectedRows)],
    );
  }

  const shownTrips = clients
    .flatMap((client) => [...client.trips.values()])
    .map(({ id, status, driverId, finalFare }) => ({
      id,
      status,
      driver_id: driverId,
      final_fare: finalFare,
    }));

  return {
    'every acknowledged trip is stored': await findMissingRows('trips', log.trips),
    'every acknowledged point is stored': await findMissingRows('trip_points', log.points),
    'every acknowledged rating is stored': await findMissingRows('ratings', log.ratings),
    'every acknowledged SOS is stored': await findMissingRows('incidents', log.incidents),
    'every client shows the stored status, driver and fare': await findMissingRows(
      'trips',
      shownTrips,
    ),
    'no trip is left open': await selectRows('select id, status from trips where ended_at is null'),
    'no offer is left pending': await selectRows(
      `select id from trip_offers where response = 'pending'`,
    ),
    'no driver is left busy': await selectRows('select driver_id from driver_presence where busy'),
    'no driver had two trips at once': await selectRows(SELECT_DOUBLE_BOOKINGS),
    'no rating is counted twice': await selectRows(SELECT_WRONG_RATING_COUNTS),
    'no 500 or unexpected refusal': log.unexpectedResponses,
  };
}
