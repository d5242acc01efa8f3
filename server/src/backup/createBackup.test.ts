import { mkdir, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { invertLastByte } from '@drawerful/test/helpers/backup';
import {
  addMember,
  createOwner,
  uploadDocument,
  type MemberClient,
} from '@drawerful/test/helpers/cabinet';
import { listFilePaths } from '@drawerful/test/helpers/pages';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { getOriginalLocation } from '../pages/originals';
import { files } from '../pages/tables';
import { createBackup, createBackupIfDue } from './createBackup';
import { listSnapshotIds, parseSnapshotTime } from './layout';
import { openSnapshot } from './snapshot';
import { loadBackupState } from './state';
import { backupState } from './tables';

const HOUR_MS = 3_600_000;

let server: TestServer;
let owner: MemberClient;
let backupDirectory: string;
let originalPath: string;
let copyPath: string;

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  owner = await createOwner(server);
  await uploadDocument(owner, { name: 'Harbor lease' });
  const { settings, database } = server.dependencies;
  const [file] = await database.select().from(files);
  const { key } = getOriginalLocation(file);
  backupDirectory = settings.backupDirectory;
  originalPath = path.join(settings.dataDirectory, key);
  copyPath = path.join(backupDirectory, 'objects', key);
});
beforeEach(async () => {
  server.clock.resetTime();
  await server.dependencies.database.delete(backupState);
  await rm(backupDirectory, { recursive: true, force: true });
});
afterEach(() => vi.unstubAllEnvs());
afterAll(() => server.close());

async function corruptOriginal() {
  await invertLastByte(originalPath);
  onTestFinished(() => invertLastByte(originalPath));
}

/** Without an earlier snapshot, the next backup reads every copy. */
function deleteSnapshots() {
  return rm(path.join(backupDirectory, 'snapshots'), { recursive: true });
}

async function runFailingBackup() {
  vi.stubEnv('PATH', backupDirectory);
  await expect(createBackup(server.dependencies)).rejects.toThrow('pg_dump failed: not on PATH');
  vi.unstubAllEnvs();
}

async function runInterruptedBackup() {
  await expect(createBackup(server.dependencies, AbortSignal.abort())).rejects.toThrow();
}

async function getHealth() {
  return (await owner.get('/backup')).body.health;
}

describe('a backup', () => {
  test('copies only new files', async () => {
    const first = await createBackup(server.dependencies);
    await uploadDocument(owner);
    const { fileCounts } = await createBackup(server.dependencies);
    expect(fileCounts).toEqual({ copied: 1, unchanged: first.fileCounts.copied, damaged: 0 });
  });

  test('writes no plaintext', async () => {
    await createBackup(server.dependencies);
    const filePaths = await listFilePaths(backupDirectory);
    const contents = await Promise.all(filePaths.map((filePath) => readFile(filePath, 'latin1')));
    expect(contents.join('')).not.toMatch(new RegExp(`PGDMP|Harbor lease|${owner.businessId}`));
  });

  test('replaces a truncated copy', async () => {
    await createBackup(server.dependencies);
    await truncate(copyPath);
    await createBackup(server.dependencies);
    expect(await readFile(copyPath)).toEqual(await readFile(originalPath));
  });

  test('replaces an altered copy when it reads it again', async () => {
    await createBackup(server.dependencies);
    await invertLastByte(copyPath);
    await deleteSnapshots();
    await createBackup(server.dependencies);
    expect(await readFile(copyPath)).toEqual(await readFile(originalPath));
  });

  test('keeps a good copy of a damaged original', async () => {
    await createBackup(server.dependencies);
    const expectedCopy = await readFile(copyPath);
    await corruptOriginal();
    await deleteSnapshots();
    await createBackup(server.dependencies);
    expect(await readFile(copyPath)).toEqual(expectedCopy);
  });

  test('fails on a damaged original without a copy, but still saves the rest', async () => {
    await corruptOriginal();
    await expect(createBackup(server.dependencies)).rejects.toThrow('without 1 damaged');
    expect(await listSnapshotIds(backupDirectory)).toHaveLength(1);
  });

  test('waits for a concurrent backup', async () => {
    const results = await Promise.all([1, 2].map(() => createBackup(server.dependencies)));
    expect(results.filter(({ fileCounts }) => fileCounts.copied === 0)).toHaveLength(1);
  });

  test('refuses the directory of a different database', async () => {
    await createBackup(server.dependencies);
    const otherServer = await startTestServer({
      env: { BACKUP_DIR: backupDirectory, LOG_LEVEL: 'silent' },
    });
    onTestFinished(() => otherServer.close());
    await expect(createBackup(otherServer.dependencies)).rejects.toThrow('a different database');
  });

  test('deletes expired snapshots', async () => {
    server.clock.setTime('2030-03-05T12:00');
    const { snapshotId: expiredId } = await createBackup(server.dependencies);
    await createBackup(server.dependencies);
    server.clock.advanceTime(48 * HOUR_MS);
    await createBackup(server.dependencies);
    expect(await listSnapshotIds(backupDirectory)).not.toContain(expiredId);
  });
});

describe('an interrupted backup', () => {
  test('leaves the earlier one as the newest, intact', async () => {
    const { snapshotId } = await createBackup(server.dependencies);
    await runInterruptedBackup();
    expect(await listSnapshotIds(backupDirectory)).toEqual([snapshotId]);
    await openSnapshot(server.dependencies.settings, snapshotId).verifyParts();
  });

  test('is deleted by the next one', async () => {
    const directory = path.join(backupDirectory, 'snapshots', '2020-01-01T00-00-00-000Z');
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, 'database'), 'partial');
    await createBackup(server.dependencies);
    await expect(readdir(directory)).rejects.toThrow('ENOENT');
  });

  test('is not a failure', async () => {
    await runInterruptedBackup();
    expect(await getHealth()).toBe('pending');
  });

  test('is a failure when it keeps recurring', async () => {
    for (let attempt = 0; attempt < 4; attempt += 1) await runInterruptedBackup();
    expect(await getHealth()).toBe('failed');
  });
});

describe('the schedule check', () => {
  test('backs up once when it runs twice', async () => {
    await createBackupIfDue(server.dependencies);
    await createBackupIfDue(server.dependencies);
    expect(await listSnapshotIds(backupDirectory)).toHaveLength(1);
  });

  test('catches up after downtime', async () => {
    await createBackupIfDue(server.dependencies);
    server.clock.advanceTime(80 * HOUR_MS);
    await createBackupIfDue(server.dependencies);
    expect(await listSnapshotIds(backupDirectory)).toHaveLength(2);
  });
});

describe('GET /backup', () => {
  test('keeps the time of the last good backup after a failure', async () => {
    const { snapshotId } = await createBackup(server.dependencies);
    await runFailingBackup();
    const lastSuccessAt = parseSnapshotTime(snapshotId).toISOString();
    expect((await owner.get('/backup')).body).toEqual({ health: 'failed', lastSuccessAt });
  });

  test('reports a recovery', async () => {
    await runFailingBackup();
    await createBackup(server.dependencies);
    expect(await getHealth()).toBe('ok');
  });

  test('reports an overdue backup', async () => {
    await createBackup(server.dependencies);
    server.clock.advanceTime(37 * HOUR_MS);
    expect(await getHealth()).toBe('overdue');
  });

  test('is refused to a member', async () => {
    const member = await addMember(server, owner);
    expect((await member.get('/backup')).status).toBe(403);
  });
});

describe('a failure', () => {
  test('is mailed to owners only', async () => {
    const newOwner = await createOwner(server);
    const member = await addMember(server, newOwner);
    await runFailingBackup();
    await expect
      .poll(() => server.mailbox.listMessages(newOwner.email), { timeout: 15_000 })
      .toMatchObject([
        { subject: 'Your Drawerful backup failed', text: expect.stringContaining('/app/account') },
      ]);
    expect(server.mailbox.listMessages(member.email)).toEqual([]);
  });

  test('is not notified again on the same day', async () => {
    const { database } = server.dependencies;
    await runFailingBackup();
    const { lastNotifiedAt } = await loadBackupState(database);
    await runFailingBackup();
    expect(await loadBackupState(database)).toMatchObject({ lastNotifiedAt });
  });
});
