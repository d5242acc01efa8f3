import type { DocumentSummary } from '@drawerful/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useSelectAll } from '../../hooks/useSelectAll';
import type { Selection } from '../../hooks/useSelection';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { AppText, Button, IconButton } from '../common';
import { OrderButton } from './OrderButton';
import { SelectionCheckbox } from './SelectionCheckbox';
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

export function ListToolbar({
  query,
  rowCount,
  selection,
  listWidth,
}: ListToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const { isSelecting, selectedDocuments, actions } = selection;
  const { isPending, selectAll } = useSelectAll(query, actions.selectDocuments);
  const hasSelection = selectedDocuments.length > 0;
  const showsSelectionCount = isWide ? hasSelection : isSelecting;
  const isAllSelected = selectedDocuments.length === rowCount && !query.hasNextPage;

  return (
    <View style={styles.toolbar}>
      {isWide || isSelecting ? (
        <SelectionCheckbox
          label="Select all"
          checked={hasSelection && !isAllSelected ? 'mixed' : isAllSelected}
          onPress={isAllSelected ? actions.clearSelection : selectAll}
        >
          <AppText variant="label" color="textSecondary">
            {isPending ? 'Selecting…' : 'Select all'}
          </AppText>
        </SelectionCheckbox>
      ) : (
        <Button compact variant="text" label="Select" onPress={() => actions.selectDocuments([])} />
      )}
      {showsSelectionCount ? (
        <View style={styles.controls}>
          <AppText
            variant="label"
            aria-live="polite"
          >{`${formatNumber(selectedDocuments.length)} selected`}</AppText>
          <IconButton icon="close" label="Clear selection" onPress={actions.clearSelection} />
        </View>
      ) : (
        <View style={styles.controls}>
          <OrderButton isIconOnly={isWide && listWidth < MIN_ORDER_LABEL_WIDTH} />
          <ViewSwitch />
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  controls: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', alignItems: 'center' },
}));
