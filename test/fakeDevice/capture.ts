import type { IncomingFile } from '@drawerful/app/src/device/files';
import type { FilePicker, Scanner } from '@drawerful/app/src/device/scanner';

/** Each scan consumes all of `incomingFiles`. */
export function createFakeScanner(incomingFiles: IncomingFile[]): Scanner {
  return {
    isPrimarySource: true,
    requestPermission: async () => 'granted',
    openSettings: () => Promise.resolve(),
    async scanPages(onPage) {
      for (const file of incomingFiles.splice(0)) await onPage(file);
    },
  };
}

/** Each pick consumes all of `incomingFiles`. */
export function createFakePicker(incomingFiles: IncomingFile[]): FilePicker {
  const pickFiles = async () => incomingFiles.splice(0);
  return { pickFiles, pickPhotos: pickFiles, pickDirectory: null };
}
