import type { User } from '@adey/core';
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
import {
  chooseDestination,
  chooseStars,
  getLatestTrip,
  getPlaceResult,
  getRequestButton,
  PIASSA,
  searchDestination,
} from '../steps/passenger';

const DRIVER_POSITION = offsetPosition(STOPS.bole, { northKm: 0.7, eastKm: -0.5 });

test('acceptance check 3: no driver available', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger);
  await chooseDestination(page);
  await getRequestButton(page).click();
  await expect(page.getByText(t('passenger.trip.searchingHint'))).toBeVisible();

  await server.advanceClock(60);
  expect((await getLatestTrip(passenger)).status).toBe('searching');
  await captureScreen(page, 'passenger-searching');
  await server.advanceClock(120);

  await expect(page.getByText(t('passenger.trip.noDriver'))).toBeVisible();
  expect((await getLatestTrip(passenger)).status).toBe('no_driver');
  await captureScreen(page, 'passenger-no-driver');
});

test('acceptance check 4: driver details before pickup', async ({ server, openApp }) => {
  const driver = await server.createDriver({ position: DRIVER_POSITION });
  const { page } = await openApp(await server.createPassenger());
  await chooseDestination(page);
  await expect(getRequestButton(page)).toBeEnabled();
  await captureScreen(page, 'passenger-confirm');
  await getRequestButton(page).click();

  await driver.acceptOffer();

  for (const text of ['Selam Tadesse', t('common.rating.new'), 'Toyota Vitz', '3 AA B12345']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.locator('img[alt="Selam Tadesse"]')).not.toHaveJSProperty('naturalWidth', 0);
  await captureScreen(page, 'passenger-assigned');
});

test('acceptance check 9: rating', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver();
  const trip = await server.createTrip({ passenger, driver, status: 'completed' });
  const { page } = await openApp(passenger, { path: `bookings/${trip.id}` });
  const { page: secondPage } = await openApp(passenger, { path: `bookings/${trip.id}` });
  await chooseStars(secondPage, 1);
  // The second window must keep its form, as it does until it next loads the trip.
  await secondPage.route(`**/trips/${trip.id}`, (route) => route.fulfill({ json: trip }));

  await chooseStars(page, 4);
  await getButton(page, t('passenger.bookings.rate')).click();
  await expect(page.getByText(t('passenger.trip.rated'))).toBeVisible();
  await getButton(secondPage, t('passenger.bookings.rate')).click();

  await expect(secondPage.getByText(t('refusals.already_rated'))).toBeVisible();
  expect(await driver.get<User>('/account')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('acceptance check 10: service area', async ({ server, openApp }) => {
  const town = { en: 'Bishoftu', am: 'ቢሾፍቱ' }[LANGUAGE];
  const { page } = await openApp(await server.createPassenger());
  await searchDestination(page, town);
  await expect(getPlaceResult(page, town)).toContainText(t('refusals.outside_service_area'));
  await captureScreen(page, 'passenger-search-outside');

  await getPlaceResult(page, town).click();

  await expect(page.getByRole('alert')).toHaveText(t('refusals.outside_service_area'));
  await expect(getRequestButton(page)).toBeDisabled();
  await captureScreen(page, 'passenger-confirm-outside');
});

test('a reload returns to the same step', async ({ server, openApp }) => {
  const driver = await server.createDriver({ position: DRIVER_POSITION });
  const { page } = await openApp(await server.createPassenger());
  const expectAcrossReload = async (text: string) => {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await page.reload();
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  };

  await chooseDestination(page);
  await expectAcrossReload(t('passenger.booking.request'));
  await driver.goOffline();
  await getRequestButton(page).click();
  await expectAcrossReload(t('passenger.trip.searchingHint'));
  await driver.goOnline(DRIVER_POSITION);
  const { id } = await driver.acceptOffer();
  await driver.setTripStatus(id, 'arrived');
  await expectAcrossReload(t('passenger.trip.checkPlate'));
  await driver.setTripStatus(id, 'in_progress');
  await driver.setTripStatus(id, 'completed');
  await expectAcrossReload(t('passenger.trip.completed'));
});

test('a passenger who refuses location types her pickup', async ({ server, openApp }) => {
  const pickupName = { en: 'Edna Mall', am: 'ኤድና ሞል' }[LANGUAGE];
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger, { position: null });
  await expect(page.getByText(t('passenger.home.enterPickup'))).toBeVisible();
  await captureScreen(page, 'passenger-home-no-location');

  await getButton(page, t('passenger.home.whereTo')).click();
  await page.getByRole('textbox', { name: t('trip.stops.destination') }).fill(PIASSA);
  await getPlaceResult(page, PIASSA).click();
  const pickupField = page.getByRole('textbox', { name: t('trip.stops.pickup') });
  await expect(pickupField).toBeFocused();
  await captureScreen(page, 'passenger-search-no-location');
  await pickupField.fill(pickupName);
  await getPlaceResult(page, pickupName).click();
  await getRequestButton(page).click();

  await expect(page.getByText(t('passenger.trip.searchingHint'))).toBeVisible();
  expect((await getLatestTrip(passenger)).pickup.addressEn).toBe('Edna Mall, Bole');
});

test('a destination is picked by dragging the map', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger);
  await searchDestination(page, 'qqqqqqq');
  await expect(page.getByText(t('passenger.search.noResults'))).toBeVisible();
  await captureScreen(page, 'passenger-search-empty');
  await getButton(page, t('passenger.search.pickOnMap')).click();
  await expect(getButton(page, t('passenger.pin.confirm'))).toBeEnabled();

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText({ en: 'Edna Mall', am: 'ኤድና ሞል' }[LANGUAGE])).toBeHidden();
  await captureScreen(page, 'passenger-map-pick');
  await getButton(page, t('passenger.pin.confirm')).click();
  await getRequestButton(page).click();

  await expect(page.getByText(t('passenger.trip.searchingHint'))).toBeVisible();
  const { destination } = await getLatestTrip(passenger);
  expect(destination.lat).toBeGreaterThan(offsetPosition(STOPS.bole, { northKm: 0.2 }).lat);
});

test('a ride for someone else, with a PIN, runs beside her own', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  await server.createTrip({ passenger, driver: await server.createDriver(), status: 'arriving' });
  const secondDriver = await server.createDriver({
    name: 'Marta Yohannes',
    position: DRIVER_POSITION,
  });
  const { page } = await openApp(passenger);

  await getButton(page, t('passenger.trip.bookAnother')).click();
  await page.getByRole('textbox', { name: t('trip.stops.destination') }).fill(PIASSA);
  await getPlaceResult(page, PIASSA).click();
  await getButton(page, t('passenger.booking.rider')).click();
  await page.getByLabel(t('passenger.booking.riderName')).fill('Almaz Kebede');
  await page.getByLabel(t('passenger.booking.riderPhone')).fill('\u202a0922 33 44 55\u202c');
  await captureScreen(page, 'passenger-rider');
  await getButton(page, t('common.save')).click();
  await page.getByRole('switch', { name: t('passenger.booking.pin') }).click();
  await captureScreen(page, 'passenger-confirm-options');
  await getRequestButton(page).click();
  await secondDriver.acceptOffer();

  const { pin, rider } = await getLatestTrip(passenger);
  expect(rider).toEqual({ name: 'Almaz Kebede', phone: '+251922334455' });
  await expect(page.getByText(pin!, { exact: true })).toBeVisible();
  await captureScreen(page, 'passenger-two-trips');
  await page.getByRole('radio', { name: t('passenger.trip.mine') }).click();
  await expect(page.getByText('Selam Tadesse')).toBeVisible();
});

test('a passenger is told that her driver cancelled', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver();
  const { id } = await server.createTrip({
    passenger,
    driver,
    status: 'arriving',
    booking: { note: 'Blue gate behind the pharmacy' },
  });
  const { page } = await openApp(passenger);
  await expect(page.getByText('Selam Tadesse')).toBeVisible();

  await driver.setTripStatus(id, 'cancelled', { reason: 'car_problem' });

  await expect(page.getByText(t('passenger.trip.driverChanged.driver_cancelled'))).toBeVisible();
  await captureScreen(page, 'passenger-driver-cancelled');
});

test('a passenger is told that an operator cancelled', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const operator = await server.signInOperator();
  const { id } = await passenger.requestTrip();
  const { page } = await openApp(passenger);
  await expect(page.getByText(t('passenger.trip.searchingHint'))).toBeVisible();

  await operator.post(`/operator/trips/${id}/cancel`, { reason: 'Road closed' });

  await expect(page.getByText(t('passenger.trip.cancelled.operator'))).toBeVisible();
  await captureScreen(page, 'passenger-cancelled');
});

test('booking works when the map tiles fail', async ({ server, openApp }) => {
  const driver = await server.createDriver({ position: DRIVER_POSITION });
  const { page } = await openApp(await server.createPassenger());
  await page.route('**/dev/tiles/**', (route) => route.abort());
  const tileFailure = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/tiles/'),
  );
  await page.reload();
  await tileFailure;

  await chooseDestination(page);
  await getRequestButton(page).click();
  await driver.acceptOffer();

  await expect(page.getByText('3 AA B12345')).toBeVisible();
  await expect(page.getByTestId('car-marker')).toBeInViewport();
});
