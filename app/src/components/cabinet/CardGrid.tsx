import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { SectionHeading } from '../common';
import type { Action } from '../common/action';

const MIN_COLUMN_WIDTH = 360;
const MAX_COLUMN_COUNT = 3;

interface CardGridProps<Item> {
  title: string;
  action?: Action;
  items: readonly Item[];
  renderCard(item: Item): ReactElement;
}

export function CardGrid<Item extends { id: string }>({
  title,
  action,
  items,
  renderCard,
}: CardGridProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const screenWidth = useWindowDimensions().width - (isWide ? sizes.sidebarWidth : 0);
  const fittingColumnCount = Math.floor(screenWidth / MIN_COLUMN_WIDTH);
  const columnCount = Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT));

  return (
    <View style={styles.section}>
      <SectionHeading title={title} action={action} />
      <View style={styles.grid}>
        {items.map((item) => (
          <View key={item.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {renderCard(item)}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.ms / 2 },
  cell: { padding: spacing.ms / 2 },
}));
