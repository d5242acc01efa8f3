import { documentSortSchema, type DocumentSort } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListSort } from '../../hooks/useListSort';
import { Button, IconButton, OptionRow, Sheet } from '../common';
import { describeSort, getInitialSort, reverseSort } from './sortOptions';

const SORT_OPTIONS = documentSortSchema.shape.sort
  .unwrap()
  .options.map(getInitialSort)
  .flatMap((sort) => [sort, reverseSort(sort)]);

/** Labeled "Order", because "Sort" is the name of filing the basket's entries one by one. */
export function OrderButton({ isIconOnly }: { isIconOnly: boolean }): ReactElement {
  const [currentSort, setSort] = useListSort();
  const [isOpen, setIsOpen] = useState(false);
  const currentLabel = describeSort(currentSort);
  const accessibleName = `Order: ${currentLabel}`;

  function selectSort(sort: DocumentSort): void {
    setIsOpen(false);
    setSort(sort);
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
        <View role="radiogroup" aria-label="Order">
          {SORT_OPTIONS.map((sort) => {
            const label = describeSort(sort);
            return (
              <OptionRow
                key={label}
                label={label}
                selected={label === currentLabel}
                onPress={() => selectSort(sort)}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
