import { spawnSync } from 'node:child_process';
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
  // At any nice value, Linux lets a thread finish its time slice while a request waits. Under the
  // idle policy it is preempted at once. Node has no API for that; without chrt, the nice value holds.
  if (process.platform === 'linux') {
    spawnSync('chrt', ['--idle', '--all-tasks', '--pid', '0', String(process.pid)]);
  }
}
