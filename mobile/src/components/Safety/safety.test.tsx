import type { Role, Trip } from '@adey/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';
import { Share } from 'react-native';
import { createFakeServer, type FakeServer } from '../../../test/fakeServer';
import { BOLE, buildTrip, buildUser, TEST_DRIVER } from '../../../test/fixtures';
import { fillField, pressButton, pressControl, renderApp, t } from '../../../test/renderApp';
import { SOS_ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../hooks/useSos';
import { SOS_HOLD_MS } from './SosButton';

const CONTACT = { id: 'contact-1', name: 'Almaz', phone: '+251933445566', language: 'am' };
const DESK_PHONE = '+251911000000';
const OPEN_SOS = { id: 'sos-1', kind: 'sos', status: 'open', notifiedContactCount: 1 };

let server: FakeServer;
let trip: Trip;

async function renderRide(role: Role = 'passenger') {
  trip = buildTrip({ status: 'in_progress' });
  server = createFakeServer({ user: buildUser({ role }), trips: [trip] });
  server.api.onGet('/trusted-contacts').reply(200, { items: [CONTACT] });
  server.api.onPost('/incidents').reply(201, OPEN_SOS);
  await renderApp(server);
  await screen.findByRole('button', { name: t('safety.messages.open') });
}

async function renderSafetySheet(role?: Role) {
  await renderRide(role);
  await pressButton(t('safety.title'));
  await screen.findByText(CONTACT.name);
}

async function holdSosButton(durationMs = SOS_HOLD_MS) {
  const button = screen.getByRole('button', { name: t('safety.sos.hold') });
  jest.useFakeTimers();
  fireEvent(button, 'pressIn');
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  fireEvent(button, 'pressOut');
  await act(() => jest.advanceTimersByTimeAsync(SOS_ACKNOWLEDGEMENT_TIMEOUT_MS));
  jest.useRealTimers();
}

describe('SOS', () => {
  it.each(['passenger', 'driver'] as const)(
    'of a %s carries her trip and position',
    async (role) => {
      await renderSafetySheet(role);
      await holdSosButton();
      expect(server.getRequestBodies('post', '/incidents')).toMatchObject([
        { kind: 'sos', tripId: trip.id, lat: BOLE.lat, lng: BOLE.lng },
      ]);
    },
  );

  it('is confirmed by haptics alone, with no sound or SMS composer', async () => {
    await renderSafetySheet();
    await holdSosButton();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    expect(createAudioPlayer).not.toHaveBeenCalled();
    expect(SMS.sendSMSAsync).not.toHaveBeenCalled();
  });

  it('is not sent when the button is released early', async () => {
    await renderSafetySheet();
    await holdSosButton(SOS_HOLD_MS - 1);
    expect(server.getRequestBodies('post', '/incidents')).toEqual([]);
  });

  it("is sent by a screen reader's activation", async () => {
    await renderSafetySheet();
    const button = screen.getByRole('button', { name: t('safety.sos.hold') });
    await act(async () =>
      fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
    );
    await waitFor(() => expect(server.getRequestBodies('post', '/incidents')).toHaveLength(1));
  });

  it('opens the SMS composer with plate and coordinates when there is no data', async () => {
    await renderSafetySheet();
    await act(async () => server.setReachable(false));
    await holdSosButton();
    expect(SMS.sendSMSAsync).toHaveBeenCalledWith(
      [CONTACT.phone, DESK_PHONE],
      `SOS: Hana Bekele needs help. Adey car, plate ${TEST_DRIVER.plate}. Position: ${BOLE.lat.toFixed(5)}, ${BOLE.lng.toFixed(5)}`,
    );
  });

  it('opens the SMS composer when the request stalls', async () => {
    await renderSafetySheet();
    server.api.onPost('/incidents').reply(() => new Promise(() => {}));
    await holdSosButton();
    expect(SMS.sendSMSAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the safety sheet', () => {
  it("dials the numbers from the server's settings", async () => {
    await renderSafetySheet();
    await pressButton('Police 991');
    await pressButton('Ambulance 907');
    await pressButton(t('safety.calls.desk'));
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
      ['tel:991'],
      ['tel:907'],
      [`tel:${DESK_PHONE}`],
    ]);
  });

  it("passes the trip's link to the system share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const url = 'https://adey.test/follow/abc';
    await renderSafetySheet('driver');
    server.api.onPost(`/trips/${trip.id}/share`).reply(201, { url });

    await pressButton(new RegExp(t('safety.share.summary')));
    await pressButton(t('safety.share.send'));

    await waitFor(() =>
      expect(share).toHaveBeenCalledWith({ message: `Follow my Adey trip: ${url}` }),
    );
  });

  it('blocks the other party only after a confirmation', async () => {
    await renderSafetySheet();
    const blockPath = `/trips/${trip.id}/block`;
    server.api.onPost(blockPath).reply(204);

    await pressButton(new RegExp(t('safety.report.summary')));
    await pressButton(t('safety.block.driver'));
    expect(server.getRequestBodies('post', blockPath)).toEqual([]);
    await pressButton(t('safety.block.confirm'));

    expect(await screen.findByText(t('safety.block.done'))).toBeVisible();
  });

  it('keeps the text of a report that failed to send', async () => {
    await renderSafetySheet();
    server.api.onPost('/incidents').networkError();

    await pressButton(new RegExp(t('safety.report.summary')));
    await pressControl('radio', t('safety.report.categories.lost_property'));
    await fillField(t('safety.report.details'), 'A blue umbrella');
    await pressButton(t('safety.report.submit'));

    await screen.findByText(t('refusals.network_error'));
    expect(screen.getByDisplayValue('A blue umbrella')).toBeVisible();
  });
});

describe('a typed message', () => {
  it('is retried with the same id after a failure', async () => {
    await renderRide();
    const path = `/trips/${trip.id}/messages`;
    server.api.onPost(path).networkError();
    await pressButton(t('safety.messages.open'));
    await fillField(t('safety.messages.write'), 'Blue gate');

    await pressButton(t('safety.messages.send'));
    await screen.findByText(t('refusals.network_error'));
    server.api.onPost(path).reply(201, {});
    await pressButton(t('safety.messages.send'));
    await waitFor(() => expect(screen.queryByDisplayValue('Blue gate')).not.toBeOnTheScreen());

    const [firstRequest, secondRequest] = server.getRequestBodies('post', path);
    expect(secondRequest).toEqual({ id: firstRequest.id, text: 'Blue gate' });
  });
});
