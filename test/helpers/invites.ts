import type { Invite, MemberAccess } from '@drawerful/contract';
import type { ApiClient } from './apiClient';
import { requireSuccess } from './cabinet';

/** Invites `email`: by default as a member with the whole cabinet, not sensitive. */
export function createInvite(
  owner: ApiClient,
  email: string,
  access: Partial<MemberAccess> = {},
): Promise<Invite> {
  return requireSuccess(owner.post('/invites', { email, role: 'member', ...access }));
}

export function acceptInvite(client: ApiClient, code: string) {
  return client.post('/invites/accept', { code });
}
