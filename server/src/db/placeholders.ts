import { type SQL, sql } from 'drizzle-orm';

/**
 * Returns a placeholder for each of `names`, for the `values` or `set` of a memoized query.
 * Each is wrapped in `sql`, so pg serializes its value: Drizzle's column encoders mishandle a
 * placeholder's null.
 */
export function buildPlaceholders<Name extends string>(names: readonly Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}

/** Returns `buildPlaceholders` for the keys of `columns`. */
export function buildColumnPlaceholders<Name extends string>(
  columns: Record<Name, unknown>,
): Record<Name, SQL> {
  return buildPlaceholders(Object.keys(columns) as Name[]);
}
