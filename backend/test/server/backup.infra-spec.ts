import { MINUTE_MS } from '@adey/core';
import { execFileSync } from 'node:child_process';
import { createDatabase } from '../../dev/database';
import { TestServer, useTestServer } from '../support';
import { createTripSteps } from '../trips/trip-steps';

const server = useTestServer();
const restoredServer = new TestServer({ clock: server.clock });
afterAll(() => restoredServer.stop());

it('finishes a live trip on a database restored from a dump', async () => {
  const { buildTrack, createRide } = createTripSteps(server);
  const { driver, trip } = await createRide('in_progress');
  const points = buildTrack(6, 14);
  server.clock.advanceTime(14 * MINUTE_MS);
  await driver.post(`/trips/${trip.id}/points`, { points });

  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  await createDatabase(restoredServer.databaseUrl);
  execFileSync('pg_restore', ['--no-owner', '--dbname', restoredServer.databaseUrl], {
    input: dump,
  });
  await restoredServer.start();

  const { body } = await restoredServer
    .createClient(driver.token)
    .post(`/trips/${trip.id}/status`, { status: 'completed' });
  expect(body).toMatchObject({ status: 'completed', finalFare: 168 });
});
