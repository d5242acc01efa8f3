import { availableParallelism } from 'node:os';
import type { SourceFile } from '../pages/decoder';
import { createWorkerPool, LARGE_INPUT_BYTES, type WorkerPool } from '../pages/decoder/workerPool';
import type * as readerWorker from './readerWorker';
import type { PageContent, TextLayer } from './types';

export const TEXT_LAYER_WORKER_COUNT = 2;
/** Half of the cores, and at most four, because each process takes a few hundred megabytes. */
export const OCR_WORKER_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2));
/** A page that is recognized alone gets a thread for each of its two bands. */
const SINGLE_PAGE_THREAD_COUNT = Math.min(2, availableParallelism());
const READING_TIMEOUT_MS = 120_000;
const IDLE_TIMEOUT_MS = 30_000;
const PRIORITY = { textLayer: 1, ocr: 0 };

/** Reads pages in low-priority processes, which start on demand and exit when idle. */
export interface PageReader {
  readTextLayers(file: SourceFile, pageIndexes: number[]): Promise<TextLayer[]>;
  recognizePage(file: SourceFile, pageIndex: number): Promise<PageContent>;
  close(): Promise<void>;
}

interface PageReaderOptions {
  timeoutMs?: number;
  idleTimeoutMs?: number;
}

function createReaderPool(
  maxWorkerCount: number,
  idleTimeoutMs: number,
): WorkerPool<typeof readerWorker> {
  const entryUrl = new URL('readerWorker', import.meta.url);
  return createWorkerPool({ entryUrl, maxWorkerCount, idleTimeoutMs });
}

export function createPageReader(
  languages: string[],
  { timeoutMs = READING_TIMEOUT_MS, idleTimeoutMs = IDLE_TIMEOUT_MS }: PageReaderOptions = {},
): PageReader {
  // Two pools, so that a text layer, which takes milliseconds, never waits for OCR.
  const textLayerPool = createReaderPool(TEXT_LAYER_WORKER_COUNT, idleTimeoutMs);
  const ocrPool = createReaderPool(OCR_WORKER_COUNT, idleTimeoutMs);
  let activePageCount = 0;

  return {
    readTextLayers({ loadBytes, byteCount }, pageIndexes) {
      // A worker retains several copies of its input, so only one pool takes large files.
      const pool = byteCount > LARGE_INPUT_BYTES ? ocrPool : textLayerPool;
      return pool.runOperation(
        'readTextLayers',
        async () => ({ bytes: await loadBytes(), pageIndexes }),
        { priority: PRIORITY.textLayer, timeoutMs, byteCount },
      );
    },
    async recognizePage({ mediaType, loadBytes, byteCount }, pageIndex) {
      activePageCount++;
      try {
        return await ocrPool.runOperation(
          'recognizeFilePage',
          async () => {
            const file = { mediaType, bytes: await loadBytes() };
            const threadCount = activePageCount === 1 ? SINGLE_PAGE_THREAD_COUNT : 1;
            return { file, pageIndex, options: { languages, threadCount } };
          },
          { priority: PRIORITY.ocr, timeoutMs, byteCount },
        );
      } finally {
        activePageCount--;
      }
    },
    async close() {
      await Promise.all([textLayerPool.close(), ocrPool.close()]);
    },
  };
}
