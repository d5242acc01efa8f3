import axios from 'axios';
import { createGroupCommit } from '../../services/groupCommit';
import type { FileStorage } from '../files';
import { DURABLE_WRITE, openDatabase } from './database';
import { downloadFile } from './downloadFile';
import { getIncomingBlob, releaseIncomingFile } from './incomingFiles';
import { createThumbnail } from './thumbnails';

async function computeSha256(content: ArrayBuffer): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', content));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function readBlob(key: string): Promise<Blob> {
  const database = await openDatabase();
  const blob = await database.get('files', key);
  if (!blob) throw new Error(`No stored file has key ${key}.`);
  return blob;
}

const writeBlobs = createGroupCommit<{ key: string; blob: Blob }>(async (entries) => {
  const database = await openDatabase();
  const transaction = database.transaction('files', 'readwrite', DURABLE_WRITE);
  const requests = entries.map(({ key, blob }) => transaction.store.put(blob, key));
  await Promise.all([...requests, transaction.done]);
});

let persistenceRequest: Promise<boolean> | null = null;

export const fileStorage: FileStorage = {
  async inspectFile(file, headerLength) {
    const blob = getIncomingBlob(file);
    const header = new Uint8Array(await blob.slice(0, headerLength).arrayBuffer());
    return { bytes: blob.size, header };
  },

  async hashFile(file) {
    return computeSha256(await getIncomingBlob(file).arrayBuffer());
  },

  async storeFile(file, mediaType) {
    // Exempts unsent pages from eviction. Not awaited, because Firefox prompts for it.
    persistenceRequest ??= navigator.storage.persist();

    // A chosen File refers to the disk, where it can change or disappear, so its bytes are copied.
    const content = await getIncomingBlob(file).arrayBuffer();
    const sha256 = await computeSha256(content);
    const key = crypto.randomUUID();
    await writeBlobs([{ key, blob: new Blob([content], { type: mediaType }) }]);
    releaseIncomingFile(file);
    return { key, name: file.name, mediaType, bytes: content.byteLength, sha256 };
  },

  async releaseFile(file) {
    releaseIncomingFile(file);
  },

  async hasFile(key) {
    const database = await openDatabase();
    return (await database.count('files', key)) > 0;
  },

  async listFileKeys() {
    const database = await openDatabase();
    return database.getAllKeys('files');
  },

  async deleteFile(key) {
    const database = await openDatabase();
    await database.delete('files', key);
  },

  async openPreview(key, size) {
    const blob = await readBlob(key);
    const uri = URL.createObjectURL(size === 'thumb' ? await createThumbnail(blob) : blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  async exportFiles(files, archiveName) {
    const copies = await Promise.all(
      files.map(async ({ key, fileName }) => new File([await readBlob(key)], fileName)),
    );
    const [firstCopy] = copies;
    if (firstCopy && copies.length === 1) return downloadFile(firstCopy);

    // Browsers drop downloads that start in quick succession.
    const { downloadZip } = await import('client-zip');
    downloadFile(new File([await downloadZip(copies).blob()], archiveName));
  },

  async sendFile(key, { onProgress, ...request }) {
    const response = await axios.request<string>({
      ...request,
      data: await readBlob(key),
      responseType: 'text',
      validateStatus: null,
      withXSRFToken: false,
      onUploadProgress: (event) => onProgress?.(event.loaded),
    });
    return { status: response.status, body: response.data };
  },
};
