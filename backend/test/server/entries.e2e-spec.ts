import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from '../../dev/database';
import { TcpProxy } from '../../dev/tcp-proxy';
import { createHttpClient, waitUntil } from '../support';
import { HttpReceiver } from '../support/http-receiver';

const OPERATOR_ARGUMENTS = ['--contact', '0911 00 00 01', '--name', 'Meron Alemu'];
const START_TIMEOUT_MS = 90_000;
jest.setTimeout(2 * START_TIMEOUT_MS);

const photoDirectory = mkdtempSync(join(tmpdir(), 'adey-photos-'));
const children: ChildProcess[] = [];
let databaseUrl: string;

beforeEach(() => {
  databaseUrl = getScratchDatabaseUrl('test');
});
afterEach(async () => {
  for (const child of children.splice(0)) child.kill('SIGKILL');
  await dropDatabase(databaseUrl);
});
afterAll(() => rmSync(photoDirectory, { recursive: true }));

function spawnEntry(entryPath: string, env: Record<string, string>, args: string[] = []) {
  const nodeOptions = ['-C', 'adey-source', '-r', '@swc-node/register'];
  const child = spawn(process.execPath, [...nodeOptions, entryPath, ...args], {
    cwd: resolve(__dirname, '../..'),
    env,
  });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output: output.trim() }));
  const connectClient = async () => {
    const [url] = await waitUntil(
      () => /http:\/\/127\.0\.0\.1:\d+/.exec(output),
      'the URL',
      START_TIMEOUT_MS,
    );
    return createHttpClient(() => url);
  };
  return { child, result, connectClient };
}

async function createFirstOperator() {
  await createDatabase(databaseUrl);
  return spawnEntry('src/create-operator.ts', { DATABASE_URL: databaseUrl }, OPERATOR_ARGUMENTS)
    .result;
}

describe('the production entry', () => {
  it('names every missing or invalid setting', async () => {
    const { exitCode, output } = await spawnEntry('src/main.ts', {
      JWT_SECRET: 'short',
      MAIL_FROM: '',
    }).result;
    expect(exitCode).toBe(1);
    expect(output.split('\n').slice(1)).toEqual([
      '  DATABASE_URL: missing',
      '  PUBLIC_URL: missing',
      '  JWT_SECRET: must have at least 32 characters',
      '  PHOTO_DIRECTORY: missing',
      '  SMTP_URL: missing',
      '  MAIL_FROM: missing',
    ]);
  });

  it('finishes a request in progress after SIGTERM, and then exits', async () => {
    await createDatabase(databaseUrl);
    const gateway = new HttpReceiver();
    const gatewayHost = await gateway.start();
    const entry = spawnEntry('src/main.ts', {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'https://adey.test',
      JWT_SECRET: 's'.repeat(32),
      PHOTO_DIRECTORY: photoDirectory,
      SMTP_URL: `smtp://${gatewayHost}`,
      MAIL_FROM: 'codes@adey.test',
      SMS_GATEWAY_URL: `http://${gatewayHost}`,
      PORT: '0',
    });
    const client = await entry.connectClient();
    gateway.getStatus = async () => {
      entry.child.kill('SIGTERM');
      await waitUntil(
        () =>
          client.get('/health').then(
            () => false,
            () => true,
          ),
        'the port to close',
      );
      return 202;
    };
    await client.post('/auth/request-code', { contact: '0911234567' }).expect(200);
    expect((await entry.result).exitCode).toBe(0);
    gateway.stop();
  });
});

describe('the first-operator command', () => {
  it('works once', async () => {
    expect(await createFirstOperator()).toEqual({
      exitCode: 0,
      output: expect.stringContaining('+251911000001'),
    });
    expect(await createFirstOperator()).toEqual({
      exitCode: 1,
      output: expect.stringContaining('already exists'),
    });
  });
});

describe('the dev entry', () => {
  function spawnDevEntry(url = databaseUrl) {
    return spawnEntry('dev/main.ts', {
      DATABASE_URL: url,
      PHOTO_DIRECTORY: photoDirectory,
      PORT: '0',
      DEMO: '0',
    });
  }

  it('creates its database, with an operator who signs in through the inbox', async () => {
    const client = await spawnDevEntry().connectClient();
    const contact = 'operator@adey.test';
    await client.post('/auth/request-code', { contact }).expect(200);
    const [{ code }] = (await client.get(`/dev/inbox?contact=${contact}`)).body.items;
    expect((await client.post('/auth/verify', { contact, code })).body.user.role).toBe('operator');
  });

  it('refuses a database with accounts that it did not seed', async () => {
    await createFirstOperator();
    expect(await spawnDevEntry().result).toEqual({
      exitCode: 1,
      output: expect.stringContaining('did not seed'),
    });
  });

  it('says in one line what to set when the database is unreachable', async () => {
    const proxy = new TcpProxy(databaseUrl);
    proxy.cutConnections();
    const { output } = await spawnDevEntry(await proxy.start()).result;
    proxy.stop();
    expect(output).toMatch(/^Cannot connect to PostgreSQL.*set DATABASE_URL.*$/);
  });
});
