import { randomInt } from 'node:crypto';
import { addMs, MAX_PIN_ATTEMPTS, PIN_LENGTH, PIN_LOCK_MS } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import { trips, type TripRow } from '../database/schema/trips';

export function generatePin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}

function createLockedRefusal(lockedUntil: Date): Refusal {
  return new Refusal('pin_locked', `Start is locked until ${lockedUntil.toISOString()}`);
}

@Injectable()
export class BoardingPinService {
  /** Called in the transaction in which wrong PINs lock Start. */
  readonly lockHook = new Hook<[Transaction, TripRow]>();

  constructor(private readonly clock: Clock) {}

  /** Returns the refusal instead of throwing it, because the failure count must be committed. */
  async checkPin(tx: Transaction, trip: TripRow, pin: string | undefined): Promise<Refusal | null> {
    if (trip.pin === null) return null;
    const now = this.clock.now();
    if (trip.pinLockedUntil && trip.pinLockedUntil > now)
      return createLockedRefusal(trip.pinLockedUntil);
    if (!pin)
      return new Refusal('wrong_pin', 'pin is required to start this trip', { pin: 'required' });
    if (pin.replaceAll(/\s/g, '') === trip.pin) return null;

    const pinFailureCount = trip.pinFailureCount + 1;
    if (pinFailureCount < MAX_PIN_ATTEMPTS) {
      await tx.db.update(trips).set({ pinFailureCount }).where(eq(trips.id, trip.id));
      return new Refusal('wrong_pin', 'pin does not match', { pin: 'wrong_pin' });
    }
    const pinLockedUntil = addMs(now, PIN_LOCK_MS);
    await tx.db
      .update(trips)
      .set({ pinFailureCount: 0, pinLockedUntil })
      .where(eq(trips.id, trip.id));
    await this.lockHook.callListeners(tx, trip);
    return createLockedRefusal(pinLockedUntil);
  }
}
