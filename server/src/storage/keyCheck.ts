import { hkdfSync } from 'node:crypto';
import type { Database, QueryExecutor } from '../db/types';
import { SettingError } from '../settings';
import { keyChecks } from './tables';

const FINGERPRINT_BYTES = 32;

export class WrongKeyError extends SettingError {
  constructor() {
    super('ENCRYPTION_KEY', 'is wrong');
    // The inherited advice, to generate a random key, does not apply to an existing database.
    this.message =
      'ENCRYPTION_KEY is not the key that this database is encrypted with. ' +
      'Set the original key or, after `npm run rotate-key`, the new one.';
  }
}

/** Identifies `encryptionKey` without revealing it. */
export function computeKeyFingerprint(encryptionKey: Uint8Array): Buffer {
  return Buffer.from(
    hkdfSync('sha256', encryptionKey, '', 'drawerful/key-check', FINGERPRINT_BYTES),
  );
}

/**
 * Throws `WrongKeyError` if the database has another key. In a transaction, the row lock also
 * blocks a key rotation until the commit.
 */
export async function requireCurrentKey(
  executor: QueryExecutor,
  encryptionKey: Uint8Array,
): Promise<void> {
  const [row] = await executor.select().from(keyChecks).for('share');
  if (row && !row.fingerprint.equals(computeKeyFingerprint(encryptionKey))) {
    throw new WrongKeyError();
  }
}

/** Binds a new database to `encryptionKey`. Throws `WrongKeyError` if it has another key. */
export async function checkEncryptionKey(
  database: Database,
  encryptionKey: Uint8Array,
): Promise<void> {
  await database
    .insert(keyChecks)
    .values({ fingerprint: computeKeyFingerprint(encryptionKey) })
    .onConflictDoNothing();
  await requireCurrentKey(database, encryptionKey);
}
