import type { Cabinet, Member } from '@drawerful/contract';

export type AllowLists = Pick<Member, 'allowedDrawerIds' | 'allowedFolderIds'>;
export type AccessScope = 'wholeCabinet' | 'chosenFolders' | 'sendInOnly';

/** A member's access. The allow lists are undefined until the owner has chosen a scope. */
export interface AccessDraft extends Pick<Member, 'role' | 'sensitiveAccess'>, Partial<AllowLists> {
  /** "Chosen folders" with an empty selection has the same allow lists as "Send in only". */
  isChoosingFolders: boolean;
}

/** Returns undefined while the allow lists are unset. */
export function getAccessScope({
  allowedDrawerIds,
  allowedFolderIds,
}: Partial<AllowLists>): AccessScope | undefined {
  if (allowedDrawerIds === undefined || allowedFolderIds === undefined) return undefined;
  if (allowedDrawerIds === null && allowedFolderIds === null) return 'wholeCabinet';
  if (allowedDrawerIds?.length === 0 || allowedFolderIds?.length === 0) return 'sendInOnly';
  return 'chosenFolders';
}

/** Returns the user-facing reason why the scope of `draft` cannot be saved, if there is one. */
export function findScopeError(draft: AccessDraft): string | undefined {
  if (draft.role === 'owner') return undefined;
  const scope = getAccessScope(draft);
  if (scope === undefined) return 'Choose what they can see.';
  if (scope === 'sendInOnly' && draft.isChoosingFolders) {
    return 'Check at least one folder, or choose Send in only.';
  }
  return undefined;
}

/** Returns the ids of the folders of `cabinet` that both allow lists admit. */
export function listAllowedFolderIds(
  cabinet: Cabinet,
  { allowedDrawerIds, allowedFolderIds }: AllowLists,
): string[] {
  return cabinet.folders
    .filter(({ drawerId }) => allowedDrawerIds?.includes(drawerId) ?? true)
    .filter(({ id }) => allowedFolderIds?.includes(id) ?? true)
    .map(({ id }) => id);
}

/**
 * Builds the allow lists for `folderIds`. A selection of whole drawers gets no folder list, so it
 * includes folders added later.
 */
export function buildAllowLists(cabinet: Cabinet, folderIds: string[]): AllowLists {
  const drawerIds = new Set(
    cabinet.folders.filter(({ id }) => folderIds.includes(id)).map(({ drawerId }) => drawerId),
  );
  const hasPartialDrawer = cabinet.folders.some(
    ({ id, drawerId }) => drawerIds.has(drawerId) && !folderIds.includes(id),
  );
  return {
    allowedDrawerIds: [...drawerIds],
    allowedFolderIds: hasPartialDrawer ? folderIds : null,
  };
}
