import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ReviewView } from '../../navigation/types';
import { AppText, Touchable } from '../common';

const VIEW_LABELS: Record<ReviewView, string> = {
  mine: 'For me',
  comingUp: 'Coming up',
  team: 'Team',
};

interface ReviewViewTabsProps {
  views: readonly ReviewView[];
  value: ReviewView;
  onChange(view: ReviewView): void;
}

export function ReviewViewTabs({ views, value, onChange }: ReviewViewTabsProps): ReactElement {
  const styles = useStyles(createStyles);
  // Together, the tabs are no wider than the cards below them.
  const maxWidth = (sizes.contentWidth - 2 * spacing.md) / views.length;
  return (
    <View role="tablist" aria-label="Review Basket views" style={styles.bar}>
      {views.map((view) => (
        <Touchable
          key={view}
          role="tab"
          aria-selected={view === value}
          onPress={() => onChange(view)}
          style={[styles.tab, { maxWidth }, view === value && styles.selected]}
        >
          <AppText
            variant="label"
            align="center"
            color={view === value ? 'primary' : 'textSecondary'}
          >
            {VIEW_LABELS[view]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, justifyContent: 'center', borderBottomWidth: 2, borderBottomColor: colors.card },
  selected: { borderBottomColor: colors.primary },
}));
