import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { IconGlyphProps } from '../components';

export function IconGlyph({ name, size, color }: IconGlyphProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
