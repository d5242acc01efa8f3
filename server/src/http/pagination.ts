import type { ListQuery, ListResponse } from '@drawerful/contract';
import * as z from 'zod';
import { ApiError } from './apiError';

const offsetSchema = z.int().min(0);

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns the position that `cursor` encodes. Throws `invalid_request` if it is malformed. */
export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request');
  }
}

/** Builds a list page from the result of a keyset query that asked for `limit + 1` rows. */
export function buildKeysetPage<Row>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => unknown,
): ListResponse<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getPosition(lastItem)) : null };
}

/** Builds a list page from a short list that is already in memory. */
export function paginateArray<Item>(
  items: Item[],
  { cursor, limit }: ListQuery,
): ListResponse<Item> {
  const start = cursor ? decodeCursor(cursor, offsetSchema) : 0;
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? encodeCursor(end) : null,
  };
}
