import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';
import type { ThumbnailImageProps } from '../components';
import { downloadThumbnail, getCachedThumbnail } from './thumbnailCache';

function CachedImage({ source: { uri }, onError }: ThumbnailImageProps): ReactElement | null {
  const [dataUrl, setDataUrl] = useState(() => getCachedThumbnail(uri));
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    if (dataUrl) return;
    const controller = new AbortController();
    downloadThumbnail(uri, controller.signal).then(setDataUrl, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [uri, dataUrl]);

  if (!dataUrl) return null;
  return <img src={dataUrl} alt="" draggable={false} onError={onError} style={imageStyle} />;
}

/** Thumbnails are sent with `no-store`, so a plain `img` would download one on every mount. */
export function ThumbnailImage(props: ThumbnailImageProps): ReactElement {
  return <CachedImage key={props.source.uri} {...props} />;
}

const imageStyle: CSSProperties = { width: '100%', height: '100%', objectFit: 'cover' };
