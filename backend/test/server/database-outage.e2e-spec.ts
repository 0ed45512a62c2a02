import { OFFER_TIMEOUT_MS } from '@adey/core';
import { dropDatabase, getScratchDatabaseUrl } from '../../dev/database';
import { TcpProxy } from '../../dev/tcp-proxy';
import { TestServer } from '../support';
import { buildTripRequest, createTripSteps, getOutcome, requestTrip } from '../trips/trip-steps';

const databaseUrl = getScratchDatabaseUrl('test');
const proxy = new TcpProxy(databaseUrl);
let server: TestServer;

beforeAll(async () => {
  // The test server prints the failed sweeps that these outages cause.
  jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  server = await new TestServer({
    databaseUrl,
    settings: { databaseUrl: await proxy.start() },
  }).start();
});
afterEach(() => proxy.restoreConnections());
afterAll(async () => {
  await server.stop();
  proxy.stop();
  await dropDatabase(databaseUrl);
  jest.restoreAllMocks();
});

it('answers 503 while PostgreSQL is unreachable', async () => {
  const hana = await server.createPassenger();
  proxy.cutConnections();
  expect(await getOutcome(server.anonymous.get('/health'))).toBe('503 service_unavailable');
  expect(await getOutcome(hana.post('/trips', buildTripRequest()))).toBe('503 service_unavailable');
  await expect(server.connectSocket(hana)).rejects.toThrow('service_unavailable');
});

it('keeps its sockets and resumes a search after the outage', async () => {
  const { createOnlineDriver } = createTripSteps(server);
  await createOnlineDriver(1);
  const farDriverSocket = await server.connectSocket(await createOnlineDriver(3));
  const trip = await requestTrip(await server.createPassenger());
  proxy.cutConnections();
  await server.advanceClock(OFFER_TIMEOUT_MS);
  proxy.restoreConnections();
  expect(await farDriverSocket.waitForEvent('offer')).toMatchObject({ tripId: trip.id });
});

it('refuses a second server without Redis, also after an outage', async () => {
  proxy.cutConnections();
  await server.runDueWork();
  proxy.restoreConnections();
  await server.runDueWork();
  const secondServer = new TestServer({ databaseUrl });
  await expect(secondServer.start()).rejects.toThrow('REDIS_URL');
  await secondServer.stop();
});
