import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import type { ThumbnailImageProps } from '../components';
import { attachThumbnail } from './thumbnailCache';

export function ThumbnailImage({ source: { uri }, onError }: ThumbnailImageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(() => onError());

  useLayoutEffect(() => {
    if (containerRef.current) return attachThumbnail(containerRef.current, uri, reportError);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [uri]);

  return <div ref={containerRef} style={containerStyle} />;
}

// Containment keeps an image's arrival from laying out the list around it.
const containerStyle: CSSProperties = { position: 'absolute', inset: 0, contain: 'size layout' };
