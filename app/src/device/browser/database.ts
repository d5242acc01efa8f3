import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface DatabaseSchema extends DBSchema {
  records: { key: [scope: string, collection: string, id: string]; value: unknown };
  files: { key: string; value: Blob };
}

/** Flushes to disk before a commit resolves; by default, a power cut can lose the commit. */
export const DURABLE_WRITE: IDBTransactionOptions = { durability: 'strict' };

let connection: Promise<IDBPDatabase<DatabaseSchema>> | null = null;

export function openDatabase(): Promise<IDBPDatabase<DatabaseSchema>> {
  connection ??= openDB<DatabaseSchema>('drawerful', 1, {
    upgrade(database) {
      database.createObjectStore('records');
      database.createObjectStore('files');
    },
    terminated() {
      connection = null;
    },
  });
  return connection;
}
