import { constants, getPriority, setPriority } from 'node:os';
import type { EncodedFile } from '../pages/decoder/types';
import { bindWorkerToParent } from '../pages/decoder/workerLifecycle';
import type { PageContent, TextLayer } from './types';

// The entry point of a reader process. Each library loads on first use.

// Requests and previews get the CPU first. An unprivileged process may only lower its priority.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
bindWorkerToParent();

export async function readTextLayers(input: {
  bytes: Uint8Array;
  pageIndexes: number[];
}): Promise<TextLayer[]> {
  const { extractTextLayers } = await import('./pdf/textLayer');
  return extractTextLayers(input.bytes, input.pageIndexes);
}

export async function recognizeFilePage(input: {
  file: EncodedFile;
  pageIndex: number;
  languages: string[];
}): Promise<PageContent> {
  const { createOcrImage } = await import('./ocrImage');
  const { recognizePage } = await import('./ocr/recognizePage');
  const image = await createOcrImage(input.file, input.pageIndex);
  return recognizePage(image, { languages: input.languages });
}
