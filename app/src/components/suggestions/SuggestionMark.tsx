import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon } from '../common';

interface SuggestionMarkProps {
  isLoading: boolean;
  /** True while the field holds the suggested value. */
  isApplied: boolean;
}

/** The sparkle beside a field's label. */
export function SuggestionMark({ isLoading, isApplied }: SuggestionMarkProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (!isLoading && !isApplied) return null;
  const color = isLoading ? 'textSecondary' : 'primary';

  return (
    <View style={styles.mark}>
      <Icon name="creation" size={14} color={color} />
      <AppText aria-live="polite" variant="captionStrong" color={color}>
        {isLoading ? 'Suggesting…' : 'Suggested'}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
