import { MAX_LIST_LIMIT } from '@drawerful/contract';
import type { AssigneeList, Member, MemberAccess } from '@drawerful/contract';
import type { ApiClient } from '../client';

export interface TeamApi {
  /** Returns the members of every page. */
  listMembers(signal?: AbortSignal): Promise<Member[]>;
  listAssignees(documentId: string, signal?: AbortSignal): Promise<AssigneeList>;
  updateMember(memberId: string, changes: Partial<MemberAccess>): Promise<Member>;
  /** The member `reassignTo` takes the open review items. */
  removeMember(memberId: string, reassignTo: string): Promise<void>;
  leaveBusiness(): Promise<void>;
}

export function createTeamApi(client: ApiClient): TeamApi {
  async function listMembers(signal?: AbortSignal, cursor?: string): Promise<Member[]> {
    const query = { cursor, limit: MAX_LIST_LIMIT };
    const { items, nextCursor } = await client.request('listMembers', { query, signal });
    return nextCursor === null ? items : [...items, ...(await listMembers(signal, nextCursor))];
  }

  return {
    listMembers,
    listAssignees: (id, signal) => client.request('listAssignees', { params: { id }, signal }),
    updateMember: (id, body) => client.request('updateMember', { params: { id }, body }),
    removeMember: (id, reassignTo) =>
      client.request('removeMember', { params: { id }, query: { reassignTo } }),
    leaveBusiness: () => client.request('leaveBusiness'),
  };
}
