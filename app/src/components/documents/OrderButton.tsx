import { documentSortSchema, type DocumentSort } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListSort } from '../../hooks/useListSort';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Button, Chip, IconButton, Sheet } from '../common';
import { describeSort, getInitialSort, reverseSort } from './sortOptions';

/** Each field's two directions are adjacent, so that they share a row of the grid. */
const SORT_OPTIONS = documentSortSchema.shape.sort
  .unwrap()
  .options.map(getInitialSort)
  .flatMap((sort) => [sort, reverseSort(sort)]);

/** Labeled "Order", because "Sort" is the name of filing the basket's entries one by one. */
export function OrderButton({ isIconOnly }: { isIconOnly: boolean }): ReactElement {
  const styles = useStyles(createStyles);
  const [currentSort, setSort] = useListSort();
  const [isOpen, setIsOpen] = useState(false);
  const currentLabel = describeSort(currentSort);
  const accessibleName = `Order: ${currentLabel}`;

  function selectSort(sort: DocumentSort): void {
    setIsOpen(false);
    setSort(sort);
  }

  function renderChip(sort: DocumentSort): ReactElement {
    const label = describeSort(sort);
    return (
      <View key={label} style={styles.cell}>
        <Chip label={label} selected={label === currentLabel} onPress={() => selectSort(sort)} />
      </View>
    );
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="swap-vertical"
          label={accessibleName}
          color="primary"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          compact
          variant="text"
          icon="swap-vertical"
          label={currentLabel}
          aria-label={accessibleName}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet visible={isOpen} title="Order" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Order" style={styles.grid}>
          {SORT_OPTIONS.map(renderChip)}
        </View>
      </Sheet>
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: spacing.xs },
}));
