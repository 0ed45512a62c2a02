import { sql } from 'drizzle-orm';
import { startSentry, type CrashReporter } from '../../src/common/crash-reporter';
import {
  CONTACT_PHONE,
  postContact,
  postIncident,
  sendSos,
  shareTrip,
} from '../safety/safety-steps';
import { useTestServer, waitUntil } from '../support';
import { HttpReceiver } from '../support/http-receiver';
import { createTripSteps } from '../trips/trip-steps';

const POSITION = { lat: 9.012345, lng: 38.765432 };
const NEW_CONTACT = '+251944556677';

const sentryReceiver = new HttpReceiver();
let crashReporter: CrashReporter;
let secrets: string[];

const logLines: string[] = [];
const server = useTestServer({
  keepData: true,
  settings: { logLevel: 'debug' },
  adapters: {
    logStream: { write: (line) => void logLines.push(line) },
    reportError: (error) => crashReporter.reportError(error),
  },
});

function findSecrets(text: string) {
  return secrets.filter((secret) => new RegExp(`(?<![\\da-f])${secret}(?![\\da-f])`).test(text));
}

/** Handles a code, a token, a share link, phones and coordinates, first well and then failing. */
beforeAll(async () => {
  crashReporter = await startSentry(`http://key@${await sentryReceiver.start()}/1`);
  const { passenger, driver, trip } = await createTripSteps(server).createRide('in_progress');
  const linkPath = await shareTrip(passenger, trip);
  await server.anonymous.post('/auth/request-code', { contact: NEW_CONTACT });
  const code = (await server.readMessages(NEW_CONTACT))[0]!.code!;
  const { body: session } = await server.anonymous.post('/auth/verify', {
    contact: NEW_CONTACT,
    code,
  });
  await server.anonymous.get(linkPath).expect(200);
  await server.anonymous.get(`${linkPath}/unknown`).expect(404);
  await passenger.get('/places/reverse').query(POSITION).expect(200);
  await postContact(passenger);

  const sendSms = jest.spyOn(server.inbox, 'sendSms').mockImplementation(async ({ to, text }) => {
    throw new Error(`The gateway refused "${text}" to ${to}`);
  });
  await sendSos(passenger, POSITION);
  await server.runDueWork();
  await server.anonymous.post('/auth/request-code', { contact: driver.contact }).expect(503);
  const smsTexts = sendSms.mock.calls.map(([{ text }]) => text);

  // PostgreSQL quotes the failing row in its error, and Drizzle quotes the query's parameters.
  await server.db.execute(sql`alter table incidents add check (false) not valid`);
  await postIncident(driver, 'sos', POSITION).expect(500);
  await server.db.execute(sql`alter table share_links rename to missing_share_links`);
  await server.anonymous.get(linkPath).expect(500);
  await crashReporter.flushReports();

  secrets = [
    code,
    /\d{6}/.exec(smsTexts.at(-1)!)![0],
    session.token,
    driver.token,
    linkPath.split('/').at(-1)!,
    smsTexts[0]!.split('/').at(-1)!,
    ...[NEW_CONTACT, CONTACT_PHONE, passenger.user.phone, driver.user.phone].map((phone) =>
      phone.slice(1),
    ),
    String(POSITION.lat),
    String(POSITION.lng),
  ];
});

afterAll(() => sentryReceiver.stop());

it('logs failures without a code, token, share link, phone or coordinate', () => {
  const log = logLines.join('');
  expect(log).toContain('The gateway refused');
  expect(log).toContain('violates check constraint');
  expect(findSecrets(log)).toEqual([]);
});

it('sends Sentry events without a code, token, share link, phone or coordinate', async () => {
  const readEvents = () => sentryReceiver.requests.map(({ body }) => body).join('');
  await waitUntil(
    () =>
      ['violates check constraint', 'does not exist'].every((text) => readEvents().includes(text)),
    'both crash reports',
  );
  expect(findSecrets(readEvents())).toEqual([]);
});
