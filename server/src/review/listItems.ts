import {
  calendarDateSchema,
  type DocumentReviewItemQuery,
  getLocalDate,
  type ListQuery,
  type ListResponse,
  type ReviewItem,
  type ReviewItemQuery,
  type TeamReviewItemQuery,
} from '@drawerful/contract';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { findSuggestedFolders } from '../documents/serializers';
import { documents } from '../documents/tables';
import { buildKeysetPage } from '../http/pagination';
import { buildItemVisibility, buildOpenItemVisibility, buildReviewBasketFilter } from './queries';
import { buildReviewItem, type ItemWithDocument } from './serializers';
import { reviewItems } from './tables';

const positionSchema = z.tuple([calendarDateSchema, z.int()]);
type Position = z.infer<typeof positionSchema>;

function getPosition({ item }: ItemWithDocument): Position {
  return [item.date, item.sequenceNumber];
}

function buildPositionFilter([date, sequenceNumber]: Position): SQL {
  return sql`(${reviewItems.date}, ${reviewItems.sequenceNumber}) > (${date}, ${sequenceNumber})`;
}

/** `filter` must include the visibility predicate. Overdue items sort first. */
async function listItems(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  filter: SQL | undefined,
  { cursor, limit }: ListQuery,
): Promise<ListResponse<ReviewItem>> {
  const position = cursor ? cursorCodec.decodeCursor(cursor, positionSchema) : undefined;
  const rows = await database
    .select({ item: reviewItems, document: documents })
    .from(reviewItems)
    .innerJoin(documents, eq(documents.id, reviewItems.documentId))
    .where(and(filter, position && buildPositionFilter(position)))
    .orderBy(reviewItems.date, reviewItems.sequenceNumber)
    .limit(limit + 1);

  const { items, nextCursor } = buildKeysetPage(cursorCodec, rows, limit, getPosition);
  const documentRows = items.map((row) => row.document);
  const visibleFolders = await findSuggestedFolders(database, actor, documentRows);
  return { items: items.map((row) => buildReviewItem(row, visibleFolders)), nextCursor };
}

export function listReviewItems(
  dependencies: Dependencies,
  actor: Actor,
  query: ReviewItemQuery,
): Promise<ListResponse<ReviewItem>> {
  const today = getLocalDate(dependencies.clock.now(), actor.timeZone);
  const itemFilter = query.upcoming
    ? and(
        buildOpenItemVisibility(actor),
        eq(reviewItems.assigneeId, actor.id),
        gt(reviewItems.remindOn, today),
      )
    : buildReviewBasketFilter(actor, today);
  const reasonFilter = query.reason && eq(reviewItems.reason, query.reason);
  return listItems(dependencies, actor, and(itemFilter, reasonFilter), query);
}

export function listTeamReviewItems(
  dependencies: Dependencies,
  actor: Actor,
  query: TeamReviewItemQuery,
): Promise<ListResponse<ReviewItem>> {
  const assigneeFilter = query.assigneeId
    ? eq(reviewItems.assigneeId, query.assigneeId)
    : undefined;
  return listItems(dependencies, actor, and(buildOpenItemVisibility(actor), assigneeFilter), query);
}

export async function listDocumentReviewItems(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
  query: DocumentReviewItemQuery,
): Promise<ListResponse<ReviewItem>> {
  await loadVisibleDocument(dependencies.database, actor, documentId);
  const filter = and(
    buildItemVisibility(actor),
    eq(reviewItems.documentId, documentId),
    eq(reviewItems.status, query.status),
  );
  return listItems(dependencies, actor, filter, query);
}
