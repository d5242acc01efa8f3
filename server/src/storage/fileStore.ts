import type { Readable } from 'node:stream';
import { decryptFile, encryptFile } from './fileCipher';
import type { KeyStore } from './keyStore';
import type { ObjectStore } from './objectStore';

export interface FileLocation {
  businessId: string;
  key: string;
}

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** An object store that encrypts with the business's file key. No plaintext reaches the driver. */
export interface FileStore {
  /** Resolves once the file is durable. If `content` fails, nothing is stored. */
  writeFile(location: FileLocation, content: FileContent): Promise<{ keyVersion: number }>;
  /** The stream fails with `DamagedFileError` if the stored bytes were altered. */
  openFile(location: FileLocation): Promise<Readable>;
  readFile(location: FileLocation): Promise<Buffer>;
  deleteFile(location: Pick<FileLocation, 'key'>): Promise<void>;
  deleteInterruptedWrites(minAgeMs: number): Promise<void>;
}

export function createFileStore(objectStore: ObjectStore, keyStore: KeyStore): FileStore {
  async function openFile({ businessId, key }: FileLocation): Promise<Readable> {
    const keys = await keyStore.getBusinessKeys(businessId);
    return decryptFile(keys, key, await objectStore.getObject(key));
  }

  return {
    async writeFile({ businessId, key }, content) {
      const keys = await keyStore.getBusinessKeys(businessId);
      const chunks = content instanceof Uint8Array ? [content] : content;
      await objectStore.putObject(key, encryptFile(keys, key, chunks));
      return { keyVersion: keys.version };
    },
    openFile,
    async readFile(location) {
      const plaintext = await openFile(location);
      return Buffer.concat(await plaintext.toArray());
    },
    deleteFile: ({ key }) => objectStore.deleteObject(key),
    deleteInterruptedWrites: (minAgeMs) => objectStore.deleteInterruptedWrites(minAgeMs),
  };
}
