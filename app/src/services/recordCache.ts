import type { RecordStore } from '../device/stores';

const COLLECTION = 'cache';

interface CacheEntry<Value> {
  key: string;
  value: Value;
}

/** Copies of server data that survive a restart. They are deleted when the session ends. */
export interface RecordCache {
  readValue<Value>(key: string): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  clearValues(): Promise<void>;
}

export function createRecordCache(recordStore: RecordStore, scope: string): RecordCache {
  return {
    async readValue<Value>(key: string) {
      const entry = await recordStore.getRecord<CacheEntry<Value>>(scope, COLLECTION, key);
      return entry?.value ?? null;
    },
    writeValue: (key, value) =>
      recordStore.applyChanges(scope, [
        { type: 'put', collection: COLLECTION, id: key, value: { key, value } },
      ]),
    async clearValues() {
      const entries = await recordStore.listRecords<CacheEntry<unknown>>(scope, COLLECTION);
      await recordStore.applyChanges(
        scope,
        entries.map(({ key }) => ({ type: 'delete', collection: COLLECTION, id: key })),
      );
    },
  };
}
