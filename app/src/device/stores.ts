/** The browser's token is in an HttpOnly cookie, so its store always reads null. */
export interface TokenStore {
  /** Returns null unless the stored token was issued by `serverUrl`. */
  readToken(serverUrl: string): Promise<string | null>;
  writeToken(token: string, serverUrl: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Small settings. The method names are those of AsyncStorage and Web Storage. */
export interface SettingsStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type RecordChange =
  | { type: 'put'; collection: string; id: string; value: unknown }
  | { type: 'delete'; collection: string; id: string };

/**
 * Durable JSON records: upload jobs, the scan stack and caches. A `scope` identifies one server,
 * account and business.
 */
export interface RecordStore {
  getRecord<Value>(scope: string, collection: string, id: string): Promise<Value | null>;
  /** The order is unspecified. */
  listRecords<Value>(scope: string, collection: string): Promise<Value[]>;
  listRecordsInAllScopes<Value>(collection: string): Promise<Value[]>;
  /** Applies all of `changes` in one transaction. */
  applyChanges(scope: string, changes: RecordChange[]): Promise<void>;
  /** Lists the scopes that have a record. */
  listScopes(): Promise<string[]>;
  deleteScope(scope: string): Promise<void>;
}
