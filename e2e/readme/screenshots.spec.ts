import type { Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { chooseDestination, getRequestButton } from '../steps/passenger';
import {
  expect,
  getButton,
  getTranslator,
  offsetPosition,
  STOPS,
  t,
  test,
  type TestServer,
} from '../support';
import { PHONE_VIEWPORT } from '../support/capture-screen';
import { ROOT_DIRECTORY } from '../support/paths';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'docs/screenshots.png');
const GAP = 16;
const CORNER_RADIUS = 24;
const ANIMATION_DURATION_MS = 1000;
const FLEET_NAMES = [
  'Marta Yohannes',
  'Tigist Bekele',
  'Rahel Girma',
  'Meron Alemu',
  'Hiwot Tesfaye',
  'Bethlehem Assefa',
  'Saba Hailu',
  'Eden Mekonnen',
  'Tsion Abebe',
  'Mahlet Worku',
  'Genet Ayele',
  'Aster Negash',
];

async function takeScreenshot(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.locator('.leaflet-tile:not([style*="opacity: 1"])')).toHaveCount(0);
  const { width, height } = page.viewportSize()!;
  const mask = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`;
  const input = await sharp(await page.screenshot())
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
  return { input, width };
}

async function saveStrip(screenshots: { input: Buffer; width: number }[]) {
  const layers = [];
  let left = GAP;
  for (const { input, width } of screenshots) {
    layers.push({ input, left, top: GAP });
    left += width + GAP;
  }
  const height = PHONE_VIEWPORT.height + 2 * GAP;
  await sharp({ create: { width: left, height, channels: 3, background: '#27272A' } })
    .composite(layers)
    .png({ palette: true, dither: 0 })
    .toFile(OUTPUT_PATH);
}

/** Puts drivers on a spiral around the city centre, away from Bole, and three of them on trips. */
async function createFleet(server: TestServer) {
  const trips = [
    { name: 'Liya Haile', status: 'completed', pickup: STOPS.piassa, destination: STOPS.mexico },
    {
      name: 'Sara Mulugeta',
      status: 'in_progress',
      pickup: STOPS.mexico,
      destination: STOPS.megenagna,
    },
    { name: 'Ruth Kebede', status: 'arrived', pickup: STOPS.megenagna, destination: STOPS.piassa },
  ] as const;

  const drivers = [];
  for (const name of FLEET_NAMES) drivers.push(await server.createDriver({ name }));
  for (const [index, { name, status, ...booking }] of trips.entries()) {
    const passenger = await server.createPassenger({ name });
    await server.createTrip({ passenger, driver: drivers[index]!, status, booking });
  }
  for (const [index, driver] of drivers.slice(trips.length).entries()) {
    const radiusKm = 1 + index * 0.3;
    const angle = index * 2.4;
    const offset = {
      northKm: radiusKm * Math.sin(angle),
      eastKm: 1.5 + radiusKm * Math.cos(angle),
    };
    await driver.goOnline(offsetPosition(STOPS.mexico, offset));
  }
}

test('saves the strip of screenshots for the README', async ({ server, openApp }) => {
  await createFleet(server);
  const hana = await server.createPassenger();
  const selam = await server.createDriver({ language: 'am' });
  const translateToAmharic = getTranslator('am');

  const driver = await openApp(selam, {
    position: offsetPosition(STOPS.bole, { northKm: 0.6, eastKm: -0.55 }),
  });
  await driver.page.getByRole('switch').click();
  await expect(driver.page.getByRole('switch')).toBeChecked();
  const passenger = await openApp(hana);
  await chooseDestination(passenger.page);
  await expect(getRequestButton(passenger.page)).toBeEnabled();
  const confirmation = await takeScreenshot(passenger.page);

  await getRequestButton(passenger.page).click();
  const acceptButton = getButton(driver.page, translateToAmharic('driver.offer.accept'));
  await expect(acceptButton).toBeVisible();
  const offer = await takeScreenshot(driver.page);

  await acceptButton.click();
  await expect(
    passenger.page.getByText(t('passenger.trip.status.arriving', { name: 'Selam' })),
  ).toBeVisible();
  const assignedTrip = await takeScreenshot(passenger.page);

  const caller = await server.createPassenger({ name: 'Almaz Tefera' });
  await caller.requestTrip({
    pickup: STOPS.megenagna,
    destination: STOPS.bole,
    scheduledFor: '2027-03-10T07:50:00Z',
  });
  const viewport = { width: 1280, height: PHONE_VIEWPORT.height };
  const operator = await openApp(await server.signInOperator(), { context: { viewport } });
  await expect(operator.page.getByText('Selam Tadesse')).toBeVisible();
  const desk = await takeScreenshot(operator.page);

  await saveStrip([confirmation, offer, assignedTrip, desk]);
});
