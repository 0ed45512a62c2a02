import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServer, createRefusal, TEST_CODE, TEST_TOKEN } from '../../test/fakeServer';
import { buildTrip } from '../../test/fixtures';
import { advanceSeconds, flushPromises, launchApp, launchAs } from '../../test/headlessApp';
import { http } from '../api/http';
import { tokenStorage } from '../storage/tokenStorage';
import { signOut, useSessionStore, verifyCode } from './sessionStore';
import { endTrip } from './tripActions';
import { getCurrentTrip } from './tripSelectors';
import { dismissTrip } from './tripStore';

const TRIP_ID = 'trip-1';

function getSessionStatus() {
  return useSessionStore.getState().status;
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
