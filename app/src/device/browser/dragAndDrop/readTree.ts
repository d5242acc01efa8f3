import type { TreeEntry } from '../../dragAndDrop';
import { createIncomingFile } from '../incomingFiles';

export function createTreeEntry(file: File, directoryNames: string[]): TreeEntry {
  return { directoryNames, name: file.name, file: createIncomingFile(file, file.name) };
}

async function listChildren(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const children: FileSystemEntry[] = [];
  // Chromium returns at most 100 entries per call.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (batch.length === 0) return children;
    children.push(...batch);
  }
}

async function readEntry(entry: FileSystemEntry, directoryNames: string[]): Promise<TreeEntry[]> {
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((resolve, reject) =>
        (entry as FileSystemFileEntry).file(resolve, reject),
      );
      return [createTreeEntry(file, directoryNames)];
    }
    const subtrees: TreeEntry[][] = [];
    for (const child of await listChildren(entry as FileSystemDirectoryEntry)) {
      subtrees.push(await readEntry(child, [...directoryNames, entry.name]));
    }
    return subtrees.flat();
  } catch {
    return [{ directoryNames, name: entry.name, file: null }];
  }
}

async function readItem(item: DataTransferItem): Promise<TreeEntry[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return readEntry(entry, []);
  const file = item.getAsFile();
  return file ? [createTreeEntry(file, [])] : [];
}

/** Call it synchronously in the event handler: the browser empties `dataTransfer` afterwards. */
export async function readTree(dataTransfer: DataTransfer): Promise<TreeEntry[]> {
  const subtrees = await Promise.all(Array.from(dataTransfer.items, readItem));
  return subtrees.flat();
}
