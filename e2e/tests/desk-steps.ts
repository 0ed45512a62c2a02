import type { Page } from '@playwright/test';
import type { operator } from '../../mobile/src/i18n/en/operator';
import { expect, getButton, t } from '../support';

export async function openDeskPage(page: Page, name: keyof typeof operator.pages) {
  await page
    .getByRole('navigation')
    .getByRole('link', { name: t(`operator.pages.${name}`) })
    .click();
  await expect(
    page.getByRole('heading', { name: t(`operator.pages.${name}`), exact: true }),
  ).toBeVisible();
}

/** A pressable table row or alert that contains every one of `texts`. */
export function getRow(page: Page, ...texts: string[]) {
  return texts.reduce((rows, hasText) => rows.filter({ hasText }), page.getByRole('button'));
}

/** Types a reason into the open dialog and submits it. */
export async function submitReason(page: Page, reason: string) {
  const field = page.getByRole('dialog').getByLabel(t('operator.reason'), { exact: true });
  await field.fill(reason);
  await field.press('Enter');
}

export async function confirmApplicant(page: Page) {
  await page.getByRole('checkbox', { name: t('operator.applications.confirmWoman') }).click();
  await page.getByRole('checkbox', { name: t('operator.applications.confirmDocuments') }).click();
}

/** Approves an application in an operator's wide window, starting from any page. */
export async function approveApplication(page: Page, applicantName: string) {
  await openDeskPage(page, 'Applications');
  await getRow(page, applicantName).click();
  await confirmApplicant(page);
  await getButton(page, t('operator.applications.approve')).click();
  await expect(page).toHaveURL(/\/applications$/);
  await expect(getRow(page, applicantName)).toBeHidden();
}
