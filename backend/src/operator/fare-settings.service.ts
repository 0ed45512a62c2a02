import type { FareConfig } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { AuditService } from '../audit/audit.service';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { fareConfig } from '../database/schema/fares';
import { FaresService } from '../fares/fares.service';
import type { FareChangeDto } from './operator.dto';

@Injectable()
export class FareSettingsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly fares: FaresService,
    private readonly audit: AuditService,
  ) {}

  changeRates(
    operatorId: string,
    { reason, previous, ...after }: FareChangeDto,
  ): Promise<FareConfig> {
    return this.database.runTransaction(async (tx) => {
      // There is no row to lock until the first change. This lock mode does not block reads.
      await tx.db.execute(sql`lock table ${fareConfig} in exclusive mode`);
      const before = await this.fares.getFareRates(tx.db);
      if (previous && !isDeepStrictEqual({ ...previous }, before)) {
        throw new Refusal('fares_changed', 'The current rates differ from previous');
      }
      await this.audit.recordEntry(tx, {
        operatorId,
        reason,
        action: 'fares_changed',
        details: { rates: { before, after } },
      });
      return this.fares.updateFareRates(tx, after, operatorId);
    });
  }
}
