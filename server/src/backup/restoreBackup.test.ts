import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createRestoreTarget, invertLastByte } from '@drawerful/test/helpers/backup';
import { createOwner, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { listFilePaths } from '@drawerful/test/helpers/pages';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { documents } from '../documents/tables';
import { createBackup } from './createBackup';
import { loadDatabaseDump } from './postgresTools';
import { restoreBackup } from './restoreBackup';
import { openSnapshot } from './snapshot';

let server: TestServer;
let olderId: string;
let newestId: string;
let backupDirectory: string;

beforeAll(async () => {
  server = await startTestServer();
  ({ backupDirectory } = server.dependencies.settings);
  const owner = await createOwner(server);
  await uploadDocument(owner);
  ({ snapshotId: olderId } = await createBackup(server.dependencies));
  await uploadDocument(owner);
  ({ snapshotId: newestId } = await createBackup(server.dependencies));
});
afterAll(() => server.close());

async function corruptFile(filePath: string) {
  await invertLastByte(filePath);
  onTestFinished(() => invertLastByte(filePath));
}

test('an older backup can be named', async () => {
  const target = await createRestoreTarget(server);
  await restoreBackup(target, olderId);
  expect(await target.database.$count(documents)).toBe(1);
});

test('a backup can be named by its path with a trailing slash', async () => {
  const target = await createRestoreTarget(server);
  const { snapshotId } = await restoreBackup(target, `${backupDirectory}/snapshots/${olderId}/`);
  expect(snapshotId).toBe(olderId);
});

test('a path outside BACKUP_DIR is refused', async () => {
  const otherPath = `${backupDirectory}-offsite/snapshots/${olderId}`;
  await expect(restoreBackup(server.dependencies, otherPath)).rejects.toThrow('No backup in');
});

test('an unknown name lists the available backups', async () => {
  await expect(restoreBackup(server.dependencies, 'yesterday')).rejects.toThrow(olderId);
});

test('a wrong key is refused before anything is written', async () => {
  const target = await createRestoreTarget(server, { encryptionKey: randomBytes(32) });
  await expect(restoreBackup(target)).rejects.toThrow('ENCRYPTION_KEY is not the key');
  expect(await listFilePaths(target.settings.dataDirectory)).toEqual([]);
});

test('a key mismatch names the newest backup that the key opens', async () => {
  const target = await createRestoreTarget(server, { encryptionKey: randomBytes(32) });
  const snapshot = openSnapshot(target.settings, '2001-01-01T00-00-00-000Z');
  await snapshot.writeManifest({ sequenceNumber: 0, oldestFileId: null });
  onTestFinished(() =>
    rm(path.join(backupDirectory, 'snapshots', snapshot.id), { recursive: true }),
  );
  await expect(restoreBackup(target)).rejects.toThrow(`this key opens is ${snapshot.id}`);
});

test('a database in use is refused', async () => {
  await expect(restoreBackup(server.dependencies)).rejects.toThrow('is in use');
});

test('an altered dump is refused', async () => {
  await corruptFile(path.join(backupDirectory, 'snapshots', newestId, 'database'));
  await expect(restoreBackup(await createRestoreTarget(server))).rejects.toThrow('is damaged');
});

test('a damaged copy is counted, and the rest is restored', async () => {
  const [copyPath] = await listFilePaths(path.join(backupDirectory, 'objects'));
  await corruptFile(copyPath);
  const { fileCounts } = await restoreBackup(await createRestoreTarget(server));
  expect(fileCounts).toMatchObject({ unchanged: 1, damaged: 1 });
});

test('a restore that failed while copying files can be run again', async () => {
  const target = await createRestoreTarget(server);
  vi.spyOn(target.objectStore, 'putObject').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(restoreBackup(target)).rejects.toThrow('ENOSPC');
  expect((await restoreBackup(target)).fileCounts).toMatchObject({ unchanged: 2, damaged: 0 });
});

test('a restore that was interrupted while loading the dump can be run again', async () => {
  const target = await createRestoreTarget(server);
  const dump = await buffer(await openSnapshot(target.settings, newestId).openPart('database'));
  const truncatedDump = Readable.from([dump.subarray(0, -200)]);
  await expect(loadDatabaseDump(target.settings.databaseUrl, truncatedDump)).rejects.toThrow(
    'pg_restore failed',
  );
  await restoreBackup(target);
  expect(await target.database.$count(documents)).toBe(2);
});
