import { CODE_LIFETIME_MS, CODE_RESEND_INTERVAL_MS, HOUR_MS } from '@adey/core';
import { signInCodes } from '../../src/database/schema/sessions';
import { useTestServer } from '../support';

const PHONE = '+251911234567';

const server = useTestServer();
afterEach(() => jest.restoreAllMocks());

function requestCode(contact = PHONE, language?: string) {
  return server.anonymous.post('/auth/request-code', { contact, language });
}

function verifyCode(code: string, contact = PHONE) {
  return server.anonymous.post('/auth/verify', { contact, code });
}

async function receiveCode(contact = PHONE) {
  await requestCode(contact).expect(200);
  return server.inbox.getMessages(contact)[0]!.code!;
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function failAttempts(code: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    const { body } = await verifyCode(getWrongCode(code)).expect(400);
    expect(body.code).toBe('wrong_code');
  }
}

describe('a sign-in code', () => {
  it('gives a new contact a token and no user', async () => {
    const { body } = await verifyCode(await receiveCode()).expect(200);
    expect(body).toEqual({ token: expect.any(String), user: null });
  });

  it('gives a known contact her account', async () => {
    const hana = await server.createPassenger({ phone: PHONE });
    const { body } = await verifyCode(await receiveCode()).expect(200);
    expect(body.user).toMatchObject({ id: hana.id, role: 'passenger' });
  });

  it('is stored hashed', async () => {
    const code = await receiveCode();
    const [row] = await server.db.select().from(signInCodes);
    expect(code).toMatch(/^\d{6}$/);
    expect(row!.codeHash).not.toContain(code);
  });

  it('works once, even when two requests race', async () => {
    const code = await receiveCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('works until the last millisecond of its 5 minutes', async () => {
    const code = await receiveCode();
    await server.advanceClock(CODE_LIFETIME_MS - 1);
    await verifyCode(code).expect(200);
  });

  it('expires after 5 minutes', async () => {
    const code = await receiveCode();
    await server.advanceClock(CODE_LIFETIME_MS);
    const { body } = await verifyCode(code).expect(400);
    expect(body.code).toBe('code_expired');
  });

  it('works on the fifth attempt', async () => {
    const code = await receiveCode();
    await failAttempts(code, 4);
    await verifyCode(code).expect(200);
  });

  it('is refused on the sixth attempt', async () => {
    const code = await receiveCode();
    await failAttempts(code, 5);
    const { body } = await verifyCode(code).expect(400);
    expect(body.code).toBe('code_expired');
  });

  it('counts parallel attempts', async () => {
    const wrongCode = getWrongCode(await receiveCode());
    const responses = await Promise.all(Array.from({ length: 12 }, () => verifyCode(wrongCode)));
    expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  });

  it('does not sign in another contact', async () => {
    await verifyCode(await receiveCode(), 'other@example.com').expect(400);
  });

  it('accepts the contact and the code as people type them', async () => {
    await requestCode('0911 23 45 67').expect(200);
    const code = server.inbox.getMessages(PHONE)[0]!.code!;
    await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}`, '+251 (0)911-234-567').expect(200);
  });

  it.each([
    ['am', /የአደይ/],
    ['en', /Adey/],
  ])('fits one 70-character message in %s', async (language, expectedText) => {
    await requestCode(PHONE, language).expect(200);
    const { text } = server.inbox.getMessages(PHONE)[0]!;
    expect(text).toMatch(expectedText);
    expect(text.length).toBeLessThanOrEqual(70);
  });

  it("is written in the account's language", async () => {
    await server.createPassenger({ phone: PHONE, language: 'am' });
    await requestCode(PHONE, 'en').expect(200);
    expect(server.inbox.getMessages(PHONE)[0]!.text).toContain('የአደይ');
  });
});

describe('code limits', () => {
  it('allows one code every 30 seconds', async () => {
    await requestCode().expect(200);
    await server.advanceClock(CODE_RESEND_INTERVAL_MS - 1);
    expect((await requestCode().expect(429)).body.code).toBe('code_requested_too_soon');
    await server.advanceClock(1);
    await requestCode().expect(200);
  });

  it('sends one code for parallel requests', async () => {
    await Promise.all(Array.from({ length: 6 }, () => requestCode()));
    expect(server.inbox.getMessages(PHONE)).toHaveLength(1);
  });

  it('allows five codes in any hour', async () => {
    for (let index = 0; index < 5; index += 1) {
      await requestCode().expect(200);
      await server.advanceClock(CODE_RESEND_INTERVAL_MS);
    }
    await server.advanceClock(HOUR_MS - 5 * CODE_RESEND_INTERVAL_MS - 1);
    expect((await requestCode().expect(429)).body.code).toBe('code_limit_reached');
    await server.advanceClock(1);
    await requestCode().expect(200);
  });

  it('does not count codes that could not be delivered', async () => {
    const sendSms = jest.spyOn(server.inbox, 'sendSms').mockRejectedValue(new Error('No route'));
    for (let index = 0; index < 6; index += 1) {
      expect((await requestCode().expect(503)).body.code).toBe('code_delivery_failed');
    }
    sendSms.mockRestore();
    await verifyCode(await receiveCode()).expect(200);
  });

  it('keeps the previous code when the next one cannot be delivered', async () => {
    const code = await receiveCode();
    await server.advanceClock(CODE_RESEND_INTERVAL_MS);
    jest.spyOn(server.inbox, 'sendSms').mockRejectedValue(new Error('No route'));
    await requestCode().expect(503);
    await verifyCode(code).expect(200);
  });
});

describe('contacts', () => {
  it('answers a code request the same for known, unknown and suspended contacts', async () => {
    const known = await server.createPassenger();
    const suspended = await server.createPassenger({ status: 'suspended' });
    for (const contact of [known.contact, suspended.contact, PHONE]) {
      await requestCode(contact).expect(200, {});
    }
  });

  it('reveals a suspension only after the right code', async () => {
    await server.createPassenger({ phone: PHONE, status: 'suspended' });
    const code = await receiveCode();
    await failAttempts(code, 1);
    expect((await verifyCode(code).expect(403)).body.code).toBe('suspended');
  });

  it('does not open the account of an e-mail user with the phone number that she typed', async () => {
    await server.createPassenger({ authSubject: 'hana@example.com', phone: PHONE });
    const { body } = await verifyCode(await receiveCode()).expect(200);
    expect(body.user).toBeNull();
  });

  it('names the field of an invalid contact', async () => {
    const { body } = await requestCode('0811234567').expect(400);
    expect(body).toMatchObject({ code: 'invalid_input', fields: { contact: 'invalid_contact' } });
  });
});
