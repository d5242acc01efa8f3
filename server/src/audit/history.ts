import type { AuditEvent, ListQuery, ListResponse } from '@drawerful/contract';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { accounts } from '../accounts/tables';
import type { Dependencies } from '../dependencies';
import { decodeCursor } from '../http/cursor';
import { buildKeysetPage } from '../http/pagination';
import { serializeAuditEvents } from './serializers';
import { auditEvents } from './tables';

const eventIdSchema = z.int();

export async function listDocumentHistory(
  { database }: Dependencies,
  actor: Actor,
  documentId: string,
  { cursor, limit }: ListQuery,
): Promise<ListResponse<AuditEvent>> {
  const document = await loadVisibleDocument(database, actor, documentId);
  const cursorFilter = cursor ? lt(auditEvents.id, decodeCursor(cursor, eventIdSchema)) : undefined;
  const rows = await database
    .select({ ...getTableColumns(auditEvents), actorName: accounts.displayName })
    .from(auditEvents)
    .leftJoin(accounts, eq(accounts.id, auditEvents.actorId))
    .where(and(eq(auditEvents.documentId, document.id), cursorFilter))
    .orderBy(desc(auditEvents.id))
    .limit(limit + 1);

  const { items, nextCursor } = buildKeysetPage(rows, limit, (row) => row.id);
  const namedRows = items.map((row) => ({ ...row, subjectName: document.name }));
  return { items: await serializeAuditEvents(database, actor, namedRows), nextCursor };
}
