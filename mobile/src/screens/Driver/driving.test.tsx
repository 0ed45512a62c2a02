import { MINUTE_MS, type LatLng } from '@adey/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { Polyline, UrlTile } from 'react-native-maps';

import { returnToForeground } from '../../../test/appState';
import { createDriverServer, renderHome, renderTrip, sendOffer } from '../../../test/driverSteps';
import { TEST_PIN, type FakeServer } from '../../../test/fakeServer';
import { BOLE, buildTrip, PIASSA } from '../../../test/fixtures';
import { fillField, pressButton, pressControl, t } from '../../../test/renderApp';
import { getTileSettings } from '../../settings';
import { checkConnection } from '../../store/connectionStore';

const CAR_POSITION = { lat: 9.0, lng: 38.78 };

async function setReachable(server: FakeServer, isReachable: boolean) {
  await act(async () => {
    server.setReachable(isReachable);
    await checkConnection();
  });
}

function getStatusRequests(server: FakeServer) {
  return server.getRequestBodies('post', '/trips/trip-1/status');
}

function expectRouteLine(...points: LatLng[]) {
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual(
    points.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
  );
}

test('a driver takes a ride from going online to rating the passenger', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  const server = createDriverServer();
  Object.assign(server.services, getTileSettings());
  server.location.fix = CAR_POSITION;
  await renderHome(server);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(screen.UNSAFE_getByType(UrlTile).props.urlTemplate).toMatch(
    /^https:\/\/api\.mapbox\.com\/styles\/v1\/mapbox\/dark-v11\/.*access_token=pk\.test$/,
  );

  await pressControl('switch', t('driver.home.toggle'));
  await screen.findByText(t('driver.home.online.title'));
  expect(screen.getByTestId('car-marker')).toBeOnTheScreen();

  await sendOffer(server);
  expect(Haptics.notificationAsync).toHaveBeenCalled();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await pressButton(t('driver.offer.accept'));
  await pressButton(t('driver.trip.call'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+251911234567');
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getByTestId('pickup-marker')).toBeOnTheScreen();
  expectRouteLine(CAR_POSITION, BOLE);

  await pressButton(t('driver.trip.arrived'));
  await pressButton(t('driver.trip.start'));
  expect(await screen.findByTestId('destination-marker')).toBeOnTheScreen();
  expectRouteLine(CAR_POSITION, PIASSA);

  await act(async () => server.location.moveTo(PIASSA));
  await pressButton(t('driver.trip.end'));
  await pressControl('radio', t('common.rating.stars', { count: 4 }));
  const { finalFare } = server.trips.get('trip-1')!;
  expect(screen.getByText(`${finalFare} birr`)).toBeOnTheScreen();
  await pressButton(t('common.done'));

  await screen.findByText(t('driver.home.online.title'));
  expect(server.trips.get('trip-1')).toMatchObject({ status: 'completed', givenStars: 4 });
});

describe('the Online toggle', () => {
  it('is disabled without a connection', async () => {
    await setReachable(await renderHome(createDriverServer()), false);
    await waitFor(() => expect(screen.getByRole('switch')).toBeDisabled());
  });

  it('leads to the system settings when location is refused', async () => {
    const server = createDriverServer();
    server.location.permission = 'denied';
    await renderHome(server);

    await pressControl('switch', t('driver.home.toggle'));
    await pressButton(t('driver.presence.openSettings'));

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(server.isOnline).toBe(false);
  });

  it('says why the server set her offline after three missed offers', async () => {
    const server = await renderHome(createDriverServer({ isOnline: true }));
    const presence = {
      ...server.getPresence(),
      online: false,
      offlineReason: 'missed_offers',
    } as const;

    await act(async () => server.socket.emitFromServer('presence', presence));

    expect(screen.getByText(t('driver.presence.missedOffers.message'))).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('an active trip', () => {
  it("hands the next stop to the phone's maps app", async () => {
    await renderTrip({ status: 'in_progress' });

    await pressButton(t('driver.trip.navigate'));

    const prefix = Platform.OS === 'android' ? 'geo:' : 'maps://?daddr=';
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining(`${prefix}${PIASSA.lat},${PIASSA.lng}`),
    );
  });

  it('asks before ending far from the destination', async () => {
    const server = await renderTrip({ status: 'in_progress' });

    await pressButton(t('driver.trip.end'));
    expect(getStatusRequests(server)).toEqual([]);
    await pressButton(t('driver.trip.endEarly.confirm'));

    await waitFor(() => expect(getStatusRequests(server)).toMatchObject([{ status: 'completed' }]));
  });

  it('starts with the boarding PIN', async () => {
    const server = await renderTrip({ status: 'arrived', withPin: true });

    await pressButton(t('driver.trip.start'));
    await fillField(t('driver.pin.label'), TEST_PIN);
    await pressButton(t('driver.pin.submit'));

    await screen.findByText(t('driver.trip.end'));
    expect(getStatusRequests(server)).toEqual([{ status: 'in_progress', pin: TEST_PIN }]);
  });

  it('reaches a provisional fare with no connection, and the rating once connected', async () => {
    const server = await renderTrip({ status: 'arriving', destination: BOLE });
    await setReachable(server, false);

    await pressButton(t('driver.trip.arrived'));
    await pressButton(t('driver.trip.start'));
    await pressButton(t('driver.trip.end'));
    expect(await screen.findByText(t('driver.summary.provisional'))).toBeOnTheScreen();
    expect(screen.getByText('80 birr')).toBeOnTheScreen();

    await setReachable(server, true);
    expect(await screen.findByText(t('common.done'))).toBeOnTheScreen();
    expect(screen.queryByText(t('driver.summary.provisional'))).toBeNull();
  });

  it('shows how long she has waited at the pickup', async () => {
    const arrivedAt = new Date(Date.now() - 35 * MINUTE_MS).toISOString();
    await renderTrip({ status: 'arrived', arrivedAt });
    expect(screen.getByRole('timer')).toHaveTextContent(/^3\d:\d\d$/);
  });

  it.each(['car_problem', 'unsafe'] as const)('is cancelled with the reason %s', async (reason) => {
    const server = await renderTrip({ status: 'arriving' });

    await pressButton(t('common.cancel'));
    await pressControl('radio', t(`driver.cancel.reasons.${reason}`));
    await pressButton(t('driver.cancel.confirm'));

    await screen.findByText(t('driver.home.online.title'));
    expect(getStatusRequests(server)).toEqual([{ status: 'cancelled', reason }]);
  });
});

describe('a change by someone else', () => {
  it.each([
    ['driver.cancelled.byPassenger', 'arriving', { status: 'cancelled', cancelledBy: 'passenger' }],
    ['driver.cancelled.byDesk', 'arriving', { status: 'cancelled', cancelledBy: 'system' }],
    [
      'driver.summary.endedByOperator',
      'in_progress',
      { status: 'completed', statusCause: 'operator' },
    ],
  ] as const)('shows %s', async (messageKey, status, change) => {
    const server = await renderTrip({ status });
    await act(async () => void server.publishTrip(buildTrip(change)));
    expect(screen.getByText(t(messageKey))).toBeOnTheScreen();
  });

  it('says when the trip has gone back to the search', async () => {
    const server = await renderTrip({ status: 'arriving' });
    await act(async () => void server.releaseTrip('trip-1'));
    expect(screen.getByText(t('driver.notices.released.message'))).toBeOnTheScreen();
  });
});

it('warns an online driver who has turned notifications off in the settings', async () => {
  await renderHome(createDriverServer({ isOnline: true }));
  const warning = t('driver.presence.notificationsBlocked.title');
  expect(screen.queryByText(warning)).toBeNull();

  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce({ status: 'denied' } as never);
  await returnToForeground();

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});
