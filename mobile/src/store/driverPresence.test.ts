import { HOUR_MS } from '@adey/core';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';

import { BOLE, buildOffer, buildTrip } from '../../test/fixtures';
import {
  advanceSeconds,
  changeDeviceClock,
  deliverBackgroundBatch,
  driveForSeconds,
  flushPromises,
  invokeLocationTask,
  launchApp,
  launchAs,
  setAppState,
} from '../../test/headlessApp';
import { useOfferStore } from './offerStore';
import { goOffline, goOnline } from './presenceActions';
import { usePresenceStore } from './presenceStore';
import { getRecordedTrack } from './queueStore';
import { signOut, useSessionStore } from './sessionStore';
import { getCurrentTrip } from './tripSelectors';

const PRESENCE_URL = '/driver/presence';

function launchOnline() {
  return launchAs('driver', { isOnline: true });
}

function launchOnTrip(status: 'arriving' | 'in_progress') {
  return launchAs('driver', { isOnline: true, trips: [buildTrip({ status })] });
}

function getProblem() {
  return usePresenceStore.getState().problem;
}

describe('going online', () => {
  it('starts the location task as a foreground service', async () => {
    await launchAs('driver');
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    await goOnline();
    await flushPromises();

    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
      distanceInterval: 0,
      foregroundService: { notificationTitle: 'Adey is running' },
    });
  });

  it('is refused without the location permission', async () => {
    const server = await launchAs('driver');
    server.location.permission = 'denied';

    await expect(goOnline()).rejects.toMatchObject({ code: 'location_denied' });
    expect(server.isOnline).toBe(false);
  });

  it('is refused when no fix arrives', async () => {
    const server = await launchAs('driver');
    server.location.fix = null;
    const result = goOnline().catch((error) => error);
    await advanceSeconds(15);

    expect(await result).toMatchObject({ code: 'location_unavailable' });
  });

  it("sends a parked driver's position every 5 s", async () => {
    const server = await launchOnline();
    await advanceSeconds(5);
    const countBefore = server.socket.positions.length;
    await advanceSeconds(60);

    expect(server.socket.positions.length - countBefore).toBe(12);
    expect(server.socket.positions.at(-1)).toEqual({ lat: BOLE.lat, lng: BOLE.lng });
  });
});

describe('going offline', () => {
  it.each([
    ['the toggle', goOffline],
    ['signing out', signOut],
  ])('by %s stops all use of her location', async (_name, leave) => {
    const server = await launchOnline();
    jest.mocked(Location.stopLocationUpdatesAsync).mockClear();
    await leave();
    const countBefore = server.socket.positions.length;
    await advanceSeconds(30);

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
    expect(server.location.watcherCount).toBe(0);
    expect(server.socket.positions).toHaveLength(countBefore);
  });

  it('on the server shows after the next heartbeat, even when the event was lost', async () => {
    const server = await launchOnline();
    server.isOnline = false;
    await advanceSeconds(5);

    expect(usePresenceStore.getState().isOnline).toBe(false);
  });
});

describe('the location task', () => {
  it("sends a parked driver's position every 15 s", async () => {
    const server = await launchOnline();
    await setAppState('background');
    const countBefore = server.socket.positions.length;
    for (let index = 0; index < 4; index++)
      await deliverBackgroundBatch(server, { isParked: true });

    expect(server.socket.positions.length - countBefore).toBe(4);
  });

  it('sends a heartbeat and fetches the offer over HTTP when the socket is down', async () => {
    const server = await launchOnline();
    await setAppState('background');
    server.socket.setState('disconnected');
    server.sendOffer(buildOffer({ expiresAt: server.getTimestamp(25_000) }));
    await deliverBackgroundBatch(server, { isParked: true });

    expect(server.getRequestBodies('put', PRESENCE_URL)).toEqual([
      { online: true, heartbeat: true, lat: BOLE.lat, lng: BOLE.lng },
    ]);
    expect(useOfferStore.getState().offer?.id).toBe('offer-1');
  });

  it("uploads each fix at its server time after the system starts the app, whatever the phone's clock", async () => {
    const server = await launchOnTrip('in_progress');
    await setAppState('background');
    changeDeviceClock(server, -6 * HOUR_MS);
    await launchApp(server);
    await deliverBackgroundBatch(server);

    expect(server.points.slice(-3).map(({ at }) => at)).toEqual([
      '2027-03-10T07:00:05.000Z',
      '2027-03-10T07:00:10.000Z',
      '2027-03-10T07:00:15.000Z',
    ]);
  });

  it('is not started from the background, which Android refuses', async () => {
    const server = await launchOnline();
    await setAppState('background');
    jest.mocked(Location.startLocationUpdatesAsync).mockClear();
    await launchApp(server);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('stops itself when no driver is on duty', async () => {
    await launchAs('passenger');
    await invokeLocationTask({ data: null, error: { message: 'Location unknown' } });

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  });
});

describe('a locked phone whose token cannot be read', () => {
  const readToken = jest.mocked(SecureStore.getItemAsync);
  const readUnlockedToken = readToken.getMockImplementation();
  const unlockPhone = () => void readToken.mockImplementation(readUnlockedToken);
  afterEach(unlockPhone);

  async function driveWhileLocked() {
    const server = await launchOnTrip('in_progress');
    await setAppState('background');
    readToken.mockRejectedValue(new Error('User interaction is not allowed'));
    await launchApp(server);
    await deliverBackgroundBatch(server);
    return server;
  }

  it('stays signed in and queues points', async () => {
    await driveWhileLocked();

    expect(useSessionStore.getState().status).toBe('signedIn');
    expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
    const { points, uploadedCount } = getRecordedTrack('trip-1');
    expect(points.slice(uploadedCount).at(-1)?.at).toBe('2027-03-10T07:00:15.000Z');
  });

  it('uploads the points and opens the socket once unlocked', async () => {
    const server = await driveWhileLocked();
    unlockPhone();
    await deliverBackgroundBatch(server);

    expect(server.points).toHaveLength(7);
    expect(server.socket.options).not.toBeNull();
  });
});

describe('a socket that looks connected but is silent', () => {
  async function cancelTripSilently() {
    const server = await launchOnTrip('arriving');
    await advanceSeconds(1);
    server.socket.setState('silent');
    server.publishTrip(buildTrip({ status: 'cancelled', cancelledBy: 'passenger' }));
    return server;
  }

  it('is replaced, and the open app learns of a cancel within 10 s', async () => {
    const server = await cancelTripSilently();
    await advanceSeconds(10);

    expect(getCurrentTrip()?.status).toBe('cancelled');
    expect(server.socket.reconnectCount).toBe(1);
  });

  it('lets the app learn of a cancel within 20 s in the background', async () => {
    const server = await cancelTripSilently();
    await setAppState('background');
    await deliverBackgroundBatch(server);
    await advanceSeconds(5);

    expect(getCurrentTrip()?.status).toBe('cancelled');
  });

  it('lets the app learn of a cancel within 20 s when there is no fix to send', async () => {
    const server = await cancelTripSilently();
    server.location.maxFixAgeMs = 0;
    await advanceSeconds(20);

    expect(getCurrentTrip()?.status).toBe('cancelled');
  });
});

describe('"not receiving offers"', () => {
  it('shows while the server cannot be reached, and clears afterwards', async () => {
    const server = await launchOnline();
    server.setReachable(false);
    await advanceSeconds(6);
    expect(getProblem()).toBe('server_unreachable');

    server.setReachable(true);
    await advanceSeconds(1);
    expect(getProblem()).toBeNull();
  });

  it('shows when fixes stop, and the old position is no longer sent', async () => {
    const server = await launchOnline();
    server.location.maxFixAgeMs = 30_000;
    await advanceSeconds(31);
    const countBefore = server.socket.positions.length;
    await advanceSeconds(30);

    expect(getProblem()).toBe('no_fix');
    expect(server.socket.positions).toHaveLength(countBefore);
  });

  it('shows when the permission was withdrawn in the settings', async () => {
    const server = await launchOnline();
    await setAppState('background');
    server.location.permission = 'denied';
    await setAppState('active');
    await advanceSeconds(1);

    expect(getProblem()).toBe('location_denied');
  });

  it('shows when the phone froze the app in the background', async () => {
    await launchOnline();
    await setAppState('background');
    await advanceSeconds(90);
    await setAppState('active');

    expect(getProblem()).toBe('background_stopped');
  });

  it('does not show when the location task kept running', async () => {
    const server = await launchOnline();
    await setAppState('background');
    for (let index = 0; index < 6; index++) await deliverBackgroundBatch(server);
    await setAppState('active');

    expect(getProblem()).toBeNull();
  });

  it("does not show when the phone's clock moves by six hours", async () => {
    const server = await launchOnline();
    server.location.maxFixAgeMs = 30_000;
    await driveForSeconds(server, 5);
    changeDeviceClock(server, 6 * HOUR_MS);
    const countBefore = server.socket.positions.length;
    await advanceSeconds(20);

    expect(getProblem()).toBeNull();
    expect(server.socket.positions.length - countBefore).toBe(4);
  });
});
