import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePreload } from '../../hooks/usePreload';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Chip } from '../common';
import { FilterBar } from '../filters/FilterBar';
import { createLazyComponent } from '../layout/lazyComponent';
import { AgendaList } from './AgendaList';
import type { DocumentSelectionProps } from './viewProps';

const LazyAgendaMonth = createLazyComponent(
  async () => (await import('./AgendaMonth')).AgendaMonth,
);
const PRELOADED_COMPONENTS = [LazyAgendaMonth];

export function ComingUp(props: DocumentSelectionProps): ReactElement {
  const styles = useStyles(createStyles);
  const [layout, setLayout] = useState<'list' | 'calendar'>('list');
  usePreload(PRELOADED_COMPONENTS);

  return (
    <>
      <FilterBar>
        <View role="radiogroup" aria-label="Show as" style={styles.layouts}>
          <Chip label="List" selected={layout === 'list'} onPress={() => setLayout('list')} />
          <Chip
            label="Calendar"
            selected={layout === 'calendar'}
            onPress={() => setLayout('calendar')}
          />
        </View>
      </FilterBar>
      {layout === 'list' ? <AgendaList {...props} /> : <LazyAgendaMonth {...props} />}
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  layouts: { flexDirection: 'row', gap: spacing.sm },
}));
