import type { DocumentTypeFilter } from '@drawerful/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

type TypeFilterColumns = Record<
  'source' | 'hasPdf' | 'pageCount' | 'dueDate' | 'expiryDate' | 'paid',
  SQLWrapper
>;

/**
 * Returns the condition of each type filter. A list query and its partial index share this SQL. It
 * contains no bind parameters, so the planner can always match the two.
 */
export function buildTypeFilters(columns: TypeFilterColumns): Record<DocumentTypeFilter, SQL> {
  return {
    all: sql`true`,
    scans: sql`${columns.source} = 'scan'`,
    pdfs: sql`${columns.hasPdf}`,
    photos: sql`${columns.source} <> 'scan' and not ${columns.hasPdf} and ${columns.pageCount} > 0`,
    bills: sql`${columns.dueDate} is not null`,
    unpaid: sql`${columns.dueDate} is not null and not ${columns.paid}`,
    expiring: sql`${columns.expiryDate} is not null`,
  };
}
