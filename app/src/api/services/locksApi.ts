import { endpoints } from '@drawerful/contract';
import type {
  DocumentDetail,
  Drawer,
  Folder,
  ItemAccess,
  LockableType,
  LockBody,
} from '@drawerful/contract';
import type { ApiClient } from '../client';

const LOCK_ENDPOINTS = {
  drawer: endpoints.setDrawerLock,
  folder: endpoints.setFolderLock,
  document: endpoints.setDocumentLock,
};

const ACCESS_ENDPOINTS = {
  drawer: endpoints.getDrawerAccess,
  folder: endpoints.getFolderAccess,
  document: endpoints.getDocumentAccess,
};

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
    setLock: (type, id, body) => client.request(LOCK_ENDPOINTS[type], { params: { id }, body }),
    getItemAccess: (type, id, signal) =>
      client.request(ACCESS_ENDPOINTS[type], { params: { id }, signal }),
    releaseHold: (id) => client.request(endpoints.releaseHold, { params: { id } }),
  };
}
