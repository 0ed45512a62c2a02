import { eq } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import type { Executor } from '../database/database.service';
import { driverProfiles, type DriverProfileRow } from '../database/schema/users';

export async function findDriverProfile(
  db: Executor,
  userId: string,
): Promise<DriverProfileRow | undefined> {
  const [profile] = await db.select().from(driverProfiles).where(eq(driverProfiles.userId, userId));
  return profile;
}

export async function getDriverProfile(db: Executor, userId: string): Promise<DriverProfileRow> {
  const profile = await findDriverProfile(db, userId);
  if (!profile) throw new Refusal('not_found', `User ${userId} has no application`);
  return profile;
}
