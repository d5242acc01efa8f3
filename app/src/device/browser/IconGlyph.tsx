import type { CSSProperties, ReactElement } from 'react';
import type { IconGlyphProps } from '../components';
import { ICON_PATHS } from './iconPaths';

export function IconGlyph({ name, size, color }: IconGlyphProps): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} fill={color} style={glyphStyle}>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

const glyphStyle: CSSProperties = { position: 'relative', flexShrink: 0 };
