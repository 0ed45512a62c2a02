import { HOUR_MS } from '@adey/core';
import { createAudioPlayer } from 'expo-audio';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import { createFakeServer } from '../../test/fakeServer';
import { BOLE, buildOffer, buildTrip, buildUser } from '../../test/fixtures';
import {
  advanceSeconds,
  changeDeviceClock,
  flushPromises,
  launchApp,
  launchAs,
  setAppState,
} from '../../test/headlessApp';
import { openNavigation } from '../device/links';
import { i18n } from '../i18n';
import { acceptOffer, declineOffer, refreshOffer, useOfferStore } from './offerStore';
import { goOnline } from './presenceActions';
import { signOut } from './sessionStore';
import { cancelTrip, startPreOrder } from './tripActions';

function getOffer() {
  return useOfferStore.getState().offer;
}

function getNotifications() {
  return jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([request]) => request);
}

async function launchWithOffer() {
  const server = await launchAs('driver', { isOnline: true });
  server.sendOffer(buildOffer());
  return server;
}

describe('an offer', () => {
  it.each([6, -6])("lasts 15 s when the phone's clock is %d hours off", async (hours) => {
    const server = createFakeServer({ user: buildUser({ role: 'driver' }), isOnline: true });
    changeDeviceClock(server, hours * HOUR_MS);
    await launchApp(server);
    server.sendOffer(buildOffer({ expiresAt: server.getTimestamp(15_000) }));

    await advanceSeconds(14);
    expect(getOffer()).not.toBeNull();
    await advanceSeconds(1);
    expect(getOffer()).toBeNull();
  });

  it('does not show or ring when a stalled socket delivers it after its deadline', async () => {
    const server = await launchAs('driver', { isOnline: true });
    const offer = buildOffer();
    await advanceSeconds(16);
    server.socket.emitFromServer('offer', offer);

    expect(getOffer()).toBeNull();
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('comes back after a restart', async () => {
    await launchApp(await launchWithOffer());

    expect(getOffer()?.id).toBe('offer-1');
  });

  it('stays closed when the decline did not reach the server', async () => {
    const server = await launchWithOffer();
    server.api.onPost('/offers/offer-1/decline').networkError();
    await declineOffer('offer-1');
    await refreshOffer();

    expect(getOffer()).toBeNull();
  });

  it('stays open for another try when the accept did not reach the server', async () => {
    const server = await launchWithOffer();
    server.api.onPost('/offers/offer-1/accept').networkErrorOnce();

    await expect(acceptOffer('offer-1')).rejects.toMatchObject({ code: 'network_error' });
    expect(getOffer()).not.toBeNull();
  });

  it('rings and vibrates until it is answered', async () => {
    await launchWithOffer();
    const player = jest.mocked(createAudioPlayer).mock.results[0]!.value;
    expect(player).toMatchObject({ loop: true });
    expect(player.play).toHaveBeenCalled();
    expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);

    await acceptOffer('offer-1');
    expect(player.pause).toHaveBeenCalled();
    expect(Vibration.cancel).toHaveBeenCalled();
    expect(getNotifications()).toEqual([]);
  });
});

describe('in the background', () => {
  it("an offer raises a notification in the driver's language until it closes", async () => {
    const server = await launchAs('driver', { isOnline: true });
    await i18n.changeLanguage('am');
    await setAppState('background');
    server.sendOffer(buildOffer());
    await flushPromises();
    expect(getNotifications()).toMatchObject([
      {
        content: { title: 'አዲስ የጉዞ ጥያቄ', body: expect.stringContaining(BOLE.addressAm) },
        trigger: { channelId: 'offers' },
      },
    ]);

    server.socket.emitFromServer('offer:closed', { id: 'offer-1' });
    await flushPromises();
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('offer-1');
  });

  it("the car's arrival notifies the passenger once, with the plate", async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
    await setAppState('background');
    const arrivedTrip = server.publishTrip(buildTrip({ status: 'arrived' }));
    server.socket.emitFromServer('trip', arrivedTrip);
    await flushPromises();

    expect(getNotifications()).toMatchObject([
      { content: { title: 'Your driver has arrived', body: 'Check the plate: 3-AA-B12345' } },
    ]);
  });

  it("a passenger's cancel notifies the driver", async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'arriving' })] });
    await setAppState('background');
    server.publishTrip(buildTrip({ status: 'cancelled', cancelledBy: 'passenger' }));
    await flushPromises();

    expect(getNotifications()).toMatchObject([{ content: { title: 'The trip was cancelled' } }]);
  });
});

it("the car's arrival chimes and vibrates in the open app", async () => {
  const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
  server.publishTrip(buildTrip({ status: 'arrived' }));

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it('going online asks for notifications, which Android reports as denied before asking', async () => {
  const permission = { status: 'denied', granted: false, canAskAgain: true };
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce(permission as Notifications.NotificationPermissionsStatus);
  await launchAs('driver');
  await goOnline();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

it("Navigate opens the phone's maps app", async () => {
  await openNavigation(BOLE);

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === 'android'
      ? 'geo:8.9961,38.7899?q=8.9961,38.7899'
      : 'maps://?daddr=8.9961,38.7899&dirflg=d',
  );
});

describe('a claimed pre-order', () => {
  function launchWithClaim(leadMs: number) {
    const scheduledFor = new Date(Date.now() + leadMs).toISOString();
    const trip = buildTrip({ status: 'assigned', claimed: true, scheduledFor });
    return launchAs('driver', { trips: [trip] });
  }

  /** The delays of the notifications scheduled since they were last all cancelled. */
  function getReminderDelaysInMinutes() {
    const { mock: cancel } = jest.mocked(Notifications.cancelAllScheduledNotificationsAsync);
    const { mock: schedule } = jest.mocked(Notifications.scheduleNotificationAsync);
    return getNotifications()
      .filter(
        (_, index) => schedule.invocationCallOrder[index]! > cancel.invocationCallOrder.at(-1)!,
      )
      .map(({ trigger }) => (trigger as Notifications.TimeIntervalTriggerInput).seconds / 60);
  }

  it('sets reminders 60 and 35 minutes before the pickup', async () => {
    await launchWithClaim(2 * HOUR_MS);

    expect(getReminderDelaysInMinutes()).toEqual([60, 85]);
  });

  it('sets no reminder whose time has passed', async () => {
    await launchWithClaim(0.75 * HOUR_MS);

    expect(getReminderDelaysInMinutes()).toEqual([10]);
  });

  it.each([
    ['On my way', () => startPreOrder('trip-1')],
    ['dropping it', () => cancelTrip('trip-1')],
    ['signing out', signOut],
  ])('loses its reminders after %s', async (_name, runAction) => {
    await launchWithClaim(0.75 * HOUR_MS);
    await runAction();
    await flushPromises();

    expect(getReminderDelaysInMinutes()).toEqual([]);
  });
});
