import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { driverProfiles, users, type UserRow } from '../database/schema/users';

interface Photo {
  ownerId: string;
  kind: 'portrait' | 'licence';
}

export async function findPhoto(db: Executor, photoId: string): Promise<Photo | null> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.photoId, photoId));
  if (user) return { ownerId: user.id, kind: 'portrait' };
  const [profile] = await db
    .select({ userId: driverProfiles.userId })
    .from(driverProfiles)
    .where(eq(driverProfiles.licencePhotoId, photoId));
  return profile ? { ownerId: profile.userId, kind: 'licence' } : null;
}

/** The owner and operators see any photo. A driver's passengers also see her portrait. */
export async function canViewPhoto(db: Executor, reader: UserRow, photo: Photo): Promise<boolean> {
  if (reader.id === photo.ownerId) return true;
  if (reader.role === 'operator' && reader.status === 'active') return true;
  if (photo.kind === 'licence') return false;
  const sharedTrips = await db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.passengerId, reader.id), eq(trips.driverId, photo.ownerId)))
    .limit(1);
  return sharedTrips.length > 0;
}
