import { DAY_MS, SESSION_IDLE_TIMEOUT_MS } from '@adey/core';
import { JwtService } from '@nestjs/jwt';
import { SessionService } from '../../src/auth/session.service';
import { TestSocket, useTestServer } from '../support';
import { createTripSteps, getOutcome } from '../trips/trip-steps';

const SIGN_UP = { role: 'passenger', name: 'ሐና በቀለ', phone: '0911 23 45 67' };

const server = useTestServer();
const { createOnlineDriver } = createTripSteps(server);

async function openSession(contact = 'hana@example.com') {
  return server.createClient(await server.app.get(SessionService).createSession(contact));
}

describe('a session', () => {
  it('lasts until the last millisecond of 30 days', async () => {
    const hana = await server.createPassenger();
    await server.advanceClock(SESSION_IDLE_TIMEOUT_MS - 1);
    await hana.get('/account').expect(200);
  });

  it('ends after 30 days without use, with its socket', async () => {
    const hana = await server.createPassenger();
    const socket = await server.connectSocket(hana);
    await server.advanceClock(SESSION_IDLE_TIMEOUT_MS);
    expect(await getOutcome(hana.get('/account'))).toBe('401 unauthenticated');
    await socket.waitForDisconnect();
  });

  it('counts its 30 days from its last use', async () => {
    const hana = await server.createPassenger();
    await server.advanceClock(20 * DAY_MS);
    await hana.get('/account').expect(200);
    await server.advanceClock(29 * DAY_MS);
    await hana.get('/account').expect(200);
  });

  it('refuses a token that was signed with another secret', async () => {
    const hana = await server.createPassenger();
    const otherSigner = new JwtService({ secret: 'another secret' });
    const token = otherSigner.sign(otherSigner.decode(hana.token));
    await server.createClient(token).get('/account').expect(401);
  });
});

describe('sign-out', () => {
  it('ends the session and closes its socket', async () => {
    const hana = await server.createPassenger();
    const socket = await server.connectSocket(hana);
    await hana.post('/auth/sign-out').expect(200);
    await hana.get('/account').expect(401);
    await socket.waitForDisconnect();
    expect(socket.getEvents('session:closed')).toEqual([{ code: 'unauthenticated' }]);
  });

  it('leaves her other device signed in', async () => {
    const hana = await server.createPassenger();
    const otherDevice = await openSession(hana.contact);
    const socket = await server.connectSocket(otherDevice);
    await hana.post('/auth/sign-out').expect(200);
    await otherDevice.patch('/account', { language: 'am' }).expect(200);
    expect(await socket.waitForEvent('account')).toMatchObject({ language: 'am' });
  });

  it('sets a driver offline', async () => {
    const driver = await createOnlineDriver();
    await driver.post('/auth/sign-out').expect(200);
    const { body } = await (await openSession(driver.contact)).get('/driver/presence');
    expect(body.online).toBe(false);
  });
});

describe('a socket', () => {
  it('accepts the token in `auth`, as a browser sends it', async () => {
    const { token } = await server.createPassenger();
    const socket = new TestSocket(server.url);
    socket.client.auth = { token };
    await expect(socket.connect()).resolves.toBeUndefined();
    socket.client.disconnect();
  });

  it.each([undefined, 'not-a-token'])('is refused with the token %s', async (token) => {
    await expect(server.connectSocket({ token })).rejects.toThrow('unauthenticated');
  });

  it('is refused before sign-up', async () => {
    await expect(server.connectSocket(await openSession())).rejects.toThrow('sign_up_required');
  });
});

describe('sign-up', () => {
  it('is required before any other route', async () => {
    const session = await openSession();
    expect(await getOutcome(session.get('/trips'))).toBe('403 sign_up_required');
  });

  it('keeps the token valid and normalises the phone number', async () => {
    const session = await openSession();
    await session.post('/account', SIGN_UP).expect(201);
    const { body } = await session.get('/account').expect(200);
    expect(body).toMatchObject({ name: 'ሐና በቀለ', phone: '+251911234567', status: 'active' });
  });

  it('creates one account for a double tap', async () => {
    const session = await openSession();
    const signUp = () => getOutcome(session.post('/account', SIGN_UP));
    expect((await Promise.all([signUp(), signUp()])).sort()).toEqual(['201', '409 account_exists']);
  });

  it('does not offer the operator role', async () => {
    const session = await openSession();
    const { body } = await session.post('/account', { ...SIGN_UP, role: 'operator' }).expect(400);
    expect(body.fields).toEqual({ role: 'invalid' });
  });

  it('does not reserve the phone number that an e-mail user typed', async () => {
    await (await openSession('other@example.com')).post('/account', SIGN_UP).expect(201);
    await (await openSession('+251911234567')).post('/account', SIGN_UP).expect(201);
  });

  it('names every invalid field', async () => {
    const session = await openSession();
    const { body } = await session.post('/account', { name: ' ', phone: '0111234567' }).expect(400);
    expect(body.fields).toEqual({ role: 'required', name: 'required', phone: 'invalid_phone' });
  });
});

describe('editing an account', () => {
  it('changes only the given fields', async () => {
    const hana = await server.createPassenger();
    const { body } = await hana.patch('/account', { phone: '712345678', name: null }).expect(200);
    expect(body).toMatchObject({
      name: 'Hana Bekele',
      phone: '+251712345678',
      authSubject: hana.contact,
    });
  });

  it('ignores fields that are not hers to set', async () => {
    const hana = await server.createPassenger();
    const { body } = await hana.patch('/account', {
      role: 'operator',
      ratingAvg: 5,
      photoJpeg: 'x',
    });
    expect(body).toMatchObject({ role: 'passenger', ratingAvg: null, photoUrl: null });
  });
});
