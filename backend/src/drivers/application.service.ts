import { isLicenceValid, type DriverProfile, type FieldErrors } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { lockUser, updateUser } from '../auth/user.queries';
import { toUserView } from '../auth/user.view';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import { driverProfiles } from '../database/schema/users';
import { PhotoStoreService } from '../photos/photo-store.service';
import { RealtimeService } from '../realtime/realtime.service';
import type { ApplicationDto } from './application.dto';
import { ApprovalService } from './approval.service';
import { assertNoLiveTrip } from './assert-no-live-trip';
import { findDriverProfile } from './driver-profile.queries';
import { toDriverProfileView } from './driver-profile.view';

/** A resubmission may leave out a photo to keep the stored one. */
export interface Submission {
  fields: ApplicationDto;
  licenceJpeg?: Buffer;
  portraitJpeg?: Buffer;
}

function hasChanges(
  current: DriverProfile,
  { fields, licenceJpeg, portraitJpeg }: Submission,
): boolean {
  if (licenceJpeg || portraitJpeg) return true;
  return Object.entries(fields).some(
    ([key, value]) => current[key as keyof DriverProfile] !== value,
  );
}

function assertHasBothPhotos({ licenceJpeg, portraitJpeg }: Submission): void {
  if (licenceJpeg && portraitJpeg) return;
  const fields: FieldErrors = {};
  if (!licenceJpeg) fields.licencePhoto = 'required';
  if (!portraitJpeg) fields.portrait = 'required';
  throw new Refusal('invalid_input', 'A first application needs licencePhoto and portrait', fields);
}

@Injectable()
export class ApplicationService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
    private readonly photoStore: PhotoStoreService,
    private readonly approvals: ApprovalService,
  ) {}

  async submitApplication(userId: string, submission: Submission): Promise<DriverProfile> {
    if (!isLicenceValid(submission.fields.licenceExpiry, this.clock.now())) {
      throw new Refusal('invalid_input', 'licenceExpiry is in the past', {
        licenceExpiry: 'licence_expired',
      });
    }
    return this.database.runTransaction(async (tx) => {
      const user = await lockUser(tx, userId);
      const profile = await findDriverProfile(tx.db, userId);
      if (profile) {
        const current = toDriverProfileView(user, profile);
        if (current.approval !== 'rejected' && !hasChanges(current, submission)) return current;
        await assertNoLiveTrip(tx, userId);
      } else {
        assertHasBothPhotos(submission);
      }
      const { fields, licenceJpeg, portraitJpeg } = submission;
      const [licencePhotoId, portraitId] = await Promise.all([
        this.replacePhoto(tx, userId, profile?.licencePhotoId ?? null, licenceJpeg),
        this.replacePhoto(tx, userId, user.photoId, portraitJpeg),
      ]);
      await this.saveLicenceAndCar(tx, userId, fields, licencePhotoId);
      const updatedUser = await updateUser(tx, user, { name: fields.name, photoId: portraitId });
      tx.afterCommit(() => this.realtime.emitToUser(userId, 'account', toUserView(updatedUser)));
      return this.approvals.returnToPending(tx, updatedUser, 'application_changed');
    });
  }

  private async saveLicenceAndCar(
    tx: Transaction,
    userId: string,
    { name, ...fields }: ApplicationDto,
    licencePhotoId: string | null,
  ): Promise<void> {
    if (!licencePhotoId) throw new Error('An application needs a licence photo');
    const values = { ...fields, licencePhotoId, submittedAt: this.clock.now() };
    await tx.db
      .insert(driverProfiles)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: driverProfiles.userId, set: values });
  }

  /** Returns the id of the new photo, or `storedId` when there is none. */
  private async replacePhoto(
    tx: Transaction,
    userId: string,
    storedId: string | null,
    jpeg: Buffer | undefined,
  ): Promise<string | null> {
    return jpeg ? this.photoStore.savePhoto(tx, userId, jpeg, storedId) : storedId;
  }
}
