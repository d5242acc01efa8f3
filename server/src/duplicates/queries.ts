import type { Duplicate, HashLookupBody } from '@drawerful/contract';
import { and, eq, inArray, isNull, ne, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { buildDocumentVisibility } from '../access/visibility';
import type { Dependencies } from '../dependencies';
import { documents } from '../documents/tables';
import { files, pages } from '../pages/tables';

/** Joins a file to its first page in each document that currently holds all of its pages. */
function buildWholeFileJoin(): SQL {
  return sql`${pages.fileId} = ${files.id}
    and ${pages.filePageIndex} = 0
    and ${pages.removedAt} is null
    and ${files.pageCount} = (
      select count(distinct sibling.file_page_index) from ${pages} sibling
      where sibling.document_id = ${pages.documentId}
        and sibling.file_id = ${files.id}
        and sibling.removed_at is null
    )`;
}

/** Returns the visible document with the oldest copy of any file of the document `id`. */
export async function getDuplicate(
  { database }: Dependencies,
  actor: Actor,
  id: string,
): Promise<{ duplicate: Duplicate | null }> {
  await loadVisibleDocument(database, actor, id);
  const ownHashes = database
    .select({ sha256: files.sha256 })
    .from(files)
    .innerJoin(pages, buildWholeFileJoin())
    .where(eq(pages.documentId, id));
  const [duplicate = null] = await database
    .select({ id: documents.id, name: documents.name, folderId: documents.folderId })
    .from(files)
    .innerJoin(pages, buildWholeFileJoin())
    .innerJoin(documents, eq(documents.id, pages.documentId))
    .where(
      and(
        eq(files.businessId, actor.businessId),
        inArray(files.sha256, ownHashes),
        ne(documents.id, id),
        buildDocumentVisibility(actor),
      ),
    )
    .orderBy(files.createdAt)
    .limit(1);
  return { duplicate };
}

/** A hidden or unknown `folderId` matches nothing. */
export async function lookUpHashes(
  { database }: Dependencies,
  actor: Actor,
  { folderId, hashes }: HashLookupBody,
): Promise<{ hashes: string[] }> {
  const rows = await database
    .selectDistinct({ sha256: files.sha256 })
    .from(files)
    .innerJoin(pages, buildWholeFileJoin())
    .innerJoin(documents, eq(documents.id, pages.documentId))
    .where(
      and(
        eq(files.businessId, actor.businessId),
        inArray(files.sha256, hashes),
        folderId === null ? isNull(documents.folderId) : eq(documents.folderId, folderId),
        buildDocumentVisibility(actor),
      ),
    )
    .orderBy(files.sha256);
  return { hashes: rows.map(({ sha256 }) => sha256) };
}
