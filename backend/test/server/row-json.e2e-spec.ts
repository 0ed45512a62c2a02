import { buildRowJson } from '../../src/database/row-json';
import { tripOffers } from '../../src/database/schema/offers';
import { trips } from '../../src/database/schema/trips';
import { users } from '../../src/database/schema/users';
import { useTestServer } from '../support';
import { createTripSteps } from '../trips/trip-steps';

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
