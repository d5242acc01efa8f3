import { findDuplicateUris } from '@drawerful/app/src/services/import/findDuplicateUris';
import { listDuplicateFiles } from '@drawerful/app/src/services/import/importPlan';
import {
  buildPlan,
  createFolders,
  inspectEntries,
  runImport,
} from '@drawerful/app/src/services/import/index';
import {
  IMPORT_COLLECTION,
  type ImportRecord,
} from '@drawerful/app/src/services/import/importRecord';
import { createRecordScope } from '@drawerful/app/src/services/records/recordScope';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createOwner, type MemberClient } from '../helpers/cabinet';
import { createPdf } from '../helpers/files';
import { createIncomingFile } from '../helpers/memoryDevice';
import { getSharedServer } from '../helpers/sharedServer';
import { createSignedInDevice } from './serverDevice';

const server = await getSharedServer();
let owner: MemberClient;
let client: Awaited<ReturnType<typeof createSignedInDevice>>;
let pdf: Buffer;

beforeAll(async () => {
  pdf = await createPdf();
});
beforeEach(async () => {
  owner = await createOwner(server);
  client = await createSignedInDevice(owner);
});

async function createPlan(paths: string[], content = pdf) {
  const { api, device } = client;
  const entries = paths.map((path) => {
    const directoryNames = path.split('/');
    const name = directoryNames.pop() ?? '';
    return { directoryNames, name, file: createIncomingFile(content, name) };
  });
  const context = { cabinet: await api.cabinet.getCabinet(), canCreateFolders: true };
  return buildPlan(await inspectEntries(device.files, entries), {}, context);
}

async function importPaths(paths: string[], content = pdf) {
  const { api, device, scope } = client;
  const plan = await createPlan(paths, content);
  const dependencies = { ...client, records: createRecordScope(device, scope), timeZone: 'UTC' };
  return runImport(dependencies, plan, await createFolders(api.cabinet, plan.groups));
}

function runQueue() {
  return client.queue.runDueJobs(new AbortController().signal);
}

function listImportRecords() {
  return createRecordScope(client.device, client.scope).listRecords<ImportRecord>(
    IMPORT_COLLECTION,
  );
}

it('skips a file that is queued for the same folder', async () => {
  await importPaths(['AP/a.pdf']);
  const { skippedFiles } = await importPaths(['AP/b.pdf']);
  expect(skippedFiles).toEqual([{ path: 'AP/b.pdf', reason: 'duplicate' }]);
});

it('skips a file that the folder already shows', async () => {
  await importPaths(['AP/a.pdf']);
  await runQueue();
  const { skippedFiles } = await importPaths(['AP/a.pdf']);
  expect(skippedFiles).toEqual([{ path: 'AP/a.pdf', reason: 'duplicate' }]);
});

it('stores one copy of a file that a directory holds twice', async () => {
  await importPaths(['AP/a.pdf', 'AP/b.pdf']);
  expect(client.device.countStoredFiles()).toBe(1);
});

it('keeps the original of a file and its copy', async () => {
  const { skippedFiles } = await importPaths(['AP/Same copy.pdf', 'AP/Same.pdf']);
  expect(skippedFiles).toEqual([{ path: 'AP/Same copy.pdf', reason: 'duplicate' }]);
});

it('queues the same file for two folders', async () => {
  expect(await importPaths(['AP/a.pdf', 'AR/a.pdf'])).toMatchObject({ queuedCount: 2 });
});

it('marks a file sensitive by its own name', async () => {
  await importPaths(['AP/Payroll March.pdf']);
  await runQueue();
  const { body } = await owner.get(`/folders/${owner.folderIds.AP}/documents`);
  expect(body.items).toMatchObject([{ name: 'Payroll March', sensitive: true }]);
});

it('records how many files were left when storage fails', async () => {
  vi.spyOn(client.device.files, 'storeFile').mockRejectedValue(new Error('Quota exceeded'));
  await expect(importPaths(['AP/a.pdf'])).rejects.toThrow('Quota exceeded');
  expect(await listImportRecords()).toMatchObject([{ remainingCount: 1, queuedCount: 0 }]);
});

describe('an interrupted import', () => {
  beforeEach(async () => {
    vi.spyOn(client.device.files, 'storeFile').mockRejectedValueOnce(new Error('Quota exceeded'));
    await expect(importPaths(['AP/a.pdf', 'AP/b.pdf'])).rejects.toThrow('Quota exceeded');
  });

  it.each([
    ['is completed by the same files', ['AP/a.pdf', 'AP/b.pdf'], 0],
    ['is not completed by fewer files', ['AP/a.pdf'], 1],
    ['is not completed by another directory', ['AR/a.pdf', 'AR/b.pdf'], 1],
  ])('%s', async (_title, paths, interruptedCount) => {
    await importPaths(paths);
    const records = await listImportRecords();
    expect(records.filter(({ remainingCount }) => remainingCount > 0)).toHaveLength(
      interruptedCount,
    );
  });
});

it('counts a discarded job as skipped', async () => {
  await importPaths(['AP/corrupt.pdf'], Buffer.from('%PDF-corrupt'));
  await runQueue();
  for (const job of client.queue.getSnapshot() ?? []) await client.queue.discardJob(job.localId);
  expect(await listImportRecords()).toMatchObject([
    { queuedCount: 0, skippedFiles: [{ path: 'corrupt.pdf' }] },
  ]);
});

describe("a plan's duplicates", () => {
  async function listDuplicatePaths(plan) {
    const uris = await findDuplicateUris(client, plan.groups, new AbortController().signal);
    return listDuplicateFiles(plan, uris).map(({ path }) => path);
  }

  it('include a file that is queued for its folder', async () => {
    await importPaths(['AP/a.pdf']);
    expect(await listDuplicatePaths(await createPlan(['AP/b.pdf', 'AR/b.pdf']))).toEqual([
      'AP/b.pdf',
    ]);
  });

  it('include a file that its folder already shows', async () => {
    await importPaths(['AP/a.pdf']);
    await runQueue();
    expect(await listDuplicatePaths(await createPlan(['AP/b.pdf', 'AR/b.pdf']))).toEqual([
      'AP/b.pdf',
    ]);
  });

  it('include the second copy of a file for a new folder', async () => {
    expect(await listDuplicatePaths(await createPlan(['New/a.pdf', 'New/b.pdf']))).toEqual([
      'New/b.pdf',
    ]);
  });

  it("are found without reading a new folder's only file of its size", async () => {
    const hashFile = vi.spyOn(client.device.files, 'hashFile');
    await listDuplicatePaths(await createPlan(['New/a.pdf']));
    expect(hashFile).not.toHaveBeenCalled();
  });

  it('are found again without reading a file twice', async () => {
    const hashFile = vi.spyOn(client.device.files, 'hashFile');
    const plan = await createPlan(['AP/a.pdf']);
    await listDuplicatePaths(plan);
    await listDuplicatePaths(plan);
    expect(hashFile).toHaveBeenCalledOnce();
  });
});
