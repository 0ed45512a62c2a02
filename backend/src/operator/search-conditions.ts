import { normalizeContact, normalizePhone } from '@adey/core';
import { and, eq, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { driverProfiles, users } from '../database/schema/users';
import { toDocumentKey, toNameQuery } from '../database/search-keys';

const MAX_LISTED_USER_IDS = 1000;
const MIN_PHONE_DIGITS = 4;
const PHONE_PREFIX = /^(00251|251)?0?/;
/** Shorter fragments, such as "3-AA", are part of nearly every plate in the city. */
const PLATE_SERIAL = /\d{2}/;

function toPlateKey(query: string): SQL {
  return toDocumentKey(sql`${query}::text`);
}

/** Matches a whole number in any notation, its first digits, or its last digits. */
function matchPhone(query: string): SQL | undefined {
  const digits = query.normalize('NFKC').replace(/\D/g, '');
  if (digits.length < MIN_PHONE_DIGITS || /\p{L}/u.test(query)) return undefined;
  const prefixPattern = `+251${digits.replace(PHONE_PREFIX, '')}%`;
  return or(
    sql`${users.phone} like ${prefixPattern}`,
    sql`reverse(${users.phone}) like reverse(${`%${digits}`}::text)`,
  );
}

/** Matches a user by name, phone number or sign-in contact. */
export function matchUser(query: string): SQL | undefined {
  const contact = normalizeContact(query);
  return or(
    sql`${users.nameVector} @@ ${toNameQuery(query)}`,
    matchPhone(query),
    contact ? eq(users.authSubject, contact) : undefined,
  );
}

/** Matches a user by any part of the plate in her application. */
export function matchDriverPlate(query: string): SQL {
  const hasPlate = PLATE_SERIAL.test(query)
    ? sql`strpos(${driverProfiles.plateKey}, ${toPlateKey(query)}) > 0`
    : eq(driverProfiles.plateKey, toPlateKey(query));
  // Unlike `in`, an array lets PostgreSQL combine the primary key with the other indexes.
  return sql`${users.id} = any(array(select ${driverProfiles.userId} from ${driverProfiles} where ${hasPlate}))`;
}

/**
 * Returns null when `condition` matches too many users to list. PostgreSQL estimates every name
 * prefix at 2% of the rows, so callers choose their query plan from this result instead.
 */
export async function findUserIds(
  db: Executor,
  condition: SQL | undefined,
): Promise<string[] | null> {
  // `materialized` hides the limit from the planner, which would answer it with a table scan.
  const { rows } = await db.execute<{ id: string }>(sql`
    with matches as materialized (select ${users.id} from ${users} where ${condition})
    select id from matches limit ${MAX_LISTED_USER_IDS}`);
  return rows.length < MAX_LISTED_USER_IDS ? rows.map((row) => row.id) : null;
}

export function matchIds(column: SQLWrapper, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

export function matchPartyIds(userIds: string[]): SQL | undefined {
  return or(matchIds(trips.passengerId, userIds), matchIds(trips.driverId, userIds));
}

export function matchParty(query: string): SQL {
  return sql`(select bool_or(${matchUser(query)}) from ${users}
    where ${users.id} in (${trips.passengerId}, ${trips.driverId}))`;
}

/** Matches a rider by name or by her whole phone number. */
export function matchRider(query: string): SQL | undefined {
  const phone = normalizePhone(query);
  if (phone) return eq(trips.riderPhone, phone);
  return and(isNotNull(trips.riderName), sql`${trips.riderNameVector} @@ ${toNameQuery(query)}`);
}

/** Matches the end of the plate that the car had at the time of the trip. */
export function matchTripPlate(query: string): SQL | undefined {
  if (!PLATE_SERIAL.test(query)) return undefined;
  const plateKey = toDocumentKey(sql`${trips.car} ->> 'plate'`);
  return and(isNotNull(trips.car), sql`reverse(${plateKey}) ^@ reverse(${toPlateKey(query)})`);
}
