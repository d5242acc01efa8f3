import type { AuditEvent, ListQuery, ListResponse } from '@drawerful/contract';
import { and, desc, eq, lt } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { buildKeysetPage } from '../http/pagination';
import { serializeAuditEvents } from './serializers';
import { auditEvents } from './tables';

const eventIdSchema = z.int();

export async function listDocumentHistory(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  documentId: string,
  { cursor, limit }: ListQuery,
): Promise<ListResponse<AuditEvent>> {
  const document = await loadVisibleDocument(database, actor, documentId);
  const cursorFilter = cursor
    ? lt(auditEvents.id, cursorCodec.decodeCursor(cursor, eventIdSchema))
    : undefined;
  const rows = await database
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.documentId, document.id), cursorFilter))
    .orderBy(desc(auditEvents.id))
    .limit(limit + 1);

  const { items, nextCursor } = buildKeysetPage(cursorCodec, rows, limit, (row) => row.id);
  const namedRows = items.map((row) => ({ ...row, subjectName: document.name }));
  return { items: await serializeAuditEvents(database, actor, namedRows), nextCursor };
}
