// A small file can decode to hundreds of megabytes, which only the worker that parses its header
// can tell. A pooled worker declines such a file, and the pool repeats the operation in an
// exclusive worker. A server runs one of those at a time, and it exits after its operation.

const POOLED_WORKER_BUDGET_BYTES = 100_000_000;

/** An environment variable that is set in an exclusive worker. */
export const EXCLUSIVE_WORKER_VARIABLE = 'DRAWERFUL_EXCLUSIVE_WORKER';
const MEMORY_BUDGET_ERROR_NAME = 'MemoryBudgetError';

class MemoryBudgetError extends Error {
  override name = MEMORY_BUDGET_ERROR_NAME;
}

/** Compares names, because an error from a worker arrives as a plain object. */
export function isMemoryBudgetError(error: unknown): boolean {
  return (error as Error | undefined)?.name === MEMORY_BUDGET_ERROR_NAME;
}

/** Call before allocating `byteCount` bytes. Throws if that needs an exclusive worker. */
export function checkMemoryBudget(byteCount: number): void {
  if (byteCount > POOLED_WORKER_BUDGET_BYTES && !process.env[EXCLUSIVE_WORKER_VARIABLE]) {
    throw new MemoryBudgetError(`byteCount=${byteCount} exceeds a pooled worker's budget`);
  }
}
