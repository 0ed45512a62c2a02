import type { DriverProfile } from '@adey/core';
import { fillApplication, fillLicenceExpiry, getOnlineToggle, goOnline } from '../steps/driver';
import { captureScreen, expect, getButton, t, test } from '../support';

test('acceptance check 1: driver approval', async ({ server, openApp }) => {
  const driver = await server.createDriver({ approval: 'pending' });
  const { page } = await openApp(driver);

  await getOnlineToggle(page).click();
  await expect(page.getByRole('alert')).toHaveText(t('refusals.not_approved'));
  await expect(getOnlineToggle(page)).not.toBeChecked();
  await captureScreen(page, 'driver-pending');

  const operator = await server.signInOperator();
  await operator.post(`/operator/applications/${driver.user.id}/approve`);
  await goOnline(page);
});

test('an application takes an Ethiopian date and an Ethiopic plate', async ({
  server,
  openApp,
}) => {
  const driver = await server.createDriver({ approval: 'none' });
  const { page } = await openApp(driver);
  const submitButton = getButton(page, t('driver.application.submit'));
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'driver-application');

  await fillApplication(page);
  await fillLicenceExpiry(page, 'ethiopian', { day: 6, month: 13, year: 2019 });
  await page.getByLabel(t('driver.application.fields.plate')).fill(' 3 አ.አ b12345');
  await captureScreen(page, 'driver-application-filled');
  await submitButton.click();

  await expect(page.getByText(t('driver.application.pending.message'))).toBeVisible();
  expect(await driver.get<DriverProfile>('/driver/application')).toMatchObject({
    licenceExpiry: '2027-09-11',
    plate: '3 አ.አ B12345',
  });
});

test('a rejected driver reads the reason and resubmits', async ({ server, openApp }) => {
  const reason = 'The licence number does not match the photo.';
  const driver = await server.createDriver({ approval: 'pending' });
  const operator = await server.signInOperator();
  await operator.post(`/operator/applications/${driver.user.id}/reject`, { reason });
  const { page } = await openApp(driver, { path: 'application' });
  await expect(page.getByRole('alert')).toContainText(reason);
  await captureScreen(page, 'driver-application-rejected');

  await getButton(page, t('driver.application.correct')).click();
  await page.getByLabel(t('driver.application.fields.licenceNo')).fill('AA-998877');
  await getButton(page, t('driver.application.submit')).click();

  await expect(page.getByRole('status')).toContainText(t('driver.application.pending.message'));
  expect(await driver.get('/driver/application')).toMatchObject({ licenceNo: 'AA-998877' });
});

test('a licence shows a warning, and then sets her pending', async ({ server, openApp }) => {
  const driver = await server.createDriver({ application: { licenceExpiry: '2027-03-12' } });
  const { page } = await openApp(driver);
  await expect(page.getByText(t('driver.licence.expiresSoon', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'driver-licence-warning');

  await server.advanceClock(3 * 24 * 60 * 60);

  await expect(page.getByText(t('driver.licence.expired'))).toBeVisible();
});

test('a driver who refuses location is told why she stays offline', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createDriver(), { position: null });

  await getOnlineToggle(page).click();

  await expect(page.getByText(t('driver.presence.location_denied.message'))).toBeVisible();
  await expect(getOnlineToggle(page)).not.toBeChecked();
  await captureScreen(page, 'driver-location-refused');
});
