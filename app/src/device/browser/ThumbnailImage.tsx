import type { CSSProperties, ReactElement } from 'react';
import type { ThumbnailImageProps } from '../components';

export function ThumbnailImage({ source, onError }: ThumbnailImageProps): ReactElement {
  return <img src={source.uri} alt="" draggable={false} onError={onError} style={imageStyle} />;
}

const imageStyle: CSSProperties = { width: '100%', height: '100%', objectFit: 'cover' };
