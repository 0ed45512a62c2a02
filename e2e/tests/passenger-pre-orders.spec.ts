import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  getButton,
  LANGUAGE,
  offsetPosition,
  STOPS,
  t,
  test,
} from '../support';
import { chooseDestination, getLatestTrip, getRequestButton } from '../steps/passenger';

// The server's clock starts at 10:00 in Addis on 2027-03-10.
const NOON_IN_ADDIS = '2027-03-10T09:00:00.000Z';

async function schedulePickup(page: Page, addisWallTime: string) {
  await page.getByRole('radio', { name: t('passenger.booking.schedule') }).click();
  await page.getByLabel(t('time.pickupTimeInAddis')).fill(addisWallTime);
}

test('acceptance check 6: pre-order window', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger);
  await chooseDestination(page);

  await schedulePickup(page, '2027-03-10T10:10');
  await expect(page.getByRole('alert')).toHaveText(t('refusals.pre_order_too_soon'));
  await expect(getRequestButton(page)).toBeDisabled();
  await captureScreen(page, 'passenger-schedule-error');

  await schedulePickup(page, '2027-03-10T12:00');
  await captureScreen(page, 'passenger-schedule');
  await getRequestButton(page).click();

  await expect(page.getByRole('heading', { name: t('passenger.bookings.title') })).toBeVisible();
  await expect(
    page.getByText({ en: 'Today, 10 Mar · 12:00', am: 'ዛሬ፣ መጋቢት 1 · ቀን 6:00' }[LANGUAGE]).last(),
  ).toBeVisible();
  expect(await getLatestTrip(passenger)).toMatchObject({
    status: 'scheduled',
    scheduledFor: NOON_IN_ADDIS,
  });
  await captureScreen(page, 'passenger-bookings-upcoming');
});

test('acceptance check 7: scheduled matching', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver({
    position: offsetPosition(STOPS.bole, { northKm: 1 }),
  });
  const trip = await passenger.requestTrip({ scheduledFor: NOON_IN_ADDIS });
  const { page } = await openApp(passenger);
  await expect(page.getByText(t('passenger.bookings.unclaimed'))).toBeVisible();
  await captureScreen(page, 'passenger-home-upcoming');

  await server.advanceClock(100 * 60);
  expect((await passenger.getTrip(trip.id)).status).toBe('scheduled');
  await server.advanceClock(5 * 60);

  expect((await driver.waitForOffer()).tripId).toBe(trip.id);
  await expect(page.getByText(t('passenger.trip.searchingHint'))).toBeVisible();
  expect((await passenger.getTrip(trip.id)).status).toBe('searching');
});

for (const [addisWallTime, scheduledFor] of [
  ['2027-03-10T19:00', '2027-03-10T16:00:00.000Z'],
  ['2027-03-11T00:30', '2027-03-10T21:30:00.000Z'],
] as const) {
  test(`a device in New York books ${addisWallTime} in Addis time`, async ({ server, openApp }) => {
    const passenger = await server.createPassenger();
    const { page } = await openApp(passenger, { context: { timezoneId: 'America/New_York' } });
    await chooseDestination(page);

    await schedulePickup(page, addisWallTime);
    await getRequestButton(page).click();

    await expect(page.getByText(t('trip.status.scheduled'))).toBeVisible();
    await expect(page.getByText(addisWallTime.slice(-5)).last()).toBeVisible();
    expect((await getLatestTrip(passenger)).scheduledFor).toBe(scheduledFor);
  });
}

test('cancelling within the hour warns that it is late', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver({ position: STOPS.bole });
  const trip = await passenger.requestTrip({ scheduledFor: '2027-03-10T07:50:00.000Z' });
  await driver.post(`/trips/${trip.id}/claim`);
  const { page } = await openApp(passenger, { path: 'bookings' });
  await expect(page.getByText('Selam Tadesse')).toBeVisible();
  await captureScreen(page, 'passenger-bookings-claimed');

  await getButton(page, t('common.cancel')).click();
  await expect(page.getByText(t('passenger.cancel.late'))).toBeVisible();
  await captureScreen(page, 'passenger-late-cancel');
  await getButton(page, t('passenger.cancel.confirm')).click();

  await expect(page.getByText(t('trip.status.cancelled'), { exact: true })).toBeVisible();
  expect((await passenger.getTrip(trip.id)).lateCancel).toBe(true);
});
