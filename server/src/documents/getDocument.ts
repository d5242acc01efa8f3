import type { DocumentDetail } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';
import { listCurrentPages } from '../pages/queries';
import { serializeDocumentDetail } from './serializers';
import type { DocumentRow } from './tables';

/** Adds its pages to a document that the caller has already authorized. */
export async function loadDocumentDetail(
  executor: QueryExecutor,
  actor: Actor,
  document: DocumentRow,
): Promise<DocumentDetail> {
  const pages = await listCurrentPages(executor, document.id);
  return serializeDocumentDetail(executor, actor, document, pages);
}

/** Returns a visible document, after its "view" event is committed. */
export async function getDocument(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
): Promise<DocumentDetail> {
  const document = await loadVisibleDocument(database, actor, id);
  await recordAuditEvent(database, {
    actor,
    action: 'view',
    subjectType: 'document',
    subjectId: id,
    at: clock.now(),
  });
  return loadDocumentDetail(database, actor, document);
}

/** Returns a visible document without a "view" event. The result holds no page content. */
export async function getDocumentMetadata(
  { database }: Dependencies,
  actor: Actor,
  id: string,
): Promise<DocumentDetail> {
  return loadDocumentDetail(database, actor, await loadVisibleDocument(database, actor, id));
}
