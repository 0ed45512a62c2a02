import type { User } from '@adey/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import type { UploadFile } from '../api/multipart';
import { deleteProfilePhoto, uploadProfilePhoto } from '../api/profilePhoto';
import { setCurrentUser } from '../store/sessionStore';

/** The mutation uploads the given photo, or deletes the saved one when given null. */
export function useSaveProfilePhoto(): UseMutationResult<User, ApiError, UploadFile | null> {
  return useMutation({
    mutationFn: (photo) => (photo ? uploadProfilePhoto(photo) : deleteProfilePhoto()),
    onSuccess: (user) => setCurrentUser(user),
  });
}
