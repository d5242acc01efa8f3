import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName, TextVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  const { flex, flexShrink } = StyleSheet.flatten(style) ?? {};
  const canShrink = Boolean(flex || flexShrink);

  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        canShrink && styles.shrinkable,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Yoga's default. In CSS, the minimum width of a flex item is that of its longest word.
  shrinkable: { minWidth: 0 },
});
