import { MINUTE_MS } from '@adey/core';
import { sql } from 'drizzle-orm';
import { useTestServer, type TestUser } from '../support';
import {
  createTripSteps,
  getOutcome,
  getTrip,
  postStatus,
  putOnline,
  requestTrip,
} from '../trips/trip-steps';
import { createApplicationSteps, createImage } from './application-steps';

const HOME = { address: 'Jacaranda House 17', lat: 8.981234, lng: 38.761234 };
const WORK = { address: 'Sycamore Dental Clinic', lat: 9.014321, lng: 38.754321 };
const PASSENGER = {
  name: 'Rahel Woldegiorgis',
  authSubject: 'rahel@example.com',
  phone: '+251933445566',
};
const DRIVER = { name: 'Tsion Gebremedhin', licenceNo: 'DL-778899', plate: '3-AA-C77889' };
const SISTER = { name: 'Eyerusalem', phone: '+251944556677' };

const server = useTestServer();
const { createApprovedDriver, listPhotoFiles } = createApplicationSteps(server);
const { createOnlineDriver, createRide, driveTrip, getTimeIn } = createTripSteps(server);
afterEach(() => jest.restoreAllMocks());

async function expectSuccess(request: PromiseLike<{ status: number; body: { code?: string } }>) {
  expect(await getOutcome(request)).toMatch(/^2/);
}

/** Returns `table: value` for each of `values` that any row of any table holds. */
async function searchAllTables(values: string[]) {
  const { rows: tables } = await server.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const matches = [];
  for (const { name } of tables) {
    const { rows } = await server.db.execute(sql`select * from ${sql.identifier(name)}`);
    const text = JSON.stringify(rows).toLowerCase();
    const foundValues = values.filter((value) => text.includes(value.toLowerCase()));
    matches.push(...foundValues.map((value) => `${name}: ${value}`));
  }
  return matches;
}

async function recordSuspension(operator: TestUser, user: TestUser, reason: string) {
  await expectSuccess(operator.post(`/operator/users/${user.id}/suspend`, { reason }));
  await expectSuccess(operator.post(`/operator/users/${user.id}/reinstate`, { reason }));
}

/** A passenger and a driver who have used every feature that stores personal data. */
async function createHistory() {
  const { driver, operator } = await createApprovedDriver(DRIVER);
  const passenger = await server.createPassenger(PASSENGER);
  await recordSuspension(operator, passenger, 'Rahel did not pay');
  await recordSuspension(operator, driver, 'Tsion was late');
  for (const { contact } of [passenger, driver]) {
    await expectSuccess(server.anonymous.post('/auth/request-code', { contact }));
  }
  // Failing deliveries keep the messages in the outbox.
  jest.spyOn(server.inbox, 'sendMail').mockRejectedValue(new Error('Unreachable'));
  jest.spyOn(server.inbox, 'sendSms').mockRejectedValue(new Error('Unreachable'));

  const photo = await createImage().jpeg().toBuffer();
  await expectSuccess(passenger.put('/account/photo').attach('photo', photo, 'photo.jpg'));
  await expectSuccess(passenger.post('/favourites', { label: 'Home', ...HOME }));
  await expectSuccess(passenger.post('/trusted-contacts', SISTER));
  await expectSuccess(putOnline(driver, 1));
  const booking = { pickup: HOME, destination: WORK, note: 'Turquoise gate' };
  const trip = await driveTrip(passenger, driver, 'in_progress', booking);
  await expectSuccess(passenger.post(`/trips/${trip.id}/share`));
  await expectSuccess(
    driver.post(`/trips/${trip.id}/messages`, {
      id: crypto.randomUUID(),
      text: 'Rahel, this is Tsion',
    }),
  );
  const points = [
    { ...HOME, at: getTimeIn(0) },
    { ...WORK, at: getTimeIn(3) },
  ];
  await server.advanceClock(3 * MINUTE_MS);
  await expectSuccess(driver.post(`/trips/${trip.id}/points`, { points }));
  const { body: completedTrip } = await postStatus(driver, trip, 'completed').expect(200);
  await expectSuccess(
    passenger.post(`/trips/${trip.id}/rating`, { stars: 4, comment: 'Tsion drove well' }),
  );
  await expectSuccess(
    driver.post(`/trips/${trip.id}/rating`, { stars: 5, comment: 'Rahel was on time' }),
  );

  const preOrder = await requestTrip(passenger, {
    ...booking,
    scheduledFor: getTimeIn(180),
    rider: SISTER,
  });
  await expectSuccess(driver.post(`/trips/${preOrder.id}/claim`));
  return { passenger, driver, completedTrip, preOrder };
}

describe('deleting an account with history', () => {
  it('leaves nothing of a passenger in any table or in the photo store', async () => {
    const { passenger } = await createHistory();
    const personalValues = [
      'Rahel',
      'Woldegiorgis',
      PASSENGER.phone,
      'Jacaranda',
      'Sycamore',
      'Turquoise',
      String(HOME.lat),
      String(WORK.lng),
      SISTER.name,
      SISTER.phone,
    ];
    expect(await searchAllTables(personalValues)).toContain('trips: Jacaranda');

    await passenger.delete('/account').expect(200);
    // The text that tells her rider of the cancelled pre-order stays until it is delivered.
    expect(await searchAllTables(personalValues)).toEqual([`outbox_messages: ${SISTER.phone}`]);
    jest.restoreAllMocks();
    await server.runDueWork();
    await server.advanceClock(MINUTE_MS);
    expect(await searchAllTables(personalValues)).toEqual([]);
    expect(await listPhotoFiles(passenger.id)).toEqual([]);
  });

  it('leaves nothing of a driver in any table or in the photo store', async () => {
    const { driver } = await createHistory();
    const personalValues = ['Tsion', 'Gebremedhin', driver.contact, DRIVER.licenceNo, DRIVER.plate];
    expect(await listPhotoFiles(driver.id)).toHaveLength(2);

    await driver.delete('/account').expect(200);
    expect(await searchAllTables(personalValues)).toEqual([]);
    expect(await listPhotoFiles(driver.id)).toEqual([]);
  });

  it('leaves the driver her fare and her stars', async () => {
    const { passenger, driver, completedTrip } = await createHistory();
    await passenger.delete('/account').expect(200);
    expect((await getTrip(driver, completedTrip)).finalFare).toBe(completedTrip.finalFare);
    expect((await driver.get('/account')).body).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  it("cancels a passenger's pre-orders", async () => {
    const { passenger, driver, preOrder } = await createHistory();
    await passenger.delete('/account').expect(200);
    expect((await getTrip(driver, preOrder)).status).toBe('cancelled');
  });

  it("releases a driver's claims", async () => {
    const { passenger, driver, preOrder } = await createHistory();
    await driver.delete('/account').expect(200);
    expect((await getTrip(passenger, preOrder)).status).toBe('scheduled');
  });
});

describe('deletion', () => {
  it('is refused for both parties to a live trip', async () => {
    const { passenger, driver } = await createRide();
    expect(await getOutcome(passenger.delete('/account'))).toBe('409 trip_active');
    expect(await getOutcome(driver.delete('/account'))).toBe('409 trip_active');
  });

  it('ends her session and closes her socket', async () => {
    const driver = await createOnlineDriver();
    const socket = await server.connectSocket(driver);
    await driver.delete('/account').expect(200);
    await driver.get('/account').expect(401);
    await socket.waitForDisconnect();
  });

  it('lets the contact sign up afresh', async () => {
    const { contact, ...hana } = await server.createPassenger();
    await hana.delete('/account').expect(200);
    await server.anonymous.post('/auth/request-code', { contact }).expect(200);
    const { code } = server.inbox.getMessages(contact)[0]!;
    const { body } = await server.anonymous.post('/auth/verify', { contact, code }).expect(200);
    await server
      .createClient(body.token)
      .post('/account', { role: 'driver', name: 'Hana', phone: contact })
      .expect(201);
    await hana.get('/account').expect(401);
  });
});
