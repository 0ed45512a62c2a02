import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import { listLiveTrips } from '../trips/trip.queries';

/** `tx` must hold the lock on the user's row, which booking and accepting also take. */
export async function assertNoLiveTrip(tx: Transaction, userId: string): Promise<void> {
  const liveTrips = await listLiveTrips(tx.db, userId);
  if (liveTrips.length > 0) throw new Refusal('trip_active', `User ${userId} has a live trip`);
}
