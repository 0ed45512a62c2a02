import { MINUTE_MS, snapToPrivacyGrid } from '@adey/core';
import { useTestServer } from '../support';
import {
  buildTripRequest,
  createTripSteps,
  DESTINATION,
  getOutcome,
  getPointNorth,
  PICKUP,
  postStatus,
  putOnline,
  requestTrip,
} from './trip-steps';

const server = useTestServer();
const { createOnlineDriver, createRide, driveTrip } = createTripSteps(server);
const BISHOFTU = { address: 'Bishoftu', lat: 8.75, lng: 38.98 };
const RIDER = { name: 'Almaz Kebede', phone: '0911 22 33 44' };
const NEARBY_PATH = `/cars/nearby?lat=${PICKUP.lat}&lng=${PICKUP.lng}`;

describe('a quote', () => {
  it('uses 1.3 times the straight line at 20 km/h', async () => {
    const passenger = await server.createPassenger();
    const response = await passenger.post('/quotes', { pickup: PICKUP, destination: DESTINATION });
    expect(response.body).toEqual({ estKm: 7.8, estMin: 23, estFare: 214, pickupEtaMin: null });
  });

  it('gives the ETA of the nearest free car', async () => {
    await createOnlineDriver(2);
    await createOnlineDriver(4);
    const passenger = await server.createPassenger();
    expect((await passenger.post('/quotes', buildTripRequest())).body.pickupEtaMin).toBe(9);
  });
});

describe('a booking', () => {
  it.each([
    ['/quotes', 'pickup'],
    ['/quotes', 'destination'],
    ['/trips', 'pickup'],
    ['/trips', 'destination'],
  ])('on %s is refused with the %s outside the city', async (path, field) => {
    const passenger = await server.createPassenger();
    expect(await getOutcome(passenger.post(path, buildTripRequest({ [field]: BISHOFTU })))).toBe(
      '400 outside_service_area',
    );
  });

  it('returns the same trip when repeated', async () => {
    const passenger = await server.createPassenger();
    const trip = await requestTrip(passenger, { withPin: true });
    expect(await requestTrip(passenger, { id: trip.id, withPin: true })).toEqual(trip);
  });

  it("does not reveal another passenger's trip with the same id", async () => {
    const { id } = await requestTrip(await server.createPassenger());
    const otherPassenger = await server.createPassenger();
    expect(await getOutcome(otherPassenger.post('/trips', buildTripRequest({ id })))).toBe(
      '404 not_found',
    );
  });

  it.each([
    ['herself', 'herself', '409 live_trip_exists'],
    ['herself', 'a rider', '201'],
    ['a rider', 'herself', '201'],
    ['a rider', 'a rider', '409 live_trip_exists'],
  ])('beside a live trip for %s, for %s, gives %s', async (first, second, expected) => {
    const getValues = (traveller: string) => (traveller === 'a rider' ? { rider: RIDER } : {});
    const passenger = await server.createPassenger();
    await requestTrip(passenger, getValues(first));
    expect(await getOutcome(passenger.post('/trips', buildTripRequest(getValues(second))))).toBe(
      expected,
    );
  });

  it('for someone else shows the driver the rider', async () => {
    const { trip } = await createRide('assigned', { rider: RIDER });
    expect(trip.passenger).toMatchObject({ firstName: 'Almaz', phone: '+251911223344' });
  });
});

describe('three cancels after assignment', () => {
  async function cancelThreeTrips(intervalMs: number) {
    const passenger = await server.createPassenger();
    const driver = await server.createDriver();
    for (let count = 0; count < 3; count += 1) {
      await server.advanceClock(intervalMs);
      await putOnline(driver, 1);
      await postStatus(passenger, await driveTrip(passenger, driver, 'assigned'), 'cancelled');
    }
    return () => getOutcome(passenger.post('/trips', buildTripRequest()));
  }

  it('within an hour pause booking for 15 minutes', async () => {
    const bookTrip = await cancelThreeTrips(30 * MINUTE_MS);
    await server.advanceClock(15 * MINUTE_MS - 1);
    expect(await bookTrip()).toBe('429 booking_paused');
    await server.advanceClock(1);
    expect(await bookTrip()).toBe('201');
  });

  it('over more than an hour do not pause booking', async () => {
    const bookTrip = await cancelThreeTrips(30 * MINUTE_MS + 1);
    expect(await bookTrip()).toBe('201');
  });
});

describe('the trip list', () => {
  it('pages through trips with equal creation times without a gap or a repeat', async () => {
    const passenger = await server.createPassenger();
    const expectedIds: string[] = [];
    for (let count = 0; count < 52; count += 1) {
      const trip = await requestTrip(passenger);
      await postStatus(passenger, trip, 'cancelled');
      expectedIds.push(trip.id);
    }
    const firstPage = (await passenger.get('/trips')).body;
    const lastPage = (await passenger.get(`/trips?cursor=${firstPage.next}`)).body;
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id).sort()).toEqual(
      expectedIds.sort(),
    );
    expect(lastPage.next).toBeUndefined();
  });

  it.each([
    ['open', 'assigned'],
    ['past', 'completed'],
  ])('with scope %s holds only the %s trip', async (scope, expected) => {
    const { driver, passenger } = await createRide('completed');
    await driveTrip(passenger, driver, 'assigned');
    expect((await driver.get(`/trips?scope=${scope}`)).body.items).toMatchObject([
      { status: expected },
    ]);
  });
});

describe('going online', () => {
  it.each(['pending', 'rejected'] as const)(
    'is refused while the application is %s',
    async (approval) => {
      const driver = await server.createDriver({}, { approval });
      expect(await getOutcome(putOnline(driver, 1))).toBe('403 not_approved');
    },
  );

  it('needs a position', async () => {
    const driver = await server.createDriver();
    expect(await getOutcome(driver.put('/driver/presence', { online: true }))).toBe(
      '400 invalid_input',
    );
  });

  it('is not done by a position on the socket', async () => {
    const driver = await createOnlineDriver();
    await driver.put('/driver/presence', { online: false });
    const socket = await server.connectSocket(driver);
    expect(await socket.client.emitWithAck('position', getPointNorth(1))).toBe(false);
  });
});

describe('nearby cars', () => {
  it('are grid points with no other field', async () => {
    await createOnlineDriver(1.234);
    const passenger = await server.createPassenger();
    expect((await passenger.get(NEARBY_PATH)).body.items).toEqual([
      snapToPrivacyGrid(getPointNorth(1.234)),
    ]);
  });

  it('are at most 8', async () => {
    for (let index = 0; index < 10; index += 1) await createOnlineDriver(index / 2);
    const passenger = await server.createPassenger();
    expect((await passenger.get(NEARBY_PATH)).body.items).toHaveLength(8);
  });

  it('leave out a busy driver', async () => {
    const { passenger } = await createRide();
    expect((await passenger.get(NEARBY_PATH)).body.items).toEqual([]);
  });
});
