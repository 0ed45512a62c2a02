import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A spreadsheet runs a cell as a formula when it starts with one of these. */
const FORMULA_PREFIXES = '=+-@＝＋－＠\t\r';

/** Quotes text that a user typed, with an apostrophe before anything that starts like a formula. */
export function buildTextCell(text: SQLWrapper): SQL {
  const escapedText = sql`case when ltrim(${text}, ${FORMULA_PREFIXES}) = ${text}
    then ${text} else '''' || ${text} end`;
  return sql`'"' || replace(${escapedText}, '"', '""') || '"'`;
}

/**
 * Aggregates rows into lines of CSV, in which a null is an empty cell. PostgreSQL writes the lines,
 * because a month of trips would occupy the event loop for over a second.
 */
export function buildCsvLines(cellsByTitle: Record<string, SQLWrapper>, order: SQL): SQL<string> {
  const cells = Object.values(cellsByTitle).map((cell) => sql`(${cell})::text`);
  const line = sql`array_to_string(array[${sql.join(cells, sql`, `)}], ',', '') || e'\\r\\n'`;
  return sql`coalesce(string_agg(${line}, '' order by ${order}), '')`;
}
