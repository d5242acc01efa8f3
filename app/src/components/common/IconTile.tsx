import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';

const GLYPH_SIZE_RATIO = 0.55;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  round,
}: IconTileProps): ReactElement {
  const { radii, tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: round ? radii.round : size / 4,
        backgroundColor: tints[tone],
      }}
    >
      <Icon name={icon} size={Math.round(size * GLYPH_SIZE_RATIO)} color={tone} />
    </View>
  );
}
