import { expect, onTestFinished, test } from 'vitest';
import { startIdleCollection } from './idleCollection';

test('an idle process frees an unreferenced buffer', async () => {
  const reference = new WeakRef(Buffer.alloc(1024));

  onTestFinished(startIdleCollection(200).stop);

  await expect.poll(() => reference.deref() === undefined, { interval: 1_000 }).toBe(true);
});
