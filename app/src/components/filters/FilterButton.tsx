import type { ReactElement } from 'react';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';

interface FilterButtonProps {
  title: string;
  valueLabel: string;
  isActive: boolean;
  onPress(): void;
}

/** A chip that shows a filter's value and opens its sheet. */
export function FilterButton({
  title,
  valueLabel,
  isActive,
  onPress,
}: FilterButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`${title}: ${valueLabel}`}
      onPress={onPress}
      style={[styles.button, isActive && styles.active]}
    >
      <AppText
        variant="chip"
        color={isActive ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {valueLabel}
      </AppText>
      <Icon name="chevron-down" size={18} color={isActive ? 'onPrimary' : 'textSecondary'} />
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingLeft: spacing.ms,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    outlineOffset: spacing.xxs,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
