import {
  addMs,
  MINUTE_MS,
  type DeskOverview,
  type Fleet,
  type OperatorTripDetail,
  type Trip,
} from '@adey/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Marker } from 'react-native-maps';
import { createFakeServer } from '../../../test/fakeServer';
import { BOLE, buildTrip, buildUser, PIASSA, TEST_DRIVER } from '../../../test/fixtures';
import { fillField, pressButton, pressDialogButton, renderApp, t } from '../../../test/renderApp';

const ROUTE_PATTERN = /Bole Medhanealem → Piassa/;
const FLEET: Fleet = {
  freeCount: 2,
  busyCount: 1,
  free: [
    [9, 38.7],
    [9.01, 38.75],
  ],
  busy: [[9.02, 38.8]],
};
const OVERVIEW: DeskOverview = {
  searchingCount: 0,
  today: { medianWaitSeconds: 240, servedShare: 0.96 },
  alerts: [],
};

function buildOperatorTrip(overrides: Partial<Trip>): OperatorTripDetail {
  const trip = buildTrip(overrides);
  return {
    ...trip,
    bookerName: 'Hana Bekele',
    statusChangedAt: trip.createdAt,
    offerCount: 0,
    reviewFlag: null,
    offers: [],
    transitions: [],
    ratings: [],
    track: [],
    carPosition: null,
  };
}

function createDeskServer(trip = buildOperatorTrip({ status: 'arriving', version: 3 })) {
  const server = createFakeServer({ user: buildUser({ role: 'operator', name: 'Meron Alemu' }) });
  for (const list of ['incidents', 'applications', 'audit-log']) {
    server.api.onGet(`/operator/${list}`).reply(200, { items: [] });
  }
  server.api.onGet('/operator/fleet').reply(200, FLEET);
  server.api.onGet('/operator/overview').reply(200, OVERVIEW);
  server.api.onGet('/operator/trips').reply(200, { items: [trip] });
  server.api.onGet(/^\/operator\/trips\/./).reply(200, trip);
  return server;
}

function getLastPostBody(server: ReturnType<typeof createDeskServer>) {
  return JSON.parse(server.api.history.post.at(-1)!.data);
}

describe('the desk on a phone', () => {
  it('shows a trip as a card, with no table header', async () => {
    await renderApp(createDeskServer());

    expect(await screen.findByRole('button', { name: ROUTE_PATTERN })).toHaveTextContent(
      /Hana Bekele · Selam Tesfaye/,
    );
    expect(screen.queryByText(t('operator.labels.from'))).toBeNull();
  });

  it('opens a page from the drawer', async () => {
    await renderApp(createDeskServer());
    expect(screen.queryByText(t('operator.pages.Applications'))).toBeNull();

    await pressButton(t('common.menu'));
    await pressButton(t('operator.pages.Applications'));

    expect(await screen.findByText(t('operator.applications.empty'))).toBeOnTheScreen();
  });

  it('draws each car on the native map', async () => {
    await renderApp(createDeskServer());
    await screen.findByText('2');

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(
      screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props.coordinate.latitude),
    ).toEqual([9, 9.01, 9.02]);
  });

  it('shows a new alert after a socket event', async () => {
    const server = createDeskServer();
    await renderApp(server);
    await screen.findByText(t('operator.live.allClear'));
    const scheduledFor = addMs(new Date(), 52 * MINUTE_MS).toISOString();
    const alerts = [
      {
        kind: 'pre_order_unclaimed',
        trip: buildOperatorTrip({ status: 'scheduled', scheduledFor }),
      },
    ];
    server.api.onGet('/operator/overview').reply(200, { ...OVERVIEW, alerts });

    await act(async () => server.socket.emitFromServer('desk:changed', { topics: ['trips'] }));

    expect(await screen.findByText(t('operator.live.preOrderUnclaimed'))).toBeOnTheScreen();
  });

  it('loads a failed list on Try again', async () => {
    const server = createDeskServer();
    server.api.onGet('/operator/drivers').reply(500, { code: 'internal_error', message: '' });
    await renderApp(server, { path: 'drivers' });
    await screen.findByText(t('common.loadFailed'));
    server.api.onGet('/operator/drivers').reply(200, { items: [] });

    await pressButton(t('common.retry'));

    expect(await screen.findByText(t('operator.people.empty'))).toBeOnTheScreen();
  });

  it("dials a trip's driver", async () => {
    await renderApp(createDeskServer(), { path: 'trips/trip-1' });

    await pressButton(t('operator.callPerson', { name: TEST_DRIVER.name }));

    expect(openURL).toHaveBeenCalledWith(`tel:${TEST_DRIVER.phone}`);
  });

  it('keeps the typed reason when another operator acted first', async () => {
    const server = createDeskServer();
    server.api
      .onPost('/operator/trips/trip-1/cancel')
      .reply(409, { code: 'trip_changed', message: '' });
    await renderApp(server, { path: 'trips/trip-1' });

    await pressButton(t('operator.corrections.cancel.label'));
    await fillField(t('operator.reason'), 'Booked twice');
    await pressDialogButton(t('operator.corrections.cancel.label'));

    expect(await screen.findByText(t('refusals.trip_changed'))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Booked twice')).toBeOnTheScreen();
    expect(getLastPostBody(server)).toEqual({ reason: 'Booked twice', version: 3 });
  });

  it('retries a failed booking with the same trip id', async () => {
    const server = createDeskServer();
    server.api.onGet('/operator/callers').reply(200, { name: 'Almaz', stops: [BOLE, PIASSA] });
    server.api.onPost('/operator/trips').timeout();
    await renderApp(server, { path: 'book' });
    await fillField(t('operator.booking.phone'), '0911 22 33 44');
    await pressButton(BOLE.address);
    fireEvent(screen.getByLabelText(t('operator.booking.destination')), 'focus');
    await pressButton(PIASSA.address);
    await pressButton(t('operator.booking.submit'));
    await screen.findByText(t('refusals.timeout'));
    const firstRequest = getLastPostBody(server);
    server.api.onPost('/operator/trips').reply(201, buildTrip());

    await pressButton(t('operator.booking.submit'));

    await screen.findByText(t('operator.trip.timeline'));
    expect(firstRequest).toMatchObject({ id: expect.any(String), rider: { name: 'Almaz' } });
    expect(getLastPostBody(server)).toEqual(firstRequest);
  });
});
