import { Image } from 'expo-image';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { clampScale, MAX_SCALE, MIN_SCALE } from '../../utils/zoom';
import type { ZoomablePageProps } from '../components';

export function ZoomablePage({
  source,
  detailSource,
  label,
  fittedSize,
  scale,
  isTopAligned,
  onScaleChange,
  onLoad,
  onError,
}: ZoomablePageProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);

  useEffect(() => {
    const focalPoint = isTopAligned ? { x: fittedSize.width / 2, y: 0 } : undefined;
    if (zoomRef.current?.getState().scale !== scale) zoomRef.current?.zoom(scale, focalPoint);
  }, [scale, isTopAligned, fittedSize.width]);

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
      <View style={fittedSize}>
        <Image
          source={source}
          accessible
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          // A disk cache would keep unencrypted pages after sign-out or a loss of access.
          cachePolicy="memory"
          allowDownscaling={false}
          onLoad={onLoad}
          onError={onError}
        />
        {detailSource && (
          <Image
            source={detailSource}
            style={StyleSheet.absoluteFill}
            // One large bitmap would evict every other page from the memory cache.
            cachePolicy="none"
            allowDownscaling={false}
          />
        )}
      </View>
    </ResumableZoom>
  );
}
