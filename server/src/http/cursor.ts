import { createCipheriv, createDecipheriv, hkdfSync } from 'node:crypto';
import type * as z from 'zod';
import { ApiError } from './apiError';

/** AES key wrap with padding (RFC 5649) is authenticated and deterministic. */
const ALGORITHM = 'id-aes256-wrap-pad';
const RFC_5649_INITIAL_VALUE = Buffer.from('a65959a6', 'hex');
const KEY_BYTES = 32;
/** Positions are padded to one length, which would otherwise reveal a number's digit count. */
const PLAINTEXT_LENGTH = 88;

/** Encrypts keyset positions: gaps in their sequence numbers would reveal hidden documents. */
export interface CursorCodec {
  /** Encodes a JSON-serializable `position` as an opaque, URL-safe string. */
  encodeCursor(position: unknown): string;
  /** Throws `invalid_request` unless `cursor` is authentic and its position matches `schema`. */
  decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position;
}

export function createInvalidCursorError(): ApiError {
  return new ApiError('invalid_request', { message: 'This list is out of date. Refresh it.' });
}

export function createCursorCodec(encryptionKey: Uint8Array): CursorCodec {
  const key = Buffer.from(hkdfSync('sha256', encryptionKey, '', 'drawerful/cursor', KEY_BYTES));
  return {
    encodeCursor(position) {
      const plaintext = JSON.stringify(position).padEnd(PLAINTEXT_LENGTH);
      const cipher = createCipheriv(ALGORITHM, key, RFC_5649_INITIAL_VALUE);
      return Buffer.concat([cipher.update(plaintext), cipher.final()]).toString('base64url');
    },
    decodeCursor(cursor, schema) {
      try {
        const decipher = createDecipheriv(ALGORITHM, key, RFC_5649_INITIAL_VALUE);
        const plaintext = Buffer.concat([decipher.update(cursor, 'base64url'), decipher.final()]);
        return schema.parse(JSON.parse(plaintext.toString()));
      } catch {
        throw createInvalidCursorError();
      }
    },
  };
}
