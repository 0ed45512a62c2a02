import type { User } from '@adey/core';
import { http } from './http';
import { createFormData, type UploadFile } from './multipart';

export async function uploadProfilePhoto(photo: UploadFile): Promise<User> {
  return http.put<User>('/account/photo', await createFormData({ photo }));
}

export function deleteProfilePhoto(): Promise<User> {
  return http.delete<User>('/account/photo');
}
