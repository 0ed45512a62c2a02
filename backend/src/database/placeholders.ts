import { sql, type SQL } from 'drizzle-orm';

/**
 * Returns a placeholder per column, for `set` or `values` of a prepared query. Wrapping each in
 * `sql` lets pg encode the value, because Drizzle's timestamp encoder throws on null.
 */
export function createPlaceholders<Name extends string>(names: readonly Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
