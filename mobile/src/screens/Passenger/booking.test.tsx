import { HOUR_MS } from '@adey/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { returnToForeground } from '../../../test/appState';
import { BOLE, buildTrip, PIASSA } from '../../../test/fixtures';
import { choosePiassa, createPassengerServer, HOME_FAVOURITE } from '../../../test/passengerSteps';
import { fillField, pressButton, pressControl, renderApp, t } from '../../../test/renderApp';
import { checkConnection } from '../../store/connectionStore';

/** Wednesday 10:00 in Addis. */
const SERVER_TIME = '2027-03-10T07:00:00.000Z';

async function renderConfirmation() {
  const server = createPassengerServer();
  server.clockOffsetMs = Date.parse(SERVER_TIME) - Date.now();
  await renderApp(server);
  await choosePiassa();
  return server;
}

async function requestTrip(server) {
  const requestCount = server.getRequestBodies('post', '/trips').length;
  await pressButton(t('passenger.booking.request'));
  await waitFor(() =>
    expect(server.getRequestBodies('post', '/trips')).toHaveLength(requestCount + 1),
  );
  return server.getRequestBodies('post', '/trips').at(-1);
}

describe('place search', () => {
  it('shows the kind, area and distance of a result', async () => {
    await renderApp(createPassengerServer());
    await pressButton(t('passenger.home.whereTo'));
    await fillField(t('trip.stops.destination'), 'piassa');
    expect(await screen.findByText('Neighbourhood · Arada · 5.9 km')).toBeOnTheScreen();
  });

  it('lists each recent destination once', async () => {
    const trips = ['trip-1', 'trip-2'].map((id) => buildTrip({ id, status: 'completed' }));
    await renderApp(createPassengerServer({ trips }));
    await pressButton(t('passenger.home.whereTo'));
    expect(await screen.findAllByRole('button', { name: PIASSA.address })).toHaveLength(1);
  });

  it('asks for the pickup when the location is refused', async () => {
    const server = createPassengerServer({ favourites: [HOME_FAVOURITE] });
    server.location.permission = 'denied';
    await renderApp(server);
    await pressButton(HOME_FAVOURITE.label);
    expect(screen.getByText(t('passenger.search.locationDenied'))).toBeOnTheScreen();
  });

  it('asks for the pickup when the last fix is an hour old', async () => {
    const server = createPassengerServer();
    server.location.maxFixAgeMs = HOUR_MS / 2;
    await renderApp(server);
    await screen.findByText(BOLE.address);

    server.location.fix = null;
    server.clockOffsetMs += HOUR_MS;
    await act(checkConnection);
    await returnToForeground();

    expect(await screen.findByText(t('passenger.home.enterPickup'))).toBeOnTheScreen();
  });

  it('disables Request for a destination at the pickup', async () => {
    await renderApp(createPassengerServer({ favourites: [{ ...HOME_FAVOURITE, ...BOLE }] }));
    await screen.findByText(BOLE.address);
    await pressButton(HOME_FAVOURITE.label);

    expect(screen.getByText(t('passenger.booking.sameStops'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: t('passenger.booking.request') })).toBeDisabled();
  });

  it('books the point under the map pin', async () => {
    const server = await renderConfirmation();
    await pressButton(/^Destination/);
    await pressButton(t('passenger.search.pickOnMap'));
    act(() =>
      screen
        .UNSAFE_getByType(MapView)
        .props.onRegionChangeComplete({ latitude: 9.02, longitude: 38.8 }),
    );
    await pressButton(t('passenger.pin.confirm'));

    expect((await requestTrip(server)).destination).toMatchObject({ lat: 9.02, lng: 38.8 });
  });
});

describe('native pickup time picker', () => {
  const pickupTime = new Date('2027-03-11T16:00:00.000Z');

  async function openPicker() {
    await pressControl('radio', t('passenger.booking.schedule'));
    await pressButton(/Ethiopian time/);
  }

  function getOpenPickerProps() {
    return Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.getByTestId('pickup-time-picker').props;
  }

  async function pickTime(time: Date) {
    if (Platform.OS === 'android') {
      for (const mode of ['date', 'time']) {
        expect(getOpenPickerProps().mode).toBe(mode);
        act(() => getOpenPickerProps().onValueChange({}, time));
      }
    } else {
      fireEvent(screen.getByTestId('pickup-time-picker'), 'valueChange', {}, time);
      await pressButton(t('common.done'));
    }
  }

  it('opens in the Addis time zone', async () => {
    await renderConfirmation();
    await openPicker();
    expect(getOpenPickerProps().timeZoneName).toBe('Africa/Addis_Ababa');
  });

  it('shows the picked time with its day, both clocks and the remaining time', async () => {
    await renderConfirmation();
    await openPicker();
    await pickTime(pickupTime);

    expect(screen.getByText('Tomorrow, 11 Mar · 19:00')).toBeOnTheScreen();
    expect(screen.getByText(/^1:00 evening, Ethiopian time · in 1 day \d h$/)).toBeOnTheScreen();
  });

  it('books a time that is picked after the sheet re-rendered', async () => {
    const server = await renderConfirmation();
    await openPicker();
    await act(async () => void server.publishTrip(buildTrip({ status: 'scheduled' })));
    await pickTime(pickupTime);

    expect((await requestTrip(server)).scheduledFor).toBe(pickupTime.toISOString());
  });
});

describe('options', () => {
  it('sends the note for the driver', async () => {
    const server = await renderConfirmation();
    await pressButton(t('passenger.booking.addNote'));
    await fillField(t('passenger.booking.noteLabel'), ' blue gate\nbehind the pharmacy ');
    await pressButton(t('common.save'));

    expect((await requestTrip(server)).note).toBe('blue gate behind the pharmacy');
  });

  it("refuses a rider's invalid phone number", async () => {
    await renderConfirmation();
    await pressButton(t('passenger.booking.rider'));
    await fillField(t('passenger.booking.riderName'), 'Almaz');
    await fillField(t('passenger.booking.riderPhone'), '0811 23 45 67');
    await pressButton(t('common.save'));

    expect(await screen.findByText(t('fields.invalid_phone'))).toBeOnTheScreen();
  });

  it('remembers the boarding PIN choice for the next booking', async () => {
    const server = await renderConfirmation();
    await pressControl('switch', t('passenger.booking.pin'));
    await requestTrip(server);
    await pressButton(t('common.cancel'));
    await screen.findByText(t('passenger.home.whereTo'));

    await renderApp(server);
    await choosePiassa();

    expect((await requestTrip(server)).withPin).toBe(true);
  });
});

if (Platform.OS === 'android') {
  it("closes one sheet for each press of Android's Back button", async () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await renderConfirmation();
    await pressButton(/^Pickup/);

    await pressBack();
    expect(screen.getByText(t('passenger.booking.request'))).toBeOnTheScreen();
    await pressBack();
    expect(screen.getByText(t('passenger.home.whereTo'))).toBeOnTheScreen();
  });
}

describe('stored booking', () => {
  it('returns to the confirmation after a restart', async () => {
    await renderApp(await renderConfirmation());
    expect(await screen.findByRole('button', { name: 'Destination: Piassa' })).toBeOnTheScreen();
  });

  it('is discarded by a restart more than an hour later', async () => {
    const server = await renderConfirmation();
    server.clockOffsetMs += 2 * HOUR_MS;
    await act(checkConnection);
    await renderApp(server);
    expect(await screen.findByText(t('passenger.home.whereTo'))).toBeOnTheScreen();
  });
});

describe('failed request', () => {
  async function failFirstRequest() {
    const server = await renderConfirmation();
    server.api.onPost('/trips').timeoutOnce();
    const { id } = await requestTrip(server);
    await screen.findByText(t('refusals.timeout'));
    return { server, tripId: id };
  }

  it('is retried with the same trip id', async () => {
    const { server, tripId } = await failFirstRequest();
    expect((await requestTrip(server)).id).toBe(tripId);
  });

  it('gets a new trip id once the booking changes', async () => {
    const { server, tripId } = await failFirstRequest();
    await pressControl('switch', t('passenger.booking.pin'));
    expect((await requestTrip(server)).id).not.toBe(tripId);
  });

  it('shows the trip when only the response was lost', async () => {
    const { server, tripId } = await failFirstRequest();
    await act(async () => void server.publishTrip(buildTrip({ id: tripId })));
    expect(await screen.findByText(t('passenger.trip.searchingHint'))).toBeOnTheScreen();
  });
});

describe('no driver', () => {
  const trip = buildTrip({ status: 'no_driver', note: 'blue gate' });

  async function renderNoDriver() {
    const server = createPassengerServer({ trips: [buildTrip()] });
    await renderApp(server);
    await screen.findByText(t('passenger.trip.searchingHint'));
    await act(async () => void server.publishTrip(trip));
    return server;
  }

  it('Try again requests the same ride as a new trip', async () => {
    const server = await renderNoDriver();
    await pressButton(t('common.retry'));
    await screen.findByText(t('passenger.trip.searchingHint'));

    const [request] = server.getRequestBodies('post', '/trips');
    expect(request).toMatchObject({
      pickup: { lat: BOLE.lat },
      destination: { lat: PIASSA.lat },
      note: 'blue gate',
    });
    expect(request.id).not.toBe(trip.id);
  });

  it('Schedule instead opens the confirmation with a valid pickup time', async () => {
    const server = await renderNoDriver();
    await pressButton(t('passenger.trip.scheduleInstead'));
    expect((await requestTrip(server)).scheduledFor).toEqual(expect.any(String));
  });
});
