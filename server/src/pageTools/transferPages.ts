import { and, eq, inArray } from 'drizzle-orm';
import { pages } from '../pages/tables';
import type { EditContext } from './context';
import type { PageRow } from './queries';

interface PageTransfer {
  sourceId: string;
  /** Rows of `sourceId`, in their order in the target. */
  pageRows: PageRow[];
  targetId: string;
  /** The target's first unused index. */
  startIndex: number;
}

/**
 * Gives the target new rows for the same file pages, and makes the source's rows unrestorable. A
 * file page thus belongs to one document at a time, so a document that has all of a file's pages,
 * and is served as the original, shares none with another.
 */
export async function transferPages(
  { transaction, now }: EditContext,
  { sourceId, pageRows, targetId, startIndex }: PageTransfer,
): Promise<void> {
  await transaction.insert(pages).values(
    pageRows.map((page, offset) => ({
      ...page,
      documentId: targetId,
      index: startIndex + offset,
      position: startIndex + offset,
      createdAt: now,
    })),
  );
  const sourceIndexes = pageRows.map((page) => page.index);
  await transaction
    .update(pages)
    .set({ removedAt: now, removedBy: null })
    .where(and(eq(pages.documentId, sourceId), inArray(pages.index, sourceIndexes)));
}
