import { hkdfSync } from 'node:crypto';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import * as z from 'zod';
import type { Settings } from '../settings';
import { createDiskStore } from '../storage/diskStore';
import { decryptFile, encryptFile } from '../storage/fileCipher';
import { computeKeyFingerprint } from '../storage/keyCheck';
import { BackupError } from './backupError';
import { getSnapshotsDirectory } from './layout';

const FORMAT_VERSION = 1;
const KEY_BYTES = 32;
const SNAPSHOT_PARTS = ['database', 'files'] as const;

type SnapshotPart = (typeof SNAPSHOT_PARTS)[number];

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** Derived from `ENCRYPTION_KEY`. It distinguishes a wrong key from a damaged snapshot. */
  keyFingerprint: z.string(),
  /** One more than the previous snapshot's. */
  sequenceNumber: z.int(),
  /** Identifies the database, since files are never deleted. Null if it has none. */
  oldestFileId: z.guid().nullable(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Snapshot {
  id: string;
  /** The fingerprint of the current `ENCRYPTION_KEY`. */
  keyFingerprint: string;
  writePart(part: SnapshotPart, plaintext: AsyncIterable<Uint8Array>): Promise<void>;
  openPart(part: SnapshotPart): Promise<Readable>;
  /** Decrypts every part to its end. Throws `BackupError` if one is missing or altered. */
  verifyParts(): Promise<void>;
  /** Marks the snapshot as complete. */
  writeManifest(fields: Pick<Manifest, 'sequenceNumber' | 'oldestFileId'>): Promise<void>;
  readManifest(): Promise<Manifest>;
}

function deriveBackupKey(encryptionKey: Buffer): Buffer {
  return Buffer.from(hkdfSync('sha256', encryptionKey, '', 'drawerful/backup', KEY_BYTES));
}

function createDamageError(snapshotId: string, fileName: string, cause: unknown): BackupError {
  return new BackupError(
    `Backup ${snapshotId} is damaged: its "${fileName}" file is missing, unreadable or altered.`,
    { cause },
  );
}

/** Returns a handle to the snapshot `id`, which need not exist yet. */
export function openSnapshot({ backupDirectory, encryptionKey }: Settings, id: string): Snapshot {
  const store = createDiskStore(getSnapshotsDirectory(backupDirectory));
  const keys = { version: FORMAT_VERSION, fileKey: deriveBackupKey(encryptionKey) };
  const keyFingerprint = computeKeyFingerprint(encryptionKey).toString('hex');

  async function openPart(part: SnapshotPart): Promise<Readable> {
    const objectKey = `${id}/${part}`;
    return decryptFile(keys, objectKey, await store.getObject(objectKey));
  }

  return {
    id,
    keyFingerprint,
    openPart,
    writePart(part, plaintext) {
      const objectKey = `${id}/${part}`;
      return store.putObject(objectKey, encryptFile(keys, objectKey, plaintext));
    },
    async verifyParts() {
      for (const part of SNAPSHOT_PARTS) {
        try {
          const plaintext = await openPart(part);
          await finished(plaintext.resume());
        } catch (cause) {
          throw createDamageError(id, part, cause);
        }
      }
    },
    writeManifest(fields) {
      const manifest: Manifest = { formatVersion: FORMAT_VERSION, keyFingerprint, ...fields };
      const content = Buffer.from(JSON.stringify(manifest));
      return store.putObject(`${id}/manifest`, Readable.from([content]));
    },
    async readManifest() {
      try {
        return manifestSchema.parse(await json(await store.getObject(`${id}/manifest`)));
      } catch (cause) {
        throw createDamageError(id, 'manifest', cause);
      }
    },
  };
}
