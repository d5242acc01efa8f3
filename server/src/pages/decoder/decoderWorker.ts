import type { EncodedFile, InspectionResult, PdfSection, RenderOptions } from './types';

// The entry point of a worker process. Each decoder library loads on first use, so that a worker
// started for one JPEG does not wait for PDFium.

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

export async function assemblePdf(input: {
  title: string;
  sections: PdfSection[];
}): Promise<Uint8Array> {
  const { assembleSections } = await import('./pdfAssembly');
  return assembleSections(input.title, input.sections);
}
