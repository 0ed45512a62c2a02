import { getAddisDay, isLicenceValid, SECOND_MS, type DriverProfile } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, lt, sql } from 'drizzle-orm';
import { lockUser } from '../auth/user.queries';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService, type Transaction } from '../database/database.service';
import { driverProfiles, type DriverProfileRow, type UserRow } from '../database/schema/users';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import { TripReleaseService } from '../trips/trip-release.service';
import { getDriverProfile } from './driver-profile.queries';
import { toDriverProfileView } from './driver-profile.view';

export interface Review {
  userId: string;
  operatorId: string;
  /** The submission that the operator looked at. The review is refused if a later one exists. */
  submittedAt?: Date;
}

/** The only writer of a driver's `approval`. */
@Injectable()
export class ApprovalService implements OnModuleInit {
  /** Called in the transaction in which an application is reviewed or enters the review queue. */
  readonly approvalHook = new Hook<[tx: Transaction, application: DriverProfile]>();

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
    private readonly realtime: RealtimeService,
    private readonly presence: PresenceService,
    private readonly tripRelease: TripReleaseService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'expire-licences',
      intervalMs: 10 * SECOND_MS,
      run: () => this.expireLicences(),
    });
  }

  async approveApplication(tx: Transaction, review: Review): Promise<DriverProfile> {
    const { user, profile } = await this.lockPendingApplication(tx, review);
    if (!isLicenceValid(profile.licenceExpiry, this.clock.now())) {
      throw new Refusal(
        'applicant_licence_expired',
        `The licence expired on ${profile.licenceExpiry}`,
      );
    }
    return this.updateApproval(tx, user, { approval: 'approved', reviewedBy: review.operatorId });
  }

  async rejectApplication(
    tx: Transaction,
    review: Review & { reason: string },
  ): Promise<DriverProfile> {
    const { user } = await this.lockPendingApplication(tx, review);
    return this.updateApproval(tx, user, {
      approval: 'rejected',
      rejectReason: review.reason,
      reviewedBy: review.operatorId,
    });
  }

  /** Also sets her offline and releases her unstarted trips. `tx` must hold the lock on `user`. */
  async returnToPending(
    tx: Transaction,
    user: UserRow,
    reason: 'application_changed' | 'licence_expired',
  ): Promise<DriverProfile> {
    await this.tripRelease.releaseUserTrips(tx, user.id, reason);
    await this.presence.setOffline(tx, user.id, 'not_eligible');
    return this.updateApproval(tx, user, {
      approval: 'pending',
      rejectReason: null,
      reviewedBy: null,
      submittedAt: this.clock.now(),
    });
  }

  private async lockPendingApplication(
    tx: Transaction,
    { userId, submittedAt }: Review,
  ): Promise<{ user: UserRow; profile: DriverProfileRow }> {
    const user = await lockUser(tx, userId);
    const profile = await getDriverProfile(tx.db, userId);
    if (profile.approval !== 'pending') {
      throw new Refusal(
        'application_not_pending',
        `The application is already ${profile.approval}`,
      );
    }
    if (submittedAt && submittedAt.getTime() !== profile.submittedAt.getTime()) {
      throw new Refusal('application_changed', 'The application has changed since submittedAt');
    }
    return { user, profile };
  }

  private async updateApproval(
    tx: Transaction,
    user: UserRow,
    changes: Partial<DriverProfileRow>,
  ): Promise<DriverProfile> {
    await tx.db.update(driverProfiles).set(changes).where(eq(driverProfiles.userId, user.id));
    const application = toDriverProfileView(user, await getDriverProfile(tx.db, user.id));
    tx.afterCommit(() => this.realtime.emitToUser(user.id, 'application', application));
    await this.approvalHook.callListeners(tx, application);
    return application;
  }

  private async expireLicences(): Promise<void> {
    const now = this.clock.now();
    const expiredDrivers = await this.database.db
      .select({ id: driverProfiles.userId })
      .from(driverProfiles)
      .where(
        and(
          sql`${driverProfiles.approval} = 'approved'`,
          lt(driverProfiles.licenceExpiry, getAddisDay(now)),
        ),
      );
    await this.sweeper.processRows(expiredDrivers, ({ id }) =>
      this.database.runTransaction(async (tx) => {
        const user = await lockUser(tx, id);
        const { approval, licenceExpiry } = await getDriverProfile(tx.db, id);
        if (approval !== 'approved' || isLicenceValid(licenceExpiry, now)) return;
        await this.returnToPending(tx, user, 'licence_expired');
      }),
    );
  }
}
