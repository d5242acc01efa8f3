import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import type { Actor } from './actor';
import { buildDocumentVisibility } from './visibility';

const getUploadTargetQuery = memoizePreparedQuery((executor, actor: Actor, forUpdate: boolean) => {
  const isOwnFailedUpload = and(eq(documents.status, 'failed'), eq(documents.createdBy, actor.id));
  const status = sql`(case when ${isOwnFailedUpload} then 'uploading' else ${documents.status} end)`;
  const isAllowed = buildDocumentVisibility(actor, { ...getTableColumns(documents), status });
  const query = executor
    .select()
    .from(documents)
    .where(and(eq(documents.id, sql.placeholder('id')), isAllowed));
  return forUpdate ? query.for('no key update') : query;
});

/**
 * Returns the document if `actor` may add files to it. Their own "failed" document counts as
 * "uploading", so a creator without sensitive access can finish it without being able to read it.
 */
export async function findUploadTarget(
  executor: QueryExecutor,
  actor: Actor,
  id: string,
  { forUpdate = false }: { forUpdate?: boolean } = {},
): Promise<DocumentRow | undefined> {
  const [document] = await getUploadTargetQuery(executor, actor, forUpdate).execute({ id });
  return document;
}
