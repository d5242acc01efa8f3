import {
  endpoints,
  type CurrentMember,
  type ListResponse,
  type SignedInDevice,
} from '@drawerful/contract';
import type { ApiClient, RequestBody } from '../client';

export type UpdateMemberBody = RequestBody<typeof endpoints.updateCurrentMember>;
type SetPasswordBody = RequestBody<typeof endpoints.setPassword>;
type DeleteAccountBody = RequestBody<typeof endpoints.deleteAccount>;

export interface AccountApi {
  updateCurrentMember(body: UpdateMemberBody): Promise<CurrentMember>;
  setPassword(body: SetPasswordBody): Promise<void>;
  listDevices(cursor?: string, signal?: AbortSignal): Promise<ListResponse<SignedInDevice>>;
  signOutDevice(deviceId: string): Promise<void>;
  deleteAccount(body: DeleteAccountBody): Promise<void>;
}

export function createAccountApi(client: ApiClient): AccountApi {
  return {
    updateCurrentMember: (body) => client.request(endpoints.updateCurrentMember, { body }),
    setPassword: (body) => client.request(endpoints.setPassword, { body }),
    listDevices: (cursor, signal) =>
      client.request(endpoints.listDevices, { query: { cursor }, signal }),
    signOutDevice: (id) => client.request(endpoints.signOutDevice, { params: { id } }),
    deleteAccount: (body) => client.request(endpoints.deleteAccount, { body }),
  };
}
