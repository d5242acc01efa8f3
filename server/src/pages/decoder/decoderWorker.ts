import type { EncodedFile, InspectionResult, PdfSection, RenderOptions } from './types';
import { bindWorkerToParent } from './workerLifecycle';

// The entry point of a worker process. Each decoder library loads on first use, so that a worker
// started for one JPEG does not wait for PDFium.

bindWorkerToParent();

/** The last file that `renderAndCacheFile` received. It is freed when the idle worker exits. */
let cacheEntry: { cacheKey: string; file: EncodedFile } | undefined;

export async function inspectFile(file: EncodedFile): Promise<InspectionResult> {
  if (file.mediaType === 'application/pdf') {
    const { inspectPdf } = await import('./pdfInspection');
    return inspectPdf(file.bytes);
  }
  const { inspectImage } = await import('./images');
  return inspectImage(file);
}

export async function renderPage(input: {
  file: EncodedFile;
  options: RenderOptions;
}): Promise<Uint8Array> {
  if (input.file.mediaType === 'application/pdf') {
    const { renderPdfPage } = await import('./pdfRendering');
    return renderPdfPage(input.file.bytes, input.options);
  }
  const { renderImage } = await import('./images');
  return renderImage(input.file, input.options);
}

export function renderAndCacheFile(input: {
  cacheKey: string;
  file: EncodedFile;
  options: RenderOptions;
}): Promise<Uint8Array> {
  cacheEntry = { cacheKey: input.cacheKey, file: input.file };
  return renderPage(input);
}

/** Returns null if this worker does not hold the file with `cacheKey`. */
export async function renderCachedFile(input: {
  cacheKey: string;
  options: RenderOptions;
}): Promise<Uint8Array | null> {
  if (cacheEntry?.cacheKey !== input.cacheKey) return null;
  return renderPage({ file: cacheEntry.file, options: input.options });
}

export async function assemblePdf(input: {
  title: string;
  sections: PdfSection[];
}): Promise<Uint8Array> {
  const { assembleSections } = await import('./pdfAssembly');
  return assembleSections(input.title, input.sections);
}
