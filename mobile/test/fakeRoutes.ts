import {
  DEFAULT_FARE_RATES,
  estimateTrip,
  isFinalStatus,
  measureTrip,
  NO_SHOW_WAIT_MS,
  REFUSAL_STATUSES,
  type RefusalCode,
  type StatusChangeRequest,
  type Stop,
  type Trip,
} from '@adey/core';
import type MockAdapter from 'axios-mock-adapter';

import type { FakeServer } from './fakeServer';
import { buildDriverProfile, buildTrip, buildUser } from './fixtures';

export const TEST_TOKEN = 'test-token';
export const TEST_CODE = '123456';
export const TEST_PIN = '4821';

type Reply = [status: number, body: unknown];
type JsonBody = ReturnType<typeof JSON.parse>;
/** `id` is the value of the path's `:id` segment. */
type RouteHandler = (request: { id: string; body: JsonBody; params: JsonBody }) => unknown;

/** A reply for axios-mock-adapter: `.reply(...createRefusal('not_approved'))`. */
export function createRefusal(code: RefusalCode, fields?: Record<string, string>): Reply {
  return [REFUSAL_STATUSES[code], { code, message: code, fields }];
}

function localizeStop(stop: Stop) {
  return { addressEn: stop.address, addressAm: stop.address, ...stop };
}

function getStatusFields(server: FakeServer, trip: Trip, request: StatusChangeRequest) {
  const at = request.at ?? server.getTimestamp();
  switch (request.status) {
    case 'arrived':
      return { arrivedAt: at, noShowAllowedAt: server.getTimestamp(NO_SHOW_WAIT_MS) };
    case 'in_progress':
      return { startedAt: at };
    case 'completed': {
      const times = { startedAt: new Date(trip.startedAt!), endedAt: new Date(at) };
      const { actualKm, actualMin, fare } = measureTrip({
        ...trip,
        ...times,
        points: server.points,
      });
      return { endedAt: at, actualKm, actualMin, finalFare: fare };
    }
    case 'cancelled':
      return { cancelledBy: server.user?.role === 'driver' ? 'driver' : 'passenger' } as const;
    default:
      return { claimed: false };
  }
}

function changeStatus(server: FakeServer, tripId: string, request: StatusChangeRequest) {
  const { status, reason, pin } = request;
  const trip = server.trips.get(tripId);
  if (!trip) return createRefusal('not_found');
  if (trip.status === status) return trip;
  if (isFinalStatus(trip.status)) return createRefusal('invalid_transition');
  if (status === 'in_progress' && trip.withPin && pin !== TEST_PIN)
    return createRefusal('wrong_pin');

  const endsTrip = reason === 'no_show' || reason === 'unsafe';
  if (status === 'cancelled' && server.user?.role === 'driver' && !endsTrip) {
    return server.releaseTrip(tripId);
  }
  return server.publishTrip({ ...trip, status, ...getStatusFields(server, trip, request) });
}

function createRoutes(server: FakeServer): Record<string, RouteHandler> {
  return {
    'GET /health': () => ({ now: server.getTimestamp() }),
    'GET /config': () => ({
      smsEnabled: true,
      emergencyNumbers: { police: '991', ambulance: '907', desk: '+251911000000' },
    }),
    'POST /auth/request-code': () => ({}),
    'POST /auth/verify': ({ body }) =>
      body.code === TEST_CODE
        ? { token: TEST_TOKEN, user: server.user }
        : createRefusal('wrong_code'),
    'POST /auth/sign-out': () => ({}),
    'GET /account': () => server.user ?? createRefusal('sign_up_required'),
    'POST /account': ({ body }) => (server.user = buildUser(body)),
    'PATCH /account': ({ body }) => (server.user = { ...server.user, ...body }),
    'DELETE /account': () => ({}),

    'GET /cars/nearby': () => ({ items: [] }),
    'POST /quotes': ({ body }) => ({
      ...estimateTrip(DEFAULT_FARE_RATES, body.pickup, body.destination),
      pickupEtaMin: 4,
    }),
    'GET /trips': ({ params }) => ({
      items: [...server.trips.values()].filter(
        ({ status }) => isFinalStatus(status) === (params.scope === 'past'),
      ),
    }),
    'POST /trips': ({ body }) =>
      server.trips.get(body.id) ??
      server.publishTrip(
        buildTrip({
          ...body,
          status: body.scheduledFor ? 'scheduled' : 'searching',
          pickup: localizeStop(body.pickup),
          destination: localizeStop(body.destination),
          pin: body.withPin ? TEST_PIN : undefined,
        }),
      ),
    'GET /trips/:id': ({ id }) => server.trips.get(id) ?? createRefusal('not_found'),
    'POST /trips/:id/status': ({ id, body }) => changeStatus(server, id, body),
    'GET /trips/:id/position': () => ({ position: null }),
    'GET /trips/:id/points': () => ({ items: server.points }),
    'POST /trips/:id/points': ({ body }) => void server.points.push(...body.points),
    'POST /trips/:id/rating': ({ id, body }) =>
      void server.trips.set(id, { ...server.trips.get(id)!, givenStars: body.stars }),

    'GET /incidents/sos': () => ({ items: [] }),
    'GET /trusted-contacts': () => ({ items: [] }),
    'GET /trips/:id/messages': () => ({ items: [] }),
    'GET /trips/:id/check': () => ({ check: null }),

    'GET /driver/application': () => buildDriverProfile(),
    'GET /driver/presence': () => server.getPresence(),
    'PUT /driver/presence': ({ body }) => {
      if (!body.heartbeat) server.isOnline = body.online;
      return server.getPresence();
    },
    'GET /driver/pre-orders': () => ({ items: [] }),
    'GET /driver/earnings': () => ({ items: [] }),
    'GET /driver/offer': () => ({ offer: server.pendingOffer?.offer ?? null }),
    'POST /offers/:id/accept': ({ id }) => {
      if (server.pendingOffer?.offer.id !== id) return createRefusal('offer_closed');
      const { trip } = server.pendingOffer;
      server.pendingOffer = null;
      return server.publishTrip(trip);
    },
    'POST /offers/:id/decline': () => void (server.pendingOffer = null),
  };
}

/** A handler returns a response body, or a refusal. Any other route answers 404. */
export function registerDefaultRoutes(adapter: MockAdapter, server: FakeServer) {
  const routes = createRoutes(server);
  adapter.onAny().reply(({ method = '', url = '', data, params, headers }) => {
    const isPublic = /^\/(health|config|auth)/.test(url);
    if (!isPublic && !headers?.Authorization) return createRefusal('unauthenticated');

    const id = /^\/(?:trips|offers)\/([^/]+)/.exec(url)?.[1];
    const handler = routes[`${method.toUpperCase()} ${id ? url.replace(`/${id}`, '/:id') : url}`];
    if (!handler) return createRefusal('not_found');
    const result = handler({ id: id ?? '', body: data && JSON.parse(data), params });
    return Array.isArray(result) ? (result as Reply) : [200, result ?? {}];
  });
}
