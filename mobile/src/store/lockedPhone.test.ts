import { HOUR_MS, MINUTE_MS } from '@adey/core';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { BOLE, buildTrip, PIASSA } from '../../test/fixtures';
import {
  advanceSeconds,
  changeDeviceClock,
  deliverBackgroundBatch,
  driveForSeconds,
  flushPromises,
  launchAs,
  setAppState,
} from '../../test/headlessApp';
import { deviceLocationSource } from '../location/deviceLocation';
import { usePresenceStore } from './presenceStore';
import { getSosPosition, queueSos } from './sosStore';
import { endTrip, startTrip } from './tripActions';

const TRIP_ID = 'trip-1';

describe("a passenger's location task", () => {
  it('does not run for a pre-order', async () => {
    await launchAs('passenger', { trips: [buildTrip({ status: 'scheduled' })] });

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('runs until her live trip ends', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'in_progress' })] });
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();

    jest.mocked(Location.stopLocationUpdatesAsync).mockClear();
    server.publishTrip(buildTrip({ status: 'completed' }));
    await flushPromises();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  it('never sends her position without an SOS', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'in_progress' })] });
    await setAppState('background');
    await deliverBackgroundBatch(server);

    expect(server.socket.positions).toEqual([]);
    expect([...server.api.history.put, ...server.api.history.post]).toEqual([]);
  });

  it("notifies her of the car's arrival when the socket is down", async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
    await setAppState('background');
    server.socket.setState('disconnected');
    server.publishTrip(buildTrip({ status: 'arrived' }));
    await deliverBackgroundBatch(server);
    await deliverBackgroundBatch(server);

    const [notification] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall!;
    expect(notification.content.title).toBe('Your driver has arrived');
  });

  it('starts for an SOS without a trip, and retries it', async () => {
    const server = await launchAs('passenger');
    server.api.onPost('/incidents').networkError();
    await queueSos(undefined);
    await setAppState('background');
    await deliverBackgroundBatch(server);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
    expect(server.getRequestBodies('post', '/incidents')).toHaveLength(2);
  });
});

describe('the position of an SOS', () => {
  it.each([
    ['a fresh fix', 'in_progress', 0, BOLE],
    ['the car that she rides in, when the fix is old', 'in_progress', 60, PIASSA],
    ['the old fix, while the car is still on its way', 'arriving', 60, BOLE],
  ] as const)('is %s', async (_name, status, fixAgeSeconds, { lat, lng }) => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status })] });
    server.location.maxFixAgeMs = 30_000;
    await advanceSeconds(fixAgeSeconds);
    server.socket.emitFromServer('trip:position', { ...PIASSA, tripId: TRIP_ID, etaMin: 1 });

    expect(getSosPosition(TRIP_ID)).toMatchObject({ lat, lng });
  });
});

describe('a phone that sleeps for ten minutes while offline', () => {
  async function launchInBackgroundOffline(status: 'arrived' | 'in_progress') {
    const server = await launchAs('driver', { isOnline: true, trips: [buildTrip({ status })] });
    server.setReachable(false);
    await setAppState('background');
    await advanceSeconds(1);
    return server;
  }

  /** The device and server clocks advance, and the monotonic clock does not. */
  async function sleepAndWake() {
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await setAppState('active');
  }

  it('before Start does not add them to the fare', async () => {
    const server = await launchInBackgroundOffline('arrived');
    await sleepAndWake();
    await startTrip(TRIP_ID);
    await driveForSeconds(server, 60);
    server.setReachable(true);
    await driveForSeconds(server, 60);
    await endTrip(TRIP_ID);
    await flushPromises();

    expect(server.trips.get(TRIP_ID)).toMatchObject({ actualMin: 2, actualKm: 1.2 });
  });

  it('during the trip counts them once the server confirms the time', async () => {
    const server = await launchInBackgroundOffline('in_progress');
    await sleepAndWake();
    await endTrip(TRIP_ID);
    await advanceSeconds(180);
    server.setReachable(true);
    await flushPromises();

    expect(server.trips.get(TRIP_ID)?.actualMin).toBe(10);
  });

  it('tells the driver that the phone paused the app', async () => {
    const server = await launchInBackgroundOffline('arrived');
    await sleepAndWake();
    server.setReachable(true);
    await advanceSeconds(1);

    expect(usePresenceStore.getState().problem).toBe('background_stopped');
  });

  it('is told apart from a clock changed in the settings, which is not billed', async () => {
    const server = await launchInBackgroundOffline('in_progress');
    changeDeviceClock(server, 6 * HOUR_MS);
    await setAppState('active');
    await endTrip(TRIP_ID);
    await advanceSeconds(180);
    server.setReachable(true);
    await flushPromises();

    expect(server.trips.get(TRIP_ID)?.actualMin).toBe(0);
  });
});

it.each([
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'denied'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'denied'],
  [{ status: 'undetermined', ios: { accuracy: 'reduced' } }, 'undetermined'],
])('reads the location permission %j as %s', async (response, expectedPermission) => {
  jest
    .spyOn(Location, 'getForegroundPermissionsAsync')
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await deviceLocationSource.getPermission()).toBe(expectedPermission);
});
