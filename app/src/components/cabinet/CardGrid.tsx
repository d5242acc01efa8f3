import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { SectionHeading } from '../common';
import type { Action } from '../common/action';
import { useCardColumnCount } from './useCardColumnCount';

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
  const columnCount = useCardColumnCount();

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
