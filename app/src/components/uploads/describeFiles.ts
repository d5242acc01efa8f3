import type { StoredFile } from '../../device/files';
import { formatCount } from '../../utils/format';

/** Returns text such as "2 pages and 1 PDF". Only the server can count the pages of a PDF. */
export function describeFiles(files: Pick<StoredFile, 'mediaType'>[]): string {
  const pdfCount = files.filter(({ mediaType }) => mediaType === 'application/pdf').length;
  const pageCount = files.length - pdfCount;
  if (pdfCount === 0) return formatCount(pageCount, 'page');
  if (pageCount === 0) return pdfCount === 1 ? 'PDF' : formatCount(pdfCount, 'PDF');
  return `${formatCount(pageCount, 'page')} and ${formatCount(pdfCount, 'PDF')}`;
}
