import { access, constants, mkdir } from 'node:fs/promises';
import type { Database } from '../db/types';
import { SettingError } from '../settings';

export async function checkDataDirectory(dataDirectory: string): Promise<void> {
  try {
    await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
    await access(dataDirectory, constants.W_OK);
  } catch (error) {
    throw new SettingError('DATA_DIR', `is unusable (${(error as Error).message})`);
  }
}

export async function checkDatabaseConnection(database: Database): Promise<void> {
  try {
    await database.$client.query('select 1');
  } catch (error) {
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingError('DATABASE_URL', `is unusable (${message || code})`);
  }
}
