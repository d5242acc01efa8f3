import { and, eq, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import type { QueryExecutor } from '../db/types';
import { documents } from '../documents/tables';
import { pages } from '../pages/tables';

export type PageRow = typeof pages.$inferSelect;

/** Only a merge takes every page from a document. Such a document cannot be restored. */
export const IS_MERGE_SOURCE = sql`(${documents.pageCount} = 0 and ${documents.nextPageIndex} > 0)`;

/** Matches the current and removed pages, but not those transferred to another document. */
export function buildRetainedPageFilter(documentId: string): SQL | undefined {
  return and(
    eq(pages.documentId, documentId),
    or(isNull(pages.removedAt), isNotNull(pages.removedBy)),
  );
}

/**
 * Matches the current pages and those that `actor` may restore. A page is often removed because it
 * is private, so only its remover and the owners may.
 */
export function buildEditablePageFilter(actor: Actor, documentId: string): SQL | undefined {
  if (isOwner(actor)) return buildRetainedPageFilter(documentId);
  return and(
    eq(pages.documentId, documentId),
    or(isNull(pages.removedAt), eq(pages.removedBy, actor.id)),
  );
}

/** Returns the rows that match `filter`, in position order. */
export function listPageRows(executor: QueryExecutor, filter: SQL | undefined): Promise<PageRow[]> {
  return executor.select().from(pages).where(filter).orderBy(pages.position, pages.index);
}
