import type { DocumentSummary } from '@drawerful/contract';
import { formatCalendarDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/format';

/** Returns undefined if the count is unknown: no file has arrived, or the PDF is encrypted. */
export function describePageCount({
  pageCount,
  needsPassword,
}: DocumentSummary): string | undefined {
  return pageCount === 0 || needsPassword ? undefined : formatCount(pageCount, 'page');
}

export function describeProtection({ needsPassword }: DocumentSummary): string | undefined {
  return needsPassword ? 'Needs a password' : undefined;
}

/** Returns the line below a document's name: its date and page count. */
export function describeDocument(document: DocumentSummary): string {
  return joinDetails([
    formatCalendarDate(document.paperDate),
    describePageCount(document),
    describeProtection(document),
  ]);
}
