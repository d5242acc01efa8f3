import type { LockableType } from '@drawerful/contract';
import type { ApiClient } from './apiClient';
import type { MemberClient } from './cabinet';

/** Sends the lock request for an item. A null `admittedMembers` unlocks it. */
export function putLock(
  client: ApiClient,
  type: LockableType,
  id: string,
  admittedMembers: MemberClient[] | null,
) {
  const lockedTo = admittedMembers && admittedMembers.map((member) => member.memberId);
  return client.put(`/${type}s/${id}/lock`, { lockedTo });
}
