import { eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { drawers, folders } from '../cabinet/tables';
import { documents } from '../documents/tables';
import type { Actor } from './actor';
import {
  buildDocumentConditions,
  buildDrawerConditions,
  buildFolderConditions,
  type DocumentVisibilityColumns,
} from './conditions';

export interface VisibilityOptions {
  /** Also matches deleted items, and items in deleted folders and drawers. */
  includeDeleted?: boolean;
}

/** Drizzle's `and`, without `undefined` in its type: a missing predicate would match every row. */
function joinConditions(conditions: SQL[]): SQL {
  return sql`(${sql.join(conditions, sql` and `)})`;
}

function buildDeletionFilter(deletedAt: SQLWrapper, { includeDeleted }: VisibilityOptions): SQL {
  return includeDeleted ? sql`true` : isNull(deletedAt);
}

/** Returns the predicate for the rows of `drawers` that `actor` may see. */
export function buildDrawerVisibility(actor: Actor, options: VisibilityOptions = {}): SQL {
  return joinConditions([
    eq(drawers.businessId, actor.businessId),
    buildDeletionFilter(drawers.deletedAt, options),
    ...Object.values(buildDrawerConditions(actor)),
  ]);
}

/** Returns the predicate for the rows of `folders` that `actor` may see. It needs no join. */
export function buildFolderVisibility(actor: Actor, options: VisibilityOptions = {}): SQL {
  const visibleDrawerIds = sql`select ${drawers.id} from ${drawers}
    where ${buildDrawerVisibility(actor, options)}`;
  return joinConditions([
    sql`${folders.drawerId} in (${visibleDrawerIds})`,
    buildDeletionFilter(folders.deletedAt, options),
    ...Object.values(buildFolderConditions(actor)),
  ]);
}

/**
 * Returns the predicate for the documents that `actor` may see, for a query that reads a range of an
 * index on the business. It needs no join. Pass `columns` to apply it to another relation that has
 * the visibility columns, such as the count roll-up.
 */
export function buildDocumentListFilter(
  actor: Actor,
  columns: DocumentVisibilityColumns = documents,
  options: VisibilityOptions = {},
): SQL {
  const visibleFolderIds = sql`select ${folders.id} from ${folders}
    where ${buildFolderVisibility(actor, options)}`;
  return joinConditions([
    eq(columns.businessId, actor.businessId),
    buildDeletionFilter(columns.deletedAt, options),
    sql`(${columns.folderId} is null or ${columns.folderId} in (${visibleFolderIds}))`,
    ...Object.values(buildDocumentConditions(actor, columns)),
  ]);
}

/**
 * Returns the same predicate, for a query that reaches documents by id. `coalesce` keeps the planner
 * off the indexes on the business: without statistics on that business it expects one row from
 * them, and would read all of its documents for each id.
 */
export function buildDocumentVisibility(
  actor: Actor,
  columns: DocumentVisibilityColumns = documents,
  options: VisibilityOptions = {},
): SQL {
  return sql`coalesce(${buildDocumentListFilter(actor, columns, options)}, false)`;
}
