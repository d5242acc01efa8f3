import type { RecordChange } from './stores';

type ChangeListener = (scope: string, changes: RecordChange[]) => void;

/** Coordinates the writers of one record store: browser tabs, or the app and its headless task. */
export interface Coordinator {
  /** Runs `task` while holding the lock `lockName`. The lock is first-in, first-out, not reentrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Delivers committed `changes` to every listener; synchronously within this runtime. */
  publish(scope: string, changes: RecordChange[]): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: ChangeListener): () => void;
}

/** Creates a coordinator for writers that share one JavaScript runtime. */
export function createInProcessCoordinator(): Coordinator {
  const lockTails = new Map<string, Promise<unknown>>();
  const listeners = new Set<ChangeListener>();

  return {
    runExclusive(lockName, task) {
      const previousTask = lockTails.get(lockName) ?? Promise.resolve();
      const result = previousTask.then(task, task);
      lockTails.set(lockName, result);
      return result;
    },
    publish(scope, changes) {
      listeners.forEach((listener) => listener(scope, changes));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
