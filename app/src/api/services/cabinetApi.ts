import { endpoints } from '@drawerful/contract';
import type { Business, Cabinet, Drawer, Folder } from '@drawerful/contract';
import type { ApiClient, RequestBody } from '../client';

type CreateFolderBody = RequestBody<typeof endpoints.createFolder>;
type UpdateFolderBody = RequestBody<typeof endpoints.updateFolder>;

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
    createBusiness: (name) => client.request(endpoints.createBusiness, { body: { name } }),
    getCabinet: (signal) => client.request(endpoints.getCabinet, { signal }),
    createDrawer: (name) => client.request(endpoints.createDrawer, { body: { name } }),
    renameDrawer: (id, name) =>
      client.request(endpoints.updateDrawer, { params: { id }, body: { name } }),
    deleteDrawer: (id) => client.request(endpoints.deleteDrawer, { params: { id } }),
    createFolder: (id, body) => client.request(endpoints.createFolder, { params: { id }, body }),
    updateFolder: (id, body) => client.request(endpoints.updateFolder, { params: { id }, body }),
    deleteFolder: (id) => client.request(endpoints.deleteFolder, { params: { id } }),
  };
}
