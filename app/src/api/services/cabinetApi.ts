import type { Business, Cabinet, Drawer, Folder } from '@drawerful/contract';
import type { ApiClient, RequestBody } from '../client';

type CreateFolderBody = RequestBody<'createFolder'>;
type UpdateFolderBody = RequestBody<'updateFolder'>;

export interface CabinetApi {
  createBusiness(name: string): Promise<Business>;
  getCabinet(signal?: AbortSignal): Promise<Cabinet>;
  createDrawer(name: string): Promise<Drawer>;
  renameDrawer(drawerId: string, name: string): Promise<Drawer>;
  deleteDrawer(drawerId: string): Promise<void>;
  createFolder(drawerId: string, body: CreateFolderBody): Promise<Folder>;
  updateFolder(folderId: string, body: UpdateFolderBody): Promise<Folder>;
  deleteFolder(folderId: string): Promise<void>;
}

export function createCabinetApi(client: ApiClient): CabinetApi {
  return {
    createBusiness: (name) => client.request('createBusiness', { body: { name } }),
    getCabinet: (signal) => client.request('getCabinet', { signal }),
    createDrawer: (name) => client.request('createDrawer', { body: { name } }),
    renameDrawer: (id, name) => client.request('updateDrawer', { params: { id }, body: { name } }),
    deleteDrawer: (id) => client.request('deleteDrawer', { params: { id } }),
    createFolder: (id, body) => client.request('createFolder', { params: { id }, body }),
    updateFolder: (id, body) => client.request('updateFolder', { params: { id }, body }),
    deleteFolder: (id) => client.request('deleteFolder', { params: { id } }),
  };
}
