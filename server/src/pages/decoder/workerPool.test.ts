import { createJpeg } from '@drawerful/test/helpers/files';
import { expect, onTestFinished, test } from 'vitest';
import { createWorkerPool } from './workerPool';

function createPool(idleTimeoutMs = 60_000) {
  const pool = createWorkerPool({
    entryUrl: new URL('decoderWorker', import.meta.url),
    maxWorkerCount: 3,
    idleTimeoutMs,
  });
  onTestFinished(() => pool.close());
  return pool;
}

function renderJpeg(pool, bytes: Buffer, timeoutMs = 60_000) {
  return pool.runOperation(
    'renderPage',
    async () => ({
      file: { mediaType: 'image/jpeg', bytes },
      options: { pageIndex: 0, rotation: 0, size: 'full' },
    }),
    { priority: 0, timeoutMs, byteCount: bytes.length },
  );
}

test('a worker starts only when there is work', async () => {
  const pool = createPool();
  expect(pool.getWorkerCount()).toBe(0);

  await renderJpeg(pool, await createJpeg());

  expect(pool.getWorkerCount()).toBe(1);
});

test('an idle worker exits', async () => {
  const pool = createPool(50);

  await renderJpeg(pool, await createJpeg());

  await expect.poll(() => pool.getWorkerCount(), { timeout: 10_000 }).toBe(0);
});

test('a worker that exceeds the timeout is replaced', async () => {
  const pool = createPool();
  const smallJpeg = await createJpeg();
  const largeJpeg = await createJpeg({ width: 3000, height: 3000 });
  await renderJpeg(pool, smallJpeg);

  await expect(renderJpeg(pool, largeJpeg, 1)).rejects.toThrow('exceeded timeoutMs=1');

  expect(pool.getWorkerCount()).toBe(0);
  await expect(renderJpeg(pool, smallJpeg)).resolves.toBeInstanceOf(Uint8Array);
});
