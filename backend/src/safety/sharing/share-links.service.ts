import { randomBytes } from 'node:crypto';
import { addMs, HOUR_MS, isTripLive, SHARE_LINK_GRACE_MS, type ShareLink } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/refusal';
import { Settings } from '../../common/settings';
import { SweeperService } from '../../common/sweeper.service';
import { DatabaseService, type Transaction } from '../../database/database.service';
import { incidents } from '../../database/schema/incidents';
import { shareLinks } from '../../database/schema/sharing';
import { trips } from '../../database/schema/trips';
import { getOwnTrip } from '../../trips/trip.queries';
import { lockOwnTrip } from '../trip-party';

const TOKEN_BYTE_COUNT = 18;

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

function buildTripLinkFilter(ownerId: string, tripId: string): SQL | undefined {
  return and(eq(shareLinks.ownerId, ownerId), eq(shareLinks.tripId, tripId));
}

@Injectable()
export class ShareLinksService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly sweeper: SweeperService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'delete-expired-share-links',
      intervalMs: HOUR_MS,
      run: () => this.deleteExpiredLinks(),
    });
  }

  shareTrip(userId: string, tripId: string): Promise<ShareLink> {
    return this.database.runTransaction(async (tx) => {
      const trip = await lockOwnTrip(tx, tripId, userId);
      if (!isTripLive(trip)) throw new Refusal('trip_not_live', `Trip ${tripId} is not live`);
      return this.ensureTripLink(tx, userId, tripId);
    });
  }

  /** Revokes the user's own link. The other party's link is unaffected. */
  async revokeTripLink(userId: string, tripId: string): Promise<void> {
    await getOwnTrip(this.database.db, tripId, userId);
    await this.database.db.delete(shareLinks).where(buildTripLinkFilter(userId, tripId));
  }

  /** Returns the owner's link to a trip, creating it if needed. The trip must be locked by `tx`. */
  async ensureTripLink(tx: Transaction, ownerId: string, tripId: string): Promise<ShareLink> {
    const [existing] = await tx.db
      .select()
      .from(shareLinks)
      .where(buildTripLinkFilter(ownerId, tripId));
    if (existing) return this.toShareLink(existing.token);
    const token = generateToken();
    await tx.db.insert(shareLinks).values({ token, ownerId, tripId });
    return this.toShareLink(token);
  }

  async createSosLink(tx: Transaction, ownerId: string, incidentId: string): Promise<ShareLink> {
    const token = generateToken();
    await tx.db.insert(shareLinks).values({ token, ownerId, incidentId });
    return this.toShareLink(token);
  }

  private toShareLink(token: string): ShareLink {
    return { token, url: `${this.settings.publicUrl}/follow/${token}` };
  }

  private async deleteExpiredLinks(): Promise<void> {
    const endedAt = sql`coalesce(
      (select ${trips.endedAt} from ${trips} where ${trips.id} = ${shareLinks.tripId}),
      (select ${incidents.closedAt} from ${incidents} where ${incidents.id} = ${shareLinks.incidentId}))`;
    const cutoff = addMs(this.clock.now(), -SHARE_LINK_GRACE_MS);
    await this.database.db.delete(shareLinks).where(sql`${endedAt} <= ${cutoff.toISOString()}`);
  }
}
