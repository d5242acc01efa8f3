import type { IncomingFile } from '../files';

/** Avoids fetching an object URL, which copies the Blob and needs `connect-src blob:`. */
const blobsByUri = new Map<string, Blob>();

/** Wraps `blob` for `FileStorage`. `name` is null for a camera capture. */
export function createIncomingFile(blob: Blob, name: string | null): IncomingFile {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, modifiedAt: blob instanceof File ? blob.lastModified : null };
}

export function getIncomingBlob({ uri }: IncomingFile): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`uri ${uri} was released or not made by createIncomingFile.`);
  return blob;
}

export function releaseIncomingFile({ uri }: IncomingFile): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}
