import { isFullTrip, MINUTE_MS, type ServerEventName } from '@adey/core';
import { eq } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tripOffers } from '../../src/database/schema/offers';
import { driverPresence } from '../../src/database/schema/presence';
import { submitApplication } from '../account/application-steps';
import {
  createSafetySteps,
  postContact,
  postIncident,
  postMessage,
  sendSos,
  shareTrip,
} from '../safety/safety-steps';
import { useTestServer, waitUntil, type HttpMethod, type TestSocket } from '../support';
import {
  createTripSteps,
  getPointNorth,
  PICKUP,
  postStatus,
  requestTrip,
} from '../trips/trip-steps';
import {
  createPersonas,
  createReassignedTrip,
  PERSONAS,
  type Persona,
  type Personas,
} from './personas';
import { ROUTE_RULES } from './route-rules';

const server = useTestServer({ keepData: true });
const { buildTrack, getTimeIn } = createTripSteps(server);
const { flushEvents } = createSafetySteps(server);

describe('routes', () => {
  const DENIED_STATUSES = [401, 403, 404];
  let scenario: Awaited<ReturnType<typeof createScenario>> | undefined;

  async function createScenario() {
    await server.resetData();
    const personas = await createPersonas(server);
    const { passenger, driver, operator } = personas;
    const application = await submitApplication(driver);
    await operator.post(`/operator/applications/${driver.id}/approve`);
    const trip = await createReassignedTrip(personas);
    const [[offer], preOrder, place, favourite, contact, sos, linkPath] = await Promise.all([
      server.db.select().from(tripOffers).where(eq(tripOffers.driverId, driver.id)),
      requestTrip(passenger, { scheduledFor: getTimeIn(300) }),
      operator.post('/operator/places', { name: 'Selam Bakery', kind: 'other', ...PICKUP }),
      passenger.post('/favourites', { label: 'Home', ...PICKUP }),
      postContact(passenger),
      sendSos(passenger),
      shareTrip(passenger, trip),
    ]);

    const parametersByPath: [RegExp, string | undefined][] = [
      [/\/claim$/, preOrder.id],
      [/\/trips\//, trip.id],
      [/\/offers\//, offer!.id],
      [/\/places\//, place.body.id],
      [/\/favourites\//, favourite.body.id],
      [/\/trusted-contacts\//, contact.body.id],
      [/\/incidents\//, sos.id],
      [/\/(applications|users)\//, driver.id],
      [/\/operators\//, operator.id],
      [/\/photos\//, application.portraitUrl!.split('/').at(-1)],
      [/\/follow\//, linkPath.split('/').at(-1)],
      [/\/follow-assets\//, 'follow.css'],
    ];
    const resolvePath = (path: string) =>
      path.replace(/:\w+/, () => parametersByPath.find(([pattern]) => pattern.test(path))![1]!);
    return { personas, trip, application, resolvePath };
  }

  async function listAdmitted(
    method: HttpMethod,
    path: string,
    body?: object,
    order: readonly Persona[] = PERSONAS,
  ) {
    const { personas, resolvePath } = scenario!;
    const admitted: Persona[] = [];
    for (const persona of order) {
      const { status, ok } = await personas[persona][method](resolvePath(path), body);
      expect(status).toBeLessThan(500);
      if (!DENIED_STATUSES.includes(status)) admitted.push(persona);
      // A successful write can change the data, so the next test gets a new scenario.
      if (ok && method !== 'get') scenario = undefined;
    }
    return admitted;
  }

  beforeEach(async () => {
    scenario ??= await createScenario();
  });

  it('all have a stated rule', async () => {
    const { paths } = (await server.anonymous.get('/openapi.json')).body;
    const routes = Object.entries<object>(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      ),
    );
    expect(routes.sort()).toEqual(Object.keys(ROUTE_RULES).sort());
  });

  it.each(Object.entries(ROUTE_RULES))('%s follows its rule', async (route, { admits, body }) => {
    const [method, path] = route.split(' ');
    // Denied personas go first, so that no 404 is merely the result of an earlier deletion.
    const order = [...PERSONAS.filter((persona) => !admits.includes(persona)), ...admits];
    expect(await listAdmitted(method!.toLowerCase() as HttpMethod, path!, body, order)).toEqual(
      admits,
    );
  });

  it('serve a licence photo to its owner and operators only', async () => {
    expect(await listAdmitted('get', scenario!.application.licencePhotoUrl)).toEqual([
      'driver',
      'operator',
    ]);
  });

  it('let nobody but the parties cancel a trip', async () => {
    const { personas, trip } = scenario!;
    for (const persona of ['otherPassenger', 'otherDriver', 'formerDriver', 'operator'] as const) {
      const { body } = await postStatus(personas[persona], trip, 'cancelled');
      expect(body).not.toHaveProperty('pickup');
    }
    await personas.passenger.get(`/trips/${trip.id}`).expect(200, /"status":"assigned"/);
  });

  it('accept a report on a trip from its parties only', async () => {
    const { personas, trip } = scenario!;
    const reporters = [
      personas.otherPassenger,
      personas.otherDriver,
      personas.formerDriver,
      personas.passenger,
      personas.driver,
    ];
    const responses = await Promise.all(
      reporters.map((reporter) => postIncident(reporter, 'report', { tripId: trip.id })),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 201, 201]);
  });
});

describe('socket events', () => {
  type SignedInPersona = Exclude<Persona, 'stranger'>;

  /** Who receives each event in `playEveryEvent`. */
  const SERVER_EVENT_RULES: Record<ServerEventName, SignedInPersona[]> = {
    offer: ['formerDriver', 'driver'],
    'offer:closed': ['formerDriver', 'driver'],
    trip: ['formerDriver', 'passenger', 'driver'],
    'trip:position': ['passenger'],
    'trip:points': ['passenger'],
    'trip:message': ['passenger', 'driver'],
    'trip:check': ['passenger', 'driver'],
    incident: ['passenger'],
    'operator:incident': ['operator'],
    'desk:changed': ['operator'],
    account: ['driver'],
    application: ['driver'],
    presence: ['driver'],
    'session:closed': ['driver'],
    // Has no payload, and goes to every socket only after a Redis outage.
    resync: [],
  };
  const CLIENT_EVENT_NAMES = ['position'];
  const SIGNED_IN_PERSONAS = PERSONAS.filter((persona) => persona !== 'stranger');

  let personas: Personas;
  const sockets = {} as Record<SignedInPersona, TestSocket>;

  async function playEveryEvent() {
    const { passenger, driver, operator } = personas;
    await submitApplication(driver);
    await operator.post(`/operator/applications/${driver.id}/approve`);
    const trip = await createReassignedTrip(personas);
    await sockets.driver.client.emitWithAck('position', getPointNorth(0));
    await sockets.passenger.waitForEvent('trip:position');
    await postMessage(passenger, trip, { phrase: 'at_gate' });
    await postStatus(driver, trip, 'arrived');
    await postStatus(driver, trip, 'in_progress');

    const points = buildTrack(0, 8);
    server.clock.advanceTime(8 * MINUTE_MS);
    await driver.post(`/trips/${trip.id}/points`, { points });
    await server.runDueWork();
    await sendSos(passenger);
    await postStatus(driver, trip, 'completed');
    await driver.put('/driver/presence', { online: false });
    await driver.post('/auth/sign-out');
    await server.runDueWork();
  }

  function findInServerSource(pattern: RegExp) {
    const sourceDirectory = join(__dirname, '../../src');
    const names = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.ts') && !file.endsWith('.spec.ts'))
      .flatMap((file) => [...readFileSync(join(sourceDirectory, file), 'utf8').matchAll(pattern)])
      .map((match) => match[1]);
    return [...new Set(names)].sort();
  }

  beforeAll(async () => {
    await server.resetData();
    personas = await createPersonas(server);
    for (const persona of SIGNED_IN_PERSONAS)
      sockets[persona] = await server.connectSocket(personas[persona]);
    await playEveryEvent();
    for (const persona of SIGNED_IN_PERSONAS) {
      if (persona === 'driver') await sockets.driver.waitForDisconnect();
      else await flushEvents(personas[persona], sockets[persona]);
    }
  });

  it('from the server all have a stated rule', () => {
    expect(findInServerSource(/\.emit\w*\(\s*(?:[\w.]+,\s*)?'([^']+)'/g)).toEqual(
      Object.keys(SERVER_EVENT_RULES).sort(),
    );
  });

  it('from a client all have a stated rule', () => {
    expect(findInServerSource(/(?:socket\.on|SubscribeMessage)\(\s*'([^']+)'/g)).toEqual(
      CLIENT_EVENT_NAMES,
    );
  });

  it.each(Object.entries(SERVER_EVENT_RULES))('%s reaches only %p', (name, expected) => {
    const recipients = SIGNED_IN_PERSONAS.filter((persona) =>
      sockets[persona].events.some((event) => event.name === name),
    );
    expect(recipients).toEqual(expected);
  });

  it('end for a former driver with the id, status and version', () => {
    const [accepted, ...laterEvents] = sockets.formerDriver.getEvents('trip');
    expect(isFullTrip(accepted!)).toBe(true);
    expect(laterEvents).toEqual([
      { id: accepted!.id, status: 'searching', version: accepted!.version + 1 },
    ]);
  });

  it('are closed to a stranger', async () => {
    await expect(server.connectSocket({})).rejects.toThrow('unauthenticated');
  });

  it("store a position only for a driver, and only as the sender's own", async () => {
    const forgedPosition = { ...getPointNorth(4), driverId: personas.formerDriver.id };
    for (const persona of ['passenger', 'otherPassenger', 'operator', 'otherDriver'] as const) {
      sockets[persona].client.emit('position', forgedPosition);
    }
    const listMovedDrivers = () =>
      server.db.select().from(driverPresence).where(eq(driverPresence.lat, forgedPosition.lat));

    await waitUntil(async () => (await listMovedDrivers()).length > 0, 'the position to be stored');

    expect(await listMovedDrivers()).toMatchObject([{ driverId: personas.otherDriver.id }]);
  });
});
