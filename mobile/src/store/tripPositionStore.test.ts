import { BOLE, buildTrip, PIASSA } from '../../test/fixtures';
import { flushPromises, launchAs } from '../../test/headlessApp';
import { useTripPositionStore } from './tripPositionStore';

const TRIP_ID = 'trip-1';

describe("the passenger's marker", () => {
  const LATEST_POSITION = { tripId: TRIP_ID, lat: PIASSA.lat, lng: PIASSA.lng, etaMin: 1 };

  function getMarkerPosition() {
    return useTripPositionStore.getState().positions[TRIP_ID];
  }

  it('stays put while old queued points fill the track in time order', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'in_progress' })] });
    const oldPoint = { lat: BOLE.lat, lng: BOLE.lng, at: server.getTimestamp() };
    const newPoint = { lat: PIASSA.lat, lng: PIASSA.lng, at: server.getTimestamp(600_000) };
    server.socket.emitFromServer('trip:position', LATEST_POSITION);
    server.socket.emitFromServer('trip:points', { tripId: TRIP_ID, points: [newPoint] });
    server.socket.emitFromServer('trip:points', { tripId: TRIP_ID, points: [oldPoint, oldPoint] });

    expect(getMarkerPosition()).toEqual(LATEST_POSITION);
    expect(useTripPositionStore.getState().tracks[TRIP_ID]).toEqual([oldPoint, newPoint]);
  });

  it('ignores a slow response that is older than an event', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
    server.api.onGet(`/trips/${TRIP_ID}/position`).reply(() => {
      server.socket.emitFromServer('trip:position', LATEST_POSITION);
      return [200, { position: { ...LATEST_POSITION, lat: BOLE.lat } }];
    });
    server.socket.setState('connected');
    await flushPromises();

    expect(getMarkerPosition()).toEqual(LATEST_POSITION);
  });

  it('is removed when the driver gives up the trip', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'arriving' })] });
    server.socket.emitFromServer('trip:position', LATEST_POSITION);
    server.publishTrip(buildTrip({ status: 'searching' }));

    expect(getMarkerPosition()).toBeNull();
  });
});
