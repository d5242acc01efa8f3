import { createHash, randomUUID } from 'node:crypto';
import { createInProcessCoordinator } from '@drawerful/app/src/device/coordinator';
import type { FileRequest, FileStorage, IncomingFile } from '@drawerful/app/src/device/files';
import type { RecordStore } from '@drawerful/app/src/device/stores';
import { createEmitter } from '@drawerful/app/src/services/emitter';

export function createIncomingFile(content: Buffer, name: string | null = null): IncomingFile {
  // The id gives two files with equal content distinct URIs, as on a real device.
  const uri = `data:;id=${randomUUID()};base64,${content.toString('base64')}`;
  return { uri, name, modifiedAt: null };
}

function readIncomingFile({ uri }: IncomingFile) {
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

function createMemoryRecordStore(): RecordStore {
  const collections = new Map<string, Map<string, string>>();

  function getCollection(scope: string, collection: string) {
    const key = JSON.stringify([scope, collection]);
    const jsonById = collections.get(key) ?? new Map<string, string>();
    collections.set(key, jsonById);
    return jsonById;
  }

  return {
    getRecord: async (scope, collection, id) =>
      JSON.parse(getCollection(scope, collection).get(id) ?? 'null'),
    listRecords: async (scope, collection) =>
      [...getCollection(scope, collection).values()].map((json) => JSON.parse(json)),
    listRecordsInAllScopes: async (collection) =>
      [...collections]
        .filter(([key]) => JSON.parse(key)[1] === collection)
        .flatMap(([, jsonById]) => [...jsonById.values()].map((json) => JSON.parse(json))),
    async applyChanges(scope, changes) {
      for (const change of changes) {
        const jsonById = getCollection(scope, change.collection);
        if (change.type === 'put') jsonById.set(change.id, JSON.stringify(change.value));
        else jsonById.delete(change.id);
      }
    },
    async listScopes() {
      const usedCollections = [...collections].filter(([, jsonById]) => jsonById.size > 0);
      return [...new Set(usedCollections.map(([key]) => JSON.parse(key)[0]))];
    },
    async deleteScope(scope) {
      for (const [key, jsonById] of collections) {
        if (JSON.parse(key)[0] === scope) jsonById.clear();
      }
    },
  };
}

function createMemoryFileStorage(contentsByKey: Map<string, Buffer<ArrayBuffer>>): FileStorage {
  return {
    async inspectFile(file, headerLength) {
      const content = readIncomingFile(file);
      return { bytes: content.length, header: content.subarray(0, headerLength) };
    },
    hashFile: async (file) => createHash('sha256').update(readIncomingFile(file)).digest('hex'),
    async storeFile(file, mediaType) {
      const content = readIncomingFile(file);
      const key = randomUUID();
      contentsByKey.set(key, content);
      const sha256 = createHash('sha256').update(content).digest('hex');
      return { key, name: file.name, mediaType, bytes: content.length, sha256 };
    },
    releaseFile: () => Promise.resolve(),
    hasFile: async (key) => contentsByKey.has(key),
    listFileKeys: async () => [...contentsByKey.keys()],
    exportFiles: () => Promise.resolve(),
    deleteFile: async (key) => void contentsByKey.delete(key),
    openPreview: async (key) => ({ uri: `memory:${key}`, release: () => undefined }),
    async sendFile(key, { url, method, headers, signal }: FileRequest) {
      const response = await fetch(url, { method, headers, signal, body: contentsByKey.get(key) });
      return { status: response.status, body: await response.text() };
    },
  };
}

/** Creates the storage and network parts of a `Device` in memory. */
export function createMemoryDevice() {
  const contentsByKey = new Map<string, Buffer<ArrayBuffer>>();
  const networkEmitter = createEmitter<[boolean]>();
  let isOnline = true;

  return {
    createId: () => randomUUID(),
    coordinator: createInProcessCoordinator(),
    recordStore: createMemoryRecordStore(),
    files: createMemoryFileStorage(contentsByKey),
    network: { isOnline: () => isOnline, subscribe: networkEmitter.subscribe },
    countStoredFiles: () => contentsByKey.size,
    setOnline(value: boolean) {
      isOnline = value;
      networkEmitter.emit(value);
    },
  };
}
