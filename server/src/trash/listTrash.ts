import {
  type ListQuery,
  type ListResponse,
  timestampSchema,
  type TrashItem,
} from '@drawerful/contract';
import { and, desc, eq, getTableColumns, isNotNull, ne, not, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { buildDocumentListFilter } from '../access/visibility';
import { accounts } from '../accounts/tables';
import { drawers, folders } from '../cabinet/tables';
import type { Dependencies } from '../dependencies';
import { buildSummary, findSuggestedFolders } from '../documents/serializers';
import { documents } from '../documents/tables';
import { buildKeysetPage } from '../http/pagination';
import { IS_MERGE_SOURCE } from '../pageTools/queries';

const positionSchema = z.tuple([timestampSchema, z.int()]);

function buildPositionFilter([deletedAt, arrivalNumber]: z.infer<typeof positionSchema>): SQL {
  return sql`(${documents.deletedAt}, ${documents.arrivalNumber}) < (${deletedAt}, ${arrivalNumber})`;
}

/** Lists the deleted documents visible to `actor`, except canceled uploads and merge sources. */
export async function listTrash(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  { cursor, limit }: ListQuery,
): Promise<ListResponse<TrashItem>> {
  const rows = await database
    .select({
      ...getTableColumns(documents),
      deletedByName: accounts.displayName,
      drawerName: drawers.name,
      folderName: folders.name,
    })
    .from(documents)
    .leftJoin(accounts, eq(accounts.id, documents.deletedBy))
    .leftJoin(folders, eq(folders.id, documents.folderId))
    .leftJoin(drawers, eq(drawers.id, folders.drawerId))
    .where(
      and(
        buildDocumentListFilter(actor, documents, { includeDeleted: true }),
        isNotNull(documents.deletedAt),
        ne(documents.status, 'uploading'),
        not(IS_MERGE_SOURCE),
        cursor ? buildPositionFilter(cursorCodec.decodeCursor(cursor, positionSchema)) : undefined,
      ),
    )
    .orderBy(desc(documents.deletedAt), desc(documents.arrivalNumber))
    .limit(limit + 1);

  const page = buildKeysetPage(cursorCodec, rows, limit, (row) => [
    row.deletedAt,
    row.arrivalNumber,
  ]);
  const suggestedFolders = await findSuggestedFolders(database, actor, page.items);
  const items = page.items.map(({ deletedByName, drawerName, folderName, ...document }) => ({
    ...buildSummary(document, suggestedFolders),
    deletedByName,
    drawerName,
    folderName,
  }));
  return { items, nextCursor: page.nextCursor };
}
