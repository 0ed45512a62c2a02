import type { DriverProfile } from '@adey/core';
import { getPhotoUrl } from '../common/photo-url';
import type { DriverProfileRow, UserRow } from '../database/schema/users';

/** An application as the driver herself, or an operator, sees it. */
export function toDriverProfileView(user: UserRow, profile: DriverProfileRow): DriverProfile {
  return {
    userId: user.id,
    name: user.name,
    genderDeclared: profile.genderDeclared,
    licenceNo: profile.licenceNo,
    licenceExpiry: profile.licenceExpiry,
    licencePhotoUrl: getPhotoUrl(profile.licencePhotoId),
    portraitUrl: getPhotoUrl(user.photoId),
    plate: profile.plate,
    carMake: profile.carMake,
    carModel: profile.carModel,
    carColour: profile.carColour,
    approval: profile.approval,
    rejectReason: profile.rejectReason,
    reviewedBy: profile.reviewedBy,
    submittedAt: profile.submittedAt.toISOString(),
  };
}
