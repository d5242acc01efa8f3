import { truncate } from 'node:fs/promises';
import path from 'node:path';
import {
  addMember,
  createDocument,
  createOwner,
  type MemberClient,
  requireSuccess,
  setMemberAccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import {
  createExportPath,
  downloadExport,
  listPdfPaths,
  parseCsv,
  readZip,
} from '@drawerful/test/helpers/exports';
import { createPdf, padFile } from '@drawerful/test/helpers/files';
import { listEvents, putFile } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getOriginalLocation } from '../pages/originals';
import { listPageSources } from '../pages/queries';

/** More than the loopback socket buffers hold, so an unread download stalls in this file. */
const LARGE_FILE_BYTES = 24_000_000;

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function truncateOriginals(documentId: string) {
  const { database, settings } = server.dependencies;
  for (const { file } of await listPageSources(database, documentId)) {
    const filePath = path.join(settings.dataDirectory, getOriginalLocation(file).key);
    await truncate(filePath, Math.floor(file.byteCount / 2));
  }
}

async function listProblems() {
  return parseCsv((await downloadExport(owner))['PROBLEMS.csv']);
}

test('a document that cannot be assembled is reported', async () => {
  await truncateOriginals((await uploadDocument(owner, { name: 'Damaged' })).id);

  expect(await listProblems()).toMatchObject([
    { Name: 'Damaged', File: '', Problem: expect.stringContaining('Not included') },
  ]);
});

test('a PDF that fails while it is streamed is reported', async () => {
  const files = [padFile(await createPdf(), 5_000_000)];
  await truncateOriginals((await uploadDocument(owner, { name: 'Damaged', files })).id);

  expect(await listProblems()).toMatchObject([
    { Name: 'Damaged', Problem: expect.stringContaining('cut off') },
  ]);
});

test('the documents after a damaged one are exported', async () => {
  await truncateOriginals((await uploadDocument(owner)).id);
  await uploadDocument(owner, { name: 'Intact' });

  expect(listPdfPaths(await downloadExport(owner))).toEqual(['Filing Basket/Intact.pdf']);
});

test('a partly uploaded document is reported', async () => {
  const { id } = await createDocument(owner, { fileCount: 2 });
  await requireSuccess(putFile(owner, id, 0, await createPdf()));

  expect(await listProblems()).toMatchObject([{ Problem: expect.stringContaining('Incomplete') }]);
});

describe('during a download', () => {
  let member: MemberClient;
  let response: Response;
  let laterDocumentId: string;

  async function startDownload() {
    const url = server.url + (await createExportPath(member));
    response = await fetch(url, { headers: { authorization: `Bearer ${member.token}` } });
  }

  beforeEach(async () => {
    const { AP, HR } = owner.folderIds;
    const files = [padFile(await createPdf(), LARGE_FILE_BYTES)];
    member = await addMember(server, owner, { sensitiveAccess: true });
    await uploadDocument(owner, { name: 'Large', folderId: AP, files });
    laterDocumentId = (await uploadDocument(owner, { folderId: HR })).id;
  });

  test('a loss of access excludes the documents that are not yet sent', async () => {
    await startDownload();

    await setMemberAccess(server, member, { sensitiveAccess: false });

    const entries = readZip(Buffer.from(await response.arrayBuffer()));
    expect(listPdfPaths(entries)).toEqual(['Main/AP/Large.pdf']);
  });

  test("the member's removal aborts the response", async () => {
    await startDownload();

    await requireSuccess(owner.delete(`/members/${member.memberId}`));

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  test('a cancellation writes no share event for the documents that are not yet sent', async () => {
    const openFile = vi.spyOn(server.dependencies.fileStore, 'openFile');
    onTestFinished(() => openFile.mockRestore());
    await startDownload();
    const openStream = await openFile.mock.results[0]?.value;

    await response.body?.cancel();
    await vi.waitUntil(() => openStream.destroyed, { timeout: 10_000 });

    expect(await listEvents(owner, laterDocumentId, 'share')).toEqual([]);
  });
});
