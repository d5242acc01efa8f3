import { readdirSync } from 'node:fs';
import { constants, setPriority } from 'node:os';

/**
 * Linux keeps a priority for each thread, and Node has already started the threads that run sharp
 * and compile WebAssembly. Elsewhere the process's priority covers its threads.
 */
function listScheduledIds(): number[] {
  return process.platform === 'linux' ? readdirSync('/proc/self/task').map(Number) : [process.pid];
}

/** Gives this process the lowest CPU priority. Threads that start later inherit it. */
export function lowerProcessPriority(): void {
  for (const id of listScheduledIds()) setPriority(id, constants.priority.PRIORITY_LOW);
}
