import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { Dependencies } from '../dependencies';
import { getOriginalLocation } from '../pages/originals';
import { DamagedFileError, decryptFile } from '../storage/fileCipher';
import type { KeyStore } from '../storage/keyStore';
import { ObjectNotFoundError, type ObjectStore } from '../storage/objectStore';
import { BackupError } from './backupError';
import { readFileList, type ListedFile } from './fileList';
import { createBackupObjectStore, getObjectsDirectory } from './layout';
import type { Snapshot } from './snapshot';

/** Every copy is read again once in this many backups. */
export const RECHECK_CYCLE_LENGTH = 30;
const COPY_CONCURRENCY = 8;

type CopyOutcome = 'copied' | 'unchanged' | 'damaged';

/** The number of files with each outcome. "damaged" means that neither store has an intact copy. */
export type CopyCounts = Record<CopyOutcome, number>;

export interface RecheckSchedule {
  sequenceNumber: number;
  /** Null if no earlier snapshot is readable. */
  previousSnapshotAt: Date | null;
}

async function findObject(store: ObjectStore, key: string): Promise<Readable | null> {
  try {
    return await store.getObject(key);
  } catch (error) {
    if (error instanceof ObjectNotFoundError) return null;
    throw error;
  }
}

/** EIO is an unreadable sector. Any other read error is an outage, not damage. */
function isDamageError(error: unknown): boolean {
  return error instanceof DamagedFileError || (error as NodeJS.ErrnoException).code === 'EIO';
}

async function isIntact(
  keyStore: KeyStore,
  store: ObjectStore,
  file: ListedFile,
): Promise<boolean> {
  const { key, businessId } = getOriginalLocation(file);
  const keys = await keyStore.getBusinessKeys(businessId);
  const ciphertext = await findObject(store, key);
  if (!ciphertext) return false;
  const hash = createHash('sha256');
  try {
    for await (const chunk of decryptFile(keys, key, ciphertext)) hash.update(chunk);
  } catch (error) {
    if (isDamageError(error)) return false;
    throw error;
  }
  return hash.digest('hex') === file.sha256;
}

/** Copies `file` unless `target` has it intact or `source` does not, then reads the copy back. */
async function ensureIntactCopy(
  keyStore: KeyStore,
  { source, target }: { source: ObjectStore; target: ObjectStore },
  file: ListedFile,
): Promise<CopyOutcome> {
  if (await isIntact(keyStore, target, file)) return 'unchanged';
  if (!(await isIntact(keyStore, source, file))) return 'damaged';
  const { key } = getOriginalLocation(file);
  await target.putObject(key, await source.getObject(key));
  if (!(await isIntact(keyStore, target, file))) {
    throw new BackupError(`The copy of key=${key} differs from what was written.`);
  }
  return 'copied';
}

async function processFiles(
  snapshot: Snapshot,
  processFile: (file: ListedFile) => Promise<CopyOutcome>,
  signal?: AbortSignal,
): Promise<CopyCounts> {
  const counts: CopyCounts = { copied: 0, unchanged: 0, damaged: 0 };
  const options = { concurrency: COPY_CONCURRENCY, signal };
  const outcomes = Readable.from(readFileList(snapshot)).map(processFile, options);
  for await (const outcome of outcomes) counts[outcome as CopyOutcome] += 1;
  return counts;
}

export function isCheckDue(
  file: Pick<ListedFile, 'id' | 'createdAt'>,
  { sequenceNumber, previousSnapshotAt }: RecheckSchedule,
): boolean {
  if (!previousSnapshotAt || new Date(file.createdAt) >= previousSnapshotAt) return true;
  const idPrefix = Number.parseInt(file.id.slice(0, 8), 16);
  return (idPrefix + sequenceNumber) % RECHECK_CYCLE_LENGTH === 0;
}

/** Detects a missing or emptied copy without reading it: ciphertext is longer than plaintext. */
async function hasPlausibleSize(backupDirectory: string, file: ListedFile): Promise<boolean> {
  const copyPath = path.join(getObjectsDirectory(backupDirectory), getOriginalLocation(file).key);
  const stats = await stat(copyPath).catch(() => null);
  return stats !== null && stats.size > file.byteCount;
}

/** Copies the snapshot's new originals into the backup, and replaces the damaged copies it finds. */
export function backUpOriginals(
  { settings: { backupDirectory }, keyStore, objectStore }: Dependencies,
  snapshot: Snapshot,
  schedule: RecheckSchedule,
  signal?: AbortSignal,
): Promise<CopyCounts> {
  const stores = { source: objectStore, target: createBackupObjectStore(backupDirectory) };
  async function backUpOriginal(file: ListedFile): Promise<CopyOutcome> {
    const canSkip = !isCheckDue(file, schedule) && (await hasPlausibleSize(backupDirectory, file));
    return canSkip ? 'unchanged' : ensureIntactCopy(keyStore, stores, file);
  }
  return processFiles(snapshot, backUpOriginal, signal);
}

/** Copies the originals that the live store lacks. It decrypts nothing, so it needs no database. */
export async function restoreMissingOriginals(
  { settings, objectStore }: Dependencies,
  snapshot: Snapshot,
): Promise<void> {
  const backupStore = createBackupObjectStore(settings.backupDirectory);
  await processFiles(snapshot, async (file) => {
    const { key } = getOriginalLocation(file);
    const liveObject = await findObject(objectStore, key);
    if (liveObject) {
      liveObject.destroy();
      return 'unchanged';
    }
    const backupObject = await findObject(backupStore, key);
    if (!backupObject) return 'damaged';
    await objectStore.putObject(key, backupObject);
    return 'copied';
  });
}

/** Decrypts and hashes the snapshot's originals in the live store, and replaces damaged ones. */
export function verifyRestoredOriginals(
  { settings, keyStore, objectStore }: Dependencies,
  snapshot: Snapshot,
): Promise<CopyCounts> {
  const stores = { source: createBackupObjectStore(settings.backupDirectory), target: objectStore };
  return processFiles(snapshot, (file) => ensureIntactCopy(keyStore, stores, file));
}
