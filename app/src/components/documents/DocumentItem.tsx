import type { PageMatch } from '@drawerful/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { RowRegistry } from '../../hooks/useListKeys';
import type { SelectionActions } from '../../hooks/useSelection';
import { DocumentRow } from './DocumentRow';
import { GridTile } from './GridTile';
import type { ItemViewProps } from './itemProps';
import type { ListLayout } from './listLayout';
import { SelectionCheckbox } from './SelectionCheckbox';
import { TableRow } from './TableRow';

/** The input that selects an item. With "press", the item cannot be opened. */
type SelectionTrigger = 'checkbox' | 'longPress' | 'press';

export function getSelectionTrigger(isWide: boolean, isSelecting: boolean): SelectionTrigger {
  if (isWide) return 'checkbox';
  return isSelecting ? 'press' : 'longPress';
}

interface DocumentItemProps extends Pick<
  ItemViewProps,
  'document' | 'lockedContainer' | 'isOpen' | 'isChecked'
> {
  layout: ListLayout;
  selectionTrigger: SelectionTrigger;
  selectionActions: SelectionActions;
  rowRegistry: RowRegistry;
  /** For a search result: the name of its folder, and the page that matched. */
  location?: string;
  match?: PageMatch | null;
  onOpen(documentId: string, pageNumber?: number): void;
}

/** A selectable, draggable and focusable document in any view. */
export const DocumentItem = memo(function DocumentItem({
  layout,
  selectionTrigger,
  selectionActions,
  rowRegistry,
  location,
  match,
  onOpen,
  ...state
}: DocumentItemProps): ReactElement {
  const { DragSource } = useDevice().components;
  const { document, isChecked } = state;
  const { id, name } = document;
  const toggleItem = (): void => selectionActions.toggleDocument(id, false);

  const viewProps: ItemViewProps = {
    ...state,
    checkbox: selectionTrigger !== 'longPress' && (
      <SelectionCheckbox
        label={`Select ${name}`}
        checked={isChecked}
        onPress={(isShiftPressed) => selectionActions.toggleDocument(id, isShiftPressed)}
      />
    ),
    buttonProps: {
      ...rowRegistry.getButtonProps(id),
      // Stays set after the long press: without a handler, its release would count as a press.
      onLongPress: selectionTrigger === 'checkbox' ? undefined : toggleItem,
    },
    onPress: selectionTrigger === 'press' ? toggleItem : () => onOpen(id, match?.pageNumber),
  };

  const item = (
    <DragSource getDocuments={() => selectionActions.getDraggedDocuments(document)}>
      {layout.view === 'table' && <TableRow {...viewProps} layout={layout} />}
      {layout.view === 'rows' && <DocumentRow {...viewProps} location={location} match={match} />}
      {layout.view === 'grid' && <GridTile {...viewProps} />}
    </DragSource>
  );
  if (layout.view !== 'grid') return item;
  return (
    <View style={{ width: `${100 / layout.columnCount}%`, height: layout.tileHeight }}>{item}</View>
  );
});
