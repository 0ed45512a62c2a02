import { MINUTE_MS } from '@adey/core';
import { eq, sql } from 'drizzle-orm';
import { tripPoints, trips } from '../../src/database/schema/trips';
import { TripTransitionService } from '../../src/trips/trip-transition.service';
import { buildOpenTripsFilter } from '../../src/trips/trip.queries';
import { useTestServer } from '../support';
import { expectInvariants } from './invariants';
import {
  buildTripRequest,
  createTripSteps,
  getOffer,
  getOutcome,
  getTrip,
  postStatus,
  requestTrip,
} from './trip-steps';

const ROUND_COUNT = 8;

const server = useTestServer();
const { buildTrack, createOnlineDriver, createRide, driveTrip, getTimeIn } =
  createTripSteps(server);

/** Repeats a race, since one round samples only one interleaving. */
function testRace(name: string, runRound: () => Promise<void>) {
  it(name, async () => {
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      await server.resetData();
      await runRound();
      await server.runDueWork();
      await expectInvariants(server);
    }
  });
}

async function getSortedOutcomes(...requests: Parameters<typeof getOutcome>[0][]) {
  return (await Promise.all(requests.map(getOutcome))).sort();
}

async function createOffer() {
  const driver = await createOnlineDriver();
  const passenger = await server.createPassenger();
  const trip = await requestTrip(passenger);
  const offer = await getOffer(driver);
  return { driver, passenger, trip, postAccept: () => driver.post(`/offers/${offer!.id}/accept`) };
}

testRace('two accepts of one offer assign the trip once', async () => {
  const { passenger, trip, postAccept } = await createOffer();
  expect(await getSortedOutcomes(postAccept(), postAccept())).toEqual(['200', '200']);
  expect(await getTrip(passenger, trip)).toMatchObject({ status: 'assigned', version: 2 });
});

testRace('two claims of one pre-order have one winner', async () => {
  const trip = await requestTrip(await server.createPassenger(), { scheduledFor: getTimeIn(120) });
  const drivers = [await createOnlineDriver(), await createOnlineDriver()];
  const claims = drivers.map((driver) => driver.post(`/trips/${trip.id}/claim`));
  expect(await getSortedOutcomes(...claims)).toEqual(['200', '409 pre_order_unavailable']);
});

testRace('two overlapping claims by one driver have one winner', async () => {
  const passenger = await server.createPassenger();
  const values = { scheduledFor: getTimeIn(120) };
  const preOrders = [await requestTrip(passenger, values), await requestTrip(passenger, values)];
  const driver = await createOnlineDriver();
  const claims = preOrders.map(({ id }) => driver.post(`/trips/${id}/claim`));
  expect(await getSortedOutcomes(...claims)).toEqual(['200', '409 claim_overlaps']);
});

testRace('an accept against a cancel leaves the trip cancelled', async () => {
  const { passenger, trip, postAccept } = await createOffer();
  const outcomes = await getSortedOutcomes(postAccept(), postStatus(passenger, trip, 'cancelled'));
  expect(outcomes).toEqual(['200', expect.stringMatching(/^200|offer_closed/)]);
  expect((await getTrip(passenger, trip)).status).toBe('cancelled');
});

testRace('an accept against the expiry gives a trip that matches the response', async () => {
  const { passenger, trip, postAccept } = await createOffer();
  const expireOffer = () => server.anonymous.get('/health').then(() => server.advanceClock(15_000));
  const [outcome] = await Promise.all([getOutcome(postAccept()), expireOffer()]);
  const { status } = await getTrip(passenger, trip);
  expect(['200 assigned', '409 offer_closed searching']).toContain(`${outcome} ${status}`);
});

testRace('cancels by both parties leave the trip cancelled', async () => {
  const { driver, passenger, trip } = await createRide();
  expect(
    await getSortedOutcomes(
      postStatus(driver, trip, 'cancelled'),
      postStatus(passenger, trip, 'cancelled'),
    ),
  ).toEqual(['200', '200']);
  expect((await getTrip(passenger, trip)).cancelledBy).toBe('passenger');
});

testRace('four passengers and one driver produce one offer', async () => {
  await createOnlineDriver();
  const passengers = await Promise.all([1, 2, 3, 4].map(() => server.createPassenger()));
  await Promise.all(passengers.map((passenger) => requestTrip(passenger)));
  expect(server.notifications.filter(({ kind }) => kind === 'offer')).toHaveLength(1);
});

testRace('a double tap on Request creates one trip', async () => {
  const passenger = await server.createPassenger();
  const request = buildTripRequest();
  expect(
    await getSortedOutcomes(passenger.post('/trips', request), passenger.post('/trips', request)),
  ).toEqual(['201', '201']);
  expect(await server.db.$count(trips)).toBe(1);
});

testRace('a double tap on End completes the trip once', async () => {
  const { driver, trip } = await createRide('in_progress');
  expect(
    await getSortedOutcomes(
      postStatus(driver, trip, 'completed'),
      postStatus(driver, trip, 'completed'),
    ),
  ).toEqual(['200', '200']);
  expect((await getTrip(driver, trip)).version).toBe(trip.version + 1);
});

testRace('the fourth of four parallel pre-orders is refused', async () => {
  const passenger = await server.createPassenger();
  const requests = [60, 120, 180, 240].map((minutes) =>
    passenger.post('/trips', buildTripRequest({ scheduledFor: getTimeIn(minutes) })),
  );
  expect(await getSortedOutcomes(...requests)).toEqual([
    '201',
    '201',
    '201',
    '409 pre_order_limit_reached',
  ]);
});

testRace('two ratings by one party count once', async () => {
  const { driver, passenger, trip } = await createRide('completed');
  const requests = [4, 4].map((stars) => passenger.post(`/trips/${trip.id}/rating`, { stars }));
  expect(await getSortedOutcomes(...requests)).toEqual(['201', '409 already_rated']);
  expect((await driver.get('/account')).body.ratingCount).toBe(1);
});

testRace('concurrent ratings of one driver all count in her average', async () => {
  const driver = await createOnlineDriver();
  const rides = [];
  for (const stars of [1, 2, 4, 5]) {
    const passenger = await server.createPassenger();
    rides.push({ passenger, stars, trip: await driveTrip(passenger, driver, 'completed') });
  }
  await Promise.all(
    rides.map(({ passenger, trip, stars }) =>
      passenger.post(`/trips/${trip.id}/rating`, { stars }).expect(201),
    ),
  );
  expect((await driver.get('/account')).body).toMatchObject({ ratingCount: 4, ratingAvg: 3 });
});

testRace('an upload that is refused does not affect those batched with it', async () => {
  const [first, second] = [await createRide('in_progress'), await createRide('in_progress')];
  const points = buildTrack(1, 1);
  const outcomes = await Promise.all([
    getOutcome(first.driver.post(`/trips/${first.trip.id}/points`, { points: points.slice(0, 2) })),
    getOutcome(first.driver.post(`/trips/${second.trip.id}/points`, { points })),
    getOutcome(
      second.driver.post(`/trips/${second.trip.id}/points`, { points: points.slice(5, 8) }),
    ),
  ]);
  expect(outcomes).toEqual(['200', '404 not_found', '200']);
  const { body } = await second.passenger.get(`/trips/${second.trip.id}/points`);
  expect(body.items).toEqual(points.slice(5, 8));
});

testRace('a deletion against a booking lets only one succeed', async () => {
  const passenger = await server.createPassenger();
  const outcomes = await getSortedOutcomes(
    passenger.delete('/account'),
    passenger.post('/trips', buildTripRequest()),
  );
  expect(outcomes).toEqual([
    expect.stringMatching(/^20\d/),
    expect.stringMatching(/unauthenticated|trip_active/),
  ]);
});

testRace('a suspension against an accept leaves the driver without the trip', async () => {
  const operator = await server.createOperator();
  const { driver, postAccept } = await createOffer();
  await Promise.all([
    postAccept(),
    operator.post(`/operator/users/${driver.id}/suspend`, { reason: 'Complaint' }),
  ]);
  expect(await server.db.$count(trips, buildOpenTripsFilter(driver.id))).toBe(0);
});

testRace(
  'points against End are all stored, and are billed either whole or not at all',
  async () => {
    const { driver, trip } = await createRide('in_progress');
    const points = buildTrack(1, 2);
    await server.advanceClock(2 * MINUTE_MS);
    await Promise.all([
      driver.post(`/trips/${trip.id}/points`, { points }),
      postStatus(driver, trip, 'completed'),
    ]);
    expect(await server.db.$count(tripPoints, eq(tripPoints.tripId, trip.id))).toBe(points.length);
    expect([1, trip.estKm]).toContain((await getTrip(driver, trip)).actualKm);
  },
);

it('sweeps the other trips when one trip throws', async () => {
  const failingTrip = await requestTrip(await server.createPassenger());
  await requestTrip(await server.createPassenger());
  await requestTrip(await server.createPassenger());
  server.app.get(TripTransitionService).transitionHook.addListener((_tx, { after }) => {
    if (after.id === failingTrip.id) throw new Error('Failure injected by the test');
  });
  await server.advanceClock(3 * MINUTE_MS);
  expect(await server.db.$count(trips, sql`status = 'no_driver'`)).toBe(2);
});
