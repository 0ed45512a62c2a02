import { DAY_MS, MINUTE_MS } from '@adey/core';
import { DatabaseService } from '../../src/database/database.service';
import { outboxMessages } from '../../src/database/schema/outbox';
import { createGatewaySmsSender } from '../../src/messaging/gateway-sms-sender';
import { OutboxService } from '../../src/messaging/outbox.service';
import { createSmtpMailSender } from '../../src/messaging/smtp-mail-sender';
import { TestServer, useTestServer, waitUntil } from '../support';
import { HttpReceiver } from '../support/http-receiver';
import { SmtpReceiver } from '../support/smtp-receiver';
import { createTripSteps, getOutcome, postStatus } from '../trips/trip-steps';

const EMAIL = 'hana@example.com';
const PHONE = '+251911234567';

describe('with an SMTP server and an SMS gateway', () => {
  const smtp = new SmtpReceiver();
  const gateway = new HttpReceiver();
  let server: TestServer;

  beforeAll(async () => {
    const mail = createSmtpMailSender(await smtp.start(), 'Adey <codes@adey.test>');
    const sms = createGatewaySmsSender(`http://${await gateway.start()}/sendsms?username=adey`);
    server = await new TestServer({ adapters: { mail, sms } }).start();
  });
  beforeEach(async () => {
    await server.resetData();
    smtp.isRefusing = false;
    smtp.mails.length = 0;
    gateway.getStatus = () => 202;
    gateway.requests.length = 0;
  });
  afterAll(async () => {
    gateway.stop();
    await server.stop();
    await smtp.stop();
  });

  function requestCode(contact: string, language = 'am') {
    return server.anonymous.post('/auth/request-code', { contact, language });
  }

  function enqueueMessage(to: string, text = 'Your driver is Selam', beforeCommit = () => {}) {
    return server.app.get(DatabaseService).runTransaction(async (tx) => {
      await server.app.get(OutboxService).enqueueMessage(tx, { to, subject: 'Adey', text });
      beforeCommit();
    });
  }

  function getSentSms() {
    return gateway.requests.map(({ url }) => Object.fromEntries(url.searchParams));
  }

  it('signs in with a code that arrives through SMTP', async () => {
    await requestCode(' Hana@Example.com ').expect(200);
    expect(smtp.mails).toMatchObject([{ to: [EMAIL], subject: 'የአደይ መግቢያ ኮድዎ', html: false }]);
    const code = /\d{6}/.exec(smtp.mails[0]!.text)![0];
    await server.anonymous.post('/auth/verify', { contact: EMAIL, code }).expect(200);
  });

  it.each([
    ['am', '2'],
    ['en', '0'],
  ])('sends a code in %s with the gateway coding %s', async (language, coding) => {
    await requestCode(PHONE, language).expect(200);
    expect(getSentSms()).toMatchObject([{ username: 'adey', to: PHONE, coding, charset: 'UTF-8' }]);
  });

  it.each([EMAIL, PHONE])('reports a refused delivery to %s as retryable', async (contact) => {
    smtp.isRefusing = true;
    gateway.getStatus = () => 403;
    expect(await getOutcome(requestCode(contact))).toBe('503 code_delivery_failed');
  });

  it("delivers a trip's texts in order after the gateway refused the first", async () => {
    gateway.getStatus = () => 503;
    const rider = { name: 'Almaz', phone: PHONE };
    const { passenger, trip } = await createTripSteps(server).createRide('assigned', { rider });
    await server.runDueWork();
    gateway.getStatus = () => 202;
    gateway.requests.length = 0;
    await postStatus(passenger, trip, 'cancelled');
    await server.runDueWork();
    await server.advanceClock(MINUTE_MS);
    expect(getSentSms().map(({ text }) => text)).toEqual([
      expect.stringContaining('Selam'),
      expect.stringContaining('No car is coming'),
    ]);
  });

  it("keeps a user's text out of the gateway's other parameters", async () => {
    const text = 'Hana&to=0900000000#50% +';
    await enqueueMessage(PHONE, text);
    await server.runDueWork();
    expect(getSentSms()).toMatchObject([{ to: PHONE, text }]);
  });

  it('sends nothing for a transaction that rolled back', async () => {
    const failTransaction = () => {
      throw new Error('Rolled back');
    };
    await expect(enqueueMessage(PHONE, 'Text', failTransaction)).rejects.toThrow('Rolled back');
    await server.runDueWork();
    expect(getSentSms()).toEqual([]);
  });

  it('delivers an owed message once after a restart', async () => {
    smtp.isRefusing = true;
    await enqueueMessage(EMAIL);
    await server.restart();
    smtp.isRefusing = false;
    await server.advanceClock(MINUTE_MS);
    await server.advanceClock(MINUTE_MS);
    expect(smtp.mails).toMatchObject([{ text: 'Your driver is Selam' }]);
  });

  it('abandons a message that has failed for a day', async () => {
    gateway.getStatus = () => 500;
    await enqueueMessage(PHONE);
    await server.runDueWork();
    await server.advanceClock(DAY_MS);
    expect(await server.db.$count(outboxMessages)).toBe(0);
  });

  it('holds up neither a trip nor mail while the gateway does not answer', async () => {
    let resolveStatus: (status: number) => void;
    const pendingStatus = new Promise<number>((resolve) => (resolveStatus = resolve));
    gateway.getStatus = () => pendingStatus;
    const rider = { name: 'Almaz', phone: PHONE };
    const { trip } = await createTripSteps(server).createRide('completed', { rider });
    await enqueueMessage(EMAIL);
    await waitUntil(() => smtp.mails.length > 0 && gateway.requests.length > 0);
    expect(trip.status).toBe('completed');
    resolveStatus!(202);
    await server.runDueWork();
  });
});

describe('with no SMS gateway', () => {
  const server = useTestServer({ adapters: { sms: undefined } });

  it('tells the app that SMS is off', async () => {
    expect((await server.anonymous.get('/config')).body.smsEnabled).toBe(false);
  });

  it('refuses to send a code to a phone', async () => {
    const request = server.anonymous.post('/auth/request-code', { contact: PHONE });
    expect(await getOutcome(request)).toBe('400 sms_not_configured');
  });
});
