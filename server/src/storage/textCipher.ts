import { decryptBytes, encryptBytes } from './aesGcm';
import type { BusinessKeys } from './keyStore';

const VERSION_BYTES = 2;

/**
 * Encrypts `text` for a `bytea` column, prefixed with the key version. `context`, such as the
 * row's id, is authenticated: `decryptText` needs the same value.
 */
export function encryptText(keys: BusinessKeys, text: string, context = ''): Buffer {
  const version = Buffer.alloc(VERSION_BYTES);
  version.writeUInt16BE(keys.version);
  return Buffer.concat([version, encryptBytes(keys.textKey, Buffer.from(text), context)]);
}

export function decryptText(keys: BusinessKeys, encrypted: Buffer, context = ''): string {
  const version = encrypted.readUInt16BE();
  if (version !== keys.version) {
    throw new Error(`Text was encrypted with key version=${version}, expected ${keys.version}`);
  }
  return decryptBytes(keys.textKey, encrypted.subarray(VERSION_BYTES), context).toString();
}

/**
 * Like `decryptText`, but emits a process warning and returns undefined if `encrypted` is damaged,
 * so that one row cannot fail a request or job that covers others.
 */
export function tryDecryptText(
  keys: BusinessKeys,
  encrypted: Buffer,
  context: string,
): string | undefined {
  try {
    return decryptText(keys, encrypted, context);
  } catch (cause) {
    process.emitWarning(new Error(`Cannot decrypt the text with context=${context}`, { cause }));
    return undefined;
  }
}
