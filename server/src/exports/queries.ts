import type { ExportFilter, ExportSummary } from '@drawerful/contract';
import { and, count, eq, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDocumentListFilter, buildDocumentVisibility } from '../access/visibility';
import { accounts } from '../accounts/tables';
import { drawers, folders } from '../cabinet/tables';
import { memoizeQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';

export interface Container {
  id: string;
  name: string;
}

/** `drawer` and `folder` are null for a Filing Basket entry. */
export interface LocatedDocument {
  document: DocumentRow;
  drawer: Container | null;
  folder: Container | null;
  creatorName: string;
}

function buildExportCondition(actor: Actor, filter: ExportFilter): SQL | undefined {
  const { drawerId, folderId, documentIds, from, to } = filter;
  const drawerFolderIds = sql`(select ${folders.id} from ${folders}
    where ${folders.drawerId} = ${drawerId})`;
  return and(
    buildDocumentListFilter(actor),
    drawerId ? inArray(documents.folderId, drawerFolderIds) : undefined,
    folderId ? eq(documents.folderId, folderId) : undefined,
    documentIds ? inArray(documents.id, documentIds) : undefined,
    from ? gte(documents.paperDate, from) : undefined,
    to ? lte(documents.paperDate, to) : undefined,
  );
}

export async function countMatchingDocuments(
  executor: QueryExecutor,
  actor: Actor,
  filter: ExportFilter,
): Promise<Omit<ExportSummary, 'fileName'>> {
  const [counts] = await executor
    .select({
      documentCount: count(),
      pageCount: sql`coalesce(sum(${documents.pageCount}), 0)`.mapWith(Number),
      sensitiveCount: sql`count(*) filter (where ${documents.sensitive})`.mapWith(Number),
    })
    .from(documents)
    .where(buildExportCondition(actor, filter));
  if (!counts) throw new Error('The aggregate query returned no row');
  return counts;
}

/** Returns the ids of the visible documents that match `filter`, oldest first. */
export async function listMatchingDocumentIds(
  executor: QueryExecutor,
  actor: Actor,
  filter: ExportFilter,
): Promise<string[]> {
  const rows = await executor
    .select({ id: documents.id })
    .from(documents)
    .where(buildExportCondition(actor, filter))
    .orderBy(documents.paperDate, documents.arrivalNumber);
  return rows.map(({ id }) => id);
}

const getLocatedDocumentQuery = memoizeQuery((executor, actor: Actor) =>
  executor
    .select({
      document: documents,
      drawer: { id: drawers.id, name: drawers.name },
      folder: { id: folders.id, name: folders.name },
      creatorName: accounts.displayName,
    })
    .from(documents)
    .innerJoin(accounts, eq(accounts.id, documents.createdBy))
    .leftJoin(folders, eq(folders.id, documents.folderId))
    .leftJoin(drawers, eq(drawers.id, folders.drawerId))
    .where(and(eq(documents.id, sql.placeholder('documentId')), buildDocumentVisibility(actor))),
);

/** Returns undefined if `actor` may not see the document. */
export async function findLocatedDocument(
  executor: QueryExecutor,
  actor: Actor,
  documentId: string,
): Promise<LocatedDocument | undefined> {
  const [row] = await getLocatedDocumentQuery(executor, actor).execute({ documentId });
  return row;
}
