import { bigint, index, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';

export const messageChannelEnum = pgEnum('message_channel', ['sms', 'mail']);

/** SMS and mail that are owed. A row is deleted once its message is accepted for delivery. */
export const outboxMessages = pgTable(
  'outbox_messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid(),
    mentionedUserId: uuid(),
    tripId: uuid(),
    channel: messageChannelEnum().notNull(),
    recipient: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    attemptCount: smallint().notNull().default(0),
    nextAttemptAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index('outbox_messages_by_due_time').on(table.channel, table.nextAttemptAt),
    index('outbox_messages_by_trip').on(table.tripId),
  ],
);
export type OutboxRow = typeof outboxMessages.$inferSelect;
