import type { Role } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { IdentityCacheService } from '../auth/identity-cache.service';
import { findUserByContact, lockUser, updateUser } from '../auth/user.queries';
import { toUserView } from '../auth/user.view';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import type { UserRow } from '../database/schema/users';
import { assertNoLiveTrip } from '../drivers/assert-no-live-trip';
import { findDriverProfile } from '../drivers/driver-profile.queries';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import { TripReleaseService } from '../trips/trip-release.service';
import { insertOperator, type NewOperator } from './operator-account';
import { reassignCallerTrips } from './active-operators';

@Injectable()
export class OperatorRoleService {
  constructor(
    private readonly clock: Clock,
    private readonly identityCache: IdentityCacheService,
    private readonly realtime: RealtimeService,
    private readonly presence: PresenceService,
    private readonly tripRelease: TripReleaseService,
  ) {}

  /** Creates an account for a new contact. An existing account keeps its name and phone. */
  async grantOperator(tx: Transaction, operator: NewOperator): Promise<UserRow> {
    const existingUser = await findUserByContact(tx.db, operator.contact);
    if (!existingUser) return insertOperator(tx, operator, this.clock.now());

    const user = await lockUser(tx, existingUser.id);
    if (user.role === 'operator') {
      throw new Refusal('already_operator', `User ${user.id} is already an operator`);
    }
    if (user.status === 'suspended') {
      throw new Refusal('already_suspended', `User ${user.id} is suspended`);
    }
    await assertNoLiveTrip(tx, user.id);
    await this.tripRelease.releaseUserTrips(tx, user.id, 'role_changed');
    await this.presence.setOffline(tx, user.id);
    return this.changeRole(tx, user, 'operator');
  }

  /** She becomes a driver again if she has an application, and otherwise a passenger. */
  async revokeOperator(tx: Transaction, userId: string): Promise<UserRow> {
    const user = await lockUser(tx, userId);
    if (user.role !== 'operator') {
      throw new Refusal('not_operator', `User ${userId} is not an operator`);
    }
    await reassignCallerTrips(tx, userId);
    const profile = await findDriverProfile(tx.db, userId);
    return this.changeRole(tx, user, profile ? 'driver' : 'passenger');
  }

  private async changeRole(tx: Transaction, user: UserRow, role: Role): Promise<UserRow> {
    this.identityCache.clearAfter(tx);
    const updatedUser = await updateUser(tx, user, { role });
    tx.afterCommit(() => {
      this.realtime.emitToUser(user.id, 'account', toUserView(updatedUser));
      this.realtime.disconnectUserSockets(user.id);
    });
    return updatedUser;
  }
}
