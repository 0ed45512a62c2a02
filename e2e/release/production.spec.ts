import { DEFAULT_FARE_RATES, type LatLng } from '@adey/core';
import { expect, test, type Browser, type Page } from '@playwright/test';
import { HttpReceiver } from '../../backend/test/support/http-receiver';
import { playWholeRide } from '../steps/whole-ride';
import { getButton, LANGUAGE, STOPS, t } from '../support';
import { toGeolocation } from '../support/app-window';
import { LAPTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/capture-screen';
import { runNpm } from './build-release';
import { startProductionServer } from './production-server';
import { measureWebDownload } from './web-download';

const OPERATOR_CONTACT = 'meron@adey.test';
const MAX_WEB_DOWNLOAD_BYTES = 1_200_000;
const CHROMIUM_ACCEPT_ENCODING = 'gzip, deflate, br, zstd';

let server: Awaited<ReturnType<typeof startProductionServer>>;

test.beforeAll(async () => {
  server = await startProductionServer(test.info().outputPath('photos'));
});
test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));
test.afterAll(() => server.stop());

/** Loads the app from the production server itself, under its Content Security Policy. */
async function openWindow(browser: Browser, viewport = PHONE_VIEWPORT) {
  const context = await browser.newContext({
    viewport,
    locale: `${LANGUAGE}-ET`,
    permissions: ['geolocation'],
    geolocation: toGeolocation(STOPS.bole),
  });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) errors.push(message.text());
  });
  await page.goto(server.url);
  return {
    page,
    errors,
    moveTo: (position: LatLng) => context.setGeolocation(toGeolocation(position)),
  };
}

test('the first operator, codes by SMTP and a whole ride', async ({ browser }) => {
  runNpm(
    [
      'create-operator',
      '--',
      `--contact=${OPERATOR_CONTACT}`,
      '--name=Meron Alemu',
      '--phone=0933445566',
      `--language=${LANGUAGE}`,
    ],
    { DATABASE_URL: server.databaseUrl },
  );
  const driver = await openWindow(browser);
  const passenger = await openWindow(browser);
  const operator = await openWindow(browser, LAPTOP_VIEWPORT);

  const fare = await playWholeRide({
    driver,
    passenger,
    operator,
    operatorContact: OPERATOR_CONTACT,
    readCode: server.readCode,
    drive: () => driver.moveTo(STOPS.piassa),
  });

  // The production clock cannot be moved, so the metered distance and minutes vary between runs.
  expect(fare).toBeGreaterThanOrEqual(DEFAULT_FARE_RATES.minimum);
  expect([driver, passenger, operator].flatMap(({ errors }) => errors)).toEqual([]);
});

test('with no SMS gateway, sign-in by phone says so and offers e-mail', async ({ browser }) => {
  const { page } = await openWindow(browser);
  await expect(page.getByText(t('auth.signIn.emailOnlyHint'))).toBeVisible();

  await page.getByLabel(t('auth.signIn.contact')).fill('0911234567');
  await getButton(page, t('auth.signIn.submit')).click();

  await expect(page.getByRole('alert')).toHaveText(t('refusals.sms_not_configured'));
});

test('the whole web build, as served, is within its size limit', async () => {
  const byteCount = await measureWebDownload(server.url, CHROMIUM_ACCEPT_ENCODING);
  const gzipByteCount = await measureWebDownload(server.url, 'gzip');
  console.log(`Web build as served: ${byteCount} bytes, or ${gzipByteCount} without Brotli`);

  expect(byteCount).toBeLessThan(MAX_WEB_DOWNLOAD_BYTES);
});

test('the dev routes do not exist', async ({ request }) => {
  const responses = await Promise.all([
    request.get(`${server.url}/dev/inbox?contact=${OPERATOR_CONTACT}`),
    request.get(`${server.url}/dev/tiles/12/2489/1945.png`),
    request.post(`${server.url}/dev/clock`, { data: { advanceSeconds: 1 } }),
    request.post(`${server.url}/dev/demo-login`, { data: { role: 'operator' } }),
  ]);

  expect(responses.map((response) => response.status())).toEqual([404, 404, 404, 404]);
});

test.describe('an uncaught error in the web app', () => {
  let receiver: HttpReceiver;
  let page: Page;

  test.beforeEach(async ({ browser }) => {
    receiver = new HttpReceiver();
    await receiver.start(Number(new URL(process.env.EXPO_PUBLIC_SENTRY_DSN!).port));
    ({ page } = await openWindow(browser));
    await expect(page.getByLabel(t('auth.signIn.contact'))).toBeVisible();
  });
  test.afterEach(() => receiver.stop());

  test('reaches Sentry scrubbed', async () => {
    await page.evaluate(() => reportError(new Error('No route for +251911234567 at 8.997123')));

    await expect.poll(() => receiver.requests.length).toBe(1);
    expect(receiver.requests[0]!.body).toContain('No route for +[redacted] at [redacted]');
    expect(receiver.requests[0]!.body).not.toMatch(/911234567|8\.997123/);
  });

  test("is reported without the page's URL", async () => {
    await page.evaluate(() => {
      history.replaceState(null, '', '/app/trips/private-trip');
      reportError('No stack trace');
    });

    await expect.poll(() => receiver.requests.length).toBe(1);
    expect(receiver.requests[0]!.body).toContain('No stack trace');
    expect(receiver.requests[0]!.body).not.toContain('private-trip');
  });
});
