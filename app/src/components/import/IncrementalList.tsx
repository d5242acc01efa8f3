import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { Button } from '../common';

const DEFAULT_PAGE_SIZE = 50;

interface IncrementalListProps<Item> extends Pick<ViewProps, 'role' | 'aria-label'> {
  items: readonly Item[];
  pageSize?: number;
  renderItem(item: Item, index: number): ReactElement;
}

/** Renders `pageSize` more items per press. A virtualized list cannot nest in a scroll view. */
export function IncrementalList<Item>({
  items,
  pageSize = DEFAULT_PAGE_SIZE,
  renderItem,
  ...viewProps
}: IncrementalListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = items.length - visibleCount;
  return (
    <View>
      <View {...viewProps} style={styles.list}>
        {items.slice(0, visibleCount).map(renderItem)}
      </View>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show more (${formatNumber(hiddenCount)})`}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({ list: { gap: spacing.xs } }));
