import { eq } from 'drizzle-orm';
import { signInCodes } from '../accounts/tables';
import type { Database, Transaction } from '../db/types';
import { hashInviteCode } from '../invites/inviteCodes';
import { invites } from '../invites/tables';
import { computeKeyFingerprint, requireCurrentKey } from '../storage/keyCheck';
import { createKeyStore, rewrapBusinessKeys } from '../storage/keyStore';
import { keyChecks } from '../storage/tables';
import { tryDecryptText } from '../storage/textCipher';

async function rehashInviteCodes(transaction: Transaction, newKey: Buffer): Promise<void> {
  const keyStore = createKeyStore(transaction, newKey);
  for (const { id, businessId, encryptedCode } of await transaction.select().from(invites)) {
    const code = tryDecryptText(await keyStore.getBusinessKeys(businessId), encryptedCode, id);
    // A damaged code keeps its hash under the old key, so it is no longer accepted.
    if (code === undefined) continue;
    await transaction
      .update(invites)
      .set({ codeHash: hashInviteCode(newKey, code) })
      .where(eq(invites.id, id));
  }
}

/** Replaces every stored value that depends on `oldKey`, in one transaction. Idempotent. */
export function rotateEncryptionKey(
  database: Database,
  oldKey: Buffer,
  newKey: Buffer,
): Promise<void> {
  const fingerprint = computeKeyFingerprint(newKey);
  return database.transaction(async (transaction) => {
    const [keyCheck] = await transaction.select().from(keyChecks).for('update');
    if (keyCheck?.fingerprint.equals(fingerprint)) return;
    await requireCurrentKey(transaction, oldKey);

    await rewrapBusinessKeys(transaction, oldKey, newKey);
    await rehashInviteCodes(transaction, newKey);
    // Only their keyed hashes are stored, so they cannot be rehashed.
    await transaction.delete(signInCodes);
    await transaction.update(keyChecks).set({ fingerprint });
  });
}
