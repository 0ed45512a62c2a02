import { buildTrip } from '../../test/fixtures';
import { advanceSeconds, flushPromises, launchApp, launchAs } from '../../test/headlessApp';
import { cancelTrip } from './tripActions';
import { getCurrentTrip } from './tripSelectors';
import { dismissTrip, useTripStore } from './tripStore';

const TRIP_ID = 'trip-1';

describe('a trip', () => {
  it('ignores an event with an older version', async () => {
    const trip = buildTrip({ status: 'arrived', version: 4 });
    const server = await launchAs('passenger', { trips: [trip] });
    server.socket.emitFromServer('trip', { ...trip, status: 'arriving', version: 3 });

    expect(getCurrentTrip()?.status).toBe('arrived');
  });

  it('that ended while the app was offline shows its result on reconnecting', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip()] });
    server.setReachable(false);
    server.publishTrip(buildTrip({ status: 'no_driver' }));
    server.setReachable(true);
    await flushPromises();

    expect(getCurrentTrip()?.status).toBe('no_driver');
  });

  it('reaches a passenger whose socket is silent within 20 s', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip()] });
    server.socket.setState('silent');
    server.publishTrip(buildTrip({ status: 'assigned' }));
    await advanceSeconds(20);

    expect(getCurrentTrip()?.status).toBe('assigned');
  });

  it('whose cancel event was lost on a working socket reaches the driver within 30 s', async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'arriving' })] });
    server.trips.set(TRIP_ID, buildTrip({ status: 'cancelled', version: 2 }));
    await advanceSeconds(30);

    expect(getCurrentTrip()?.status).toBe('cancelled');
  });

  it('that ended stays across restarts until it is dismissed', async () => {
    const server = await launchAs('passenger', { trips: [buildTrip({ status: 'in_progress' })] });
    server.publishTrip(buildTrip({ status: 'completed' }));
    await launchApp(server);
    expect(getCurrentTrip()?.finalFare).toBe(168);

    dismissTrip(TRIP_ID);
    await launchApp(server);
    expect(getCurrentTrip()).toBeNull();
  });

  it('that ended does not hide the ride that the passenger is taking', async () => {
    const preOrder = buildTrip({ id: 'trip-0', status: 'scheduled' });
    const server = await launchAs('passenger', {
      trips: [preOrder, buildTrip({ status: 'in_progress' })],
    });
    server.publishTrip({ ...preOrder, status: 'no_driver' });

    expect(getCurrentTrip()?.id).toBe(TRIP_ID);
  });

  it.each(['passenger', 'driver'] as const)(
    'that the %s cancels leaves no message',
    async (role) => {
      await launchAs(role, { trips: [buildTrip({ status: 'arriving' })] });
      await cancelTrip(TRIP_ID);

      expect(useTripStore.getState()).toMatchObject({ trips: [], notice: null });
    },
  );

  it('that was taken from an offline driver is removed, and she is told', async () => {
    const server = await launchAs('driver', { trips: [buildTrip({ status: 'arriving' })] });
    server.setReachable(false);
    server.releaseTrip(TRIP_ID);
    server.setReachable(true);
    await flushPromises();

    expect(useTripStore.getState()).toMatchObject({ trips: [], notice: { kind: 'released' } });
  });

  it('that was released is not brought back by a late event', async () => {
    const trip = buildTrip({ status: 'arriving' });
    const server = await launchAs('driver', { trips: [trip] });
    server.releaseTrip(TRIP_ID);
    server.socket.emitFromServer('trip', trip);

    expect(getCurrentTrip()).toBeNull();
  });
});
