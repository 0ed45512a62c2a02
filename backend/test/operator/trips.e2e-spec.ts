import { DAY_MS, HOUR_MS, MINUTE_MS, type Trip, type TripCorrection } from '@adey/core';
import { sql } from 'drizzle-orm';
import { useTestServer, type TestUser } from '../support';
import {
  acceptOffer,
  buildTripRequest,
  createTripSteps,
  declineOffer,
  DESTINATION,
  getOffer,
  getOutcome,
  getTrip,
  PICKUP,
  postStatus,
  putOnline,
  requestTrip,
} from '../trips/trip-steps';

const CALLER = { name: 'አልማዝ በቀለ', phone: '+251911223344' };
const server = useTestServer();
const { buildTrack, createOnlineDriver, createRide, driveTrip, getTimeIn } =
  createTripSteps(server);
let operator: TestUser;

beforeEach(async () => {
  operator = await server.createOperator();
});

function correctTrip(trip: Trip, correction: TripCorrection, values = {}) {
  return operator.post(`/operator/trips/${trip.id}/${correction}`, {
    reason: 'Private',
    ...values,
  });
}

async function bookForCaller(values = {}): Promise<Trip> {
  const request = buildTripRequest({ rider: CALLER, ...values });
  return (await operator.post('/operator/trips', request).expect(201)).body;
}

async function readTexts(contact: string) {
  return (await server.readMessages(contact)).map((message) => message.text);
}

async function listPastTripIds(query: object) {
  const { body } = await operator.get('/operator/past-trips').query(query).expect(200);
  return body.items.map((trip: Trip) => trip.id);
}

describe('booking for a caller', () => {
  it('has no limit on live trips or pre-orders', async () => {
    for (let index = 0; index < 4; index += 1) {
      await bookForCaller();
      await bookForCaller({ scheduledFor: getTimeIn(120) });
    }

    const { body } = await operator.get('/operator/trips');
    expect(body.items).toHaveLength(8);
    expect(body.items[0]).toMatchObject({ passengerId: operator.id, rider: CALLER });
  });

  it('requires the rider', async () => {
    const { body } = await operator.post('/operator/trips', buildTripRequest()).expect(400);

    expect(body.fields).toEqual({ rider: 'required' });
  });

  it('texts the driver and the plate to the caller', async () => {
    const driver = await createOnlineDriver();
    await bookForCaller();

    const trip = await acceptOffer(driver);

    const [text] = await readTexts(CALLER.phone);
    expect(text).toContain('Selam');
    expect(text).toContain(trip.driver!.plate);
  });

  it("returns a repeat caller's name and distinct stops", async () => {
    await bookForCaller();
    await bookForCaller();

    const { body } = await operator.get('/operator/callers').query({ phone: '0911 22 33 44' });

    expect(body).toMatchObject({ name: CALLER.name, stops: [PICKUP, DESTINATION] });
  });
});

describe('corrections', () => {
  it('cancels as the system', async () => {
    const { passenger, trip } = await createRide('arrived');

    await correctTrip(trip, 'cancel').expect(200);

    expect(await getTrip(passenger, trip)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'system',
    });
  });

  it('offers a trip that is sent back to search to another driver', async () => {
    const { driver, trip } = await createRide('arriving');
    const otherDriver = await createOnlineDriver(3);

    await correctTrip(trip, 'return-to-search').expect(200);

    expect(await getOffer(driver)).toBeNull();
    expect(await getOffer(otherDriver)).toMatchObject({ tripId: trip.id });
  });

  it('bills a trip whose phone died only up to its last point', async () => {
    const { driver, trip } = await createRide('in_progress');
    const points = buildTrack(6, 14);
    await server.advanceClock(14 * MINUTE_MS);
    await driver.post(`/trips/${trip.id}/points`, { points });
    await server.advanceClock(HOUR_MS);

    const { body } = await correctTrip(trip, 'end').expect(200);

    expect(body).toMatchObject({ status: 'completed', actualMin: 14, finalFare: 168 });
  });

  it('bills the estimated distance and time when the phone sent no point', async () => {
    const { trip } = await createRide('in_progress');
    await server.advanceClock(2 * HOUR_MS);

    const { body } = await correctTrip(trip, 'end').expect(200);

    expect(body).toMatchObject({
      actualKm: trip.estKm,
      actualMin: trip.estMin,
      reviewFlag: 'no_track',
    });
  });

  it("counts a corrected fare in the driver's earnings", async () => {
    const { driver, trip } = await createRide('completed');

    await correctTrip(trip, 'fare', { finalFare: 120 }).expect(200);

    expect((await driver.get('/driver/earnings')).body.items).toMatchObject([{ fares: 120 }]);
  });

  it.each([
    ['cancel', 'arrived', 'trip_cancelled'],
    ['return-to-search', 'arrived', 'trip_returned_to_search'],
    ['end', 'in_progress', 'trip_ended'],
    ['fare', 'completed', 'fare_corrected'],
  ] as const)(
    'reports %s to both parties, and its reason only to the audit log',
    async (correction, status, action) => {
      const { driver, passenger, trip } = await createRide(status);
      const sockets = [await server.connectSocket(driver), await server.connectSocket(passenger)];

      await correctTrip(trip, correction, { finalFare: 120 }).expect(200);

      for (const socket of sockets)
        await socket.waitForEvent('trip', ({ version }) => version === trip.version + 1);
      for (const { contact } of [driver, passenger]) {
        expect(await readTexts(contact)).toEqual([expect.not.stringContaining('Private')]);
      }
      const { body } = await operator.get('/operator/audit-log').query({ tripId: trip.id });
      expect(body.items).toMatchObject([{ action, reason: 'Private' }]);
    },
  );

  it('texts a cancellation once to the caller, and not to the operator who booked', async () => {
    await correctTrip(await bookForCaller(), 'cancel').expect(200);

    expect(await readTexts(CALLER.phone)).toHaveLength(1);
    expect(await readTexts(operator.contact)).toEqual([]);
  });

  it.each([
    ['cancel', 'in_progress'],
    ['return-to-search', 'in_progress'],
    ['end', 'arrived'],
    ['fare', 'in_progress'],
    ['review', 'arrived'],
  ] as const)('refuses %s at status %s', async (correction, status) => {
    const { trip } = await createRide(status);

    expect(await getOutcome(correctTrip(trip, correction, { finalFare: 120 }))).toBe(
      '409 invalid_transition',
    );
  });

  it('requires a reason', async () => {
    const { trip } = await createRide();

    expect(await getOutcome(correctTrip(trip, 'cancel', { reason: '' }))).toBe('400 invalid_input');
  });

  it('accepts one of two corrections made to the same version', async () => {
    const { trip } = await createRide('completed');

    const outcomes = await Promise.all(
      [100, 120].map((finalFare) =>
        getOutcome(correctTrip(trip, 'fare', { finalFare, version: trip.version })),
      ),
    );

    expect(outcomes.sort()).toEqual(['200', '409 trip_changed']);
  });
});

describe('past trips', () => {
  it.each(['ሐና', 'rahel', '0911 55 66 77', 'b 24680', '3-AA-B24680'])(
    'finds a trip by %j',
    async (q) => {
      const driver = await server.createDriver({ name: 'ራሔል ግርማ' }, { plate: '3 አ.አ B24680' });
      const passenger = await server.createPassenger({ phone: '+251911556677' });
      await putOnline(driver, 1);
      const trip = await driveTrip(passenger, driver, 'completed');
      await correctTrip(await bookForCaller(), 'cancel');

      expect(await listPastTripIds({ q })).toEqual([trip.id]);
    },
  );

  it.each(['Almaz', '0911223344'])("finds a caller's trip by %j", async (q) => {
    const trip = await bookForCaller();
    await correctTrip(trip, 'cancel');

    expect(await listPastTripIds({ q })).toEqual([trip.id]);
  });

  it('finds a trip by a name that too many users have to list', async () => {
    await server.db.execute(sql`
      insert into users (role, name, phone, language, created_at)
      select 'passenger', 'ሐና', '', 'am', ${server.clock.now()} from generate_series(1, 1000)`);
    const { trip } = await createRide('completed');
    await correctTrip(await bookForCaller(), 'cancel');

    expect(await listPastTripIds({ q: 'Hana' })).toEqual([trip.id]);
  });

  it('finds a trip at 00:30 by its day in Addis Ababa', async () => {
    await server.advanceClock(15.5 * HOUR_MS);
    const { trip } = await createRide('completed');

    expect(await listPastTripIds({ day: '2027-03-01' })).toEqual([]);
    expect(await listPastTripIds({ day: '2027-03-02' })).toEqual([trip.id]);
  });

  it('finds a pre-order by the day of its pickup', async () => {
    const trip = await bookForCaller({ scheduledFor: getTimeIn(0, 2 * DAY_MS) });
    await correctTrip(trip, 'cancel');

    expect(await listPastTripIds({ day: '2027-03-02' })).toEqual([]);
    expect(await listPastTripIds({ day: '2027-03-03' })).toEqual([trip.id]);
  });

  it('shows each offer and transition of a trip', async () => {
    const [nearDriver, farDriver] = [await createOnlineDriver(1), await createOnlineDriver(2)];
    const trip = await requestTrip(await server.createPassenger());
    await server.advanceClock(1);
    await declineOffer(nearDriver);
    await acceptOffer(farDriver);
    await postStatus(farDriver, trip, 'cancelled', { reason: 'unsafe' });

    const { body } = await operator.get(`/operator/trips/${trip.id}`).expect(200);

    expect(body.offers).toMatchObject([
      { driver: { id: nearDriver.id }, response: 'declined' },
      { driver: { id: farDriver.id }, response: 'accepted' },
    ]);
    expect(body.transitions).toMatchObject([
      { status: 'searching', actor: 'passenger', actorName: 'Hana Bekele' },
      { status: 'assigned', actor: 'driver' },
      { status: 'cancelled', actor: 'driver', reason: 'unsafe' },
    ]);
  });

  it('never shows the boarding PIN', async () => {
    const { trip } = await createRide('arrived', { withPin: true });

    const { body } = await operator.get(`/operator/trips/${trip.id}`).expect(200);

    expect(body.withPin).toBe(true);
    expect(body).not.toHaveProperty('pin');
  });
});
