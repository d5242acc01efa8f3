import {
  addMember,
  createOwner,
  type MemberClient,
  requireSuccess,
  setLock,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import {
  createExportPath,
  downloadExport,
  listPdfPaths,
  parseCsv,
  readZip,
} from '@drawerful/test/helpers/exports';
import { createPdf } from '@drawerful/test/helpers/files';
import { listEvents } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { addMinutes } from 'date-fns';
import { beforeAll, beforeEach, expect, test } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let pdf: Buffer;

beforeAll(async () => {
  pdf = await createPdf();
});
beforeEach(async () => {
  owner = await createOwner(server, { displayName: 'Olivia' });
});

function uploadPdf(name: string, fields = {}) {
  return uploadDocument(owner, { name, folderId: owner.folderIds.AP, files: [pdf], ...fields });
}

test('a cabinet export has every PDF by drawer and folder, and both CSVs', async () => {
  await uploadPdf('Żółć 請求書');
  await uploadDocument(owner, { name: 'Receipt' });

  expect(Object.keys(await downloadExport(owner))).toEqual([
    'Main/AP/Żółć 請求書.pdf',
    'Filing Basket/Receipt.pdf',
    'index.csv',
    'history.csv',
  ]);
});

test('an unedited PDF is exported byte for byte', async () => {
  await uploadPdf('Bill');

  expect((await downloadExport(owner))['Main/AP/Bill.pdf']).toEqual(pdf);
});

test('a drawer export excludes the Filing Basket', async () => {
  await uploadPdf('Filed');
  await uploadPdf('Unfiled', { folderId: null });

  const entries = await downloadExport(owner, { drawerId: owner.drawerId });

  expect(listPdfPaths(entries)).toEqual(['Main/AP/Filed.pdf']);
});

test('a folder export includes both ends of its date range', async () => {
  for (const paperDate of ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01']) {
    await uploadPdf(paperDate, { paperDate });
  }

  const { body } = await owner.get(
    `/folders/${owner.folderIds.AP}/export?from=2025-01-01&to=2025-12-31`,
  );

  expect(listPdfPaths(readZip(body))).toEqual(['Main/AP/2025-01-01.pdf', 'Main/AP/2025-12-31.pdf']);
});

test('a reversed date range is refused', async () => {
  const { body } = await owner.post('/exports', { from: '2026-02-01', to: '2026-01-01' });

  expect(body.message).toContain("The last day can't be before the first day.");
});

test('a selected document that is locked before the download is excluded', async () => {
  const member = await addMember(server, owner);
  const open = await uploadPdf('Open');
  const locked = await uploadPdf('Locked');
  await uploadPdf('Unselected');
  const path = await createExportPath(member, { documentIds: [open.id, locked.id] });
  await setLock(server, 'document', locked.id, [owner]);

  const { body } = await member.get(path);

  expect(listPdfPaths(readZip(body))).toEqual(['Main/AP/Open.pdf']);
});

test('the preview counts documents, pages and sensitive documents', async () => {
  await uploadPdf('Bill', { files: [await createPdf({ pageTexts: ['One', 'Two'] })] });
  await uploadPdf('Offer', { folderId: owner.folderIds.HR });

  const { body } = await owner.post('/exports/preview', {});

  expect(body).toMatchObject({ documentCount: 2, pageCount: 3, sensitiveCount: 1 });
});

test("a colleague cannot download another person's export", async () => {
  const member = await addMember(server, owner);

  expect((await member.get(await createExportPath(owner))).status).toBe(403);
});

test('an export expires after an hour', async () => {
  const path = await createExportPath(owner);
  server.clock.setTime(addMinutes(server.clock.now(), 61).toISOString());

  expect((await owner.get(path)).status).toBe(403);
});

test('an exported document gets one share event', async () => {
  const { id } = await uploadPdf('Bill');

  await downloadExport(owner);

  expect(await listEvents(owner, id, 'share')).toHaveLength(1);
});

test('a HEAD request writes no share event', async () => {
  const { id } = await uploadPdf('Bill');

  await requireSuccess(owner.sendRequest('HEAD', await createExportPath(owner)));

  expect(await listEvents(owner, id, 'share')).toEqual([]);
});

test('index.csv describes each document', async () => {
  await uploadPdf('Acme, "March"', { paperDate: '2026-03-01', dueDate: '2026-04-01' });

  expect(parseCsv((await downloadExport(owner))['index.csv'])).toMatchObject([
    {
      Name: 'Acme, "March"',
      File: 'Main/AP/Acme, -March-.pdf',
      Problem: '',
      'Paper date': '2026-03-01',
      'Due date': '2026-04-01',
      Pages: '1',
      'Added by': 'Olivia',
    },
  ]);
});

test('history.csv lists events oldest first, with names in place of ids', async () => {
  const { id } = await uploadPdf('Bill');
  await requireSuccess(owner.patch(`/documents/${id}`, { folderId: owner.folderIds.Bank }));

  const rows = parseCsv((await downloadExport(owner))['history.csv']);

  expect(rows.slice(-2)).toMatchObject([
    { Who: 'Olivia', Action: 'Move', Before: 'Folder: AP', After: 'Folder: Bank' },
    { Who: 'Olivia', Action: 'Share or download', File: 'Main/Bank/Bill.pdf' },
  ]);
});

test('history.csv does not name a hidden folder that a document came from', async () => {
  const member = await addMember(server, owner, { allowedFolderIds: [owner.folderIds.Bank] });
  const { id } = await uploadPdf('Bill');
  await requireSuccess(owner.patch(`/documents/${id}`, { folderId: owner.folderIds.Bank }));

  const rows = parseCsv((await downloadExport(member))['history.csv']);

  expect(rows.find((row) => row.Action === 'Move')?.Before).toBe('Folder: Not available');
});

test.each(['index.csv', 'history.csv'])('%s starts with a byte order mark', async (path) => {
  expect((await downloadExport(owner))[path]?.toString('hex', 0, 3)).toBe('efbbbf');
});

test.each(['index.csv', 'history.csv'])('%s escapes names that are formulas', async (path) => {
  const names = ['=1+1', '+1+1', '-1+1', '@SUM(A1)'];
  for (const name of names) await uploadPdf(name);

  const rows = parseCsv((await downloadExport(owner))[path]);

  expect(new Set(rows.map((row) => row.Name))).toEqual(new Set(names.map((name) => `'${name}`)));
});
