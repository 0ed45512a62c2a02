import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from '../support';
import { PICKUP } from '../trips/trip-steps';
import { PERSONAS, type Persona } from './personas';

export interface RouteRule {
  admits: readonly Persona[];
  /** A valid body, for a route that validates its input before it checks ownership. */
  body?: object;
}

const EVERYONE: RouteRule = { admits: PERSONAS };
const ANY_ACCOUNT: RouteRule = { admits: PERSONAS.filter((persona) => persona !== 'stranger') };
const ANY_PASSENGER: RouteRule = { admits: ['otherPassenger', 'passenger'] };
const ANY_DRIVER: RouteRule = { admits: ['otherDriver', 'formerDriver', 'driver'] };
const ANY_PASSENGER_OR_DRIVER: RouteRule = {
  admits: [...ANY_PASSENGER.admits, ...ANY_DRIVER.admits],
};
const ANY_PASSENGER_OR_OPERATOR: RouteRule = { admits: [...ANY_PASSENGER.admits, 'operator'] };
const PARTIES: RouteRule = { admits: ['passenger', 'driver'] };
const OWNING_PASSENGER: RouteRule = { admits: ['passenger'] };
const OWNING_DRIVER: RouteRule = { admits: ['driver'] };
const OPERATOR: RouteRule = { admits: ['operator'] };

/** Who may call each route. A path parameter names a record of `passenger`, `driver` or their trip. */
export const ROUTE_RULES: Record<string, RouteRule> = {
  'GET /health': EVERYONE,
  'GET /config': EVERYONE,
  'GET /privacy': EVERYONE,
  'GET /delete-account': EVERYONE,
  'GET /follow/:token': EVERYONE,
  'GET /follow/:token/state': EVERYONE,
  'GET /follow-assets/:name': EVERYONE,
  'POST /auth/request-code': EVERYONE,
  'POST /auth/verify': EVERYONE,

  'POST /auth/sign-out': ANY_ACCOUNT,
  'POST /account': ANY_ACCOUNT,
  'GET /account': ANY_ACCOUNT,
  'PATCH /account': ANY_ACCOUNT,
  'DELETE /account': ANY_ACCOUNT,
  'PUT /account/photo': ANY_ACCOUNT,
  'DELETE /account/photo': ANY_ACCOUNT,
  'GET /photos/:id': { admits: ['passenger', 'driver', 'operator'] },

  'GET /places/search': ANY_ACCOUNT,
  'GET /places/reverse': ANY_ACCOUNT,
  'GET /directions': ANY_ACCOUNT,
  'GET /cars/nearby': ANY_PASSENGER_OR_OPERATOR,
  'POST /quotes': ANY_PASSENGER_OR_OPERATOR,
  'GET /favourites': ANY_PASSENGER,
  'POST /favourites': ANY_PASSENGER,
  'PATCH /favourites/:id': { ...OWNING_PASSENGER, body: { label: 'Work' } },
  'DELETE /favourites/:id': OWNING_PASSENGER,

  'POST /trips': ANY_PASSENGER,
  'GET /trips': ANY_ACCOUNT,
  'GET /trips/:id': PARTIES,
  'POST /trips/:id/status': { ...OWNING_DRIVER, body: { status: 'arrived' } },
  'GET /trips/:id/position': PARTIES,
  'GET /trips/:id/points': PARTIES,
  'POST /trips/:id/points': {
    ...OWNING_DRIVER,
    body: { points: [{ lat: PICKUP.lat, lng: PICKUP.lng, at: TEST_START_TIME }] },
  },
  'POST /trips/:id/rating': { ...PARTIES, body: { stars: 5 } },
  'POST /trips/:id/claim': ANY_DRIVER,

  'GET /driver/application': ANY_DRIVER,
  'PUT /driver/application': ANY_DRIVER,
  'GET /driver/presence': ANY_DRIVER,
  'PUT /driver/presence': ANY_DRIVER,
  'GET /driver/offer': ANY_DRIVER,
  'GET /driver/pre-orders': ANY_DRIVER,
  'GET /driver/earnings': ANY_DRIVER,
  'POST /offers/:id/accept': OWNING_DRIVER,
  'POST /offers/:id/decline': OWNING_DRIVER,

  'POST /trips/:id/share': PARTIES,
  'DELETE /trips/:id/share': PARTIES,
  'POST /trips/:id/block': PARTIES,
  'GET /trips/:id/messages': PARTIES,
  'POST /trips/:id/messages': { ...PARTIES, body: { id: randomUUID(), text: 'Hello' } },
  'GET /trips/:id/check': PARTIES,
  'POST /trips/:id/check': { ...PARTIES, body: { answer: 'ok' } },
  'POST /incidents': ANY_PASSENGER_OR_DRIVER,
  'GET /incidents/sos': ANY_PASSENGER_OR_DRIVER,
  'PUT /incidents/sos/position': ANY_PASSENGER_OR_DRIVER,
  'GET /trusted-contacts': ANY_PASSENGER_OR_DRIVER,
  'POST /trusted-contacts': ANY_PASSENGER_OR_DRIVER,
  'PATCH /trusted-contacts/:id': { ...OWNING_PASSENGER, body: { sharesNightTrips: true } },
  'DELETE /trusted-contacts/:id': OWNING_PASSENGER,

  'GET /operator/applications': OPERATOR,
  'POST /operator/applications/:userId/approve': OPERATOR,
  'POST /operator/applications/:userId/reject': OPERATOR,
  'GET /operator/drivers': OPERATOR,
  'GET /operator/passengers': OPERATOR,
  'GET /operator/operators': OPERATOR,
  'POST /operator/operators': OPERATOR,
  'POST /operator/operators/:id/revoke': OPERATOR,
  'GET /operator/users/:id': OPERATOR,
  'GET /operator/users/:id/ratings': OPERATOR,
  'POST /operator/users/:id/suspend': OPERATOR,
  'POST /operator/users/:id/reinstate': OPERATOR,
  'GET /operator/trips': OPERATOR,
  'POST /operator/trips': OPERATOR,
  'GET /operator/past-trips': OPERATOR,
  'GET /operator/callers': OPERATOR,
  'GET /operator/trips/:id': OPERATOR,
  'POST /operator/trips/:id/cancel': OPERATOR,
  'POST /operator/trips/:id/return-to-search': OPERATOR,
  'POST /operator/trips/:id/end': OPERATOR,
  'POST /operator/trips/:id/fare': OPERATOR,
  'POST /operator/trips/:id/review': OPERATOR,
  'GET /operator/fares': OPERATOR,
  'PUT /operator/fares': OPERATOR,
  'GET /operator/fleet': OPERATOR,
  'GET /operator/overview': OPERATOR,
  'GET /operator/audit-log': OPERATOR,
  'GET /operator/report': OPERATOR,
  'GET /operator/trips.csv': OPERATOR,
  'GET /operator/driver-totals.csv': OPERATOR,
  'GET /operator/places': OPERATOR,
  'POST /operator/places': OPERATOR,
  'GET /operator/places/:id': OPERATOR,
  'PUT /operator/places/:id': OPERATOR,
  'DELETE /operator/places/:id': OPERATOR,
  'POST /operator/places/import': OPERATOR,
  'POST /operator/places/import/preview': OPERATOR,
  'GET /operator/incidents': OPERATOR,
  'GET /operator/incidents/closed': OPERATOR,
  'GET /operator/incidents/:id': OPERATOR,
  'POST /operator/incidents/:id/take': OPERATOR,
  'POST /operator/incidents/:id/notes': OPERATOR,
  'POST /operator/incidents/:id/close': OPERATOR,
};
