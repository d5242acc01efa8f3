import { lowerProcessPriority } from '../pages/decoder/processPriority';
import type { EncodedFile } from '../pages/decoder/types';
import { bindWorkerToParent } from '../pages/decoder/workerLifecycle';
import type { RecognitionOptions } from './ocr/recognizePage';
import { discardThreadStderr } from './threadOutput';
import type { PageContent, TextLayer } from './types';

// The entry point of a reader process. Each library loads on first use.

// Requests and previews get the CPU first.
lowerProcessPriority();
bindWorkerToParent();
process.on('worker', discardThreadStderr);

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
  options: RecognitionOptions;
}): Promise<PageContent> {
  const { createOcrImage } = await import('./ocrImage');
  const { recognizePage } = await import('./ocr/recognizePage');
  const image = await createOcrImage(input.file, input.pageIndex);
  return recognizePage(image, input.options);
}
