import { hkdfSync, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { QueryExecutor, Transaction } from '../db/types';
import { decryptBytes, encryptBytes } from './aesGcm';
import { requireCurrentKey } from './keyCheck';
import { businessKeys } from './tables';

const KEY_BYTES = 32;
const INITIAL_KEY_VERSION = 1;
const MAX_CACHED_BUSINESSES = 10_000;

/** The keys derived from one business's root key. */
export interface BusinessKeys {
  /** The root key's version. Every value made with these keys records it. */
  version: number;
  fileKey: Buffer;
  textKey: Buffer;
  searchKey: Buffer;
}

export interface KeyStore {
  createBusinessKey(transaction: Transaction, businessId: string): Promise<void>;
  /** A cache miss takes a pooled connection, so call this before opening a transaction. */
  getBusinessKeys(businessId: string): Promise<BusinessKeys>;
}

function deriveKey(rootKey: Buffer, businessId: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', rootKey, businessId, `drawerful/${purpose}`, KEY_BYTES));
}

function unwrapRootKey(encryptionKey: Uint8Array, wrappedKey: Buffer, businessId: string): Buffer {
  try {
    return decryptBytes(encryptionKey, wrappedKey, businessId);
  } catch (cause) {
    throw new Error(`ENCRYPTION_KEY does not unwrap the key of businessId=${businessId}`, {
      cause,
    });
  }
}

/** Wraps every business's root key with `newKey`. The derived keys do not change. */
export async function rewrapBusinessKeys(
  transaction: Transaction,
  oldKey: Uint8Array,
  newKey: Uint8Array,
): Promise<void> {
  for (const { businessId, wrappedKey } of await transaction.select().from(businessKeys)) {
    const rootKey = unwrapRootKey(oldKey, wrappedKey, businessId);
    await transaction
      .update(businessKeys)
      .set({ wrappedKey: encryptBytes(newKey, rootKey, businessId) })
      .where(eq(businessKeys.businessId, businessId));
  }
}

export function createKeyStore(executor: QueryExecutor, encryptionKey: Uint8Array): KeyStore {
  async function loadBusinessKeys(businessId: string): Promise<BusinessKeys> {
    const [row] = await executor
      .select()
      .from(businessKeys)
      .where(eq(businessKeys.businessId, businessId));
    if (!row) throw new Error(`No key exists for businessId=${businessId}`);

    const rootKey = unwrapRootKey(encryptionKey, row.wrappedKey, businessId);
    return {
      version: row.version,
      fileKey: deriveKey(rootKey, businessId, 'file'),
      textKey: deriveKey(rootKey, businessId, 'text'),
      searchKey: deriveKey(rootKey, businessId, 'search'),
    };
  }

  const cache = new LRUCache<string, BusinessKeys>({
    max: MAX_CACHED_BUSINESSES,
    fetchMethod: loadBusinessKeys,
  });

  return {
    async createBusinessKey(transaction, businessId) {
      // A server left running through a rotation must not wrap a key with the retired one.
      await requireCurrentKey(transaction, encryptionKey);
      await transaction.insert(businessKeys).values({
        businessId,
        version: INITIAL_KEY_VERSION,
        wrappedKey: encryptBytes(encryptionKey, randomBytes(KEY_BYTES), businessId),
      });
    },
    getBusinessKeys: (businessId) => cache.forceFetch(businessId),
  };
}
