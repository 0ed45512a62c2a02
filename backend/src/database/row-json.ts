import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Selects a whole row of `table` as one JSON column, and decodes it as Drizzle would. pg describes
 * and parses each column anew on every call, which costs more than the query for a wide row.
 */
export function buildRowJson<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  const fields = Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
    jsonKey: toSnakeCase(column.name),
  }));
  const emptyRow = Object.fromEntries<unknown>(fields.map(({ key }) => [key, null]));
  return sql`to_json(${table})`.mapWith((json: Record<string, unknown>) => {
    const row = { ...emptyRow };
    for (const { key, column, jsonKey } of fields) {
      const value = json[jsonKey];
      if (value !== null) row[key] = column.mapFromDriverValue(value);
    }
    return row;
  });
}
