import { Session } from 'node:inspector/promises';

const CHECK_INTERVAL_MS = 10_000;
/** Polling for jobs alone keeps the event loop busy for about 0.2% of the time. */
const MAX_IDLE_UTILIZATION = 0.01;
const MIN_GROWTH_BYTES = 8_000_000;

/** The session is in-process and opens no port. Unlike `gc()`, this call also shrinks the heap. */
async function collectGarbage(): Promise<void> {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  session.disconnect();
}

/**
 * Returns unused memory to the operating system when the process becomes idle. V8 collects garbage
 * as it allocates, so an idle process would keep the heap and the buffers of its last work.
 */
export function startIdleCollection(intervalMs = CHECK_INTERVAL_MS): { stop(): void } {
  let previousUsage = performance.eventLoopUtilization();
  let baselineBytes = 0;

  async function collectIfIdle(): Promise<void> {
    const { utilization } = performance.eventLoopUtilization(previousUsage);
    previousUsage = performance.eventLoopUtilization();
    const growthBytes = process.memoryUsage.rss() - baselineBytes;
    if (utilization > MAX_IDLE_UTILIZATION || growthBytes < MIN_GROWTH_BYTES) return;
    await collectGarbage();
    baselineBytes = process.memoryUsage.rss();
  }

  const timer = setInterval(() => void collectIfIdle(), intervalMs);
  return { stop: () => clearInterval(timer) };
}
