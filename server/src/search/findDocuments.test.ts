import { randomUUID } from 'node:crypto';
import { addMember, createOwner, type MemberClient } from '@drawerful/test/helpers/cabinet';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type DocumentRow, documents } from '../documents/tables';
import { SAMPLE_ROW_COUNT } from './findDocuments';
import { indexDocumentNames } from './indexing';

const DOCUMENT_COUNT = SAMPLE_ROW_COUNT * 2;

/** Each distribution leads to a different sequence of plans. Index 0 is the oldest document. */
const WORD_DISTRIBUTIONS: Record<string, (index: number) => boolean> = {
  frequent: (index) => index % 4 === 0,
  rare: (index) => index % 200 === 1,
  oldest: (index) => index < 100,
  newest: (index) => index >= DOCUMENT_COUNT - 100,
  bimodal: (index) => index < 10 || (index > 650 && index < 850),
};

let server: TestServer;
let member: MemberClient;
let rows: DocumentRow[];

async function insertDocuments(owner: MemberClient) {
  const { database } = server.dependencies;
  const values = Array.from({ length: DOCUMENT_COUNT }, (_, index) => ({
    id: randomUUID(),
    businessId: owner.businessId,
    folderId: owner.folderIds.AP,
    name: Object.keys(WORD_DISTRIBUTIONS)
      .filter((word) => WORD_DISTRIBUTIONS[word](index))
      .join(' '),
    status: 'filed' as const,
    source: 'web' as const,
    expectedFileCount: 1,
    sensitive: index % 3 === 0,
    paperDate: `${2000 + Math.floor(index / 50)}-01-01`,
    createdBy: owner.memberId,
    createdAt: new Date(),
    updatedAt: new Date(),
  }));
  const insertedRows = await database.insert(documents).values(values).returning();
  await indexDocumentNames(database, insertedRows);
  return insertedRows;
}

async function collectAllIds(query: string) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const { body } = await member.get(`/search?q=${query}&limit=20&cursor=${cursor}`);
    ids.push(...body.items.map((item: DocumentRow) => item.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

function listExpectedIds(word: string) {
  const matchingRows = rows.filter((row) => !row.sensitive && row.name.includes(word));
  return matchingRows.map((row) => row.id).reverse();
}

beforeAll(async () => {
  server = await startTestServer();
  const owner = await createOwner(server);
  member = await addMember(server, owner);
  rows = await insertDocuments(owner);
  await insertDocuments(await createOwner(server));
});
afterAll(() => server.close());

test.each(Object.keys(WORD_DISTRIBUTIONS))(
  'paging returns each visible match of the %s word once, newest first',
  async (word) => {
    expect(await collectAllIds(word)).toEqual(listExpectedIds(word));
  },
);

test('paging returns each visible match of a misspelled word', async () => {
  expect(await collectAllIds('frequant')).toEqual(listExpectedIds('frequent'));
});
