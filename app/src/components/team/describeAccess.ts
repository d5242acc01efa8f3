import type { MemberAccess } from '@drawerful/contract';
import { formatCount, joinDetails } from '../../utils/format';
import { getAccessScope } from './accessScope';

function describeAllowLists({ allowedDrawerIds, allowedFolderIds }: MemberAccess): string {
  if (allowedFolderIds !== null) return formatCount(allowedFolderIds.length, 'folder');
  if (allowedDrawerIds !== null) return formatCount(allowedDrawerIds.length, 'drawer');
  return 'Whole cabinet';
}

/** Returns a one-line summary, such as "2 folders · Sensitive papers". */
export function describeAccess(access: MemberAccess): string {
  if (access.role === 'owner') return 'Full access';
  if (getAccessScope(access) === 'sendInOnly') return 'Send in only';
  return joinDetails([describeAllowLists(access), access.sensitiveAccess && 'Sensitive papers']);
}
