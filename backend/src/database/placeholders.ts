import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Returns a placeholder per column, for `set` or `values` of a prepared query. Wrapping each in
 * `sql` lets pg encode the value, because Drizzle's timestamp encoder throws on null.
 */
export function createPlaceholders<Name extends string>(names: readonly Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}

/**
 * Matches any element of the array placeholder `name`. The subquery hides the array's length from
 * the planner, which would otherwise plan every call anew.
 */
export function matchAny(column: SQLWrapper, name: string, type: 'uuid' | 'int'): SQL {
  const arrayType = sql.raw(`${type}[]`);
  return sql`${column} = any((select ${sql.placeholder(name)}::${arrayType})::${arrayType})`;
}
