import { setTimeout as delay } from 'node:timers/promises';
import PQueue from 'p-queue';

/** Longer than the gap between two files of a batch on a local network. */
const DEFAULT_IDLE_MS = 250;
/** A waiting callback occupies a job slot, so a long import must not defer it indefinitely. */
const DEFAULT_MAX_DELAY_MS = 2_000;

export interface BackgroundQueue {
  /** Defers the next callback until `idleMs` from now, but by no more than `maxDelayMs` in all. */
  recordActivity(): void;
  /** Runs callbacks one at a time. */
  runCallback(callback: () => Promise<unknown>): Promise<void>;
}

export function createBackgroundQueue({
  idleMs = DEFAULT_IDLE_MS,
  maxDelayMs = DEFAULT_MAX_DELAY_MS,
} = {}): BackgroundQueue {
  const queue = new PQueue({ concurrency: 1 });
  let idleTime = 0;

  async function waitUntilIdle(): Promise<void> {
    const deadline = performance.now() + maxDelayMs;
    const getRemainingMs = (): number => Math.min(idleTime, deadline) - performance.now();
    while (getRemainingMs() > 0) await delay(getRemainingMs());
  }

  return {
    recordActivity() {
      idleTime = performance.now() + idleMs;
    },
    runCallback: (callback) =>
      queue.add(async () => {
        await waitUntilIdle();
        await callback();
      }),
  };
}
