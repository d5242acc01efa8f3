import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createDiskStore } from '../storage/diskStore';
import type { ObjectStore } from '../storage/objectStore';

// objects/<key>              An original's ciphertext, shared by all snapshots.
// snapshots/<id>/database    The encrypted output of pg_dump.
// snapshots/<id>/files       The encrypted list of the originals that the dump refers to.
// snapshots/<id>/manifest    Written last. A snapshot without it is incomplete.

const SNAPSHOT_ID_PATTERN = /^(\d{4}-\d{2}-\d{2}T\d{2})-(\d{2})-(\d{2})-(\d{3}Z)$/;

/** Returns the store of the backup's originals, which have the live store's keys and bytes. */
export function createBackupObjectStore(backupDirectory: string): ObjectStore {
  return createDiskStore(getObjectsDirectory(backupDirectory));
}

export function getObjectsDirectory(backupDirectory: string): string {
  return path.join(backupDirectory, 'objects');
}

export function getSnapshotsDirectory(backupDirectory: string): string {
  return path.join(backupDirectory, 'snapshots');
}

/** Ids sort chronologically, and are valid directory names on every file system. */
export function formatSnapshotId(time: Date): string {
  return time.toISOString().replace(/[:.]/g, '-');
}

export function parseSnapshotTime(snapshotId: string): Date {
  return new Date(snapshotId.replace(SNAPSHOT_ID_PATTERN, '$1:$2:$3.$4'));
}

function getManifestPath(backupDirectory: string, snapshotId: string): string {
  return path.join(getSnapshotsDirectory(backupDirectory), snapshotId, 'manifest');
}

async function listAllSnapshotIds(backupDirectory: string): Promise<string[]> {
  const directory = getSnapshotsDirectory(backupDirectory);
  const names = existsSync(directory) ? await readdir(directory) : [];
  return names.filter((name) => SNAPSHOT_ID_PATTERN.test(name));
}

/** Returns the ids of the complete snapshots, newest first. */
export async function listSnapshotIds(backupDirectory: string): Promise<string[]> {
  const ids = await listAllSnapshotIds(backupDirectory);
  return ids
    .filter((id) => existsSync(getManifestPath(backupDirectory, id)))
    .sort()
    .reverse();
}

export async function deleteSnapshot(backupDirectory: string, snapshotId: string): Promise<void> {
  const manifestPath = getManifestPath(backupDirectory, snapshotId);
  // Deleted first, so that an interrupted deletion leaves an incomplete snapshot.
  await rm(manifestPath, { force: true });
  await rm(path.dirname(manifestPath), { recursive: true, force: true });
}

/** The caller must hold the backup lock. */
export async function deleteIncompleteData(backupDirectory: string): Promise<void> {
  const snapshotsDirectory = getSnapshotsDirectory(backupDirectory);
  for (const id of await listAllSnapshotIds(backupDirectory)) {
    // Not `existsSync`, which reports an I/O error as a missing manifest.
    const fileNames = await readdir(path.join(snapshotsDirectory, id));
    if (!fileNames.includes('manifest')) await deleteSnapshot(backupDirectory, id);
  }
  await createDiskStore(snapshotsDirectory).deleteInterruptedWrites(0);
  await createBackupObjectStore(backupDirectory).deleteInterruptedWrites(0);
}
