import { OperatorRoleService } from '../../src/account/operator-role.service';
import { SuspensionService } from '../../src/account/suspension.service';
import { DatabaseService, type Transaction } from '../../src/database/database.service';
import { useTestServer, type TestUser } from '../support';
import {
  acceptOffer,
  buildTripRequest,
  createTripSteps,
  getOffer,
  getOutcome,
  getTrip,
  PICKUP,
  postStatus,
  requestTrip,
} from '../trips/trip-steps';

const CALLER = { name: 'Almaz', phone: '+251911000111' };

const server = useTestServer();
const { buildTrack, createOnlineDriver, createRide, driveTrip, getTimeIn } =
  createTripSteps(server);

function runTransaction<Result>(work: (tx: Transaction) => Promise<Result>) {
  return server.app.get(DatabaseService).runTransaction(work);
}

function suspendUser({ id }: TestUser) {
  return runTransaction((tx) => server.app.get(SuspensionService).suspendUser(tx, id));
}

function grantOperator({ contact }: TestUser) {
  return runTransaction((tx) => server.app.get(OperatorRoleService).grantOperator(tx, { contact }));
}

function revokeOperator({ id }: TestUser) {
  return runTransaction((tx) => server.app.get(OperatorRoleService).revokeOperator(tx, id));
}

describe('suspension', () => {
  it('blocks requests, open sockets and new sockets at once', async () => {
    const hana = await server.createPassenger();
    const socket = await server.connectSocket(hana);
    await suspendUser(hana);
    expect(await getOutcome(hana.get('/account'))).toBe('403 suspended');
    await socket.waitForDisconnect();
    expect(socket.getEvents('session:closed')).toEqual([{ code: 'suspended' }]);
    await expect(server.connectSocket(hana)).rejects.toThrow('suspended');
  });

  it('is lifted by reinstatement, for the same session', async () => {
    const hana = await server.createPassenger({ status: 'suspended' });
    await runTransaction((tx) => server.app.get(SuspensionService).reinstateUser(tx, hana.id));
    await hana.get('/account').expect(200);
  });

  it("cancels a passenger's unstarted trip as the system", async () => {
    const { driver, passenger, trip } = await createRide('arrived');
    await suspendUser(passenger);
    expect(await getTrip(driver, trip)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'system',
    });
  });

  it("returns a driver's unstarted trip to the search", async () => {
    const { driver, passenger, trip } = await createRide('arriving');
    await suspendUser(driver);
    expect(await getTrip(passenger, trip)).toMatchObject({ status: 'searching', driverId: null });
  });

  it("returns a driver's claim to the open pre-orders", async () => {
    const driver = await createOnlineDriver();
    const hana = await server.createPassenger();
    const trip = await requestTrip(hana, { scheduledFor: getTimeIn(180) });
    await driver.post(`/trips/${trip.id}/claim`).expect(200);
    await suspendUser(driver);
    expect((await getTrip(hana, trip)).status).toBe('scheduled');
  });

  it("passes a driver's pending offer to the next driver", async () => {
    const nearDriver = await createOnlineDriver(1);
    const farDriver = await createOnlineDriver(3);
    const trip = await requestTrip(await server.createPassenger());
    await suspendUser(nearDriver);
    await server.runDueWork();
    expect(await getOffer(farDriver)).toMatchObject({ tripId: trip.id });
  });
});

describe('suspension during a trip in progress', () => {
  it('lets the driver upload points and end the trip', async () => {
    const { driver, trip } = await createRide('in_progress');
    await suspendUser(driver);
    const { ok } = await driver.post(`/trips/${trip.id}/points`, {
      points: buildTrack(1, 1).slice(0, 1),
    });
    expect(ok).toBe(true);
    await postStatus(driver, trip, 'completed').expect(200);
  });

  it("keeps the driver's position flowing to the passenger", async () => {
    const { driver, passenger } = await createRide('in_progress');
    await suspendUser(driver);
    const passengerSocket = await server.connectSocket(passenger);
    (await server.connectSocket(driver)).client.emit('position', PICKUP);
    expect(await passengerSocket.waitForEvent('trip:position')).toMatchObject({ lat: PICKUP.lat });
  });

  it('texts the driver the fare, since her app is blocked at End', async () => {
    const { driver, trip } = await createRide('in_progress');
    await suspendUser(driver);
    const { finalFare } = (await postStatus(driver, trip, 'completed')).body;
    const [message] = await server.readMessages(driver.contact);
    expect(message!.text).toContain(`${finalFare} birr`);
  });

  it('keeps her socket open until the trip ends', async () => {
    const { driver, passenger, trip } = await createRide('in_progress');
    const socket = await server.connectSocket(passenger);
    await suspendUser(passenger);
    await server.runDueWork();
    await postStatus(driver, trip, 'completed').expect(200);
    await socket.waitForDisconnect();
    expect(socket.getEvents('trip')).toMatchObject([{ status: 'completed' }]);
  });

  it('makes no exception for an operator whose caller is in the car', async () => {
    await server.createOperator();
    const operator = await server.createOperator();
    const socket = await server.connectSocket(operator);
    const driver = await createOnlineDriver();
    await operator.post('/operator/trips', buildTripRequest({ rider: CALLER })).expect(201);
    const trip = await acceptOffer(driver);
    await postStatus(driver, trip, 'arrived').expect(200);
    await postStatus(driver, trip, 'in_progress').expect(200);
    await suspendUser(operator);
    expect(await socket.waitForEvent('session:closed')).toEqual({ code: 'suspended' });
  });

  it('opens that trip and nothing else', async () => {
    const { driver, passenger, trip: pastTrip } = await createRide('completed');
    const trip = await driveTrip(passenger, driver, 'in_progress');
    await suspendUser(passenger);
    await passenger.get(`/trips/${trip.id}`).expect(200);
    await passenger.get(`/trips/${pastTrip.id}`).expect(403);
    await passenger.post('/trips', buildTripRequest({ scheduledFor: getTimeIn(180) })).expect(403);
  });
});

describe('the last active operator', () => {
  it('cannot be suspended, revoked or deleted', async () => {
    const operator = await server.createOperator();
    await server.createOperator({ status: 'suspended' });
    await expect(suspendUser(operator)).rejects.toMatchObject({ code: 'last_operator' });
    await expect(revokeOperator(operator)).rejects.toMatchObject({ code: 'last_operator' });
    expect(await getOutcome(operator.delete('/account'))).toBe('409 last_operator');
  });

  it('remains when two operators are suspended in parallel', async () => {
    const operators = [await server.createOperator(), await server.createOperator()];
    const results = await Promise.allSettled(operators.map(suspendUser));
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('the operator role', () => {
  it('is not granted during a trip', async () => {
    const { passenger } = await createRide();
    await expect(grantOperator(passenger)).rejects.toMatchObject({ code: 'trip_active' });
  });

  it('returns a former driver to driving when it is revoked', async () => {
    await server.createOperator();
    const driver = await server.createDriver();
    expect(await grantOperator(driver)).toMatchObject({ role: 'operator' });
    expect(await revokeOperator(driver)).toMatchObject({ role: 'driver' });
  });

  it('disconnects her socket when it is revoked', async () => {
    await server.createOperator();
    const operator = await server.createOperator();
    const socket = await server.connectSocket(operator);
    await revokeOperator(operator);
    await socket.waitForDisconnect();
    expect(socket.getEvents('account')).toMatchObject([{ role: 'passenger' }]);
  });

  it("leaves her callers' bookings with another operator when it is revoked", async () => {
    const remaining = await server.createOperator();
    const leaving = await server.createOperator();
    const request = buildTripRequest({ rider: CALLER });
    await leaving.post('/operator/trips', request).expect(201);
    await revokeOperator(leaving);
    expect((await leaving.get('/trips')).body.items).toEqual([]);
    expect((await remaining.get('/operator/trips')).body.items).toMatchObject([
      { id: request.id, status: 'searching' },
    ]);
  });
});
