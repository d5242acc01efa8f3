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

interface DocumentItemProps extends Pick<
  ItemViewProps,
  'document' | 'lockedContainer' | 'isOpen' | 'isChecked'
> {
  layout: ListLayout;
  selectionTrigger: SelectionTrigger;
  selectionActions: SelectionActions;
  rowRegistry: RowRegistry;
  onOpen(documentId: string): void;
}

/** A selectable, draggable and focusable document in any view. */
export const DocumentItem = memo(function DocumentItem({
  layout,
  selectionTrigger,
  selectionActions,
  rowRegistry,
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
    onPress: selectionTrigger === 'press' ? toggleItem : () => onOpen(id),
  };

  const item = (
    <DragSource getDocuments={() => selectionActions.getDraggedDocuments(document)}>
      {layout.view === 'table' && <TableRow {...viewProps} layout={layout} />}
      {layout.view === 'rows' && <DocumentRow {...viewProps} />}
      {layout.view === 'grid' && <GridTile {...viewProps} />}
    </DragSource>
  );
  if (layout.view !== 'grid') return item;
  return (
    <View style={{ width: `${100 / layout.columnCount}%`, height: layout.tileHeight }}>{item}</View>
  );
});
