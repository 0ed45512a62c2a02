import { addMs, SECOND_MS, type LatLng, type Offer, type Trip, type TripPoint } from '@adey/core';
import { ApiClient, type Session } from './api-client';
import { waitForValue } from './wait';

const POINT_INTERVAL_SECONDS = 5;
const POINTS_PER_MINUTE = 60 / POINT_INTERVAL_SECONDS;

interface ServerClock {
  getTime(): Promise<Date>;
  advanceClock(seconds: number): Promise<unknown>;
}

function interpolatePosition(from: LatLng, to: LatLng, fraction: number): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

export class DriverClient extends ApiClient {
  private position?: LatLng;

  constructor(
    session: Session,
    private readonly clock: ServerClock,
  ) {
    super(session);
  }

  goOnline(position: LatLng): Promise<void> {
    return this.moveTo(position);
  }

  async goOffline(): Promise<void> {
    await this.put('/driver/presence', { online: false });
  }

  async moveTo({ lat, lng }: LatLng): Promise<void> {
    this.position = { lat, lng };
    await this.put('/driver/presence', { online: true, lat, lng });
  }

  waitForOffer(): Promise<Offer> {
    return waitForValue(
      `an offer to ${this.user.name}`,
      async () => (await this.get<{ offer: Offer | null }>('/driver/offer')).offer,
    );
  }

  async acceptOffer(): Promise<Trip> {
    const offer = await this.waitForOffer();
    return this.post(`/offers/${offer.id}/accept`);
  }

  async uploadPoints(tripId: string, points: TripPoint[]): Promise<void> {
    await this.post(`/trips/${tripId}/points`, { points });
  }

  /** Drives in a straight line, advancing the server's clock by one minute at a time. */
  async driveTo(tripId: string, target: LatLng, { minutes }: { minutes: number }): Promise<void> {
    const origin = this.position;
    if (!origin) throw new Error('driveTo needs a start position. Call goOnline first.');

    for (let minute = 0; minute < minutes; minute += 1) {
      const minuteStart = await this.clock.getTime();
      const points = Array.from({ length: POINTS_PER_MINUTE }, (_, index) => {
        const elapsedSeconds = (index + 1) * POINT_INTERVAL_SECONDS;
        return {
          ...interpolatePosition(origin, target, (minute + elapsedSeconds / 60) / minutes),
          at: addMs(minuteStart, elapsedSeconds * SECOND_MS).toISOString(),
        };
      });
      if (minute === 0) points.unshift({ ...origin, at: minuteStart.toISOString() });
      await this.clock.advanceClock(60);
      await this.uploadPoints(tripId, points);
      await this.moveTo(points.at(-1)!);
    }
  }
}
