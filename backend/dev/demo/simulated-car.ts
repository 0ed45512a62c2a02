import {
  getDistanceKm,
  isTripLive,
  moveToward,
  type DriverPresence,
  type Health,
  type LatLng,
  type Offer,
  type Page,
  type Position,
  type Trip,
  type TripStatus,
} from '@adey/core';
import type { ApiSession } from '../api-session';

export const TICK_MS = 2000;

// Distances per tick. On a trip the car keeps to 108 km/h, a speed that the meter accepts.
const UNMETERED_STEP_KM = 0.1;
const METERED_STEP_KM = 0.06;
const ARRIVAL_RADIUS_KM = 0.01;

/** Accepts offers and drives trips through the public API, one step per tick. */
export class SimulatedCar {
  private position: Position;

  constructor(
    private readonly session: ApiSession,
    private readonly stand: LatLng,
    /** Stands in for the passenger saying her PIN aloud. */
    private readonly readPin: (tripId: string) => Promise<string | undefined>,
  ) {
    this.position = stand;
  }

  async runTick(): Promise<void> {
    const { busy } = await this.session.put<DriverPresence>('/driver/presence', {
      online: true,
      ...this.position,
    });
    if (!busy) return this.waitForOffer();
    const { items } = await this.session.get<Page<Trip>>('/trips?scope=open');
    const trip = items.find(isTripLive);
    if (trip) await this.advanceTrip(trip);
  }

  private async waitForOffer(): Promise<void> {
    this.position = moveToward(this.position, this.stand, UNMETERED_STEP_KM);
    const { offer } = await this.session.get<{ offer: Offer | null }>('/driver/offer');
    if (offer) await this.session.post(`/offers/${offer.id}/accept`);
  }

  private async advanceTrip(trip: Trip): Promise<void> {
    if (trip.status === 'arrived') {
      await this.postStatus(trip, 'in_progress', await this.readPin(trip.id));
      await this.postPoint(trip);
    } else if (trip.status === 'in_progress') {
      const hasArrived = this.driveToward(trip.destination, METERED_STEP_KM);
      await this.postPoint(trip);
      if (hasArrived) await this.postStatus(trip, 'completed');
    } else if (this.driveToward(trip.pickup, UNMETERED_STEP_KM)) {
      await this.postStatus(trip, 'arrived');
    }
  }

  /** Returns whether the car has reached `target`. */
  private driveToward(target: LatLng, stepKm: number): boolean {
    this.position = moveToward(this.position, target, stepKm);
    return getDistanceKm(this.position, target) < ARRIVAL_RADIUS_KM;
  }

  private async postStatus(trip: Trip, status: TripStatus, pin?: string): Promise<void> {
    await this.session.post(`/trips/${trip.id}/status`, { status, pin });
  }

  private async postPoint(trip: Trip): Promise<void> {
    const { now } = await this.session.get<Health>('/health');
    await this.session.post(`/trips/${trip.id}/points`, {
      points: [{ ...this.position, at: now }],
    });
  }
}
