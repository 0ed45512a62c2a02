import type { LatLng } from '@adey/core';
import { Logger, type INestApplication } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { Clock } from '../../src/common/clock';
import { DatabaseService } from '../../src/database/database.service';
import { driverPresence } from '../../src/database/schema/presence';
import { users } from '../../src/database/schema/users';
import { getFreshSince, IS_DRIVER_FREE } from '../../src/presence/presence.sql';
import { findTrip } from '../../src/trips/trip.queries';
import { openDemoSession } from './demo-login';
import { DEMO_DRIVER, SIMULATED_DRIVERS, SIMULATED_PASSENGER } from './people';
import { SimulatedCar, TICK_MS } from './simulated-car';
import { SimulatedPassenger } from './simulated-passenger';

async function createSimulations(app: INestApplication): Promise<{ runTick(): Promise<void> }[]> {
  const { db } = app.get(DatabaseService);
  const readPin = async (tripId: string): Promise<string | undefined> =>
    (await findTrip(db, tripId))?.pin ?? undefined;
  const findFreeDemoDriver = async (): Promise<LatLng | undefined> => {
    const [position] = await db
      .select({ lat: driverPresence.lat, lng: driverPresence.lng })
      .from(driverPresence)
      .innerJoin(users, eq(users.id, driverPresence.driverId))
      .where(and(eq(users.authSubject, DEMO_DRIVER.contact), IS_DRIVER_FREE))
      .execute({ freshSince: getFreshSince(app.get(Clock).now()) });
    return position;
  };
  const cars = await Promise.all(
    SIMULATED_DRIVERS.map(
      async ({ contact, stand }) =>
        new SimulatedCar(await openDemoSession(app, contact), stand, readPin),
    ),
  );
  const passengerSession = await openDemoSession(app, SIMULATED_PASSENGER.contact);
  return [...cars, new SimulatedPassenger(passengerSession, findFreeDemoDriver)];
}

/** Starts the simulated cars and passenger of a listening server. Returns a function that stops them. */
export async function startDemo(app: INestApplication): Promise<() => void> {
  const logger = new Logger('Demo');
  const simulations = await createSimulations(app);
  let isRunning = true;

  async function runTicks(): Promise<void> {
    while (isRunning) {
      // A refusal is normal here: an operator may have suspended the driver or cancelled her trip.
      await Promise.all(
        simulations.map((simulation) =>
          simulation.runTick().catch((error: Error) => logger.debug(error.message)),
        ),
      );
      await sleep(TICK_MS, undefined, { ref: false });
    }
  }

  void runTicks();
  return () => {
    isRunning = false;
  };
}
