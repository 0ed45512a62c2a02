import {
  MAX_CONSECUTIVE_EXPIRED_OFFERS,
  type DriverPresence,
  type LatLng,
  type OfflineReason,
  type Position,
  type PresenceRequest,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { driverPresence, type PresenceRow } from '../database/schema/presence';
import { IS_LIVE_WITH_DRIVER, trips } from '../database/schema/trips';
import { RealtimeService } from '../realtime/realtime.service';
import { lockEligibleDriver } from './driver-eligibility';
import { getGridCell } from './grid';
import { parsePosition } from './parse-position';
import { PositionWriterService } from './position-writer.service';
import { getFreshSince } from './presence.sql';

const findPresenceQuery = definePreparedQuery('find_presence', (db) =>
  db
    .select()
    .from(driverPresence)
    .where(eq(driverPresence.driverId, sql.placeholder('driverId'))),
);

const upsertPresenceQuery = definePreparedQuery('upsert_presence', (db) => {
  const driverId = sql.placeholder('driverId');
  const values = {
    ...createPlaceholders(['online', 'lat', 'lng', 'gridCell', 'updatedAt']),
    offlineReason: null,
  };
  const busy = sql`exists (select from ${trips} where ${trips.driverId} = ${driverId} and ${IS_LIVE_WITH_DRIVER})`;
  return db
    .insert(driverPresence)
    .values({ driverId, busy, ...values })
    .onConflictDoUpdate({ target: driverPresence.driverId, set: values });
});

export function toPresenceView(presence: PresenceRow | undefined): DriverPresence {
  return {
    online: presence?.online ?? false,
    busy: presence?.busy ?? false,
    offlineReason: presence?.offlineReason ?? null,
    updatedAt: presence?.updatedAt.toISOString() ?? null,
  };
}

@Injectable()
export class PresenceService {
  /** Called in the transaction that sets a driver offline. */
  readonly offlineHook = new Hook<[tx: Transaction, driverId: string]>();

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
    private readonly positionWriter: PositionWriterService,
  ) {}

  async findPresence(driverId: string): Promise<PresenceRow | undefined> {
    const [presence] = await findPresenceQuery(this.database.db).execute({ driverId });
    return presence;
  }

  async updatePresence(driverId: string, request: PresenceRequest): Promise<void> {
    const position = parsePosition(request);
    const wasOnline = position && (await this.positionWriter.writePosition(driverId, position));
    if (request.heartbeat) return;
    if (!request.online) await this.goOffline(driverId, position);
    else if (!wasOnline) await this.goOnline(driverId, position);
  }

  /** `reason` is given when the server, and not the driver, sets her offline. */
  async setOffline(
    tx: Transaction,
    driverId: string,
    reason: OfflineReason | null = null,
  ): Promise<void> {
    const [presence] = await tx.db
      .update(driverPresence)
      .set({ online: false, offlineReason: reason, consecutiveExpiredOffers: 0 })
      .where(and(eq(driverPresence.driverId, driverId), eq(driverPresence.online, true)))
      .returning();
    if (!presence) return;
    tx.afterCommit(() => this.realtime.emitToUser(driverId, 'presence', toPresenceView(presence)));
    await this.offlineHook.callListeners(tx, driverId);
  }

  async resetExpiredOffers(tx: Transaction, driverId: string): Promise<void> {
    await tx.db
      .update(driverPresence)
      .set({ consecutiveExpiredOffers: 0 })
      .where(eq(driverPresence.driverId, driverId));
  }

  async recordExpiredOffer(tx: Transaction, driverId: string): Promise<void> {
    const [presence] = await tx.db
      .update(driverPresence)
      .set({ consecutiveExpiredOffers: sql`${driverPresence.consecutiveExpiredOffers} + 1` })
      .where(eq(driverPresence.driverId, driverId))
      .returning();
    if (presence && presence.consecutiveExpiredOffers >= MAX_CONSECUTIVE_EXPIRED_OFFERS) {
      await this.setOffline(tx, driverId, 'missed_offers');
    }
  }

  private async goOnline(driverId: string, position: Position | null): Promise<void> {
    const now = this.clock.now();
    const knownPosition = position ?? (await this.findFreshPosition(driverId, now));
    try {
      await this.database.runTransaction(async (tx) => {
        await lockEligibleDriver(tx, driverId, now);
        if (!knownPosition) {
          throw new Refusal('invalid_input', 'lat and lng are required to go online', {
            lat: 'required',
            lng: 'required',
          });
        }
        await this.upsertPresence(tx, driverId, knownPosition, true);
      });
    } catch (error) {
      // A driver who lost her eligibility during a trip is still tracked until it ends.
      const isFinishingTrip = error instanceof Refusal && (await this.findPresence(driverId))?.busy;
      if (!isFinishingTrip) throw error;
    }
  }

  private async findFreshPosition(driverId: string, now: Date): Promise<LatLng | null> {
    const presence = await this.findPresence(driverId);
    return presence && presence.updatedAt >= getFreshSince(now) ? presence : null;
  }

  private async goOffline(driverId: string, position: Position | null): Promise<void> {
    await this.database.runTransaction(async (tx) => {
      await this.setOffline(tx, driverId);
      if (position) await this.upsertPresence(tx, driverId, position, false);
    });
  }

  private async upsertPresence(
    tx: Transaction,
    driverId: string,
    { lat, lng }: LatLng,
    online: boolean,
  ): Promise<void> {
    await upsertPresenceQuery(tx.db).execute({
      driverId,
      online,
      lat,
      lng,
      gridCell: getGridCell({ lat, lng }),
      updatedAt: this.clock.now(),
    });
  }
}
