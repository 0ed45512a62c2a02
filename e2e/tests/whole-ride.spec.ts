import { calculateFare, DEFAULT_FARE_RATES, getDistanceKm, type LatLng } from '@adey/core';
import { DRIVER, PASSENGER, playWholeRide } from '../steps/whole-ride';
import { captureScreen, expect, STOPS, test } from '../support';

const MESKEL_SQUARE = { lat: 9.0106, lng: 38.7615 };
const DRIVEN_KM =
  getDistanceKm(STOPS.bole, MESKEL_SQUARE) + getDistanceKm(MESKEL_SQUARE, STOPS.piassa);
const LEG_SECONDS = 180;

test('a whole ride, from sign-up to both ratings, in three windows', async ({
  server,
  openApp,
}) => {
  test.slow();
  const driver = await openApp(null);
  const passenger = await openApp(null);

  async function driveLeg(target: LatLng) {
    await server.advanceClock(LEG_SECONDS);
    await driver.moveTo(target);
    const findPoints = () => server.query('select from trip_points where lat = $1', [target.lat]);
    await expect.poll(findPoints, { timeout: 60_000 }).not.toEqual([]);
  }

  const fare = await playWholeRide({
    driver,
    passenger,
    operator: await openApp(null, { context: { viewport: { width: 1280, height: 800 } } }),
    operatorContact: 'operator@adey.test',
    readCode: (contact) => server.waitForCode(contact),
    drive: async () => {
      await driveLeg(MESKEL_SQUARE);
      await expect(passenger.page.getByTestId('track-line')).toBeAttached();
      await captureScreen(passenger.page, 'passenger-in-progress');
      await driveLeg(STOPS.piassa);
    },
  });

  const [trip] = await server.query('select actual_km, actual_min from trips');
  expect(trip!.actual_km).toBeCloseTo(DRIVEN_KM, 1);
  expect(fare).toBe(calculateFare(DEFAULT_FARE_RATES, trip!.actual_km, trip!.actual_min));
  expect(
    await server.query('select name, rating_avg from users where rating_count > 0 order by name'),
  ).toEqual([
    { name: PASSENGER.name, rating_avg: 4 },
    { name: DRIVER.name, rating_avg: 5 },
  ]);
});
