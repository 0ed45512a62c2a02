import type { DriverProfile } from '@adey/core';

import type { ApplicationRequest } from '../../../api/application';
import type { UploadFile } from '../../../api/multipart';

export type PhotoFieldName = 'portrait' | 'licencePhoto';

export interface ApplicationValues
  extends
    Omit<ApplicationRequest, 'genderDeclared' | PhotoFieldName>,
    Record<PhotoFieldName, UploadFile | null> {
  isWoman: boolean;
}

export function getDefaultValues(
  application: DriverProfile | null,
  name: string,
): ApplicationValues {
  return {
    name,
    isWoman: application !== null,
    portrait: null,
    licenceNo: application?.licenceNo ?? '',
    licenceExpiry: application?.licenceExpiry ?? '',
    licencePhoto: null,
    plate: application?.plate ?? '',
    carMake: application?.carMake ?? '',
    carModel: application?.carModel ?? '',
    carColour: application?.carColour ?? '',
  };
}

/** `values` must have passed the form's validation, which requires `isWoman`. */
export function toApplicationRequest(values: ApplicationValues): ApplicationRequest {
  const { isWoman, portrait, licencePhoto, ...textValues } = values;
  return {
    ...textValues,
    genderDeclared: 'female',
    portrait: portrait ?? undefined,
    licencePhoto: licencePhoto ?? undefined,
  };
}
