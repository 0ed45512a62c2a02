import { SECOND_MS, TRIP_STATUSES, type Trip } from '@adey/core';
import fc from 'fast-check';
import { tripTransitions } from '../../src/database/schema/trips';
import { useTestServer, type TestUser } from '../support';
import { expectInvariants } from './invariants';
import {
  buildTripRequest,
  createTripSteps,
  getPointNorth,
  postStatus,
  putOnline,
} from './trip-steps';

const server = useTestServer();
const { createOnlineDriver, getTimeIn } = createTripSteps(server);

const NEXT_STATUSES = {
  assigned: 'arriving',
  arriving: 'arrived',
  arrived: 'in_progress',
  in_progress: 'completed',
};
const CLOCK_JUMPS_SECONDS = [1, 5, 15, 15, 61, 180, 900];

interface Actors {
  passenger: TestUser;
  driver: TestUser;
  operator: TestUser;
  amount: number;
}

async function actOnOpenTrip<Result>(user: TestUser, amount: number, act: (trip: Trip) => Result) {
  const { items = [] } = (await user.get('/trips?scope=open')).body;
  return items.length > 0 ? act(items[amount % items.length]) : undefined;
}

async function answerOffer(driver: TestUser, answer: string) {
  const { offer } = (await driver.get('/driver/offer')).body;
  return offer && driver.post(`/offers/${offer.id}/${answer}`);
}

/** Each action with its relative frequency. */
const ACTIONS: Record<string, [number, (actors: Actors) => PromiseLike<unknown>]> = {
  requestNow: [4, ({ passenger }) => passenger.post('/trips', buildTripRequest())],
  preOrder: [
    1,
    ({ passenger, amount }) =>
      passenger.post('/trips', buildTripRequest({ scheduledFor: getTimeIn(30 + amount * 6) })),
  ],
  goOnline: [5, ({ driver, amount }) => putOnline(driver, amount)],
  goOffline: [1, ({ driver }) => driver.put('/driver/presence', { online: false })],
  accept: [7, ({ driver }) => answerOffer(driver, 'accept')],
  decline: [1, ({ driver }) => answerOffer(driver, 'decline')],
  claim: [
    2,
    ({ driver, passenger, amount }) =>
      actOnOpenTrip(passenger, amount, ({ id }) => driver.post(`/trips/${id}/claim`)),
  ],
  takeNextStep: [
    16,
    ({ driver, amount }) =>
      actOnOpenTrip(driver, amount, (trip) => postStatus(driver, trip, NEXT_STATUSES[trip.status])),
  ],
  postAnyStatus: [
    2,
    ({ driver, amount }) =>
      actOnOpenTrip(driver, 0, (trip) => postStatus(driver, trip, TRIP_STATUSES[amount]!)),
  ],
  postPoint: [
    3,
    ({ driver, amount }) =>
      actOnOpenTrip(driver, 0, ({ id }) =>
        driver.post(`/trips/${id}/points`, {
          points: [{ ...getPointNorth(amount / 10), at: getTimeIn(0) }],
        }),
      ),
  ],
  cancelAsPassenger: [
    1,
    ({ passenger, amount }) =>
      actOnOpenTrip(passenger, amount, (trip) => postStatus(passenger, trip, 'cancelled')),
  ],
  suspendAndReinstate: [
    1,
    async ({ operator, driver, passenger, amount }) => {
      const path = `/operator/users/${amount % 2 ? driver.id : passenger.id}`;
      const response = await operator.post(`${path}/suspend`, { reason: 'Complaint' });
      await operator.post(`${path}/reinstate`, { reason: 'Cleared' });
      return response;
    },
  ],
  jumpClock: [
    3,
    ({ amount }) =>
      server.advanceClock(CLOCK_JUMPS_SECONDS[amount % CLOCK_JUMPS_SECONDS.length]! * SECOND_MS),
  ],
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  passengerIndex: fc.nat(2),
  driverIndex: fc.nat(1),
  amount: fc.nat(TRIP_STATUSES.length - 1),
});

it('keeps the invariants after each of a series of random actions', async () => {
  const reachedStatuses = new Set<string>();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 80, maxLength: 80 }),
    async (steps) => {
      await server.resetData();
      const operator = await server.createOperator();
      const drivers = [await createOnlineDriver(1), await createOnlineDriver(2)];
      const passengers = await Promise.all([1, 2, 3].map(() => server.createPassenger()));

      for (const { action, passengerIndex, driverIndex, amount } of steps) {
        const [, runAction] = ACTIONS[action]!;
        const response = await runAction({
          operator,
          passenger: passengers[passengerIndex]!,
          driver: drivers[driverIndex]!,
          amount,
        });
        expect(response ?? {}).not.toHaveProperty('serverError', true);
        await expectInvariants(server);
      }
      for (const { status } of await server.db.select().from(tripTransitions))
        reachedStatuses.add(status);
    },
  );
  await fc.assert(property, {
    seed: 2027,
    numRuns: Number(process.env.RANDOM_ACTION_RUNS ?? 10),
    endOnFailure: true,
  });

  // Guards against a mix of actions that never gets a trip far enough to test anything.
  expect([...reachedStatuses].sort()).toEqual([...TRIP_STATUSES].sort());
}, 600_000);
