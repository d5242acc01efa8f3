import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ObjectNotFoundError, validateObjectKey, type ObjectStore } from './objectStore';

const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;
const STREAM_BUFFER_BYTES = 1024 * 1024;

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Creates `directory` and its missing ancestors, and flushes each new entry in its parent. */
async function createDirectory(directory: string): Promise<void> {
  const firstCreated = await mkdir(directory, { recursive: true, mode: DIRECTORY_MODE });
  if (firstCreated === undefined) return;
  for (let created = directory; created.startsWith(firstCreated); created = path.dirname(created)) {
    await syncDirectory(path.dirname(created));
  }
}

async function writeAndSyncFile(
  filePath: string,
  content: AsyncIterable<Uint8Array>,
): Promise<void> {
  // Opened first, so that the file cannot appear after a failed write has been cleaned up.
  const handle = await open(filePath, 'wx', FILE_MODE);
  await pipeline(
    content,
    createWriteStream(filePath, { fd: handle, flush: true, highWaterMark: STREAM_BUFFER_BYTES }),
  );
}

/** Stores each object as a file: written under a temporary name, flushed, then renamed. */
export function createDiskStore(directory: string): ObjectStore {
  const temporaryDirectory = path.resolve(directory, 'tmp');

  function getObjectPath(key: string): string {
    validateObjectKey(key);
    return path.resolve(directory, key);
  }

  return {
    async putObject(key, content) {
      const objectPath = getObjectPath(key);
      const temporaryPath = path.join(temporaryDirectory, `${Date.now()}-${randomUUID()}`);
      await createDirectory(temporaryDirectory);
      try {
        const steps = [
          writeAndSyncFile(temporaryPath, content),
          createDirectory(path.dirname(objectPath)),
        ];
        // Both settle before either throws, so that the cleanup cannot precede the write.
        await Promise.allSettled(steps);
        await Promise.all(steps);
        await rename(temporaryPath, objectPath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await syncDirectory(path.dirname(objectPath));
    },

    async getObject(key) {
      try {
        const handle = await open(getObjectPath(key), 'r');
        return handle.createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') throw new ObjectNotFoundError(key);
        throw error;
      }
    },

    async deleteObject(key) {
      await rm(getObjectPath(key), { force: true });
    },

    async deleteInterruptedWrites(minAgeMs) {
      await createDirectory(temporaryDirectory);
      for (const fileName of await readdir(temporaryDirectory)) {
        const startedAtMs = Number.parseInt(fileName, 10);
        if (Date.now() - startedAtMs >= minAgeMs) {
          await rm(path.join(temporaryDirectory, fileName), { force: true });
        }
      }
    },
  };
}
