import type { ListQuery, ListResponse } from '@drawerful/contract';
import * as z from 'zod';
import { decodeCursor, encodeCursor } from './cursor';

const offsetSchema = z.int().min(0);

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
