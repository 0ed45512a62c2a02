import type { User } from '@adey/core';
import { getPhotoUrl } from '../common/photo-url';
import type { UserRow } from '../database/schema/users';

/** A user as she herself, or an operator, sees her. */
export function toUserView(user: UserRow): User {
  return {
    id: user.id,
    authSubject: user.authSubject,
    role: user.role,
    name: user.name,
    phone: user.phone,
    photoUrl: getPhotoUrl(user.photoId),
    language: user.language,
    ratingAvg: user.ratingAvg,
    ratingCount: user.ratingCount,
    status: user.status,
    createdAt: user.createdAt.toISOString(),
  };
}
