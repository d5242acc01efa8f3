import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import PQueue from 'p-queue';
import Tesseract from 'tesseract.js';
import type { Box } from './box';
import { encodePgm, type GrayImage } from './grayImage';
import { getLanguageDataPath } from './languageData';

export interface RecognizedWord extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export type RecognizedLine = RecognizedWord[];

export type Segmentation = keyof typeof SEGMENTATION_MODES;

const SEGMENTATION_MODES = {
  block: Tesseract.PSM.SINGLE_BLOCK,
  line: Tesseract.PSM.SINGLE_LINE,
  sparse: Tesseract.PSM.SPARSE_TEXT,
};

/** Tesseract on one or more threads. Overlapping calls run in parallel, one on each thread. */
export interface OcrEngine {
  recognizeLines(image: GrayImage, segmentation: Segmentation): Promise<RecognizedLine[]>;
}

/** A worker is slow to start, so it lives as long as the process. */
const workersByKey = new Map<string, Promise<Tesseract.Worker>>();

async function startWorker(languages: string[]): Promise<Tesseract.Worker> {
  // tesseract.js loads all languages from one directory, but each has a package of its own.
  const langPath = await mkdtemp(path.join(tmpdir(), 'drawerful-languages-'));
  try {
    for (const dataPath of new Set(languages.map(getLanguageDataPath))) {
      await symlink(dataPath, path.join(langPath, path.basename(dataPath)));
    }
    return await new Promise((resolve, reject) => {
      // `createWorker` never settles if a model fails to load; only `errorHandler` reports it.
      const options = { langPath, cacheMethod: 'none', errorHandler: reject };
      Tesseract.createWorker(languages, Tesseract.OEM.LSTM_ONLY, options).then(resolve, reject);
    });
  } finally {
    await rm(langPath, { recursive: true });
  }
}

async function recognizeInWorker(
  worker: Tesseract.Worker,
  image: GrayImage,
  segmentation: Segmentation,
): Promise<RecognizedLine[]> {
  await worker.setParameters({
    tessedit_pageseg_mode: SEGMENTATION_MODES[segmentation],
    user_defined_dpi: '300',
    // By default every low-confidence line is recognized a second time, inverted.
    tessedit_do_invert: '0',
    // Diagnostics would otherwise reach the server's log.
    debug_file: '/dev/null',
  });
  const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words.filter((word) => word.text.trim() !== '').map(convertWord));
}

function convertWord({ text, confidence, bbox }: Tesseract.Word): RecognizedWord {
  const { x0, y0, x1, y1 } = bbox;
  return { text: text.trim(), confidence, left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
}

/** Returns one of the process's workers for `languages`, starting it on first use. */
export function getWorker(languages: string[], threadIndex = 0): Promise<Tesseract.Worker> {
  const key = `${languages.join('+')}:${threadIndex}`;
  let worker = workersByKey.get(key);
  if (!worker) {
    worker = startWorker(languages);
    workersByKey.set(key, worker);
    worker.catch(() => workersByKey.delete(key));
  }
  return worker;
}

/**
 * Starts any missing worker in the background. The engines of a process share their workers, so
 * only one engine may be in use at a time.
 */
export function createEngine(languages: string[], threadCount: number): OcrEngine {
  const idleWorkers = Array.from({ length: threadCount }, (_, index) =>
    getWorker(languages, index),
  );
  const queue = new PQueue({ concurrency: threadCount });

  async function recognizeInIdleWorker(
    image: GrayImage,
    segmentation: Segmentation,
  ): Promise<RecognizedLine[]> {
    const worker = idleWorkers.shift();
    if (!worker) throw new Error(`No idle Tesseract worker with threadCount=${threadCount}`);
    try {
      return await recognizeInWorker(await worker, image, segmentation);
    } catch (error) {
      // The page has failed, and its queued calls must not overlap those of the next page.
      queue.clear();
      throw error;
    } finally {
      idleWorkers.unshift(worker);
    }
  }

  return {
    recognizeLines: (image, segmentation) =>
      queue.add(() => recognizeInIdleWorker(image, segmentation)),
  };
}

/** Stops the workers' threads, which would otherwise keep the process alive. */
export async function terminateWorkers(): Promise<void> {
  const workers = await Promise.all(workersByKey.values());
  workersByKey.clear();
  await Promise.all(workers.map((worker) => worker.terminate()));
}
