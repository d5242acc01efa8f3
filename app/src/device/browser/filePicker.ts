import type { TreeEntry } from '../dragAndDrop';
import type { IncomingFile } from '../files';
import type { FilePicker } from '../scanner';
import { createTreeEntry } from './dragAndDrop/readTree';
import { createIncomingFile } from './incomingFiles';

/** Windows has no media type for HEIC, so its extensions are listed too. */
const IMAGE_FILE_TYPES = 'image/jpeg,image/png,image/heic,.heic,.heif';

type ChooserOptions = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'webkitdirectory'>>;

/** Opens the browser's file chooser. Resolves with an empty array when it is cancelled. */
function chooseFiles(options: ChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.multiple = true;
  input.hidden = true;
  // Safari can garbage-collect a detached input while its chooser is open.
  document.body.append(input);

  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

async function pickFilesOfType(accept: string): Promise<IncomingFile[]> {
  const files = await chooseFiles({ accept });
  return files.map((file) => createIncomingFile(file, file.name));
}

async function pickDirectory(): Promise<TreeEntry[]> {
  const files = await chooseFiles({ webkitdirectory: true });
  return files.map((file) =>
    createTreeEntry(file, file.webkitRelativePath.split('/').slice(0, -1)),
  );
}

export const filePicker: FilePicker = {
  pickDirectory,
  pickPhotos: () => pickFilesOfType(IMAGE_FILE_TYPES),
  pickFiles: () => pickFilesOfType(`application/pdf,${IMAGE_FILE_TYPES}`),
};
