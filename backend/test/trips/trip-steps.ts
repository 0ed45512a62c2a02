import {
  addMs,
  KM_PER_DEGREE,
  MINUTE_MS,
  type LatLng,
  type Offer,
  type Trip,
  type TripStatus,
} from '@adey/core';
import { randomUUID } from 'node:crypto';
import type { TestServer, TestUser } from '../support';

export const PICKUP = { address: 'Gate 7', lat: 8.98, lng: 38.76 };

export function getPointNorth(km: number, from: LatLng = PICKUP) {
  return { lat: from.lat + km / KM_PER_DEGREE, lng: from.lng };
}

/** 6 km from PICKUP, for an estimate of 7.8 km, 23 minutes and 214 birr. */
export const DESTINATION = { address: 'Clinic', ...getPointNorth(6) };

export function buildTripRequest(values = {}) {
  return { id: randomUUID(), pickup: PICKUP, destination: DESTINATION, ...values };
}

/** Resolves to the status and refusal code, such as `409 offer_closed`, or to the status alone. */
export async function getOutcome(
  request: PromiseLike<{ status: number; body: { code?: string } }>,
) {
  const { status, body } = await request;
  return body.code ? `${status} ${body.code}` : String(status);
}

export async function requestTrip(passenger: TestUser, values = {}): Promise<Trip> {
  return (await passenger.post('/trips', buildTripRequest(values)).expect(201)).body;
}

export async function getTrip(user: TestUser, trip: { id: string }): Promise<Trip> {
  return (await user.get(`/trips/${trip.id}`).expect(200)).body;
}

export async function getOffer(driver: TestUser): Promise<Offer | null> {
  return (await driver.get('/driver/offer').expect(200)).body.offer;
}

export async function acceptOffer(driver: TestUser): Promise<Trip> {
  const offer = await getOffer(driver);
  return (await driver.post(`/offers/${offer!.id}/accept`).expect(200)).body;
}

export async function declineOffer(driver: TestUser) {
  const offer = await getOffer(driver);
  await driver.post(`/offers/${offer!.id}/decline`).expect(200);
}

export function postStatus(user: TestUser, trip: { id: string }, status: TripStatus, values = {}) {
  return user.post(`/trips/${trip.id}/status`, { status, ...values });
}

export function putOnline(driver: TestUser, kmFromPickup: number) {
  return driver.put('/driver/presence', { online: true, ...getPointNorth(kmFromPickup) });
}

export function createTripSteps(server: TestServer) {
  async function createOnlineDriver(kmFromPickup = 1) {
    const driver = await server.createDriver();
    await putOnline(driver, kmFromPickup).expect(200);
    return driver;
  }

  /** A new passenger and a new driver, with a trip driven as far as `status`. */
  async function createRide(status: TripStatus = 'assigned', values = {}) {
    const driver = await createOnlineDriver();
    const passenger = await server.createPassenger();
    return { driver, passenger, trip: await driveTrip(passenger, driver, status, values) };
  }

  async function driveTrip(passenger: TestUser, driver: TestUser, status: TripStatus, values = {}) {
    await requestTrip(passenger, values);
    let trip = await acceptOffer(driver);
    const steps: TripStatus[] = ['arriving', 'arrived', 'in_progress', 'completed'];
    for (const step of steps.slice(0, steps.indexOf(status) + 1)) {
      trip = (await postStatus(driver, trip, step).expect(200)).body;
    }
    return trip;
  }

  function getTimeIn(minutes: number, extraMs = 0) {
    return addMs(server.clock.now(), minutes * MINUTE_MS + extraMs).toISOString();
  }

  /** Points every 5 s along a straight drive from PICKUP that starts now. */
  function buildTrack(km: number, minutes: number) {
    const stepCount = minutes * 12;
    return Array.from({ length: stepCount + 1 }, (_, index) => ({
      ...getPointNorth((km * index) / stepCount),
      at: getTimeIn(0, index * 5000),
    }));
  }

  return { buildTrack, createOnlineDriver, createRide, driveTrip, getTimeIn };
}
