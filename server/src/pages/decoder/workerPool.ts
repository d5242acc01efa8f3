import PQueue from 'p-queue';
import type { Tinypool } from 'tinypool';
import { EXCLUSIVE_WORKER_VARIABLE, isMemoryBudgetError } from './memoryBudget';
import {
  createWorkerProcesses,
  runInWorker,
  WorkerOperationError,
  type WorkerPoolOptions,
} from './workerProcesses';

/** The exports of a worker's entry module. */
type WorkerModule = Record<string, (input: never) => Promise<unknown>>;

/** An input is copied several times on its way to a worker, so larger ones run one at a time. */
export const LARGE_INPUT_BYTES = 16 * 1024 * 1024;

/** Shared by all pools, so that a server decodes one image over the memory budget at a time. */
const exclusiveQueue = new PQueue({ concurrency: 1 });

interface OperationOptions {
  /** Higher values run first. */
  priority: number;
  timeoutMs: number;
  /** The size of the input's files. */
  byteCount: number;
}

interface Operation extends OperationOptions {
  name: string;
  loadInput(): Promise<unknown>;
}

export interface WorkerPool<Operations extends WorkerModule> {
  /**
   * Calls `loadInput` once a worker is free, and again if the operation needs an exclusive worker.
   * The worker is killed after `timeoutMs`.
   */
  runOperation<Name extends keyof Operations & string>(
    name: Name,
    loadInput: () => Promise<Parameters<Operations[Name]>[0]>,
    options: OperationOptions,
  ): Promise<Awaited<ReturnType<Operations[Name]>>>;
  getWorkerCount(): number;
  /** Waits for the running operations. The queued ones reject. */
  close(): Promise<void>;
}

export function createWorkerPool<Operations extends WorkerModule>(
  poolOptions: WorkerPoolOptions,
): WorkerPool<Operations> {
  const queue = new PQueue({ concurrency: poolOptions.maxWorkerCount });
  const largeInputQueue = new PQueue({ concurrency: 1 });
  const pooledWorkers = createWorkerProcesses(poolOptions);
  let isClosed = false;

  async function executeOperation<Result>(
    workers: Tinypool,
    { name, loadInput, timeoutMs }: Operation,
  ): Promise<Result> {
    if (isClosed) throw new Error(`Cannot run operation=${name}: the worker pool is closed`);
    return runInWorker(workers, name, await loadInput(), timeoutMs);
  }

  function runInPooledWorker<Result>(operation: Operation): Promise<Result> {
    const { priority, byteCount } = operation;
    const enqueueOperation = (): Promise<Result> =>
      queue.add(() => executeOperation<Result>(pooledWorkers, operation), { priority });
    return byteCount > LARGE_INPUT_BYTES
      ? largeInputQueue.add(enqueueOperation, { priority })
      : enqueueOperation();
  }

  async function runInExclusiveWorker<Result>(operation: Operation): Promise<Result> {
    const workers = createWorkerProcesses(poolOptions, { [EXCLUSIVE_WORKER_VARIABLE]: '1' });
    try {
      return await executeOperation(workers, operation);
    } finally {
      await workers.destroy();
    }
  }

  async function scheduleOperation<Result>(operation: Operation): Promise<Result> {
    try {
      return await runInPooledWorker(operation);
    } catch (error) {
      if (!(error instanceof WorkerOperationError && isMemoryBudgetError(error.cause))) throw error;
      const { priority } = operation;
      return exclusiveQueue.add(() => runInExclusiveWorker<Result>(operation), { priority });
    }
  }

  return {
    runOperation: (name, loadInput, options) => scheduleOperation({ name, loadInput, ...options }),
    getWorkerCount: () => pooledWorkers.threads.length,
    async close() {
      isClosed = true;
      await queue.onIdle();
      await exclusiveQueue.onIdle();
      await pooledWorkers.destroy();
    },
  };
}
