import { findPageEditError, type PageLayout } from '@drawerful/contract';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import type { DocumentRow } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { loadPreview } from '../pages/previews';
import { FILE_PAGE_JOIN } from '../pages/queries';
import { filePages, files, pages } from '../pages/tables';
import { buildEditablePageFilter } from './queries';

export function assertPagesEditable(document: DocumentRow): void {
  const message = findPageEditError(document);
  if (message) throw new ApiError('pages_not_editable', { message });
}

export async function getPageLayout(
  { database }: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<PageLayout> {
  const document = await loadVisibleDocument(database, actor, documentId);
  assertPagesEditable(document);
  const { index, rotation, removedAt } = pages;
  const rows = await database
    .select({
      page: { index, rotation, width: filePages.width, height: filePages.height },
      removedAt,
    })
    .from(pages)
    .innerJoin(filePages, FILE_PAGE_JOIN)
    .where(buildEditablePageFilter(actor, documentId))
    .orderBy(pages.position, pages.index);
  return {
    name: document.name,
    pages: rows.filter((row) => row.removedAt === null).map((row) => row.page),
    removedPages: rows.filter((row) => row.removedAt !== null).map((row) => row.page),
  };
}

export async function loadLayoutThumbnail(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
  index: number,
): Promise<Uint8Array> {
  const { database } = dependencies;
  await loadVisibleDocument(database, actor, documentId);
  const [source] = await database
    .select({ file: files, filePageIndex: pages.filePageIndex })
    .from(pages)
    .innerJoin(files, eq(files.id, pages.fileId))
    .where(and(buildEditablePageFilter(actor, documentId), eq(pages.index, index)));
  if (!source) throw new ApiError('page_not_found');
  return loadPreview(dependencies, { ...source, rotation: 0 }, 'thumb');
}
