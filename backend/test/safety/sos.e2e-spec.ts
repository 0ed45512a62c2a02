import { MAX_SOS_SMS_PER_HOUR, MINUTE_MS, SECOND_MS } from '@adey/core';
import { randomUUID } from 'node:crypto';
import { useTestServer } from '../support';
import {
  createTripSteps,
  getOutcome,
  getPointNorth,
  PICKUP,
  postStatus,
  putOnline,
} from '../trips/trip-steps';
import {
  closeIncident,
  CONTACT_PHONE,
  createSafetySteps,
  getIncident,
  listIncidents,
  postContact,
  postIncident,
  RIDER,
  sendSos,
  takeIncident,
} from './safety-steps';

const server = useTestServer();
const { createRide, getTimeIn } = createTripSteps(server);
const { flushEvents, getFollowState, readLinkPath } = createSafetySteps(server);
const POSITION = { lat: PICKUP.lat, lng: PICKUP.lng };

async function createSosOnRide(bookingValues = {}) {
  const ride = await createRide('in_progress', bookingValues);
  await postContact(ride.passenger).expect(201);
  const sos = await sendSos(ride.passenger, { tripId: ride.trip.id, ...POSITION });
  await server.advanceClock(SECOND_MS);
  return { ...ride, sos, linkPath: await readLinkPath(CONTACT_PHONE) };
}

describe('an SOS', () => {
  it('reaches every operator with its position and trip', async () => {
    const { passenger, trip } = await createRide('in_progress');
    const operators = [await server.createOperator(), await server.createOperator()];
    const sockets = await Promise.all(operators.map((operator) => server.connectSocket(operator)));

    const { id } = await sendSos(passenger, { tripId: trip.id, ...POSITION });

    for (const socket of sockets) {
      expect(await socket.waitForEvent('operator:incident')).toMatchObject({
        id,
        kind: 'sos',
        urgent: true,
        tripId: trip.id,
        position: POSITION,
      });
    }
  });

  it('needs neither a trip nor a position', async () => {
    expect(await sendSos(await server.createDriver())).toMatchObject({
      status: 'open',
      tripId: null,
    });
  });

  it("is attached to the sender's live trip when it names none", async () => {
    const { driver, trip } = await createRide('in_progress');
    expect((await sendSos(driver)).tripId).toBe(trip.id);
  });

  it("is opened without the trip when it names someone else's", async () => {
    const { trip } = await createRide('in_progress');
    expect((await sendSos(await server.createPassenger(), { tripId: trip.id })).tripId).toBeNull();
  });

  it('sends nothing to the other party', async () => {
    const { passenger, driver, trip } = await createRide('in_progress');
    const socket = await server.connectSocket(driver);

    await takeIncident(
      await server.createOperator(),
      await sendSos(passenger, { tripId: trip.id }),
    );

    expect(await flushEvents(driver, socket)).toEqual([]);
    await driver.get('/incidents/sos').expect(200, { items: [] });
  });

  it('texts each trusted contact the plate and a link in her own language', async () => {
    const { driver, trip } = await createRide('in_progress');
    await postContact(driver, { language: 'am' });

    expect((await sendSos(driver)).notifiedContactCount).toBe(1);

    const [message] = await server.readMessages(CONTACT_PHONE);
    expect(message!.text).toMatch(/^አደይ SOS፦ Selam Tesfaye .+\/follow\/[\w-]{24}$/);
    expect(message!.text).toContain(trip.driver!.plate);
  });

  it('is opened and texted once when the request is repeated', async () => {
    const passenger = await server.createPassenger();
    await postContact(passenger);
    const id = randomUUID();

    await Promise.all([sendSos(passenger, { id }), sendSos(passenger, { id })]);

    expect(await listIncidents(await server.createOperator())).toHaveLength(1);
    expect(await server.readMessages(CONTACT_PHONE)).toHaveLength(1);
  });

  it('still reaches the desk after its texts hit their hourly limit', async () => {
    const passenger = await server.createPassenger();
    await postContact(passenger);
    const sosCount = MAX_SOS_SMS_PER_HOUR + 3;

    for (let index = 0; index < sosCount; index += 1) await sendSos(passenger);

    expect(await listIncidents(await server.createOperator())).toHaveLength(sosCount);
    expect(await server.readMessages(CONTACT_PHONE)).toHaveLength(MAX_SOS_SMS_PER_HOUR);
  });

  it('can be sent by a user who was suspended during the trip', async () => {
    const { passenger } = await createRide('in_progress');
    const operator = await server.createOperator();
    await operator.post(`/operator/users/${passenger.id}/suspend`, { reason: 'Complaint' });

    expect(await getOutcome(passenger.get('/favourites'))).toBe('403 suspended');
    expect(await getOutcome(postIncident(passenger, 'sos'))).toBe('201');
  });

  it('shows the desk when a queued SOS was pressed', async () => {
    const at = getTimeIn(-12);
    const sos = await sendSos(await server.createPassenger(), { at });

    const { timeline } = await getIncident(await server.createOperator(), sos);
    expect(timeline).toEqual([
      { type: 'raised', at },
      { type: 'opened', at: getTimeIn(0) },
    ]);
  });

  it('tells the sender which operator has it', async () => {
    const passenger = await server.createPassenger();
    const sos = await sendSos(passenger);
    const socket = await server.connectSocket(passenger);

    await takeIncident(await server.createOperator(), sos).expect(204);

    expect(await socket.waitForEvent('incident')).toMatchObject({
      status: 'taken',
      operatorName: 'Meron',
    });
  });
});

describe('escalation', () => {
  it('texts and mails operators once, after exactly one minute', async () => {
    const { contact, user } = await server.createOperator({ authSubject: 'desk@adey.test' });
    const sos = await sendSos(await server.createPassenger());

    await server.advanceClock(MINUTE_MS - 1);
    expect(await server.readMessages(contact)).toEqual([]);
    await server.advanceClock(1);
    expect(await server.readMessages(contact)).toHaveLength(1);
    await server.advanceClock(5 * MINUTE_MS);

    const expected = [{ text: expect.stringContaining(`/app/incidents/${sos.id}`) }];
    expect(await server.readMessages(contact)).toMatchObject(expected);
    expect(await server.readMessages(user.phone)).toMatchObject(expected);
  });

  it('is skipped once an operator takes the SOS', async () => {
    const operator = await server.createOperator();
    await takeIncident(operator, await sendSos(await server.createPassenger()));
    await server.advanceClock(MINUTE_MS);
    expect(await server.readMessages(operator.contact)).toEqual([]);
  });

  it('sends one message for a burst from one sender', async () => {
    const operator = await server.createOperator();
    const passenger = await server.createPassenger();
    await Promise.all([sendSos(passenger), sendSos(passenger), sendSos(passenger)]);
    await server.advanceClock(MINUTE_MS);
    expect(await server.readMessages(operator.contact)).toHaveLength(1);
  });

  it('survives a restart', async () => {
    const operator = await server.createOperator();
    await sendSos(await server.createPassenger());
    await server.restart();
    await server.advanceClock(MINUTE_MS);
    expect(await server.readMessages(operator.contact)).toHaveLength(1);
  });
});

describe('the link of an SOS', () => {
  it('follows the car that the sender is in', async () => {
    const { driver, linkPath } = await createSosOnRide();
    await putOnline(driver, 1.9);
    await server.advanceClock(5 * SECOND_MS);
    await putOnline(driver, 2);
    expect(await getFollowState(linkPath)).toMatchObject({
      status: 'sos',
      firstName: 'Hana',
      position: getPointNorth(2),
    });
  });

  it("prefers the sender's own phone to the car", async () => {
    const { passenger, driver, linkPath } = await createSosOnRide();
    await passenger.put('/incidents/sos/position', getPointNorth(1.5)).expect(204);
    await server.advanceClock(4 * SECOND_MS);
    await putOnline(driver, 2);
    expect((await getFollowState(linkPath)).position).toMatchObject(getPointNorth(1.5));
  });

  it('does not follow a car that the sender booked for someone else', async () => {
    const { driver, linkPath } = await createSosOnRide({ rider: RIDER });
    await putOnline(driver, 2);
    expect((await getFollowState(linkPath)).position).toMatchObject(POSITION);
  });

  it('outlasts the trip, and stays where the trip ended', async () => {
    const { driver, trip, linkPath } = await createSosOnRide();
    await putOnline(driver, 2);
    await server.runDueWork();
    await postStatus(driver, trip, 'completed').expect(200);
    await server.advanceClock(60 * MINUTE_MS);
    await putOnline(driver, 5);

    expect((await getFollowState(linkPath)).position).toEqual({
      ...getPointNorth(2),
      ageSeconds: 3600,
    });
  });

  it('shows nothing of the sender once the incident is closed', async () => {
    const { sos, linkPath } = await createSosOnRide();
    await closeIncident(await server.createOperator(), sos).expect(204);
    expect(await getFollowState(linkPath)).toEqual({ status: 'sos_closed' });
  });
});
