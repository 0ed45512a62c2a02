import {
  CANCELS_BEFORE_BOOKING_PAUSE,
  isFinalStatus,
  MINUTE_MS,
  SEARCH_TIMEOUT_MS,
  SECOND_MS,
  type LatLng,
  type Trip,
} from '@adey/core';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { pickStop } from '../../dev/demo/stops';
import { SoakClient } from './soak-client';

const RIDES_PER_SOS = 20;
const RIDES_PER_CANCEL = 13;
const MAX_ACTION_DELAY_MS = 2 * SECOND_MS;
const STATUS_CHECK_INTERVAL_MS = 250;
const RIDE_TIMEOUT_MS = SEARCH_TIMEOUT_MS + MINUTE_MS;

export class SoakPassenger extends SoakClient {
  private remainingCancelCount = CANCELS_BEFORE_BOOKING_PAUSE - 1;

  async takeRide(rideIndex: number): Promise<void> {
    const id = randomUUID();
    const pickup = pickStop(rideIndex);
    const isBooked = await this.updateTrip('/trips', {
      id,
      pickup,
      destination: pickStop(rideIndex + 5),
    });
    if (!isBooked) return;
    this.log.trips.push({ id });

    await sleep(Math.random() * MAX_ACTION_DELAY_MS);
    if (rideIndex % RIDES_PER_SOS === 0) await this.sendSos(id, pickup);
    if (rideIndex % RIDES_PER_CANCEL === 0) await this.cancelTrip(id);

    const trip = await this.waitForTripEnd(id);
    if (trip.status === 'completed') await this.rateTrip(id, trip.passengerId);
  }

  private async waitForTripEnd(tripId: string): Promise<Trip> {
    const deadlineMs = Date.now() + RIDE_TIMEOUT_MS;
    for (;;) {
      const trip = this.trips.get(tripId);
      if (trip && isFinalStatus(trip.status)) return trip;
      if (Date.now() > deadlineMs) throw new Error(`Trip ${tripId} is stuck in ${trip?.status}`);
      await sleep(STATUS_CHECK_INTERVAL_MS);
    }
  }

  private async sendSos(tripId: string, { lat, lng }: LatLng): Promise<void> {
    const body = { id: randomUUID(), kind: 'sos', tripId, lat, lng };
    const response = await this.callApi<{ id: string }>({
      method: 'POST',
      path: '/incidents',
      body,
    });
    if (response.ok) this.log.incidents.push({ id: response.body.id });
  }

  private async cancelTrip(tripId: string): Promise<void> {
    if (this.remainingCancelCount === 0) return;
    this.remainingCancelCount -= 1;
    await this.updateTrip(`/trips/${tripId}/status`, { status: 'cancelled' }, [
      'invalid_transition',
    ]);
  }
}
