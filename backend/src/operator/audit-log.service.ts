import { AUDIT_ACTIONS_BY_CATEGORY, type AuditEntry, type Page } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { AccountDeletionService } from '../account/account-deletion.service';
import { Keyset, PAGE_QUERY_LIMIT, toPage } from '../common/pagination';
import { DatabaseService, type Transaction } from '../database/database.service';
import { auditEntries } from '../database/schema/audit';
import { trips } from '../database/schema/trips';
import { users } from '../database/schema/users';
import type { AuditQueryDto } from './operator.dto';

const ENTRY_KEYSET = new Keyset(auditEntries.at, auditEntries.id, 'desc');
const subjectUsers = alias(users, 'subject_users');
const passengers = alias(users, 'passengers');

/** A reason is free text that may name the deleted user. The entries themselves remain. */
async function eraseReasonsAboutUser({ db }: Transaction, userId: string): Promise<void> {
  const userTripIds = db
    .select({ id: trips.id })
    .from(trips)
    .where(or(eq(trips.passengerId, userId), eq(trips.driverId, userId)));
  await db.update(auditEntries).set({ reason: null }).where(eq(auditEntries.subjectUserId, userId));
  await db
    .update(auditEntries)
    .set({ reason: null })
    .where(inArray(auditEntries.tripId, userTripIds));
}

@Injectable()
export class AuditLogService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly accountDeletion: AccountDeletionService,
  ) {}

  onModuleInit(): void {
    this.accountDeletion.deletionHook.addListener(eraseReasonsAboutUser);
  }

  async listEntries({
    category,
    userId,
    tripId,
    cursor,
  }: AuditQueryDto): Promise<Page<AuditEntry>> {
    const rows = await this.database.db
      .select({
        id: auditEntries.id,
        at: auditEntries.at,
        action: auditEntries.action,
        operator: { id: users.id, name: users.name },
        subjectUser: { id: subjectUsers.id, name: subjectUsers.name },
        tripId: auditEntries.tripId,
        travellerName: sql<string | null>`coalesce(${trips.riderName}, ${passengers.name})`,
        reason: auditEntries.reason,
        details: auditEntries.details,
      })
      .from(auditEntries)
      .innerJoin(users, eq(users.id, auditEntries.operatorId))
      .leftJoin(subjectUsers, eq(subjectUsers.id, auditEntries.subjectUserId))
      .leftJoin(trips, eq(trips.id, auditEntries.tripId))
      .leftJoin(passengers, eq(passengers.id, trips.passengerId))
      .where(
        and(
          category && inArray(auditEntries.action, AUDIT_ACTIONS_BY_CATEGORY[category]),
          userId ? eq(auditEntries.subjectUserId, userId) : undefined,
          tripId ? eq(auditEntries.tripId, tripId) : undefined,
          ENTRY_KEYSET.getCondition(cursor),
        ),
      )
      .orderBy(...ENTRY_KEYSET.order)
      .limit(PAGE_QUERY_LIMIT);
    return toPage(
      rows,
      ({ at, id }) => ({ time: at, id }),
      (row) => ({ ...row, at: row.at.toISOString() }),
    );
  }
}
