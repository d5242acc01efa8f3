import type { SearchHit } from '@drawerful/contract';
import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { and, eq, inArray } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { filePages, pages } from '../pages/tables';
import { encryptPageContent } from '../reading/pageCipher';
import type { PageContent } from '../reading/types';
import { enqueueReindexing } from './reindexing';
import { searchDocuments, searchPages } from './tables';
import { indexDocumentText } from './textIndexing';
import { MAX_VECTOR_TERM_COUNT } from './textTerms';
import { TOKENIZER_VERSION } from './tokenizer';

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await createOwner(server);
});
afterAll(() => server.close());

async function storeTexts(
  id: string,
  texts: string[],
  source: PageContent['source'] = 'text_layer',
) {
  const { database, keyStore } = server.dependencies;
  const keys = await keyStore.getBusinessKeys(owner.businessId);
  for (const page of await database.select().from(pages).where(eq(pages.documentId, id))) {
    await database
      .update(filePages)
      .set(encryptPageContent(keys, page, { text: texts[page.index], source, confidence: 100 }))
      .where(and(eq(filePages.fileId, page.fileId), eq(filePages.index, page.filePageIndex)));
  }
  await indexDocumentText(database, keys, id);
}

async function removePage(id: string, index: number) {
  const { database, keyStore } = server.dependencies;
  const pageFilter = and(eq(pages.documentId, id), eq(pages.index, index));
  await database.update(pages).set({ removedAt: new Date() }).where(pageFilter);
  await indexDocumentText(database, await keyStore.getBusinessKeys(owner.businessId), id);
}

async function damageText(id: string) {
  const { database } = server.dependencies;
  const fileIds = database.select({ id: pages.fileId }).from(pages).where(eq(pages.documentId, id));
  const garbage = Buffer.alloc(40);
  await database
    .update(filePages)
    .set({ encryptedText: garbage, encryptedWordLayout: garbage })
    .where(inArray(filePages.fileId, fileIds));
}

async function fileDocument(name: string, texts: string[], fields = {}) {
  const files = [await createPdf({ pageTexts: texts.map(() => 'Page') })];
  const folderId = owner.folderIds.AP;
  const { id } = await uploadDocument(owner, { name, folderId, files, ...fields });
  await storeTexts(id, texts);
  return id;
}

function searchNames(q: string, filters = {}, client = owner) {
  return listNames(client, `/search?${new URLSearchParams({ q, ...filters })}`);
}

async function getFirstMatch(q: string) {
  const { body } = await owner.get(`/search?${new URLSearchParams({ q })}`);
  return body.items[0].match;
}

async function getStoredTerms(id: string) {
  const { database } = server.dependencies;
  const rows = await database
    .select()
    .from(searchDocuments)
    .where(eq(searchDocuments.documentId, id));
  return rows[0].textTerms;
}

describe('matching', () => {
  test('query words can be spread over the name and several pages', async () => {
    await fileDocument('Acme invoice', ['gaskets', 'freight']);
    await fileDocument('Acme quote', ['gaskets']);
    expect(await searchNames('acm gasket freight')).toEqual(['Acme invoice']);
  });

  test('a misspelled name combines with a page word', async () => {
    await fileDocument('Acme invoice', ['gasket']);
    expect(await searchNames('invoce gasket')).toEqual(['Acme invoice']);
  });

  test.each([1, 2, 3])(
    'pages of %i list name hits, then text hits, newest first',
    async (limit) => {
      await fileDocument('Gasket old', ['gasket'], { paperDate: '2020-01-01' });
      await fileDocument('Text old', ['gasket'], { paperDate: '2021-01-01' });
      await fileDocument('Gasket new', ['freight'], { paperDate: '2022-01-01' });
      await fileDocument('Text new', ['gasket'], { paperDate: '2023-01-01' });
      const names: string[] = [];
      let cursor = '';
      do {
        const { body } = await owner.get(`/search?q=gasket&limit=${limit}&cursor=${cursor}`);
        names.push(...body.items.map((hit: SearchHit) => hit.name));
        cursor = body.nextCursor;
      } while (cursor);
      expect(names).toEqual(['Gasket new', 'Gasket old', 'Text new', 'Text old']);
    },
  );

  test('page words survive a rename and a move', async () => {
    const id = await fileDocument('Draft', ['gasket']);
    await owner.patch(`/documents/${id}`, { name: 'Order', folderId: owner.folderIds.Fleet });
    expect(await searchNames('gasket')).toEqual(['Order']);
  });

  test('text that OCR replaces is indexed again', async () => {
    const id = await fileDocument('Order', ['stamp']);
    await storeTexts(id, ['stamp gasket'], 'ocr');
    expect(await searchNames('gasket')).toEqual(['Order']);
  });

  test('a removed page does not match', async () => {
    await removePage(await fileDocument('Order', ['gasket', 'freight']), 0);
    expect(await searchNames('gasket')).toEqual([]);
  });

  test("a hidden document's text does not match", async () => {
    await fileDocument('Letter', ['dismissal'], { folderId: owner.folderIds.HR });
    expect(await searchNames('dismissal', {}, await addMember(server, owner))).toEqual([]);
  });

  test('two businesses store different terms for one word', async () => {
    const firstTerms = await getStoredTerms(await fileDocument('Order', ['gasket']));
    owner = await createOwner(server);
    expect(await getStoredTerms(await fileDocument('Order', ['gasket']))).not.toBe(firstTerms);
  });

  test('a document with more terms than a tsvector holds matches by any of them', async () => {
    const numbersByPage = Array.from({ length: 30 }, (_, pageIndex) =>
      Array.from({ length: MAX_VECTOR_TERM_COUNT / 10 }, (_, index) => pageIndex * 10_000 + index),
    );
    await fileDocument(
      'Ledger',
      numbersByPage.map((numbers) => numbers.join(' ')),
    );
    const query = numbersByPage.map((numbers) => numbers.at(-1)).join(' ');
    expect(await searchNames(query)).toEqual(['Ledger']);
  });
});

describe('the page match', () => {
  test('it has the page and a highlighted snippet', async () => {
    await fileDocument('Order', ['cover', 'terms', 'Two gaskets\nshipped']);
    expect(await getFirstMatch('gasket')).toEqual({
      pageIndex: 2,
      pageNumber: 3,
      snippet: 'Two gaskets shipped',
      highlights: [{ start: 4, end: 11 }],
    });
  });

  test('it prefers a page with every word', async () => {
    await fileDocument('Order', ['gasket', 'freight', 'gasket freight']);
    expect(await getFirstMatch('gasket freight')).toMatchObject({ pageIndex: 2 });
  });

  test('it prefers a word that is not in the name', async () => {
    await fileDocument('Northwind order', ['Northwind', 'gasket']);
    expect(await getFirstMatch('northwind gasket')).toMatchObject({ pageIndex: 1 });
  });

  test('it ignores removed pages', async () => {
    await removePage(await fileDocument('Order', ['old gasket', 'new gasket']), 0);
    expect(await getFirstMatch('gasket')).toMatchObject({ pageIndex: 1, pageNumber: 1 });
  });

  test('it is null if only the name matches', async () => {
    await fileDocument('Order', ['gasket']);
    expect(await getFirstMatch('order')).toBeNull();
  });
});

describe('filters', () => {
  test('folderId selects one folder', async () => {
    await fileDocument('Van', ['gasket'], { folderId: owner.folderIds.Fleet });
    await fileDocument('Gasket order', ['gasket']);
    expect(await searchNames('gasket', { folderId: owner.folderIds.Fleet })).toEqual(['Van']);
  });

  test('the basket filter follows moves', async () => {
    const filedId = await fileDocument('Filed', ['gasket'], { folderId: null });
    const returnedId = await fileDocument('Returned', ['gasket']);
    await owner.patch(`/documents/${filedId}`, { folderId: owner.folderIds.AP });
    await owner.patch(`/documents/${returnedId}`, { folderId: null });
    expect(await searchNames('gasket', { folderId: 'basket' })).toEqual(['Returned']);
  });

  test('a hidden folderId is forbidden', async () => {
    const member = await addMember(server, owner);
    const { body } = await member.get(`/search?q=gasket&folderId=${owner.folderIds.HR}`);
    expect(body.code).toBe('forbidden');
  });

  test('type selects one type', async () => {
    await fileDocument('Bill', ['gasket'], { dueDate: '2030-01-01' });
    await fileDocument('Quote', ['gasket']);
    expect(await searchNames('gasket', { type: 'bills' })).toEqual(['Bill']);
  });

  test('from and to are inclusive', async () => {
    for (const day of [1, 2, 3, 4]) {
      await fileDocument(`Day ${day}`, ['gasket'], { paperDate: `2024-05-0${day}` });
    }
    const range = { from: '2024-05-02', to: '2024-05-03' };
    expect(await searchNames('gasket', range)).toEqual(['Day 3', 'Day 2']);
  });
});

describe('a document that an earlier tokenizer indexed', () => {
  const POLL_OPTIONS = { timeout: 10_000 };

  /** The outdated rows have no terms, so only reindexing can make the document match. */
  async function fileOutdatedDocument(name: string, text: string) {
    const { database } = server.dependencies;
    const id = await fileDocument(name, [text]);
    const outdatedColumns = { tokenizerVersion: TOKENIZER_VERSION - 1, terms: '' };
    const fileIds = database
      .select({ id: pages.fileId })
      .from(pages)
      .where(eq(pages.documentId, id));
    await database
      .update(searchPages)
      .set(outdatedColumns)
      .where(inArray(searchPages.fileId, fileIds));
    await database
      .update(searchDocuments)
      .set({ ...outdatedColumns, textTerms: '' })
      .where(eq(searchDocuments.documentId, id));
    return id;
  }

  test('is reindexed by its name and its text', async () => {
    await fileOutdatedDocument('Refund 12.50', 'Total $1,284.50');
    await enqueueReindexing(server.dependencies.database);
    await expect.poll(() => searchNames('12.50 1284.50'), POLL_OPTIONS).toEqual(['Refund 12.50']);
  });

  test('is reindexed by its text even if it was renamed first', async () => {
    const id = await fileOutdatedDocument('Draft', 'Total $1,284.50');
    await owner.patch(`/documents/${id}`, { name: 'Refund' });
    await enqueueReindexing(server.dependencies.database);
    await expect.poll(() => searchNames('1284.50'), POLL_OPTIONS).toEqual(['Refund']);
  });

  test('is reindexed by its name if its text is damaged', async () => {
    await damageText(await fileOutdatedDocument('Refund', 'Total $1,284.50'));
    await enqueueReindexing(server.dependencies.database);
    await expect.poll(() => searchNames('refund'), POLL_OPTIONS).toEqual(['Refund']);
  });
});

describe('a document whose stored text is damaged', () => {
  let id: string;

  beforeEach(async () => {
    id = await fileDocument('Lease', ['Forklift rental']);
    await damageText(id);
  });

  test('is still found by its indexed terms', async () => {
    expect(await searchNames('forklift')).toEqual(['Lease']);
  });

  test.each(['pdf', 'dates'])('answers GET /documents/:id/%s', async (resource) => {
    expect((await owner.get(`/documents/${id}/${resource}`)).status).toBe(200);
  });
});
