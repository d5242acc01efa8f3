import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import * as z from 'zod';
import { createCursorCodec } from './cursor';

const { encodeCursor, decodeCursor } = createCursorCodec(randomBytes(32));

it('decodes its own cursor', () => {
  expect(decodeCursor(encodeCursor(1042), z.int())).toBe(1042);
});

it('does not expose the position', () => {
  expect(Buffer.from(encodeCursor(123456789), 'base64url').includes('123456789')).toBe(false);
});

it('gives small and large positions the same length', () => {
  expect(encodeCursor(1)).toHaveLength(encodeCursor(Number.MAX_SAFE_INTEGER).length);
});

it('rejects a cursor made with another key', () => {
  const cursor = createCursorCodec(randomBytes(32)).encodeCursor(1042);
  expect(() => decodeCursor(cursor, z.int())).toThrow('code=invalid_request');
});

it('rejects a position of another shape', () => {
  expect(() => decodeCursor(encodeCursor('text'), z.int())).toThrow('code=invalid_request');
});
