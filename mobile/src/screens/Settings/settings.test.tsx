import type { User } from '@adey/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { createFakeServer, createRefusal, TEST_CODE, TEST_TOKEN } from '../../../test/fakeServer';
import { buildUser } from '../../../test/fixtures';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  t,
} from '../../../test/renderApp';

async function renderSettings(user: Partial<User> = {}) {
  const server = createFakeServer({ user: buildUser(user) });
  await renderApp(server, { path: 'settings' });
  await screen.findByText(t('settings.profile.title'));
  return server;
}

function getPhotoButtonName(action: 'take' | 'choose') {
  return t('common.photo.action', {
    action: t(`common.photo.${action}`),
    label: t('settings.profile.photo'),
  });
}

describe('language', () => {
  it('switches the screen and saves the choice to the account', async () => {
    const server = await renderSettings();
    await pressControl('radio', 'አማርኛ');

    await screen.findByText('ቅንብሮች');
    await waitFor(() => expect(server.user?.language).toBe('am'));
  });

  it('saves a choice made offline once connected, even after a restart', async () => {
    const server = await renderSettings();
    await act(async () => server.setReachable(false));
    await pressControl('radio', 'አማርኛ');
    await screen.findByText('ቅንብሮች');
    await renderApp(server, { path: 'settings' });

    await act(async () => server.setReachable(true));

    await waitFor(() => expect(server.user?.language).toBe('am'));
  });

  it("uses the account's language on a new phone", async () => {
    await renderApp(createFakeServer({ user: buildUser({ language: 'am' }) }), {
      path: 'settings',
    });

    expect(await screen.findByText('ቅንብሮች')).toBeOnTheScreen();
  });

  it('saves the language chosen on the sign-in screen to an existing account', async () => {
    const server = createFakeServer();
    server.user = buildUser({ language: 'en' });
    await renderApp(server);
    await pressControl('radio', 'አማርኛ');
    await fillField(t('auth.signIn.contact'), '0911234567');
    await pressButton(t('auth.signIn.submit'));
    await fillField(t('auth.code.label'), TEST_CODE);

    await waitFor(() => expect(server.user?.language).toBe('am'));
  });
});

describe('profile', () => {
  it('keeps a name that could not be saved, and saves it on retry', async () => {
    const server = await renderSettings();
    server.api.onPatch('/account').replyOnce(...createRefusal('service_unavailable'));
    await fillField(t('auth.profile.name'), 'Hana Girma');
    await pressButton(t('common.save'));
    await screen.findByText(t('refusals.service_unavailable'));

    await pressButton(t('common.save'));

    await screen.findByText(t('settings.profile.saved'));
    expect(server.user?.name).toBe('Hana Girma');
  });

  it('asks a driver before a name change that needs a new approval', async () => {
    const server = await renderSettings({ role: 'driver' });
    await fillField(t('auth.profile.name'), 'Selam Girma');
    await pressButton(t('common.save'));
    await screen.findByText(t('settings.review.title'));
    expect(server.getRequestBodies('patch', '/account')).toEqual([]);

    await pressDialogButton(t('settings.review.confirm'));

    await waitFor(() => expect(server.user?.name).toBe('Selam Girma'));
  });

  it('asks before discarding unsaved changes', async () => {
    await renderSettings();
    await fillField(t('auth.profile.name'), 'Hana Girma');
    await pressButton(t('common.back'));

    await pressDialogButton(t('common.discard.cancel'));

    expect(screen.getByLabelText(t('auth.profile.name'))).toHaveDisplayValue('Hana Girma');
  });

  it('uploads a photo, then loads it with the bearer token', async () => {
    const server = await renderSettings();
    server.api.onPut('/account/photo').reply(200, buildUser({ photoUrl: '/photos/new' }));
    await pressButton(getPhotoButtonName('choose'));

    await screen.findByRole('button', { name: t('common.photo.remove') });
    expect(screen.getByLabelText(t('settings.profile.photo')).props.source).toEqual([
      {
        uri: 'https://api.adey.test/photos/new',
        headers: { Authorization: `Bearer ${TEST_TOKEN}` },
      },
    ]);
  });

  it('explains a refused camera permission', async () => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as never);
    await renderSettings();
    await pressButton(getPhotoButtonName('take'));

    expect(await screen.findByText(t('common.photo.cameraDenied'))).toBeOnTheScreen();
  });
});

describe('account', () => {
  it('signs out and deletes the token', async () => {
    await renderSettings();
    await pressButton(t('settings.signOut.action'));
    await pressDialogButton(t('settings.signOut.action'));

    await screen.findByLabelText(t('auth.signIn.contact'));
    expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
  });

  it('keeps the account when deletion is not confirmed', async () => {
    const server = await renderSettings();
    await pressButton(t('settings.deleteAccount.action'));
    await pressDialogButton(t('common.back'));

    expect(server.api.history.delete).toEqual([]);
  });

  it('says why an account cannot be deleted during a trip', async () => {
    const server = await renderSettings();
    server.api.onDelete('/account').reply(...createRefusal('trip_active'));
    await pressButton(t('settings.deleteAccount.action'));
    await pressDialogButton(t('settings.deleteAccount.confirm'));

    expect(await screen.findByText(t('refusals.trip_active'))).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('opens the privacy policy in the current language', async () => {
    await renderSettings();
    await pressControl('link', t('settings.about.privacy'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://api.adey.test/privacy?lang=en');
  });

  it('credits OpenStreetMap', async () => {
    await renderSettings();
    await pressButton(t('settings.credits.title'));
    await pressControl('link', /OpenStreetMap contributors/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });
});
