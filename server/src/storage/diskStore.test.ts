import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { listFilePaths } from '@drawerful/test/helpers/pages';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDiskStore } from './diskStore';
import { ObjectNotFoundError, type ObjectStore } from './objectStore';

let directory: string;
let store: ObjectStore;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'drawerful-store-'));
  store = createDiskStore(directory);
});
afterEach(() => rm(directory, { recursive: true }));

async function* createContent(value: string, error?: Error) {
  yield Buffer.from(value);
  if (error) throw error;
}

test('a stored object is read back', async () => {
  await store.putObject('a/b/c', createContent('value'));

  expect(await text(await store.getObject('a/b/c'))).toBe('value');
});

test('a failed write leaves no file', async () => {
  const error = new Error('Source failed');

  await expect(store.putObject('a', createContent('partial', error))).rejects.toBe(error);

  expect(await listFilePaths(directory)).toEqual([]);
});

test('a failed write keeps the previous object', async () => {
  await store.putObject('a', createContent('previous'));

  await expect(store.putObject('a', createContent('partial', new Error()))).rejects.toThrow();

  expect(await text(await store.getObject('a'))).toBe('previous');
});

test('a deleted object is not found', async () => {
  await store.putObject('a', createContent('value'));

  await store.deleteObject('a');

  await expect(store.getObject('a')).rejects.toBeInstanceOf(ObjectNotFoundError);
});

test.each(['a/../b', 'a//b', ''])('the key %j is invalid', async (key) => {
  await expect(store.getObject(key)).rejects.toThrow('Invalid object key');
});

test('only old temporary files count as interrupted writes', async () => {
  await store.deleteInterruptedWrites(0);
  const recentPath = path.join(directory, 'tmp', `${Date.now()}-recent`);
  await writeFile(recentPath, '');
  await writeFile(path.join(directory, 'tmp', `${Date.now() - 7_200_000}-old`), '');

  await store.deleteInterruptedWrites(3_600_000);

  expect(await listFilePaths(directory)).toEqual([recentPath]);
});
