import { CITY_CENTRE, moveToward, type LatLng, type Page, type Stop, type Trip } from '@adey/core';
import { randomInt, randomUUID } from 'node:crypto';
import type { ApiSession } from '../api-session';
import { pickStop } from './stops';

// Long enough for a person with a second window to request the trip herself.
const IDLE_TICKS_BEFORE_REQUEST = 10;
const PICKUP_DISTANCE_KM = 0.3;
const TRIP_DISTANCE_KM = 1.5;

/** Requests a short trip near the demo driver when she has been free for a while. */
export class SimulatedPassenger {
  private idleTickCount = 0;

  constructor(
    private readonly session: ApiSession,
    private readonly findFreeDriverPosition: () => Promise<LatLng | undefined>,
  ) {}

  async runTick(): Promise<void> {
    const driverPosition = await this.findFreeDriverPosition();
    this.idleTickCount = driverPosition ? this.idleTickCount + 1 : 0;
    if (!driverPosition || this.idleTickCount < IDLE_TICKS_BEFORE_REQUEST) return;
    const { items: openTrips } = await this.session.get<Page<Trip>>('/trips?scope=open');
    if (openTrips.length > 0) return;

    const pickup = await this.describeStop(
      moveToward(driverPosition, CITY_CENTRE, PICKUP_DISTANCE_KM),
    );
    const destination = await this.describeStop(
      moveToward(pickup, pickStop(randomInt(1000)), TRIP_DISTANCE_KM),
    );
    await this.session.post('/trips', { id: randomUUID(), pickup, destination });
    this.idleTickCount = 0;
  }

  private describeStop({ lat, lng }: LatLng): Promise<Stop> {
    return this.session.get(`/places/reverse?lat=${lat}&lng=${lng}`);
  }
}
