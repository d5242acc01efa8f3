import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

interface CabinetActions {
  createDrawer(name: string): Promise<void>;
  renameDrawer(drawerId: string, name: string): Promise<void>;
  deleteDrawer(drawerId: string): Promise<void>;
  createFolder(drawerId: string, name: string): Promise<void>;
  renameFolder(folderId: string, name: string): Promise<void>;
  setFolderSensitivity(folderId: string, sensitive: boolean): Promise<void>;
  deleteFolder(folderId: string): Promise<void>;
}

export function useCabinetActions(): CabinetActions {
  const { cabinet } = useApi();
  const queryClient = useQueryClient();

  // Also refetches after a failure, which can mean that the cached cabinet is stale.
  async function refetchAfter(request: Promise<unknown>): Promise<void> {
    try {
      await request;
    } finally {
      void queryClient.invalidateQueries({ queryKey: queryKeys.lists });
    }
  }

  return {
    createDrawer: (name) => refetchAfter(cabinet.createDrawer(name)),
    renameDrawer: (drawerId, name) => refetchAfter(cabinet.renameDrawer(drawerId, name)),
    deleteDrawer: (drawerId) => refetchAfter(cabinet.deleteDrawer(drawerId)),
    createFolder: (drawerId, name) => refetchAfter(cabinet.createFolder(drawerId, { name })),
    renameFolder: (folderId, name) => refetchAfter(cabinet.updateFolder(folderId, { name })),
    setFolderSensitivity: (folderId, sensitive) =>
      refetchAfter(cabinet.updateFolder(folderId, { sensitive })),
    deleteFolder: (folderId) => refetchAfter(cabinet.deleteFolder(folderId)),
  };
}
