import type { Member } from '@drawerful/contract';

export type MemberAccess = Pick<
  Member,
  'role' | 'sensitiveAccess' | 'allowedDrawerIds' | 'allowedFolderIds'
>;

/** Returns a string that changes with the member's role or access. */
export function getAccessKey(access: MemberAccess): string {
  const { role, sensitiveAccess, allowedDrawerIds, allowedFolderIds } = access;
  return JSON.stringify([role, sensitiveAccess, allowedDrawerIds, allowedFolderIds]);
}

/** A null list allows everything. */
function isAllowListNarrower(previousIds: string[] | null, nextIds: string[] | null): boolean {
  if (nextIds === null) return false;
  return previousIds === null || previousIds.some((id) => !nextIds.includes(id));
}

/** Returns whether `next` can hide something that `previous` shows. */
export function hasLostAccess(previous: MemberAccess, next: MemberAccess): boolean {
  if (next.role === 'owner') return false;
  return (
    previous.role === 'owner' ||
    (previous.sensitiveAccess && !next.sensitiveAccess) ||
    isAllowListNarrower(previous.allowedDrawerIds, next.allowedDrawerIds) ||
    isAllowListNarrower(previous.allowedFolderIds, next.allowedFolderIds)
  );
}
