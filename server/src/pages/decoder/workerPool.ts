import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import PQueue from 'p-queue';
import { Tinypool } from 'tinypool';

/** The exports of a worker's entry module. */
type WorkerModule = Record<string, (input: never) => Promise<unknown>>;

/** An input is copied several times on its way to a worker, so larger ones run one at a time. */
const LARGE_INPUT_BYTES = 16 * 1024 * 1024;

/** The operation threw, its worker exited, or it timed out. */
export class WorkerOperationError extends Error {}

interface WorkerPoolOptions {
  /** The URL of the worker's entry module, without its extension. */
  entryUrl: URL;
  /** Also bounds memory: only a running operation holds its file's bytes. */
  maxWorkerCount: number;
  idleTimeoutMs: number;
}

interface OperationOptions {
  /** Higher values run first. */
  priority: number;
  timeoutMs: number;
  /** The size of the input's files. */
  byteCount: number;
}

export interface WorkerPool<Operations extends WorkerModule> {
  /** Calls `loadInput` once a worker is free. The worker is killed after `timeoutMs`. */
  runOperation<Name extends keyof Operations & string>(
    name: Name,
    loadInput: () => Promise<Parameters<Operations[Name]>[0]>,
    options: OperationOptions,
  ): Promise<Awaited<ReturnType<Operations[Name]>>>;
  getWorkerCount(): number;
  close(): Promise<void>;
}

/** The worker is a bundle beside the server's bundle, or TypeScript when the server is too. */
function resolveWorkerEntry(entryUrl: URL): { filename: string; execArgv: string[] } {
  if (!new URL(import.meta.url).pathname.endsWith('.ts')) {
    return { filename: `${entryUrl.href}.js`, execArgv: [] };
  }
  const loaderUrl = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
  return {
    filename: `${entryUrl.href}.ts`,
    execArgv: ['--import', loaderUrl.href],
  };
}

/**
 * Workers are processes rather than threads: only a process can be killed inside native code, and
 * only its exit returns the decoders' memory to the operating system.
 */
export function createWorkerPool<Operations extends WorkerModule>({
  entryUrl,
  maxWorkerCount,
  idleTimeoutMs,
}: WorkerPoolOptions): WorkerPool<Operations> {
  const queue = new PQueue({ concurrency: maxWorkerCount });
  const largeInputQueue = new PQueue({ concurrency: 1 });
  const pool = new Tinypool({
    ...resolveWorkerEntry(entryUrl),
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: maxWorkerCount,
    idleTimeout: idleTimeoutMs,
    // Workers parse untrusted files, so they inherit none of the server's secrets.
    env: {},
  });
  // Emitted when a worker exits while idle or starting. Without a listener the server would crash.
  pool.on('error', (error: Error) => {
    process.emitWarning(error);
    pool.cancelPendingTasks();
  });
  let isClosed = false;

  async function runInWorker<Result>(
    name: string,
    input: unknown,
    timeoutMs: number,
  ): Promise<Result> {
    if (isClosed) throw new Error(`Cannot run operation=${name}: the worker pool is closed`);
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await pool.run(input, { name, signal });
    } catch (cause) {
      const outcome = signal.aborted ? `exceeded timeoutMs=${timeoutMs}` : 'failed';
      throw new WorkerOperationError(`Worker operation=${name} ${outcome}`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  function scheduleTask<Result>(
    task: () => Promise<Result>,
    { priority, byteCount }: OperationOptions,
  ): Promise<Result> {
    const enqueueTask = (): Promise<Result> => queue.add(task, { priority });
    return byteCount > LARGE_INPUT_BYTES
      ? largeInputQueue.add(enqueueTask, { priority })
      : enqueueTask();
  }

  return {
    runOperation(name, loadInput, options) {
      type Result = Awaited<ReturnType<Operations[typeof name]>>;
      const runTask = async (): Promise<Result> =>
        runInWorker<Result>(name, await loadInput(), options.timeoutMs);
      return scheduleTask(runTask, options);
    },
    getWorkerCount: () => pool.threads.length,
    async close() {
      isClosed = true;
      await pool.destroy();
    },
  };
}
