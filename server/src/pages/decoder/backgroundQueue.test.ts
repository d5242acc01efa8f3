import { setTimeout as delay } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createBackgroundQueue } from './backgroundQueue';

const ONE_HOUR_MS = 3_600_000;

test('without activity, a callback does not wait', async () => {
  const queue = createBackgroundQueue({ idleMs: ONE_HOUR_MS, maxDelayMs: ONE_HOUR_MS });
  const callback = vi.fn();

  await queue.runCallback(callback);

  expect(callback).toHaveBeenCalledOnce();
});

test('activity defers a callback', async () => {
  const queue = createBackgroundQueue({ idleMs: 300 });
  queue.recordActivity();

  const firstResult = await Promise.race([
    delay(10, 'timer'),
    queue.runCallback(vi.fn()).then(() => 'callback'),
  ]);

  expect(firstResult).toBe('timer');
});

test('a callback waits no longer than maxDelayMs', async () => {
  const queue = createBackgroundQueue({ idleMs: ONE_HOUR_MS, maxDelayMs: 10 });
  const callback = vi.fn();
  queue.recordActivity();

  await queue.runCallback(callback);

  expect(callback).toHaveBeenCalledOnce();
});
