import { MINUTE_MS } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Settings } from '../common/settings';
import { SweeperService } from '../common/sweeper.service';
import type { Transaction } from '../database/database.service';
import type { UserRow } from '../database/schema/users';

export type Identity = Pick<UserRow, 'id' | 'role'>;

/**
 * Remembers whose token is whose, for active passengers and drivers. It is used only without
 * Redis: `ServerLockService` then admits no second server, so this one sees every change of access.
 */
@Injectable()
export class IdentityCacheService implements OnModuleInit {
  /** Rises whenever the cache is cleared. Read it before reading a session. */
  generation = 0;
  private entriesByToken = new Map<string, { identity: Identity; expiresAt: Date }>();

  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'delete-expired-identities',
      intervalMs: MINUTE_MS,
      run: async () => this.deleteExpiredEntries(),
    });
  }

  findIdentity(token: string): Identity | undefined {
    const entry = this.entriesByToken.get(token);
    return entry && entry.expiresAt > this.clock.now() ? entry.identity : undefined;
  }

  /** Ignores a user who was read in an earlier generation, as her access may have changed since. */
  addIdentity(
    token: string,
    { id, role, status }: UserRow,
    expiresAt: Date,
    generation: number,
  ): void {
    if (this.settings.redisUrl || generation !== this.generation) return;
    if (status === 'active' && role !== 'operator')
      this.entriesByToken.set(token, { identity: { id, role }, expiresAt });
  }

  /** Call in every transaction that ends a session, suspends a user or changes her role. */
  clearAfter(tx: Transaction): void {
    tx.afterEnd(() => {
      this.generation += 1;
      this.entriesByToken = new Map();
    });
  }

  private deleteExpiredEntries(): void {
    const now = this.clock.now();
    for (const [token, { expiresAt }] of this.entriesByToken) {
      if (expiresAt <= now) this.entriesByToken.delete(token);
    }
  }
}
