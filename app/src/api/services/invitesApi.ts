import { MAX_LIST_LIMIT } from '@drawerful/contract';
import type { CreateInviteBody, CurrentMember, Invite, PendingInvite } from '@drawerful/contract';
import type { ApiClient } from '../client';

export interface InvitesApi {
  /** Fetches every page of the pending invites. */
  listInvites(signal?: AbortSignal): Promise<PendingInvite[]>;
  createInvite(body: CreateInviteBody): Promise<Invite>;
  revokeInvite(inviteId: string): Promise<void>;
  acceptInvite(code: string): Promise<CurrentMember>;
}

export function createInvitesApi(client: ApiClient): InvitesApi {
  return {
    async listInvites(signal) {
      const invites: PendingInvite[] = [];
      let cursor: string | undefined;
      do {
        const query = { cursor, limit: MAX_LIST_LIMIT };
        const page = await client.request('listInvites', { query, signal });
        invites.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return invites;
    },
    createInvite: (body) => client.request('createInvite', { body }),
    revokeInvite: (id) => client.request('revokeInvite', { params: { id } }),
    acceptInvite: (code) => client.request('acceptInvite', { body: { code } }),
  };
}
