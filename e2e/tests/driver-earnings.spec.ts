import { captureScreen, expect, t, test, type TestServer } from '../support';

const TRIP_COUNT = 5000;

/** Copies the only trip back in time, every two hours, each copy with a fare of 100 + its index. */
async function seedHistory(server: TestServer) {
  await server.copyTrips(
    TRIP_COUNT - 1,
    `jsonb_build_object(
      'id', gen_random_uuid(),
      'final_fare', 100 + index,
      'created_at', trips.created_at - index * interval '2 hours',
      'ended_at', trips.ended_at - index * interval '2 hours')`,
  );
}

test('earnings page through 5,000 trips and render only the visible rows', async ({
  server,
  openApp,
}) => {
  const driver = await server.createDriver();
  await server.createTrip({
    passenger: await server.createPassenger(),
    driver,
    status: 'completed',
  });
  await seedHistory(server);
  const { page } = await openApp(driver, { path: 'earnings' });
  const getTripRow = (fare: number) => page.getByRole('button', { name: new RegExp(` ${fare}$`) });

  // Six trips have ended by 10:00 today, and twelve on each earlier day.
  await expect(page.getByText(t('driver.earnings.tripCount', { count: 6 + 6 * 12 }))).toBeVisible();
  await expect(getTripRow(101)).toBeVisible();
  await captureScreen(page, 'driver-earnings');

  await getTripRow(101).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await page.getByRole('button', { name: / 2[1-9]\d$/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });
  expect(await page.getByRole('button').count()).toBeLessThan(60);
});

test('a driver rates a past trip from her history', async ({ server, openApp }) => {
  const driver = await server.createDriver();
  const { id } = await server.createTrip({
    passenger: await server.createPassenger(),
    driver,
    status: 'completed',
  });
  const { page } = await openApp(driver, { path: `trips/${id}` });

  await page.getByRole('radio', { name: t('common.rating.stars', { count: 5 }) }).click();
  await captureScreen(page, 'driver-past-trip');
  await page.getByRole('button', { name: t('common.save') }).click();

  await expect.poll(async () => (await driver.getTrip(id)).givenStars).toBe(5);
});
