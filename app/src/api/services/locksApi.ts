import type {
  DocumentDetail,
  Drawer,
  Folder,
  ItemAccess,
  LockableType,
  LockBody,
} from '@drawerful/contract';
import type { ApiClient } from '../client';

const LOCK_OPERATION_IDS = {
  drawer: 'setDrawerLock',
  folder: 'setFolderLock',
  document: 'setDocumentLock',
} as const;

const ACCESS_OPERATION_IDS = {
  drawer: 'getDrawerAccess',
  folder: 'getFolderAccess',
  document: 'getDocumentAccess',
} as const;

export interface LocksApi {
  setLock(
    type: LockableType,
    id: string,
    body: LockBody,
  ): Promise<Drawer | Folder | DocumentDetail>;
  getItemAccess(type: LockableType, id: string, signal?: AbortSignal): Promise<ItemAccess>;
  releaseHold(documentId: string): Promise<DocumentDetail>;
}

export function createLocksApi(client: ApiClient): LocksApi {
  return {
    setLock: (type, id, body) => client.request(LOCK_OPERATION_IDS[type], { params: { id }, body }),
    getItemAccess: (type, id, signal) =>
      client.request(ACCESS_OPERATION_IDS[type], { params: { id }, signal }),
    releaseHold: (id) => client.request('releaseHold', { params: { id } }),
  };
}
