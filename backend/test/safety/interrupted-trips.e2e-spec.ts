import { MINUTE_MS } from '@adey/core';
import { useTestServer, type TestUser } from '../support';
import {
  acceptOffer,
  buildTripRequest,
  createTripSteps,
  getOffer,
  postStatus,
  requestTrip,
} from '../trips/trip-steps';
import { listIncidents, postIncident, RIDER } from './safety-steps';

const server = useTestServer();
const { buildTrack, createOnlineDriver, createRide, getTimeIn } = createTripSteps(server);

let operator: TestUser;
beforeEach(async () => {
  operator = await server.createOperator();
});

async function readLatestRiderText() {
  return (await server.readMessages(RIDER.phone))[0]!.text;
}

async function getOperatorTrack({ id }: { id: string }) {
  return (await operator.get(`/operator/trips/${id}`).expect(200)).body.track;
}

describe("after the passenger's cancel", () => {
  it("a driver's unsafe report still opens one incident", async () => {
    const { driver, passenger, trip } = await createRide('arrived');
    await postStatus(passenger, trip, 'cancelled');
    await postStatus(driver, trip, 'cancelled', { reason: 'unsafe' }).expect(200);
    await postStatus(driver, trip, 'cancelled', { reason: 'unsafe' }).expect(200);
    expect(await listIncidents(operator)).toMatchObject([{ kind: 'unsafe', tripId: trip.id }]);
  });

  it('the track of a ride that started offline reaches the operator', async () => {
    const { driver, passenger, trip } = await createRide('arrived');
    await postStatus(passenger, trip, 'cancelled');
    await postStatus(driver, trip, 'in_progress').expect(409);
    const points = buildTrack(1, 2);
    await driver.post(`/trips/${trip.id}/points`, { points }).expect(200);
    expect(await getOperatorTrack(trip)).toEqual(points);
  });

  it("blocking the driver withdraws her offer of the passenger's next trip", async () => {
    const { driver, passenger, trip } = await createRide();
    await postStatus(passenger, trip, 'cancelled');
    await requestTrip(passenger);
    expect(await getOffer(driver)).not.toBeNull();
    await passenger.post(`/trips/${trip.id}/block`).expect(204);
    expect(await getOffer(driver)).toBeNull();
  });
});

describe('after a driver gave the trip up', () => {
  it('a report names her beside the current driver', async () => {
    const { driver, passenger, trip } = await createRide();
    const nextDriver = await createOnlineDriver();
    await postStatus(driver, trip, 'cancelled');
    await acceptOffer(nextDriver);
    await postIncident(passenger, 'report', { tripId: trip.id }).expect(201);
    const [incident] = await listIncidents(operator);
    expect(incident!.people).toMatchObject([
      { userId: passenger.id },
      { userId: nextDriver.id },
      { userId: driver.id, hasLeftTrip: true },
    ]);
  });

  it("the rider is told of the booker's cancel", async () => {
    const { driver, passenger, trip } = await createRide('assigned', { rider: RIDER });
    await postStatus(driver, trip, 'cancelled');
    await postStatus(passenger, trip, 'cancelled');
    expect(await readLatestRiderText()).toContain('No car is coming');
  });
});

describe("when the driver's phone goes silent", () => {
  it.each([
    [4 * MINUTE_MS - 1, []],
    [4 * MINUTE_MS, ['driver_silent']],
  ])("for %d ms before the pickup, the desk's alerts are %j", async (silenceMs, expected) => {
    await createRide('arriving');
    await server.advanceClock(silenceMs);
    const { alerts } = (await operator.get('/operator/overview')).body;
    expect(alerts.map(({ kind }) => kind)).toEqual(expected);
  });

  it("points uploaded after an operator's End reach the operator", async () => {
    const { driver, trip } = await createRide('in_progress');
    const points = buildTrack(9, 30);
    await server.advanceClock(30 * MINUTE_MS);
    await operator.post(`/operator/trips/${trip.id}/end`, { reason: 'No signal' }).expect(200);
    await driver.post(`/trips/${trip.id}/points`, { points });
    expect(await getOperatorTrack(trip)).toHaveLength(points.length);
  });
});

describe("when the booker's account is deleted", () => {
  it('the rider of a claimed pre-order is told that no car is coming', async () => {
    const passenger = await server.createPassenger();
    const trip = await requestTrip(passenger, { rider: RIDER, scheduledFor: getTimeIn(120) });
    await (await createOnlineDriver()).post(`/trips/${trip.id}/claim`).expect(200);
    await passenger.delete('/account').expect(200);
    expect(await readLatestRiderText()).toContain('No car is coming');
  });

  it("a caller's link keeps working", async () => {
    const leavingOperator = await server.createOperator();
    const driver = await createOnlineDriver();
    await leavingOperator.post('/operator/trips', buildTripRequest({ rider: RIDER })).expect(201);
    await acceptOffer(driver);
    const [linkPath] = /\/follow\/[\w-]+/.exec(await readLatestRiderText())!;
    await leavingOperator.delete('/account').expect(200);
    await server.anonymous.get(`${linkPath}/state`).expect(200);
  });
});
