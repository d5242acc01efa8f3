import {
  type AuditAction,
  type DocumentSummary,
  type ListResponse,
  MAX_RECENT_DOCUMENT_COUNT,
} from '@drawerful/contract';
import { and, desc, eq, getTableColumns, inArray, max, ne } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDocumentVisibility } from '../access/visibility';
import { auditEvents } from '../audit/tables';
import type { Dependencies } from '../dependencies';
import { serializeDocumentSummaries } from '../documents/serializers';
import { documents } from '../documents/tables';

const RECENT_ACTIONS: AuditAction[] = ['create', 'view'];
/** Bounds the index scan, however long the member's history is. */
const MAX_EVENT_COUNT = 200;

/** Lists the visible documents that `actor` last opened or added, latest first. */
export async function listRecentDocuments(
  { database }: Dependencies,
  actor: Actor,
): Promise<ListResponse<DocumentSummary>> {
  const recentEvents = database
    .select({ id: auditEvents.id, documentId: auditEvents.documentId })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.businessId, actor.businessId),
        eq(auditEvents.actorId, actor.id),
        inArray(auditEvents.action, RECENT_ACTIONS),
      ),
    )
    .orderBy(desc(auditEvents.at), desc(auditEvents.id))
    .limit(MAX_EVENT_COUNT)
    .as('recent_events');
  const rows = await database
    .select(getTableColumns(documents))
    .from(recentEvents)
    .innerJoin(documents, eq(documents.id, recentEvents.documentId))
    .where(and(buildDocumentVisibility(actor), ne(documents.status, 'uploading')))
    .groupBy(documents.id)
    .orderBy(desc(max(recentEvents.id)))
    .limit(MAX_RECENT_DOCUMENT_COUNT);
  return { items: await serializeDocumentSummaries(database, actor, rows), nextCursor: null };
}
