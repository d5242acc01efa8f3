import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const GRID_SIZE = 64;

/** The rectangles of `web/public/icon.svg`: tile, two sheets of paper, drawer front and handle. */
const RECTANGLES = [
  { top: 0, width: 64, height: 64, radius: 16, color: 'brand', opacity: 1 },
  { top: 13, width: 20, height: 4, radius: 2, color: 'paper', opacity: 0.55 },
  { top: 20, width: 30, height: 4, radius: 2, color: 'paper', opacity: 0.8 },
  { top: 27, width: 40, height: 24, radius: 5, color: 'paper', opacity: 1 },
  { top: 34, width: 14, height: 5, radius: 2.5, color: 'brand', opacity: 1 },
] as const;

export function BrandMark({ size = GRID_SIZE }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const scale = size / GRID_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {RECTANGLES.map(({ top, width, height, radius, color, opacity }) => (
        <View
          key={top}
          style={{
            position: 'absolute',
            top: top * scale,
            left: (size - width * scale) / 2,
            width: width * scale,
            height: height * scale,
            borderRadius: radius * scale,
            backgroundColor: colors[color],
            opacity,
          }}
        />
      ))}
    </View>
  );
}
