import { MAX_IMAGE_PIXELS } from '@drawerful/contract';
import type { Size } from './types';

export class PixelLimitError extends Error {}

export function checkPixelLimit({ width, height }: Size): void {
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new PixelLimitError(`Image of ${width}x${height} exceeds ${MAX_IMAGE_PIXELS} pixels`);
  }
}
