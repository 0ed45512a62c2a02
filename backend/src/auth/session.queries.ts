import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { createPlaceholders, matchAny } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { buildRowJson } from '../database/row-json';
import { sessions } from '../database/schema/sessions';
import { users, type UserRow } from '../database/schema/users';

export interface StoredSession {
  id: string;
  contact: string;
  lastUsedAt: Date;
  user: UserRow | null;
}

const IS_REQUESTED_SESSION = matchAny(sessions.id, 'ids', 'uuid');

const listSessionsQuery = definePreparedQuery('list_sessions', (db) =>
  db
    .select({
      id: sessions.id,
      contact: sessions.contact,
      lastUsedAt: sessions.lastUsedAt,
      user: buildRowJson(users),
    })
    .from(sessions)
    .leftJoin(users, eq(users.authSubject, sessions.contact))
    .where(IS_REQUESTED_SESSION),
);

const updateLastUseQuery = definePreparedQuery('update_session_last_use', (db) => {
  // A locked session is being renewed or deleted already, and waiting for it could deadlock.
  const unlockedIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(IS_REQUESTED_SESSION)
    .for('no key update', { skipLocked: true });
  return db
    .update(sessions)
    .set(createPlaceholders(['lastUsedAt']))
    .where(sql`${sessions.id} = any(array(${unlockedIds}))`);
});

export function listSessions(db: Executor, ids: string[]): Promise<StoredSession[]> {
  return listSessionsQuery(db).execute({ ids });
}

export async function updateLastUse(db: Executor, ids: string[], lastUsedAt: Date): Promise<void> {
  await updateLastUseQuery(db).execute({ ids, lastUsedAt });
}
