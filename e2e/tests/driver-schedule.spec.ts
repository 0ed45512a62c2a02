import { addMs, HOUR_MS } from '@adey/core';
import {
  captureScreen,
  expect,
  getButton,
  START_TIME,
  STOPS,
  t,
  test,
  type TestServer,
} from '../support';

async function createPreOrder(server: TestServer) {
  const driver = await server.createDriver({ position: STOPS.megenagna });
  const passenger = await server.createPassenger();
  const trip = await passenger.requestTrip({
    scheduledFor: addMs(START_TIME, 2 * HOUR_MS).toISOString(),
  });
  return { driver, passenger, trip };
}

test('a driver claims a pre-order and sets off within its last hour', async ({
  server,
  openApp,
}) => {
  const { driver, passenger, trip } = await createPreOrder(server);
  const { page } = await openApp(driver, { position: STOPS.megenagna });
  const onMyWayButton = getButton(page, t('driver.schedule.onMyWay'));

  await page.getByRole('button', { name: t('driver.home.nearbyPreOrders', { count: 1 }) }).click();
  await expect(getButton(page, t('driver.preOrders.claim'))).toBeVisible();
  await captureScreen(page, 'driver-scheduled-offers');
  await getButton(page, t('driver.preOrders.claim')).click();
  await expect(getButton(page, t('driver.schedule.drop'))).toBeVisible();
  await expect(onMyWayButton).toBeHidden();

  await server.advanceClock(60 * 60);
  await expect(onMyWayButton).toBeVisible();
  await captureScreen(page, 'driver-schedule');
  await onMyWayButton.click();

  await expect(getButton(page, t('driver.trip.arrived'))).toBeInViewport();
  expect((await passenger.getTrip(trip.id)).status).toBe('arriving');
});

test('a driver is told when her claim lapses', async ({ server, openApp }) => {
  const { driver, trip } = await createPreOrder(server);
  await driver.post(`/trips/${trip.id}/claim`);
  const { page } = await openApp(driver);
  await expect(getButton(page, t('driver.schedule.title'))).toBeVisible();
  await captureScreen(page, 'driver-home-claim');

  await server.advanceClock(105 * 60);

  await expect(page.getByText(t('driver.notices.claim_lapsed.message'))).toBeVisible();
  await captureScreen(page, 'driver-claim-lapsed');
});

test('a driver is told when the passenger cancels a claimed pre-order', async ({
  server,
  openApp,
}) => {
  const { driver, passenger, trip } = await createPreOrder(server);
  await driver.post(`/trips/${trip.id}/claim`);
  const { page } = await openApp(driver, { path: 'schedule' });
  await expect(getButton(page, t('driver.schedule.drop'))).toBeVisible();

  await passenger.setTripStatus(trip.id, 'cancelled');

  await expect(page.getByText(t('driver.cancelled.byPassenger'))).toBeInViewport();
  await captureScreen(page, 'driver-cancelled');
});
