import { addMs, SECOND_MS } from '@adey/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { TEST_CODE, TEST_PIN, TEST_TOKEN } from '../../../test/fakeServer';
import { BOLE, buildTrip, PIASSA, TEST_DRIVER } from '../../../test/fixtures';
import {
  choosePiassa,
  createPassengerServer,
  emitMapReady,
  getLinePositions,
  getMarkerPosition,
} from '../../../test/passengerSteps';
import { fillField, pressButton, pressControl, renderApp, t } from '../../../test/renderApp';
import { MapSheet } from '../../components/MapSheet';
import { DriverDetails } from '../../components/Passenger/DriverDetails';
import { getTileSettings } from '../../settings';
import { tokenStorage } from '../../storage/tokenStorage';

const CAR_POSITION = { tripId: 'trip-1', lat: 9.001, lng: 38.785, heading: 120, etaMin: 3 };

async function renderTrip(overrides) {
  const server = createPassengerServer({ trips: [buildTrip()] });
  await renderApp(server);
  await emitMapReady();
  await act(async () => void server.publishTrip(buildTrip(overrides)));
  return server;
}

function emitEvent(server, name, payload) {
  return act(async () => server.socket.emitFromServer(name, payload));
}

function emitMapLayout() {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

it('takes a passenger from the search to the rating', async () => {
  const server = createPassengerServer();
  await renderApp(server);
  await choosePiassa();
  await pressButton(t('passenger.booking.request'));
  await screen.findByText(t('passenger.trip.searchingHint'));
  const [{ id }] = server.getRequestBodies('post', '/trips');

  for (const [status, expectedText] of [
    ['assigned', 'Selam accepted your ride'],
    ['arriving', 'Selam is on her way'],
    ['arrived', 'Selam has arrived'],
    ['in_progress', 'On the way to Piassa'],
    ['completed', '168 birr'],
  ] as const) {
    await act(async () => void server.publishTrip(buildTrip({ id, status })));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
  await pressControl('radio', '5 stars');
  await fillField(t('trip.rating.comment'), 'Careful driver');
  await pressButton(t('common.done'));

  expect(await screen.findByText(t('passenger.home.whereTo'))).toBeOnTheScreen();
  expect(server.getRequestBodies('post', `/trips/${id}/rating`)).toEqual([
    { stars: 5, comment: 'Careful driver' },
  ]);
});

it('puts the token of a signed-in passenger in secure storage', async () => {
  const server = createPassengerServer();
  await tokenStorage.remove();
  await renderApp(server);

  await fillField(t('auth.signIn.contact'), '0911 23 45 67');
  await pressButton(t('auth.signIn.submit'));
  await fillField(t('auth.code.label'), TEST_CODE);

  await screen.findByText(t('passenger.home.whereTo'));
  expect(await SecureStore.getItemAsync('adey.token')).toBe(TEST_TOKEN);
});

describe('map', () => {
  it("replaces the platform's base map with Mapbox's dark tiles", async () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
    const { services } = createPassengerServer();
    await renderApp({ services: { ...services, ...getTileSettings() } });
    await emitMapReady();

    expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
      urlTemplate:
        'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
      shouldReplaceMapContent: true,
    });
    expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe(
      Platform.OS === 'android' ? 'none' : 'standard',
    );
    expect(screen.getByText('© Mapbox © OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('shows nearby cars around the own position', async () => {
    const server = createPassengerServer();
    server.api.onGet('/cars/nearby').reply(200, { items: [{ lat: 9, lng: 38.79 }] });
    await renderApp(server);
    await emitMapReady();

    await waitFor(() => expect(getMarkerPosition('car-marker')).toEqual([9, 38.79]));
    expect(getMarkerPosition('own-position-marker')).toEqual([BOLE.lat, BOLE.lng]);
  });

  it('draws the route from the arriving car to the pickup', async () => {
    const server = await renderTrip({ status: 'arriving' });
    await emitEvent(server, 'trip:position', CAR_POSITION);

    const car = [CAR_POSITION.lat, CAR_POSITION.lng];
    expect(getMarkerPosition('car-marker')).toEqual(car);
    expect(getMarkerPosition('pickup-marker')).toEqual([BOLE.lat, BOLE.lng]);
    expect(getLinePositions('route-line')).toEqual([car, [BOLE.lat, BOLE.lng]]);
  });

  it('fits the camera to the car and the pickup', async () => {
    const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockReturnValue();
    const server = await renderTrip({ status: 'arriving' });
    emitMapLayout();
    await emitEvent(server, 'trip:position', { ...CAR_POSITION, lat: 9.02, lng: 38.76 });

    expect(fitToCoordinates.mock.lastCall![0]).toEqual([
      { latitude: BOLE.lat, longitude: 38.76 },
      { latitude: 9.02, longitude: BOLE.lng },
    ]);
  });

  it('stops following the car from a drag until Recentre', async () => {
    const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockReturnValue();
    const server = await renderTrip({ status: 'arriving' });
    emitMapLayout();
    fireEvent(screen.getByTestId('map'), 'panDrag');
    fitToCoordinates.mockClear();

    await emitEvent(server, 'trip:position', CAR_POSITION);
    expect(fitToCoordinates).not.toHaveBeenCalled();
    await pressButton(t('map.recenter'));
    expect(fitToCoordinates).toHaveBeenCalled();
  });

  it('draws the track and the destination of a trip in progress', async () => {
    const server = await renderTrip({ status: 'in_progress' });
    const points = Array.from({ length: 10 }, (_, index) => ({
      lat: BOLE.lat + index * 0.0005,
      lng: BOLE.lng,
      at: addMs(new Date(), index * 5 * SECOND_MS).toISOString(),
    }));
    await emitEvent(server, 'trip:points', { tripId: 'trip-1', points });

    expect(getLinePositions('track-line').at(-1)[0]).toBeCloseTo(points[9].lat, 3);
    expect(getMarkerPosition('destination-marker')).toEqual([PIASSA.lat, PIASSA.lng]);
  });

  it('re-renders the ETA, but not the map or the sheet, on a position update', async () => {
    const server = await renderTrip({ status: 'arriving' });
    // A component receives a new props object whenever its parent renders.
    const getProps = () =>
      [MapView, MapSheet, DriverDetails].map((type) => screen.UNSAFE_getByType(type).props);
    const propsBefore = getProps();

    act(() => server.socket.emitFromServer('trip:position', CAR_POSITION));

    expect(screen.getByText('3 min')).toBeOnTheScreen();
    expect(getProps().map((props, index) => props === propsBefore[index])).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('assigned trip', () => {
  it('calls the driver through a tel: link', async () => {
    await renderTrip({ status: 'arriving' });
    await pressButton(t('common.call'));
    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${TEST_DRIVER.phone}`);
  });

  it.each([
    ['ነጭ', 'White'],
    ['Champagne', 'Champagne'],
  ])('shows the car colour %s to an English reader as %s', async (carColour, expected) => {
    await renderTrip({ status: 'arriving', driver: { ...TEST_DRIVER, carColour } });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the boarding PIN before the trip starts', async () => {
    await renderTrip({ status: 'arrived', withPin: true, pin: TEST_PIN });
    expect(screen.getByText(TEST_PIN)).toBeOnTheScreen();
  });

  it('cancels only after a confirmation', async () => {
    const server = await renderTrip({ status: 'arriving' });
    await pressButton(t('common.cancel'));
    expect(server.trips.get('trip-1')?.status).toBe('arriving');

    await pressButton(t('passenger.cancel.confirm'));
    await screen.findByText(t('passenger.home.whereTo'));
    expect(server.trips.get('trip-1')?.status).toBe('cancelled');
  });

  it('has no Cancel once it is in progress', async () => {
    await renderTrip({ status: 'in_progress' });
    expect(screen.queryByRole('button', { name: t('common.cancel') })).toBeNull();
  });

  it('switches between her own trip and one for someone else', async () => {
    const rider = { name: 'Almaz Kebede', phone: '+251911000111' };
    const trips = [buildTrip({ status: 'arriving' }), buildTrip({ id: 'trip-2', rider })];
    await renderApp(createPassengerServer({ trips }));
    await screen.findByText('Selam is on her way');

    await pressControl('radio', /For Almaz/);

    expect(screen.getByText(t('passenger.trip.searchingHint'))).toBeOnTheScreen();
  });
});

it.each([
  ['searching', 'driver_cancelled', 'passenger.trip.driverChanged.driver_cancelled'],
  ['searching', 'claim_lapsed', 'passenger.trip.driverChanged.claim_lapsed'],
  ['searching', 'operator', 'passenger.trip.driverChanged.operator'],
  ['cancelled', 'operator', 'passenger.trip.cancelled.operator'],
  ['cancelled', 'no_show', 'passenger.trip.cancelled.no_show'],
  ['completed', 'operator', 'passenger.trip.endedByOperator'],
] as const)('explains the status %s with the cause %s', async (status, statusCause, messageKey) => {
  await renderTrip({ status, statusCause });
  expect(screen.getByText(t(messageKey))).toBeOnTheScreen();
});

it('refuses a comment of 301 characters and keeps it', async () => {
  const server = await renderTrip({ status: 'completed' });
  const comment = 'ሀ'.repeat(301);
  await pressControl('radio', '4 stars');
  await fillField(t('trip.rating.comment'), comment);
  await pressButton(t('common.done'));

  expect(await screen.findByText(t('fields.too_long'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue(comment)).toBeOnTheScreen();
  expect(server.getRequestBodies('post', '/trips/trip-1/rating')).toEqual([]);
});
