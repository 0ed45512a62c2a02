import { MINUTE_MS } from '@adey/core';
import { RealtimeService } from '../../src/realtime/realtime.service';
import { useTestServer, waitUntil } from '../support';
import { createTripSteps, getPointNorth, requestTrip } from './trip-steps';

const server = useTestServer();
const { buildTrack, createOnlineDriver, createRide } = createTripSteps(server);

it('keeps a driver online when her new socket opens before the old one closes', async () => {
  let closedSocketCount = 0;
  server.app.get(RealtimeService).connectionHook.addListener((socket) => {
    socket.on('disconnect', () => (closedSocketCount += 1));
  });
  const driver = await createOnlineDriver();
  const oldSocket = await server.connectSocket(driver);
  const newSocket = await server.connectSocket(driver);
  oldSocket.client.disconnect();
  await waitUntil(() => closedSocketCount === 1, 'the server to see the old socket close');

  const trip = await requestTrip(await server.createPassenger());

  expect(await newSocket.waitForEvent('offer')).toMatchObject({ tripId: trip.id });
});

it("does not move the passenger's marker back when old queued points arrive", async () => {
  const { driver, passenger, trip } = await createRide('in_progress');
  const passengerSocket = await server.connectSocket(passenger);
  const oldPoints = buildTrack(1, 2);
  const latestPosition = getPointNorth(2);
  await server.advanceClock(3 * MINUTE_MS);
  await driver
    .put('/driver/presence', { online: true, heartbeat: true, ...latestPosition })
    .expect(200);
  await passengerSocket.waitForEvent('trip:position', ({ lat }) => lat === latestPosition.lat);

  await driver.post(`/trips/${trip.id}/points`, { points: oldPoints });
  await passengerSocket.waitForEvent('trip:points');

  const { body } = await passenger.get(`/trips/${trip.id}/position`).expect(200);
  expect(body.position).toMatchObject(latestPosition);
  expect(passengerSocket.getEvents('trip:position').at(-1)).toMatchObject(latestPosition);
});
