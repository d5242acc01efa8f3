import type { LayoutPage } from '@drawerful/contract';
import type { PageDraft } from './pageEdits';

export type GridRow = { key: string } & (
  | { type: 'partHeading'; partIndex: number; pageCount: number }
  | { type: 'currentPages'; pages: LayoutPage[]; firstPageNumber: number }
  | { type: 'removedHeading' }
  | { type: 'removedPages'; pages: LayoutPage[] }
);

function chunkPages(pages: LayoutPage[], columnCount: number): LayoutPage[][] {
  return Array.from({ length: Math.ceil(pages.length / columnCount) }, (_, rowIndex) =>
    pages.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Flattens `draft` for a virtualized list. Page numbers continue across parts. */
export function buildGridRows({ parts, removedPages }: PageDraft, columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  let firstPageNumber = 1;
  parts.forEach((part, partIndex) => {
    if (parts.length > 1) {
      rows.push({
        key: `part-${partIndex}`,
        type: 'partHeading',
        partIndex,
        pageCount: part.length,
      });
    }
    for (const pages of chunkPages(part, columnCount)) {
      rows.push({
        key: `current-${firstPageNumber}`,
        type: 'currentPages',
        pages,
        firstPageNumber,
      });
      firstPageNumber += pages.length;
    }
  });
  if (removedPages.length > 0) rows.push({ key: 'removed', type: 'removedHeading' });
  chunkPages(removedPages, columnCount).forEach((pages, rowIndex) => {
    rows.push({ key: `removed-${rowIndex}`, type: 'removedPages', pages });
  });
  return rows;
}
