import { randomUUID } from 'node:crypto';
import { createOwner, uploadDocument, type MemberClient } from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ObjectNotFoundError } from './objectStore';
import { confirmPendingFile, deleteOrphanedFiles, writePendingFile } from './pendingFiles';

const HOUR_MS = 60 * 60_000;
const CONTENT = Buffer.from('Invoice');

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer({ tasks: [] });
  owner = await createOwner(server);
});
afterAll(() => server.close());

/** Leaves the state of an upload that crashed between its file write and its commit. */
async function storePendingFile() {
  const location = { businessId: owner.businessId, key: `originals/${randomUUID()}` };
  await writePendingFile(server.dependencies, location, CONTENT);
  return location;
}

async function runSweepAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  await deleteOrphanedFiles(server.dependencies);
}

test('an uncommitted original is deleted after a day', async () => {
  const location = await storePendingFile();

  await runSweepAfter(25 * HOUR_MS);

  await expect(server.dependencies.fileStore.readFile(location)).rejects.toThrow(
    ObjectNotFoundError,
  );
});

test('an uncommitted original is kept for a day', async () => {
  const location = await storePendingFile();

  await runSweepAfter(23 * HOUR_MS);

  expect(await server.dependencies.fileStore.readFile(location)).toEqual(CONTENT);
});

test('a committed original is kept', async () => {
  const pdf = await createPdf();
  const { id } = await uploadDocument(owner, { files: [pdf] });

  await runSweepAfter(25 * HOUR_MS);

  expect((await owner.get(`/documents/${id}/pdf`)).body).toEqual(pdf);
});

test('an original that the database does not know is kept', async () => {
  const location = { businessId: owner.businessId, key: `originals/${randomUUID()}` };
  await server.dependencies.fileStore.writeFile(location, CONTENT);

  await runSweepAfter(25 * HOUR_MS);

  expect(await server.dependencies.fileStore.readFile(location)).toEqual(CONTENT);
});

test('an original that is pending in a restored table is kept', async () => {
  const location = await storePendingFile();
  await server.dependencies.database.$client.query(`
    create table restored_table (like pending_files including all);
    insert into restored_table select * from pending_files;
    drop table pending_files;
    alter table restored_table rename to pending_files;
  `);

  await runSweepAfter(25 * HOUR_MS);

  expect(await server.dependencies.fileStore.readFile(location)).toEqual(CONTENT);
});

test('an upload cannot commit after its original was swept', async () => {
  const { key } = await storePendingFile();
  await runSweepAfter(25 * HOUR_MS);

  const commit = server.dependencies.database.transaction((transaction) =>
    confirmPendingFile(transaction, key),
  );

  await expect(commit).rejects.toThrow('No pending file');
});
