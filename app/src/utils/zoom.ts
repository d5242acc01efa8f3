export interface Size {
  width: number;
  height: number;
}

export const MIN_SCALE = 1;
export const MAX_SCALE = 5;
/** A US Letter page at 200 dpi, the resolution of the "full" image of a PDF page. */
const FULL_IMAGE_PIXEL_COUNT = 1700 * 2200;

export function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const ratio = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * ratio, height: content.height * ratio };
}

/** Returns the scale, relative to `fitSize`, at which `content` is as wide as `bounds`. */
export function getFitWidthScale(content: Size, bounds: Size): number {
  const heightAtFullWidth = (content.height * bounds.width) / content.width;
  return clampScale(heightAtFullWidth / bounds.height);
}

/** Whether `fittedSize`, at `pixelsPerPoint` screen pixels a point, would upscale the "full" image. */
export function needsLargeImage(fittedSize: Size, pixelsPerPoint: number): boolean {
  return fittedSize.width * fittedSize.height * pixelsPerPoint ** 2 > FULL_IMAGE_PIXEL_COUNT;
}
