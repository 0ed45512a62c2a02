import { HOUR_MS, MINUTE_MS, type Trip } from '@adey/core';

import { createRefusal, TEST_PIN, type FakeServer } from '../../test/fakeServer';
import { BOLE, buildTrip } from '../../test/fixtures';
import {
  advanceSeconds,
  changeDeviceClock,
  driveForSeconds,
  flushPromises,
  launchApp,
  launchAs,
} from '../../test/headlessApp';
import { useQueueStore } from './queueStore';
import { cancelTrip, endTrip, markArrived, startTrip } from './tripActions';
import { getCurrentTrip } from './tripSelectors';
import { useTripStore } from './tripStore';

const TRIP_ID = 'trip-1';
const STATUS_URL = `/trips/${TRIP_ID}/status`;
const POINTS_URL = `/trips/${TRIP_ID}/points`;
/** 50 + 15 × 6 km + 2 × 10 min. */
const TEN_MINUTE_READING = { actualKm: 6, actualMin: 10, finalFare: 160 };

function launchOnTrip(overrides: Partial<Trip>) {
  return launchAs('driver', { isOnline: true, trips: [buildTrip(overrides)] });
}

async function reconnect(server: FakeServer) {
  server.setReachable(true);
  await flushPromises();
}

async function driveWholeTripOffline() {
  const server = await launchOnTrip({ status: 'arriving' });
  server.setReachable(false);
  await markArrived(TRIP_ID);
  await advanceSeconds(60);
  await startTrip(TRIP_ID);
  await driveForSeconds(server, 600);
  await endTrip(TRIP_ID);
  return server;
}

describe('taps made offline', () => {
  it('are sent in order with the time of the tap, and points go before End', async () => {
    const server = await driveWholeTripOffline();
    await advanceSeconds(120);
    await reconnect(server);

    const urls = server.api.history.post.map(({ url }) => url);
    expect(urls).toEqual([STATUS_URL, STATUS_URL, POINTS_URL, STATUS_URL]);
    expect(server.getRequestBodies('post', STATUS_URL)).toEqual([
      { status: 'arrived', at: '2027-03-10T07:00:00.000Z' },
      { status: 'in_progress', at: '2027-03-10T07:01:00.000Z' },
      { status: 'completed', at: '2027-03-10T07:11:00.000Z' },
    ]);
    expect(useQueueStore.getState()).toEqual({ taps: [], tracks: {} });
  });

  it('give a provisional fare that equals the final fare', async () => {
    const server = await driveWholeTripOffline();
    await driveForSeconds(server, 60);
    expect(getCurrentTrip()).toMatchObject({ status: 'completed', ...TEN_MINUTE_READING });

    await reconnect(server);
    expect(server.trips.get(TRIP_ID)).toMatchObject({ status: 'completed', ...TEN_MINUTE_READING });
  });

  it('survive the app being killed, with their points', async () => {
    const server = await driveWholeTripOffline();
    await launchApp(server);
    expect(getCurrentTrip()).toMatchObject(TEN_MINUTE_READING);

    await reconnect(server);
    expect(server.points).toHaveLength(122);
    expect(server.trips.get(TRIP_ID)).toMatchObject(TEN_MINUTE_READING);
  });

  it('count once when tapped twice', async () => {
    const server = await launchOnTrip({ status: 'arrived' });
    server.setReachable(false);
    await Promise.all([startTrip(TRIP_ID), startTrip(TRIP_ID)]);
    await reconnect(server);

    expect(server.getRequestBodies('post', STATUS_URL)).toHaveLength(1);
  });

  it("lose to a passenger's cancel that reached the server first, and the driver is told", async () => {
    const server = await driveWholeTripOffline();
    server.publishTrip(buildTrip({ status: 'cancelled', cancelledBy: 'passenger' }));
    await reconnect(server);

    expect(getCurrentTrip()?.status).toBe('cancelled');
    expect(useTripStore.getState().notice?.kind).toBe('cancelled_before_start');
    // The server marks the trip for an operator when it hears of the Start.
    const sentStatuses = server.getRequestBodies('post', STATUS_URL).map(({ status }) => status);
    expect(sentStatuses).toContain('in_progress');
  });

  it('are not overtaken by a cancel', async () => {
    const server = await launchOnTrip({ status: 'arriving' });
    server.api.onPost(STATUS_URL).networkErrorOnce();
    await markArrived(TRIP_ID);
    await flushPromises();
    await cancelTrip(TRIP_ID, 'unsafe');

    const sentStatuses = server.getRequestBodies('post', STATUS_URL).map(({ status }) => status);
    expect(sentStatuses).toEqual(['arrived', 'arrived', 'cancelled']);
  });
});

describe('a Start with a PIN', () => {
  it('needs a connection', async () => {
    const server = await launchOnTrip({ status: 'arrived', withPin: true });
    server.setReachable(false);

    await expect(startTrip(TRIP_ID, TEST_PIN)).rejects.toMatchObject({ code: 'network_error' });
    expect(getCurrentTrip()?.status).toBe('arrived');
  });

  it('records its point once the server accepts the PIN', async () => {
    const server = await launchOnTrip({ status: 'arrived', withPin: true });
    await startTrip(TRIP_ID, TEST_PIN);
    await advanceSeconds(15);

    expect(server.points).toMatchObject([{ lat: BOLE.lat, at: getCurrentTrip()!.startedAt }]);
  });
});

describe('points', () => {
  it('are recorded at Start and at End', async () => {
    const server = await launchOnTrip({ status: 'arrived' });
    await startTrip(TRIP_ID);
    await advanceSeconds(2);
    await endTrip(TRIP_ID);
    await flushPromises();

    const { startedAt, endedAt } = server.trips.get(TRIP_ID)!;
    expect(server.points.map(({ at }) => at)).toEqual([startedAt, endedAt]);
  });

  it.each([
    ['a server error', createRefusal('internal_error')],
    ['a rate limit', createRefusal('too_many_requests')],
    ["a proxy's error page", [403, '<html>Top up your balance</html>'] as const],
    [
      "a captive portal's page",
      [200, '<html>Sign in</html>', { 'content-type': 'text/html' }] as const,
    ],
  ])('stay queued after %s', async (_name, [status, body, headers]) => {
    const server = await launchOnTrip({ status: 'arrived' });
    server.api.onPost(POINTS_URL).replyOnce(status, body, headers);
    await startTrip(TRIP_ID);
    await driveForSeconds(server, 30);
    await advanceSeconds(15);

    expect(server.points).toHaveLength(7);
  });

  it('that the server refuses for good do not block End', async () => {
    const server = await launchOnTrip({ status: 'in_progress' });
    server.api.onPost(POINTS_URL).reply(...createRefusal('track_limit_reached'));
    await endTrip(TRIP_ID);
    await flushPromises();

    expect(server.trips.get(TRIP_ID)?.status).toBe('completed');
  });

  it('upload in batches of at most 500', async () => {
    const server = await launchOnTrip({ status: 'arrived' });
    server.setReachable(false);
    await startTrip(TRIP_ID);
    await driveForSeconds(server, 45 * 60);
    await reconnect(server);

    const batches = server.getRequestBodies('post', POINTS_URL);
    expect(Math.max(...batches.map(({ points }) => points.length))).toBe(500);
    expect(server.points).toHaveLength(541);
  });
});

describe("the phone's clock", () => {
  it.each([6 * HOUR_MS, -6 * HOUR_MS, 5 * MINUTE_MS])(
    'changing by %d ms during an offline trip leaves the points and minutes right',
    async (changeMs) => {
      const server = await launchOnTrip({ status: 'arrived' });
      server.setReachable(false);
      await startTrip(TRIP_ID);
      await driveForSeconds(server, 300);
      changeDeviceClock(server, changeMs);
      await driveForSeconds(server, 300);
      await endTrip(TRIP_ID);
      await reconnect(server);

      expect(server.points.at(-1)?.at).toBe('2027-03-10T07:10:00.000Z');
      expect(server.trips.get(TRIP_ID)).toMatchObject(TEN_MINUTE_READING);
    },
  );

  it('being six hours off leaves the minutes right after a restart without a connection', async () => {
    const server = await launchOnTrip({ status: 'arrived' });
    changeDeviceClock(server, 6 * HOUR_MS);
    await startTrip(TRIP_ID);
    server.setReachable(false);
    await launchApp(server);
    await driveForSeconds(server, 600);
    await endTrip(TRIP_ID);

    expect(getCurrentTrip()).toMatchObject(TEN_MINUTE_READING);
  });

  it('running on through deep sleep, while the monotonic clock stops, counts as trip time', async () => {
    const server = await launchOnTrip({ status: 'arrived' });
    server.setReachable(false);
    await startTrip(TRIP_ID);
    for (let wakeCount = 0; wakeCount < 8; wakeCount++) {
      jest.setSystemTime(Date.now() + 14_000);
      await advanceSeconds(1);
    }
    await endTrip(TRIP_ID);

    expect(getCurrentTrip()?.actualMin).toBe(2);
  });
});
