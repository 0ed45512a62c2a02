import type { User } from '@adey/core';
import { enterCode, requestCode, signIn, signUp } from '../steps/account';
import {
  captureScreen,
  createPhotoFile,
  expect,
  getButton,
  getTranslator,
  LANGUAGE,
  t,
  test,
} from '../support';

test('a new passenger signs up by phone, and a reload keeps each step', async ({
  server,
  openApp,
}) => {
  const phone = '+251911234567';
  const { page } = await openApp(null);
  await page.getByLabel(t('auth.signIn.contact')).fill('0911 23 45 67');
  await captureScreen(page, 'sign-in');

  await requestCode(page, '0911 23 45 67');
  await page.reload();
  await expect(page.getByText(t('auth.code.sentTo', { contact: phone }))).toBeVisible();
  await captureScreen(page, 'sign-in-code');

  const code = await server.waitForCode(phone);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByLabel(t('auth.profile.phone'))).toHaveValue(phone);
  await page.reload();
  await page.getByRole('radio', { name: t('common.roles.passenger') }).click();
  await captureScreen(page, 'sign-up');

  await signUp(page, { role: 'passenger', name: 'ሐና በቀለ', phone });
  await getButton(page, t('common.menu')).click();
  await expect(page.getByRole('navigation')).toContainText('ሐና በቀለ');
  await captureScreen(page, 'drawer');
});

test('an expired code shows an inline error, and a new code signs in', async ({
  server,
  openApp,
}) => {
  const contact = 'hana@example.com';
  const { page } = await openApp(null);
  await requestCode(page, ' Hana@Example.com ');
  await server.advanceClock(5 * 60 + 1);

  await enterCode(page, await server.waitForCode(contact));
  await expect(page.getByRole('alert')).toHaveText(t('refusals.code_expired'));
  await captureScreen(page, 'sign-in-code-expired');

  await getButton(page, t('auth.code.resend')).click();
  await expect(page.getByText(t('auth.code.resent'))).toBeVisible();
  await enterCode(page, await server.waitForCode(contact));
  await expect(page.getByRole('heading', { name: t('auth.signUp.title') })).toBeVisible();
});

test('sign-in without a connection keeps the contact for a retry', async ({ openApp }) => {
  const { page, disconnect, reconnect } = await openApp(null);
  await page.getByLabel(t('auth.signIn.contact')).fill('0911234567');
  await disconnect();
  await getButton(page, t('auth.signIn.submit')).click();
  await expect(page.getByRole('alert')).toHaveText(t('refusals.network_error'));
  await expect(page.getByText(t('common.connection.offline'))).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await reconnect();
  await getButton(page, t('auth.signIn.submit')).click();
  await expect(page.getByText(t('auth.code.sentTo', { contact: '+251911234567' }))).toBeVisible();
});

test('a suspended user sees the blocked message at once and at sign-in', async ({
  server,
  openApp,
}) => {
  const passenger = await server.createPassenger();
  const operator = await server.signInOperator();
  const { page } = await openApp(passenger);
  const blockedMessage = page.getByText(t('auth.blocked.message'));
  await expect(getButton(page, t('common.menu'))).toBeVisible();

  await operator.post(`/operator/users/${passenger.user.id}/suspend`, { reason: 'Abuse' });
  await expect(blockedMessage).toBeVisible();
  await captureScreen(page, 'blocked');

  await getButton(page, t('auth.blocked.leave')).click();
  await server.advanceClock(31);
  await signIn(page, passenger.contact, (contact) => server.waitForCode(contact));
  await expect(blockedMessage).toBeVisible();
});

test('Settings saves the profile and its photo', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger, { path: 'settings' });
  const label = t('settings.profile.photo');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(
    page,
    t('common.photo.action', { action: t('common.photo.choose'), label }),
  ).click();
  await (await fileChooser).setFiles(createPhotoFile());
  await expect(getButton(page, t('common.photo.remove'))).toBeEnabled();
  await page.getByLabel(t('auth.profile.name')).fill('Hana Girma');
  await page.getByLabel(t('auth.profile.phone')).fill('+251 (0)711-234-567');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('settings.profile.saved'))).toBeVisible();

  await page.reload();
  await expect(page.getByLabel(t('auth.profile.name'))).toHaveValue('Hana Girma');
  await expect(page.getByLabel(t('auth.profile.phone'))).toHaveValue('+251711234567');
  await expect(page.getByRole('img', { name: label })).not.toHaveJSProperty('naturalWidth', 0);
  await captureScreen(page, 'settings');
});

test('a language chosen by keyboard is saved to the account', async ({ server, openApp }) => {
  const [language, name] =
    LANGUAGE === 'en' ? (['am', 'አማርኛ'] as const) : (['en', 'English'] as const);
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger, { path: 'settings' });

  await page.getByRole('radio', { name }).press('Space');
  await expect.poll(async () => (await passenger.get<User>('/account')).language).toBe(language);

  await page.reload();
  await expect(
    page.getByRole('heading', { name: getTranslator(language)('settings.title') }),
  ).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', language);
});

test('signing out removes the name and token from the browser', async ({ server, openApp }) => {
  const passenger = await server.createPassenger({ name: 'Hana Bekele' });
  const { page } = await openApp(passenger, { path: 'settings' });

  await getButton(page, t('settings.signOut.action')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings.signOut.action') })
    .click();

  await expect(page.getByLabel(t('auth.signIn.contact'))).toBeVisible();
  await expect(page).toHaveURL(/\/app\/$/);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Hana|${passenger.token}`));
});

test('deleting the account ends its session', async ({ server, openApp }) => {
  const passenger = await server.createPassenger();
  const { page } = await openApp(passenger, { path: 'settings' });

  await getButton(page, t('settings.deleteAccount.action')).click();
  await captureScreen(page, 'settings-delete');
  await getButton(page, t('settings.deleteAccount.confirm')).click();

  await expect(page.getByLabel(t('auth.signIn.contact'))).toBeVisible();
  await expect(passenger.get('/account')).rejects.toThrow('401');
});
