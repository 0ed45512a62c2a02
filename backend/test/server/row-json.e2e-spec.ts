import { sql } from 'drizzle-orm';
import { buildRowJson } from '../../src/database/row-json';
import { tripOffers } from '../../src/database/schema/offers';
import { trips } from '../../src/database/schema/trips';
import { users } from '../../src/database/schema/users';
import { useTestServer } from '../support';
import { buildTripRequest, createTripSteps, getOutcome } from '../trips/trip-steps';

const server = useTestServer();
const { createRide } = createTripSteps(server);

beforeEach(() => createRide('completed', { note: 'ሰማያዊ "በር" \\ 2' }));

it.each([
  ['trips', trips],
  ['users', users],
  ['trip_offers', tripOffers],
])('reads a row of %s as JSON exactly as by its columns', async (_name, table) => {
  const rows = await server.db.select({ json: buildRowJson(table), columns: table }).from(table);
  expect(rows.length).toBeGreaterThan(0);
  for (const { json, columns } of rows) expect(json).toEqual(columns);
});

it('refuses a pickup time in 1900 on a database that keeps Addis Ababa time', async () => {
  const name = sql.identifier(new URL(server.databaseUrl).pathname.slice(1));
  await server.db.execute(sql`alter database ${name} set timezone = 'Africa/Addis_Ababa'`);
  await server.restart();
  const passenger = await server.createPassenger();
  const request = buildTripRequest({ scheduledFor: '1900-01-02T00:00:00Z' });
  expect(await getOutcome(passenger.post('/trips', request))).toBe('400 pre_order_too_soon');
});
