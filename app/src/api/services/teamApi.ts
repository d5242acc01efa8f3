import { endpoints, MAX_LIST_LIMIT } from '@drawerful/contract';
import type { Member, MemberAccess } from '@drawerful/contract';
import type { ApiClient } from '../client';

export interface TeamApi {
  /** Returns the members of every page. */
  listMembers(signal?: AbortSignal): Promise<Member[]>;
  updateMember(memberId: string, changes: Partial<MemberAccess>): Promise<Member>;
  removeMember(memberId: string): Promise<void>;
  leaveBusiness(): Promise<void>;
}

export function createTeamApi(client: ApiClient): TeamApi {
  async function listMembers(signal?: AbortSignal, cursor?: string): Promise<Member[]> {
    const query = { cursor, limit: MAX_LIST_LIMIT };
    const { items, nextCursor } = await client.request(endpoints.listMembers, { query, signal });
    return nextCursor === null ? items : [...items, ...(await listMembers(signal, nextCursor))];
  }

  return {
    listMembers,
    updateMember: (id, body) => client.request(endpoints.updateMember, { params: { id }, body }),
    removeMember: (id) => client.request(endpoints.removeMember, { params: { id } }),
    leaveBusiness: () => client.request(endpoints.leaveBusiness),
  };
}
