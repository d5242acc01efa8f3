import type { CurrentMember, ListResponse, SignedInDevice } from '@drawerful/contract';
import type { ApiClient, RequestBody } from '../client';

export type UpdateMemberBody = RequestBody<'updateCurrentMember'>;
type SetPasswordBody = RequestBody<'setPassword'>;
type DeleteAccountBody = RequestBody<'deleteAccount'>;

export interface AccountApi {
  updateCurrentMember(body: UpdateMemberBody): Promise<CurrentMember>;
  setPassword(body: SetPasswordBody): Promise<void>;
  listDevices(cursor?: string, signal?: AbortSignal): Promise<ListResponse<SignedInDevice>>;
  signOutDevice(deviceId: string): Promise<void>;
  deleteAccount(body: DeleteAccountBody): Promise<void>;
}

export function createAccountApi(client: ApiClient): AccountApi {
  return {
    updateCurrentMember: (body) => client.request('updateCurrentMember', { body }),
    setPassword: (body) => client.request('setPassword', { body }),
    listDevices: (cursor, signal) => client.request('listDevices', { query: { cursor }, signal }),
    signOutDevice: (id) => client.request('signOutDevice', { params: { id } }),
    deleteAccount: (body) => client.request('deleteAccount', { body }),
  };
}
