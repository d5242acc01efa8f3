import type { ReviewItem } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { AppText, Badge } from '../common';
import { describeItemDate } from './reviewText';

/** Identifies the item that a sheet changes. */
export function ReviewItemSummary({ item }: { item: ReviewItem }): ReactElement {
  const styles = useStyles(createStyles);
  const today = useToday();
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong">{item.document.name}</AppText>
      <Badge {...describeItemDate(item, today)} />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
}));
