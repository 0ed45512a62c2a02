import type { AuditAction, AuditDetails } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import type { Transaction } from '../database/database.service';
import { auditEntries } from '../database/schema/audit';

export interface NewAuditEntry {
  operatorId: string;
  action: AuditAction;
  subjectUserId?: string;
  tripId?: string;
  reason?: string;
  details?: AuditDetails;
}

@Injectable()
export class AuditService {
  readonly entryHook = new Hook<[tx: Transaction, entry: NewAuditEntry]>();

  constructor(private readonly clock: Clock) {}

  /** Call in the transaction of the action, so that neither is stored without the other. */
  async recordEntry(tx: Transaction, entry: NewAuditEntry): Promise<void> {
    await tx.db.insert(auditEntries).values({ ...entry, at: this.clock.now() });
    await this.entryHook.callListeners(tx, entry);
  }
}
