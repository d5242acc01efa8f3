import { useContext, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import type { ThumbnailImageProps } from '../components';
import { FastScrollingContext } from './fastScrolling';
import { attachThumbnail, isThumbnailCached } from './thumbnailCache';

export function ThumbnailImage({ source: { uri }, onError }: ThumbnailImageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(() => onError());

  // A fast scroll would download every row that it passes, ahead of those where it stops.
  const canLoad = !useContext(FastScrollingContext) || isThumbnailCached(uri);
  const [hasStartedLoading, setHasStartedLoading] = useState(canLoad);
  if (canLoad && !hasStartedLoading) setHasStartedLoading(true);

  useLayoutEffect(() => {
    if (!hasStartedLoading || !containerRef.current) return;
    return attachThumbnail(containerRef.current, uri, reportError);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [hasStartedLoading, uri]);

  return <div ref={containerRef} style={containerStyle} />;
}

// Containment keeps an image's arrival from laying out the list around it.
const containerStyle: CSSProperties = { position: 'absolute', inset: 0, contain: 'size layout' };
