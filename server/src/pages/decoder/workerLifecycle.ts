/** Leaves it to the server process to end this worker. */
export function bindWorkerToParent(): void {
  // A library's threads would keep this process alive after the server is killed.
  process.on('disconnect', () => process.exit());
  // Ctrl+C signals the whole process group, but the server lets running operations finish.
  process.on('SIGINT', () => undefined);
}
