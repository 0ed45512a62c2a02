import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { captureScreen, expect, getButton, t, test } from '../support';
import { getRow } from './desk-steps';

const SPREADSHEET_FILE = [
  '\uFEFFNew places;;;;',
  'Name_EN;Name_AM;Lat;Lng;Kind',
  'Tsedal Bakery;ፀዳል ዳቦ ቤት;9,0123;38,7456;',
  'Birhan Clinic;ብርሃን ክሊኒክ;8,9951;38,8092;clinic',
  ';;;;',
  'Swapped Cafe;;38,76;9,01;',
].join('\r\n');

/** 1,200 trips in the 30 days before $2. Every eighth finds no driver. */
const INSERT_MONTH_OF_TRIPS = `
  insert into trips (id, status, cancelled_by, passenger_id, pickup, destination, fare_rates,
    est_fare, est_km, est_min, final_fare, created_at, arrived_at, started_at, ended_at,
    status_changed_at)
  select gen_random_uuid(), status::trip_status,
    case when status = 'cancelled' then (array['passenger', 'passenger', 'driver'])[n % 3 + 1] end::cancelling_party,
    $1, stop, stop, '{}', 150, 5, 15, case when status = 'completed' then 90 + n * 37 % 260 end,
    created_at, arrived_at, arrived_at, created_at + interval '30 minutes', created_at
  from generate_series(1, 1200) n,
    lateral (select
      case when n % 8 = 0 then 'no_driver' when n % 11 = 0 then 'cancelled' else 'completed' end status,
      $2::timestamptz - (60 + n * n * 7 % 41201) * interval '1 minute' created_at,
      jsonb_build_object('address', 'ፒያሳ', 'addressEn', 'Piassa', 'addressAm', 'ፒያሳ',
        'lat', 9 + 0.05 * sin(n * n % 53), 'lng', 38.78 + 0.08 * sin(n * n % 53 * 2.4)) stop
    ) request,
    lateral (select case when status = 'completed'
      then created_at + (120 + n * n % 601) * interval '1 second' end arrived_at
    ) arrival`;

async function chooseFile(page: Page, buttonName: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const file = { name: 'places.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

test('an operator adds a place on the map, then corrects it', async ({ server, openApp }) => {
  const operator = await server.signInOperator();
  const { page } = await openApp(operator, { path: 'places' });
  await expect(getRow(page, t('places.sources.bundled')).first()).toBeVisible();
  await captureScreen(page, 'operator-places');

  await getButton(page, t('places.add')).click();
  await page.getByRole('textbox', { name: t('places.name') }).fill('Tsedal Bakery');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('places.form.positionRequired'))).toBeVisible();
  await page.getByTestId('map').filter({ visible: true }).click();
  await getButton(page, t('common.save')).click();

  await getRow(page, 'Tsedal Bakery').click();
  await expect(page).toHaveURL(/placeId=/);
  await page.reload();
  await page.getByRole('textbox', { name: t('places.nameAm') }).fill('ፀዳል ዳቦ ቤት');
  await captureScreen(page, 'operator-place-editor');
  await getButton(page, t('common.save')).click();
  await expect(getRow(page, 'Tsedal Bakery', 'ፀዳል ዳቦ ቤት')).toBeVisible();
});

test('an operator previews and imports a spreadsheet’s file', async ({ server, openApp }) => {
  const { page } = await openApp(await server.signInOperator(), { path: 'places' });
  await getButton(page, t('places.import.open')).click();
  await chooseFile(page, t('places.import.choose'), 'title,street');
  await expect(page.getByText(t('refusals.import_header_missing'))).toBeVisible();
  await captureScreen(page, 'operator-import-refused');

  await chooseFile(page, t('places.import.chooseAnother'), SPREADSHEET_FILE);
  const cause = t('places.import.causes.swapped_coordinates');
  await expect(
    page.getByText(t('places.import.refusedRows', { count: 1, rows: '6', cause })),
  ).toBeVisible();
  await captureScreen(page, 'operator-import-preview');

  await getButton(page, t('places.import.confirm')).click();
  await expect(page.getByText(t('places.import.done', { added: '2', changed: '0' }))).toBeVisible();
  await getButton(page, t('common.done')).click();
  await expect(getRow(page, 'Birhan Clinic', 'ብርሃን ክሊኒክ')).toBeVisible();
});

test('an operator reads a month’s report and exports it', async ({ server, openApp }) => {
  const passenger = await server.createPassenger({ name: 'ሐና በቀለ' });
  await server.query(INSERT_MONTH_OF_TRIPS, [passenger.user.id, await server.getTime()]);
  const { page } = await openApp(await server.signInOperator(), { path: 'reports' });
  const requestsCard = page.getByRole('group', { name: t('reports.totals.requests'), exact: true });
  await expect(requestsCard).toBeVisible();
  await captureScreen(page, 'operator-reports-week');

  await page.getByRole('radio', { name: t('reports.range.presets.month') }).click();
  await expect(page).toHaveURL(/from=2027-02-09&to=2027-03-10/);
  await expect(requestsCard).toContainText('1,200');
  await captureScreen(page, 'operator-reports');
  await page.getByRole('radio', { name: t('reports.noDriver.periods.evening') }).click();
  await page.getByTestId('map').filter({ visible: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'operator-reports-no-driver');

  const download = page.waitForEvent('download');
  await getButton(page, t('reports.exports.trips')).click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFFtrip_id,/);
  expect(text.match(/ሐና በቀለ/g)).toHaveLength(1200);
});
