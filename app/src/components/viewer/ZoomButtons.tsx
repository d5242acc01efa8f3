import type { ReactElement } from 'react';
import { clampScale, MAX_SCALE, MIN_SCALE } from '../../utils/zoom';
import { IconButton } from '../common';
import type { PageZoom } from './usePageZoom';

const ZOOM_STEP = 1.5;

export function ZoomButtons({ zoom }: { zoom: PageZoom }): ReactElement {
  const { scale, fitWidthScale, setScale, fitWidth } = zoom;
  const isZoomed = scale > MIN_SCALE;

  return (
    <>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        color="onViewer"
        disabled={!isZoomed}
        onPress={() => setScale(clampScale(scale / ZOOM_STEP))}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        color="onViewer"
        disabled={scale >= MAX_SCALE}
        onPress={() => setScale(clampScale(scale * ZOOM_STEP))}
      />
      <IconButton
        icon={isZoomed ? 'fit-to-page-outline' : 'arrow-expand-horizontal'}
        label={isZoomed ? 'Fit page' : 'Fit width'}
        color="onViewer"
        disabled={!isZoomed && fitWidthScale === MIN_SCALE}
        onPress={isZoomed ? () => setScale(MIN_SCALE) : fitWidth}
      />
    </>
  );
}
