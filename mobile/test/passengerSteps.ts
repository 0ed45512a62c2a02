import type { Favourite, PlaceSearchResult, Trip } from '@adey/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Marker, Polyline } from 'react-native-maps';
import { createFakeServer } from './fakeServer';
import { BOLE, buildUser, PIASSA } from './fixtures';
import { fillField, pressButton, t } from './renderApp';

const PIASSA_RESULT: PlaceSearchResult = {
  ...PIASSA,
  name: 'Piassa',
  nameAm: 'ፒያሳ',
  kind: 'neighbourhood',
  area: 'Arada',
  areaAm: 'አራዳ',
  inside: true,
  distanceKm: 5.86,
};

export const HOME_FAVOURITE: Favourite = {
  ...PIASSA,
  id: 'favourite-1',
  ownerId: 'passenger-1',
  label: 'Home',
  createdAt: '2027-01-01T00:00:00.000Z',
};

export function createPassengerServer({
  trips = [],
  favourites = [],
}: { trips?: Trip[]; favourites?: Favourite[] } = {}) {
  const server = createFakeServer({ user: buildUser(), trips });
  server.api.onGet('/favourites').reply(200, { items: favourites });
  server.api.onGet('/places/search').reply(200, { items: [PIASSA_RESULT] });
  server.api
    .onGet('/places/reverse')
    .reply(({ params }) => [200, { ...BOLE, ...params, inside: true }]);
  return server;
}

/** From the home map to the confirmation of a ride from Bole to Piassa. */
export async function choosePiassa() {
  await screen.findByText(BOLE.address);
  await pressButton(t('passenger.home.whereTo'));
  await fillField(t('trip.stops.destination'), 'piassa');
  await pressButton(/Neighbourhood/);
}

/** Emits the native event after which the map renders its children. */
export async function emitMapReady() {
  const map = await screen.findByTestId('map');
  await act(async () => void fireEvent(map, 'mapReady'));
}

export function getMarkerPosition(testID: string) {
  const marker = screen.UNSAFE_queryAllByType(Marker).find(({ props }) => props.testID === testID);
  return marker && [marker.props.coordinate.latitude, marker.props.coordinate.longitude];
}

export function getLinePositions(testID: string) {
  const line = screen.UNSAFE_queryAllByType(Polyline).find(({ props }) => props.testID === testID);
  return line?.props.coordinates.map(Object.values);
}
