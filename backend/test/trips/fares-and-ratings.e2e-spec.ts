import { DAY_MS, HOUR_MS, MINUTE_MS } from '@adey/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { fareConfig } from '../../src/database/schema/fares';
import { ratings } from '../../src/database/schema/ratings';
import { tripPoints, trips } from '../../src/database/schema/trips';
import { useTestServer } from '../support';
import { createTripSteps, getOutcome, getTrip, postStatus, putOnline } from './trip-steps';

const server = useTestServer();
const { buildTrack, createOnlineDriver, createRide, driveTrip, getTimeIn } =
  createTripSteps(server);

async function startRide() {
  const ride = await createRide('in_progress');
  const { driver, passenger, trip } = ride;
  return {
    ...ride,
    postPoints: (points: object[]) => driver.post(`/trips/${trip.id}/points`, { points }),
    getTrack: async () => (await passenger.get(`/trips/${trip.id}/points`)).body.items,
    endTrip: async (values = {}) =>
      (await postStatus(driver, trip, 'completed', values).expect(200)).body,
    getReviewFlag: async () =>
      (await server.db.select().from(trips).where(eq(trips.id, trip.id)))[0]!.reviewFlag,
  };
}

async function driveRide(km: number, minutes: number) {
  const ride = await startRide();
  const points = buildTrack(km, minutes);
  await server.advanceClock(minutes * MINUTE_MS);
  await ride.postPoints(points).expect(200);
  return ride;
}

describe('the final fare', () => {
  it('is 168 birr for 6 km in 14 minutes', async () => {
    const ride = await driveRide(6, 14);
    expect(await ride.endTrip()).toMatchObject({ actualKm: 6, actualMin: 14, finalFare: 168 });
    expect(await ride.getReviewFlag()).toBeNull();
  });

  it('uses the rates that held at booking', async () => {
    const ride = await driveRide(6, 14);
    await server.db
      .insert(fareConfig)
      .values({ base: 500, perKm: 50, perMin: 5, minimum: 500, updatedAt: server.clock.now() });
    expect((await ride.endTrip()).finalFare).toBe(168);
  });

  it('does not bill the wait for a connection', async () => {
    const ride = await driveRide(6, 14);
    await server.advanceClock(20 * MINUTE_MS);
    expect((await ride.endTrip({ at: getTimeIn(-20) })).finalFare).toBe(168);
  });

  it.each([
    [360, 14],
    [-360, 0],
  ])(
    'clamps an End tapped %d minutes from now to %d billed minutes',
    async (offsetMinutes, expected) => {
      const ride = await driveRide(6, 14);
      expect((await ride.endTrip({ at: getTimeIn(offsetMinutes) })).actualMin).toBe(expected);
    },
  );

  it('keeps the time of a queued Start that a position overtook', async () => {
    const { driver, trip } = await createRide();
    await server.advanceClock(10 * MINUTE_MS);
    await putOnline(driver, 1);
    await postStatus(driver, trip, 'arrived', { at: getTimeIn(-8) });
    const response = await postStatus(driver, trip, 'in_progress', { at: getTimeIn(-7) });
    expect(response.body.startedAt).toBe(getTimeIn(-7));
  });

  it('uses estKm and marks the trip when there is no track', async () => {
    const ride = await startRide();
    await server.advanceClock(14 * MINUTE_MS);
    expect(await ride.endTrip()).toMatchObject({ actualKm: 7.8, finalFare: 195 });
    expect(await ride.getReviewFlag()).toBe('no_track');
  });

  // The estimate is 214 birr, so the mark starts at 321.
  it.each([
    [14, 320, null],
    [14.07, 321, 'over_estimate'],
  ])('for %d km is %d birr, with the mark %s', async (km, fare, expectedFlag) => {
    const ride = await driveRide(km, 30);
    expect((await ride.endTrip()).finalFare).toBe(fare);
    expect(await ride.getReviewFlag()).toBe(expectedFlag);
  });
});

describe('trip points', () => {
  it('are stored once and in time order, however the batches arrive', async () => {
    const ride = await startRide();
    const points = buildTrack(1, 2);
    await ride.postPoints(points.slice(10));
    await ride.postPoints([...points, ...points].reverse());
    expect(await ride.getTrack()).toEqual(points);
  });

  it('reach the passenger by socket', async () => {
    const ride = await startRide();
    const socket = await server.connectSocket(ride.passenger);
    const points = buildTrack(1, 2);
    await ride.postPoints(points);
    expect(await socket.waitForEvent('trip:points')).toEqual({ tripId: ride.trip.id, points });
  });

  it('after End fill the track up to End and leave the fare', async () => {
    const ride = await startRide();
    const points = buildTrack(6, 14);
    await server.advanceClock(MINUTE_MS);
    const { finalFare } = await ride.endTrip();
    await ride.postPoints(points).expect(200);
    expect(await ride.getTrack()).toEqual(points.slice(0, 13));
    expect((await getTrip(ride.passenger, ride.trip)).finalFare).toBe(finalFare);
  });

  it('do not refresh presence', async () => {
    const ride = await driveRide(1, 2);
    expect((await ride.driver.get('/driver/presence')).body.updatedAt).toBe(getTimeIn(-2));
  });

  it.each([
    [500, '200'],
    [501, '400 invalid_input'],
  ])('in a batch of %d give %s', async (count, expected) => {
    const ride = await startRide();
    expect(await getOutcome(ride.postPoints(buildTrack(9, 45).slice(0, count)))).toBe(expected);
  });

  it('are deleted after 90 days', async () => {
    const ride = await driveRide(1, 2);
    await ride.endTrip();
    await server.advanceClock(90 * DAY_MS);
    expect(await server.db.$count(tripPoints)).toBe(1);
  });
});

describe('earnings', () => {
  it('count on the Addis day on which the trip ended', async () => {
    // The clock starts at 09:00 in Addis Ababa, so this trip runs from 23:50 to 00:04.
    await server.advanceClock(14 * HOUR_MS + 50 * MINUTE_MS);
    const ride = await driveRide(6, 14);
    await ride.endTrip();
    expect((await ride.driver.get('/driver/earnings')).body).toEqual({
      items: [{ day: '2027-03-02', trips: 1, fares: 168 }],
    });
  });

  it('page past days without trips', async () => {
    const { driver, passenger, trip } = await createRide('completed');
    await server.db
      .update(trips)
      .set({ endedAt: new Date('2026-05-05T10:00:00Z') })
      .where(eq(trips.id, trip.id));
    await driveTrip(passenger, driver, 'completed');
    const firstPage = (await driver.get('/driver/earnings')).body;
    expect(firstPage.items).toMatchObject([{ day: '2027-03-01' }]);
    expect(
      (await driver.get(`/driver/earnings?cursor=${firstPage.next}`)).body.items,
    ).toMatchObject([{ day: '2026-05-05' }]);
  });
});

describe('a rating', () => {
  const rateTrip = (user, trip, values = {}) =>
    getOutcome(user.post(`/trips/${trip.id}/rating`, { stars: 4, ...values }));

  it.each([
    ['passenger', 'driver'],
    ['driver', 'passenger'],
  ] as const)("by the %s updates the %s's average, once", async (rater, recipient) => {
    const ride = await createRide('completed');
    expect(await rateTrip(ride[rater], ride.trip)).toBe('201');
    expect(await rateTrip(ride[rater], ride.trip, { stars: 1 })).toBe('409 already_rated');
    expect((await ride[recipient].get('/account')).body).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
    });
  });

  it('is shown only to the party who gave it', async () => {
    const { driver, passenger, trip } = await createRide('completed');
    await rateTrip(passenger, trip);
    expect((await getTrip(passenger, trip)).givenStars).toBe(4);
    expect((await getTrip(driver, trip)).givenStars).toBeNull();
  });

  it('is refused before the trip is completed', async () => {
    const { passenger, trip } = await createRide('in_progress');
    expect(await rateTrip(passenger, trip)).toBe('409 trip_not_completed');
  });

  it('is refused from someone who was not on the trip', async () => {
    const { trip } = await createRide('completed');
    expect(await rateTrip(await server.createPassenger(), trip)).toBe('404 not_found');
  });

  it.each([
    [0, '201'],
    [1, '409 rating_window_closed'],
  ])('%d ms after the 7 days gives %s', async (extraMs, expected) => {
    const { passenger, trip } = await createRide('completed');
    await server.advanceClock(7 * DAY_MS + extraMs);
    expect(await rateTrip(passenger, trip)).toBe(expected);
  });

  it.each([
    ['0 stars', { stars: 0 }, '400 invalid_input'],
    ['6 stars', { stars: 6 }, '400 invalid_input'],
    ['4.5 stars', { stars: 4.5 }, '400 invalid_input'],
    ['300 characters', { comment: 'ሰ🌼'.repeat(150) }, '201'],
    ['301 characters', { comment: 'ሰ'.repeat(301) }, '400 invalid_input'],
  ])('with %s is validated', async (_name, values, expected) => {
    const { passenger, trip } = await createRide('completed');
    expect(await rateTrip(passenger, trip, values)).toBe(expected);
  });

  it('shows the driver as new until her fifth', async () => {
    const driver = await createOnlineDriver();
    const passenger = await server.createPassenger();
    const shownRatings: unknown[] = [];
    for (let count = 0; count < 5; count += 1) {
      const trip = await driveTrip(passenger, driver, 'completed');
      await rateTrip(passenger, trip);
      shownRatings.push((await getTrip(passenger, trip)).driver!.rating);
    }
    expect(shownRatings).toEqual([null, null, null, null, 4]);
  });

  it('is averaged with the 99 before it', async () => {
    const { driver, passenger, trip } = await createRide('completed');
    const earlierRatings = Array.from({ length: 100 }, (_, index) => ({
      tripId: trip.id,
      fromUser: randomUUID(),
      toUser: driver.id,
      stars: index < 99 ? 5 : 1,
      createdAt: new Date(getTimeIn(-1 - index)),
    }));
    await server.db.insert(ratings).values(earlierRatings);
    await rateTrip(passenger, trip);
    expect((await driver.get('/account')).body.ratingAvg).toBe(4.99);
  });
});
