import { MINUTE_MS, snapToPrivacyGrid, type LatLng } from '@adey/core';
import { createSafetySteps, shareTrip } from '../safety/safety-steps';
import { useTestServer, type TestUser } from '../support';
import {
  createTripSteps,
  DESTINATION,
  getOffer,
  getPointNorth,
  getTrip,
  PICKUP,
  postStatus,
  requestTrip,
} from '../trips/trip-steps';

const server = useTestServer();
const { createOnlineDriver, createRide, driveTrip, getTimeIn } = createTripSteps(server);
const { flushEvents, getFollowState } = createSafetySteps(server);

const PHONE_NUMBER = /\+251\d{9}/;

describe('nearby cars', () => {
  const gridPoint = snapToPrivacyGrid(getPointNorth(2));

  async function listCars(passenger: TestUser): Promise<LatLng[]> {
    return (await passenger.get(`/cars/nearby?lat=${PICKUP.lat}&lng=${PICKUP.lng}`).expect(200))
      .body.items;
  }

  it('are at most eight', async () => {
    await Promise.all(
      Array.from({ length: 10 }, (_, index) => createOnlineDriver(index * 0.5 - 2)),
    );
    expect(await listCars(await server.createPassenger())).toHaveLength(8);
  });

  it('hold only a position on the grid', async () => {
    const driver = await server.createDriver();
    await driver.put('/driver/presence', {
      online: true,
      heading: 90,
      ...getPointNorth(0.1, gridPoint),
    });
    expect(await listCars(await server.createPassenger())).toEqual([gridPoint]);
  });

  it('give an ETA that does not change as a car moves within its grid cell', async () => {
    const [driver, passenger] = [await server.createDriver(), await server.createPassenger()];
    const etas = [];
    for (const offsetKm of [-0.24, 0.24]) {
      await driver.put('/driver/presence', { online: true, ...getPointNorth(offsetKm, gridPoint) });
      await server.advanceClock(MINUTE_MS / 2);
      etas.push(
        (await passenger.post('/quotes', { pickup: PICKUP, destination: DESTINATION })).body
          .pickupEtaMin,
      );
    }
    expect(etas[0]).toBeGreaterThan(0);
    expect(etas[1]).toBe(etas[0]);
  });
});

describe('an offer', () => {
  it('holds only what the offer sheet lists', async () => {
    const driver = await createOnlineDriver();
    await requestTrip(await server.createPassenger(), { withPin: true, note: 'Blue gate' });
    const offer = (await getOffer(driver))!;

    expect(Object.keys(offer).sort()).toEqual([
      'destination',
      'estFare',
      'expiresAt',
      'id',
      'passenger',
      'pickup',
      'pickupKm',
      'tripId',
    ]);
    expect(offer.passenger).toEqual({ firstName: 'Hana', rating: null });
  });
});

describe('a pre-order', () => {
  async function createPreOrder() {
    const [driver, passenger] = [await createOnlineDriver(), await server.createPassenger()];
    return {
      driver,
      passenger,
      trip: await requestTrip(passenger, { scheduledFor: getTimeIn(180), note: 'Blue gate' }),
    };
  }

  it('is listed to drivers without who, which house or the note', async () => {
    const { driver, passenger } = await createPreOrder();
    const { body, text } = await driver.get('/driver/pre-orders');

    expect(body.items).toMatchObject([
      { pickup: snapToPrivacyGrid(PICKUP), destination: snapToPrivacyGrid(DESTINATION) },
    ]);
    const secrets = [
      'Hana',
      passenger.id,
      passenger.user.phone,
      PICKUP.address,
      DESTINATION.address,
      'Blue gate',
    ];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  it("hides the driver's position and phone while it is only claimed", async () => {
    const { driver, passenger, trip } = await createPreOrder();
    await driver.post(`/trips/${trip.id}/claim`).expect(200);

    await passenger.get(`/trips/${trip.id}/position`).expect(200, { position: null });
    expect(JSON.stringify(await getTrip(passenger, trip))).not.toMatch(PHONE_NUMBER);
  });
});

describe('after a trip', () => {
  it.each(['passenger', 'driver'] as const)(
    'the %s no longer gets a phone number',
    async (party) => {
      const ride = await createRide('in_progress');
      expect((await ride[party].get('/trips')).text).toMatch(PHONE_NUMBER);

      await postStatus(ride.driver, ride.trip, 'completed');

      expect((await ride[party].get('/trips')).text).not.toMatch(PHONE_NUMBER);
      expect(JSON.stringify(await getTrip(ride[party], ride.trip))).not.toMatch(PHONE_NUMBER);
    },
  );

  it("the passenger no longer gets the driver's position", async () => {
    const { passenger, driver, trip } = await createRide('completed');
    const [passengerSocket, driverSocket] = [
      await server.connectSocket(passenger),
      await server.connectSocket(driver),
    ];
    await server.advanceClock(MINUTE_MS);

    await driverSocket.client.emitWithAck('position', getPointNorth(3));
    await driver.post(`/trips/${trip.id}/points`, {
      points: [{ ...getPointNorth(3), at: getTimeIn(0) }],
    });

    expect(await flushEvents(passenger, passengerSocket)).toEqual([]);
    await passenger.get(`/trips/${trip.id}/position`).expect(200, { position: null });
    await passenger.get(`/trips/${trip.id}/points`).expect(200, { items: [] });
  });

  it('the share link shows only "arrived"', async () => {
    const { passenger, driver, trip } = await createRide('in_progress');
    const linkPath = await shareTrip(passenger, trip);
    await postStatus(driver, trip, 'completed');

    expect(await getFollowState(linkPath)).toEqual({ status: 'arrived' });
    expect((await server.anonymous.get(linkPath)).text).not.toMatch(/Hana|Selam|3-AA/);
  });

  it('the share link is gone after exactly 30 minutes', async () => {
    const { passenger, driver, trip } = await createRide('in_progress');
    const linkPath = await shareTrip(passenger, trip);
    await postStatus(driver, trip, 'completed');

    server.clock.advanceTime(30 * MINUTE_MS - 1);
    await server.anonymous.get(`${linkPath}/state`).expect(200);
    server.clock.advanceTime(1);
    await server.anonymous.get(`${linkPath}/state`).expect(404);
  });
});

describe('a driver who gave a trip up', () => {
  it('cannot follow it through her own share link', async () => {
    const { driver, trip } = await createRide();
    const linkPath = await shareTrip(driver, trip);
    await postStatus(driver, trip, 'cancelled');
    await server.anonymous.get(`${linkPath}/state`).expect(404);
  });
});

describe('the boarding PIN', () => {
  it('reaches the passenger alone', async () => {
    const [driver, passenger, operator] = [
      await createOnlineDriver(),
      await server.createPassenger(),
      await server.createOperator(),
    ];
    const driverSocket = await server.connectSocket(driver);
    const trip = await driveTrip(passenger, driver, 'arrived', { withPin: true });
    const { pin } = await getTrip(passenger, trip);

    const seenByOthers = JSON.stringify([
      await flushEvents(driver, driverSocket),
      server.notifications.filter(({ userId }) => userId === driver.id),
      (await driver.get('/trips')).body,
      (await operator.get('/operator/trips').expect(200)).body,
      (await operator.get(`/operator/trips/${trip.id}`).expect(200)).body,
      await getFollowState(await shareTrip(passenger, trip)),
    ]);

    expect(pin).toMatch(/^\d{4}$/);
    expect(seenByOthers).not.toContain(`"${pin}"`);
  });
});

describe('an unsafe cancel', () => {
  it('is never named to the passenger', async () => {
    const { passenger, driver, trip } = await createRide('arrived');
    const socket = await server.connectSocket(passenger);

    await postStatus(driver, trip, 'cancelled', { reason: 'unsafe' }).expect(200);

    const seenByPassenger = JSON.stringify([
      await flushEvents(passenger, socket),
      await getTrip(passenger, trip),
      await server.readMessages(passenger.contact),
      server.notifications.filter(({ userId }) => userId === passenger.id),
    ]);
    expect(seenByPassenger).toContain('cancelled');
    expect(seenByPassenger).not.toContain('unsafe');
  });
});

describe('a rating', () => {
  it('is not shown singly to the person who was rated', async () => {
    const { passenger, driver, trip } = await createRide('completed');
    expect(
      (await passenger.post(`/trips/${trip.id}/rating`, { stars: 2, comment: 'Drove too fast' }))
        .ok,
    ).toBe(true);

    const driverView = await getTrip(driver, trip);

    expect(driverView.givenStars).toBeNull();
    expect(JSON.stringify(driverView)).not.toContain('Drove too fast');
  });
});
