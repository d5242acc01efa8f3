import { createSqliteRecordStore } from '@drawerful/app/src/device/phone/sqliteRecordStore';
import { expect, it } from 'vitest';
import { createSqliteConnection, Database } from './sqliteConnection';

function createStore() {
  return createSqliteRecordStore(createSqliteConnection(new Database()));
}

function buildPutChange(id: string, value: unknown) {
  return { type: 'put', collection: 'jobs', id, value } as const;
}

it('returns text with quotes and emoji unchanged', async () => {
  const store = createStore();
  const value = { name: `O'Neil "請求書" 🧾` };
  await store.applyChanges('scope', [buildPutChange('a', value)]);
  expect(await store.getRecord('scope', 'jobs', 'a')).toEqual(value);
});

it('keeps the same id separate in two scopes', async () => {
  const store = createStore();
  await store.applyChanges('first', [buildPutChange('a', 1)]);
  await store.applyChanges('second', [buildPutChange('a', 2)]);
  expect(await store.listRecords('first', 'jobs')).toEqual([1]);
  expect(await store.listRecordsInAllScopes('jobs')).toEqual([1, 2]);
});

it('deletes one scope and keeps another', async () => {
  const store = createStore();
  await store.applyChanges('first', [buildPutChange('a', 1)]);
  await store.applyChanges('second', [buildPutChange('a', 2), buildPutChange('b', 3)]);
  await store.deleteScope('first');
  expect(await store.listScopes()).toEqual(['second']);
});

it('rolls back a failed transaction without affecting a concurrent one', async () => {
  const store = createStore();
  const unserializableChange = buildPutChange('b', 1n);
  await Promise.allSettled([
    store.applyChanges('scope', [buildPutChange('a', 1), unserializableChange]),
    store.applyChanges('scope', [buildPutChange('c', 3)]),
  ]);
  expect(await store.listRecords('scope', 'jobs')).toEqual([3]);
});
