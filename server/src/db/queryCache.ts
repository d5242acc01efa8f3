import { LRUCache } from 'lru-cache';
import type { Database, QueryExecutor } from './types';

const MAX_CACHED_QUERY_COUNT = 200;
/** PostgreSQL plans an unnamed statement on each execution, with the values of that execution. */
const UNNAMED_STATEMENT = '';

interface CompiledQuery<Result> {
  execute(placeholderValues?: Record<string, unknown>): Promise<Result>;
}

interface QueryBuilder<Result> {
  prepare(statementName: string): CompiledQuery<Result>;
}

/**
 * Memoizes the SQL text and parameters that `buildQuery` produces; results are never cached.
 * Use it on hot paths, where Drizzle would compile the same visibility predicate on every request.
 * The key is the JSON of `args`, so `buildQuery` must depend on nothing else. A compiled query is
 * bound to its executor, so a transaction's queries are not cached.
 */
export function memoizeQuery<Args extends unknown[], Result>(
  buildQuery: (executor: QueryExecutor, ...args: Args) => QueryBuilder<Result>,
): (executor: QueryExecutor, ...args: Args) => CompiledQuery<Result> {
  const caches = new WeakMap<Database, LRUCache<string, CompiledQuery<Result>>>();
  return (executor, ...args) => {
    const compileQuery = (): CompiledQuery<Result> =>
      buildQuery(executor, ...args).prepare(UNNAMED_STATEMENT);
    const isDatabase = '$client' in executor;
    if (!isDatabase) return compileQuery();

    const cache = caches.get(executor) ?? new LRUCache({ max: MAX_CACHED_QUERY_COUNT });
    caches.set(executor, cache);
    const key = JSON.stringify(args);
    const query = cache.get(key) ?? compileQuery();
    cache.set(key, query);
    return query;
  };
}
