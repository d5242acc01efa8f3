import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName, TextVariant } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyles = useStyles(createVariantStyles);
  const colorStyles = useStyles(createColorStyles);
  const { flex, flexShrink } = StyleSheet.flatten(style) ?? {};
  const canShrink = Boolean(flex || flexShrink);

  return (
    <Text
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        canShrink && styles.shrinkable,
        style,
      ]}
    />
  );
}

// Style sheets, unlike inline styles, are resolved once and not on every render.
const createVariantStyles = defineStyles(({ typography }) => typography);
const createColorStyles = defineStyles(({ colors }) =>
  Object.fromEntries<TextStyle>(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // Yoga's default. In CSS, the minimum width of a flex item is that of its longest word.
  shrinkable: { minWidth: 0 },
});
