import { sql } from 'drizzle-orm';
import { AccountService } from '../../src/account/account.service';
import { startSentry, type CrashReporter } from '../../src/common/crash-reporter';
import { useTestServer, waitUntil } from '../support';
import { HttpReceiver } from '../support/http-receiver';

const sentry = new HttpReceiver();
let crashReporter: CrashReporter;
beforeAll(async () => {
  crashReporter = await startSentry(`http://key@${await sentry.start()}/1`);
});
afterAll(() => sentry.stop());
afterEach(() => jest.restoreAllMocks());

const server = useTestServer({
  adapters: { reportError: (error) => crashReporter.reportError(error) },
});

function findLeaks(text: string, secrets: string[]) {
  return secrets.filter((secret) => text.includes(secret));
}

it('logs a request as JSON, with the id that the response carries', async () => {
  const { headers } = await server.anonymous.get('/account');
  const line = await waitUntil(() =>
    server.logLines.find((text) => text.includes(headers['x-request-id']!)),
  );
  expect(JSON.parse(line)).toMatchObject({
    method: 'GET',
    route: '/account',
    status: 401,
    refusal: 'unauthenticated',
  });
});

it('reports a failed query to the log and to Sentry without its parameters', async () => {
  const secrets = ['+251911234567', 'Hana Bekele', '9.012345'];
  const [phone, name, lat] = secrets;
  jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  jest
    .spyOn(server.app.get(AccountService), 'updateAccount')
    .mockImplementation(
      () => server.db.execute(sql`select ${phone}::uuid, ${name}, ${lat}`) as never,
    );
  const hana = await server.createPassenger();
  await hana
    .patch('/account', { name })
    .expect(500, { code: 'internal_error', message: 'Unexpected server error' });

  const { body: event } = await waitUntil(() => sentry.requests[0]);
  for (const report of [event, server.logLines.join('')]) {
    expect(report).toContain('invalid input syntax for type uuid');
    expect(findLeaks(report, [...secrets, hana.token])).toEqual([]);
  }
});
