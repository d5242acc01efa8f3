import type { SearchEntry } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Chip, LoadingState, SectionHeading } from '../common';
import { SearchMessage } from './SearchMessage';

interface RecentSearchesProps {
  /** Undefined while loading. */
  entries: SearchEntry[] | undefined;
  onSelect(query: string): void;
  onClear(): void;
}

export function RecentSearches({ entries, onSelect, onClear }: RecentSearchesProps): ReactElement {
  const styles = useStyles(createStyles);

  if (!entries) return <LoadingState />;
  if (entries.length === 0) {
    return (
      <SearchMessage
        title="Find any paper"
        hint="Type whatever you remember: a supplier, an invoice number, an amount or any word on the page."
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionHeading title="Recent searches" action={{ label: 'Clear all', onPress: onClear }} />
      <View style={styles.chips}>
        {entries.map(({ id, query }) => (
          <Chip key={id} icon="history" label={query} onPress={() => onSelect(query)} />
        ))}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
