import type { Share } from '@drawerful/app/src/device/share';

/** Records the names of shared files until `clearPageCache`, as the phone's cache directory does. */
export function createFakeDownloads() {
  const downloadedFileNames = new Set<string>();
  const share: Share = {
    shareRemoteFile: async ({ fileName }) => void downloadedFileNames.add(fileName),
    printRemoteFile: async ({ fileName }) => void downloadedFileNames.add(fileName),
    saveRemoteFile: async ({ fileName }) => void downloadedFileNames.add(fileName),
    copyText: () => Promise.resolve(),
    shareText: () => Promise.resolve(),
  };
  return {
    share,
    clearPageCache: async () => downloadedFileNames.clear(),
    listDownloads: () => [...downloadedFileNames],
  };
}
