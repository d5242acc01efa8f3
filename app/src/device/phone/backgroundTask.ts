import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes; the shortest interval that either platform allows.
  minimumFetchInterval: 15,
  // The remaining options apply to Android only.
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

interface BackgroundTask {
  /** Call this once the UI has mounted, so that a headless launch does not reschedule itself. */
  scheduleFetches(): void;
}

/**
 * Runs `task` on each background fetch, including Android's headless one. Its `signal` aborts when
 * the system's time limit expires. Call this from the entry point, outside any component.
 */
export function registerBackgroundTask(
  task: (signal: AbortSignal) => Promise<void>,
): BackgroundTask {
  let activeRun: AbortController | null = null;

  async function handleFetch(taskId: string): Promise<void> {
    activeRun = new AbortController();
    const { signal } = activeRun;
    await task(signal).catch(console.warn);
    // `handleTimeout` has already finished an aborted run.
    if (!signal.aborted) BackgroundFetch.finish(taskId);
  }

  function handleTimeout(taskId: string): void {
    activeRun?.abort();
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? handleTimeout(taskId) : handleFetch(taskId),
  );
  return {
    scheduleFetches() {
      BackgroundFetch.configure(FETCH_CONFIG, handleFetch, handleTimeout).catch(console.warn);
    },
  };
}
