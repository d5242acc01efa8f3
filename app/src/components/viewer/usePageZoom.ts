import { useState } from 'react';
import { getFitWidthScale, MIN_SCALE, type Size } from '../../utils/zoom';
import { getPageBounds } from './viewerLayout';

export interface PageZoom {
  /** Relative to the size at which the whole page fits. */
  scale: number;
  fitWidthScale: number;
  isFitToWidth: boolean;
  setScale(scale: number): void;
  fitWidth(): void;
  /** Discards a manual zoom. Fit width stays on, and adapts to each page. */
  resetManualZoom(): void;
}

export function usePageZoom(pageSize: Size | undefined, viewportSize: Size | null): PageZoom {
  const [zoom, setZoom] = useState<number | 'fitWidth'>(MIN_SCALE);
  const isFitToWidth = zoom === 'fitWidth';
  const fitWidthScale =
    pageSize && viewportSize ? getFitWidthScale(pageSize, getPageBounds(viewportSize)) : MIN_SCALE;
  const scale = isFitToWidth ? fitWidthScale : zoom;

  return {
    scale,
    fitWidthScale,
    isFitToWidth,
    setScale(nextScale) {
      // A pan gesture reports an unchanged scale, which must not end Fit width.
      if (nextScale !== scale) setZoom(nextScale);
    },
    fitWidth: () => setZoom('fitWidth'),
    resetManualZoom() {
      if (!isFitToWidth) setZoom(MIN_SCALE);
    },
  };
}
