import type { DocumentSummary } from '@drawerful/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useSelectAll } from '../../hooks/useSelectAll';
import type { Selection } from '../../hooks/useSelection';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { AppText, Button, IconButton } from '../common';
import { SelectionCheckbox } from './SelectionCheckbox';

interface SelectionToolbarProps<Data> extends PropsWithChildren {
  query: UseInfiniteQueryResult<Data>;
  getDocuments(data: Data): DocumentSummary[];
  /** The number of loaded documents. */
  rowCount: number;
  selection: Selection;
}

/** Starts and counts a selection. `children` are shown while there is none. */
export function SelectionToolbar<Data>({
  query,
  getDocuments,
  rowCount,
  selection,
  children,
}: SelectionToolbarProps<Data>): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const { isSelecting, selectedDocuments, actions } = selection;
  const { isPending, selectAll } = useSelectAll(query, getDocuments, actions.selectDocuments);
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
        <View style={styles.controls}>{children}</View>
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
