import {
  addMs,
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  CODE_RESEND_INTERVAL_MS,
  DEFAULT_LANGUAGE,
  HOUR_MS,
  MAX_CODE_ATTEMPTS,
  MAX_CODES_PER_HOUR,
  MINUTE_MS,
  type Language,
} from '@adey/core';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { Settings } from '../common/settings';
import { SweeperService } from '../common/sweeper.service';
import { ADVISORY_LOCKS } from '../database/advisory-locks';
import { DatabaseService, type Transaction } from '../database/database.service';
import { signInCodes } from '../database/schema/sessions';
import { MessageSenderService } from '../messaging/message-sender.service';
import { getCodeMessage } from './sign-in-code.messages';
import { findUserByContact } from './user.queries';

type CodeRow = typeof signInCodes.$inferSelect;

@Injectable()
export class SignInCodeService implements OnModuleInit {
  private readonly logger = new Logger(SignInCodeService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly sender: MessageSenderService,
    private readonly sweeper: SweeperService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'delete-old-codes',
      intervalMs: 10 * MINUTE_MS,
      run: () => this.deleteOldCodes(),
    });
  }

  /** `fallbackLanguage` applies when `contact` has no account. */
  async sendCode(contact: string, fallbackLanguage: Language = DEFAULT_LANGUAGE): Promise<void> {
    if (!this.sender.canSendTo(contact)) {
      throw new Refusal(
        'sms_not_configured',
        'No SMS gateway is configured; use an e-mail address',
      );
    }
    const user = await findUserByContact(this.database.db, contact);
    const id = randomUUID();
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await this.database.runTransaction(async (tx) => {
      this.assertWithinLimits(await this.lockRecentCodes(tx, contact));
      await tx.db
        .insert(signInCodes)
        .values({ id, contact, codeHash: this.hashCode(id, code), createdAt: this.clock.now() });
    });

    try {
      const message = getCodeMessage(user?.language ?? fallbackLanguage, code);
      await this.sender.sendMessage({ to: contact, ...message });
    } catch (error) {
      this.logger.error({ err: error }, 'Code delivery failed');
      // An undelivered code neither counts toward the limits nor replaces the previous code.
      await this.database.db.delete(signInCodes).where(eq(signInCodes.id, id));
      throw new Refusal('code_delivery_failed', 'The code could not be sent; retry the request');
    }
  }

  /** Marks the latest code of `contact` as used, or refuses. */
  async consumeCode(contact: string, code: string): Promise<void> {
    const isCorrect = await this.database.runTransaction(async (tx) => {
      const [latest] = await this.lockRecentCodes(tx, contact);
      if (!latest || !this.isUsable(latest)) {
        throw new Refusal('code_expired', 'The contact has no usable code; request a new one');
      }
      const isMatch = latest.codeHash === this.hashCode(latest.id, code);
      await tx.db
        .update(signInCodes)
        .set({ used: isMatch, attemptCount: latest.attemptCount + 1 })
        .where(eq(signInCodes.id, latest.id));
      return isMatch;
    });
    // Thrown after the commit, so that the failed attempt stays counted.
    if (!isCorrect) throw new Refusal('wrong_code', 'The code does not match');
  }

  async deleteContactCodes(tx: Transaction, contact: string): Promise<void> {
    await tx.db.delete(signInCodes).where(eq(signInCodes.contact, contact));
  }

  /** Serialises work on `contact` across servers. Returns its last hour's codes, newest first. */
  private async lockRecentCodes(tx: Transaction, contact: string): Promise<CodeRow[]> {
    await tx.db.execute(
      sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.contact}, hashtext(${contact}))`,
    );
    return tx.db
      .select()
      .from(signInCodes)
      .where(
        and(eq(signInCodes.contact, contact), gt(signInCodes.createdAt, this.getWindowStart())),
      )
      .orderBy(desc(signInCodes.createdAt));
  }

  private assertWithinLimits(recentCodes: CodeRow[]): void {
    if (recentCodes.length >= MAX_CODES_PER_HOUR) {
      throw new Refusal('code_limit_reached', `A contact gets ${MAX_CODES_PER_HOUR} codes an hour`);
    }
    const [latest] = recentCodes;
    if (latest && this.clock.now() < addMs(latest.createdAt, CODE_RESEND_INTERVAL_MS)) {
      throw new Refusal(
        'code_requested_too_soon',
        `A contact gets one code every ${CODE_RESEND_INTERVAL_MS} ms`,
      );
    }
  }

  private isUsable({ used, attemptCount, createdAt }: CodeRow): boolean {
    const isExpired = this.clock.now() >= addMs(createdAt, CODE_LIFETIME_MS);
    return !used && !isExpired && attemptCount < MAX_CODE_ATTEMPTS;
  }

  /** Keyed, because a plain hash of six digits can be reversed by trying them all. */
  private hashCode(id: string, code: string): string {
    return createHmac('sha256', this.settings.jwtSecret).update(`${id}:${code}`).digest('base64');
  }

  private getWindowStart(): Date {
    return addMs(this.clock.now(), -HOUR_MS);
  }

  private async deleteOldCodes(): Promise<void> {
    await this.database.db
      .delete(signInCodes)
      .where(lte(signInCodes.createdAt, this.getWindowStart()));
  }
}
