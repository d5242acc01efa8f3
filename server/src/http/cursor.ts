import type * as z from 'zod';
import { ApiError } from './apiError';

/** Encodes a JSON-serializable keyset position as an opaque, URL-safe string. */
export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Reverses `encodeCursor`. Throws `invalid_request` unless the value matches `schema`. */
export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', { message: 'This list is out of date. Refresh it.' });
  }
}
