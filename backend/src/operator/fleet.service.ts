import {
  FLEET_REFRESH_MS,
  MAX_FLEET_POSITIONS,
  SECOND_MS,
  type Fleet,
  type FleetPosition,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, count, gte, or, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { DatabaseService } from '../database/database.service';
import { driverPresence } from '../database/schema/presence';
import { getFreshSince } from '../presence/presence.sql';
import { ExpiringValue } from './expiring-value';

/** Shorter than the polling interval, so that no desk gets the same snapshot twice. */
const SNAPSHOT_MAX_AGE_MS = FLEET_REFRESH_MS - SECOND_MS;

/** Four decimals are about 11 m. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e4) / 1e4;
}

/** Reads the fleet once for all open desks. */
@Injectable()
export class FleetService {
  private readonly snapshot: ExpiringValue<Fleet>;

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {
    this.snapshot = new ExpiringValue(clock, SNAPSHOT_MAX_AGE_MS, () => this.loadFleet());
  }

  getFleet(): Promise<Fleet> {
    return this.snapshot.getValue();
  }

  private async loadFleet(): Promise<Fleet> {
    const { db } = this.database;
    const { driverId, online, busy, lat, lng, updatedAt } = driverPresence;
    // A car on a trip stays on the map at its last position, even when its phone is silent.
    const isOnMap = or(
      sql`${busy}`,
      and(sql`${online}`, gte(updatedAt, getFreshSince(this.clock.now()))),
    );
    const counts = await db
      .select({ busy, count: count() })
      .from(driverPresence)
      .where(isOnMap)
      .groupBy(busy);
    // Ids are random, so the first ones are an even sample that holds the same cars each time.
    const cars = await db
      .select({ busy, lat, lng })
      .from(driverPresence)
      .where(isOnMap)
      .orderBy(driverId)
      .limit(MAX_FLEET_POSITIONS);

    const getCount = (isBusy: boolean): number =>
      counts.find((row) => row.busy === isBusy)?.count ?? 0;
    const listPositions = (isBusy: boolean): FleetPosition[] =>
      cars
        .filter((car) => car.busy === isBusy)
        .map((car) => [roundDegrees(car.lat), roundDegrees(car.lng)]);
    return {
      freeCount: getCount(false),
      busyCount: getCount(true),
      free: listPositions(false),
      busy: listPositions(true),
    };
  }
}
