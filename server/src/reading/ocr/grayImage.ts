import sharp, { type Sharp } from 'sharp';
import type { Box } from './box';

export const WHITE = 255;

/** One byte a pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Indexes into `GrayImage.pixels`. `end` is exclusive. */
export type PixelRange = [start: number, end: number];

/** Returns the range of each row of a box that lies within `image`. */
export function getRowRanges(image: GrayImage, { left, top, width, height }: Box): PixelRange[] {
  return Array.from({ length: height }, (_, row) => {
    const start = (top + row) * image.width + left;
    return [start, start + width];
  });
}

export function openGrayImage({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function renderGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Replaces each pixel with `mapValue` of it, clamped to 0 to 255. */
export function mapPixels(image: GrayImage, mapValue: (value: number) => number): GrayImage {
  const lookupTable = Uint8ClampedArray.from({ length: WHITE + 1 }, (_, value) => mapValue(value));
  const pixels = new Uint8Array(image.pixels);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = lookupTable[pixels[index] ?? 0] ?? 0;
  }
  return { ...image, pixels };
}

export function invertImage(image: GrayImage): GrayImage {
  return mapPixels(image, (value) => WHITE - value);
}

/** Returns the fraction of the pixels whose value is below `threshold`. */
export function getDarkFraction({ pixels }: GrayImage, threshold: number): number {
  let darkCount = 0;
  for (let index = 0; index < pixels.length; index++) {
    if ((pixels[index] ?? 0) < threshold) darkCount++;
  }
  return darkCount / pixels.length;
}

/** Encodes `image` as a binary PGM, which costs no compression on either side. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}
