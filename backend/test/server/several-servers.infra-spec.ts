import { MovableClock } from '../../dev/movable-clock';
import { startRedis, type RedisProcess } from '../../dev/redis-process';
import { TcpProxy } from '../../dev/tcp-proxy';
import { createImage } from '../account/application-steps';
import { TEST_START_TIME, TestServer, waitUntil, type TestUser } from '../support';
import { createTripSteps, declineOffer, getOffer, PICKUP, requestTrip } from '../trips/trip-steps';

let redis: RedisProcess;
let redisProxy: TcpProxy;
let first: TestServer;
let second: TestServer;
let steps: ReturnType<typeof createTripSteps>;

beforeAll(async () => {
  redis = await startRedis();
  redisProxy = new TcpProxy(redis.url);
  const clock = new MovableClock({ now: () => TEST_START_TIME });
  first = await new TestServer({ clock, settings: { redisUrl: await redisProxy.start() } }).start();
  second = await new TestServer({
    clock,
    databaseUrl: first.databaseUrl,
    settings: first.settings,
  }).start();
  steps = createTripSteps(first);
});
beforeEach(() => first.resetData());
afterAll(async () => {
  await second.stop();
  await first.stop();
  redisProxy.stop();
  await redis.stop();
});

function createSecondServerClient(user: TestUser): TestUser {
  return { ...user, ...second.createClient(user.token), token: user.token };
}

describe('two servers', () => {
  it('pass an offer and its decline between them', async () => {
    const nearDriver = await steps.createOnlineDriver(1);
    const nearSocket = await second.connectSocket(nearDriver);
    const farSocket = await first.connectSocket(await steps.createOnlineDriver(3));
    const trip = await requestTrip(await first.createPassenger());
    await nearSocket.waitForEvent('offer');
    await declineOffer(createSecondServerClient(nearDriver));
    expect(await farSocket.waitForEvent('offer')).toMatchObject({ tripId: trip.id });
  });

  it("relay a driver's position", async () => {
    const { driver, passenger } = await steps.createRide('arriving');
    const passengerSocket = await first.connectSocket(passenger);
    (await second.connectSocket(driver)).client.emit('position', PICKUP);
    expect(await passengerSocket.waitForEvent('trip:position')).toMatchObject({ lat: PICKUP.lat });
  });

  it('close a socket on one for a sign-out on the other', async () => {
    const hana = await first.createPassenger();
    const socket = await second.connectSocket(hana);
    await hana.post('/auth/sign-out').expect(200);
    await socket.waitForDisconnect();
    expect(socket.getEvents('session:closed')).toEqual([{ code: 'unauthenticated' }]);
  });

  it('close a socket on one for a suspension on the other', async () => {
    const hana = await first.createPassenger();
    const socket = await second.connectSocket(hana);
    const operator = await first.createOperator();
    await operator.post(`/operator/users/${hana.id}/suspend`, { reason: 'Abuse' });
    await socket.waitForDisconnect();
    expect(socket.getEvents('session:closed')).toEqual([{ code: 'suspended' }]);
  });

  it('refuse a request on one at once after a sign-out on the other', async () => {
    const hana = await first.createPassenger();
    const secondClient = createSecondServerClient(hana);
    await secondClient.get('/places/search?q=bole').expect(200);
    await hana.post('/auth/sign-out').expect(200);
    await secondClient.get('/places/search?q=bole').expect(401);
  });

  it('share the code limits', async () => {
    const request = { contact: 'hana@example.com' };
    await first.anonymous.post('/auth/request-code', request).expect(200);
    await second.anonymous.post('/auth/request-code', request).expect(429);
  });

  it('share photos', async () => {
    const hana = await first.createPassenger();
    const photo = await createImage().jpeg().toBuffer();
    const { body } = await hana.put('/account/photo').attach('photo', photo, 'photo.jpg');
    await createSecondServerClient(hana).get(body.photoUrl).expect(200);
  });

  it('share imported places', async () => {
    const operator = await first.createOperator();
    const csv = Buffer.from('name_en,name_am,lat,lng\nZumbara Bakery,ዙምባራ ዳቦ ቤት,9.01,38.76\n');
    await operator.post('/operator/places/import').attach('file', csv, 'places.csv');
    const client = createSecondServerClient(operator);
    const findPlace = async () =>
      (await client.get('/places/search?q=zumbara')).body.items.find(
        ({ name }) => name === 'Zumbara Bakery',
      );
    expect(await waitUntil(findPlace)).toMatchObject({ lat: 9.01, lng: 38.76 });
  });
});

describe('a Redis outage', () => {
  it('leaves offers working on one server', async () => {
    const socket = await first.connectSocket(await steps.createOnlineDriver());
    redisProxy.cutConnections();
    const trip = await requestTrip(await first.createPassenger());
    expect(await socket.waitForEvent('offer')).toMatchObject({ tripId: trip.id });
    redisProxy.restoreConnections();
    await socket.waitForEvent('resync');
  });

  it('ends with a resync, through which a driver finds the offer that she missed', async () => {
    const driver = await steps.createOnlineDriver();
    const socket = await second.connectSocket(driver);
    redisProxy.cutConnections();
    const trip = await requestTrip(await first.createPassenger());
    redisProxy.restoreConnections();
    await socket.waitForEvent('resync');
    expect(await getOffer(createSecondServerClient(driver))).toMatchObject({ tripId: trip.id });
  });

  it('ends by closing a socket whose sign-out was missed', async () => {
    const hana = await first.createPassenger();
    const socket = await second.connectSocket(hana);
    redisProxy.cutConnections();
    await hana.post('/auth/sign-out').expect(200);
    redisProxy.restoreConnections();
    expect(await socket.waitForEvent('session:closed')).toEqual({ code: 'unauthenticated' });
  });

  it('ends by disconnecting an operator whose revocation was missed', async () => {
    const remaining = await first.createOperator();
    const leaving = await first.createOperator();
    const socket = await second.connectSocket(leaving);
    redisProxy.cutConnections();
    const { ok } = await remaining.post(`/operator/operators/${leaving.id}/revoke`, {
      reason: 'Left',
    });
    redisProxy.restoreConnections();
    expect(ok).toBe(true);
    await socket.waitForDisconnect();
  });

  it('does not stop a server from starting and relaying afterwards', async () => {
    const hana = await first.createPassenger();
    redisProxy.cutConnections();
    await second.restart();
    const socket = await second.connectSocket(hana);
    redisProxy.restoreConnections();
    await socket.waitForEvent('resync');
    await hana.patch('/account', { language: 'am' }).expect(200);
    expect(await socket.waitForEvent('account')).toMatchObject({ language: 'am' });
  });
});
