import { DEFAULT_FARE_RATES, type Report } from '@adey/core';
import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { auditEntries } from '../src/database/schema/audit';
import { trips, type TripRow } from '../src/database/schema/trips';
import { useTestServer, type TestUser } from './support';

const DAY = { from: '2027-02-10', to: '2027-02-10' };
const PIASSA = { address: 'ፒያሳ፣ አራዳ', addressEn: '', addressAm: '', lat: 9.0337, lng: 38.7548 };
const AYAT = { address: 'Gate "B", Ayat', addressEn: '', addressAm: '', lat: 9.0213, lng: 38.8752 };
const ASKO = { ...AYAT, address: 'Asko', lat: 9.064, lng: 38.692 };
const CAR = { carMake: 'Toyota', carModel: 'Vitz', carColour: 'Silver', plate: '3-AA-B12345' };

const server = useTestServer();
let meron: TestUser;
let hana: TestUser;
let selam: TestUser;
let marta: TestUser;

/** Addis Ababa time on a day of February 2027. */
function parseTime(clock: string, dayOfMonth = '10') {
  return new Date(`2027-02-${dayOfMonth}T${clock}+03:00`);
}

function insertTrip(values: Partial<TripRow> & Pick<TripRow, 'status' | 'createdAt'>) {
  return server.db.insert(trips).values({
    id: randomUUID(),
    statusChangedAt: values.createdAt,
    endedAt: values.createdAt,
    passengerId: hana.id,
    pickup: PIASSA,
    destination: AYAT,
    fareRates: DEFAULT_FARE_RATES,
    estFare: 150,
    estKm: 5,
    estMin: 15,
    ...values,
  });
}

function insertCompletedTrip(driver: TestUser, finalFare: number, times: Date[], values = {}) {
  const [createdAt, arrivedAt, endedAt] = times as [Date, Date, Date];
  return insertTrip({
    status: 'completed',
    driverId: driver.id,
    car: CAR,
    createdAt,
    arrivedAt,
    startedAt: arrivedAt,
    endedAt,
    actualKm: 4.1,
    actualMin: 12,
    finalFare,
    ...values,
  });
}

/** Eleven requests on 10 February, and one on each side of that day. */
async function insertSmallDay() {
  const parseTimes = (...clocks: string[]) => clocks.map((clock) => parseTime(clock));
  await insertCompletedTrip(selam, 90, [
    parseTime('23:59:59', '09'),
    ...parseTimes('00:20', '00:40'),
  ]);
  // Rides that waited 2, 4, 6 and 16 minutes. The last one ends on the next day.
  await insertCompletedTrip(selam, 100, parseTimes('00:00', '00:02', '00:15'));
  await insertCompletedTrip(selam, 200, parseTimes('08:00', '08:04', '08:30'));
  await insertCompletedTrip(marta, 150, parseTimes('12:00', '12:06', '12:30'));
  await insertCompletedTrip(marta, 700, [
    ...parseTimes('23:40', '23:56'),
    parseTime('00:20', '11'),
  ]);
  await insertCompletedTrip(marta, 300, parseTimes('09:00', '16:55', '17:30'), {
    scheduledFor: parseTime('17:00'),
  });
  // A no-show, whose driver arrived after 10 minutes.
  await insertTrip({
    status: 'cancelled',
    cancelledBy: 'driver',
    createdAt: parseTime('14:00'),
    arrivedAt: parseTime('14:10'),
  });
  await insertTrip({
    status: 'cancelled',
    cancelledBy: 'passenger',
    createdAt: parseTime('15:00'),
  });
  await insertTrip({ status: 'no_driver', pickup: AYAT, createdAt: parseTime('22:10') });
  await insertTrip({ status: 'no_driver', pickup: AYAT, createdAt: parseTime('22:50') });
  await insertTrip({
    status: 'no_driver',
    pickup: ASKO,
    createdAt: parseTime('20:00'),
    scheduledFor: parseTime('04:30', '11'),
  });
  await insertTrip({
    status: 'scheduled',
    createdAt: parseTime('21:00'),
    scheduledFor: new Date('2027-03-05T06:00:00Z'),
    endedAt: null,
  });
  await insertTrip({
    status: 'cancelled',
    cancelledBy: 'system',
    createdAt: parseTime('00:00', '11'),
  });
}

beforeEach(async () => {
  meron = await server.createOperator();
  hana = await server.createPassenger({ name: 'ሐና በቀለ' });
  selam = await server.createDriver({ name: 'Selam Tadesse' }, { plate: CAR.plate });
  marta = await server.createDriver({ name: 'Marta Yohannes', ratingAvg: 4.666 });
  await insertSmallDay();
});

describe('GET /operator/report', () => {
  async function getReport(range = DAY): Promise<Report> {
    return (await meron.get('/operator/report').query(range).expect(200)).body;
  }

  it('counts the requests booked on an Addis Ababa day by their outcome', async () => {
    expect((await getReport()).totals).toMatchObject({
      requestCount: 11,
      servedCount: 5,
      noDriverCount: 3,
      cancelledByPassengerCount: 1,
      cancelledByDriverCount: 1,
      cancelledBySystemCount: 0,
    });
  });

  it('leaves a request that is still waiting out of the share served', async () => {
    expect((await getReport()).totals.servedShare).toBe(5 / 10);
  });

  it('takes the wait percentiles from rides for now', async () => {
    // Of 2, 4, 6, 10 and 16 minutes: the median is 6, and the 90th percentile 10 + 0.6 × 6 = 13.6.
    expect((await getReport()).totals).toMatchObject({
      medianWaitSeconds: 360,
      p90WaitSeconds: 816,
    });
  });

  it('counts a fare on the day that its trip ended', async () => {
    const expectedFares = 90 + 100 + 200 + 150 + 300;
    expect((await getReport()).totals).toMatchObject({ completedCount: 5, fares: expectedFares });
  });

  it('gives every day of the range, also an empty one', async () => {
    const { days } = await getReport({ from: '2027-02-08', to: '2027-02-11' });
    expect(days).toMatchObject([
      { day: '2027-02-08', requestCount: 0, fares: 0, servedShare: null, medianWaitSeconds: null },
      { day: '2027-02-09', requestCount: 1, fares: 0, servedShare: 1, medianWaitSeconds: 1201 },
      { day: '2027-02-10', requestCount: 11, fares: 840, servedShare: 0.5, medianWaitSeconds: 360 },
      { day: '2027-02-11', requestCount: 1, fares: 700, servedShare: 0, medianWaitSeconds: null },
    ]);
  });

  it('takes the median of a range from its trips, not from its days', async () => {
    const { totals } = await getReport({ from: '2027-02-09', to: '2027-02-10' });
    expect(totals.medianWaitSeconds).toBe(8 * 60);
  });

  it('counts requests with no driver by area and by the hour of the pickup', async () => {
    const buildCounts = (hour: number, count: number) => new Array(24).fill(0).with(hour, count);
    expect((await getReport()).noDriverCells).toMatchObject([
      { area: 'Ayat', lat: 9.0225, lng: 38.8755, countsByHour: buildCounts(22, 2) },
      { area: 'Asko', areaAm: 'አስኮ', countsByHour: buildCounts(4, 1) },
    ]);
  });

  it.each([
    ['2027-02-09', 400],
    ['2027-02-30', 400],
    ['2027-05-12', 200],
    ['2027-05-13', 400],
  ])('answers a range from 2027-02-10 to %s with %i', async (to, expectedStatus) => {
    await meron
      .get('/operator/report')
      .query({ ...DAY, to })
      .expect(expectedStatus);
  });
});

describe('CSV exports', () => {
  function getExport(name: string, range = DAY) {
    return meron.get(`/operator/${name}.csv`).query(range).expect(200);
  }

  async function readRows(name: string, range = DAY): Promise<Record<string, string>[]> {
    return parse((await getExport(name, range)).text, { bom: true, columns: true });
  }

  it('sends a CSV attachment that starts with the byte-order mark', async () => {
    const response = await getExport('trips');
    expect(response.headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename="adey-trips-2027-02-10-to-2027-02-10.csv"',
    });
    expect(response.text).toMatch(/^\uFEFFtrip_id,/);
  });

  it('writes a trip with names, addresses and Addis Ababa times', async () => {
    expect((await readRows('trips'))[0]).toEqual({
      trip_id: expect.any(String),
      booked_at: '2027-02-10 00:00:00',
      scheduled_for: '',
      status: 'completed',
      cancelled_by: '',
      passenger: 'ሐና በቀለ',
      rider: '',
      driver: 'Selam Tadesse',
      plate: '3-AA-B12345',
      pickup: 'ፒያሳ፣ አራዳ',
      destination: 'Gate "B", Ayat',
      arrived_at: '2027-02-10 00:02:00',
      ended_at: '2027-02-10 00:15:00',
      km: '4.1',
      minutes: '12',
      estimated_fare: '150',
      final_fare: '100',
    });
  });

  it.each([
    ['2027-02-10', '2027-02-10', 11],
    ['2027-02-12', '2027-02-20', 0],
    ['1900-01-01', '2999-12-31', 13],
  ])('writes one row for each trip booked from %s to %s', async (from, to, expectedCount) => {
    expect(await readRows('trips', { from, to })).toHaveLength(expectedCount);
  });

  it.each(['=SUM("1",2)', '+1', '-1', '@A1', '＝1'])(
    'keeps %s as text in every typed cell',
    async (text) => {
      const passenger = await server.createPassenger({ name: text });
      const driver = await server.createDriver({ name: text }, { plate: text });
      const stop = { ...PIASSA, address: text };
      await insertCompletedTrip(driver, 1, new Array(3).fill(parseTime('23:59')), {
        passengerId: passenger.id,
        riderName: text,
        car: { ...CAR, plate: text },
        pickup: stop,
        destination: stop,
      });

      const cell = `'${text}`;
      const driverCells = { driver: cell, plate: cell };
      const tripCells = { passenger: cell, rider: cell, pickup: cell, destination: cell };
      expect((await readRows('trips')).at(-1)).toMatchObject({ ...driverCells, ...tripCells });
      expect((await readRows('driver-totals')).at(-1)).toMatchObject(driverCells);
    },
  );

  it('totals the trips that each driver completed, highest fares first', async () => {
    expect(await readRows('driver-totals')).toMatchObject([
      {
        driver: 'Marta Yohannes',
        trips: '2',
        km: '8.20',
        minutes: '24',
        fares: '450',
        rating: '4.67',
      },
      {
        driver: 'Selam Tadesse',
        plate: CAR.plate,
        trips: '3',
        km: '12.30',
        fares: '390',
        rating: '',
      },
    ]);
  });

  it.each([
    ['trips', 'trips_exported'],
    ['driver-totals', 'driver_totals_exported'],
  ])('records who exported %s', async (name, action) => {
    await getExport(name);
    expect(await server.db.select().from(auditEntries)).toMatchObject([
      { operatorId: meron.id, action, details: { days: DAY } },
    ]);
  });
});
