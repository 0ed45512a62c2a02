import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { createFakeServer, createRefusal, TEST_CODE, TEST_TOKEN } from '../../../test/fakeServer';
import { fillField, pressButton, pressControl, renderApp, t } from '../../../test/renderApp';
import { checkConnection } from '../../store/connectionStore';
import { useSessionStore } from '../../store/sessionStore';

const PHONE = '+251911234567';
const EMERGENCY_NUMBERS = { police: '991', ambulance: '939', desk: '+251900000000' };

async function submitContact(contact = PHONE) {
  await fillField(t('auth.signIn.contact'), contact);
  await pressButton(t('auth.signIn.submit'));
}

async function renderCodeStep(server = createFakeServer()) {
  await renderApp(server);
  await submitContact();
  await screen.findByText(t('auth.code.title'));
  return server;
}

async function renderSignUpStep() {
  const server = await renderCodeStep();
  await fillField(t('auth.code.label'), TEST_CODE);
  await screen.findByText(t('auth.signUp.title'));
  return server;
}

describe('sign-in', () => {
  it('requests a code for the normalized contact in the chosen language', async () => {
    const server = createFakeServer();
    await renderApp(server);
    await pressControl('radio', 'አማርኛ');
    await submitContact('\u202a0911 23 45 67\u202c');

    await screen.findByText('ኮዱን ያስገቡ');
    expect(server.getRequestBodies('post', '/auth/request-code')).toEqual([
      { contact: PHONE, language: 'am' },
    ]);
  });

  it('rejects an invalid contact without a request', async () => {
    const server = createFakeServer();
    await renderApp(server);
    await submitContact('0811');

    expect(await screen.findByRole('alert')).toHaveTextContent(t('fields.invalid_contact'));
    expect(server.getRequestBodies('post', '/auth/request-code')).toEqual([]);
  });

  it('offers e-mail when the server has no SMS gateway', async () => {
    const server = createFakeServer();
    server.api
      .onGet('/config')
      .reply(200, { smsEnabled: false, emergencyNumbers: EMERGENCY_NUMBERS });
    await renderApp(server);

    expect(await screen.findByText(t('auth.signIn.emailOnlyHint'))).toBeOnTheScreen();
  });

  it('retries a failed delivery with the contact that was typed', async () => {
    const server = createFakeServer();
    server.api.onPost('/auth/request-code').replyOnce(() => createRefusal('code_delivery_failed'));
    await renderApp(server);
    await submitContact();
    await screen.findByText(t('refusals.code_delivery_failed'));

    await pressButton(t('auth.signIn.submit'));

    expect(await screen.findByText(t('auth.code.sentTo', { contact: PHONE }))).toBeOnTheScreen();
  });

  it('opens the code step when a code was sent moments ago', async () => {
    const server = createFakeServer();
    server.api.onPost('/auth/request-code').reply(() => createRefusal('code_requested_too_soon'));
    await renderApp(server);
    await submitContact();

    expect(await screen.findByLabelText(t('auth.code.label'))).toBeOnTheScreen();
  });
});

describe('code', () => {
  it('shows a wrong code inline and keeps it', async () => {
    await renderCodeStep();
    await fillField(t('auth.code.label'), '000 000');

    expect(await screen.findByRole('alert')).toHaveTextContent(t('refusals.wrong_code'));
    expect(screen.getByLabelText(t('auth.code.label'))).toHaveDisplayValue('000 000');
  });

  it('returns to the code step after a restart', async () => {
    await renderApp(await renderCodeStep());

    expect(await screen.findByText(t('auth.code.sentTo', { contact: PHONE }))).toBeOnTheScreen();
  });

  it('goes back with the contact still filled in', async () => {
    await renderCodeStep();
    await pressButton(t('common.back'));

    expect(await screen.findByLabelText(t('auth.signIn.contact'))).toHaveDisplayValue(PHONE);
  });

  it('offers a new code only after 30 seconds', async () => {
    const server = await renderCodeStep();
    expect(screen.queryByText(t('auth.code.resend'))).toBeNull();

    server.clockOffsetMs = 31_000;
    await checkConnection();
    await pressButton(t('auth.code.resend'));

    await screen.findByText(t('auth.code.resent'));
    expect(server.getRequestBodies('post', '/auth/request-code')).toHaveLength(2);
  });

  it('stores the token in secure storage', async () => {
    await renderSignUpStep();

    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[1]).toBe(TEST_TOKEN);
  });

  it('lets a suspended user call the desk from the blocked message', async () => {
    const server = createFakeServer();
    server.api
      .onGet('/config')
      .reply(200, { smsEnabled: true, emergencyNumbers: EMERGENCY_NUMBERS });
    server.api.onPost('/auth/verify').reply(() => createRefusal('suspended'));
    await renderCodeStep(server);
    await fillField(t('auth.code.label'), TEST_CODE);

    await screen.findByText(t('auth.blocked.title'));
    await pressButton(t('auth.blocked.callDesk'));
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+251900000000');
  });
});

describe('sign-up', () => {
  it('returns to sign-up after a restart, with the verified phone filled in', async () => {
    await renderApp(await renderSignUpStep());

    expect(await screen.findByLabelText(t('auth.profile.phone'))).toHaveDisplayValue(PHONE);
  });

  it('names each missing or invalid field', async () => {
    await renderSignUpStep();
    await fillField(t('auth.profile.phone'), '0111234567');
    await pressButton(t('auth.signUp.submit'));

    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map((alert) => alert.props.children)).toEqual([
      t('auth.signUp.roleRequired'),
      t('fields.required'),
      t('fields.invalid_phone'),
    ]);
  });

  it('creates the account with the chosen role', async () => {
    const server = await renderSignUpStep();
    await pressControl('radio', t('common.roles.driver'));
    await fillField(t('auth.profile.name'), 'ሰላም ታደሰ');
    await pressButton(t('auth.signUp.submit'));

    await waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
    expect(server.getRequestBodies('post', '/account')).toEqual([
      { role: 'driver', name: 'ሰላም ታደሰ', phone: PHONE, language: 'en' },
    ]);
  });
});
