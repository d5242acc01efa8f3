import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  setLock,
  updateDocumentRow,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

function getSearchPath(q: string) {
  return `/search?${new URLSearchParams({ q })}`;
}

function searchNames(client: MemberClient, query: string) {
  return listNames(client, getSearchPath(query));
}

function fileDocument(name: string, fields = {}) {
  return uploadDocument(owner, { name, folderId: owner.folderIds.AP, ...fields });
}

describe('documents', () => {
  test('every query word must match', async () => {
    await fileDocument('Acme invoice');
    await fileDocument('Acme lease');
    expect(await searchNames(owner, 'inv acme')).toEqual(['Acme invoice']);
  });

  test('results are ordered by paper date, then by arrival', async () => {
    await fileDocument('Bill one', { paperDate: '2024-05-01' });
    await fileDocument('Bill two', { paperDate: '2023-05-01' });
    await fileDocument('Bill three', { paperDate: '2024-05-01' });
    expect(await searchNames(owner, 'bill')).toEqual(['Bill three', 'Bill one', 'Bill two']);
  });

  test('a changed paper date changes the first page', async () => {
    const { id } = await fileDocument('Bill one', { paperDate: '2020-01-01' });
    await fileDocument('Bill two', { paperDate: '2021-01-01' });
    await fileDocument('Bill three', { paperDate: '2022-01-01' });
    await owner.patch(`/documents/${id}`, { paperDate: '2023-01-01' });
    expect(await listNames(owner, '/search?q=bill&limit=1')).toEqual(['Bill one']);
  });

  test('a renamed document is found by its new name only', async () => {
    const { id } = await fileDocument('Draft');
    await owner.patch(`/documents/${id}`, { name: 'Contract' });
    expect(await searchNames(owner, 'contract')).toEqual(['Contract']);
    expect(await searchNames(owner, 'draft')).toEqual([]);
  });

  test('a Filing Basket entry is found', async () => {
    await fileDocument('Acme invoice', { folderId: null });
    expect(await searchNames(owner, 'acme')).toEqual(['Acme invoice']);
  });

  test('a word with one typo finds the document', async () => {
    await fileDocument('Acme invoice');
    expect(await searchNames(owner, 'acme invoce')).toEqual(['Acme invoice']);
  });

  test('similar words are omitted when the query matches as typed', async () => {
    await fileDocument('March rent');
    await fileDocument('Marsh survey');
    expect(await searchNames(owner, 'march')).toEqual(['March rent']);
  });
});

describe('folders', () => {
  test('a matching folder is returned with its count, without its documents', async () => {
    await fileDocument('Acme certificate', { folderId: owner.folderIds.Insurance });
    const { body } = await owner.get(getSearchPath('insur'));
    expect(body).toMatchObject({ items: [], folders: [{ name: 'Insurance', documentCount: 1 }] });
  });

  test('a word with one typo finds the folder', async () => {
    const { body } = await owner.get(getSearchPath('licences'));
    expect(body.folders).toMatchObject([{ name: 'Licenses & Permits' }]);
  });

  test("a folder's name narrows the other words to that folder", async () => {
    await fileDocument('Acme certificate', { folderId: owner.folderIds.Insurance });
    await fileDocument('Acme invoice');
    expect(await searchNames(owner, 'acme insurance')).toEqual(['Acme certificate']);
  });

  test("a moved document matches its new folder's name only", async () => {
    const { id } = await fileDocument('Acme certificate');
    await owner.patch(`/documents/${id}`, { folderId: owner.folderIds.Insurance });
    expect(await searchNames(owner, 'acme insurance')).toEqual(['Acme certificate']);
    expect(await searchNames(owner, 'acme ap')).toEqual([]);
  });
});

describe('visibility', () => {
  test('a sensitive folder and its documents are omitted', async () => {
    const member = await addMember(server, owner);
    await fileDocument('HR letter', { folderId: owner.folderIds.HR });
    const { body } = await member.get(getSearchPath('hr'));
    expect(body).toEqual({ items: [], folders: [], nextCursor: null });
  });

  test('a locked document is omitted', async () => {
    const member = await addMember(server, owner);
    const { id } = await fileDocument('Merger plan');
    await setLock(server, 'document', id, [owner]);
    expect(await searchNames(member, 'merger')).toEqual([]);
  });

  test('a deleted document is omitted', async () => {
    const { id } = await fileDocument('Acme invoice');
    await updateDocumentRow(server, id, { deletedAt: new Date() });
    expect(await searchNames(owner, 'acme')).toEqual([]);
  });

  test("another business's document is omitted", async () => {
    await fileDocument('Acme invoice');
    expect(await searchNames(await createOwner(server), 'acme')).toEqual([]);
  });

  test('a hidden exact match does not suppress typo matching', async () => {
    const member = await addMember(server, owner);
    await fileDocument('Hansen invoice');
    await fileDocument('Hanson dismissal', { folderId: owner.folderIds.HR });
    expect(await searchNames(member, 'hanson')).toEqual(['Hansen invoice']);
  });
});

describe('input', () => {
  test.each(['', '   ', '%_*', "'\\", '\u0000'])('%j has no word and no result', async (query) => {
    await fileDocument('Acme invoice');
    expect(await searchNames(owner, query)).toEqual([]);
  });

  test('query operators are treated as punctuation', async () => {
    await fileDocument('Acme invoice');
    expect(await searchNames(owner, "!acme:* & ('invoice' <-> \\")).toEqual(['Acme invoice']);
  });

  test('a query of 1,000 words is answered', async () => {
    const query = Array.from({ length: 1000 }, (_, index) => `w${index}`).join(' ');
    expect(await searchNames(owner, query)).toEqual([]);
  });

  test.each(['x'.repeat(80), 'a-'.repeat(40), 'ﷺ'.repeat(80), '𠮷'.repeat(80)])(
    'a name of the maximum length finds itself (%#)',
    async (name) => {
      await fileDocument(name);
      expect(await searchNames(owner, name)).toEqual([name]);
    },
  );

  test('a malformed cursor is refused', async () => {
    const { body } = await owner.get('/search?q=acme&cursor=malformed');
    expect(body.code).toBe('invalid_request');
  });
});
