import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { advanceSeconds, flushPromises, launchAs } from '../../test/headlessApp';
import { http } from '../api/http';
import { useConnectionStore } from './connectionStore';

function isOffline() {
  return useConnectionStore.getState().isOffline;
}

async function requestFavourites() {
  const result = await http.get('/favourites').catch((error) => error);
  await flushPromises();
  return result;
}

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
