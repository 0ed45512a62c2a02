import { MINUTE_MS, PAGE_SIZE, type Person } from '@adey/core';
import { useTestServer, type TestUser } from '../support';
import { createTripSteps, getOutcome } from '../trips/trip-steps';

const server = useTestServer();
const { createRide } = createTripSteps(server);
let operator: TestUser;

beforeEach(async () => {
  operator = await server.createOperator();
});

async function listItems(path: string, query = {}) {
  return (await operator.get(`/operator/${path}`).query(query).expect(200)).body.items;
}

async function listNames(path: string, query = {}) {
  return (await listItems(path, query)).map((person: Person) => person.name).sort();
}

describe('driver search', () => {
  const LATIN_NAME = 'Selam Tadesse';
  const ETHIOPIC_NAME = 'ትዕግስት ኃይሌ';

  beforeEach(async () => {
    await server.createDriver(
      { name: LATIN_NAME, phone: '+251911234567' },
      { plate: '3-AA-B98765' },
    );
    await server.createDriver(
      { name: ETHIOPIC_NAME, phone: '+251722000111', authSubject: 'tigist@example.com' },
      { plate: '3 አ.አ C40404' },
    );
    await server.createPassenger({ name: 'Selam Girma' });
  });

  it.each([
    ['selam', LATIN_NAME],
    ['ሰላም', LATIN_NAME],
    ['Tadese Sel', LATIN_NAME],
    ['Tigist Haile', ETHIOPIC_NAME],
    ['ትግስት ሀይሌ', ETHIOPIC_NAME],
    ['0911 23 45 67', LATIN_NAME],
    ['\u202a+251 (0)911-234-567\u202c', LATIN_NAME],
    ['00251 91 123', LATIN_NAME],
    ['4567', LATIN_NAME],
    ['0722', ETHIOPIC_NAME],
    [' Tigist@Example.com ', ETHIOPIC_NAME],
    ['3 aa b98765', LATIN_NAME],
    ['3 አ.አ B98765', LATIN_NAME],
    ['98765', LATIN_NAME],
    ['3-AA-C40', ETHIOPIC_NAME],
  ])('finds %j', async (q, expectedName) => {
    expect(await listNames('drivers', { q })).toEqual([expectedName]);
  });

  it.each(['%', '_', '98%65', '98_6', '\\', "' or 1=1 --", '!(:* & |', '-'])(
    'treats %j as text',
    async (q) => {
      expect(await listNames('drivers', { q })).toEqual([]);
    },
  );
});

describe('people lists', () => {
  it('flags a driver below 3.5, and not one at 3.5', async () => {
    await server.createDriver({ name: 'Low', ratingAvg: 3.49, ratingCount: 9 });
    await server.createDriver({ name: 'Threshold', ratingAvg: 3.5, ratingCount: 9 });

    expect(await listItems('drivers', { queue: 'low_rating' })).toMatchObject([
      { name: 'Low', flagged: true, approval: 'approved', status: 'active' },
    ]);
    expect(await listItems('drivers', { q: 'Threshold' })).toMatchObject([{ flagged: false }]);
  });

  it('queues a licence from 30 days before its expiry', async () => {
    await server.createDriver({ name: 'Day 30' }, { licenceExpiry: '2027-03-31' });
    await server.createDriver({ name: 'Day 31' }, { licenceExpiry: '2027-04-01' });

    expect(await listNames('drivers', { queue: 'licence_expiring' })).toEqual(['Day 30']);
  });

  it('pages without repeating a passenger', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => server.createPassenger()));

    const { body: firstPage } = await operator.get('/operator/passengers');
    const secondPageItems = await listItems('passengers', { cursor: firstPage.next });

    const ids = [...firstPage.items, ...secondPageItems].map((person) => person.id);
    expect(ids).toHaveLength(PAGE_SIZE + 1);
    expect(new Set(ids).size).toBe(PAGE_SIZE + 1);
  });

  it("lists a driver's ratings with their comments and authors", async () => {
    const { driver, passenger, trip } = await createRide('completed');
    await passenger.post(`/trips/${trip.id}/rating`, { stars: 2, comment: 'Drove too fast' });

    expect(await listItems(`users/${driver.id}/ratings`)).toMatchObject([
      { stars: 2, comment: 'Drove too fast', tripId: trip.id, author: { name: 'Hana Bekele' } },
    ]);
  });
});

describe('applications', () => {
  function createApplicant(name = 'Rahel Girma', profileValues = {}) {
    return server.createDriver({ name }, { approval: 'pending', ...profileValues });
  }

  it('lists only pending applications, oldest first', async () => {
    await server.createDriver();
    await createApplicant('First');
    await server.advanceClock(MINUTE_MS);
    await createApplicant('Second');

    expect(await listItems('applications')).toMatchObject([
      { name: 'First', licenceSharedWith: [] },
      { name: 'Second', licenceSharedWith: [] },
    ]);
  });

  it('names the other holder of a licence number, however it is punctuated', async () => {
    const holder = await server.createDriver({ name: 'Holder' }, { licenceNo: 'DL-123/45' });
    await createApplicant('Applicant', { licenceNo: 'dl 12345' });

    expect(await listItems('applications')).toMatchObject([
      { licenceSharedWith: [{ id: holder.id, name: 'Holder' }] },
    ]);
  });

  it('refuses a rejection without a reason', async () => {
    const applicant = await createApplicant();

    const { body } = await operator
      .post(`/operator/applications/${applicant.id}/reject`, { reason: ' ' })
      .expect(400);

    expect(body.fields).toEqual({ reason: 'required' });
  });

  it('refuses to approve an application that changed after it was opened', async () => {
    const applicant = await createApplicant();
    const [{ submittedAt }] = await listItems('applications');
    await server.advanceClock(MINUTE_MS);
    await applicant.patch('/account', { name: 'Someone Else' }).expect(200);

    const approval = operator.post(`/operator/applications/${applicant.id}/approve`, {
      submittedAt,
    });

    expect(await getOutcome(approval)).toBe('409 application_changed');
  });

  it('gives one result and one audit entry when two operators review at once', async () => {
    const colleague = await server.createOperator();
    const { id } = await createApplicant();

    const outcomes = await Promise.all([
      getOutcome(operator.post(`/operator/applications/${id}/approve`)),
      getOutcome(colleague.post(`/operator/applications/${id}/reject`, { reason: 'Blurred' })),
    ]);

    expect(outcomes.sort()).toEqual(['200', '409 application_not_pending']);
    expect(await listItems('audit-log')).toHaveLength(1);
  });
});

describe('audit log', () => {
  it('records who suspended and reinstated, when and why', async () => {
    const { id } = await server.createPassenger();
    await operator.post(`/operator/users/${id}/suspend`, { reason: 'Abusive' }).expect(200);
    await server.advanceClock(MINUTE_MS);
    await operator.post(`/operator/users/${id}/reinstate`, { reason: 'Apologised' }).expect(200);

    const parties = {
      operator: { id: operator.id, name: 'Meron Alemu' },
      subjectUser: { id, name: 'Hana Bekele' },
    };
    expect(await listItems('audit-log', { userId: id })).toMatchObject([
      {
        action: 'user_reinstated',
        reason: 'Apologised',
        at: '2027-03-01T06:01:00.000Z',
        ...parties,
      },
      { action: 'user_suspended', reason: 'Abusive', at: '2027-03-01T06:00:00.000Z', ...parties },
    ]);
  });

  it('records a grant and a revocation of an operator', async () => {
    const grant = { contact: 'Liya@example.com', name: 'Liya Haile', phone: '0911 00 00 01' };
    const { body: granted } = await operator.post('/operator/operators', grant).expect(201);
    await server.advanceClock(MINUTE_MS);
    await operator.post(`/operator/operators/${granted.id}/revoke`, { reason: 'Left' }).expect(200);

    expect(await listItems('audit-log', { category: 'people' })).toMatchObject([
      { action: 'operator_revoked', subjectUser: { name: 'Liya Haile' }, reason: 'Left' },
      { action: 'operator_granted', subjectUser: { name: 'Liya Haile' } },
    ]);
  });

  it('records nothing for a refused action', async () => {
    await operator.post(`/operator/users/${operator.id}/suspend`, { reason: 'Test' }).expect(409);

    expect(await listItems('audit-log')).toEqual([]);
  });

  it('keeps the entries about a deleted user without her name or their reasons', async () => {
    const { passenger, trip } = await createRide('completed');
    await operator.post(`/operator/trips/${trip.id}/fare`, {
      finalFare: 90,
      reason: 'Hana called',
    });

    await passenger.delete('/account').expect(200);

    expect(await listItems('audit-log')).toMatchObject([
      { action: 'fare_corrected', travellerName: '', reason: null },
    ]);
  });
});

describe('fare settings', () => {
  const DEFAULT_RATES = { base: 50, perKm: 15, perMin: 2, minimum: 80 };
  const NEW_RATES = { ...DEFAULT_RATES, perKm: 18 };

  it('stores new rates with their author', async () => {
    await operator.put('/operator/fares', NEW_RATES).expect(200);

    const { body } = await operator.get('/operator/fares');
    expect(body).toMatchObject({ ...NEW_RATES, updatedBy: operator.id });
  });

  it('records the rates before and after a change', async () => {
    await operator.put('/operator/fares', { ...NEW_RATES, reason: 'Fuel price' });

    const [{ reason, details }] = await listItems('audit-log', { category: 'fares' });
    expect(reason).toBe('Fuel price');
    expect(details).toEqual({ rates: { before: DEFAULT_RATES, after: NEW_RATES } });
  });

  it('accepts one of two changes made to the same rates', async () => {
    const outcomes = await Promise.all(
      [60, 70].map((base) =>
        getOutcome(
          operator.put('/operator/fares', { ...DEFAULT_RATES, base, previous: DEFAULT_RATES }),
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(['200', '409 fares_changed']);
  });

  it.each([-1, 1.5, '15', 10_001, null])('refuses a rate of %j', async (perKm) => {
    const { body } = await operator.put('/operator/fares', { ...NEW_RATES, perKm }).expect(400);

    expect(Object.keys(body.fields)).toEqual(['perKm']);
  });
});
