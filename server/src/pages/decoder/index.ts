import type { MediaType } from '@drawerful/contract';
import PQueue from 'p-queue';
import { ApiError } from '../../http/apiError';
import { createBackgroundQueue } from './backgroundQueue';
import type * as decoderWorker from './decoderWorker';
import { createJpegExcerpt } from './jpegExcerpt';
import type * as previewWorker from './previewWorker';
import type { EncodedFile, FileInspection, PdfSection, RenderOptions } from './types';
import { createWorkerPool } from './workerPool';

const MAX_WORKER_COUNT = 3;
const DEFAULT_TIMEOUT_MS = 60_000;
const DEFAULT_IDLE_TIMEOUT_MS = 30_000;
/** Assembly can decode every file of a document, so its timeout grows with their number. */
const ASSEMBLY_TIMEOUT_MS_PER_FILE = 5_000;
const PRIORITY = { inspect: 3, render: 2, renderThumbnail: 1, assemble: 0 };

export interface SourceFile {
  mediaType: MediaType;
  byteCount: number;
  /** Identifies the bytes. If set, a worker keeps them, and later pages skip the transfer. */
  cacheKey?: string;
  /** Called when a worker is free, so that a queued file takes no memory. */
  loadBytes(): Promise<Uint8Array>;
}

/** Decodes files in worker processes, which start on demand and exit when idle. */
export interface Decoder {
  /** Throws an `ApiError` if the file is unreadable or exceeds a limit. */
  inspectFile(file: SourceFile): Promise<FileInspection>;
  /** Returns an upright sRGB JPEG without metadata. */
  renderPage(file: SourceFile, options: RenderOptions): Promise<Uint8Array>;
  /** As `renderPage`, in a process that yields the CPU to requests. */
  renderPageAtLowPriority(file: SourceFile, options: RenderOptions): Promise<Uint8Array>;
  assemblePdf(title: string, sections: PdfSection<SourceFile>[]): Promise<Uint8Array>;
  /** Runs callbacks one at a time, preferably between uploads, so that jobs delay no request. */
  runInBackground(callback: () => Promise<unknown>): Promise<void>;
  getWorkerCount(): number;
  close(): Promise<void>;
}

export interface DecoderOptions {
  timeoutMs?: number;
  idleTimeoutMs?: number;
}

async function loadFile(file: SourceFile): Promise<EncodedFile> {
  return { mediaType: file.mediaType, bytes: await file.loadBytes() };
}

async function loadFileForInspection(file: SourceFile): Promise<EncodedFile> {
  const { mediaType, bytes } = await loadFile(file);
  return { mediaType, bytes: mediaType === 'image/jpeg' ? createJpegExcerpt(bytes) : bytes };
}

async function loadSections(sections: PdfSection<SourceFile>[]): Promise<PdfSection[]> {
  const loadedSections: PdfSection[] = [];
  for (const { file, pages } of sections)
    loadedSections.push({ file: await loadFile(file), pages });
  return loadedSections;
}

export function createDecoder({
  timeoutMs = DEFAULT_TIMEOUT_MS,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}: DecoderOptions = {}): Decoder {
  const pool = createWorkerPool<typeof decoderWorker>({
    entryUrl: new URL('decoderWorker', import.meta.url),
    maxWorkerCount: MAX_WORKER_COUNT,
    idleTimeoutMs,
  });
  const lowPriorityPool = createWorkerPool<typeof previewWorker>({
    entryUrl: new URL('previewWorker', import.meta.url),
    maxWorkerCount: 1,
    idleTimeoutMs,
  });
  const backgroundQueue = createBackgroundQueue();
  // The pool picks its first idle worker, so consecutive renderings reach the one with the file.
  const cachedRenderQueue = new PQueue({ concurrency: 1 });

  async function renderPage(file: SourceFile, options: RenderOptions): Promise<Uint8Array> {
    const { cacheKey, byteCount } = file;
    const priority = options.size === 'thumb' ? PRIORITY.renderThumbnail : PRIORITY.render;
    const operationOptions = { priority, timeoutMs, byteCount };
    if (cacheKey === undefined) {
      return pool.runOperation(
        'renderPage',
        async () => ({ file: await loadFile(file), options }),
        operationOptions,
      );
    }

    const renderFromCache = (): Promise<Uint8Array | null> =>
      pool.runOperation('renderCachedFile', async () => ({ cacheKey, options }), {
        ...operationOptions,
        byteCount: 0,
      });
    const transferAndRender = (): Promise<Uint8Array> =>
      pool.runOperation(
        'renderAndCacheFile',
        async () => ({ cacheKey, file: await loadFile(file), options }),
        operationOptions,
      );
    return cachedRenderQueue.add(async () => (await renderFromCache()) ?? transferAndRender(), {
      priority,
    });
  }

  return {
    async inspectFile(file) {
      backgroundQueue.recordActivity();
      const result = await pool.runOperation('inspectFile', () => loadFileForInspection(file), {
        priority: PRIORITY.inspect,
        timeoutMs,
        byteCount: file.byteCount,
      });
      if ('errorCode' in result) throw new ApiError(result.errorCode);
      return result;
    },
    renderPage,
    renderPageAtLowPriority: (file, options) =>
      lowPriorityPool.runOperation(
        'renderPage',
        async () => ({ file: await loadFile(file), options }),
        { priority: PRIORITY.render, timeoutMs, byteCount: file.byteCount },
      ),
    assemblePdf: (title, sections) =>
      pool.runOperation(
        'assemblePdf',
        async () => ({ title, sections: await loadSections(sections) }),
        {
          priority: PRIORITY.assemble,
          timeoutMs: timeoutMs + sections.length * ASSEMBLY_TIMEOUT_MS_PER_FILE,
          byteCount: sections.reduce((total, { file }) => total + file.byteCount, 0),
        },
      ),
    runInBackground: backgroundQueue.runCallback,
    getWorkerCount: pool.getWorkerCount,
    async close() {
      await Promise.all([pool.close(), lowPriorityPool.close()]);
    },
  };
}
