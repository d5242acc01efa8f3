import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  setLock,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import {
  downloadPageTexts,
  postMerge,
  putPageLayout,
  uploadPdf,
} from '@drawerful/test/helpers/pageTools';
import { assignReview, listReviewItems } from '@drawerful/test/helpers/review';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, test } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

test('pages follow the order of the documents', async () => {
  const source = await uploadPdf(owner, ['b', 'c']);
  const target = await uploadPdf(owner, ['a']);
  await postMerge(owner, [target, source]);

  expect(await downloadPageTexts(owner, target.id)).toEqual(['a', 'b', 'c']);
});

test('a source is neither listed nor restorable', async () => {
  const target = await uploadDocument(owner, { name: 'Target' });
  const source = await uploadDocument(owner);
  await postMerge(owner, [target, source]);

  expect(await listNames(owner, '/basket')).toEqual(['Target']);
  expect(await listNames(owner, '/trash')).toEqual([]);
  expect((await owner.post(`/documents/${source.id}/restore`)).status).toBe(403);
});

test("a source's removed page can be restored in the result", async () => {
  const source = await uploadPdf(owner, ['b', 'c']);
  await putPageLayout(owner, source, [0]);
  const { body: merged } = await postMerge(owner, [await uploadPdf(owner, ['a']), source]);
  await putPageLayout(owner, merged, [0, 1, 2]);

  expect(await downloadPageTexts(owner, merged.id)).toEqual(['a', 'b', 'c']);
});

test('a sensitive source makes the result sensitive', async () => {
  const documents = [await uploadDocument(owner), await uploadDocument(owner, { sensitive: true })];

  expect((await postMerge(owner, documents)).body.sensitive).toBe(true);
});

test("the first entry's creator does not gain a colleague's sensitive pages", async () => {
  const member = await addMember(server, owner);
  const target = await uploadDocument(member);
  await postMerge(owner, [target, await uploadDocument(owner, { sensitive: true })]);

  expect((await member.get(`/documents/${target.id}`)).status).toBe(403);
});

test('documents in different folders are refused', async () => {
  const filed = await uploadDocument(owner, { folderId: owner.folderIds.AP });
  const { body } = await postMerge(owner, [filed, await uploadDocument(owner)]);

  expect(body.message).toContain('different folders');
});

test('documents with different locks are refused', async () => {
  const locked = await uploadDocument(owner);
  await setLock(server, 'document', locked.id, [owner]);
  const { body } = await postMerge(owner, [await uploadDocument(owner), locked]);

  expect(body.message).toContain('different locks');
});

test('a PDF that needs a password is refused by name', async () => {
  const encrypted = await uploadDocument(owner, {
    name: 'Statement',
    files: [await createPdf({ userPassword: 'secret' })],
  });
  const { body } = await postMerge(owner, [await uploadDocument(owner), encrypted]);

  expect(body.message).toMatch(/needs a password.*"Statement"/);
});

test('the earliest due date and its reminder pass to the result', async () => {
  const target = await uploadDocument(owner, { dueDate: '2020-03-01' });
  await postMerge(owner, [target, await uploadDocument(owner, { dueDate: '2020-02-01' })]);

  expect(await listReviewItems(owner)).toMatchObject([
    { reason: 'due', date: '2020-02-01', document: { id: target.id, dueDate: '2020-02-01' } },
  ]);
});

test("a source's review request passes to the result", async () => {
  const [target, source] = [await uploadDocument(owner), await uploadDocument(owner)];
  await assignReview(owner, source.id, owner);
  await postMerge(owner, [target, source]);

  expect(await listReviewItems(owner)).toMatchObject([{ document: { id: target.id } }]);
});
