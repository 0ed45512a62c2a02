import { addMs, HOUR_MS, MINUTE_MS, SECOND_MS, SESSION_IDLE_TIMEOUT_MS } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { and, eq, gt, lte, notExists, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { createBatcher } from '../common/batcher';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService, type Transaction } from '../database/database.service';
import { sessions } from '../database/schema/sessions';
import { users, type UserRow } from '../database/schema/users';
import { IdentityCacheService } from './identity-cache.service';
import { listSessions, updateLastUses } from './session.queries';

export interface Session {
  id: string;
  contact: string;
  /** Null until the contact signs up. */
  user: UserRow | null;
  /** A use from this time on must be recorded. */
  renewalDueAt: Date;
}

const LAST_USE_RESOLUTION_MS = MINUTE_MS;
const MAX_VERIFIED_TOKENS = 30_000;

export function getBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** A token is a JWT that holds only a session id. The session's row decides whether it is valid. */
@Injectable()
export class SessionService implements OnModuleInit {
  readonly signOutHook = new Hook<[tx: Transaction, session: Session]>();
  /** Loads a session and extends its life, or refuses when it has ended. */
  readonly useSession = createBatcher<string, Session>((ids) => this.useSessions(ids));
  /** Caches the signature check, and says nothing about whether the session is still valid. */
  private readonly sessionIdsByToken = new Map<string, string>();
  private readonly unsavedUses = new Map<string, Date>();

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly jwt: JwtService,
    private readonly sweeper: SweeperService,
    private readonly identityCache: IdentityCacheService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'save-session-uses',
      intervalMs: SECOND_MS,
      run: () => this.saveLastUses(),
    });
    this.sweeper.registerTask({
      name: 'delete-expired-sessions',
      intervalMs: HOUR_MS,
      run: () => this.deleteExpiredSessions(),
    });
  }

  /** Returns the bearer token of the new session. */
  async createSession(contact: string): Promise<string> {
    const id = randomUUID();
    await this.database.db.insert(sessions).values({ id, contact, lastUsedAt: this.clock.now() });
    return this.jwt.sign({ sid: id });
  }

  async authenticateToken(token: string | undefined): Promise<Session> {
    return this.useSession(this.readSessionId(token));
  }

  async signOut(session: Session): Promise<void> {
    await this.database.runTransaction(async (tx) => {
      this.identityCache.clearAfter(tx);
      await this.signOutHook.callListeners(tx, session);
      await tx.db.delete(sessions).where(eq(sessions.id, session.id));
    });
  }

  async deleteContactSessions(tx: Transaction, contact: string): Promise<void> {
    this.identityCache.clearAfter(tx);
    await tx.db.delete(sessions).where(eq(sessions.contact, contact));
  }

  /** Those of `sessionIds` that have ended, or whose account is not active. */
  async findInactiveSessionIds(sessionIds: string[]): Promise<string[]> {
    const { db } = this.database;
    const candidateId = sql<string>`candidate.id`;
    const activeSession = db
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(users, eq(users.authSubject, sessions.contact))
      .where(
        and(
          eq(sessions.id, candidateId),
          gt(sessions.lastUsedAt, this.getExpiryCutoff()),
          eq(users.status, 'active'),
        ),
      );
    const rows = await db
      .select({ id: candidateId })
      .from(sql`unnest(${sql.param(sessionIds)}::uuid[]) as candidate(id)`)
      .where(notExists(activeSession));
    return rows.map((row) => row.id);
  }

  private async useSessions(ids: string[]): Promise<(Session | Refusal)[]> {
    const rows = await listSessions(this.database.db, ids);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const now = this.clock.now();
    const expiryCutoff = this.getExpiryCutoff();
    return ids.map((id) => {
      const row = rowsById.get(id);
      if (!row || row.lastUsedAt <= expiryCutoff)
        return new Refusal('unauthenticated', 'The session has ended');
      const isRenewed = now >= addMs(row.lastUsedAt, LAST_USE_RESOLUTION_MS);
      if (isRenewed) this.unsavedUses.set(id, now);
      const renewalDueAt = addMs(isRenewed ? now : row.lastUsedAt, LAST_USE_RESOLUTION_MS);
      return { id, contact: row.contact, user: row.user, renewalDueAt };
    });
  }

  /** One write for all sessions spares most requests a commit of their own. */
  private async saveLastUses(): Promise<void> {
    // Sorted by id, so that two servers lock shared sessions in the same order.
    const uses = [...this.unsavedUses]
      .map(([id, at]) => ({ id, at }))
      .sort((first, second) => first.id.localeCompare(second.id));
    if (uses.length === 0) return;
    await updateLastUses(this.database.db, uses);
    for (const { id } of uses) this.unsavedUses.delete(id);
  }

  private readSessionId(token = ''): string {
    const cachedId = this.sessionIdsByToken.get(token);
    if (cachedId) return cachedId;
    const id = this.verifyToken(token);
    if (this.sessionIdsByToken.size >= MAX_VERIFIED_TOKENS) this.sessionIdsByToken.clear();
    this.sessionIdsByToken.set(token, id);
    return id;
  }

  private verifyToken(token: string): string {
    try {
      return this.jwt.verify<{ sid: string }>(token).sid;
    } catch {
      throw new Refusal('unauthenticated', 'The bearer token is missing or invalid');
    }
  }

  private getExpiryCutoff(): Date {
    return addMs(this.clock.now(), -SESSION_IDLE_TIMEOUT_MS);
  }

  private async deleteExpiredSessions(): Promise<void> {
    await this.database.db.delete(sessions).where(lte(sessions.lastUsedAt, this.getExpiryCutoff()));
  }
}
