import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { matchAny } from '../database/placeholders';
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
    .where(matchAny(sessions.id, 'ids', 'uuid')),
);

const updateLastUsesQuery = definePreparedQuery('update_session_last_uses', (db) =>
  db
    .update(sessions)
    .set({ lastUsedAt: sql`greatest(${sessions.lastUsedAt}, used.at)` })
    .from(sql`json_to_recordset(${sql.placeholder('uses')}) as used(id uuid, at timestamptz)`)
    .where(eq(sessions.id, sql`used.id`)),
);

export function listSessions(db: Executor, ids: string[]): Promise<StoredSession[]> {
  return listSessionsQuery(db).execute({ ids });
}

export async function updateLastUses(
  db: Executor,
  uses: { id: string; at: Date }[],
): Promise<void> {
  await updateLastUsesQuery(db).execute({ uses: JSON.stringify(uses) });
}
