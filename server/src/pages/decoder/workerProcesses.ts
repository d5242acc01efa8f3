import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { Tinypool } from 'tinypool';

/** Makes glibc return freed image buffers to the operating system. */
const ALLOCATOR_ENVIRONMENT = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '1048576' };

/** The operation threw, its worker exited, or it timed out. */
export class WorkerOperationError extends Error {}

export class WorkerTimeoutError extends WorkerOperationError {}

export interface WorkerPoolOptions {
  /** The URL of the worker's entry module, without its extension. */
  entryUrl: URL;
  /** Also bounds memory: only a running operation holds its file's bytes. */
  maxWorkerCount: number;
  idleTimeoutMs: number;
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
export function createWorkerProcesses(
  { entryUrl, maxWorkerCount, idleTimeoutMs }: WorkerPoolOptions,
  environment: Record<string, string> = {},
): Tinypool {
  const workers = new Tinypool({
    ...resolveWorkerEntry(entryUrl),
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: maxWorkerCount,
    idleTimeout: idleTimeoutMs,
    // Workers parse untrusted files, so they inherit none of the server's secrets.
    env: { ...ALLOCATOR_ENVIRONMENT, ...environment },
  });
  // Emitted when a worker exits while idle or starting. Without a listener the server would crash.
  workers.on('error', (error: Error) => {
    process.emitWarning(error);
    workers.cancelPendingTasks();
  });
  return workers;
}

/** Calls the worker module's export `name`. The worker is killed after `timeoutMs`. */
export async function runInWorker<Result>(
  workers: Tinypool,
  name: string,
  input: unknown,
  timeoutMs: number,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await workers.run(input, { name, signal });
  } catch (cause) {
    if (signal.aborted) {
      throw new WorkerTimeoutError(`Worker operation=${name} exceeded timeoutMs=${timeoutMs}`);
    }
    throw new WorkerOperationError(`Worker operation=${name} failed`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
