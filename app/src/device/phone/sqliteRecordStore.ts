import type { RecordChange, RecordStore } from '../stores';

/** The subset of expo-sqlite's database that the store uses. Any SQLite driver can provide it. */
export interface SqliteConnection {
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: string[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

const CREATE_TABLE = `
  CREATE TABLE IF NOT EXISTS records (
    scope TEXT NOT NULL,
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (scope, collection, id)
  )`;
const SELECT_COLLECTION = 'SELECT value FROM records WHERE scope = ? AND collection = ?';
const SELECT_IN_ALL_SCOPES = 'SELECT value FROM records WHERE collection = ?';
const SELECT_RECORD = `${SELECT_COLLECTION} AND id = ?`;
const PUT_RECORD = 'REPLACE INTO records (scope, collection, id, value) VALUES (?, ?, ?, ?)';
const DELETE_RECORD = 'DELETE FROM records WHERE scope = ? AND collection = ? AND id = ?';
const SELECT_SCOPES = 'SELECT DISTINCT scope FROM records';
const DELETE_SCOPE = 'DELETE FROM records WHERE scope = ?';

export function createSqliteRecordStore(connection: SqliteConnection): RecordStore {
  let hasTable = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations one at a time: a concurrent statement would join an open transaction. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(async () => {
      if (!hasTable) await connection.runAsync(CREATE_TABLE, []);
      hasTable = true;
      return operation();
    });
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function selectValues<Value>(sql: string, parameters: string[]): Promise<Value[]> {
    const rows = await enqueueOperation(() =>
      connection.getAllAsync<{ value: string }>(sql, parameters),
    );
    return rows.map((row) => JSON.parse(row.value) as Value);
  }

  function applyChange(scope: string, change: RecordChange): Promise<unknown> {
    const primaryKey = [scope, change.collection, change.id];
    return change.type === 'put'
      ? connection.runAsync(PUT_RECORD, [...primaryKey, JSON.stringify(change.value)])
      : connection.runAsync(DELETE_RECORD, primaryKey);
  }

  return {
    async getRecord<Value>(scope: string, collection: string, id: string) {
      const [value] = await selectValues<Value>(SELECT_RECORD, [scope, collection, id]);
      return value ?? null;
    },
    listRecords: (scope, collection) => selectValues(SELECT_COLLECTION, [scope, collection]),
    listRecordsInAllScopes: (collection) => selectValues(SELECT_IN_ALL_SCOPES, [collection]),
    applyChanges: (scope, changes) =>
      enqueueOperation(() =>
        connection.withTransactionAsync(async () => {
          for (const change of changes) await applyChange(scope, change);
        }),
      ),
    async listScopes() {
      const rows = await enqueueOperation(() =>
        connection.getAllAsync<{ scope: string }>(SELECT_SCOPES, []),
      );
      return rows.map((row) => row.scope);
    },
    async deleteScope(scope) {
      await enqueueOperation(() => connection.runAsync(DELETE_SCOPE, [scope]));
    },
  };
}
