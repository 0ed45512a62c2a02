import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

// These keys are SQL expressions, so PostgreSQL keeps them current in generated columns and
// indexes, and applies the same expression to a query.

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** `to_name_key` is defined in drizzle/0003_name_key_function.sql. */
export function toNameVector(name: SQLWrapper): SQL {
  return sql`to_tsvector('simple', to_name_key(${name}))`;
}

/** Matches a name vector that has a word starting with each word of `query`. */
export function toNameQuery(query: string): SQL {
  const words = sql`nullif(trim(to_name_key(${query})), '')`;
  return sql`to_tsquery('simple', replace(${words}, ' ', ':* & ') || ':*')`;
}

/** A plate or licence number in upper case, without separators, with አአ and ኦሮ as AA and OR. */
export function toDocumentKey(documentNumber: SQLWrapper): SQL {
  return sql`translate(upper(${documentNumber}), 'አኦሮ -–—._/·፡።', 'AOR')`;
}
