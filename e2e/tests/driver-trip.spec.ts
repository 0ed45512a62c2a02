import { OFFER_TIMEOUT_MS, SECOND_MS } from '@adey/core';
import {
  acceptOffer,
  endTrip,
  enterPin,
  expectFareToCollect,
  getOfferSheet,
  getOnlineToggle,
  goOnline,
  markArrived,
  ratePassenger,
  startTrip,
} from '../steps/driver';
import { captureScreen, expect, getButton, offsetPosition, STOPS, t, test } from '../support';

const NEAR_PICKUP = offsetPosition(STOPS.bole, { northKm: 0.8, eastKm: -0.6 });

test('acceptance check 2: closest driver first', async ({ server, openApp }) => {
  const farPosition = offsetPosition(STOPS.bole, { northKm: 3 });
  const far = await openApp(await server.createDriver({ name: 'Meron Alemu' }), {
    position: farPosition,
  });
  const near = await openApp(await server.createDriver(), { position: NEAR_PICKUP });
  const passenger = await server.createPassenger();
  await goOnline(far.page);
  await goOnline(near.page);

  await passenger.requestTrip();
  await expect(getOfferSheet(near.page)).toContainText('Hana');
  await expect(getOfferSheet(far.page)).toBeHidden();

  await server.advanceClock(OFFER_TIMEOUT_MS / SECOND_MS);
  await expect(getOfferSheet(far.page)).toBeVisible();
  await expect(getOfferSheet(near.page)).toBeHidden();
  await captureScreen(far.page, 'driver-offer');
});

test('acceptance check 8: final fare', async ({ server, openApp }) => {
  const destination = {
    ...STOPS.piassa,
    ...offsetPosition(STOPS.bole, { northKm: 4.8, eastKm: -3.6 }),
  };
  const driver = await server.createDriver();
  const passenger = await server.createPassenger();
  const { page, moveTo } = await openApp(driver);
  await goOnline(page);
  const { id } = await passenger.requestTrip({ destination });
  await acceptOffer(page);
  await markArrived(page);
  await startTrip(page);
  await expect.poll(async () => (await driver.getTrip(id)).status).toBe('in_progress');
  await captureScreen(page, 'driver-in-progress');

  // Between two jumps of the clock the car sends too few fixes to show that it is moving.
  await page.addLocatorHandler(getButton(page, t('safety.check.yes')), (button) => button.click());
  await server.advanceClock(7 * 60);
  await moveTo(destination);
  await expect
    .poll(() => passenger.get(`/trips/${id}/position`))
    .toMatchObject({ position: { lat: expect.closeTo(destination.lat, 4) } });
  const { startedAt } = await driver.getTrip(id);
  const elapsedSeconds = ((await server.getTime()).getTime() - Date.parse(startedAt!)) / SECOND_MS;
  // Any duration from 13:30 to 14:29 is billed as 14 minutes.
  await server.advanceClock(Math.round(13 * 60 + 35 - elapsedSeconds));
  await endTrip(page);

  await expectFareToCollect(page, 168);
  await expect
    .poll(() => passenger.getTrip(id))
    .toMatchObject({ actualKm: 6, actualMin: 14, finalFare: 168 });
  await page.getByRole('radio', { name: t('common.rating.stars', { count: 4 }) }).click();
  await captureScreen(page, 'driver-summary');

  await ratePassenger(page, 5);
  await expect(page.getByRole('group', { name: t('driver.home.todayFares') })).toContainText('168');
  await captureScreen(page, 'driver-home');
});

test('a reload at each step of a trip returns to that step', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver();
  const { page } = await openApp(driver, { position: NEAR_PICKUP });
  await goOnline(page);
  await passenger.requestTrip({ note: 'Blue gate behind the pharmacy' });
  await driver.waitForOffer();
  // On a loaded machine, a reload can outlast the offer.
  await server.query(`update trip_offers set expires_at = expires_at + interval '2 minutes'`);

  await page.reload();
  await acceptOffer(page);
  await captureScreen(page, 'driver-to-pickup');
  for (const performStep of [markArrived, startTrip, endTrip]) {
    await page.reload();
    await performStep(page);
  }
  await page.reload();

  await expect(page.getByRole('heading', { name: t('driver.summary.collect') })).toBeVisible();
});

test('with reduced motion, Accept is reachable for two offers in a row', async ({
  server,
  openApp,
}) => {
  const firstPassenger = await server.createPassenger();
  const secondPassenger = await server.createPassenger({ name: 'Liya Girma' });
  const { page } = await openApp(await server.createDriver(), {
    context: { reducedMotion: 'reduce' },
  });
  const acceptButton = getButton(page, t('driver.offer.accept'));
  await goOnline(page);

  await firstPassenger.requestTrip();
  await expect(acceptButton).toBeInViewport({ ratio: 1 });
  await secondPassenger.requestTrip();
  await getButton(page, t('driver.offer.decline')).click();

  await expect(getOfferSheet(page)).toContainText('Liya');
  await expect(acceptButton).toBeInViewport({ ratio: 1 });
  await acceptOffer(page);
});

test('an offer closes the menu, which opens again afterwards', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(await server.createDriver());
  await goOnline(page);
  await getButton(page, t('common.menu')).click();

  await passenger.requestTrip();
  await getButton(page, t('driver.offer.decline')).click();
  await getButton(page, t('common.menu')).click();
  await getButton(page, t('driver.earnings.title')).click();

  await expect(page.getByText(t('driver.earnings.empty.title'))).toBeVisible();
});

test('in a short window, an offer scrolls to Accept', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(await server.createDriver());
  await goOnline(page);
  await page.setViewportSize({ width: 320, height: 320 });

  await passenger.requestTrip();
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
  await page.getByRole('timer').hover();
  await page.mouse.wheel(0, 500);

  await expect(getButton(page, t('driver.offer.accept'))).toBeInViewport({ ratio: 1 });
});

test('only the right boarding PIN starts the trip', async ({ server, openApp }) => {
  const driver = await server.createDriver();
  const passenger = await server.createPassenger();
  const { pin } = await server.createTrip({
    passenger,
    driver,
    status: 'arrived',
    booking: { withPin: true },
  });
  const { page } = await openApp(driver);

  await getButton(page, t('driver.trip.start')).click();
  await enterPin(page, pin === '1234' ? '4321' : '1234');
  await expect(page.getByText(t('refusals.wrong_pin'))).toBeVisible();
  await captureScreen(page, 'driver-pin');

  await enterPin(page, pin!);
  await expect(getButton(page, t('driver.trip.end'))).toBeVisible();
});

test('a no-show can be reported after five minutes of waiting', async ({ server, openApp }) => {
  const driver = await server.createDriver();
  const passenger = await server.createPassenger();
  const { id } = await server.createTrip({ passenger, driver, status: 'arrived' });
  const { page } = await openApp(driver);
  const noShowReason = page.getByRole('radio', { name: t('driver.cancel.reasons.no_show') });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'driver-waiting');

  await getButton(page, t('common.cancel')).click();
  await expect(noShowReason).toBeDisabled();
  await captureScreen(page, 'driver-cancel');
  await server.advanceClock(5 * 60);
  await noShowReason.click();
  await getButton(page, t('driver.cancel.confirm')).click();

  await expect(getOnlineToggle(page)).toBeVisible();
  expect(await passenger.getTrip(id)).toMatchObject({ status: 'cancelled', cancelledBy: 'driver' });
});

test('the toggle says when offers cannot reach her', async ({ server, openApp }) => {
  const { page, disconnect } = await openApp(await server.createDriver());
  await goOnline(page);

  await disconnect();

  await expect(page.getByText(t('driver.home.notReceiving.title'))).toBeVisible();
  await captureScreen(page, 'driver-not-receiving');
  await getButton(page, t('driver.battery.title')).click();
  await expect(page.getByText(t('driver.battery.tecno.brand'))).toBeVisible();
  await captureScreen(page, 'driver-battery');
});
