import {
  isTripLive,
  type DriverPresence,
  type Offer,
  type ReleasedTrip,
  type Trip,
  type TripPoint,
  type User,
} from '@adey/core';
import { AxiosError } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { axiosInstance } from '../src/api/http';
import type { AppServices } from '../src/services';
import { tokenStorage } from '../src/storage/tokenStorage';
import { FakeLocation } from './fakeLocation';
import { registerDefaultRoutes, TEST_TOKEN } from './fakeRoutes';
import { FakeSocket } from './fakeSocket';
import { buildTrip } from './fixtures';

export { createRefusal, TEST_CODE, TEST_PIN, TEST_TOKEN } from './fakeRoutes';

export interface FakeServerOptions {
  /** Signs this user in, by putting a token in secure storage. */
  user?: User;
  trips?: Trip[];
  /** Whether the driver starts online. */
  isOnline?: boolean;
}

/** An in-memory API, socket and location source for one user. It checks few of the real rules. */
export class FakeServer {
  user: User | null;
  isOnline: boolean;
  pendingOffer: { offer: Offer; trip: Trip } | null = null;
  /** Server time minus device time. */
  clockOffsetMs = 0;
  readonly trips: Map<string, Trip>;
  readonly points: TripPoint[] = [];
  /** Records each request that reaches the server. Its handlers override the default routes. */
  readonly api: MockAdapter;
  readonly location = new FakeLocation();
  readonly socket = new FakeSocket(() => ({
    online: this.isOnline,
    serverMs: Date.parse(this.getTimestamp()),
  }));
  readonly services: AppServices = {
    apiUrl: 'https://api.adey.test',
    tileUrl: 'https://tiles.adey.test/{z}/{x}/{y}.png',
    tileAttribution: '© OpenStreetMap contributors',
    createSocket: this.socket.createSocket,
    locationSource: this.location,
  };
  private isReachable = true;

  constructor({ user, trips = [], isOnline = false }: FakeServerOptions) {
    this.user = user ?? null;
    this.isOnline = isOnline;
    this.trips = new Map(trips.map((trip) => [trip.id, trip]));
    if (user) void tokenStorage.write(TEST_TOKEN);

    registerDefaultRoutes(new MockAdapter(axiosInstance), this);
    this.api = new MockAdapter(axiosInstance, { onNoMatch: 'passthrough' });
    const handleRequest = this.api.adapter();
    axiosInstance.defaults.adapter = (config) =>
      this.isReachable
        ? handleRequest(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }

  getTimestamp(offsetMs = 0): string {
    return new Date(Date.now() + this.clockOffsetMs + offsetMs).toISOString();
  }

  getPresence(): DriverPresence {
    const busy = [...this.trips.values()].some(isTripLive);
    return { online: this.isOnline, busy, offlineReason: null, updatedAt: this.getTimestamp() };
  }

  /** The parsed JSON bodies of the requests to `url`, oldest first. */
  getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
    return this.api.history[method]
      .filter((request) => request.url === url)
      .map(({ data }) => data && JSON.parse(data));
  }

  /** Stores `trip` with the next version, and emits it. */
  publishTrip(trip: Trip): Trip {
    const published = { ...trip, version: (this.trips.get(trip.id)?.version ?? 0) + 1 };
    this.trips.set(trip.id, published);
    this.socket.emitFromServer('trip', published);
    return published;
  }

  /** Takes a trip away from the driver. */
  releaseTrip(id: string): ReleasedTrip {
    const released = { id, status: 'searching', version: this.trips.get(id)!.version + 1 } as const;
    this.trips.delete(id);
    this.socket.emitFromServer('trip', released);
    return released;
  }

  /** `trip` is what the driver gets by accepting. */
  sendOffer(offer: Offer, trip = buildTrip({ id: offer.tripId, status: 'assigned' })) {
    this.pendingOffer = { offer, trip };
    this.socket.emitFromServer('offer', offer);
  }

  /** Cuts or restores both HTTP and the socket. */
  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    this.socket.setState(isReachable ? 'connected' : 'disconnected');
  }
}

export function createFakeServer(options: FakeServerOptions = {}): FakeServer {
  return new FakeServer(options);
}
