import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { expect, onTestFinished, test, vi } from 'vitest';
import { discardThreadStderr } from './threadOutput';

test("a thread's diagnostics do not reach the process's standard error", async () => {
  const write = vi.spyOn(process.stderr, 'write');
  onTestFinished(() => write.mockRestore());
  const thread = new Worker("console.error('boxClipToRectangle')", { eval: true });

  discardThreadStderr(thread);

  await once(thread, 'exit');
  expect(write.mock.calls.join()).not.toContain('boxClipToRectangle');
});
