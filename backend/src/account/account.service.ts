import { DEFAULT_LANGUAGE, type User } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SessionService } from '../auth/session.service';
import { lockUser, updateUser } from '../auth/user.queries';
import { toUserView } from '../auth/user.view';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import { users, type UserRow } from '../database/schema/users';
import { ApprovalService } from '../drivers/approval.service';
import { assertNoLiveTrip } from '../drivers/assert-no-live-trip';
import { findDriverProfile } from '../drivers/driver-profile.queries';
import { PhotoStoreService } from '../photos/photo-store.service';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import type { SignUpDto, UpdateAccountDto } from './account.dto';

type AccountChanges = UpdateAccountDto & { photoJpeg?: Buffer };

@Injectable()
export class AccountService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sessions: SessionService,
    private readonly realtime: RealtimeService,
    private readonly photoStore: PhotoStoreService,
    private readonly presence: PresenceService,
    private readonly approvals: ApprovalService,
  ) {}

  onModuleInit(): void {
    this.sessions.signOutHook.addListener(async (tx, { user }) => {
      if (user?.role === 'driver') await this.presence.setOffline(tx, user.id);
    });
  }

  async signUp(contact: string, request: SignUpDto): Promise<User> {
    const { role, name, phone, language = DEFAULT_LANGUAGE } = request;
    const [user] = await this.database.db
      .insert(users)
      .values({ authSubject: contact, role, name, phone, language, createdAt: this.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal('account_exists', 'The contact already has an account');
    return toUserView(user);
  }

  /** An operator has checked an applicant's name and photo, so a change to either needs review. */
  updateAccount(userId: string, changes: AccountChanges): Promise<User> {
    return this.database.runTransaction(async (tx) => {
      const user = await lockUser(tx, userId);
      const { name = user.name, phone = user.phone, language = user.language, photoJpeg } = changes;
      const changesIdentity = name !== user.name || photoJpeg !== undefined;
      const needsReview = changesIdentity && (await findDriverProfile(tx.db, userId)) !== undefined;
      if (needsReview) await assertNoLiveTrip(tx, userId);

      const photoId = photoJpeg
        ? await this.photoStore.savePhoto(tx, userId, photoJpeg, user.photoId)
        : user.photoId;
      const updatedUser = await updateUser(tx, user, { name, phone, language, photoId });
      if (needsReview) await this.approvals.returnToPending(tx, updatedUser, 'application_changed');
      return this.publishUser(tx, updatedUser);
    });
  }

  removePhoto(userId: string): Promise<User> {
    return this.database.runTransaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (await findDriverProfile(tx.db, userId)) {
        throw new Refusal(
          'portrait_required',
          'A driver can replace her portrait but not remove it',
        );
      }
      if (user.photoId) this.photoStore.deletePhotoAfterCommit(tx, userId, user.photoId);
      return this.publishUser(tx, await updateUser(tx, user, { photoId: null }));
    });
  }

  private publishUser(tx: Transaction, user: UserRow): User {
    const view = toUserView(user);
    tx.afterCommit(() => this.realtime.emitToUser(user.id, 'account', view));
    return view;
  }
}
