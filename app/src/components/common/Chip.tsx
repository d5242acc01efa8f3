import type { ReactElement } from 'react';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  /** Reduces the minimum padding and shares the row's remaining width with the other chips. */
  flexible?: boolean;
}

export function Chip({ label, icon, selected, flexible, onPress }: ChipProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, flexible && styles.flexible, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? 'onPrimary' : 'textSecondary'} />}
      <AppText
        variant="chip"
        color={selected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    outlineOffset: spacing.xxs,
    backgroundColor: colors.card,
  },
  // maxWidth keeps a chip that wraps alone from filling its row.
  flexible: { flexGrow: 1, maxWidth: '33%', paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
