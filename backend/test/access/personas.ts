import type { TestServer } from '../support';
import { acceptOffer, postStatus, putOnline, requestTrip } from '../trips/trip-steps';

export const PERSONAS = [
  'stranger',
  'otherPassenger',
  'otherDriver',
  'formerDriver',
  'passenger',
  'driver',
  'operator',
] as const;
export type Persona = (typeof PERSONAS)[number];
export type Personas = Awaited<ReturnType<typeof createPersonas>>;

export async function createPersonas(server: TestServer) {
  const [otherPassenger, otherDriver, formerDriver, passenger, driver, operator] =
    await Promise.all([
      server.createPassenger(),
      server.createDriver(),
      server.createDriver(),
      server.createPassenger(),
      server.createDriver(),
      server.createOperator(),
    ]);
  return {
    stranger: server.anonymous,
    otherPassenger,
    otherDriver,
    formerDriver,
    passenger,
    driver,
    operator,
  };
}

/** Books a trip that `formerDriver` accepts and gives up, and that `driver` then accepts. */
export async function createReassignedTrip({
  passenger,
  formerDriver,
  driver,
  otherDriver,
}: Personas) {
  await Promise.all([putOnline(formerDriver, 1), putOnline(driver, 2), putOnline(otherDriver, 3)]);
  const trip = await requestTrip(passenger);
  await acceptOffer(formerDriver);
  await postStatus(formerDriver, trip, 'cancelled').expect(200);
  return acceptOffer(driver);
}
