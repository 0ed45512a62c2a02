import {
  FLEET_REFRESH_MS,
  MAX_FLEET_POSITIONS,
  MINUTE_MS,
  SECOND_MS,
  type DeskOverview,
  type Fleet,
} from '@adey/core';
import { sql } from 'drizzle-orm';
import { useTestServer, type TestUser } from '../support';
import { createTripSteps, postStatus, requestTrip } from '../trips/trip-steps';

const server = useTestServer();
const { createOnlineDriver, createRide, getTimeIn } = createTripSteps(server);
let operator: TestUser;

beforeEach(async () => {
  operator = await server.createOperator();
});

/** The server caches the fleet and today's figures from one test to the next. */
function clearServerCaches() {
  return server.restart();
}

async function getFleet(): Promise<Fleet> {
  return (await operator.get('/operator/fleet').expect(200)).body;
}

async function getOverview(): Promise<DeskOverview> {
  return (await operator.get('/operator/overview').expect(200)).body;
}

async function listAlertKinds() {
  return (await getOverview()).alerts.map((alert) => alert.kind);
}

describe('fleet', () => {
  beforeEach(clearServerCaches);

  it('drops a stale free car, and keeps a stale car that is on a trip', async () => {
    await createRide('in_progress');
    await createOnlineDriver(2);
    await server.advanceClock(61 * SECOND_MS);
    await createOnlineDriver(3);

    expect(await getFleet()).toEqual({
      freeCount: 1,
      busyCount: 1,
      free: [[9.007, 38.76]],
      busy: [[8.989, 38.76]],
    });
  });

  it('serves one snapshot until the next refresh', async () => {
    await getFleet();
    await createOnlineDriver();
    expect((await getFleet()).freeCount).toBe(0);

    await server.advanceClock(FLEET_REFRESH_MS);

    expect((await getFleet()).freeCount).toBe(1);
  });

  it('samples the positions of a large fleet and counts all of it', async () => {
    const carCount = MAX_FLEET_POSITIONS + 10;
    const now = server.clock.now();
    await server.db.execute(sql`
      with drivers as (
        insert into users (role, name, phone, language, created_at)
        select 'driver', '', '', 'am', ${now} from generate_series(1, ${carCount}::int) returning id
      )
      insert into driver_presence (driver_id, online, lat, lng, grid_cell, updated_at)
      select id, true, 9, 38.7, 0, ${now} from drivers`);

    const { freeCount, free } = await getFleet();

    expect(freeCount).toBe(carCount);
    expect(free).toHaveLength(MAX_FLEET_POSITIONS);
  });
});

describe('alerts', () => {
  it('reports a search in its last minute', async () => {
    await requestTrip(await server.createPassenger());
    await server.advanceClock(2 * MINUTE_MS - 1);
    expect(await listAlertKinds()).toEqual([]);

    await server.advanceClock(1);

    expect(await listAlertKinds()).toEqual(['search_failing']);
  });

  it('reports a pre-order that is unclaimed an hour before its pickup', async () => {
    await requestTrip(await server.createPassenger(), { scheduledFor: getTimeIn(60, 1) });
    expect(await listAlertKinds()).toEqual([]);

    await server.advanceClock(1);

    expect(await listAlertKinds()).toEqual(['pre_order_unclaimed']);
  });

  it('reports a marked fare until it is reviewed', async () => {
    const { trip } = await createRide('completed');
    expect(await listAlertKinds()).toEqual(['marked']);

    await operator.post(`/operator/trips/${trip.id}/review`, { reason: 'Agreed' }).expect(200);

    expect(await listAlertKinds()).toEqual([]);
  });

  it('orders alerts by urgency', async () => {
    await createRide('completed');
    await requestTrip(await server.createPassenger(), { scheduledFor: getTimeIn(45) });
    await requestTrip(await server.createPassenger());
    await server.advanceClock(2 * MINUTE_MS);

    expect(await listAlertKinds()).toEqual(['search_failing', 'pre_order_unclaimed', 'marked']);
  });
});

it("gives today's figures", async () => {
  await clearServerCaches();
  await requestTrip(await server.createPassenger());
  await server.advanceClock(3 * MINUTE_MS);
  const { driver, trip } = await createRide('arriving');
  await server.advanceClock(4 * MINUTE_MS);
  for (const status of ['arrived', 'in_progress', 'completed'] as const)
    await postStatus(driver, trip, status);
  await requestTrip(await server.createPassenger());

  expect(await getOverview()).toMatchObject({
    searchingCount: 1,
    today: { medianWaitSeconds: 240, servedShare: 0.5 },
  });
});

it('filters open trips by group', async () => {
  const search = await requestTrip(await server.createPassenger());
  const preOrder = await requestTrip(await server.createPassenger(), {
    scheduledFor: getTimeIn(90),
  });

  const { body: searches } = await operator.get('/operator/trips?group=searching');
  const { body: preOrders } = await operator.get('/operator/trips?group=pre_orders');

  expect(searches.items).toMatchObject([{ id: search.id }]);
  expect(preOrders.items).toMatchObject([{ id: preOrder.id }]);
});

it('tells operators, and nobody else, that trips have changed', async () => {
  await server.runDueWork();
  const passenger = await server.createPassenger();
  const passengerSocket = await server.connectSocket(passenger);
  const operatorSocket = await server.connectSocket(operator);

  const trip = await requestTrip(passenger);

  expect(await operatorSocket.waitForEvent('desk:changed')).toEqual({ topics: ['trips'] });
  await postStatus(passenger, trip, 'cancelled');
  await passengerSocket.waitForEvent('trip', ({ status }) => status === 'cancelled');
  expect(passengerSocket.getEvents('desk:changed')).toEqual([]);
});
