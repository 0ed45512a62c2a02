import { addMs, DAY_MS, HOUR_MS, MAX_SOS_SMS_PER_HOUR, MAX_TRIP_SMS_PER_DAY } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { Adapters } from '../../common/adapters';
import { Clock } from '../../common/clock';
import { SweeperService } from '../../common/sweeper.service';
import { DatabaseService, type Transaction } from '../../database/database.service';
import { smsUsage, type SmsQuota } from '../../database/schema/sharing';
import { OutboxService, type OutboxMessage } from '../../messaging/outbox.service';

/** SOS texts have their own quota, so that ordinary use can never exhaust it. */
const QUOTAS: Record<SmsQuota, { limit: number; windowMs: number }> = {
  trip: { limit: MAX_TRIP_SMS_PER_DAY, windowMs: DAY_MS },
  sos: { limit: MAX_SOS_SMS_PER_HOUR, windowMs: HOUR_MS },
};

/** Sends and counts the SMS that one account causes to go to other people. */
@Injectable()
export class SmsQuotaService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly adapters: Adapters,
    private readonly sweeper: SweeperService,
    private readonly outbox: OutboxService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'delete-expired-sms-usage',
      intervalMs: HOUR_MS,
      run: async () => {
        await this.database.db.delete(smsUsage).where(lte(smsUsage.expiresAt, this.clock.now()));
      },
    });
  }

  async getRemainingCount(tx: Transaction, userId: string, quota: SmsQuota): Promise<number> {
    const usedCount = await tx.db.$count(
      smsUsage,
      and(
        eq(smsUsage.userId, userId),
        eq(smsUsage.quota, quota),
        gt(smsUsage.expiresAt, this.clock.now()),
      ),
    );
    return Math.max(0, QUOTAS[quota].limit - usedCount);
  }

  /** Counts the SMS against `quota` without checking it. Returns false if no gateway is set. */
  async sendSms(
    tx: Transaction,
    userId: string,
    quota: SmsQuota,
    sms: Omit<OutboxMessage, 'userId' | 'subject'>,
  ): Promise<boolean> {
    if (!this.adapters.sms) return false;
    await tx.db
      .insert(smsUsage)
      .values({ userId, quota, expiresAt: addMs(this.clock.now(), QUOTAS[quota].windowMs) });
    await this.outbox.enqueueMessage(tx, { ...sms, userId, subject: '' });
    return true;
  }
}
