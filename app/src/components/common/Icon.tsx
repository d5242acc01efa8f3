import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The accessible name. Without it, the icon is hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'textSecondary', label }: IconProps): ReactElement {
  const { IconGlyph } = useDevice().components;
  const { colors } = useTheme();
  const glyph = <IconGlyph name={name} size={size} color={colors[color]} />;

  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
