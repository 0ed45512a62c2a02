import type { Locator, Page } from '@playwright/test';
import { createPhotoFile, expect, getButton, t } from '../support';

export const APPLICATION = {
  licenceNo: 'AA-204816',
  plate: '3-AA-B12345',
  carMake: 'Toyota',
  carModel: 'Vitz',
  carColour: 'Silver',
};

export function getOnlineToggle(page: Page): Locator {
  return page.getByRole('switch', { name: t('driver.home.toggle') });
}

export function getOfferSheet(page: Page): Locator {
  return page.getByRole('region', { name: t('driver.offer.title') });
}

export async function fillLicenceExpiry(
  page: Page,
  calendar: 'gregorian' | 'ethiopian',
  date: Record<'day' | 'month' | 'year', number>,
) {
  await page.getByRole('radio', { name: t(`time.calendars.${calendar}`) }).click();
  for (const part of ['day', 'month', 'year'] as const) {
    const name = `${t('driver.application.fields.licenceExpiry')}: ${t(`time.dateParts.${part}`)}`;
    await page.getByRole('textbox', { name, exact: true }).fill(String(date[part]));
  }
}

export async function fillApplication(page: Page) {
  await page.getByRole('checkbox', { name: t('driver.application.fields.isWoman') }).click();
  for (const field of Object.keys(APPLICATION) as (keyof typeof APPLICATION)[]) {
    const name = t(`driver.application.fields.${field}`);
    await page.getByRole('textbox', { name, exact: true }).fill(APPLICATION[field]);
  }
  await fillLicenceExpiry(page, 'gregorian', { day: 30, month: 6, year: 2040 });
  for (const field of ['portrait', 'licencePhoto'] as const) {
    const label = t(`driver.application.fields.${field}`);
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(
      page,
      t('common.photo.action', { action: t('common.photo.choose'), label }),
    ).click();
    await (await fileChooser).setFiles(createPhotoFile());
    await expect(page.getByRole('img', { name: label })).toBeVisible();
  }
}

export async function submitApplication(page: Page) {
  await fillApplication(page);
  await getButton(page, t('driver.application.submit')).click();
  await expect(page.getByText(t('driver.application.pending.message'))).toBeVisible();
}

export async function goOnline(page: Page) {
  await expect(getOnlineToggle(page)).toBeVisible();
  await expect(page.getByText(t('driver.application.pending.message'))).toBeHidden();
  await getOnlineToggle(page).click();
  await expect(getOnlineToggle(page)).toBeChecked();
}

export async function acceptOffer(page: Page) {
  await getButton(page, t('driver.offer.accept')).click();
  await expect(getButton(page, t('driver.trip.arrived'))).toBeEnabled();
}

export async function markArrived(page: Page) {
  await getButton(page, t('driver.trip.arrived')).click();
  await expect(getButton(page, t('driver.trip.start'))).toBeEnabled();
}

export async function enterPin(page: Page, pin: string) {
  await page.getByRole('textbox', { name: t('driver.pin.label') }).fill(pin);
  await getButton(page, t('driver.pin.submit')).click();
}

export async function startTrip(page: Page, pin?: string) {
  await getButton(page, t('driver.trip.start')).click();
  if (pin) await enterPin(page, pin);
  await expect(getButton(page, t('driver.trip.end'))).toBeEnabled();
}

/** Also confirms the question that the app asks far from the destination. */
export async function endTrip(page: Page) {
  const summaryHeading = page.getByRole('heading', { name: t('driver.summary.collect') });
  const confirmButton = getButton(page, t('driver.trip.endEarly.confirm'));
  await getButton(page, t('driver.trip.end')).click();
  await expect(summaryHeading.or(confirmButton)).toBeVisible();
  if (await confirmButton.isVisible()) await confirmButton.click();
  await expect(summaryHeading).toBeVisible();
}

export async function expectFareToCollect(page: Page, amount: number) {
  await expect(page.getByText(t('common.birrAmount', { amount }), { exact: true })).toBeVisible();
}

export async function ratePassenger(page: Page, stars: number) {
  await page.getByRole('radio', { name: t('common.rating.stars', { count: stars }) }).click();
  await getButton(page, t('common.done')).click();
  await expect(getOnlineToggle(page)).toBeVisible();
}
