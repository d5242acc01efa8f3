import type { MemberAccess } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { buildDrawerVisibility, buildFolderVisibility } from '../access/visibility';
import { drawers, folders } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import { ApiError } from '../http/apiError';

type AllowedIds = Pick<MemberAccess, 'allowedDrawerIds' | 'allowedFolderIds'>;

export interface VisibleIds {
  drawerIds: Set<string>;
  folderIds: Set<string>;
}

export async function loadVisibleIds(executor: QueryExecutor, actor: Actor): Promise<VisibleIds> {
  const drawerRows = await executor
    .select({ id: drawers.id })
    .from(drawers)
    .where(buildDrawerVisibility(actor));
  const folderRows = await executor
    .select({ id: folders.id })
    .from(folders)
    .where(buildFolderVisibility(actor));
  return {
    drawerIds: new Set(drawerRows.map((row) => row.id)),
    folderIds: new Set(folderRows.map((row) => row.id)),
  };
}

export function omitHiddenIds<Access extends AllowedIds>(
  access: Access,
  { drawerIds, folderIds }: VisibleIds,
): Access {
  return {
    ...access,
    allowedDrawerIds: access.allowedDrawerIds?.filter((id) => drawerIds.has(id)) ?? null,
    allowedFolderIds: access.allowedFolderIds?.filter((id) => folderIds.has(id)) ?? null,
  };
}

function mergeIdList(
  currentIds: string[] | null,
  requestedIds: string[] | null | undefined,
  visibleIds: Set<string>,
): string[] | null {
  if (requestedIds === undefined) return currentIds;
  if (requestedIds === null) return null;
  if (!requestedIds.every((id) => visibleIds.has(id))) throw new ApiError('forbidden');
  // Retained ids keep their order, so that an unchanged list compares equal.
  const retainedIds = (currentIds ?? []).filter(
    (id) => !visibleIds.has(id) || requestedIds.includes(id),
  );
  return [...new Set([...retainedIds, ...requestedIds])];
}

/**
 * Applies an owner's `changes` to `current`, retaining the ids that are hidden from that owner.
 * Throws `forbidden` if `changes` contains an id outside `visibleIds`.
 */
export function mergeAllowedIds(
  current: AllowedIds,
  changes: Partial<AllowedIds>,
  visibleIds: VisibleIds,
): AllowedIds {
  const { drawerIds, folderIds } = visibleIds;
  const allowedDrawerIds = mergeIdList(
    current.allowedDrawerIds,
    changes.allowedDrawerIds,
    drawerIds,
  );
  // Removing the folder limit would also allow every folder of a retained hidden drawer.
  const hasHiddenDrawer = allowedDrawerIds?.some((id) => !drawerIds.has(id)) ?? false;
  const removesFolderLimit = changes.allowedFolderIds === null && current.allowedFolderIds !== null;
  const requestedFolderIds =
    hasHiddenDrawer && removesFolderLimit ? [...folderIds] : changes.allowedFolderIds;
  return {
    allowedDrawerIds,
    allowedFolderIds: mergeIdList(current.allowedFolderIds, requestedFolderIds, folderIds),
  };
}
