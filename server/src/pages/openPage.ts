import type { PageImageSize } from '@drawerful/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import { auditEvents } from '../audit/tables';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { listPageSources, type PageSource } from './queries';
import { pages } from './tables';

const VIEW_WINDOW_MS = 5 * 60_000;

async function hasRecentView(
  executor: QueryExecutor,
  actor: Actor,
  documentId: string,
  now: Date,
): Promise<boolean> {
  const viewCount = await executor.$count(
    auditEvents,
    and(
      eq(auditEvents.action, 'view'),
      eq(auditEvents.documentId, documentId),
      eq(auditEvents.actorId, actor.id),
      gt(auditEvents.at, new Date(now.getTime() - VIEW_WINDOW_MS)),
    ),
  );
  return viewCount > 0;
}

async function recordViewUnlessRecent(
  { database, clock }: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<void> {
  const now = clock.now();
  if (await hasRecentView(database, actor, documentId, now)) return;

  // A viewer fetches several pages at once. The row lock lets only the first write the event.
  await database.transaction(async (transaction) => {
    await loadVisibleDocument(transaction, actor, documentId, { forUpdate: true });
    if (await hasRecentView(transaction, actor, documentId, now)) return;
    await recordAuditEvent(transaction, {
      actor,
      action: 'view',
      subjectType: 'document',
      subjectId: documentId,
      at: now,
    });
  });
}

/** Authorizes and audits a request for a page's image, and returns the page's source. */
export async function openPage(
  dependencies: Dependencies,
  actor: Actor,
  input: { documentId: string; index: number; size: PageImageSize },
): Promise<PageSource> {
  const { database } = dependencies;
  const document = await loadVisibleDocument(database, actor, input.documentId);
  const [source] = await listPageSources(database, document.id, eq(pages.index, input.index));
  if (!source) throw new ApiError('page_not_found');
  if (input.size !== 'thumb') await recordViewUnlessRecent(dependencies, actor, document.id);
  return source;
}
