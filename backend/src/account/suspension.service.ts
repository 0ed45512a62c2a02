import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { findFinishableTripIds, lockUser, updateUser } from '../auth/user.queries';
import { toUserView } from '../auth/user.view';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import type { TripRow } from '../database/schema/trips';
import { users, type UserRow } from '../database/schema/users';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import { TripReleaseService } from '../trips/trip-release.service';
import { TripTransitionService } from '../trips/trip-transition.service';
import { requireOtherOperator } from './active-operators';

const selectSuspendedParties = definePreparedQuery('select_suspended_parties', (db) => {
  const partyIds = [sql.placeholder('passengerId'), sql.placeholder('driverId')];
  return db
    .select()
    .from(users)
    .where(and(inArray(users.id, partyIds), eq(users.status, 'suspended')));
});

/** Suspension stops everything at once, except a trip in progress, which may finish. */
@Injectable()
export class SuspensionService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeService,
    private readonly presence: PresenceService,
    private readonly tripRelease: TripReleaseService,
    private readonly transitions: TripTransitionService,
  ) {}

  onModuleInit(): void {
    this.transitions.transitionHook.addListener((tx, { before }) => {
      if (before.status === 'in_progress') tx.afterCommit(() => this.closePartySockets(before));
    });
  }

  async suspendUser(tx: Transaction, userId: string): Promise<UserRow> {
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

  private async closePartySockets({ passengerId, driverId }: TripRow): Promise<void> {
    const query = selectSuspendedParties(this.database.db);
    for (const user of await query.execute({ passengerId, driverId })) {
      await this.closeSocketsUnlessOnTrip(user);
    }
  }

  private async closeSocketsUnlessOnTrip(user: UserRow): Promise<void> {
    const tripIds = await findFinishableTripIds(this.database.db, user);
    if (tripIds.length === 0) this.realtime.closeUserSockets(user.id, 'suspended');
  }
}
