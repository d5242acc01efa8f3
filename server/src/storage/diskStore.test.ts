import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContent, defineObjectStoreTests } from '@drawerful/test/helpers/objectStoreSuite';
import { listFilePaths } from '@drawerful/test/helpers/pages';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDiskStore } from './diskStore';
import type { ObjectStore } from './objectStore';

let directory: string;
let store: ObjectStore;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'drawerful-store-'));
  store = createDiskStore(directory);
});
afterEach(() => rm(directory, { recursive: true }));

defineObjectStoreTests(() => store);

test('a failed write leaves no file', async () => {
  const error = new Error('Source failed');
  const content = createContent('partial', () => Promise.reject(error));

  await expect(store.putObject('a', content)).rejects.toBe(error);

  expect(await listFilePaths(directory)).toEqual([]);
});

test('only old temporary files count as interrupted writes', async () => {
  await store.deleteInterruptedWrites(0);
  const recentPath = path.join(directory, 'tmp', `${Date.now()}-recent`);
  await writeFile(recentPath, '');
  await writeFile(path.join(directory, 'tmp', `${Date.now() - 7_200_000}-old`), '');

  await store.deleteInterruptedWrites(3_600_000);

  expect(await listFilePaths(directory)).toEqual([recentPath]);
});
