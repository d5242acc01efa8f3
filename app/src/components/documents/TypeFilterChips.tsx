import { documentTypeFilterSchema, type DocumentTypeFilter } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Chip, SwitchRow } from '../common';
import { TYPE_FILTER_TEXTS } from './typeFilters';

const CHIP_TYPES = documentTypeFilterSchema.exclude(['unpaid']).options;

interface TypeFilterChipsProps {
  value: DocumentTypeFilter;
  onChange(value: DocumentTypeFilter): void;
}

export function TypeFilterChips({ value, onChange }: TypeFilterChipsProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const selectedType = value === 'unpaid' ? 'bills' : value;
  const chips = (
    <View
      role="radiogroup"
      aria-label="Type of paper"
      style={[styles.chips, isWide && styles.wrapping]}
    >
      {CHIP_TYPES.map((type) => (
        <Chip
          key={type}
          label={TYPE_FILTER_TEXTS[type].label}
          selected={type === selectedType}
          flexible={isWide}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  );

  return (
    <>
      {/* A mouse cannot swipe, so the wide layout wraps the chips instead of scrolling them. */}
      {isWide ? (
        chips
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
          {chips}
        </ScrollView>
      )}
      {selectedType === 'bills' && (
        <View style={styles.unpaidSwitch}>
          <SwitchRow
            label="Unpaid only"
            value={value === 'unpaid'}
            onValueChange={(isUnpaidOnly) => onChange(isUnpaidOnly ? 'unpaid' : 'bills')}
          />
        </View>
      )}
    </>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.ms,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  unpaidSwitch: { paddingHorizontal: spacing.md },
  wrapping: { flexWrap: 'wrap', maxWidth: sizes.sheetWidth },
}));
