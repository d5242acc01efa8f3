import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { drawers, folders } from '../cabinet/tables';
import { type Actor, hasSensitiveAccess, hasWholeCabinetAccess, isOwner } from './actor';

/*
 * The access rules as named SQL conditions. An item is visible when all of its conditions are true.
 * No condition evaluates to NULL, so each can also be selected as the reason for a refusal.
 */

export type DrawerConditionName = 'drawerAllowed' | 'drawerLock';
export type FolderConditionName = 'folderAllowed' | 'folderLock' | 'folderSensitivity';
export type DocumentConditionName =
  'uploadStatus' | 'documentLock' | 'documentSensitivity' | 'basketHold' | 'basketAllowed';

/** The document columns that decide visibility. `document_counts` is grouped by the same ones. */
export interface DocumentVisibilityColumns {
  businessId: SQLWrapper;
  folderId: SQLWrapper;
  status: SQLWrapper;
  sensitive: SQLWrapper;
  holdReason: SQLWrapper;
  lockedTo: SQLWrapper;
  createdBy: SQLWrapper;
  itemAssigneeIds: SQLWrapper;
  deletedAt: SQLWrapper;
}

/** Returns `condition`, or TRUE if the actor is exempt from it. */
function applyUnlessExempt(isExempt: boolean, condition: SQL): SQL {
  return isExempt ? sql`true` : condition;
}

/** Locks apply to owners too. */
export function buildLockCondition(actor: Actor, lockedTo: SQLWrapper): SQL {
  return sql`(${lockedTo} is null or ${actor.id} = any(${lockedTo}))`;
}

function buildAllowListCondition(actor: Actor, id: SQLWrapper, allowedIds: string[] | null): SQL {
  return applyUnlessExempt(
    isOwner(actor) || allowedIds === null,
    sql`(${id} = any(${sql.param(allowedIds)}::uuid[]))`,
  );
}

/** Returns the conditions on a row of `drawers`. */
export function buildDrawerConditions(actor: Actor): Record<DrawerConditionName, SQL> {
  return {
    drawerAllowed: buildAllowListCondition(actor, drawers.id, actor.allowedDrawerIds),
    drawerLock: buildLockCondition(actor, drawers.lockedTo),
  };
}

/** Returns the conditions on a row of `folders`, without those of its drawer. */
export function buildFolderConditions(actor: Actor): Record<FolderConditionName, SQL> {
  return {
    folderAllowed: buildAllowListCondition(actor, folders.id, actor.allowedFolderIds),
    folderLock: buildLockCondition(actor, folders.lockedTo),
    folderSensitivity: applyUnlessExempt(
      hasSensitiveAccess(actor),
      sql`(not ${folders.sensitive})`,
    ),
  };
}

/** Returns the conditions on a document, without those of its folder and drawer. */
export function buildDocumentConditions(
  actor: Actor,
  columns: DocumentVisibilityColumns,
): Record<DocumentConditionName, SQL> {
  const isCreator = sql`${columns.createdBy} = ${actor.id}`;
  const isAssignee = sql`coalesce(${actor.id} = any(${columns.itemAssigneeIds}), false)`;
  const isUploading = sql`(${columns.status} = 'uploading')`;
  const isInBasket = sql`(${columns.folderId} is null)`;

  // A creator without sensitive access must be able to finish an upload that they marked sensitive.
  const mayReadSensitiveInFolder = applyUnlessExempt(
    actor.sensitiveAccess,
    sql`(${isUploading} and ${isCreator})`,
  );

  return {
    uploadStatus: sql`(not ${isUploading} or ${isCreator})`,
    documentLock: buildLockCondition(actor, columns.lockedTo),
    documentSensitivity: applyUnlessExempt(
      isOwner(actor),
      sql`(not ${columns.sensitive}
        or (${isInBasket} and ${isCreator})
        or (not ${isInBasket} and ${mayReadSensitiveInFolder}))`,
    ),
    basketHold: applyUnlessExempt(
      hasSensitiveAccess(actor),
      sql`(not ${isInBasket} or ${isCreator} or ${columns.holdReason} is null)`,
    ),
    basketAllowed: applyUnlessExempt(
      hasWholeCabinetAccess(actor),
      sql`(not ${isInBasket} or ${isCreator} or ${isAssignee})`,
    ),
  };
}
