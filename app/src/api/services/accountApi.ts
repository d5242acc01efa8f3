import { endpoints, type CurrentMember } from '@drawerful/contract';
import type { ApiClient, RequestBody } from '../client';

export type UpdateMemberBody = RequestBody<typeof endpoints.updateCurrentMember>;
export type SetPasswordBody = RequestBody<typeof endpoints.setPassword>;

export interface AccountApi {
  updateCurrentMember(body: UpdateMemberBody): Promise<CurrentMember>;
  setPassword(body: SetPasswordBody): Promise<void>;
}

export function createAccountApi(client: ApiClient): AccountApi {
  return {
    updateCurrentMember: (body) => client.request(endpoints.updateCurrentMember, { body }),
    setPassword: (body) => client.request(endpoints.setPassword, { body }),
  };
}
