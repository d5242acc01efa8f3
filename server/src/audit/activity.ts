import { tz } from '@date-fns/tz';
import {
  type ActivityQuery,
  type AuditEvent,
  type ListResponse,
  timestampSchema,
} from '@drawerful/contract';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import {
  buildDocumentVisibility,
  buildDrawerVisibility,
  buildFolderVisibility,
} from '../access/visibility';
import { drawers, folders } from '../cabinet/tables';
import type { Dependencies } from '../dependencies';
import { documents } from '../documents/tables';
import { buildKeysetPage } from '../http/pagination';
import { serializeAuditEvents } from './serializers';
import { auditEvents } from './tables';

/** The subjects that no lock can hide from an owner. */
const ALWAYS_VISIBLE_SUBJECT_TYPES: AuditEvent['subjectType'][] = ['business', 'member', 'invite'];
const INCLUDE_DELETED = { includeDeleted: true };

const positionSchema = z.tuple([timestampSchema, z.int()]);

function buildPositionFilter([at, id]: z.infer<typeof positionSchema>): SQL {
  return sql`(${auditEvents.at}, ${auditEvents.id}) < (${at}, ${id})`;
}

/** Binds epoch seconds, because PostgreSQL rejects JavaScript's ISO format for years above 9999. */
function buildTimestamp(instant: Date): SQL {
  return sql`to_timestamp(${instant.getTime() / 1000})`;
}

function buildQueryFilter(
  { actorId, actions, from, to }: ActivityQuery,
  timeZone: string,
): SQL | undefined {
  const inTimeZone = { in: tz(timeZone) };
  return and(
    actorId ? eq(auditEvents.actorId, actorId) : undefined,
    actions ? inArray(auditEvents.action, actions) : undefined,
    from ? gte(auditEvents.at, buildTimestamp(parseISO(from, inTimeZone))) : undefined,
    to ? lte(auditEvents.at, buildTimestamp(endOfDay(parseISO(to, inTimeZone)))) : undefined,
  );
}

/** Lists the events whose subject `actor` may see, or could see if it were restored. */
export async function listActivity(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  query: ActivityQuery,
): Promise<ListResponse<AuditEvent>> {
  const { cursor, limit } = query;
  const isVisibleDocument = buildDocumentVisibility(actor, documents, INCLUDE_DELETED);
  const isVisibleFolder = buildFolderVisibility(actor, INCLUDE_DELETED);
  const isVisibleDrawer = buildDrawerVisibility(actor, INCLUDE_DELETED);
  // A hidden subject matches no join, so its name is null.
  const subjectName = sql<
    string | null
  >`coalesce(${documents.name}, ${folders.name}, ${drawers.name})`;

  const rows = await database
    .select({ ...getTableColumns(auditEvents), subjectName })
    .from(auditEvents)
    .leftJoin(documents, and(eq(documents.id, auditEvents.documentId), isVisibleDocument))
    .leftJoin(
      folders,
      and(
        eq(auditEvents.subjectType, 'folder'),
        eq(folders.id, auditEvents.subjectId),
        isVisibleFolder,
      ),
    )
    .leftJoin(
      drawers,
      and(
        eq(auditEvents.subjectType, 'drawer'),
        eq(drawers.id, auditEvents.subjectId),
        isVisibleDrawer,
      ),
    )
    .where(
      and(
        eq(auditEvents.businessId, actor.businessId),
        or(isNotNull(subjectName), inArray(auditEvents.subjectType, ALWAYS_VISIBLE_SUBJECT_TYPES)),
        buildQueryFilter(query, actor.timeZone),
        cursor ? buildPositionFilter(cursorCodec.decodeCursor(cursor, positionSchema)) : undefined,
      ),
    )
    .orderBy(desc(auditEvents.at), desc(auditEvents.id))
    .limit(limit + 1);

  const { items, nextCursor } = buildKeysetPage(cursorCodec, rows, limit, (row) => [
    row.at,
    row.id,
  ]);
  return { items: await serializeAuditEvents(database, actor, items), nextCursor };
}
