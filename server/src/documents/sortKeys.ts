import type { DocumentSortField, SortOrder } from '@drawerful/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/**
 * Returns the non-null expression that each field sorts by. A list query and its index share this
 * SQL. A missing date sorts last in either `order`.
 */
export function buildSortKeys(
  columns: Record<DocumentSortField, SQLWrapper>,
  order: SortOrder,
): Record<DocumentSortField, SQL> {
  const missingDate = order === 'asc' ? sql`'infinity'::date` : sql`'-infinity'::date`;
  return {
    paperDate: sql`${columns.paperDate}`,
    name: sql`${columns.name} collate natural_order`,
    pageCount: sql`${columns.pageCount}`,
    dueDate: sql`coalesce(${columns.dueDate}, ${missingDate})`,
    expiryDate: sql`coalesce(${columns.expiryDate}, ${missingDate})`,
  };
}
