import {
  calendarDateSchema,
  type DocumentListQuery,
  type DocumentSummary,
  type ListResponse,
} from '@drawerful/contract';
import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { loadVisibleFolder } from '../access/loaders';
import { buildDocumentVisibility } from '../access/visibility';
import type { Dependencies } from '../dependencies';
import { buildKeysetPage } from '../http/pagination';
import { serializeDocumentSummaries } from './serializers';
import { type DocumentRow, documents } from './tables';
import { buildTypeFilters } from './typeFilters';

const positionSchema = z.tuple([calendarDateSchema, z.int()]);

function getPosition(row: DocumentRow): z.infer<typeof positionSchema> {
  return [row.paperDate, row.arrivalNumber];
}

function buildPositionFilter([paperDate, arrivalNumber]: z.infer<typeof positionSchema>): SQL {
  return sql`(${documents.paperDate}, ${documents.arrivalNumber}) < (${paperDate}, ${arrivalNumber})`;
}

/** Lists the visible documents in `folderId` (null: the Filing Basket), newest first. */
export async function listDocuments(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  folderId: string | null,
  { cursor, limit, type }: DocumentListQuery,
): Promise<ListResponse<DocumentSummary>> {
  if (folderId !== null) await loadVisibleFolder(database, actor, folderId);
  const rows = await database
    .select()
    .from(documents)
    .where(
      and(
        buildDocumentVisibility(actor),
        folderId === null ? isNull(documents.folderId) : eq(documents.folderId, folderId),
        buildTypeFilters(documents)[type],
        cursor ? buildPositionFilter(cursorCodec.decodeCursor(cursor, positionSchema)) : undefined,
      ),
    )
    // `folderId` is constant, but the planner does not infer that from IS NULL and would add a sort.
    .orderBy(desc(documents.folderId), desc(documents.paperDate), desc(documents.arrivalNumber))
    .limit(limit + 1);

  const { items, nextCursor } = buildKeysetPage(cursorCodec, rows, limit, getPosition);
  return { items: await serializeDocumentSummaries(database, actor, items), nextCursor };
}
