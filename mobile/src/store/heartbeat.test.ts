import { buildTrip } from '../../test/fixtures';
import { driveForSeconds, launchAs } from '../../test/headlessApp';

it.each([
  ['without a trip', [], 4],
  ['on a trip', [buildTrip({ status: 'arriving' })], 12],
])('asks for enough acknowledgements in a minute %s', async (_name, trips, expected) => {
  const server = await launchAs('driver', { isOnline: true, trips });
  await driveForSeconds(server, 15);
  server.socket.acknowledgementRequestCount = 0;
  await driveForSeconds(server, 60);
  expect(server.socket.acknowledgementRequestCount).toBe(expected);
});

it('replaces the silent socket of a driver without a trip within 20 s', async () => {
  const server = await launchAs('driver', { isOnline: true });
  await driveForSeconds(server, 5);
  server.socket.setState('silent');
  await driveForSeconds(server, 20);
  expect(server.socket.reconnectCount).toBeGreaterThan(0);
});
