import type { DriverProfile } from '@adey/core';
import { readFile } from 'node:fs/promises';
import { captureScreen, expect, getButton, offsetPosition, STOPS, t, test } from '../support';
import { approveApplication, getRow, openDeskPage, submitReason } from './desk-steps';

const CALLER_NAME = 'አልማዝ በቀለ';
const CALLER_PHONE = '+251911223344';
const PLATE = '3-AA-B24680';

test('an operator plays a shift', async ({ server, openApp }) => {
  const driver = await server.createDriver({
    name: 'Selam Tadesse',
    application: { plate: PLATE },
    position: STOPS.bole,
  });
  const { page } = await openApp(await server.signInOperator());
  const alerts = page.getByRole('region', { name: t('operator.live.needsYou') });
  await expect(alerts).toContainText(t('operator.live.allClear'));
  await captureScreen(page, 'desk-live-empty');

  const trip = await test.step("a caller's booking, by keyboard alone", async () => {
    await page.keyboard.press('F2');
    for (const [field, text] of [
      ['phone', '0911 22 33 44'],
      ['name', CALLER_NAME],
      ['pickup', 'edna mall'],
      ['destination', 'piazza'],
    ] as const) {
      await expect(
        page.getByRole('textbox', { name: t(`operator.booking.${field}`) }),
      ).toBeFocused();
      await page.keyboard.type(`${text}\n`);
    }
    await page.keyboard.type('Blue gate');
    await expect(page.getByTestId('pickup-marker')).toBeAttached();
    await expect(page.getByTestId('destination-marker')).toBeAttached();
    await captureScreen(page, 'desk-booking');
    await page.keyboard.press('Enter');

    const acceptedTrip = await driver.acceptOffer();
    await expect(page).toHaveURL(new RegExp(`/trips/${acceptedTrip.id}$`));
    await expect(page.getByText(PLATE)).toBeVisible();
    await server.waitForMessage(CALLER_PHONE, new RegExp(PLATE));
    await captureScreen(page, 'desk-trip-assigned');
    return acceptedTrip;
  });

  await test.step('an application', async () => {
    const applicant = await server.createDriver({ name: 'Rahel Girma', approval: 'pending' });
    await approveApplication(page, 'Rahel Girma');
    expect((await applicant.get<DriverProfile>('/driver/application')).approval).toBe('approved');
  });

  await test.step('a dead phone', async () => {
    await openDeskPage(page, 'LiveTrips');
    await driver.moveTo(trip.pickup);
    await driver.setTripStatus(trip.id, 'arrived');
    await driver.setTripStatus(trip.id, 'in_progress');
    await driver.driveTo(trip.id, offsetPosition(trip.destination, { eastKm: 0.3 }), {
      minutes: 15,
    });
    await server.advanceClock(5 * 60, { keepDriversFresh: false });
    await expect(alerts).toContainText('Selam Tadesse');

    await getRow(page, CALLER_NAME, t('trip.status.in_progress')).click();
    await getButton(page, t('operator.corrections.end.label')).click();
    await captureScreen(page, 'desk-end-dialog');
    await submitReason(page, 'Her battery died');
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await driver.getTrip(trip.id)).toMatchObject({ status: 'completed', actualMin: 15 });
  });

  await test.step('a fare dispute', async () => {
    await openDeskPage(page, 'PastTrips');
    await page.getByLabel(t('operator.past.search')).fill('Almaz');
    await expect(page).toHaveURL(/\/trips\?q=Almaz$/);
    await getRow(page, CALLER_NAME).click();
    await getButton(page, t('operator.corrections.fare.label')).click();
    await page.getByLabel(t('operator.corrections.newFare')).fill('140');
    await captureScreen(page, 'desk-fare-dialog');
    await submitReason(page, 'Set down short of the destination');

    await server.waitForMessage(CALLER_PHONE, / 140 /);
    expect((await driver.getTrip(trip.id)).finalFare).toBe(140);
    await expect(page.getByText(t('trip.fare.correction'))).toBeVisible();
    await captureScreen(page, 'desk-trip-corrected');
  });

  await test.step("the day's export", async () => {
    await openDeskPage(page, 'Reports');
    await page.getByRole('radio', { name: t('reports.range.presets.today') }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: t('reports.exports.trips') }).click();
    const csv = await readFile(await (await download).path(), 'utf8');
    const tripLine = csv.split('\n').find((line) => line.includes(trip.id));
    expect(tripLine).toContain(CALLER_NAME);
    expect(tripLine).toMatch(/,140\b/);
  });

  await test.step('the audit log', async () => {
    await openDeskPage(page, 'AuditLog');
    await expect(
      getRow(page, t('operator.audit.actions.application_approved'), 'Rahel Girma'),
    ).toBeVisible();
    await expect(
      getRow(page, t('operator.audit.actions.trip_ended'), 'Her battery died'),
    ).toBeVisible();
    await expect(getRow(page, t('operator.audit.actions.fare_corrected'), '140')).toBeVisible();
    await expect(getRow(page, t('operator.audit.actions.trips_exported'))).toBeVisible();
    await captureScreen(page, 'desk-audit-log');
  });
});
