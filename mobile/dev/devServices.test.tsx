import { getDistanceKm, isInsideServiceArea } from '@adey/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setServices } from '../src/services';
import { createFakeServer, TEST_TOKEN, type FakeServer } from '../test/fakeServer';
import { buildTrip, buildUser, PIASSA } from '../test/fixtures';
import { pressButton, renderApp, t } from '../test/renderApp';
import { addDevServices } from './devServices';
import { createSimulatedLocationSource, moveSimulatedFix } from './simulatedLocation';

const NEW_YORK = { lat: 40.71, lng: -74.01 };

function enableDemo(server: FakeServer) {
  server.api.onGet('/dev/demo-login').reply(200, {});
  server.api.onPost('/dev/demo-login').reply(({ data }) => {
    server.user = buildUser(JSON.parse(data));
    return [200, { token: TEST_TOKEN, user: server.user }];
  });
  return server;
}

function renderDevApp(server: FakeServer) {
  return renderApp({ services: addDevServices(server.services) });
}

describe('demo', () => {
  it('signs in with one tap', async () => {
    await renderDevApp(enableDemo(createFakeServer()));
    await pressButton(t('common.roles.passenger'));

    expect(await screen.findByText(t('passenger.home.whereTo'))).toBeOnTheScreen();
  });

  it('shows a banner for a status change on the socket', async () => {
    const server = enableDemo(createFakeServer({ user: buildUser() }));
    await renderDevApp(server);
    await screen.findByText(t('passenger.home.whereTo'));

    await act(async () => void server.publishTrip(buildTrip({ status: 'arrived' })));

    expect(await screen.findByText('Driver at the pickup')).toBeOnTheScreen();
  });
});

describe('simulated location', () => {
  function createSource(server: FakeServer) {
    setServices(server.services);
    return createSimulatedLocationSource(server.location);
  }

  async function watchFrom(browserFix: { lat: number; lng: number }) {
    const server = createFakeServer();
    server.location.fix = browserFix;
    const onFix = jest.fn();
    createSource(server).watchPosition(onFix, jest.fn());
    await waitFor(() => expect(onFix).toHaveBeenCalled());
    return () => onFix.mock.lastCall[0];
  }

  it('passes a position inside the city through', async () => {
    const getLatestFix = await watchFrom(PIASSA);
    expect(getLatestFix()).toBe(PIASSA);
  });

  it('replaces a position outside the city', async () => {
    const getLatestFix = await watchFrom(NEW_YORK);
    expect(isInsideServiceArea(getLatestFix())).toBe(true);
  });

  it('moves one step toward a target', async () => {
    const getLatestFix = await watchFrom(NEW_YORK);
    const startKm = getDistanceKm(getLatestFix(), PIASSA);

    moveSimulatedFix(PIASSA, 1);

    expect(getDistanceKm(getLatestFix(), PIASSA)).toBeCloseTo(startKm - 1);
  });

  it('keeps a denied permission while the demo is off', async () => {
    const server = createFakeServer();
    server.location.permission = 'denied';
    expect(await createSource(server).requestPermission()).toBe('denied');
  });

  it('overrides a denied permission while the demo is on', async () => {
    const server = enableDemo(createFakeServer());
    server.location.permission = 'denied';
    expect(await createSource(server).requestPermission()).toBe('granted');
  });
});
