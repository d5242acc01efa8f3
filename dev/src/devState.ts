import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import envPaths from 'env-paths';
import { parse } from 'pg-connection-string';

/**
 * Returns the key and directories that belong to `databaseUrl`, creating the key on first use.
 * They are outside the checkout because the database is: a second clone must find the same key.
 */
export function loadDevState(databaseUrl: string): Record<string, string> {
  const databaseName = encodeURIComponent(parse(databaseUrl).database ?? 'default');
  const stateDirectory = path.join(envPaths('drawerful', { suffix: 'dev' }).data, databaseName);
  const keyPath = path.join(stateDirectory, 'encryption.key');
  if (!existsSync(keyPath)) {
    mkdirSync(stateDirectory, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString('base64'), { mode: 0o600 });
  }
  return {
    ENCRYPTION_KEY: readFileSync(keyPath, 'utf8'),
    DATA_DIR: path.join(stateDirectory, 'data'),
    BACKUP_DIR: path.join(stateDirectory, 'backups'),
  };
}
