import { Image } from 'expo-image';
import { useEffect, useRef, type ReactElement } from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { clampScale, MAX_SCALE, MIN_SCALE } from '../../utils/zoom';
import type { ZoomablePageProps } from '../components';

export function ZoomablePage({
  source,
  label,
  fittedSize,
  scale,
  onScaleChange,
  onLoad,
  onError,
}: ZoomablePageProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);

  useEffect(() => {
    if (zoomRef.current?.getState().scale !== scale) zoomRef.current?.zoom(scale);
  }, [scale]);

  function reportScale(): void {
    if (zoomRef.current) onScaleChange(clampScale(zoomRef.current.getState().scale));
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      maxScale={MAX_SCALE}
      extendGestures
      // At the minimum scale, a drag belongs to the pager.
      panEnabled={scale > MIN_SCALE}
      onGestureEnd={reportScale}
    >
      <Image
        source={source}
        accessible
        accessibilityLabel={label}
        style={fittedSize}
        // A disk cache would keep unencrypted pages after sign-out or a loss of access.
        cachePolicy="memory"
        allowDownscaling={false}
        onLoad={onLoad}
        onError={onError}
      />
    </ResumableZoom>
  );
}
