import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { RowText } from './RowText';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({
  label,
  description,
  value,
  disabled,
  onValueChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  // react-native-web takes the thumb color of the on state from `activeThumbColor`.
  const thumbColors = { thumbColor: colors.paper, activeThumbColor: colors.paper };

  return (
    <View style={styles.row}>
      <RowText title={label} subtitle={description} />
      {/* Extends the touch target to the whole row. Assistive technology sees only the switch. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        {...thumbColors}
        aria-label={label}
        value={value}
        disabled={disabled}
        trackColor={{ false: colors.inputOutline, true: colors.brand }}
        ios_backgroundColor={colors.inputOutline}
        onValueChange={onValueChange}
      />
    </View>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
}));
