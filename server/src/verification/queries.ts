import { eq, gt } from 'drizzle-orm';
import { businesses, drawers, folders } from '../cabinet/tables';
import type { Database } from '../db/types';
import { documents } from '../documents/tables';
import type { PageSource } from '../pages/queries';
import { files, pages, type FileRow } from '../pages/tables';

const BATCH_SIZE = 1_000;

export interface AffectedDocument {
  id: string;
  name: string;
  businessName: string;
  drawerName: string | null;
  folderName: string | null;
}

/** Yields every original, including those of deleted documents and removed pages. */
export async function* iterateFiles(database: Database): AsyncGenerator<FileRow> {
  let lastId: string | undefined;
  do {
    const batch = await database
      .select()
      .from(files)
      .where(lastId ? gt(files.id, lastId) : undefined)
      .orderBy(files.id)
      .limit(BATCH_SIZE);
    yield* batch;
    lastId = batch.at(-1)?.id;
  } while (lastId);
}

export async function listFilePageSources(
  database: Database,
  file: FileRow,
): Promise<PageSource[]> {
  const rows = await database
    .selectDistinct({ filePageIndex: pages.filePageIndex, rotation: pages.rotation })
    .from(pages)
    .where(eq(pages.fileId, file.id));
  return rows.map((row) => ({ file, ...row }));
}

/** Applies no visibility predicate: the caller is the operator, who holds `ENCRYPTION_KEY`. */
export function listAffectedDocuments(
  database: Database,
  fileId: string,
): Promise<AffectedDocument[]> {
  return database
    .selectDistinct({
      id: documents.id,
      name: documents.name,
      businessName: businesses.name,
      drawerName: drawers.name,
      folderName: folders.name,
    })
    .from(pages)
    .innerJoin(documents, eq(documents.id, pages.documentId))
    .innerJoin(businesses, eq(businesses.id, documents.businessId))
    .leftJoin(folders, eq(folders.id, documents.folderId))
    .leftJoin(drawers, eq(drawers.id, folders.drawerId))
    .where(eq(pages.fileId, fileId))
    .orderBy(documents.name);
}
