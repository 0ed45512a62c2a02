import { REFUSAL_STATUSES } from '@adey/core';
import { randomUUID } from 'node:crypto';
import { MAX_JSON_BODY_BYTES } from '../../src/server';
import { createImage } from '../account/application-steps';
import { useTestServer } from '../support';
import { createTripSteps, PICKUP } from '../trips/trip-steps';
import {
  buildExample,
  listMutations,
  listOperations,
  type Operation,
  type Schema,
} from './openapi-operations';

interface BadRequest {
  description: string;
  mustBeRefused: boolean;
  pathParam?: string;
  query?: unknown;
  body?: string | FormData;
  contentType?: string;
}

const MALFORMED_JSON_BODIES = {
  truncated: '{"a":',
  array: '[]',
  'deeply nested': `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
  huge: JSON.stringify({ a: 'x'.repeat(MAX_JSON_BODY_BYTES) }),
};
const MULTIPART_CONTENT_TYPES = [
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'multipart/mixed; boundary=x',
  'multipart/form-data; boundary=',
];
const TRUNCATED_MULTIPART_BODY = '--x\r\nContent-Disposition: form-data; name="a"\r\n\r\nb';
const BAD_PATH_PARAMS = ['x', '%00', '%E0%A4', 'x'.repeat(2000)];
const ALL_ROUTES_TIMEOUT_MS = 300_000;

const server = useTestServer();
const { createRide } = createTripSteps(server);
let photo: Blob;
beforeAll(async () => {
  photo = new Blob([await createImage().jpeg().toBuffer()]);
});

/** Real rows for the path parameters, so that accepted input reaches the queries behind a route. */
async function createFixture() {
  await server.resetData();
  const { passenger, driver, trip } = await createRide('in_progress');
  const operator = await server.createOperator();
  const applicant = await server.createDriver({}, { approval: 'pending' });
  const createRow = async (path: string, body: object) =>
    (await passenger.post(path, body)).body.id;
  const idsByCollection: Record<string, string> = {
    trips: trip.id,
    users: applicant.id,
    applications: applicant.id,
    favourites: await createRow('/favourites', { label: 'Home', ...PICKUP }),
    'trusted-contacts': await createRow('/trusted-contacts', {
      name: 'Almaz',
      phone: '0911000111',
    }),
    incidents: await createRow('/incidents', { id: randomUUID(), kind: 'sos', tripId: trip.id }),
  };
  return { usersByRole: { passenger, driver, operator }, idsByCollection };
}
type Fixture = Awaited<ReturnType<typeof createFixture>>;

function toFormData(schema: Schema, input: unknown) {
  const form = new FormData();
  for (const [name, value] of Object.entries(input as object)) {
    const isFile = schema.properties![name]!.format === 'binary';
    if (isFile) form.append(name, value === 'text' ? photo : new Blob([String(value)]), 'upload');
    else form.append(name, String(value));
  }
  return form;
}

function listBadRequests({ path, query, json, multipart }: Operation): BadRequest[] {
  const requests: BadRequest[] = listMutations(query, false).map(({ input, ...rest }) => ({
    ...rest,
    query: input,
  }));
  const addRefusedRequest = (description: string, request: Partial<BadRequest>) =>
    requests.push({ description, mustBeRefused: true, ...request });
  if (path.includes('{')) {
    requests.push({ description: 'unknown id', mustBeRefused: false, pathParam: randomUUID() });
    for (const pathParam of BAD_PATH_PARAMS)
      addRefusedRequest(`path ${pathParam.slice(0, 8)}`, { pathParam });
  }
  if (json) {
    for (const { input, ...rest } of listMutations(json, true))
      requests.push({ ...rest, body: JSON.stringify(input) });
    for (const [name, body] of Object.entries(MALFORMED_JSON_BODIES))
      addRefusedRequest(`${name} body`, { body });
  }
  if (multipart) {
    for (const { input, ...rest } of listMutations(multipart, false))
      requests.push({ ...rest, body: toFormData(multipart, input) });
    for (const contentType of MULTIPART_CONTENT_TYPES)
      addRefusedRequest(contentType, { contentType, body: TRUNCATED_MULTIPART_BODY });
    addRefusedRequest('JSON body', { body: '{}' });
  }
  return requests;
}

function sendRequest(fixture: Fixture, operation: Operation, request: BadRequest) {
  const path = operation.path.replace(
    /([\w-]+)\/\{\w+\}/,
    (_match, collection) =>
      `${collection}/${request.pathParam ?? fixture.idsByCollection[collection] ?? randomUUID()}`,
  );
  const query = new URLSearchParams(
    (request.query ?? buildExample(operation.query)) as Record<string, string>,
  );
  const body = request.body ?? (operation.json && JSON.stringify(buildExample(operation.json)));
  const role = Array.isArray(operation.access) ? operation.access[0]! : 'passenger';
  const headers = new Headers({ authorization: `Bearer ${fixture.usersByRole[role].token}` });
  if (typeof body === 'string')
    headers.set('content-type', request.contentType ?? 'application/json');
  return fetch(`${server.url}${path}?${query}`, { method: operation.method, headers, body });
}

/** Returns what is wrong with `response`, or null. */
async function findResponseFault(response: Response, { mustBeRefused }: BadRequest) {
  const text = await response.text();
  if (response.status >= 500) return `status ${response.status}`;
  if (response.ok) return mustBeRefused ? 'accepted' : null;
  const isPage = response.headers.get('content-type')?.includes('text/html');
  return isPage || REFUSAL_STATUSES[JSON.parse(text).code] === response.status
    ? null
    : 'no refusal code';
}

it(
  'answers generated bad input to every route with a refusal or a result, never a 500',
  async () => {
    const operations = listOperations((await server.anonymous.get('/openapi.json')).body);
    const faults = [];
    let requestCount = 0;
    let fixture = await createFixture();
    for (const operation of operations) {
      let hasChangedData = false;
      for (const request of listBadRequests(operation)) {
        const response = await sendRequest(fixture, operation, request);
        const fault = await findResponseFault(response, request);
        if (fault)
          faults.push(`${operation.method} ${operation.path}, ${request.description}: ${fault}`);
        hasChangedData ||= response.ok && operation.method !== 'GET';
        requestCount += 1;
      }
      if (hasChangedData) fixture = await createFixture();
    }
    expect(faults).toEqual([]);
    expect(requestCount).toBeGreaterThan(1000);
  },
  ALL_ROUTES_TIMEOUT_MS,
);

describe('socket events', () => {
  const BAD_POSITIONS = [
    null,
    'text',
    7,
    [],
    {},
    { lat: '9', lng: '38' },
    { lat: 91, lng: 38 },
    { lat: 1e308, lng: null },
    { lat: [[9]], lng: 'a\0' },
    Buffer.from('binary'),
  ];

  async function connectDriver() {
    const ride = await createRide('arriving');
    return { ...ride, socket: await server.connectSocket(ride.driver) };
  }

  it('relays no invalid position', async () => {
    const { passenger, socket } = await connectDriver();
    const passengerSocket = await server.connectSocket(passenger);
    socket.client.emit('position', PICKUP, 'not a callback');
    for (const position of BAD_POSITIONS) socket.client.emit('position', position);
    const { lat, lng } = PICKUP;
    expect(await passengerSocket.waitForEvent('trip:position')).toMatchObject({ lat, lng });
  });

  it.each([1e-300, 1e308, 'north'])('stores a position whose heading is %s', async (heading) => {
    const { passenger, trip, socket } = await connectDriver();
    await socket.client.timeout(20_000).emitWithAck('position', { ...PICKUP, heading });
    const { body } = await passenger.get(`/trips/${trip.id}/position`);
    expect(body.position).toMatchObject({ lat: PICKUP.lat, lng: PICKUP.lng });
  });

  it('ignores unknown events', async () => {
    const { socket } = await connectDriver();
    for (const name of ['error', 'trip', '__proto__']) socket.client.emit(name, {});
    expect(await socket.client.emitWithAck('position', PICKUP)).toBe(true);
  });

  it('disconnects a socket that sends a huge message', async () => {
    const { socket } = await connectDriver();
    socket.client.emit('position', 'x'.repeat(100_000));
    await socket.waitForDisconnect();
    await server.anonymous.get('/health').expect(200);
  });
});
