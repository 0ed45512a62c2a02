import type { NestExpressApplication } from '@nestjs/platform-express';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from '../../dev/database';
import { runDueWork } from '../../dev/due-work';
import { Inbox } from '../../dev/inbox';
import { MovableClock } from '../../dev/movable-clock';
import { createDevSettings } from '../../dev/settings';
import { SessionService } from '../../src/auth/session.service';
import type { Adapters } from '../../src/common/adapters';
import type { Settings } from '../../src/common/settings';
import { DatabaseService } from '../../src/database/database.service';
import {
  driverProfiles,
  users,
  type DriverProfileRow,
  type UserRow,
} from '../../src/database/schema/users';
import { createServer } from '../../src/server';
import { createHttpClient, type TestUser } from './http-client';
import { TestSocket } from './test-socket';

export interface TestServerOptions {
  settings?: Partial<Settings>;
  adapters?: Partial<Adapters>;
  /** An existing database, which `stop` leaves in place. */
  databaseUrl?: string;
  clock?: MovableClock;
}

/** 09:00 on a Monday in Addis Ababa. */
export const TEST_START_TIME = new Date('2027-03-01T06:00:00.000Z');

const DELETE_ALL_ROWS = sql`
  do $$
  begin
    -- Waits for any sweep that is in the middle of a transaction.
    execute (
      select 'lock table ' || string_agg(quote_ident(tablename), ', ') || ' in exclusive mode'
      from pg_tables where schemaname = 'public'
    );
    -- One statement, so that foreign keys are checked only after every table is empty.
    execute (
      select 'with ' || string_agg(format('%I as (delete from public.%1$I)', tablename), ', ') || ' select'
      from pg_tables where schemaname = 'public'
    );
  end $$`;

let userCount = 0;

/** The real server on a scratch database. Its clock stands still until a test moves it. */
export class TestServer {
  app!: NestExpressApplication;
  url!: string;
  readonly settings: Settings;
  readonly databaseUrl: string;
  readonly clock: MovableClock;
  readonly inbox = new Inbox();
  readonly notifications: { userId: string; kind: string; payload: unknown }[] = [];
  readonly logLines: string[] = [];
  readonly anonymous = this.createClient();
  private readonly photoDirectory = join(tmpdir(), `adey-photos-${randomUUID()}`);
  private readonly sockets: TestSocket[] = [];

  constructor(private readonly options: TestServerOptions = {}) {
    this.clock = options.clock ?? new MovableClock({ now: () => TEST_START_TIME });
    this.databaseUrl = options.databaseUrl ?? getScratchDatabaseUrl('test');
    this.settings = {
      ...createDevSettings({
        DATABASE_URL: this.databaseUrl,
        PHOTO_DIRECTORY: this.photoDirectory,
      }),
      ...options.settings,
    };
  }

  get db() {
    return this.app.get(DatabaseService).db;
  }

  async start() {
    await createDatabase(this.databaseUrl, process.env.TEMPLATE_DATABASE_URL);
    this.app = await createServer(this.settings, {
      clock: this.clock,
      mail: this.inbox,
      sms: this.inbox,
      notify: (userId, kind, payload) => void this.notifications.push({ userId, kind, payload }),
      logStream: { write: (line) => this.recordLogLine(line) },
      ...this.options.adapters,
    });
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    Object.assign(this.settings, { publicUrl: this.options.settings?.publicUrl ?? this.url });
    return this;
  }

  /** Starts a new application on the same database. Existing clients follow it to its new port. */
  async restart() {
    await this.app.close();
    await this.start();
  }

  async stop() {
    this.closeSockets();
    await this.app?.close();
    await rm(this.photoDirectory, { recursive: true, force: true });
    if (!this.options.databaseUrl) await dropDatabase(this.databaseUrl);
  }

  async resetData() {
    this.closeSockets();
    await this.app.get(DatabaseService).runTransaction((tx) => tx.db.execute(DELETE_ALL_ROWS));
    this.clock.setTime(TEST_START_TIME);
    this.inbox.clearMessages();
    this.notifications.length = 0;
    this.logLines.length = 0;
  }

  runDueWork() {
    return runDueWork(this.app);
  }

  async advanceClock(durationMs: number) {
    this.clock.advanceTime(durationMs);
    await this.runDueWork();
  }

  /** Delivers the outbox, then returns the messages to `contact`, newest first. */
  async readMessages(contact: string) {
    await this.runDueWork();
    return this.inbox.getMessages(contact);
  }

  createClient(token?: string) {
    return createHttpClient(() => this.url, token);
  }

  async connectSocket({ token }: { token?: string }) {
    const socket = new TestSocket(this.url, token);
    this.sockets.push(socket);
    await socket.connect();
    return socket;
  }

  createPassenger(values: Partial<UserRow> = {}) {
    return this.createUser({ role: 'passenger', name: 'Hana Bekele', ...values });
  }

  createOperator(values: Partial<UserRow> = {}) {
    return this.createUser({ role: 'operator', name: 'Meron Alemu', ...values });
  }

  /** An approved driver. Her photo ids have no files. */
  async createDriver(values: Partial<UserRow> = {}, profileValues: Partial<DriverProfileRow> = {}) {
    const driver = await this.createUser({
      role: 'driver',
      name: 'Selam Tesfaye',
      photoId: randomUUID(),
      ...values,
    });
    const serialNumber = driver.user.phone.slice(-5);
    await this.db.insert(driverProfiles).values({
      userId: driver.id,
      genderDeclared: 'female',
      licenceNo: `DL-${serialNumber}`,
      licenceExpiry: '2035-12-31',
      licencePhotoId: randomUUID(),
      plate: `3-AA-B${serialNumber}`,
      carMake: 'Toyota',
      carModel: 'Vitz',
      carColour: 'Silver',
      approval: 'approved',
      submittedAt: this.clock.now(),
      ...profileValues,
    });
    return driver;
  }

  /** Inserts an account and signs it in. Its contact defaults to its phone number. */
  async createUser(values: Partial<UserRow> & Pick<UserRow, 'role' | 'name'>): Promise<TestUser> {
    userCount += 1;
    const phone = values.phone ?? `+25197${String(userCount).padStart(7, '0')}`;
    const contact = values.authSubject ?? phone;
    const [user] = await this.db
      .insert(users)
      .values({
        authSubject: contact,
        phone,
        language: 'en',
        createdAt: this.clock.now(),
        ...values,
      })
      .returning();
    const token = await this.app.get(SessionService).createSession(contact);
    return { ...this.createClient(token), id: user!.id, token, contact, user: user! };
  }

  private closeSockets() {
    for (const socket of this.sockets.splice(0)) socket.client.disconnect();
  }

  /** Also prints the causes of a 500 and of failed background work, which a test cannot see. */
  private recordLogLine(line: string) {
    this.logLines.push(line);
    const { level, context, msg, err } = JSON.parse(line);
    if (level === 'error' && /RefusalFilter|SweeperService|DatabaseService/.test(context)) {
      process.stderr.write(`${msg}: ${err?.stack}\n`);
    }
  }
}

/** One server for the test file. Data and clock are reset before each test unless `keepData`. */
export function useTestServer(options: TestServerOptions & { keepData?: boolean } = {}) {
  const server = new TestServer(options);
  beforeAll(() => server.start());
  if (!options.keepData) beforeEach(() => server.resetData());
  afterAll(() => server.stop());
  return server;
}
