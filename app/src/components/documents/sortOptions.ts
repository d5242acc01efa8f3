import type { DocumentSort, DocumentSortField, SortOrder } from '@drawerful/contract';

interface SortFieldText {
  heading: string;
  /** The order that the first press on the heading selects. */
  initialOrder: SortOrder;
  labels: Record<SortOrder, string>;
}

export const SORT_FIELDS: Record<DocumentSortField, SortFieldText> = {
  paperDate: {
    heading: 'Date',
    initialOrder: 'desc',
    labels: { desc: 'Newest first', asc: 'Oldest first' },
  },
  name: { heading: 'Name', initialOrder: 'asc', labels: { asc: 'A to Z', desc: 'Z to A' } },
  pageCount: {
    heading: 'Pages',
    initialOrder: 'desc',
    labels: { desc: 'Most pages', asc: 'Fewest pages' },
  },
  dueDate: { heading: 'Due', initialOrder: 'asc', labels: { asc: 'Due first', desc: 'Due last' } },
  expiryDate: {
    heading: 'Expires',
    initialOrder: 'asc',
    labels: { asc: 'Expiring first', desc: 'Expiring last' },
  },
};

export function getInitialSort(field: DocumentSortField): DocumentSort {
  return { sort: field, order: SORT_FIELDS[field].initialOrder };
}

export function reverseSort({ sort, order }: DocumentSort): DocumentSort {
  return { sort, order: order === 'asc' ? 'desc' : 'asc' };
}

export function describeSort({ sort, order }: DocumentSort): string {
  return SORT_FIELDS[sort].labels[order];
}
