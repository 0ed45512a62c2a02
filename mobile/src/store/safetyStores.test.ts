import * as Notifications from 'expo-notifications';
import {
  advanceSeconds,
  flushPromises,
  launchApp,
  launchAs,
  setAppState,
} from '../../test/headlessApp';
import { PIASSA } from '../../test/fixtures';
import { setLanguage } from '../i18n';
import { queueSos, useSosStore } from './sosStore';

const OPEN_SOS = {
  id: 'sos-1',
  kind: 'sos',
  tripId: null,
  status: 'open',
  operatorName: null,
  notifiedContactCount: 0,
  createdAt: '2027-03-10T07:00:00.000Z',
} as const;
const POSITION_PATH = '/incidents/sos/position';

function listNotifications() {
  return jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([{ content }]) => content);
}

async function launchWithOpenSos() {
  const server = await launchAs('passenger');
  server.api.onGet('/incidents/sos').reply(200, { items: [OPEN_SOS] });
  server.api.onPut(POSITION_PATH).reply(204);
  await launchApp(server);
  return server;
}

describe('a queued SOS', () => {
  it('survives the app being killed and keeps the time of the tap', async () => {
    const server = await launchAs('driver');
    const tappedAt = server.getTimestamp();
    server.api.onPost('/incidents').reply(201, OPEN_SOS);
    server.setReachable(false);
    await queueSos(undefined);
    await advanceSeconds(60);
    await launchApp(server);

    server.setReachable(true);
    await advanceSeconds(5);

    expect(server.getRequestBodies('post', '/incidents')[0]).toMatchObject({
      kind: 'sos',
      at: tappedAt,
    });
    expect(useSosStore.getState().queuedSos).toBeNull();
  });

  it('is repeated with the same id after a server error', async () => {
    const server = await launchAs('passenger');
    server.api.onPost('/incidents').reply(500, { code: 'internal_error' });
    await queueSos(undefined);
    await advanceSeconds(5);

    const [firstRequest, ...retries] = server.getRequestBodies('post', '/incidents');
    expect(retries).toEqual([firstRequest]);
  });
});

describe('an open SOS', () => {
  it("reports the sender's position", async () => {
    const server = await launchWithOpenSos();
    server.location.moveTo(PIASSA);
    await advanceSeconds(5);
    expect(server.getRequestBodies('put', POSITION_PATH)).toEqual([
      { lat: PIASSA.lat, lng: PIASSA.lng },
    ]);
  });

  it('stops reporting once it is closed', async () => {
    const server = await launchWithOpenSos();
    server.api.onGet('/incidents/sos').reply(200, { items: [] });
    server.socket.emitFromServer('incident', { ...OPEN_SOS, status: 'closed' });
    await advanceSeconds(20);
    expect(server.getRequestBodies('put', POSITION_PATH)).toEqual([]);
  });
});

describe('with the app in the background', () => {
  it('a ride check raises a notification', async () => {
    const server = await launchAs('driver');
    await setAppState('background');
    server.socket.emitFromServer('trip:check', {
      id: 'check-1',
      tripId: 'trip-1',
      cause: 'long_stop',
    });
    await flushPromises();
    expect(listNotifications()).toMatchObject([{ title: 'Are you all right?' }]);
  });

  it("the other party's phrase raises a notification in the reader's language", async () => {
    const server = await launchAs('driver');
    const message = {
      id: 'message-1',
      tripId: 'trip-1',
      text: null,
      createdAt: server.getTimestamp(),
    };
    await setAppState('background');
    await setLanguage('am');

    server.socket.emitFromServer('trip:message', {
      ...message,
      sender: 'driver',
      phrase: 'on_my_way',
    });
    server.socket.emitFromServer('trip:message', {
      ...message,
      sender: 'passenger',
      phrase: 'at_gate',
    });
    await flushPromises();

    expect(listNotifications()).toMatchObject([{ body: 'በር ላይ ነኝ' }]);
  });
});
