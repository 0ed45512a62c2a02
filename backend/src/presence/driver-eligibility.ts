import { getAddisDay, type Car } from '@adey/core';
import { eq, sql } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { driverProfiles, users } from '../database/schema/users';

type IneligibilityCode = 'suspended' | 'not_approved' | 'licence_expired';

/** Null for a driver who may take trips. Takes the placeholder `today`, an Addis day. */
export const INELIGIBILITY_CODE = sql<IneligibilityCode | null>`case
  when ${users.status} <> 'active' then 'suspended'
  when ${driverProfiles.approval} <> 'approved' then 'not_approved'
  when ${driverProfiles.licenceExpiry} < ${sql.placeholder('today')} then 'licence_expired'
end`;

const lockDriverQuery = definePreparedQuery('lock_driver_eligibility', (db) =>
  db
    .select({
      ineligibilityCode: INELIGIBILITY_CODE,
      car: {
        plate: driverProfiles.plate,
        carMake: driverProfiles.carMake,
        carModel: driverProfiles.carModel,
        carColour: driverProfiles.carColour,
      },
    })
    .from(users)
    .innerJoin(driverProfiles, eq(driverProfiles.userId, users.id))
    .where(eq(users.id, sql.placeholder('driverId')))
    .for('no key update'),
);

/**
 * Returns the car of a driver who may take trips, or throws. The lock orders the transaction
 * against her suspension, her deletion and her other claims.
 */
export async function lockEligibleDriver(
  tx: Transaction,
  driverId: string,
  now: Date,
): Promise<Car> {
  const [driver] = await lockDriverQuery(tx.db).execute({ driverId, today: getAddisDay(now) });
  if (!driver) throw new Refusal('not_approved', `Driver ${driverId} has no application`);
  if (driver.ineligibilityCode) {
    throw new Refusal(driver.ineligibilityCode, `Driver ${driverId} is not eligible for trips`);
  }
  return driver.car;
}
