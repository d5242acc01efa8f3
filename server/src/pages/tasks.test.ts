import {
  addMember,
  createDocument,
  createOwner,
  uploadDocument,
  type MemberClient,
} from '@drawerful/test/helpers/cabinet';
import { createJpeg } from '@drawerful/test/helpers/files';
import { findMarkerQuadrant, putFile } from '@drawerful/test/helpers/pages';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { getPreviewLocation } from './previews';
import { listPageSources } from './queries';
import { markStalledUploadsTask } from './tasks';

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer({ prerendersPreviews: true });
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
});

/** Uploads one of two files, advances the clock and runs the task. Returns the document's id. */
async function createPartialUpload(ageHours: number) {
  const { id } = await createDocument(owner, { folderId: owner.folderIds.AP, fileCount: 2 });
  await putFile(owner, id, 0, await createJpeg());
  server.clock.advanceTime(ageHours * 3_600_000);
  await markStalledUploadsTask.run(server.dependencies);
  return id;
}

/** Returns a "failed" sensitive document's id and its creator, who has no sensitive access. */
async function createFailedSensitiveUpload() {
  const creator = await addMember(server, owner);
  const fields = { folderId: owner.folderIds.AP, fileCount: 2, sensitive: true };
  const { id } = await createDocument(creator, fields);
  await putFile(creator, id, 0, await createJpeg());
  server.clock.advanceTime(24 * 3_600_000);
  await markStalledUploadsTask.run(server.dependencies);
  return { id, creator };
}

async function getStatus(documentId: string) {
  return (await owner.get(`/documents/${documentId}`)).body.status;
}

test('a job stores the thumbnail of an upload', async () => {
  const { database, fileStore } = server.dependencies;
  const [source] = await listPageSources(database, (await uploadDocument(owner)).id);

  const thumbnail = await vi.waitFor(
    () => fileStore.readFile(getPreviewLocation(source, 'thumb')),
    30_000,
  );

  expect(await findMarkerQuadrant(thumbnail)).toBe('top-left');
});

test('an upload younger than a day stays "uploading"', async () => {
  expect(await getStatus(await createPartialUpload(23))).toBe('uploading');
});

test('an upload stalled for a day is listed for colleagues as "failed", with its pages', async () => {
  const member = await addMember(server, owner);
  const id = await createPartialUpload(24);

  const { body } = await member.get(`/folders/${owner.folderIds.AP}/documents`);

  expect(body.items).toMatchObject([{ id, status: 'failed', pageCount: 1 }]);
});

test('a "failed" document can still be finished', async () => {
  const id = await createPartialUpload(24);

  await putFile(owner, id, 1, await createJpeg());

  expect(await getStatus(id)).toBe('filed');
});

test('a page added by a colleague does not finish a "failed" document', async () => {
  const member = await addMember(server, owner);
  const id = await createPartialUpload(24);

  const response = await putFile(member, id, 1, await createJpeg());

  expect(response.status).toBe(200);
  expect(await getStatus(id)).toBe('failed');
});

test('a creator without sensitive access can send the rest of a "failed" sensitive document', async () => {
  const { id, creator } = await createFailedSensitiveUpload();

  await putFile(creator, id, 1, await createJpeg());

  expect(await getStatus(id)).toBe('filed');
});

test('a creator without sensitive access can finish a "failed" sensitive document as it is', async () => {
  const { id, creator } = await createFailedSensitiveUpload();

  await creator.post(`/documents/${id}/finish`);

  expect(await getStatus(id)).toBe('filed');
});

test('a creator without sensitive access cannot read a "failed" sensitive document', async () => {
  const { id, creator } = await createFailedSensitiveUpload();

  expect((await creator.get(`/documents/${id}`)).status).toBe(403);
});

test('a colleague without sensitive access cannot add to a "failed" sensitive document', async () => {
  const { id } = await createFailedSensitiveUpload();
  const colleague = await addMember(server, owner);

  expect((await putFile(colleague, id, 1, await createJpeg())).status).toBe(403);
});
