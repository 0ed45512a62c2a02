// Runs rides on two servers while it injects faults, then checks that nothing was lost.
// Usage: npm run soak [-- --short]
import { SECOND_MS } from '@adey/core';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { pickStop } from '../../dev/demo/stops';
import { waitUntil } from '../../dev/wait-until';
import { runWithClient } from '../../src/database/connect';
import { seedAccounts } from '../support/seed-accounts';
import { runWithCluster, type Cluster } from './cluster';
import { runCrossServerChecks } from './cross-server-checks';
import { createFaults, type Fault } from './faults';
import { runFinalChecks, type CheckResults } from './final-checks';
import { RunLog } from './run-log';
import { SoakDriver } from './soak-driver';
import { SoakPassenger } from './soak-passenger';

interface RoundSize {
  driverCount: number;
  passengerCount: number;
  minRideCount: number;
}

const FULL_ROUND: RoundSize = { driverCount: 300, passengerCount: 150, minRideCount: 2000 };
const SHORT_ROUND: RoundSize = { driverCount: 30, passengerCount: 15, minRideCount: 30 };
const MAX_FAULT_COUNT = 25;
const MIN_FAULT_INTERVAL_MS = 2 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 90 * SECOND_MS;
const MAX_PRINTED_VIOLATIONS = 5;

/** Books rides until `minRideCount` is reached and every fault has been injected at least once. */
async function runRides(
  passengers: SoakPassenger[],
  faults: Fault[],
  minRideCount: number,
): Promise<void> {
  let rideCount = 0;
  let faultCount = 0;
  const isFinished = (): boolean => rideCount >= minRideCount && faultCount >= faults.length;

  async function takeRides(passenger: SoakPassenger): Promise<void> {
    while (!isFinished()) await passenger.takeRide(rideCount++);
  }

  async function injectFaults(): Promise<void> {
    for (;;) {
      for (const fault of faults) {
        // Spaced by rides too, so that a slow machine recovers before the next fault.
        const dueRideCount = rideCount + minRideCount / MAX_FAULT_COUNT;
        do {
          await sleep(MIN_FAULT_INTERVAL_MS);
        } while (rideCount < dueRideCount && !isFinished());
        if (isFinished()) return;
        console.log(`After ${rideCount} rides: ${fault.name}`);
        await fault.inject();
        faultCount += 1;
      }
    }
  }

  await Promise.all([injectFaults(), ...passengers.map(takeRides)]);
}

function printResults(results: CheckResults): void {
  for (const [name, violations] of Object.entries(results)) {
    if (violations.length === 0) {
      console.log(`PASS ${name}`);
    } else {
      console.log(
        `FAIL ${name}: ${violations.length}`,
        violations.slice(0, MAX_PRINTED_VIOLATIONS),
      );
      process.exitCode = 1;
    }
  }
}

async function runRound(cluster: Cluster, size: RoundSize): Promise<void> {
  printResults(await runCrossServerChecks(cluster));

  const log = new RunLog();
  const driverTokens = await seedAccounts(cluster.databaseUrl, 'driver', size.driverCount);
  const passengerTokens = await seedAccounts(cluster.databaseUrl, 'passenger', size.passengerCount);
  const drivers = driverTokens.map((token) => new SoakDriver(cluster, token, log));
  const passengers = passengerTokens.map((token) => new SoakPassenger(cluster, token, log));
  const clients = [...drivers, ...passengers];
  clients.forEach((client) => client.start());
  await Promise.all(drivers.map((driver, index) => driver.goOnline(pickStop(index))));

  await runRides(passengers, createFaults(cluster, clients), size.minRideCount);
  await waitUntil(
    () => drivers.every((driver) => driver.activeTripCount === 0),
    'the drivers to finish their trips',
    DRAIN_TIMEOUT_MS,
  );
  clients.forEach((client) => client.stop());
  cluster.servers.forEach((server) => server.assertRunning());

  await runWithClient(cluster.databaseUrl, async (database) => {
    const { rows } = await database.query('select status, count(*)::int from trips group by 1');
    console.log({
      trips: Object.fromEntries(rows.map(({ status, count }) => [status, count])),
      points: log.points.length,
      ratings: log.ratings.length,
      sos: log.incidents.length,
      requests: log.requestCount,
      retries: log.retryCount,
      seconds: Math.round(process.uptime()),
    });
    printResults(await runFinalChecks(database, log, clients));
  });
}

/** Lets an interrupted run stop its processes and drop its database. */
async function rejectOnSignal(): Promise<never> {
  const [signal] = await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  throw new Error(`Interrupted by ${signal}`);
}

const { values: flags } = parseArgs({ options: { short: { type: 'boolean' } } });
const roundSize = flags.short ? SHORT_ROUND : FULL_ROUND;
runWithCluster((cluster) => Promise.race([runRound(cluster, roundSize), rejectOnSignal()]))
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  })
  // A client may still be retrying a request to a server that is gone.
  .finally(() => process.exit());
