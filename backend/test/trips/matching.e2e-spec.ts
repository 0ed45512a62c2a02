import { SECOND_MS } from '@adey/core';
import { blockedPairs } from '../../src/database/schema/blocks';
import { useTestServer } from '../support';
import {
  acceptOffer,
  createTripSteps,
  declineOffer,
  getOffer,
  getOutcome,
  getPointNorth,
  getTrip,
  postStatus,
  putOnline,
  requestTrip,
} from './trip-steps';

const server = useTestServer();
const { createOnlineDriver, createRide } = createTripSteps(server);

async function requestNewTrip() {
  const passenger = await server.createPassenger();
  return { passenger, trip: await requestTrip(passenger) };
}

describe('choice of driver', () => {
  it('offers the trip to the closest driver only', async () => {
    const farDriver = await createOnlineDriver(3);
    const nearDriver = await createOnlineDriver(1);
    const { trip } = await requestNewTrip();
    expect(await getOffer(nearDriver)).toMatchObject({ tripId: trip.id, pickupKm: 1 });
    expect(await getOffer(farDriver)).toBeNull();
  });

  it.each([
    [0.1, true],
    [5.01, true],
    [7.99, true],
    [8.01, false],
  ])('with the only driver %d km away, an offer is sent: %s', async (km, expected) => {
    const driver = await createOnlineDriver(km);
    await requestNewTrip();
    expect((await getOffer(driver)) !== null).toBe(expected);
  });

  it.each([
    [60_000, true],
    [60_001, false],
  ])('with a presence %d ms old, an offer is sent: %s', async (ageMs, expected) => {
    const driver = await createOnlineDriver();
    await server.advanceClock(ageMs);
    await requestNewTrip();
    expect((await getOffer(driver)) !== null).toBe(expected);
  });

  it('skips a busy driver', async () => {
    const { driver } = await createRide();
    await requestNewTrip();
    expect(await getOffer(driver)).toBeNull();
  });

  it('skips a driver who holds another offer', async () => {
    await createOnlineDriver(1);
    const farDriver = await createOnlineDriver(3);
    await requestNewTrip();
    const { trip } = await requestNewTrip();
    expect(await getOffer(farDriver)).toMatchObject({ tripId: trip.id });
  });

  it('skips a driver who is blocked with the passenger', async () => {
    const driver = await createOnlineDriver();
    const passenger = await server.createPassenger();
    await server.db
      .insert(blockedPairs)
      .values({ passengerId: passenger.id, driverId: driver.id, createdAt: server.clock.now() });
    await requestTrip(passenger);
    expect(await getOffer(driver)).toBeNull();
  });

  it('offers a waiting search to a driver who comes online', async () => {
    const { trip } = await requestNewTrip();
    const driver = await server.createDriver();
    const socket = await server.connectSocket(driver);
    await putOnline(driver, 1);
    expect(await socket.waitForEvent('offer')).toMatchObject({ tripId: trip.id });
  });

  it('offers a waiting search to a driver who drives into range', async () => {
    const socket = await server.connectSocket(await createOnlineDriver(9));
    await requestNewTrip();
    socket.client.emit('position', getPointNorth(7));
    expect(await socket.waitForEvent('offer')).toMatchObject({ pickupKm: 7 });
  });

  it('offers the oldest waiting search to a driver who comes free', async () => {
    const ride = await createRide('in_progress');
    const { trip: oldestTrip } = await requestNewTrip();
    await server.advanceClock(SECOND_MS);
    await requestNewTrip();
    await postStatus(ride.driver, ride.trip, 'completed');
    await server.runDueWork();
    expect(await getOffer(ride.driver)).toMatchObject({ tripId: oldestTrip.id });
  });
});

describe('an offer', () => {
  it('holds only the fields of the offer sheet', async () => {
    const driver = await createOnlineDriver();
    await requestNewTrip();
    const offer = await getOffer(driver);
    expect(Object.keys(offer!).sort().join()).toBe(
      'destination,estFare,expiresAt,id,passenger,pickup,pickupKm,tripId',
    );
    expect(offer!.passenger).toEqual({ firstName: 'Hana', rating: null });
  });

  it('is passed to notify', async () => {
    const driver = await createOnlineDriver();
    await requestNewTrip();
    expect(server.notifications).toContainEqual({
      userId: driver.id,
      kind: 'offer',
      payload: await getOffer(driver),
    });
  });

  it('moves to the next driver after exactly 15 s', async () => {
    await createOnlineDriver(1);
    const nextDriver = await createOnlineDriver(3);
    await requestNewTrip();
    await server.advanceClock(14_999);
    expect(await getOffer(nextDriver)).toBeNull();
    await server.advanceClock(1);
    expect(await getOffer(nextDriver)).not.toBeNull();
  });

  it.each([
    ['declines', declineOffer],
    ['goes offline', (driver) => driver.put('/driver/presence', { online: false })],
  ])('moves to the next driver at once when its driver %s', async (_name, act) => {
    const firstDriver = await createOnlineDriver(1);
    const nextDriver = await createOnlineDriver(6);
    await requestNewTrip();
    await act(firstDriver);
    expect(await getOffer(nextDriver)).not.toBeNull();
  });

  it.each([
    ['declined', declineOffer],
    ['let it expire', () => server.advanceClock(15 * SECOND_MS)],
    ['cancelled', async (driver) => postStatus(driver, await acceptOffer(driver), 'cancelled')],
  ])('is not repeated to a driver who %s', async (_name, act) => {
    const driver = await createOnlineDriver();
    await requestNewTrip();
    await act(driver);
    await server.runDueWork();
    expect(await getOffer(driver)).toBeNull();
  });

  it.each([
    [14_999, '200'],
    [15_000, '409 offer_closed'],
  ])('accepted after %d ms gives %s', async (delayMs, expected) => {
    const driver = await createOnlineDriver();
    await requestNewTrip();
    const offer = await getOffer(driver);
    server.clock.advanceTime(delayMs);
    expect(await getOutcome(driver.post(`/offers/${offer!.id}/accept`))).toBe(expected);
  });

  it('cannot be accepted by another driver', async () => {
    const driver = await createOnlineDriver(1);
    const otherDriver = await createOnlineDriver(2);
    await requestNewTrip();
    const offer = await getOffer(driver);
    expect(await getOutcome(otherDriver.post(`/offers/${offer!.id}/accept`))).toBe('404 not_found');
  });

  it('closes when the passenger cancels', async () => {
    const socket = await server.connectSocket(await createOnlineDriver());
    const { passenger, trip } = await requestNewTrip();
    const offer = await socket.waitForEvent('offer');
    await postStatus(passenger, trip, 'cancelled');
    expect(await socket.waitForEvent('offer:closed')).toEqual({ id: offer.id });
  });
});

describe('expired offers in a row', () => {
  async function expireOffers(count: number) {
    for (let index = 0; index < count; index += 1) {
      await requestNewTrip();
      await server.advanceClock(15 * SECOND_MS);
    }
  }

  it('set the driver offline at the third, with the reason', async () => {
    const socket = await server.connectSocket(await createOnlineDriver());
    await expireOffers(3);
    expect(await socket.waitForEvent('presence')).toMatchObject({
      online: false,
      offlineReason: 'missed_offers',
    });
  });

  it('are counted from zero after a decline', async () => {
    const driver = await createOnlineDriver();
    await expireOffers(2);
    await requestNewTrip();
    await declineOffer(driver);
    await expireOffers(2);
    expect((await driver.get('/driver/presence')).body.online).toBe(true);
  });

  it('are not undone by a heartbeat', async () => {
    const driver = await createOnlineDriver();
    await expireOffers(3);
    const response = await driver.put('/driver/presence', {
      online: true,
      heartbeat: true,
      ...getPointNorth(1),
    });
    expect(response.body.online).toBe(false);
  });
});

describe('the search deadline', () => {
  it('gives no_driver after exactly 3 minutes', async () => {
    const { passenger, trip } = await requestNewTrip();
    await server.advanceClock(179_999);
    expect((await getTrip(passenger, trip)).status).toBe('searching');
    await server.advanceClock(1);
    expect((await getTrip(passenger, trip)).status).toBe('no_driver');
  });

  it('shortens an offer that would outlast it', async () => {
    const { trip } = await requestNewTrip();
    await server.advanceClock(170 * SECOND_MS);
    const driver = await createOnlineDriver();
    await server.runDueWork();
    expect((await getOffer(driver))!.expiresAt).toBe(trip.searchExpiresAt);
  });

  it("starts again after a driver's cancel", async () => {
    const { driver, passenger, trip } = await createRide();
    await server.advanceClock(170 * SECOND_MS);
    await postStatus(driver, trip, 'cancelled');
    await server.advanceClock(179 * SECOND_MS);
    expect((await getTrip(passenger, trip)).status).toBe('searching');
  });

  it('survives a restart, along with the pending offer', async () => {
    await createOnlineDriver(1);
    const nextDriver = await createOnlineDriver(2);
    const { trip } = await requestNewTrip();
    await server.restart();
    await server.advanceClock(15 * SECOND_MS);
    expect(await getOffer(nextDriver)).toMatchObject({ tripId: trip.id });
  });
});
