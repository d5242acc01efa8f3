import { randomBytes, randomUUID } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import { ObjectNotFoundError, type ObjectStore } from '@drawerful/server/src/storage/objectStore';
import { PART_BYTES } from '@drawerful/server/src/storage/s3Upload';
import { beforeEach, expect, test } from 'vitest';
import { computeSha256 } from './files';

const CHUNK_BYTES = 65_536;
const HOUR_MS = 3_600_000;

/** Yields `value` in chunks, then awaits `beforeEnd`, whose error becomes the content's. */
export async function* createContent(value: string | Buffer, beforeEnd?: () => Promise<unknown>) {
  const bytes = Buffer.from(value);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
  await beforeEnd?.();
}

/** Defines the tests that every `ObjectStore` must pass. */
export function defineObjectStoreTests(getStore: () => ObjectStore) {
  const sourceError = new Error('Source failed');
  const failSource = () => Promise.reject(sourceError);
  let store: ObjectStore;
  let key: string;

  beforeEach(() => {
    store = getStore();
    key = `${randomUUID()}/a/b`;
  });

  test.each([0, 1, PART_BYTES, 2 * PART_BYTES + 1])(
    'an object of %i bytes is read back',
    async (byteCount) => {
      const bytes = randomBytes(byteCount);

      await store.putObject(key, createContent(bytes));

      expect(computeSha256(await buffer(await store.getObject(key)))).toBe(computeSha256(bytes));
    },
  );

  test('a write replaces the previous object', async () => {
    await store.putObject(key, createContent('previous'));

    await store.putObject(key, createContent('next'));

    expect(await text(await store.getObject(key))).toBe('next');
  });

  test.each([1, PART_BYTES + 1])(
    'a write that fails after %i bytes stores nothing',
    async (byteCount) => {
      const content = createContent(randomBytes(byteCount), failSource);

      await expect(store.putObject(key, content)).rejects.toBe(sourceError);

      await expect(store.getObject(key)).rejects.toBeInstanceOf(ObjectNotFoundError);
    },
  );

  test.each([1, PART_BYTES + 1])(
    'a write that fails after %i bytes keeps the previous object',
    async (byteCount) => {
      await store.putObject(key, createContent('previous'));
      const content = createContent(randomBytes(byteCount), failSource);

      await expect(store.putObject(key, content)).rejects.toBe(sourceError);

      expect(await text(await store.getObject(key))).toBe('previous');
    },
  );

  test('a deleted object is not found', async () => {
    await store.putObject(key, createContent('value'));

    await store.deleteObject(key);

    await expect(store.getObject(key)).rejects.toBeInstanceOf(ObjectNotFoundError);
  });

  test('deleting a missing object succeeds', async () => {
    await expect(store.deleteObject(key)).resolves.toBeUndefined();
  });

  test.each(['a/../b', 'a//b', 'a?b', ''])('the key %j is invalid', async (invalidKey) => {
    await expect(store.getObject(invalidKey)).rejects.toThrow('Invalid object key');
  });

  test('a write in progress survives the deletion of interrupted writes', async () => {
    const bytes = randomBytes(PART_BYTES + 1);

    await store.putObject(
      key,
      createContent(bytes, () => store.deleteInterruptedWrites(HOUR_MS)),
    );

    expect(computeSha256(await buffer(await store.getObject(key)))).toBe(computeSha256(bytes));
  });
}
