import path from 'node:path';

export const FIXTURES_DIRECTORY = path.join(import.meta.dirname, '../fixtures/storedCabinets');

export interface StoredAccount {
  email: string;
  password: string;
  token: string;
  /** The JSON body that this account received for each GET path. */
  responsesByPath: Record<string, object>;
}

export interface CabinetManifest {
  createdAt: string;
  /** Protects only this fixture. */
  encryptionKey: string;
  owner: StoredAccount;
  member: StoredAccount;
  pendingInvite: { email: string; code: string };
  /** The text of each page of each document's PDF. */
  pageTextsByDocumentId: Record<string, string[]>;
  originalCount: number;
}

export function getFixturePaths(version: string) {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    dumpPath: path.join(directory, 'database.sql'),
    dataDirectory: path.join(directory, 'files'),
    manifestPath: path.join(directory, 'manifest.json'),
  };
}
