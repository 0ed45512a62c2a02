import type { Car, DriverProfile } from '@adey/core';

import { hasErrorCode } from './apiError';
import { http } from './http';
import { createFormData, type UploadFile } from './multipart';

/** A resubmission may omit a photo to keep the stored one. */
export interface ApplicationRequest
  extends Car, Pick<DriverProfile, 'name' | 'genderDeclared' | 'licenceNo' | 'licenceExpiry'> {
  licencePhoto?: UploadFile;
  portrait?: UploadFile;
}

/** Resolves to null before the driver's first submission. */
export async function fetchApplication(): Promise<DriverProfile | null> {
  try {
    return await http.get<DriverProfile>('/driver/application');
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export async function putApplication(request: ApplicationRequest): Promise<DriverProfile> {
  return http.put('/driver/application', await createFormData({ ...request }));
}
