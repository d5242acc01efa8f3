import { setTimeout } from 'node:timers/promises';

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function sleepUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  try {
    await setTimeout(delayMs, undefined, { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}
