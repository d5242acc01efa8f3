import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { listEvents, putFile } from '@drawerful/test/helpers/pages';
import { downloadPageTexts, putPageLayout, uploadPdf } from '@drawerful/test/helpers/pageTools';
import { waitForReading } from '@drawerful/test/helpers/reading';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer({ readsPages: true });
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
});

test('reordering changes the PDF', async () => {
  const document = await uploadPdf(owner, ['a', 'b', 'c']);
  await putPageLayout(owner, document, [2, 0, 1]);

  expect(await downloadPageTexts(owner, document.id)).toEqual(['c', 'a', 'b']);
});

test('the thumbnail and page count follow an edit', async () => {
  const document = await uploadPdf(owner, ['a', 'b']);
  const { body } = await putPageLayout(owner, document, [], {
    pages: [{ index: 1, rotation: 90 }],
  });

  expect(body).toMatchObject({ pageCount: 1, firstPage: { index: 1, rotation: 90 } });
});

test('a page that is added after reordering comes last', async () => {
  const document = await uploadPdf(owner, ['a', 'b']);
  await putPageLayout(owner, document, [1, 0]);
  await putFile(owner, document.id, 2, await createPdf({ pageTexts: ['c'] }));

  expect(await downloadPageTexts(owner, document.id)).toEqual(['b', 'a', 'c']);
});

test('restoring a removed page serves the original bytes again', async () => {
  const pdf = await createPdf({ pageTexts: ['a', 'b'] });
  const document = await uploadDocument(owner, { files: [pdf] });
  const { body: edited } = await putPageLayout(owner, document, [1]);
  await putPageLayout(owner, edited, [0, 1]);

  expect((await owner.get(`/documents/${document.id}/pdf`)).body).toEqual(pdf);
});

test("search ignores a removed page's text", async () => {
  const document = await uploadPdf(owner, ['walrus', 'pelican'], { name: 'Stack' });
  await waitForReading(server, document.id);
  await putPageLayout(owner, document, [0]);

  expect(await listNames(owner, '/search?q=walrus')).toEqual(['Stack']);
  expect(await listNames(owner, '/search?q=pelican')).toEqual([]);
});

test('a member cannot list, view or restore a page that someone else removed', async () => {
  const member = await addMember(server, owner);
  const document = await uploadPdf(owner, ['a', 'b'], { folderId: owner.folderIds.AP });
  const { body: edited } = await putPageLayout(owner, document, [0]);
  const path = `/documents/${document.id}/page-layout`;

  expect((await member.get(path)).body.removedPages).toEqual([]);
  expect((await member.get(`${path}/1`)).status).toBe(404);
  expect((await putPageLayout(member, edited, [0, 1])).status).toBe(404);
});

test('a member can restore a page that they removed', async () => {
  const member = await addMember(server, owner);
  const document = await uploadPdf(owner, ['a', 'b'], { folderId: owner.folderIds.AP });
  const { body: edited } = await putPageLayout(member, document, [0]);

  expect((await putPageLayout(member, edited, [0, 1])).body.pageCount).toBe(2);
});

test("an outdated edit is refused instead of removing a colleague's new page", async () => {
  const document = await uploadPdf(owner, ['a', 'b']);
  await putFile(owner, document.id, 2, await createPdf());

  expect((await putPageLayout(owner, document, [1, 0])).body.code).toBe('pages_changed');
});

test.each([[[]], [[0, 0]]])('the page list %j is invalid', async (indexes) => {
  const document = await uploadPdf(owner, ['a']);

  expect((await putPageLayout(owner, document, indexes)).status).toBe(400);
});

test('an edit is audited', async () => {
  const document = await uploadPdf(owner, ['a', 'b', 'c']);
  await putPageLayout(owner, document, [2, 0]);

  expect(await listEvents(owner, document.id, 'edit_pages')).toMatchObject([
    { after: { removedIndexes: [1], restoredIndexes: [], rotatedIndexes: [], isReordered: true } },
  ]);
});
