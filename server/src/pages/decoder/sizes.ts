import type { RenderSize, Size } from './types';

/** US Letter, in points. */
export const LETTER_SIZE: Size = { width: 612, height: 792 };

/** Previews are limited by area, so that a long receipt keeps a legible width. */
const PREVIEW_LIMITS: Record<RenderSize, { maxPixels: number; maxSide: number }> = {
  // Android cannot draw a bitmap of over 100 MB, which is 25 megapixels.
  large: { maxPixels: 20_000_000, maxSide: 16_384 },
  full: { maxPixels: 6_000_000, maxSide: 8_192 },
  reduced: { maxPixels: 1_900_000, maxSide: 2_000 },
  thumb: { maxPixels: 120_000, maxSide: 512 },
};

/** Returns whole dimensions of at least 1. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Reduces `size`, if necessary, to the limits of `previewSize`. */
export function fitPreviewSize(size: Size, previewSize: RenderSize): Size {
  const { maxPixels, maxSide } = PREVIEW_LIMITS[previewSize];
  const areaScale = Math.sqrt(maxPixels / (size.width * size.height));
  const sideScale = maxSide / Math.max(size.width, size.height);
  return scaleSize(size, Math.min(1, areaScale, sideScale));
}
