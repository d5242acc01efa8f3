import type { ReactElement } from 'react';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';

interface SuggestionButtonProps {
  value: string;
  onPress(): void;
}

/** Offers a suggested value that differs from the one in its field. */
export function SuggestionButton({ value, onPress }: SuggestionButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`Use suggestion: ${value}`}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon name="creation" size={16} color="primary" />
      <AppText variant="small" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="label" color="primary">
        Use
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: tints.primary,
  },
  value: { flex: 1 },
}));
