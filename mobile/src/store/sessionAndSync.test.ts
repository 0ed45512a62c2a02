import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createFakeServer, createRefusal, TEST_CODE, TEST_TOKEN } from '../../test/fakeServer';
import { BOLE, buildTrip, PIASSA } from '../../test/fixtures';
import { advanceSeconds, flushPromises, launchApp, launchAs } from '../../test/headlessApp';
import { http } from '../api/http';
import { tokenStorage } from '../storage/tokenStorage';
import { useConnectionStore } from './connectionStore';
import { signOut, useSessionStore, verifyCode } from './sessionStore';
import { cancelTrip, endTrip } from './tripActions';
import { useTripPositionStore } from './tripPositionStore';
import { getCurrentTrip } from './tripSelectors';
import { dismissTrip, useTripStore } from './tripStore';

const TRIP_ID = 'trip-1';

function getSessionStatus() {
  return useSessionStore.getState().status;
}

function isOffline() {
  return useConnectionStore.getState().isOffline;
}

async function requestFavourites() {
  const result = await http.get('/favourites').catch((error) => error);
  await flushPromises();
  return result;
}

describe('the session', () => {
  it('sends its token on requests and to the socket', async () => {
    const server = await launchAs('passenger');

    const request = server.api.history.get.find(({ url }) => url === '/trips');
    expect(request?.headers?.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
    expect(server.socket.options?.token).toBe(TEST_TOKEN);
  });

  it('is restored without a connection, with its trip', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
    server.setReachable(false);
    await launchApp(server);

    expect(getSessionStatus()).toBe('signedIn');
    expect(getCurrentTrip()?.status).toBe('arriving');
  });

  it('comes back to sign-up after a restart', async () => {
    const server = createFakeServer();
    await launchApp(server);
    await verifyCode('+251911234567', TEST_CODE);
    await launchApp(server);

    expect(useSessionStore.getState()).toMatchObject({
      status: 'signingUp',
      contact: '+251911234567',
    });
  });

  it('leaves nothing on the phone after sign-out, even without a connection', async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'arrived' })] });
    server.setReachable(false);
    await signOut();
    await advanceSeconds(20);

    expect(await tokenStorage.read()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(server.socket.options).toBeNull();
  });

  it('is not ended by sign-out while a finished trip waits to be sent', async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'in_progress' })] });
    server.setReachable(false);
    await endTrip(TRIP_ID);

    await expect(signOut()).rejects.toMatchObject({ code: 'network_error' });
    expect(getSessionStatus()).toBe('signedIn');
  });

  it.each([
    ['unauthenticated', 'signedOut'],
    ['suspended', 'blocked'],
  ] as const)('becomes, after the refusal %s, %s', async (code, expectedStatus) => {
    const server = await launchAs('passenger');
    server.api.onGet('/favourites').reply(...createRefusal(code));
    await requestFavourites();

    expect(getSessionStatus()).toBe(expectedStatus);
  });

  it('lets a driver suspended in a moving car finish the trip and see the fare', async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'in_progress' })] });
    server.api.onGet(/favourites|account/).reply(...createRefusal('suspended'));
    await requestFavourites();
    await endTrip(TRIP_ID);
    await flushPromises();
    server.socket.emitFromServer('session:closed', { code: 'suspended' });
    await flushPromises();
    expect(getCurrentTrip()).toMatchObject({ status: 'completed', finalFare: expect.any(Number) });

    dismissTrip(TRIP_ID);
    await flushPromises();
    expect(getSessionStatus()).toBe('blocked');
  });
});

describe('the connection', () => {
  async function reportNetwork(isConnected: boolean) {
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    listener({ isConnected, isInternetReachable: isConnected } as NetInfoState);
    await flushPromises();
  }

  it('is offline when the network says connected but requests fail', async () => {
    const server = await launchAs('passenger');
    await reportNetwork(true);
    server.api.onAny().networkError();
    await requestFavourites();

    expect(isOffline()).toBe(true);
  });

  it('is online when the network says offline but the API answers', async () => {
    await launchAs('passenger');
    await reportNetwork(false);

    expect(isOffline()).toBe(false);
  });

  it('recovers with no event from the network or the socket', async () => {
    const server = await launchAs('passenger');
    server.api.onAny().networkError();
    await requestFavourites();
    server.api.resetHandlers();
    await advanceSeconds(3);

    expect(isOffline()).toBe(false);
  });

  it.each(['connected', 'disconnected'] as const)(
    'refetches the trips once after an outage that leaves the socket %s',
    async (socketState) => {
      const server = await launchAs('passenger');
      server.api.onAny().networkError();
      server.socket.setState('disconnected');
      await flushPromises();
      server.api.reset();
      await advanceSeconds(4);
      server.socket.setState(socketState);
      await advanceSeconds(10);

      expect(server.api.history.get.filter(({ url }) => url === '/trips')).toHaveLength(1);
    },
  );

  it('times a request out after 15 s', async () => {
    const server = await launchAs('passenger');
    server.api.onGet('/favourites').timeout();

    expect(await requestFavourites()).toMatchObject({ code: 'timeout' });
    expect(server.api.history.get.find(({ url }) => url === '/favourites')?.timeout).toBe(15_000);
  });

  it('aborts an upload only after 15 s without progress', async () => {
    const server = await launchAs('driver');
    server.api.onPut('/driver/application').reply(() => new Promise(() => undefined));
    void http.put('/driver/application', new FormData());
    await advanceSeconds(14);
    const { signal, onUploadProgress } = server.api.history.put[0]!;
    onUploadProgress!({ loaded: 1000, bytes: 1000, lengthComputable: false });

    await advanceSeconds(14);
    expect(signal?.aborted).toBe(false);
    await advanceSeconds(1);
    expect(signal?.aborted).toBe(true);
  });
});

describe('a trip', () => {
  it('ignores an event with an older version', async () => {
    const trip = buildTrip({ status: 'arrived', version: 4 });
    const server = await launchAs('passenger', { trips: [trip] });
    server.socket.emitFromServer('trip', { ...trip, status: 'arriving', version: 3 });

    expect(getCurrentTrip()?.status).toBe('arrived');
  });

  it('that ended while the app was offline shows its result on reconnecting', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip()] });
    server.setReachable(false);
    server.publishTrip(buildTrip({ status: 'no_driver' }));
    server.setReachable(true);
    await flushPromises();

    expect(getCurrentTrip()?.status).toBe('no_driver');
  });

  it('reaches a passenger whose socket is silent within 20 s', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip()] });
    server.socket.setState('silent');
    server.publishTrip(buildTrip({ status: 'assigned' }));
    await advanceSeconds(20);

    expect(getCurrentTrip()?.status).toBe('assigned');
  });

  it('whose cancel event was lost on a working socket reaches the driver within 30 s', async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'arriving' })] });
    server.trips.set(TRIP_ID, buildTrip({ status: 'cancelled', version: 2 }));
    await advanceSeconds(30);

    expect(getCurrentTrip()?.status).toBe('cancelled');
  });

  it('that ended stays across restarts until it is dismissed', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'in_progress' })] });
    server.publishTrip(buildTrip({ status: 'completed' }));
    await launchApp(server);
    expect(getCurrentTrip()?.finalFare).toBe(168);

    dismissTrip(TRIP_ID);
    await launchApp(server);
    expect(getCurrentTrip()).toBeNull();
  });

  it('that ended does not hide the ride that the passenger is taking', async () => {
    const preOrder = buildTrip({ id: 'trip-0', status: 'scheduled' });
    const server = await launchAs('passenger', {
      trips: [preOrder, buildTrip({ status: 'in_progress' })],
    });
    server.publishTrip({ ...preOrder, status: 'no_driver' });

    expect(getCurrentTrip()?.id).toBe(TRIP_ID);
  });

  it.each(['passenger', 'driver'] as const)(
    'that the %s cancels leaves no message',
    async (role) => {
      await launchAs(role, { trips: [buildTrip({ status: 'arriving' })] });
      await cancelTrip(TRIP_ID);

      expect(useTripStore.getState()).toMatchObject({ trips: [], notice: null });
    },
  );

  it('that was taken from an offline driver is removed, and she is told', async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'arriving' })] });
    server.setReachable(false);
    server.releaseTrip(TRIP_ID);
    server.setReachable(true);
    await flushPromises();

    expect(useTripStore.getState()).toMatchObject({ trips: [], notice: { kind: 'released' } });
  });

  it('that was released is not brought back by a late event', async () => {
    const trip = buildTrip({ status: 'arriving' });
    const server = await launchAs('driver', { trips: [trip] });
    server.releaseTrip(TRIP_ID);
    server.socket.emitFromServer('trip', trip);

    expect(getCurrentTrip()).toBeNull();
  });
});

describe("the passenger's marker", () => {
  const LATEST_POSITION = { tripId: TRIP_ID, lat: PIASSA.lat, lng: PIASSA.lng, etaMin: 1 };

  function getMarkerPosition() {
    return useTripPositionStore.getState().positions[TRIP_ID];
  }

  it('stays put while old queued points fill the track in time order', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'in_progress' })] });
    const oldPoint = { lat: BOLE.lat, lng: BOLE.lng, at: server.getTimestamp() };
    const newPoint = { lat: PIASSA.lat, lng: PIASSA.lng, at: server.getTimestamp(600_000) };
    server.socket.emitFromServer('trip:position', LATEST_POSITION);
    server.socket.emitFromServer('trip:points', { tripId: TRIP_ID, points: [newPoint] });
    server.socket.emitFromServer('trip:points', { tripId: TRIP_ID, points: [oldPoint, oldPoint] });

    expect(getMarkerPosition()).toEqual(LATEST_POSITION);
    expect(useTripPositionStore.getState().tracks[TRIP_ID]).toEqual([oldPoint, newPoint]);
  });

  it('ignores a slow response that is older than an event', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
    server.api.onGet(`/trips/${TRIP_ID}/position`).reply(() => {
      server.socket.emitFromServer('trip:position', LATEST_POSITION);
      return [200, { position: { ...LATEST_POSITION, lat: BOLE.lat } }];
    });
    server.socket.setState('connected');
    await flushPromises();

    expect(getMarkerPosition()).toEqual(LATEST_POSITION);
  });

  it('is removed when the driver gives up the trip', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
    server.socket.emitFromServer('trip:position', LATEST_POSITION);
    server.publishTrip(buildTrip({ status: 'searching' }));

    expect(getMarkerPosition()).toBeNull();
  });
});
