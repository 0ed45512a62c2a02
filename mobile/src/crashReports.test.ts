import { addBreadcrumb, close, flush, getClient } from '@sentry/react-native';
import { request } from 'node:http';
import { HttpReceiver } from '../../backend/test/support/http-receiver';
import { startCrashReports } from './crashReports';

const SECRETS = [
  '482913',
  '+251911234567',
  'hana@example.com',
  '8.997123',
  'eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9',
  'https://adey.example/follow/abc',
];

/** The preset replaces `fetch` with a native module that does not exist under Jest. */
function fetchWithNode(url: string, { method, body }: { method: string; body: string }) {
  return new Promise((resolve, reject) => {
    request(url, { method }, ({ statusCode }) =>
      resolve({ status: statusCode, headers: new Map() }),
    )
      .on('error', reject)
      .end(body);
  });
}

it('starts nothing without a DSN', () => {
  expect(startCrashReports(undefined)).toBeUndefined();
  expect(getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  const receiver = new HttpReceiver();
  let envelope: string;

  beforeAll(async () => {
    Object.assign(globalThis, { fetch: fetchWithNode });
    const reportError = startCrashReports(`http://key@${await receiver.start()}/1`)!;
    addBreadcrumb({ message: SECRETS.join(' and ') });
    reportError(new TypeError(`Render failed for ${SECRETS.join(' and ')}`));
    await flush();
    envelope = receiver.requests.map(({ body }) => body).join('\n');
  });

  afterAll(async () => {
    await close();
    receiver.stop();
  });

  it('sends the error with its stack trace', () => {
    const [exception] = JSON.parse(envelope.split('\n')[2]!).exception.values;
    expect(exception).toMatchObject({
      type: 'TypeError',
      value: expect.stringMatching(/^Render failed for/),
    });
    expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
  });

  it('leaves out codes, contacts, coordinates, tokens and share links', () => {
    expect(envelope).toContain('[redacted]');
    expect(SECRETS.filter((secret) => envelope.includes(secret))).toEqual([]);
  });
});
