import type { CSSProperties, ReactElement } from 'react';
import { useTheme } from '../../../context/ThemeContext';
import type { CapturedFrame } from './pageImage';

/** Outlines the detected page. The view box scales like the video's `object-fit: contain`. */
export function PageOutline({ frame }: { frame: CapturedFrame }): ReactElement | null {
  const { colors } = useTheme();
  const { canvas, corners } = frame;
  if (!corners) return null;

  const points = [corners.topLeft, corners.topRight, corners.bottomRight, corners.bottomLeft];
  return (
    <svg
      role="img"
      aria-label="Page outline"
      viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      style={OVERLAY_STYLE}
    >
      <polygon
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={colors.brand}
        fillOpacity={0.18}
        stroke={colors.brand}
        strokeWidth={3}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </svg>
  );
}

const OVERLAY_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
