import { documentTypeFilterSchema, type DocumentTypeFilter } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Chip } from '../common';
import { TYPE_FILTER_TEXTS } from './typeFilters';

interface TypeFilterChipsProps {
  value: DocumentTypeFilter;
  onChange(value: DocumentTypeFilter): void;
}

export function TypeFilterChips({ value, onChange }: TypeFilterChipsProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const chips = (
    <View
      role="radiogroup"
      aria-label="Type of paper"
      style={[styles.chips, isWide && styles.wrapping]}
    >
      {documentTypeFilterSchema.options.map((type) => (
        <Chip
          key={type}
          label={TYPE_FILTER_TEXTS[type].label}
          selected={type === value}
          flexible={isWide}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  );
  // A mouse cannot swipe, so the wide layout wraps the chips instead of scrolling them.
  if (isWide) return chips;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {chips}
    </ScrollView>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.ms,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  wrapping: { flexWrap: 'wrap' },
}));
