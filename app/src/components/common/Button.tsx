import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'text',
  text: 'primary',
  neutralText: 'textSecondary',
  danger: 'onPrimary',
  dangerText: 'error',
} as const satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps extends Action, Omit<TouchableProps, 'children' | 'onPress'> {
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. The button keeps the keyboard focus. */
  loading?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  loading,
  compact,
  style,
  onPress,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      {...touchableProps}
      aria-busy={loading}
      onPress={loading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !loading && <Icon name={icon} size={compact ? 18 : 20} color={labelColor} />}
      <AppText
        variant={compact ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    outlineOffset: spacing.xxs,
  },
  compact: { gap: spacing.xs, minHeight: sizes.touchTarget, paddingHorizontal: spacing.ms },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: tints.primary },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  text: { outlineOffset: 0 },
  neutralText: { outlineOffset: 0 },
  danger: { backgroundColor: colors.error },
  dangerText: { outlineOffset: 0 },
}));
