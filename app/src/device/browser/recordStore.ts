import type { RecordStore } from '../stores';
import { DURABLE_WRITE, openDatabase } from './database';

export const recordStore: RecordStore = {
  async getRecord<Value>(scope: string, collection: string, id: string) {
    const database = await openDatabase();
    const value = await database.get('records', [scope, collection, id]);
    return (value ?? null) as Value | null;
  },

  async listRecords<Value>(scope: string, collection: string) {
    const database = await openDatabase();
    // IndexedDB sorts an array after every string, so `[]` is an upper bound for all ids.
    const range = IDBKeyRange.bound([scope, collection], [scope, collection, []]);
    return (await database.getAll('records', range)) as Value[];
  },

  async listRecordsInAllScopes<Value>(collection: string) {
    const { store } = (await openDatabase()).transaction('records');
    const keys = (await store.getAllKeys()).filter(([, name]) => name === collection);
    return (await Promise.all(keys.map((key) => store.get(key)))) as Value[];
  },

  async applyChanges(scope, changes) {
    const database = await openDatabase();
    const transaction = database.transaction('records', 'readwrite', DURABLE_WRITE);
    const requests = changes.map((change) =>
      change.type === 'put'
        ? transaction.store.put(change.value, [scope, change.collection, change.id])
        : transaction.store.delete([scope, change.collection, change.id]),
    );
    await Promise.all([...requests, transaction.done]);
  },

  async listScopes() {
    const database = await openDatabase();
    const keys = await database.getAllKeys('records');
    return [...new Set(keys.map(([scope]) => scope))];
  },

  async deleteScope(scope) {
    const database = await openDatabase();
    await database.delete('records', IDBKeyRange.bound([scope], [scope, []]));
  },
};
