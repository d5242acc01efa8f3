import type { SearchEntry } from '@drawerful/contract';
import { addMember, createOwner, type MemberClient } from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { searchEntries } from './tables';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function addSearches(...queries: string[]) {
  for (const query of queries) await owner.post('/search/recent', { query });
}

async function listQueries(client = owner) {
  const { body } = await client.get('/search/recent');
  return body.items.map((entry: SearchEntry) => entry.query);
}

function createQueries(count: number) {
  return Array.from({ length: count }, (_, index) => `query ${index}`);
}

test('the last 20 searches are listed, newest first', async () => {
  const queries = createQueries(22);
  await addSearches(...queries);
  expect(await listQueries()).toEqual(queries.slice(2).reverse());
});

test('concurrent additions leave 20 searches', async () => {
  await Promise.all(createQueries(25).map((query) => addSearches(query)));
  expect(await listQueries()).toHaveLength(20);
});

test('a repeated search moves to the front, whatever its case and spacing', async () => {
  await addSearches('acme invoice', 'lease', ' Acme  Invoice ');
  expect(await listQueries()).toEqual(['Acme Invoice', 'lease']);
});

test('a blank search is not recorded', async () => {
  await addSearches('   ');
  expect(await listQueries()).toEqual([]);
});

test('GET /search records nothing', async () => {
  await owner.get('/search?q=acme');
  expect(await listQueries()).toEqual([]);
});

test("a member does not see a colleague's searches", async () => {
  await addSearches('severance');
  expect(await listQueries(await addMember(server, owner))).toEqual([]);
});

test("clearing deletes the caller's searches only", async () => {
  const member = await addMember(server, owner);
  await member.post('/search/recent', { query: 'lease' });
  await addSearches('acme');
  await owner.delete('/search/recent');
  expect(await listQueries()).toEqual([]);
  expect(await listQueries(member)).toEqual(['lease']);
});

test('the stored row does not contain the query', async () => {
  await addSearches('severance');
  const [row] = await server.dependencies.database
    .select()
    .from(searchEntries)
    .where(eq(searchEntries.memberId, owner.memberId));
  expect(Object.values(row).join(' ')).not.toContain('severance');
});

test('a damaged entry is omitted from the list', async () => {
  await addSearches('lease');
  await server.dependencies.database
    .update(searchEntries)
    .set({ encryptedQuery: Buffer.alloc(40) })
    .where(eq(searchEntries.memberId, owner.memberId));
  await addSearches('invoice');
  expect(await listQueries()).toEqual(['invoice']);
});
