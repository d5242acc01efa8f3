import { LRUCache } from 'lru-cache';
import { MAX_FILE_BYTES } from '@drawerful/contract';
import type { FileLocation, FileStore } from '../storage/fileStore';
import type { SourceFile } from './decoder';
import type { FileRow } from './tables';

const CACHE_TTL_MS = 15_000;
/** From this size, copying a file to a worker takes longer than rendering one of its thumbnails. */
const MIN_WORKER_CACHE_BYTES = 16 * 1024 * 1024;

/** Scrolling through a long PDF renders many pages of one file; this decrypts it once. */
const recentOriginals = new LRUCache<string, Buffer>({
  maxSize: MAX_FILE_BYTES,
  sizeCalculation: (bytes) => bytes.length,
  ttl: CACHE_TTL_MS,
  ttlAutopurge: true,
});

/** Returns the part of an object key that spreads files over 256 directories. */
export function getShardedFileKey(fileId: string): string {
  return `${fileId.slice(0, 2)}/${fileId}`;
}

export function getOriginalLocation(file: Pick<FileRow, 'id' | 'businessId'>): FileLocation {
  return { businessId: file.businessId, key: `originals/${getShardedFileKey(file.id)}` };
}

/** Returns a stored original in the form that the decoder takes. */
export function createSourceFile(fileStore: FileStore, file: FileRow): SourceFile {
  return {
    mediaType: file.mediaType,
    byteCount: file.byteCount,
    cacheKey: file.pageCount > 1 && file.byteCount >= MIN_WORKER_CACHE_BYTES ? file.id : undefined,
    async loadBytes() {
      const bytes =
        recentOriginals.get(file.id) ?? (await fileStore.readFile(getOriginalLocation(file)));
      if (file.pageCount > 1) recentOriginals.set(file.id, bytes);
      return bytes;
    },
  };
}
