import { memo, useState, type ReactElement } from 'react';
import { View, type FlatListProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ListLayout } from './listLayout';

// Each fills a phone's screen. Further rows render after the first frame.
const INITIAL_GRID_ROW_COUNT = 4;
const INITIAL_CARD_COUNT = 8;
const CARD_GAP = spacing.sm;

const RowSeparator = memo(function RowSeparator(): ReactElement {
  return <View style={useStyles(createStyles).separator} />;
});

export function getRowGap(layout: ListLayout | undefined): number {
  return !layout || layout.view === 'rows' ? CARD_GAP : 0;
}

/**
 * Returns the `FlatList` props for `layout`; without one, for a column of cards with no toolbar
 * above it. A grid starts at the item that `getInitialIndex` returns on the first render.
 */
export function useFlatListLayout<Item>(
  layout: ListLayout | undefined,
  getInitialIndex: () => number,
): Partial<FlatListProps<Item>> {
  const styles = useStyles(createStyles);
  const [initialIndex] = useState(getInitialIndex);

  if (layout?.view === 'table') return {};
  if (layout?.view === 'grid') {
    const { columnCount, tileHeight } = layout;
    return {
      numColumns: columnCount,
      // With `numColumns`, both of these props count rows, not items.
      initialScrollIndex: Math.floor(initialIndex / columnCount),
      getItemLayout: (_items, index) => ({ index, length: tileHeight, offset: index * tileHeight }),
      initialNumToRender: INITIAL_GRID_ROW_COUNT,
      contentContainerStyle: styles.grid,
      ListHeaderComponentStyle: styles.gridHeader,
    };
  }
  return {
    initialNumToRender: INITIAL_CARD_COUNT,
    ItemSeparatorComponent: RowSeparator,
    contentContainerStyle: [styles.cards, layout && styles.cardsBelowToolbar],
  };
}

const createStyles = defineStyles(({ sizes }) => ({
  cards: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  cardsBelowToolbar: { paddingTop: spacing.xs },
  separator: { height: CARD_GAP },
  grid: { paddingHorizontal: spacing.ms },
  gridHeader: { paddingHorizontal: spacing.xs },
}));
