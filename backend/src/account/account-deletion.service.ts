import type { User } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { SessionService } from '../auth/session.service';
import { SignInCodeService } from '../auth/sign-in-code.service';
import { lockUser, updateUser } from '../auth/user.queries';
import { toUserView } from '../auth/user.view';
import { Hook } from '../common/hook';
import { DatabaseService, type Transaction } from '../database/database.service';
import { driverProfiles, type UserRow } from '../database/schema/users';
import { assertNoLiveTrip } from '../drivers/assert-no-live-trip';
import { FavouritesService } from '../favourites/favourites.service';
import { OutboxService } from '../messaging/outbox.service';
import { PhotoStoreService } from '../photos/photo-store.service';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import { SafetyErasureService } from '../safety/safety-erasure.service';
import { TripReleaseService } from '../trips/trip-release.service';
import { reassignCallerTrips } from './active-operators';

/** The row stays, without personal data, because the other party's trips refer to it. */
const DELETED_USER = {
  status: 'deleted',
  authSubject: null,
  name: '',
  phone: '',
  photoId: null,
} as const;

@Injectable()
export class AccountDeletionService {
  /** Called in the deleting transaction, for higher layers to erase what they hold. */
  readonly deletionHook = new Hook<[tx: Transaction, userId: string]>();

  constructor(
    private readonly database: DatabaseService,
    private readonly sessions: SessionService,
    private readonly codes: SignInCodeService,
    private readonly outbox: OutboxService,
    private readonly realtime: RealtimeService,
    private readonly photoStore: PhotoStoreService,
    private readonly favourites: FavouritesService,
    private readonly presence: PresenceService,
    private readonly tripRelease: TripReleaseService,
    private readonly safetyErasure: SafetyErasureService,
  ) {}

  deleteAccount(userId: string): Promise<User> {
    return this.database.runTransaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (user.role === 'operator') await reassignCallerTrips(tx, userId);
      await assertNoLiveTrip(tx, userId);
      // First, so that a rider still gets the text that the release of her pre-order adds.
      await this.outbox.deleteUserMessages(tx, userId);
      await this.tripRelease.releaseUserTrips(tx, userId, 'account_deleted');
      await this.presence.setOffline(tx, userId);

      await this.eraseRows(tx, user);
      const deletedUser = await updateUser(tx, user, DELETED_USER);
      // Before the commit: after it, a crash would leave files that nobody can ask to delete.
      await this.photoStore.deleteOwnerPhotos(userId);
      tx.afterCommit(() => this.realtime.closeUserSockets(userId, 'unauthenticated'));
      return toUserView(deletedUser);
    });
  }

  private async eraseRows(tx: Transaction, { id, authSubject }: UserRow): Promise<void> {
    // This covers her trips and presence too, and spares the evidence of open incidents.
    await this.safetyErasure.eraseUserData(tx, id);
    await this.deletionHook.callListeners(tx, id);
    await this.favourites.deleteAllFavourites(tx, id);
    await tx.db.delete(driverProfiles).where(eq(driverProfiles.userId, id));
    if (authSubject) {
      await this.sessions.deleteContactSessions(tx, authSubject);
      await this.codes.deleteContactCodes(tx, authSubject);
    }
  }
}
