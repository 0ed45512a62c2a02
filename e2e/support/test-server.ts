import {
  addMs,
  PRESENCE_MAX_AGE_MS,
  SECOND_MS,
  type DriverProfile,
  type Health,
  type LatLng,
  type Page,
  type SignUpRequest,
  type Trip,
  type User,
  type VerifyResponse,
} from '@adey/core';
import { expect } from '@playwright/test';
import type { QueryResultRow } from 'pg';
import {
  ApiClient,
  HttpClient,
  PassengerClient,
  type BookingOptions,
  type Session,
} from './api-client';
import type { ApiProcess } from './api-process';
import { DriverClient } from './driver-client';
import { LANGUAGE } from './language';
import { createPhotoFile } from './photo';
import { STOPS } from './stops';
import { waitForValue } from './wait';

/** Wednesday, 10:00 in Addis Ababa. */
export const START_TIME = new Date('2027-03-10T07:00:00Z');

const OPERATOR_CONTACT = 'operator@adey.test';
const TRIP_STEPS = ['assigned', 'arriving', 'arrived', 'in_progress', 'completed'] as const;

interface InboxMessage {
  to: string;
  text: string;
  code?: string;
}

interface AccountOptions extends Partial<Omit<SignUpRequest, 'role'>> {
  contact?: string;
}

interface DriverOptions extends AccountOptions {
  approval?: 'approved' | 'pending' | 'none';
  application?: Partial<Record<keyof DriverProfile, string>>;
  /** Sets the driver online at this position. */
  position?: LatLng;
}

interface TripOptions {
  passenger: PassengerClient;
  driver: DriverClient;
  status: (typeof TRIP_STEPS)[number];
  booking?: BookingOptions;
}

/** One test's access to its worker's API and database. */
export class TestServer {
  readonly url: string;
  /** Called after each jump of the clock. */
  readonly clockListeners: (() => Promise<void>)[] = [];
  private readonly anonymous: HttpClient;
  private operator?: Promise<ApiClient>;
  private accountCount = 0;

  constructor(private readonly api: ApiProcess) {
    this.url = api.url;
    this.anonymous = new HttpClient(api.url);
  }

  /** Deletes every row that a test can create, empties the inbox and rewinds the clock. */
  async resetState(): Promise<void> {
    const tables = await this.query(`select tablename from pg_tables where schemaname = 'public'`);
    const deletions = tables
      .filter(({ tablename }) => tablename !== 'users')
      .map(({ tablename }) => `${tablename}_deletion as (delete from ${tablename})`);
    // Foreign keys are checked at the end of the statement, so the order of tables is irrelevant.
    const statement = `with ${deletions.join(', ')} delete from users where auth_subject is distinct from $1`;
    // Retried, because it can conflict with a sweep of the previous test's rows.
    await expect(() => this.query(statement, [OPERATOR_CONTACT])).toPass();
    await this.query(`update users set role = 'operator', status = 'active', language = $1`, [
      LANGUAGE,
    ]);
    await this.anonymous.post('/dev/clock', { setTo: START_TIME });
    await this.anonymous.delete('/dev/inbox');
  }

  async query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return (await this.api.database.query<Row>(sql, values)).rows;
  }

  /** Inserts `count` copies of every trip. `changes` is SQL for a JSON object, and may use `index`. */
  async copyTrips(count: number, changes: string): Promise<void> {
    const storedColumns = await this.query<{ name: string }>(
      `select quote_ident(column_name) as name from information_schema.columns
       where table_name = 'trips' and is_generated = 'NEVER'`,
    );
    const columns = storedColumns.map(({ name }) => name).join(', ');
    await this.query(
      `insert into trips (${columns}) select ${columns} from (
         select copy.* from trips, generate_series(1, $1::int) as index,
           jsonb_populate_record(trips, ${changes}) as copy
       ) as copies`,
      [count],
    );
  }

  async getTime(): Promise<Date> {
    return new Date((await this.anonymous.get<Health>('/health')).now);
  }

  /** A real driver would send heartbeats throughout, so fresh presence stays fresh by default. */
  async advanceClock(seconds: number, { keepDriversFresh = true } = {}): Promise<void> {
    const startTime = await this.getTime();
    const refreshPresence = async (): Promise<void> => {
      if (!keepDriversFresh) return;
      await this.query('update driver_presence set updated_at = $1 where updated_at >= $2', [
        addMs(startTime, seconds * SECOND_MS),
        addMs(startTime, -PRESENCE_MAX_AGE_MS),
      ]);
    };

    await refreshPresence();
    await this.anonymous.post('/dev/clock', { advanceSeconds: seconds });
    // A window's heartbeat can overwrite the first refresh just before the jump.
    await refreshPresence();
    await Promise.all(this.clockListeners.map((listener) => listener()));
  }

  async readInbox(contact: string): Promise<InboxMessage[]> {
    const query = new URLSearchParams({ contact });
    return (await this.anonymous.get<Page<InboxMessage>>(`/dev/inbox?${query}`)).items;
  }

  waitForMessage(contact: string, pattern = /./): Promise<InboxMessage> {
    return waitForValue(`a message to ${contact} that matches ${pattern}`, async () =>
      (await this.readInbox(contact)).find(({ text }) => pattern.test(text)),
    );
  }

  waitForCode(contact: string): Promise<string> {
    return waitForValue(
      `a code to ${contact}`,
      async () => (await this.readInbox(contact)).find(({ code }) => code)?.code,
    );
  }

  async signIn(contact: string): Promise<ApiClient> {
    const { token, user } = await this.verifyContact(contact);
    if (!user) throw new Error(`Contact ${contact} has no account`);
    return new ApiClient({ apiUrl: this.url, token, user });
  }

  signInOperator(): Promise<ApiClient> {
    return (this.operator ??= this.signIn(OPERATOR_CONTACT));
  }

  async createPassenger(options: AccountOptions = {}): Promise<PassengerClient> {
    return new PassengerClient(await this.signUp('passenger', { name: 'Hana Bekele', ...options }));
  }

  async createDriver(options: DriverOptions = {}): Promise<DriverClient> {
    const { approval = 'approved', application, position, ...account } = options;
    const session = await this.signUp('driver', { name: 'Selam Tadesse', ...account });
    const driver = new DriverClient(session, this);

    if (approval !== 'none') {
      await driver.put('/driver/application', createApplicationForm(driver.user, application));
    }
    if (approval === 'approved') {
      const operator = await this.signInOperator();
      await operator.post(`/operator/applications/${driver.user.id}/approve`);
    }
    if (position) await driver.goOnline(position);
    return driver;
  }

  /** Takes a new trip up to `status` through the API, and returns the passenger's view of it. */
  async createTrip({ passenger, driver, status, booking }: TripOptions): Promise<Trip> {
    await driver.goOnline(booking?.pickup ?? STOPS.bole);
    const { id, pin } = await passenger.requestTrip(booking);
    await driver.acceptOffer();
    for (const step of TRIP_STEPS.slice(1, TRIP_STEPS.indexOf(status) + 1)) {
      await driver.setTripStatus(id, step, { pin });
    }
    return passenger.getTrip(id);
  }

  private async verifyContact(contact: string): Promise<VerifyResponse> {
    await this.anonymous.post('/auth/request-code', { contact });
    return this.anonymous.post('/auth/verify', { contact, code: await this.waitForCode(contact) });
  }

  private async signUp(role: SignUpRequest['role'], options: AccountOptions): Promise<Session> {
    this.accountCount += 1;
    const {
      name,
      language = LANGUAGE,
      phone = `+251911${String(this.accountCount).padStart(6, '0')}`,
      contact = phone,
    } = options;
    const { token } = await this.verifyContact(contact);
    const request = { role, name, phone, language };
    const user = await new HttpClient(this.url, token).post<User>('/account', request);
    return { apiUrl: this.url, token, user };
  }
}

function createApplicationForm(user: User, overrides: DriverOptions['application']): FormData {
  const fields = {
    name: user.name,
    genderDeclared: 'female',
    licenceNo: `AA${user.phone.slice(-6)}`,
    licenceExpiry: '2030-06-30',
    plate: '3 AA B12345',
    carMake: 'Toyota',
    carModel: 'Vitz',
    carColour: 'Silver',
    ...overrides,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);

  const { buffer, name, mimeType } = createPhotoFile();
  const photo = new File([buffer], name, { type: mimeType });
  form.set('licencePhoto', photo);
  form.set('portrait', photo);
  return form;
}
