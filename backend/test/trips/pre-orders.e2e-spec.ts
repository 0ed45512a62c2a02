import { MINUTE_MS, snapToPrivacyGrid } from '@adey/core';
import { useTestServer } from '../support';
import {
  buildTripRequest,
  createTripSteps,
  getOffer,
  getOutcome,
  getTrip,
  PICKUP,
  postStatus,
  putOnline,
  requestTrip,
} from './trip-steps';

const server = useTestServer();
const { createOnlineDriver, driveTrip, getTimeIn } = createTripSteps(server);
const WEEK_MINUTES = 7 * 24 * 60;

async function createPreOrder(leadMinutes = 120, passengerValues = {}) {
  const passenger = await server.createPassenger(passengerValues);
  return {
    passenger,
    trip: await requestTrip(passenger, { scheduledFor: getTimeIn(leadMinutes) }),
  };
}

async function createClaim(leadMinutes = 120, passengerValues = {}) {
  const { passenger, trip } = await createPreOrder(leadMinutes, passengerValues);
  const driver = await createOnlineDriver();
  const response = await driver.post(`/trips/${trip.id}/claim`).expect(200);
  return { passenger, driver, trip: response.body };
}

async function readTexts({ contact }: { contact: string }) {
  return (await server.readMessages(contact)).map(({ text }) => text);
}

describe('booking ahead', () => {
  it.each([
    [30, -1, '400 pre_order_too_soon'],
    [30, 0, '201'],
    [WEEK_MINUTES, 0, '201'],
    [WEEK_MINUTES, 1, '400 pre_order_too_far'],
  ])('by %d minutes and %d ms gives %s', async (minutes, extraMs, expected) => {
    const passenger = await server.createPassenger();
    const request = buildTripRequest({ scheduledFor: getTimeIn(minutes, extraMs) });
    expect(await getOutcome(passenger.post('/trips', request))).toBe(expected);
  });

  it('can be repeated after the window has closed', async () => {
    const { passenger, trip } = await createPreOrder(30);
    await server.advanceClock(MINUTE_MS);
    expect(await requestTrip(passenger, { id: trip.id, scheduledFor: trip.scheduledFor })).toEqual(
      trip,
    );
  });

  it('is limited to three, counting a claimed one', async () => {
    const { passenger } = await createClaim();
    await requestTrip(passenger, { scheduledFor: getTimeIn(300) });
    await requestTrip(passenger, { scheduledFor: getTimeIn(400) });
    expect(
      await getOutcome(
        passenger.post('/trips', buildTripRequest({ scheduledFor: getTimeIn(500) })),
      ),
    ).toBe('409 pre_order_limit_reached');
  });

  it('does not stop a ride now', async () => {
    const { passenger } = await createClaim();
    expect((await requestTrip(passenger)).status).toBe('searching');
  });

  it.each([
    [0, false],
    [1, true],
  ])('cancelled %d ms after T-60 sets lateCancel to %s', async (extraMs, expected) => {
    const { passenger, trip } = await createPreOrder(120);
    await server.advanceClock(60 * MINUTE_MS + extraMs);
    expect((await postStatus(passenger, trip, 'cancelled')).body.lateCancel).toBe(expected);
  });

  it('enters matching at exactly T-15', async () => {
    const { passenger, trip } = await createPreOrder(120);
    await server.advanceClock(105 * MINUTE_MS - 1);
    const driver = await createOnlineDriver();
    expect((await getTrip(passenger, trip)).status).toBe('scheduled');
    await server.advanceClock(1);
    expect(await getOffer(driver)).toMatchObject({ tripId: trip.id });
  });
});

describe('the list of open pre-orders', () => {
  it.each([
    [9.6, 1],
    [10.4, 0],
  ])('for a driver %d km away has %d items', async (km, expected) => {
    await createPreOrder();
    const driver = await createOnlineDriver(km);
    expect((await driver.get('/driver/pre-orders')).body.items).toHaveLength(expected);
  });

  it('holds no name, address or exact position', async () => {
    await createPreOrder();
    const response = await (await createOnlineDriver()).get('/driver/pre-orders');
    expect(response.body.items[0].pickup).toMatchObject(snapToPrivacyGrid(PICKUP));
    expect(response.text).not.toMatch(/Hana|Gate 7|Clinic/);
  });

  it('is closed to a driver who is not approved', async () => {
    const driver = await server.createDriver({}, { approval: 'pending' });
    expect(await getOutcome(driver.get('/driver/pre-orders'))).toBe('403 not_approved');
  });
});

describe('a claim', () => {
  it('assigns the trip and leaves the driver free', async () => {
    const { driver, trip } = await createClaim();
    expect(trip).toMatchObject({ status: 'assigned', claimed: true });
    expect((await driver.get('/driver/presence')).body.busy).toBe(false);
  });

  it('shares no position or phone', async () => {
    const { driver, passenger, trip } = await createClaim();
    await putOnline(driver, 1);
    expect(JSON.stringify([trip, await getTrip(passenger, trip)])).not.toContain('+251');
    expect((await passenger.get(`/trips/${trip.id}/position`)).body.position).toBeNull();
  });

  // Each trip is estimated at 23 minutes, so claims must be 53 minutes apart.
  it.each([
    [52, '409 claim_overlaps'],
    [53, '200'],
    [-52, '409 claim_overlaps'],
    [-53, '200'],
  ])('%d minutes from another claim gives %s', async (offsetMinutes, expected) => {
    const { driver } = await createClaim(120);
    const { trip } = await createPreOrder(120 + offsetMinutes);
    expect(await getOutcome(driver.post(`/trips/${trip.id}/claim`))).toBe(expected);
  });

  // The offered trip takes 3.9 minutes to its pickup and 23 to its destination.
  it.each([
    [57, true],
    [56, false],
  ])('%d minutes ahead lets an offer through: %s', async (leadMinutes, expected) => {
    const { driver } = await createClaim(leadMinutes);
    await requestTrip(await server.createPassenger());
    expect((await getOffer(driver)) !== null).toBe(expected);
  });

  it.each([
    [-1, '409 on_my_way_too_early'],
    [0, '200'],
    [45 * MINUTE_MS - 1, '200'],
  ])('with On my way %d ms after T-60 gives %s', async (extraMs, expected) => {
    const { driver, trip } = await createClaim(120);
    await server.advanceClock(60 * MINUTE_MS + extraMs);
    expect(await getOutcome(postStatus(driver, trip, 'arriving'))).toBe(expected);
  });

  it('refuses On my way during another trip', async () => {
    const { driver, trip } = await createClaim(60);
    await driveTrip(await server.createPassenger(), driver, 'in_progress');
    expect(await getOutcome(postStatus(driver, trip, 'arriving'))).toBe('409 driver_busy');
  });

  it("withdraws the driver's pending offer at On my way", async () => {
    const { driver, trip } = await createClaim(60);
    const nextDriver = await createOnlineDriver(3);
    await requestTrip(await server.createPassenger());
    await postStatus(driver, trip, 'arriving');
    expect(await getOffer(nextDriver)).not.toBeNull();
  });

  it('lapses at T-15 without On my way, and both are told', async () => {
    const { driver, passenger } = await createClaim(120);
    const driverSocket = await server.connectSocket(driver);
    const passengerSocket = await server.connectSocket(passenger);
    await server.advanceClock(105 * MINUTE_MS);
    expect(await driverSocket.waitForEvent('trip')).toMatchObject({ status: 'searching' });
    expect(await passengerSocket.waitForEvent('trip')).toMatchObject({
      status: 'searching',
      statusCause: 'claim_lapsed',
    });
  });

  it('dropped before T-15 leaves an unclaimed pre-order', async () => {
    const { driver, passenger, trip } = await createClaim();
    await postStatus(driver, trip, 'cancelled');
    expect(await getTrip(passenger, trip)).toMatchObject({ status: 'scheduled', driverId: null });
  });

  it.each([
    [-1, '409 no_show_too_early'],
    [0, '200'],
  ])('cancelled as no_show %d ms after T gives %s', async (extraMs, expected) => {
    const { driver, trip } = await createClaim(40);
    await postStatus(driver, trip, 'arrived').expect(200);
    await server.advanceClock(40 * MINUTE_MS + extraMs);
    expect(await getOutcome(postStatus(driver, trip, 'cancelled', { reason: 'no_show' }))).toBe(
      expected,
    );
  });
});

describe('messages to the passenger', () => {
  it('name the driver and both clocks when the pre-order is claimed', async () => {
    const { passenger } = await createClaim(120);
    expect(await readTexts(passenger)).toEqual([
      expect.stringMatching(/Selam Tesfaye.*11:00.*5:00/),
    ]);
  });

  it('go to her sign-in contact, in her language', async () => {
    const { passenger } = await createClaim(120, {
      authSubject: 'hana@example.test',
      language: 'am',
    });
    expect(await readTexts(passenger)).toEqual([expect.stringContaining('ሰሌዳ')]);
    expect(await server.readMessages(passenger.user.phone)).toEqual([]);
  });

  it('say once, at T-60, that it is still unclaimed', async () => {
    const { passenger } = await createPreOrder(120);
    await server.advanceClock(60 * MINUTE_MS - 1);
    expect(await readTexts(passenger)).toEqual([]);
    await server.advanceClock(1);
    await server.advanceClock(MINUTE_MS);
    expect(await readTexts(passenger)).toEqual([expect.stringContaining('no driver has taken')]);
  });

  it('say that the driver dropped it', async () => {
    const { driver, passenger, trip } = await createClaim();
    await postStatus(driver, trip, 'cancelled');
    expect(await readTexts(passenger)).toContainEqual(
      expect.stringContaining('looking for another'),
    );
  });

  it('say that no car is coming', async () => {
    const { passenger } = await createPreOrder(30);
    await server.advanceClock(15 * MINUTE_MS);
    await server.advanceClock(3 * MINUTE_MS);
    expect(await readTexts(passenger)).toEqual([expect.stringContaining('No car is coming')]);
  });
});
