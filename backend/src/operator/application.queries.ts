import type { Application, Page, PersonReference } from '@adey/core';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Keyset, PAGE_QUERY_LIMIT, toPage, type Cursor } from '../common/pagination';
import type { Executor } from '../database/database.service';
import { driverProfiles, users } from '../database/schema/users';
import { toDocumentKey } from '../database/search-keys';
import { toDriverProfileView } from '../drivers/driver-profile.view';

const APPLICATION_KEYSET = new Keyset(driverProfiles.submittedAt, driverProfiles.userId, 'asc');
const otherProfiles = alias(driverProfiles, 'other_profiles');
const otherUsers = alias(users, 'other_users');

async function listApplications(
  db: Executor,
  condition: SQL,
  cursor?: Cursor,
): Promise<Page<Application>> {
  const licenceHolders = db
    .select({
      holders: sql`json_agg(json_build_object('id', ${otherUsers.id}, 'name', ${otherUsers.name}))`,
    })
    .from(otherProfiles)
    .innerJoin(otherUsers, eq(otherUsers.id, otherProfiles.userId))
    .where(
      and(
        eq(toDocumentKey(otherProfiles.licenceNo), toDocumentKey(driverProfiles.licenceNo)),
        ne(otherProfiles.userId, driverProfiles.userId),
      ),
    );
  const rows = await db
    .select({
      user: users,
      profile: driverProfiles,
      licenceSharedWith: sql<PersonReference[]>`coalesce(${licenceHolders}, '[]')`,
    })
    .from(driverProfiles)
    .innerJoin(users, eq(users.id, driverProfiles.userId))
    .where(and(condition, APPLICATION_KEYSET.getCondition(cursor)))
    .orderBy(...APPLICATION_KEYSET.order)
    .limit(PAGE_QUERY_LIMIT);
  return toPage(
    rows,
    ({ profile }) => ({ time: profile.submittedAt, id: profile.userId }),
    ({ user, profile, licenceSharedWith }) => ({
      ...toDriverProfileView(user, profile),
      id: user.id,
      phone: user.phone,
      licenceSharedWith,
    }),
  );
}

/** Oldest first. */
export function listPendingApplications(db: Executor, cursor?: Cursor): Promise<Page<Application>> {
  return listApplications(db, eq(driverProfiles.approval, 'pending'), cursor);
}

export async function findApplication(db: Executor, userId: string): Promise<Application | null> {
  const { items } = await listApplications(db, eq(driverProfiles.userId, userId));
  return items[0] ?? null;
}
