import { normalizeContact } from '@adey/core';
import { and, eq, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { trips } from '../database/schema/trips';
import { driverProfiles, users } from '../database/schema/users';
import { toDocumentKey, toNameQuery, toNameVector } from '../database/search-keys';

const MIN_PHONE_DIGITS = 4;
const PHONE_PREFIX = /^(00251|251)?0?/;
/** Shorter fragments, such as "3-AA", are part of nearly every plate in the city. */
const PLATE_SERIAL = /\d{2}/;

function toPlateKey(query: string): SQL {
  return toDocumentKey(sql`${query}::text`);
}

/** Matches a whole number in any notation, its first digits, or its last digits. */
function matchPhone(phone: SQLWrapper, query: string): SQL | undefined {
  const digits = query.normalize('NFKC').replace(/\D/g, '');
  if (digits.length < MIN_PHONE_DIGITS || /\p{L}/u.test(query)) return undefined;
  const prefixPattern = `+251${digits.replace(PHONE_PREFIX, '')}%`;
  return or(
    sql`${phone} like ${prefixPattern}`,
    sql`reverse(${phone}) like reverse(${`%${digits}`}::text)`,
  );
}

/** Matches a user by name, phone number or sign-in contact. */
export function matchUser(query: string): SQL | undefined {
  const contact = normalizeContact(query);
  return or(
    sql`${users.nameVector} @@ ${toNameQuery(query)}`,
    matchPhone(users.phone, query),
    contact ? eq(users.authSubject, contact) : undefined,
  );
}

export function matchDriverPlate(query: string): SQL {
  return PLATE_SERIAL.test(query)
    ? sql`strpos(${driverProfiles.plateKey}, ${toPlateKey(query)}) > 0`
    : eq(driverProfiles.plateKey, toPlateKey(query));
}

export function matchRider(query: string): SQL | undefined {
  return or(
    sql`${toNameVector(trips.riderName)} @@ ${toNameQuery(query)}`,
    matchPhone(trips.riderPhone, query),
  );
}

/** Matches the end of the plate that the car had at the time of the trip. */
export function matchTripPlate(query: string): SQL | undefined {
  if (!PLATE_SERIAL.test(query)) return undefined;
  const plateKey = toDocumentKey(sql`${trips.car} ->> 'plate'`);
  return and(isNotNull(trips.car), sql`reverse(${plateKey}) ^@ reverse(${toPlateKey(query)})`);
}
