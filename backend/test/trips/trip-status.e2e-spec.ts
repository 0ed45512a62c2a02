import { MINUTE_MS } from '@adey/core';
import { eq } from 'drizzle-orm';
import { trips, tripTransitions } from '../../src/database/schema/trips';
import { useTestServer } from '../support';
import {
  createTripSteps,
  getOffer,
  getOutcome,
  getPointNorth,
  getTrip,
  postStatus,
  putOnline,
} from './trip-steps';

const server = useTestServer();
const { createOnlineDriver, createRide, getTimeIn } = createTripSteps(server);

describe('progress', () => {
  it("shows the passenger her driver's name, car, plate and phone", async () => {
    const { driver, passenger, trip } = await createRide();
    expect((await getTrip(passenger, trip)).driver).toEqual({
      name: 'Selam Tesfaye',
      photoUrl: `/photos/${driver.user.photoId}`,
      rating: null,
      carMake: 'Toyota',
      carModel: 'Vitz',
      carColour: 'Silver',
      plate: `3-AA-B${driver.user.phone.slice(-5)}`,
      phone: driver.user.phone,
    });
  });

  it("becomes arriving with the driver's first position", async () => {
    const { driver, passenger, trip } = await createRide();
    await putOnline(driver, 0.9);
    expect((await getTrip(passenger, trip)).status).toBe('arriving');
  });

  it('relays the position and ETA to the passenger', async () => {
    const { driver, passenger, trip } = await createRide();
    const passengerSocket = await server.connectSocket(passenger);
    const position = { ...getPointNorth(1), heading: 180 };
    (await server.connectSocket(driver)).client.emit('position', position);
    expect(await passengerSocket.waitForEvent('trip:position')).toEqual({
      tripId: trip.id,
      ...position,
      etaMin: 4,
    });
  });

  it('stores every transition with its actor, passing through arriving', async () => {
    const { driver, trip } = await createRide();
    await postStatus(driver, trip, 'arrived');
    const rows = await server.db.select().from(tripTransitions).orderBy(tripTransitions.version);
    expect(rows.map(({ version, status, actor }) => `${version} ${status} ${actor}`)).toEqual([
      '1 searching passenger',
      '2 assigned driver',
      '3 arriving driver',
      '4 arrived driver',
    ]);
  });

  it('sends each transition to the passenger by socket and notify', async () => {
    const { driver, passenger, trip } = await createRide('arriving');
    const socket = await server.connectSocket(passenger);
    await postStatus(driver, trip, 'arrived');
    const event = await socket.waitForEvent('trip');
    expect(event).toMatchObject({ status: 'arrived', version: trip.version + 1 });
    expect(server.notifications).toContainEqual({
      userId: passenger.id,
      kind: 'trip',
      payload: event,
    });
  });

  it.each(['arrived', 'in_progress', 'completed'] as const)(
    'returns the same trip when %s is repeated',
    async (status) => {
      const { driver, trip } = await createRide(status);
      expect((await postStatus(driver, trip, status)).body).toEqual(trip);
    },
  );

  it.each([
    ['assigned', 'in_progress'],
    ['arriving', 'completed'],
    ['arrived', 'completed'],
    ['arrived', 'no_driver'],
  ] as const)('refuses to go from %s to %s', async (from, to) => {
    const { driver, trip } = await createRide(from);
    expect(await getOutcome(postStatus(driver, trip, to))).toBe('409 invalid_transition');
  });

  it("refuses a driver's step from the passenger", async () => {
    const { passenger, trip } = await createRide('in_progress');
    expect(await getOutcome(postStatus(passenger, trip, 'completed'))).toBe('403 wrong_role');
  });

  it('stops sharing phones and position once the trip ends', async () => {
    const { passenger, trip } = await createRide('completed');
    expect(trip.passenger.phone).toBeUndefined();
    expect((await getTrip(passenger, trip)).driver!.phone).toBeUndefined();
    expect((await passenger.get(`/trips/${trip.id}/position`)).body).toEqual({ position: null });
  });
});

describe('cancelling', () => {
  it.each(['passenger', 'driver'] as const)(
    'is refused to the %s once in progress',
    async (role) => {
      const ride = await createRide('in_progress');
      expect(await getOutcome(postStatus(ride[role], ride.trip, 'cancelled'))).toBe(
        '409 invalid_transition',
      );
    },
  );

  it('by the passenger frees the driver', async () => {
    const { driver, passenger, trip } = await createRide('arrived');
    expect((await postStatus(passenger, trip, 'cancelled')).body).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'passenger',
    });
    expect((await driver.get('/driver/presence')).body.busy).toBe(false);
  });

  it('by the driver offers the trip to the next driver', async () => {
    const { driver, trip } = await createRide();
    const nextDriver = await createOnlineDriver(2);
    await postStatus(driver, trip, 'cancelled', { reason: 'car_problem' });
    expect(await getOffer(nextDriver)).toMatchObject({ tripId: trip.id });
  });

  it('by the driver leaves her only the id, status and version, then 404', async () => {
    const { driver, trip } = await createRide();
    const socket = await server.connectSocket(driver);
    const expected = { id: trip.id, status: 'searching', version: trip.version + 1 };
    expect((await postStatus(driver, trip, 'cancelled')).body).toEqual(expected);
    expect(await socket.waitForEvent('trip')).toEqual(expected);
    await driver.get(`/trips/${trip.id}`).expect(404);
  });

  it('by the driver gives the same response when repeated later', async () => {
    const { driver, passenger, trip } = await createRide();
    const firstResponse = await postStatus(driver, trip, 'cancelled');
    await postStatus(passenger, trip, 'cancelled');
    expect((await postStatus(driver, trip, 'cancelled')).body).toEqual(firstResponse.body);
  });

  it.each([
    [299_999, '409 no_show_too_early'],
    [300_000, '200'],
  ])(
    'as no_show %d ms after the server heard of the arrival gives %s',
    async (waitMs, expected) => {
      const { driver, trip } = await createRide();
      await server.advanceClock(10 * MINUTE_MS);
      await postStatus(driver, trip, 'arrived', { at: getTimeIn(-9) });
      await server.advanceClock(waitMs);
      expect(await getOutcome(postStatus(driver, trip, 'cancelled', { reason: 'no_show' }))).toBe(
        expected,
      );
    },
  );

  it('as unsafe ends the trip without telling the passenger why', async () => {
    const { driver, passenger, trip } = await createRide();
    await postStatus(driver, trip, 'cancelled', { reason: 'unsafe' });
    const passengerView = await getTrip(passenger, trip);
    expect(passengerView).toMatchObject({ status: 'cancelled', cancelledBy: 'driver' });
    expect(JSON.stringify(passengerView)).not.toContain('unsafe');
  });

  it('by the passenger stands against a queued Start, and marks the trip', async () => {
    const { driver, passenger, trip } = await createRide('arrived');
    await postStatus(passenger, trip, 'cancelled');
    await postStatus(driver, trip, 'in_progress').expect(409);
    const [row] = await server.db.select().from(trips).where(eq(trips.id, trip.id));
    expect(row).toMatchObject({ status: 'cancelled', reviewFlag: 'started_after_cancel' });
  });
});

describe('the boarding PIN', () => {
  async function createPinRide() {
    const { driver, passenger, trip } = await createRide('arrived', { withPin: true });
    const pin = (await getTrip(passenger, trip)).pin!;
    const startTrip = (typedPin?: string) =>
      getOutcome(postStatus(driver, trip, 'in_progress', { pin: typedPin }));
    return { driverView: trip, pin, wrongPin: pin === '0000' ? '1111' : '0000', startTrip };
  }

  it('is four digits that only the passenger sees', async () => {
    const { driverView, pin } = await createPinRide();
    expect(pin).toMatch(/^\d{4}$/);
    expect(driverView).not.toHaveProperty('pin');
  });

  it('is required to start', async () => {
    const { pin, startTrip } = await createPinRide();
    expect(await startTrip()).toBe('400 wrong_pin');
    expect(await startTrip(pin)).toBe('200');
  });

  it('still starts after four wrong tries', async () => {
    const { pin, wrongPin, startTrip } = await createPinRide();
    for (let count = 0; count < 4; count += 1) await startTrip(wrongPin);
    expect(await startTrip(pin)).toBe('200');
  });

  it('locks Start for 5 minutes after five wrong tries', async () => {
    const { pin, wrongPin, startTrip } = await createPinRide();
    for (let count = 0; count < 5; count += 1) await startTrip(wrongPin);
    await server.advanceClock(299_999);
    expect(await startTrip(pin)).toBe('429 pin_locked');
    await server.advanceClock(1);
    expect(await startTrip(pin)).toBe('200');
  });
});
