import { DAY_MS, MAX_OPEN_REPORTS, MINUTE_MS, PAGE_SIZE, SECOND_MS } from '@adey/core';
import { useTestServer } from '../support';
import {
  createTripSteps,
  getOffer,
  getOutcome,
  getTrip,
  PICKUP,
  postStatus,
  requestTrip,
} from '../trips/trip-steps';
import {
  closeIncident,
  createSafetySteps,
  getIncident,
  listIncidents,
  postIncident,
  postMessage,
  RIDER,
  sendSos,
  takeIncident,
} from './safety-steps';

const server = useTestServer();
const { buildTrack, createRide, getTimeIn } = createTripSteps(server);
const { createCallerRide, flushEvents } = createSafetySteps(server);

describe('a report', () => {
  it('reaches the desk with its category and text', async () => {
    const { passenger, trip } = await createRide('completed');
    const report = { tripId: trip.id, category: 'lost_property', text: 'A blue umbrella' };
    await postIncident(passenger, 'report', report).expect(201);
    expect(await listIncidents(await server.createOperator())).toMatchObject([
      { ...report, kind: 'report', urgent: false },
    ]);
  });

  it.each([
    [7 * DAY_MS, '201'],
    [7 * DAY_MS + 1, '409 report_window_closed'],
  ])('sent %i ms after the trip gives %s', async (delayMs, expected) => {
    const { driver, trip } = await createRide('completed');
    await server.advanceClock(delayMs);
    expect(await getOutcome(postIncident(driver, 'report', { tripId: trip.id }))).toBe(expected);
  });

  it('is refused while the reporter has ten open ones', async () => {
    const passenger = await server.createPassenger();
    for (let index = 0; index < MAX_OPEN_REPORTS; index += 1)
      await postIncident(passenger, 'report').expect(201);
    expect(await getOutcome(postIncident(passenger, 'report'))).toBe('409 report_limit_reached');
  });

  it("cannot read another user's incident by reusing its id", async () => {
    const { id } = await sendSos(await server.createPassenger());
    expect(await getOutcome(postIncident(await server.createDriver(), 'report', { id }))).toBe(
      '404 not_found',
    );
  });
});

describe('an unsafe cancel', () => {
  it('opens an incident at the pickup', async () => {
    const { driver, trip } = await createRide('arrived');
    await postStatus(driver, trip, 'cancelled', { reason: 'unsafe' }).expect(200);
    expect(await listIncidents(await server.createOperator())).toMatchObject([
      { kind: 'unsafe', tripId: trip.id, reporterId: driver.id, position: { lat: PICKUP.lat } },
    ]);
  });
});

describe('wrong PINs', () => {
  it('alert the desk on the fifth try', async () => {
    const { driver, passenger, trip } = await createRide('arrived', { withPin: true });
    const operator = await server.createOperator();
    const pin = (await getTrip(passenger, trip)).pin === '0000' ? '1111' : '0000';

    for (let attempt = 1; attempt <= 4; attempt += 1)
      await postStatus(driver, trip, 'in_progress', { pin });
    expect(await listIncidents(operator)).toEqual([]);
    await postStatus(driver, trip, 'in_progress', { pin });

    expect(await listIncidents(operator)).toMatchObject([{ kind: 'pin_locked', tripId: trip.id }]);
  });
});

describe('a block', () => {
  it.each(['passenger', 'driver'] as const)(
    'by the %s stops offers for the pair',
    async (party) => {
      const ride = await createRide('completed');
      await ride[party].post(`/trips/${ride.trip.id}/block`).expect(204);

      await requestTrip(ride.passenger);
      const otherTrip = await requestTrip(await server.createPassenger());

      expect((await getOffer(ride.driver))?.tripId).toBe(otherTrip.id);
    },
  );

  it('sends nothing to the blocked person', async () => {
    const { passenger, driver, trip } = await createRide('in_progress');
    const socket = await server.connectSocket(driver);
    await passenger.post(`/trips/${trip.id}/block`).expect(204);
    expect(await flushEvents(driver, socket)).toEqual([]);
  });

  it("releases the pair's claimed pre-order for good", async () => {
    const { passenger, driver, trip } = await createRide('completed');
    const preOrder = await requestTrip(passenger, { scheduledFor: getTimeIn(180) });
    await driver.post(`/trips/${preOrder.id}/claim`).expect(200);

    await passenger.post(`/trips/${trip.id}/block`).expect(204);

    expect((await driver.post(`/trips/${preOrder.id}/claim`)).ok).toBe(false);
    expect(await getTrip(passenger, preOrder)).toMatchObject({
      status: 'scheduled',
      driverId: null,
    });
  });

  it('applies to a driver who has since given the trip up', async () => {
    const { passenger, driver, trip } = await createRide();
    await postStatus(driver, trip, 'cancelled').expect(200);
    await passenger.post(`/trips/${trip.id}/block`).expect(204);
    await postStatus(passenger, trip, 'cancelled').expect(200);

    await requestTrip(passenger);

    expect(await getOffer(driver)).toBeNull();
  });

  it('needs a match', async () => {
    const passenger = await server.createPassenger();
    const trip = await requestTrip(passenger);
    expect(await getOutcome(passenger.post(`/trips/${trip.id}/block`))).toBe(
      '409 trip_not_matched',
    );
  });

  it("is refused on a caller's trip, where it would block the operator", async () => {
    const { driver, trip } = await createCallerRide();
    expect(await getOutcome(driver.post(`/trips/${trip.id}/block`))).toBe('409 booked_by_phone');
  });
});

describe('the incident queue', () => {
  it('lists an SOS before older reports', async () => {
    const passenger = await server.createPassenger();
    await postIncident(passenger, 'report');
    await server.advanceClock(SECOND_MS);
    await sendSos(passenger);
    expect(await listIncidents(await server.createOperator())).toMatchObject([
      { kind: 'sos' },
      { kind: 'report' },
    ]);
  });

  it('gives an incident to one of two operators who take it at once', async () => {
    const sos = await sendSos(await server.createPassenger());
    const operators = [await server.createOperator(), await server.createOperator()];
    const outcomes = await Promise.all(
      operators.map((operator) => getOutcome(takeIncident(operator, sos))),
    );
    expect(outcomes.sort()).toEqual(['204', '409 incident_taken']);
  });

  it('refuses a second outcome', async () => {
    const sos = await sendSos(await server.createPassenger());
    const operator = await server.createOperator();
    await closeIncident(operator, sos).expect(204);
    expect(await getOutcome(closeIncident(operator, sos))).toBe('409 incident_closed');
  });

  it('pages the closed incidents', async () => {
    const [passenger, operator] = [await server.createPassenger(), await server.createOperator()];
    for (let index = 0; index <= PAGE_SIZE; index += 1)
      await closeIncident(operator, await sendSos(passenger));

    const { body: firstPage } = await operator.get('/operator/incidents/closed');
    const { body: secondPage } = await operator
      .get('/operator/incidents/closed')
      .query({ cursor: firstPage.next });

    expect(firstPage.items).toHaveLength(PAGE_SIZE);
    expect(secondPage).toEqual({ items: [expect.objectContaining({ outcome: 'everyone_safe' })] });
  });

  it('gives the phone of each person, also after the trip', async () => {
    const { driver, passenger, trip } = await createRide('completed', { rider: RIDER });
    const sos = await sendSos(driver, { tripId: trip.id });
    expect((await getIncident(await server.createOperator(), sos)).people).toMatchObject([
      { role: 'passenger', phone: passenger.user.phone, status: 'active' },
      { role: 'rider', ...RIDER, status: null },
      { role: 'driver', phone: driver.user.phone, status: 'active' },
    ]);
  });

  it('merges the trip, its messages and the notes into one timeline', async () => {
    const { passenger, trip } = await createRide();
    const operator = await server.createOperator();
    await postMessage(passenger, trip, { phrase: 'at_gate' });
    const sos = await sendSos(passenger);
    await server.advanceClock(MINUTE_MS);
    await takeIncident(operator, sos);
    await operator.post(`/operator/incidents/${sos.id}/notes`, { text: 'Called her' }).expect(204);
    await closeIncident(operator, sos);

    expect((await getIncident(operator, sos)).timeline).toMatchObject([
      { type: 'transition', status: 'searching' },
      { type: 'transition', status: 'assigned' },
      { type: 'message', message: { phrase: 'at_gate' } },
      { type: 'opened' },
      { type: 'escalated' },
      { type: 'taken', operatorName: 'Meron Alemu' },
      { type: 'note', text: 'Called her' },
      { type: 'closed', operatorName: 'Meron Alemu' },
    ]);
  });
});

describe('deleting the account of a reported passenger', () => {
  const EVIDENCE = ['Hana Bekele', 'She shouted', 'Hurry up', PICKUP.address, '"track":[{'];

  async function createReportedRide() {
    const { passenger, driver, trip } = await createRide('in_progress');
    const operator = await server.createOperator();
    const points = buildTrack(0.3, 1);
    await postMessage(passenger, trip, { text: 'Hurry up' });
    await server.advanceClock(MINUTE_MS);
    await driver.post(`/trips/${trip.id}/points`, { points });
    await postStatus(driver, trip, 'completed');
    const { body: report } = await postIncident(driver, 'report', {
      tripId: trip.id,
      text: 'She shouted',
    });

    const findEvidence = async () => {
      const detailJson = JSON.stringify(await getIncident(operator, report));
      return EVIDENCE.filter((text) => detailJson.includes(text));
    };
    return { passenger, operator, report, findEvidence };
  }

  it('keeps the evidence while the incident is open', async () => {
    const { passenger, findEvidence } = await createReportedRide();
    await passenger.delete('/account').expect(200);
    expect(await findEvidence()).toEqual(EVIDENCE);
  });

  it('erases the evidence when the incident is closed', async () => {
    const { passenger, operator, report, findEvidence } = await createReportedRide();
    await passenger.delete('/account').expect(200);
    await closeIncident(operator, report).expect(204);
    expect(await findEvidence()).toEqual([]);
  });

  it('erases the evidence of an incident that was closed before', async () => {
    const { passenger, operator, report, findEvidence } = await createReportedRide();
    await closeIncident(operator, report).expect(204);
    await passenger.delete('/account').expect(200);
    expect(await findEvidence()).toEqual([]);
  });
});
