import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface OptionRowProps extends Action {
  description?: string;
  tone?: Tone;
  selected: boolean;
  /** Makes the row a checkbox instead of a radio button. */
  multiple?: boolean;
  disabled?: boolean;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function OptionRow({
  label,
  description,
  icon,
  tone,
  selected,
  multiple,
  disabled,
  leading,
  trailing,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const isHighlighted = selected && !disabled;
  const isAlwaysSelected = selected && disabled;

  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, isHighlighted && styles.highlighted, isAlwaysSelected && styles.opaque]}
    >
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <RowText
        title={label}
        subtitle={description}
        titleColor={isHighlighted ? 'primary' : 'text'}
      />
      {trailing}
      {selected && (
        <Icon
          name={multiple ? 'checkbox-marked' : 'check-circle'}
          color={disabled ? 'inputOutline' : 'primary'}
        />
      )}
      {!selected && multiple && <Icon name="checkbox-blank-outline" />}
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, spacing, tints }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.sm,
    borderRadius: radii.lg,
  },
  highlighted: { backgroundColor: tints.primary },
  // Overrides the dimming of a disabled control, because the row still carries information.
  opaque: { opacity: 1 },
}));
