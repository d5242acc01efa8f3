import type { IncomingFile } from '../files';

/** The keys are not object URLs, because creating thousands of those blocks the page. */
const blobsByUri = new Map<string, Blob>();

/** Wraps `blob` for `FileStorage`. `name` is null for a camera capture. */
export function createIncomingFile(blob: Blob, name: string | null): IncomingFile {
  const uri = `urn:uuid:${crypto.randomUUID()}`;
  blobsByUri.set(uri, blob);
  return {
    uri,
    name,
    // A getter, because Chromium blocks on the disk for each first `lastModified`.
    get modifiedAt() {
      return blob instanceof File ? blob.lastModified : null;
    },
  };
}

export function getIncomingBlob({ uri }: IncomingFile): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`uri ${uri} was released or not made by createIncomingFile.`);
  return blob;
}

export function releaseIncomingFile({ uri }: IncomingFile): void {
  blobsByUri.delete(uri);
}
