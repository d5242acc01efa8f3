import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useListView, type ListView } from '../../hooks/useListView';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon, Touchable } from '../common';

/** Smaller than the touch target, which leaves space to the controls above it. */
const INDICATOR_SIZE = 32;

const VIEW_OPTIONS: Record<ListView, { label: string; icon: IconName }> = {
  table: { label: 'Table', icon: 'table' },
  rows: { label: 'Cards', icon: 'view-agenda' },
  grid: { label: 'Thumbnails', icon: 'view-grid' },
};

export function ViewSwitch(): ReactElement {
  const styles = useStyles(createStyles);
  const { view: currentView, availableViews, setView } = useListView();

  return (
    <View role="radiogroup" aria-label="Show papers as" style={styles.group}>
      {availableViews.map((view) => {
        const { label, icon } = VIEW_OPTIONS[view];
        const isCurrent = view === currentView;
        return (
          <Touchable
            key={view}
            role="radio"
            aria-label={label}
            aria-checked={isCurrent}
            onPress={() => setView(view)}
            style={styles.option}
          >
            <View style={[styles.indicator, isCurrent && styles.currentIndicator]}>
              <Icon name={icon} size={20} color={isCurrent ? 'primary' : 'textSecondary'} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, tints }) => ({
  group: { flexDirection: 'row' },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  currentIndicator: { borderWidth: 1, borderColor: colors.primary, backgroundColor: tints.primary },
}));
