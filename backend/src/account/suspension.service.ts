import { Injectable, type OnModuleInit } from '@nestjs/common';
import { IdentityCacheService } from '../auth/identity-cache.service';
import { findFinishableTripIds, lockUser, updateUser } from '../auth/user.queries';
import { toUserView } from '../auth/user.view';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import type { UserRow } from '../database/schema/users';
import { OutboxService } from '../messaging/outbox.service';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import type { TripDetails } from '../trips/trip-details';
import { TripReleaseService } from '../trips/trip-release.service';
import { TripTransitionService } from '../trips/trip-transition.service';
import { requireOtherOperator } from './active-operators';
import { getFinalFareMessage } from './final-fare.messages';

/** Suspension stops everything at once, except a trip in progress, which may finish. */
@Injectable()
export class SuspensionService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly identityCache: IdentityCacheService,
    private readonly realtime: RealtimeService,
    private readonly outbox: OutboxService,
    private readonly presence: PresenceService,
    private readonly tripRelease: TripReleaseService,
    private readonly transitions: TripTransitionService,
  ) {}

  onModuleInit(): void {
    this.transitions.transitionHook.addListener((tx, { after }) =>
      this.blockSuspendedParties(tx, after),
    );
  }

  async suspendUser(tx: Transaction, userId: string): Promise<UserRow> {
    this.identityCache.clearAfter(tx);
    const user = await lockUser(tx, userId);
    if (user.status === 'suspended') {
      throw new Refusal('already_suspended', `User ${userId} is already suspended`);
    }
    if (user.role === 'operator') await requireOtherOperator(tx, userId);
    const suspendedUser = await updateUser(tx, user, { status: 'suspended' });
    // The trips that an operator booked are for callers, who still expect their cars.
    if (user.role !== 'operator') await this.tripRelease.releaseUserTrips(tx, userId, 'suspended');
    await this.presence.setOffline(tx, userId, 'not_eligible');
    tx.afterCommit(() => this.closeSocketsUnlessOnTrip(user));
    return suspendedUser;
  }

  async reinstateUser(tx: Transaction, userId: string): Promise<UserRow> {
    const user = await lockUser(tx, userId);
    if (user.status !== 'suspended') {
      throw new Refusal('not_suspended', `User ${userId} is not suspended`);
    }
    const activeUser = await updateUser(tx, user, { status: 'active' });
    tx.afterCommit(() => this.realtime.emitToUser(userId, 'account', toUserView(activeUser)));
    return activeUser;
  }

  /** Her app is blocked as the trip completes, so the fare reaches her by SMS or e-mail. */
  private async blockSuspendedParties(tx: Transaction, trip: TripDetails): Promise<void> {
    if (trip.finalFare === null) return;
    for (const party of [trip.passenger, trip.driver]) {
      if (party?.status !== 'suspended' || party.role === 'operator' || !party.authSubject)
        continue;
      const message = getFinalFareMessage(party.language, trip.finalFare);
      await this.outbox.enqueueMessage(tx, { userId: party.id, to: party.authSubject, ...message });
      tx.afterCommit(() => this.closeSocketsUnlessOnTrip(party));
    }
  }

  private async closeSocketsUnlessOnTrip(user: UserRow): Promise<void> {
    const tripIds = await findFinishableTripIds(this.database.db, user);
    if (tripIds.length === 0) this.realtime.closeUserSockets(user.id, 'suspended');
  }
}
