import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { findTransactionClient } from './client';
import type { QueryExecutor } from './types';

const MAX_CACHED_QUERY_COUNT = 200;
const UNNAMED_STATEMENT = '';

interface CompiledQuery<Result> {
  execute(placeholderValues?: Record<string, unknown>): Promise<Result>;
}

export interface QueryBuilder<Result> {
  prepare(statementName: string): CompiledQuery<Result>;
  toSQL(): { sql: string };
}

type QueryFunction<Args extends unknown[], Query> = (
  executor: QueryExecutor,
  ...args: Args
) => Query;

function cacheCompiledQueries<Args extends unknown[], Result>(
  compileQuery: QueryFunction<Args, CompiledQuery<Result>>,
): QueryFunction<Args, CompiledQuery<Result>> {
  const caches = new WeakMap<object, LRUCache<string, CompiledQuery<Result>>>();
  return (executor, ...args) => {
    // A compiled query is bound to the pool, or to the connection of the transaction that built it.
    const cacheOwner = findTransactionClient(executor) ?? executor;
    const cache = caches.get(cacheOwner) ?? new LRUCache({ max: MAX_CACHED_QUERY_COUNT });
    caches.set(cacheOwner, cache);
    const key = JSON.stringify(args);
    const query = cache.get(key) ?? compileQuery(executor, ...args);
    cache.set(key, query);
    return query;
  };
}

/**
 * Memoizes the SQL text and parameters that `buildQuery` produces; results are never cached.
 * Use it on hot paths, where Drizzle would compile the same visibility predicate on every request.
 * The key is the JSON of `args`, so `buildQuery` must depend on nothing else. PostgreSQL plans each
 * execution with that execution's values.
 */
export function memoizeQuery<Args extends unknown[], Result>(
  buildQuery: QueryFunction<Args, QueryBuilder<Result>>,
): QueryFunction<Args, CompiledQuery<Result>> {
  return cacheCompiledQueries((executor, ...args) =>
    buildQuery(executor, ...args).prepare(UNNAMED_STATEMENT),
  );
}

/**
 * Like `memoizeQuery`, but each connection also keeps the statement and its plan. Use it where one
 * plan suits every value, such as a lookup by key, and `args` produce only a few distinct SQL texts.
 */
export function memoizePreparedQuery<Args extends unknown[], Result>(
  buildQuery: QueryFunction<Args, QueryBuilder<Result>>,
): QueryFunction<Args, CompiledQuery<Result>> {
  return cacheCompiledQueries((executor, ...args) => {
    const builder = buildQuery(executor, ...args);
    return builder.prepare(createHash('sha256').update(builder.toSQL().sql).digest('base64url'));
  });
}
