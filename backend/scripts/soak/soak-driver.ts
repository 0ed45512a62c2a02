import {
  FOREGROUND_HEARTBEAT_MS,
  isFinalStatus,
  SECOND_MS,
  type LatLng,
  type Offer,
  type Trip,
  type TripStatus,
} from '@adey/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiSocket } from '../../dev/api-session';
import { SoakClient } from './soak-client';

const DECLINE_PROBABILITY = 0.1;
const STEP_DURATION_MS = SECOND_MS;
const POINTS_PER_TRIP = 4;
/** About 11 m. */
const STEP_DEGREES = 0.0001;

export class SoakDriver extends SoakClient {
  /** The trips that this driver has not yet finished driving and rating. */
  activeTripCount = 0;
  private position?: LatLng;
  private lastOfferId?: string;

  override start(): void {
    super.start();
    void this.repeatAction(FOREGROUND_HEARTBEAT_MS, () => this.sendHeartbeat());
  }

  async goOnline({ lat, lng }: LatLng): Promise<void> {
    this.position = { lat, lng };
    await this.callApi({
      method: 'PUT',
      path: '/driver/presence',
      body: { online: true, lat, lng },
    });
  }

  protected override addSocketListeners(socket: ApiSocket): void {
    super.addSocketListeners(socket);
    socket.on('offer', (offer) => this.answerOffer(offer));
  }

  protected override async refetchState(): Promise<void> {
    await super.refetchState();
    const response = await this.callApi<{ offer: Offer | null }>({
      method: 'GET',
      path: '/driver/offer',
    });
    if (response.ok && response.body.offer) void this.answerOffer(response.body.offer);
  }

  protected override receiveTrip(trip: Trip): void {
    const isNewTrip = !this.trips.has(trip.id);
    super.receiveTrip(trip);
    if (isNewTrip && !isFinalStatus(trip.status)) void this.serveTrip(trip);
  }

  private sendHeartbeat(): void {
    const { position, socket } = this;
    if (!position || !socket?.connected) return;
    // Three offers that expired during an outage set her offline.
    socket.emit('position', position, (isOnline) => isOnline || this.goOnline(position));
  }

  private async answerOffer({ id }: Offer): Promise<void> {
    if (id === this.lastOfferId) return;
    this.lastOfferId = id;
    await sleep(Math.random() * STEP_DURATION_MS);
    if (Math.random() < DECLINE_PROBABILITY) {
      await this.callApi({ method: 'POST', path: `/offers/${id}/decline` }, ['offer_closed']);
    } else {
      await this.updateTrip(`/offers/${id}/accept`, {}, ['offer_closed']);
    }
  }

  private async serveTrip(trip: Trip): Promise<void> {
    this.activeTripCount += 1;
    const hasStarted =
      (await this.sendStatus(trip, 'arrived')) && (await this.sendStatus(trip, 'in_progress'));
    if (hasStarted) {
      await this.uploadTrack(trip);
      await this.sendStatus(trip, 'completed');
      await this.rateTrip(trip.id, trip.driverId);
    }
    this.activeTripCount -= 1;
  }

  /** Resolves to false when the passenger has cancelled. */
  private async sendStatus({ id }: Trip, status: TripStatus): Promise<boolean> {
    await sleep(Math.random() * STEP_DURATION_MS);
    return this.updateTrip(`/trips/${id}/status`, { status }, ['invalid_transition']);
  }

  private async uploadTrack({ id, pickup }: Trip): Promise<void> {
    for (let index = 0; index < POINTS_PER_TRIP; index++) {
      const point = {
        lat: pickup.lat + index * STEP_DEGREES,
        lng: pickup.lng,
        at: new Date().toISOString(),
      };
      const response = await this.callApi({
        method: 'POST',
        path: `/trips/${id}/points`,
        body: { points: [point] },
      });
      if (response.ok) this.log.points.push({ trip_id: id, at: point.at });
      await sleep(STEP_DURATION_MS / 2);
    }
  }
}
