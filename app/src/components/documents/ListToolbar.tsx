import type { DocumentSummary } from '@drawerful/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import type { Selection } from '../../hooks/useSelection';
import { OrderButton } from './OrderButton';
import { SelectionToolbar } from './SelectionToolbar';
import { ViewSwitch } from './ViewSwitch';

/** Below this width, the wide layout's three view buttons leave no room for the order's label. */
const MIN_ORDER_LABEL_WIDTH = 420;

interface ListToolbarProps {
  query: UseInfiniteQueryResult<DocumentSummary[]>;
  /** The number of loaded documents. */
  rowCount: number;
  selection: Selection;
  listWidth: number;
}

export function ListToolbar({ listWidth, ...selectionProps }: ListToolbarProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <SelectionToolbar {...selectionProps} getDocuments={(documents) => documents}>
      <OrderButton isIconOnly={isWide && listWidth < MIN_ORDER_LABEL_WIDTH} />
      <ViewSwitch />
    </SelectionToolbar>
  );
}
