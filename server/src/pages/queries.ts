import type { Page, Rotation } from '@drawerful/contract';
import { and, count, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { filePages, files, pages, uploads, type FileRow, type UploadRow } from './tables';

/** The file page behind a document's page, and the rotation that the document applies to it. */
export interface PageSource {
  file: FileRow;
  filePageIndex: number;
  rotation: Rotation;
}

export interface ExportSource extends PageSource {
  encryptedWordLayout: Buffer | null;
}

export const FILE_PAGE_JOIN = and(
  eq(filePages.fileId, pages.fileId),
  eq(filePages.index, pages.filePageIndex),
);

export function buildCurrentPageFilter(documentId: string | Placeholder): SQL | undefined {
  return and(eq(pages.documentId, documentId), isNull(pages.removedAt));
}

const getCurrentPagesQuery = memoizePreparedQuery((executor) =>
  executor
    .select({
      index: pages.index,
      rotation: pages.rotation,
      width: filePages.width,
      height: filePages.height,
      bytes: files.byteCount,
      sha256: files.sha256,
    })
    .from(pages)
    .innerJoin(files, eq(files.id, pages.fileId))
    .innerJoin(filePages, FILE_PAGE_JOIN)
    .where(buildCurrentPageFilter(sql.placeholder('documentId')))
    .orderBy(pages.position),
);

/** Returns the pages that have not been removed, in position order. */
export async function listCurrentPages(
  executor: QueryExecutor,
  documentId: string,
): Promise<Page[]> {
  const rows = await getCurrentPagesQuery(executor).execute({ documentId });

  return rows.map((page) =>
    page.rotation % 180 === 0 ? page : { ...page, width: page.height, height: page.width },
  );
}

/** Returns the sources of the current pages that match `filter`, in position order. */
export async function listPageSources(
  executor: QueryExecutor,
  documentId: string,
  filter?: SQL,
): Promise<PageSource[]> {
  return executor
    .select({ file: files, filePageIndex: pages.filePageIndex, rotation: pages.rotation })
    .from(pages)
    .innerJoin(files, eq(files.id, pages.fileId))
    .where(and(buildCurrentPageFilter(documentId), filter))
    .orderBy(pages.position);
}

/** Returns the current pages' sources with their recognized words, in position order. */
export async function listExportSources(
  executor: QueryExecutor,
  documentId: string,
): Promise<ExportSource[]> {
  return executor
    .select({
      file: files,
      filePageIndex: pages.filePageIndex,
      rotation: pages.rotation,
      encryptedWordLayout: filePages.encryptedWordLayout,
    })
    .from(pages)
    .innerJoin(files, eq(files.id, pages.fileId))
    .innerJoin(filePages, FILE_PAGE_JOIN)
    .where(buildCurrentPageFilter(documentId))
    .orderBy(pages.position);
}

const getFileQuery = memoizePreparedQuery((executor) =>
  executor
    .select()
    .from(files)
    .where(eq(files.id, sql.placeholder('fileId'))),
);

export async function loadFileRow(executor: QueryExecutor, fileId: string): Promise<FileRow> {
  const [file] = await getFileQuery(executor).execute({ fileId });
  if (!file) throw new Error(`No file exists with fileId=${fileId}`);
  return file;
}

const getUploadQuery = memoizePreparedQuery((executor) =>
  executor
    .select()
    .from(uploads)
    .where(
      and(
        eq(uploads.documentId, sql.placeholder('documentId')),
        eq(uploads.sha256, sql.placeholder('sha256')),
      ),
    ),
);

export async function findUpload(
  executor: QueryExecutor,
  documentId: string,
  sha256: string,
): Promise<UploadRow | undefined> {
  const [upload] = await getUploadQuery(executor).execute({ documentId, sha256 });
  return upload;
}

const getUploadCountQuery = memoizePreparedQuery((executor) =>
  executor
    .select({ uploadCount: count() })
    .from(uploads)
    .where(
      and(
        eq(uploads.documentId, sql.placeholder('documentId')),
        eq(uploads.uploadedBy, sql.placeholder('uploadedBy')),
      ),
    ),
);

export async function countUploads(
  executor: QueryExecutor,
  documentId: string,
  uploadedBy: string,
): Promise<number> {
  const [row] = await getUploadCountQuery(executor).execute({ documentId, uploadedBy });
  return row?.uploadCount ?? 0;
}
