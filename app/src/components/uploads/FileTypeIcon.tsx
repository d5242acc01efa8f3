import type { MediaType } from '@drawerful/contract';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { Icon } from '../common';

interface FileTypeIconProps {
  mediaType: MediaType;
  size?: number;
  color?: ColorName;
}

export function FileTypeIcon({
  mediaType,
  size = 28,
  color = 'primary',
}: FileTypeIconProps): ReactElement {
  const name = mediaType === 'application/pdf' ? 'file-pdf-box' : 'image';
  return <Icon name={name} size={size} color={color} />;
}
