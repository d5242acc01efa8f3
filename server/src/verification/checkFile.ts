import { createHash } from 'node:crypto';
import { DamagedFileError } from '../storage/fileCipher';
import type { FileLocation, FileStore } from '../storage/fileStore';
import { ObjectNotFoundError } from '../storage/objectStore';

export type FileCondition = 'intact' | 'missing' | 'damaged';

/** Decrypts a whole file. Throws if the store fails for a reason other than this file's bytes. */
export async function checkFile(
  fileStore: FileStore,
  location: FileLocation,
  expectedSha256?: string,
): Promise<FileCondition> {
  const hash = createHash('sha256');
  try {
    for await (const chunk of await fileStore.openFile(location)) hash.update(chunk);
  } catch (error) {
    if (error instanceof ObjectNotFoundError) return 'missing';
    const isUnreadableSector = (error as NodeJS.ErrnoException).code === 'EIO';
    if (error instanceof DamagedFileError || isUnreadableSector) return 'damaged';
    throw error;
  }
  return expectedSha256 && hash.digest('hex') !== expectedSha256 ? 'damaged' : 'intact';
}
