import { SECOND_MS, type LatLng, type Page as ItemPage, type TripPoint } from '@adey/core';
import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  offsetPosition,
  STOPS,
  t,
  test,
  type AppWindow,
  type OpenApp,
  type TestServer,
} from '../support';

const STEP_SECONDS = 20;
const STEP_KM = 0.15;
/** Two minutes and 0.9 km: three steps north, then three steps west. */
const ROUTE = [1, 2, 3, 4, 5, 6].map((step) => {
  const { lat, lng } = offsetPosition(STOPS.bole, {
    northKm: Math.min(step, 3) * STEP_KM,
    eastKm: -Math.max(step - 3, 0) * STEP_KM,
  });
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
});

function getOfflineBanner(page: Page) {
  return page.getByText(t('common.connection.offline'));
}

async function waitForStoredText(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}

async function countTrackVertices(page: Page) {
  const paths = await page
    .getByTestId('track-line')
    .evaluateAll((lines) => lines.map((line) => line.getAttribute('d')));
  return paths.join().match(/[ML]/g)?.length ?? 0;
}

async function startTripInWindow(server: TestServer, openApp: OpenApp) {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver();
  const trip = await server.createTrip({ passenger, driver, status: 'arrived' });
  const driverWindow = await openApp(driver);
  // A disconnected app cannot follow the server's clock, so the test moves the browser's too.
  await driverWindow.page.clock.install();
  await driverWindow.page.reload();
  await expect(driverWindow.page.getByTestId('car-marker')).toBeAttached();
  await driverWindow.page.getByRole('button', { name: t('driver.trip.start') }).click();
  await expect.poll(async () => (await passenger.getTrip(trip.id)).status).toBe('in_progress');
  return { passenger, driverWindow, tripId: trip.id };
}

async function advanceBothClocks(server: TestServer, { page }: AppWindow, seconds: number) {
  await server.advanceClock(seconds);
  await page.clock.fastForward(seconds * SECOND_MS);
}

async function driveOffline(server: TestServer, driverWindow: AppWindow, route: LatLng[]) {
  for (const { lat, lng } of route) {
    await advanceBothClocks(server, driverWindow, STEP_SECONDS);
    await driverWindow.moveTo({ lat, lng });
    await waitForStoredText(driverWindow.page, `"lat":${lat},"lng":${lng}`);
  }
}

test('acceptance check 11: offline during a trip', async ({ server, openApp }) => {
  const { passenger, driverWindow, tripId } = await startTripInWindow(server, openApp);
  const { page: passengerPage } = await openApp(passenger);
  const { page } = driverWindow;
  await expect(passengerPage.getByTestId('car-marker')).toBeVisible();

  await driverWindow.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await driveOffline(server, driverWindow, ROUTE.slice(0, 3));
  await page.reload();
  await expect(page.getByRole('button', { name: t('driver.trip.end') })).toBeVisible();
  await expect(page.getByTestId('car-marker')).toBeAttached();
  await driveOffline(server, driverWindow, ROUTE.slice(3));
  await captureScreen(page, 'offline-driver-trip');
  expect(await countTrackVertices(passengerPage)).toBeLessThanOrEqual(2);

  await driverWindow.reconnect();
  await expect(getOfflineBanner(page)).toBeHidden();
  // The corner of the route was recorded before the reload.
  await expect.poll(() => countTrackVertices(passengerPage)).toBeGreaterThan(2);
  const track = await passenger.get<ItemPage<TripPoint>>(`/trips/${tripId}/points`);
  expect(track.items.map(({ lat, lng }) => ({ lat, lng }))).toEqual(expect.arrayContaining(ROUTE));
});

test('a trip ended offline is billed its provisional fare, without the wait for a connection', async ({
  server,
  openApp,
}) => {
  const operator = await server.signInOperator();
  await operator.put('/operator/fares', { base: 50, perKm: 100, perMin: 10, minimum: 80 });
  const { passenger, driverWindow, tripId } = await startTripInWindow(server, openApp);
  const { page } = driverWindow;
  await driverWindow.disconnect();
  await driveOffline(server, driverWindow, ROUTE);
  await page.getByRole('button', { name: t('driver.trip.end') }).click();
  await page.getByRole('button', { name: t('driver.trip.endEarly.confirm') }).click();

  const provisionalLabel = page.getByText(t('driver.summary.provisional'));
  await expect(provisionalLabel).toBeVisible();
  const fareText = page.getByText(new RegExp(`^\\d+ ${t('common.birr')}$`));
  const provisionalFare = parseInt(await fareText.innerText());
  await captureScreen(page, 'offline-driver-provisional-fare');

  await advanceBothClocks(server, driverWindow, 90);
  await driverWindow.reconnect();
  await expect.poll(async () => (await passenger.getTrip(tripId)).status).toBe('completed');
  await expect(provisionalLabel).toBeHidden();
  const trip = await passenger.getTrip(tripId);
  expect(trip.finalFare).toBe(provisionalFare);
  expect(trip.actualKm).toBeCloseTo(0.9, 1);
});

test('favourites and history stay readable after a reload offline', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver();
  const trip = await server.createTrip({ passenger, driver, status: 'completed' });
  await passenger.post('/favourites', { label: 'Enat', ...STOPS.megenagna });
  const { page, disconnect } = await openApp(passenger, { path: 'bookings' });
  await waitForStoredText(page, trip.id);
  await waitForStoredText(page, 'Enat');

  await disconnect();
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByRole('button', { name: /Piassa|ፒያሳ/ })).toBeVisible();
  await captureScreen(page, 'offline-bookings');
  await page.goto('favourites');
  await expect(page.getByText('Enat').filter({ visible: true })).toBeVisible();
});

test('Request is disabled while the browser says online but requests fail', async ({
  server,
  openApp,
}) => {
  const passenger = await server.createPassenger();
  await passenger.post('/favourites', { label: 'Enat', ...STOPS.megenagna });
  const { page, disconnect, reconnect } = await openApp(passenger);
  const requestButton = page.getByRole('button', { name: t('passenger.booking.request') });
  await expect(page.getByTestId('own-position-marker')).toBeAttached();
  await page.getByRole('button', { name: 'Enat' }).click();
  await expect(requestButton).toBeEnabled();

  await disconnect({ reportOffline: false });
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(requestButton).toBeDisabled();
  await captureScreen(page, 'offline-booking');

  await reconnect();
  await expect(requestButton).toBeEnabled();
});

test('Go online is disabled without a connection', async ({ server, openApp }) => {
  const { page, disconnect } = await openApp(await server.createDriver());
  const toggle = page.getByRole('switch', { name: t('driver.home.toggle') });
  await expect(toggle).toBeEnabled();

  await disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(toggle).toBeDisabled();
});

test('an online driver is told that she is not receiving offers until she reconnects', async ({
  server,
  openApp,
}) => {
  const driver = await server.createDriver({ position: STOPS.bole });
  const { page, disconnect, reconnect } = await openApp(driver);
  const onlineTitle = page.getByText(t('driver.home.online.title'));
  await expect(onlineTitle).toBeVisible();

  await disconnect({ reportOffline: false });
  await expect(page.getByText(t('driver.home.notReceiving.title'))).toBeVisible();
  await expect(page.getByText(t('driver.presence.server_unreachable.message'))).toBeVisible();
  await captureScreen(page, 'offline-not-receiving');

  await reconnect();
  await expect(onlineTitle).toBeVisible();
});
