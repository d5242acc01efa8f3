import { createIncomingFile, createMemoryDevice } from '@drawerful/test/helpers/memoryDevice';
import { expect, it, vi } from 'vitest';
import { createRecordScope } from '../records/recordScope';
import { createScanStack } from './scanStack';

/** Builds a draft for each string, with the string as its id and one page for each character. */
async function setUpStack(draftIds: string[]) {
  const device = createMemoryDevice();
  const stack = createScanStack(createRecordScope(device, 'account'), device);
  await stack.open();
  for (const draftId of draftIds) {
    for (const name of draftId) {
      const content = Buffer.from(`\xFF\xD8\xFF${name}`, 'latin1');
      await stack.addFile(draftId, createIncomingFile(content, name), null);
    }
  }
  const files = stack.getSnapshot().flatMap((draft) => draft.files);
  const keys = Object.fromEntries(files.map(({ name, key }) => [name, key]));
  const listPages = () =>
    stack.getSnapshot().map((draft) => draft.files.map(({ name }) => name).join(''));
  return { device, stack, keys, listPages };
}

it.each([
  [1, 90],
  [3, 270],
  [4, 0],
])('rotating a page %i times gives %i degrees', async (rotationCount, expectedRotation) => {
  const { stack, keys } = await setUpStack(['ab']);
  for (let count = 0; count < rotationCount; count += 1) await stack.rotateFile('ab', keys.b);
  expect(stack.getSnapshot()[0].files.map(({ rotation }) => rotation)).toEqual([
    undefined,
    expectedRotation,
  ]);
});

it.each([
  ['b', -1, 'bac'],
  ['b', 1, 'acb'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
  ['unknown', 1, 'abc'],
] as const)('moving page %s of abc by %i gives %s', async (name, offset, expectedOrder) => {
  const { stack, keys, listPages } = await setUpStack(['abc']);
  await stack.moveFile('abc', keys[name], offset);
  expect(listPages()).toEqual([expectedOrder]);
});

it('a split puts the new draft directly after the original', async () => {
  const { stack, keys, listPages } = await setUpStack(['a', 'bcd', 'e', 'f']);
  await stack.splitDraft('bcd', keys.c);
  expect(listPages()).toEqual(['a', 'b', 'cd', 'e', 'f']);
});

it('a split before the first page changes nothing', async () => {
  const { stack, keys, listPages } = await setUpStack(['ab']);
  await stack.splitDraft('ab', keys.a);
  expect(listPages()).toEqual(['ab']);
});

it('both parts of a split keep the folder and the sensitive mark', async () => {
  const { stack, keys } = await setUpStack(['ab']);
  const fields = { folderId: 'folder', sensitive: true };
  await stack.updateFields('ab', fields);
  await stack.splitDraft('ab', keys.b);
  expect(stack.getSnapshot()).toMatchObject([{ fields }, { fields }]);
});

it('a repeated join appends the pages once', async () => {
  const { stack, listPages } = await setUpStack(['ab', 'cd', 'e']);
  await Promise.all([stack.joinDrafts('ab', 'cd'), stack.joinDrafts('ab', 'cd')]);
  expect(listPages()).toEqual(['abcd', 'e']);
});

it('joining a sensitive draft makes the result sensitive', async () => {
  const { stack } = await setUpStack(['a', 'b']);
  await stack.updateFields('b', { sensitive: true });
  await stack.joinDrafts('a', 'b');
  expect(stack.getSnapshot()).toMatchObject([{ fields: { sensitive: true } }]);
});

it('refuses to join drafts that hold the same file', async () => {
  const { stack, listPages } = await setUpStack(['ab', 'bc']);
  await expect(stack.joinDrafts('ab', 'bc')).rejects.toThrow('already in the document');
  expect(listPages()).toEqual(['ab', 'bc']);
});

it('a split that cannot be saved leaves the draft whole', async () => {
  const { device, stack, keys, listPages } = await setUpStack(['ab']);
  vi.spyOn(device.recordStore, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(stack.splitDraft('ab', keys.b)).rejects.toThrow('ENOSPC');
  expect(listPages()).toEqual(['ab']);
});
