import type { Worker } from 'node:worker_threads';

/**
 * Tesseract's image library prints harmless errors, such as "Error in boxClipToRectangle", and no
 * option of tesseract.js silences them. A real failure rejects the call instead.
 */
export function discardThreadStderr(thread: Worker): void {
  thread.stderr.unpipe(process.stderr).resume();
}
