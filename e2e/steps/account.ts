import type { SignUpRequest } from '@adey/core';
import type { Page } from '@playwright/test';
import { expect, getButton, t } from '../support';

export type ReadCode = (contact: string) => Promise<string>;

export async function requestCode(page: Page, contact: string) {
  await page.getByLabel(t('auth.signIn.contact')).fill(contact);
  await getButton(page, t('auth.signIn.submit')).click();
  await expect(page.getByLabel(t('auth.code.label'))).toBeVisible();
}

/** The sixth digit submits the form. */
export async function enterCode(page: Page, code: string) {
  await page.getByLabel(t('auth.code.label')).fill(code);
}

export async function signIn(page: Page, contact: string, readCode: ReadCode) {
  await requestCode(page, contact);
  await enterCode(page, await readCode(contact));
  await expect(page.getByLabel(t('auth.code.label'))).toBeHidden();
}

export async function signUp(page: Page, { role, name, phone }: SignUpRequest) {
  await page.getByRole('radio', { name: t(`common.roles.${role}`) }).click();
  await page.getByLabel(t('auth.profile.name')).fill(name);
  await page.getByLabel(t('auth.profile.phone')).fill(phone);
  await getButton(page, t('auth.signUp.submit')).click();
  await expect(page.getByRole('heading', { name: t('auth.signUp.title') })).toBeHidden();
}
