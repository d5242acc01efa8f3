import type { DocumentSummary } from '@drawerful/contract';
import { formatCalendarDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/format';

/** Returns the line below a document's name: its date and page count. */
export function describeDocument({ paperDate, pageCount }: DocumentSummary): string {
  return joinDetails([formatCalendarDate(paperDate), formatCount(pageCount, 'page')]);
}
