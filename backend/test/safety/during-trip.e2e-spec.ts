import { MAX_MESSAGES_PER_SENDER, MINUTE_MS, SECOND_MS } from '@adey/core';
import { randomUUID } from 'node:crypto';
import { incidents } from '../../src/database/schema/incidents';
import {
  listMonitoredRides,
  MONITOR_PAGE_SIZE,
  saveMonitorStates,
} from '../../src/safety/ride-checks/ride-monitor.queries';
import { useTestServer, type TestUser } from '../support';
import {
  acceptOffer,
  createTripSteps,
  getOutcome,
  postStatus,
  putOnline,
  requestTrip,
} from '../trips/trip-steps';
import { createSafetySteps, listIncidents, postMessage, RIDER, takeIncident } from './safety-steps';

const server = useTestServer();
const { buildTrack, createOnlineDriver, createRide } = createTripSteps(server);
const { createCallerRide, flushEvents } = createSafetySteps(server);

type Ride = Awaited<ReturnType<typeof createRide>>;

async function getCheck(user: TestUser, { trip }: Ride) {
  return (await user.get(`/trips/${trip.id}/check`).expect(200)).body.check;
}

function answerCheck(user: TestUser, { trip }: Ride, answer: string) {
  return user.post(`/trips/${trip.id}/check`, { answer }).expect(204);
}

/** Drives north from the pickup, toward the destination when `km` is positive. */
async function driveNorth({ driver, trip }: Ride, km: number, minutes: number) {
  const points = buildTrack(km, minutes);
  for (let minute = 1; minute <= minutes; minute += 1) {
    server.clock.advanceTime(MINUTE_MS);
    await driver.post(`/trips/${trip.id}/points`, {
      points: points.slice((minute - 1) * 12, minute * 12 + 1),
    });
    await putOnline(driver, (km * minute) / minutes);
    await server.runDueWork();
  }
}

async function createStoppedRide(bookingValues = {}) {
  const ride = await createRide('in_progress', bookingValues);
  await driveNorth(ride, 0, 8);
  return { ...ride, operator: await server.createOperator() };
}

describe('a ride check', () => {
  it('asks both parties after 8 minutes without moving, and not after 7', async () => {
    const ride = await createRide('in_progress');
    const sockets = [
      await server.connectSocket(ride.passenger),
      await server.connectSocket(ride.driver),
    ];

    await driveNorth(ride, 0, 7);
    expect(await getCheck(ride.passenger, ride)).toBeNull();
    await driveNorth(ride, 0, 1);

    for (const socket of sockets) {
      expect(await socket.waitForEvent('trip:check')).toMatchObject({
        tripId: ride.trip.id,
        cause: 'long_stop',
      });
    }
  });

  it('detects a stop from heartbeats alone', async () => {
    const ride = await createRide('in_progress');
    for (let minute = 0; minute <= 8; minute += 1) {
      await server.advanceClock(MINUTE_MS);
      await putOnline(ride.driver, 0.5);
    }
    await server.runDueWork();
    expect(await getCheck(ride.passenger, ride)).toMatchObject({ cause: 'long_stop' });
  });

  it('asks when the car gets 3 km farther from the destination', async () => {
    const ride = await createRide('in_progress');
    await driveNorth(ride, -3.05, 6);
    expect(await getCheck(ride.driver, ride)).toMatchObject({ cause: 'off_route' });
  });

  it.each([
    ['a crawling jam', 0.2, 20],
    ['a detour of 2.9 km', -2.9, 6],
  ])('is not triggered by %s', async (_name, km, minutes) => {
    const ride = await createRide('in_progress');
    await driveNorth(ride, km, minutes);
    expect(await getCheck(ride.passenger, ride)).toBeNull();
  });

  it('does not reach the desk when both say yes', async () => {
    const ride = await createStoppedRide();
    await answerCheck(ride.passenger, ride, 'ok');
    await answerCheck(ride.driver, ride, 'ok');
    await driveNorth(ride, 0, 3);
    expect(await listIncidents(ride.operator)).toEqual([]);
  });

  it('reaches the desk as urgent when one says no', async () => {
    const ride = await createStoppedRide();
    await answerCheck(ride.passenger, ride, 'not_ok');
    await answerCheck(ride.passenger, ride, 'not_ok');
    expect(await listIncidents(ride.operator)).toMatchObject([
      { kind: 'long_stop', urgent: true, reporterId: ride.passenger.id },
    ]);
  });

  it("does not show one party's no to the other", async () => {
    const ride = await createStoppedRide();
    const socket = await server.connectSocket(ride.driver);
    await answerCheck(ride.passenger, ride, 'not_ok');
    expect(await flushEvents(ride.driver, socket)).toEqual([]);
  });

  it("reaches the desk after a minute of one party's silence", async () => {
    const ride = await createStoppedRide();
    await answerCheck(ride.driver, ride, 'ok');

    await server.advanceClock(MINUTE_MS - 1);
    expect(await listIncidents(ride.operator)).toEqual([]);
    await server.advanceClock(1);

    expect(await listIncidents(ride.operator)).toMatchObject([
      { kind: 'long_stop', urgent: false },
    ]);
  });

  it('is stored by only one of two servers that read the same state', async () => {
    await createRide('in_progress');
    await server.runDueWork();
    const [ride] = await listMonitoredRides(server.db, server.clock.now());
    const change = {
      id: ride!.id,
      previousState: ride!.state,
      state: { ...ride!.state!, closestKm: 1 },
    };

    const savedCounts = await Promise.all([1, 2].map(() => saveMonitorStates(server.db, [change])));

    expect(savedCounts.sort()).toEqual([0, 1]);
  });

  it('does not ask someone who booked for a rider', async () => {
    const ride = await createStoppedRide({ rider: RIDER });
    expect(await getCheck(ride.driver, ride)).not.toBeNull();
    expect(await getCheck(ride.passenger, ride)).toBeNull();
  });
});

describe('a silent phone', () => {
  it('reaches the desk after exactly 4 minutes', async () => {
    const { trip } = await createRide('in_progress');
    const operator = await server.createOperator();

    await server.advanceClock(4 * MINUTE_MS - 1);
    expect(await listIncidents(operator)).toEqual([]);
    await server.advanceClock(1);

    expect(await listIncidents(operator)).toMatchObject([
      { kind: 'silent_phone', tripId: trip.id },
    ]);
  });

  it('is found on every ride when they fill more than a page', async () => {
    const rideCount = MONITOR_PAGE_SIZE + 1;
    for (let index = 0; index < rideCount; index++) await createRide('in_progress');

    await server.advanceClock(4 * MINUTE_MS);

    expect(await server.db.$count(incidents)).toBe(rideCount);
  }, 120_000);

  it.each([
    ['leaves the queue if untaken', false, 0],
    ['stays in the queue if taken', true, 1],
  ])('that comes back %s', async (_name, isTaken, expectedCount) => {
    const { driver } = await createRide('in_progress');
    const operator = await server.createOperator();
    await server.advanceClock(4 * MINUTE_MS);
    const [incident] = await listIncidents(operator);
    if (isTaken) await takeIncident(operator, incident!);

    await putOnline(driver, 2);
    await server.runDueWork();

    expect(await listIncidents(operator)).toHaveLength(expectedCount);
  });
});

describe('messages', () => {
  it('carry a phrase as a code for the reader to translate', async () => {
    const { passenger, driver, trip } = await createRide();
    const socket = await server.connectSocket(driver);
    await postMessage(passenger, trip, { phrase: 'at_gate' }).expect(201);
    expect(await socket.waitForEvent('trip:message')).toMatchObject({
      sender: 'passenger',
      phrase: 'at_gate',
      text: null,
    });
  });

  it('are listed in order, once each when a request is repeated', async () => {
    const { passenger, driver, trip } = await createRide();
    const repeated = { id: randomUUID(), text: 'ሰማያዊው በር' };
    await postMessage(passenger, trip, repeated).expect(201);
    await server.advanceClock(SECOND_MS);
    await postMessage(driver, trip, { phrase: 'on_my_way' });
    await postMessage(passenger, trip, repeated).expect(201);

    expect((await driver.get(`/trips/${trip.id}/messages`)).body.items).toMatchObject([
      repeated,
      { phrase: 'on_my_way' },
    ]);
  });

  it("are hidden from the trip's next driver", async () => {
    const { passenger, driver, trip } = await createRide();
    await postMessage(passenger, trip, { text: 'Flat 12' });
    const nextDriver = await createOnlineDriver();
    await postStatus(driver, trip, 'cancelled');
    await acceptOffer(nextDriver);
    await nextDriver.get(`/trips/${trip.id}/messages`).expect(200, { items: [] });
  });

  it.each([
    ['nothing', {}],
    ['blank text', { text: '  ' }],
    ['both a phrase and text', { phrase: 'at_gate', text: 'Hello' }],
    ['201 characters', { text: 'ሀ'.repeat(201) }],
  ])('refuse %s', async (_name, values) => {
    const { passenger, trip } = await createRide();
    expect(await getOutcome(postMessage(passenger, trip, values))).toBe('400 invalid_input');
  });

  it('need a driver', async () => {
    const passenger = await server.createPassenger();
    const trip = await requestTrip(passenger);
    expect(await getOutcome(postMessage(passenger, trip, { text: 'Hello' }))).toBe(
      '409 trip_not_matched',
    );
  });

  it('end with the trip', async () => {
    const { driver, trip } = await createRide('completed');
    expect(await getOutcome(postMessage(driver, trip, { text: 'Hello' }))).toBe(
      '409 trip_not_live',
    );
  });

  it("are refused on a caller's trip, where nobody would read them", async () => {
    const { driver, trip } = await createCallerRide();
    expect(await getOutcome(postMessage(driver, trip, { text: 'Hello' }))).toBe(
      '409 booked_by_phone',
    );
  });

  it('are limited for each sender', async () => {
    const { passenger, driver, trip } = await createRide();
    for (let index = 0; index < MAX_MESSAGES_PER_SENDER; index += 1)
      await postMessage(passenger, trip, { text: 'Hello' }).expect(201);

    expect(await getOutcome(postMessage(passenger, trip, { text: 'Hello' }))).toBe(
      '409 message_limit_reached',
    );
    expect(await getOutcome(postMessage(driver, trip, { text: 'Hello' }))).toBe('201');
  });
});
