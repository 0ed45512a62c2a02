import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, getScratchDatabaseUrl } from '../dev/database';
import { SIMULATED_DRIVERS } from '../dev/demo/people';
import { startDevServer, type DevServer } from '../dev/dev-server';
import { createHttpClient, waitUntil } from './support';
import { buildTripRequest, getPointNorth } from './trips/trip-steps';

const databaseUrl = getScratchDatabaseUrl('demo');
let photoDirectory: string;
let server: DevServer;

beforeAll(async () => {
  photoDirectory = await mkdtemp(join(tmpdir(), 'adey-demo-photos-'));
  server = await startDevServer({
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
    LOG_LEVEL: 'error',
  });
}, 240_000);

afterAll(async () => {
  await server?.stop();
  await dropDatabase(databaseUrl);
  await rm(photoDirectory, { recursive: true });
});

async function signInAs(role: string) {
  const { body } = await createHttpClient(() => server.url).post('/dev/demo-login', { role });
  return createHttpClient(() => server.url, body.token);
}

it('gives the demo driver earnings on each day of a week', async () => {
  const driver = await signInAs('driver');
  expect((await driver.get('/driver/earnings')).body.items.length).toBeGreaterThanOrEqual(7);
});

it('gives the demo operator applications to review', async () => {
  const operator = await signInAs('operator');
  expect((await operator.get('/operator/applications')).body.items).toHaveLength(2);
});

it("drives the demo passenger's trip to its end with a simulated car", async () => {
  const passenger = await signInAs('passenger');
  const { stand } = SIMULATED_DRIVERS[0]!;
  const request = buildTripRequest({
    pickup: { address: 'Gate', ...stand },
    destination: { address: 'Shop', ...getPointNorth(0.15, stand) },
    withPin: true,
  });
  await passenger.post('/trips', request).expect(201);
  const getTrip = async () => (await passenger.get(`/trips/${request.id}`)).body;
  await waitUntil(async () => (await getTrip()).endedAt, 'the trip to end', 100_000);
  expect(await getTrip()).toMatchObject({ status: 'completed', finalFare: 80 });
}, 120_000);
