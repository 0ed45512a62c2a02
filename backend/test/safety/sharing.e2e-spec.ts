import { DAY_MS, MAX_TRIP_SMS_PER_DAY, MINUTE_MS } from '@adey/core';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { shareLinks } from '../../src/database/schema/sharing';
import { useTestServer, type TestUser } from '../support';
import {
  buildTripRequest,
  createTripSteps,
  getOutcome,
  getPointNorth,
  getTrip,
  postStatus,
  putOnline,
} from '../trips/trip-steps';
import {
  CONTACT_PHONE,
  createSafetySteps,
  postContact,
  RIDER,
  sendSos,
  shareTrip,
} from './safety-steps';

const server = useTestServer();
const { createOnlineDriver, createRide, driveTrip } = createTripSteps(server);
const { createCallerRide, getFollowState, readLinkPath } = createSafetySteps(server);

async function getTransferredBytes(path: string) {
  const body = await new Promise<Buffer>((resolve) => {
    get(server.url + path, { headers: { 'Accept-Encoding': 'gzip' } }, (response) =>
      resolve(buffer(response)),
    );
  });
  return body.length;
}

describe('trusted contacts', () => {
  it('are limited to five, also when added in parallel', async () => {
    const passenger = await server.createPassenger();
    const outcomes = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((digit) =>
        getOutcome(postContact(passenger, { phone: `092233445${digit}` })),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(5).fill('201'), '409 contact_limit_reached']);
  });

  it('hold one entry for a number however it is typed', async () => {
    const passenger = await server.createPassenger();
    await postContact(passenger, { phone: '0922 33 44 55' });
    await postContact(passenger, { phone: '+251 (0)922-334-455', name: 'እናቴ' });
    expect((await passenger.get('/trusted-contacts')).body.items).toMatchObject([
      { name: 'እናቴ', phone: CONTACT_PHONE },
    ]);
  });

  it('get no SOS after they are removed', async () => {
    const passenger = await server.createPassenger();
    const { body: contact } = await postContact(passenger);
    await passenger.delete(`/trusted-contacts/${contact.id}`).expect(200);
    await sendSos(passenger);
    expect(await server.readMessages(CONTACT_PHONE)).toEqual([]);
  });
});

describe('night sharing', () => {
  async function startTripAt(
    addisTime: string,
    party: 'passenger' | 'driver',
    sharesNightTrips: boolean,
  ) {
    server.clock.setTime(new Date(`2027-03-02T${addisTime}+03:00`));
    const ride = await createRide('arrived');
    const { body: contact } = await postContact(ride[party]);
    await ride[party].patch(`/trusted-contacts/${contact.id}`, { sharesNightTrips }).expect(200);
    await postStatus(ride.driver, ride.trip, 'in_progress').expect(200);
  }

  it.each([
    ['17:59', 0],
    ['18:00', 1],
    ['05:59', 1],
    ['06:00', 0],
  ])('of a trip that starts at %s sends %i SMS', async (addisTime, expectedCount) => {
    await startTripAt(addisTime, 'passenger', true);
    expect(await server.readMessages(CONTACT_PHONE)).toHaveLength(expectedCount);
  });

  it("gives a driver's contact a working link", async () => {
    await startTripAt('23:00', 'driver', true);
    expect(await getFollowState(await readLinkPath(CONTACT_PHONE))).toMatchObject({
      status: 'in_progress',
      firstName: 'Selam',
    });
  });

  it('sends nothing unless she chose it', async () => {
    await startTripAt('23:00', 'passenger', false);
    expect(await server.readMessages(CONTACT_PHONE)).toEqual([]);
  });
});

describe('a share link', () => {
  it("shows exactly the car's position, first names, plate and ETA", async () => {
    const { passenger, driver, trip } = await createRide('in_progress');
    const linkPath = await shareTrip(passenger, trip);
    await putOnline(driver, 2);

    expect(await getFollowState(linkPath)).toEqual({
      status: 'in_progress',
      firstName: 'Hana',
      driver: { firstName: 'Selam', plate: trip.driver!.plate, car: 'Silver Toyota Vitz' },
      position: { ...getPointNorth(2), ageSeconds: 0 },
      etaMin: 16,
    });
  });

  it('is the same when requested again', async () => {
    const { passenger, trip } = await createRide();
    expect(await shareTrip(passenger, trip)).toBe(await shareTrip(passenger, trip));
  });

  it('stays revoked after the trip is shared again', async () => {
    const { passenger, trip } = await createRide();
    const linkPath = await shareTrip(passenger, trip);
    await passenger.delete(`/trips/${trip.id}/share`).expect(204);
    await shareTrip(passenger, trip);
    await server.anonymous.get(linkPath).expect(404).expect('Content-Type', /html/);
  });

  it('cannot be revoked by the other party', async () => {
    const { passenger, driver, trip } = await createRide();
    const linkPath = await shareTrip(passenger, trip);
    await driver.delete(`/trips/${trip.id}/share`).expect(204);
    await server.anonymous.get(linkPath).expect(200);
  });

  it('needs a live trip', async () => {
    const { passenger, trip } = await createRide('completed');
    expect(await getOutcome(passenger.post(`/trips/${trip.id}/share`))).toBe('409 trip_not_live');
  });

  it('does not say "arrived" of a cancelled trip', async () => {
    const { passenger, trip } = await createRide();
    const linkPath = await shareTrip(passenger, trip);
    await postStatus(passenger, trip, 'cancelled');
    expect(await getFollowState(linkPath)).toEqual({ status: 'cancelled' });
  });

  it('is deleted once it has expired', async () => {
    const { passenger, trip } = await createRide();
    await shareTrip(passenger, trip);
    await postStatus(passenger, trip, 'cancelled');
    await server.advanceClock(30 * MINUTE_MS);
    expect(await server.db.$count(shareLinks)).toBe(0);
  });
});

describe('the follow page', () => {
  it('escapes names', async () => {
    const passenger = await server.createPassenger({ name: '<b>Hana</b> Bekele' });
    const trip = await driveTrip(passenger, await createOnlineDriver(), 'in_progress');

    const { text } = await server.anonymous.get(await shareTrip(passenger, trip));

    expect(text).toContain('&lt;b&gt;Hana&lt;/b&gt; is on the way');
    expect(text).not.toContain('<b>');
  });

  it('says how old a stale position is', async () => {
    const { passenger, trip } = await createRide('in_progress');
    const linkPath = await shareTrip(passenger, trip);
    await server.advanceClock(3 * MINUTE_MS);
    await server.anonymous.get(linkPath).expect(200, /Position from 3 min ago/);
  });

  it('opens with the parameters that a messaging app appends', async () => {
    const { passenger, trip } = await createRide();
    await server.anonymous.get(`${await shareTrip(passenger, trip)}?fbclid=abc`).expect(200);
  });

  it('transfers under 150 KB before tiles', async () => {
    const { passenger, trip } = await createRide('in_progress');
    const linkPath = await shareTrip(passenger, trip);
    const { text } = await server.anonymous.get(linkPath);
    const assetPaths = [...text.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map((match) => match[1]!);
    assetPaths.push('/follow-assets/ethiopic.woff2');
    for (const path of assetPaths) await server.anonymous.get(path).expect(200);

    const sizes = await Promise.all(
      [linkPath, `${linkPath}/state?lang=en`, ...assetPaths].map(getTransferredBytes),
    );

    expect(assetPaths).toHaveLength(5);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(150_000);
  });
});

describe('the rider of a trip that someone else booked', () => {
  async function readRiderTexts() {
    return (await server.readMessages(RIDER.phone)).map(({ text }) => text).reverse();
  }

  /** Each search that finds no driver sends the rider one SMS. */
  async function exhaustSmsQuota(book: () => PromiseLike<unknown>) {
    for (let index = 0; index < MAX_TRIP_SMS_PER_DAY; index += 1) {
      await book();
      await server.advanceClock(3 * MINUTE_MS);
    }
  }

  function bookForRider(booker: TestUser, path = '/trips') {
    return booker.post(path, buildTripRequest({ rider: RIDER }));
  }

  it('gets the driver, plate, PIN and link', async () => {
    const { passenger, trip } = await createRide('assigned', { rider: RIDER, withPin: true });
    const { pin, driver } = await getTrip(passenger, trip);
    const linkPath = await readLinkPath(RIDER.phone);

    expect(await readRiderTexts()).toEqual([
      `Adey: Selam will pick you up. Silver Toyota Vitz. Plate ${driver!.plate}. Your PIN is ${pin}. Follow live: ${server.url}${linkPath}`,
    ]);
    expect(await getFollowState(linkPath)).toMatchObject({
      status: 'to_pickup',
      firstName: 'Almaz',
    });
  });

  it('gets the driver and plate when an operator booked', async () => {
    const { trip } = await createCallerRide();
    expect(await readRiderTexts()).toEqual([expect.stringContaining(trip.driver!.plate)]);
  });

  it('reads the language of her own account', async () => {
    await server.createPassenger({ phone: RIDER.phone, language: 'am' });
    await createRide('assigned', { rider: RIDER });
    expect(await readRiderTexts()).toEqual([expect.stringMatching(/^አደይ፦/)]);
  });

  it('hears of the arrival, a lost driver and a failed search', async () => {
    const { driver, trip } = await createRide('arrived', { rider: RIDER });
    await postStatus(driver, trip, 'cancelled');
    await server.advanceClock(3 * MINUTE_MS);

    expect((await readRiderTexts()).slice(1)).toEqual([
      expect.stringContaining('your car is here'),
      expect.stringContaining('your driver cannot come'),
      expect.stringContaining('no driver was available'),
    ]);
  });

  it("cannot be booked for until the booker's daily SMS quota renews", async () => {
    const passenger = await server.createPassenger();
    await exhaustSmsQuota(() => bookForRider(passenger).expect(201));

    expect(await getOutcome(bookForRider(passenger))).toBe('429 sms_limit_reached');
    await server.advanceClock(DAY_MS);
    expect(await getOutcome(bookForRider(passenger))).toBe('201');
  });

  it('can be booked for by an operator without a quota', async () => {
    const operator = await server.createOperator();
    await exhaustSmsQuota(() => bookForRider(operator, '/operator/trips').expect(201));
    expect(await getOutcome(bookForRider(operator, '/operator/trips'))).toBe('201');
  });
});
