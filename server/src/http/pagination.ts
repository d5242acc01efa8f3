import type { ListQuery, ListResponse } from '@drawerful/contract';
import * as z from 'zod';
import { createInvalidCursorError, type CursorCodec } from './cursor';

const offsetSchema = z.coerce.number().int().min(0).default(0);

/** Builds a list page from the result of a keyset query that asked for `limit + 1` rows. */
export function buildKeysetPage<Row>(
  cursorCodec: CursorCodec,
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => unknown,
): ListResponse<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return {
    items,
    nextCursor: hasNextPage ? cursorCodec.encodeCursor(getPosition(lastItem)) : null,
  };
}

/** Builds a list page from a short list of visible items. Its cursor is a plain offset. */
export function paginateArray<Item>(
  items: Item[],
  { cursor, limit }: ListQuery,
): ListResponse<Item> {
  const { data: start } = offsetSchema.safeParse(cursor);
  if (start === undefined) throw createInvalidCursorError();
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}
