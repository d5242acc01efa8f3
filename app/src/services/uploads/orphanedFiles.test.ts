import { createFakeSettingsStore } from '@drawerful/test/fakeDevice/stores';
import { createIncomingFile, createMemoryDevice } from '@drawerful/test/helpers/memoryDevice';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { DRAFT_COLLECTION } from '../scan/draft';
import { ORPHAN_GRACE_PERIOD_MS, sweepOrphanedFiles } from './orphanedFiles';
import { JOB_COLLECTION } from './uploadJob';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Stores a file that one sweep has found unreferenced. */
async function setUpOrphan() {
  const device = { ...createMemoryDevice(), settingsStore: createFakeSettingsStore() };
  const file = await device.files.storeFile(createIncomingFile(Buffer.from('a')), 'image/jpeg');
  await sweepOrphanedFiles(device);
  return { device, file };
}

it('keeps an unreferenced file during the grace period', async () => {
  const { device } = await setUpOrphan();
  vi.advanceTimersByTime(ORPHAN_GRACE_PERIOD_MS - 1);
  await sweepOrphanedFiles(device);
  expect(device.countStoredFiles()).toBe(1);
});

it('deletes an unreferenced file after the grace period', async () => {
  const { device } = await setUpOrphan();
  vi.advanceTimersByTime(ORPHAN_GRACE_PERIOD_MS);
  await sweepOrphanedFiles(device);
  expect(device.countStoredFiles()).toBe(0);
});

it.each([DRAFT_COLLECTION, JOB_COLLECTION])(
  "keeps a file in any account's %s",
  async (collection) => {
    const { device, file } = await setUpOrphan();
    await device.recordStore.applyChanges('signed-out account', [
      { type: 'put', collection, id: 'record', value: { files: [file] } },
    ]);
    vi.advanceTimersByTime(ORPHAN_GRACE_PERIOD_MS);
    await sweepOrphanedFiles(device);
    expect(device.countStoredFiles()).toBe(1);
  },
);
