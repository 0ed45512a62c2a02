import { PAGE_SIZE, type Favourite, type Page as ItemPage } from '@adey/core';
import { captureScreen, expect, getButton, STOPS, t, test, type ApiClient } from '../support';
import {
  getLatestTrip,
  getPlaceResult,
  getRequestButton,
  openDrawerItem,
  PIASSA,
  searchDestination,
} from '../steps/passenger';

async function getFavourites(passenger: ApiClient) {
  return (await passenger.get<ItemPage<Favourite>>('/favourites')).items;
}

test('acceptance check 5: favourites', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger);
  await searchDestination(page, PIASSA);
  await expect(getPlaceResult(page, PIASSA)).toBeVisible();
  await captureScreen(page, 'passenger-search');
  await getButton(page, t('passenger.favourites.save')).first().click();
  await page.getByRole('textbox', { name: t('passenger.favourites.label') }).fill('Home');
  await captureScreen(page, 'passenger-save-favourite');
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, t('common.close')).click();

  await getButton(page, 'Home').click();
  await getRequestButton(page).click();
  await getButton(page, t('common.cancel')).click();
  const [home] = await getFavourites(passenger);
  expect((await getLatestTrip(passenger)).destination).toMatchObject({
    lat: home!.lat,
    lng: home!.lng,
  });

  await expect(getButton(page, 'Home')).toBeVisible();
  await openDrawerItem(page, t('passenger.favourites.title'));
  await getButton(page, `${t('common.delete')}: Home`).click();
  await getButton(page, t('common.delete')).click();
  await expect(page.getByText(t('passenger.favourites.empty'))).toBeVisible();
  await captureScreen(page, 'passenger-favourites-empty');
  await getButton(page, t('common.back')).click();
  await expect(getButton(page, t('passenger.home.whereTo'))).toBeVisible();
  await expect(getButton(page, 'Home')).toBeHidden();
});

test('a favourite is renamed and moved', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  await passenger.post('/favourites', { label: 'Work', ...STOPS.mexico });
  const { page } = await openApp(passenger, { path: 'favourites' });

  await getButton(page, `${t('common.edit')}: Work`).click();
  await page.getByRole('textbox', { name: t('passenger.favourites.label') }).fill('Mum');
  await page.getByRole('textbox', { name: t('passenger.favourites.place') }).fill(PIASSA);
  await getPlaceResult(page, PIASSA).click();
  await captureScreen(page, 'passenger-favourite-editor');
  await getButton(page, t('common.save')).click();

  await expect(getButton(page, `${t('common.edit')}: Mum`)).toBeVisible();
  expect(await getFavourites(passenger)).toMatchObject([
    { label: 'Mum', addressEn: 'Piassa, Arada' },
  ]);
  await captureScreen(page, 'passenger-favourites');
});

test('a past trip shows its track and its itemised fare', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const driver = await server.createDriver();
  const { id } = await server.createTrip({ passenger, driver, status: 'in_progress' });
  await driver.driveTo(id, STOPS.piassa, { minutes: 8 });
  const { finalFare } = await driver.setTripStatus(id, 'completed');
  const { page } = await openApp(passenger, { path: 'bookings' });

  await page.getByRole('button', { name: PIASSA }).click();

  await expect(page.getByTestId('track-line')).toBeVisible();
  await expect(page.getByText(t('trip.fare.total')).locator('..')).toContainText(
    `${finalFare} ${t('common.birr')}`,
  );
  await captureScreen(page, 'passenger-past-trip');
});

test('a history of 5,000 trips loads by page and renders only the rows in view', async ({
  server,
  openApp,
}) => {
  const passenger = await server.createPassenger();
  await server.createTrip({ passenger, driver: await server.createDriver(), status: 'completed' });
  // Each copy is one hour older than the last, and its fare is its index.
  await server.copyTrips(
    4999,
    `jsonb_build_object(
      'id', md5(index::text)::uuid,
      'final_fare', index,
      'created_at', created_at - index * interval '1 hour',
      'started_at', started_at - index * interval '1 hour',
      'ended_at', ended_at - index * interval '1 hour')`,
  );
  const { page } = await openApp(passenger, { path: 'bookings' });
  const rows = page.getByRole('button', { name: PIASSA });
  await rows.first().hover();
  await captureScreen(page, 'passenger-bookings-past');

  const thirdPageFare = page.getByText(new RegExp(`^1[1-4]\\d ${t('common.birr')}$`));
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await thirdPageFare.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [150] });

  expect(await rows.count()).toBeLessThan(PAGE_SIZE);
});

test('offline, favourites and history stay readable, and booking is disabled', async ({
  server,
  openApp,
}) => {
  const passenger = await server.createPassenger();
  await passenger.post('/favourites', { label: 'Work', ...STOPS.mexico });
  await server.createTrip({ passenger, driver: await server.createDriver(), status: 'completed' });
  const { page, disconnect, reconnect } = await openApp(passenger);
  await getButton(page, t('passenger.home.whereTo')).click();
  await expect(page.getByText(t('passenger.search.recent'))).toBeVisible();
  await captureScreen(page, 'passenger-search-saved');
  await getButton(page, t('common.close')).click();
  await page.waitForFunction(() =>
    ['Work', 'finalFare'].every((text) => Object.values(localStorage).join().includes(text)),
  );

  await disconnect();
  await page.reload();

  await openDrawerItem(page, t('passenger.bookings.title'));
  await page.getByRole('button', { name: PIASSA }).click();
  await expect(page.getByText(t('trip.fare.base'))).toBeVisible();
  await getButton(page, t('common.back')).click();
  await expect(page.getByText(t('passenger.bookings.past'))).toBeVisible();
  await getButton(page, t('common.back')).click();
  await getButton(page, 'Work').click();
  await expect(page.getByText(t('passenger.booking.offline'))).toBeVisible();
  await expect(getRequestButton(page)).toBeDisabled();
  await captureScreen(page, 'passenger-confirm-offline');

  await reconnect();
  await expect(getRequestButton(page)).toBeEnabled();
});
