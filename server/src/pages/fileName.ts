import contentDisposition from 'content-disposition';

/** Returns a Content-Disposition value with `filename*` and an ASCII `filename`. */
export function buildAttachmentHeader(fileName: string): string {
  const asciiFileName = fileName
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^ -~]/gu, '_');
  return contentDisposition(fileName, { fallback: asciiFileName });
}
