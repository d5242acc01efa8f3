import type { DocumentSortField } from '@drawerful/contract';
import { sizes, spacing } from '../../constants/theme';
import type { ListView } from '../../hooks/useListView';

export interface TableColumn {
  field: Exclude<DocumentSortField, 'name'>;
  width: number;
  minListWidth: number;
}

export interface TableLayout {
  view: 'table';
  /** Explicit, so that a scroll bar cannot shift the rows' columns against the headings. */
  nameWidth: number;
  /** The columns after the name. Empty beside an open document. */
  columns: TableColumn[];
}

interface GridLayout {
  view: 'grid';
  columnCount: number;
  tileHeight: number;
}

export type ListLayout = TableLayout | GridLayout | { view: 'rows' };

const TABLE_COLUMNS: TableColumn[] = [
  { field: 'paperDate', width: 132, minListWidth: 560 },
  { field: 'pageCount', width: 116, minListWidth: 560 },
  { field: 'dueDate', width: 132, minListWidth: 880 },
  { field: 'expiryDate', width: 132, minListWidth: 880 },
];
const MIN_TILE_WIDTH = 176;
const MIN_GRID_COLUMN_COUNT = 2;
const TILE_PREVIEW_HEIGHT = 184;
const TILE_CAPTION_HEIGHT = 76;

function getTableLayout(listWidth: number): TableLayout {
  const columns = TABLE_COLUMNS.filter(({ minListWidth }) => listWidth >= minListWidth);
  const columnsWidth = columns.reduce((total, { width }) => total + width, 0);
  const nameWidth = listWidth - 2 * spacing.md - sizes.touchTarget - columnsWidth;
  return { view: 'table', nameWidth, columns };
}

function getGridLayout(listWidth: number, fontScale: number): GridLayout {
  return {
    view: 'grid',
    columnCount: Math.max(MIN_GRID_COLUMN_COUNT, Math.floor(listWidth / MIN_TILE_WIDTH)),
    tileHeight: Math.round(TILE_PREVIEW_HEIGHT + TILE_CAPTION_HEIGHT * fontScale),
  };
}

export function getListLayout(view: ListView, listWidth: number, fontScale: number): ListLayout {
  if (view === 'table') return getTableLayout(listWidth);
  if (view === 'grid') return getGridLayout(listWidth, fontScale);
  return { view };
}
