import {
  calendarDateSchema,
  type Deadline,
  type DeadlineQuery,
  type DeadlineReason,
  deadlineReasonSchema,
  type ListResponse,
} from '@drawerful/contract';
import { and, gte, lte, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { buildDocumentListFilter } from '../access/visibility';
import type { Dependencies } from '../dependencies';
import { buildSummary, findSuggestedFolders } from '../documents/serializers';
import { type DocumentRow, documents } from '../documents/tables';
import { buildKeysetPage } from '../http/pagination';
import { DEADLINE_FIELDS } from './deadlineItems';

interface DeadlineRow extends Omit<Deadline, 'document'> {
  document: DocumentRow;
}

const positionSchema = z.tuple([calendarDateSchema, z.int(), deadlineReasonSchema]);

function getPosition({ date, document, reason }: DeadlineRow): z.infer<typeof positionSchema> {
  return [date, document.arrivalNumber, reason];
}

function compareDeadlines(left: DeadlineRow, right: DeadlineRow): number {
  return (
    left.date.localeCompare(right.date) ||
    left.document.arrivalNumber - right.document.arrivalNumber ||
    left.reason.localeCompare(right.reason)
  );
}

/** Reads `limit + 1` rows of one reason, in the order of that date's index. */
async function selectDeadlines(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  reason: DeadlineReason,
  { from, to, cursor, limit }: DeadlineQuery,
): Promise<DeadlineRow[]> {
  const dateColumn = documents[DEADLINE_FIELDS[reason]];
  const conditions = [
    buildDocumentListFilter(actor),
    ne(documents.status, 'uploading'),
    gte(dateColumn, from),
  ];
  if (to) conditions.push(lte(dateColumn, to));
  if (cursor) {
    const [lastDate, lastArrivalNumber, lastReason] = cursorCodec.decodeCursor(
      cursor,
      positionSchema,
    );
    conditions.push(sql`(${dateColumn}, ${documents.arrivalNumber}, ${reason}::text)
      > (${lastDate}, ${lastArrivalNumber}, ${lastReason})`);
  }
  const rows = await database
    .select({ date: sql<string>`${dateColumn}`, document: documents })
    .from(documents)
    .where(and(...conditions))
    .orderBy(dateColumn, documents.arrivalNumber)
    .limit(limit + 1);
  return rows.map((row) => ({ ...row, reason }));
}

/** Lists the due and expiry dates of visible documents, whoever their items are assigned to. */
export async function listDeadlines(
  dependencies: Dependencies,
  actor: Actor,
  query: DeadlineQuery,
): Promise<ListResponse<Deadline>> {
  const { database, cursorCodec } = dependencies;
  const rowsByReason = await Promise.all(
    deadlineReasonSchema.options.map((reason) =>
      selectDeadlines(dependencies, actor, reason, query),
    ),
  );
  const rows = rowsByReason.flat().sort(compareDeadlines);
  const { items, nextCursor } = buildKeysetPage(cursorCodec, rows, query.limit, getPosition);
  const documentRows = items.map((row) => row.document);
  const visibleFolders = await findSuggestedFolders(database, actor, documentRows);
  return {
    items: items.map((row) => ({ ...row, document: buildSummary(row.document, visibleFolders) })),
    nextCursor,
  };
}
