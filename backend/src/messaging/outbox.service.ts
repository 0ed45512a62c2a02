import { addMs, DAY_MS, isPhoneContact, SECOND_MS } from '@adey/core';
import { Injectable, Logger } from '@nestjs/common';
import { and, eq, inArray, lte, or, sql } from 'drizzle-orm';
import type { MailMessage } from '../common/adapters';
import { Clock } from '../common/clock';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService, type Transaction } from '../database/database.service';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { outboxMessages, type OutboxRow } from '../database/schema/outbox';
import { MessageSenderService } from './message-sender.service';

export interface OutboxMessage extends MailMessage {
  /** The account whose deletion withdraws the message, if it is still unsent. */
  userId?: string;
  /** Another account that the text names. Its deletion also withdraws the message. */
  mentionedUserId?: string | null;
  /** Messages about one trip reach a recipient in order, so the last one she reads is true. */
  tripId?: string;
}

type Channel = OutboxRow['channel'];

const BATCH_SIZE = 50;
/** Longer than a sender's timeout. After a crash, another server retries when the lease ends. */
const DELIVERY_LEASE_MS = 20 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_MESSAGE_AGE_MS = DAY_MS;

const HAS_NO_EARLIER_MESSAGE = sql`not exists (
  select from ${outboxMessages} as earlier
  where earlier.trip_id = ${outboxMessages.tripId}
    and earlier.recipient = ${outboxMessages.recipient} and earlier.id < ${outboxMessages.id}
)`;

/** New messages come first, so that an SOS never waits behind a backlog of retries. */
const leaseDueMessagesQuery = definePreparedQuery('lease_due_messages', (db) => {
  const { channel, now, nextAttemptAt } = createPlaceholders(['channel', 'now', 'nextAttemptAt']);
  const dueIds = db
    .select({ id: outboxMessages.id })
    .from(outboxMessages)
    .where(
      and(
        eq(outboxMessages.channel, channel),
        lte(outboxMessages.nextAttemptAt, now),
        HAS_NO_EARLIER_MESSAGE,
      ),
    )
    .orderBy(outboxMessages.attemptCount, outboxMessages.id)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(outboxMessages)
    .set({ attemptCount: sql`${outboxMessages.attemptCount} + 1`, nextAttemptAt })
    .where(inArray(outboxMessages.id, dueIds))
    .returning();
});

/** Durable SMS and mail: stored in the caller's transaction, then delivered at least once. */
@Injectable()
export class OutboxService {
  private readonly logger = new Logger(OutboxService.name);
  private readonly deliveryTriggers: Record<Channel, () => void>;

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sender: MessageSenderService,
    sweeper: SweeperService,
  ) {
    // A task for each channel, so that a slow mail server never delays an SMS.
    const registerChannel = (channel: Channel): (() => void) =>
      sweeper.registerTask({
        name: `deliver-${channel}`,
        intervalMs: SECOND_MS,
        run: () => this.deliverBatch(channel),
      });
    this.deliveryTriggers = { sms: registerChannel('sms'), mail: registerChannel('mail') };
  }

  /** An SMS is dropped when no gateway is configured. */
  async enqueueMessage(tx: Transaction, message: OutboxMessage): Promise<void> {
    const { userId, mentionedUserId, tripId, to, subject, text } = message;
    if (!this.sender.canSendTo(to)) {
      this.logger.warn('An SMS was dropped because SMS_GATEWAY_URL is not set');
      return;
    }
    const channel = isPhoneContact(to) ? 'sms' : 'mail';
    const now = this.clock.now();
    await tx.db.insert(outboxMessages).values({
      userId,
      mentionedUserId,
      tripId,
      channel,
      recipient: to,
      subject,
      text,
      nextAttemptAt: now,
      createdAt: now,
    });
    tx.afterCommit(this.deliveryTriggers[channel]);
  }

  async deleteUserMessages(tx: Transaction, userId: string): Promise<void> {
    await tx.db
      .delete(outboxMessages)
      .where(or(eq(outboxMessages.userId, userId), eq(outboxMessages.mentionedUserId, userId)));
  }

  private async deliverBatch(channel: Channel): Promise<void> {
    const now = this.clock.now();
    const rows = await leaseDueMessagesQuery(this.database.db).execute({
      channel,
      now,
      nextAttemptAt: addMs(now, DELIVERY_LEASE_MS),
    });
    rows.sort((first, second) => first.id - second.id);
    await Promise.all(rows.map((row) => this.deliverMessage(row)));
    if (rows.length > 0) this.deliveryTriggers[channel]();
  }

  private async deliverMessage(row: OutboxRow): Promise<void> {
    try {
      await this.sender.sendMessage({ to: row.recipient, subject: row.subject, text: row.text });
    } catch (error) {
      const logFields = { err: error, channel: row.channel, attemptCount: row.attemptCount };
      if (this.clock.now() < addMs(row.createdAt, MAX_MESSAGE_AGE_MS)) {
        this.logger.warn(logFields, 'Message delivery failed and will be retried');
        return this.scheduleRetry(row);
      }
      this.logger.error(logFields, 'Message delivery failed for a day and was abandoned');
    }
    await this.database.db.delete(outboxMessages).where(eq(outboxMessages.id, row.id));
  }

  private async scheduleRetry({ id, attemptCount }: OutboxRow): Promise<void> {
    const delayMs = Math.min(2 ** attemptCount * SECOND_MS, MAX_RETRY_DELAY_MS);
    await this.database.db
      .update(outboxMessages)
      .set({ nextAttemptAt: addMs(this.clock.now(), delayMs) })
      .where(eq(outboxMessages.id, id));
  }
}
