import { documentSortSchema, type DocumentSort } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListSort } from '../../hooks/useListSort';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Button, Chip, IconButton, Sheet } from '../common';
import { describeSort, getInitialSort, reverseSort, SORT_FIELDS } from './sortOptions';

const SORT_FIELD_NAMES = documentSortSchema.shape.sort.unwrap().options;
const HEADING_WIDTH = 72;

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
      <View style={styles.chip}>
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
        <View role="radiogroup" aria-label="Order" style={styles.list}>
          {SORT_FIELD_NAMES.map((field) => (
            <View key={field} style={styles.row}>
              <AppText variant="label" color="textSecondary" style={styles.heading}>
                {SORT_FIELDS[field].heading}
              </AppText>
              <View style={styles.chips}>
                {renderChip(getInitialSort(field))}
                {renderChip(reverseSort(getInitialSort(field)))}
              </View>
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  list: { gap: spacing.ms },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { minWidth: HEADING_WIDTH },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '45%' },
}));
