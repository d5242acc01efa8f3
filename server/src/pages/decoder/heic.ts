import { isHeifTruncated } from './heifContainer';
import {
  getTiling,
  withDecodedPixels,
  withPrimaryImage,
  type HeifImage,
  type HeifTiling,
  type PixelPlane,
} from './libheif';
import { checkMemoryBudget } from './memoryBudget';
import { checkPixelLimit } from './pixelLimit';
import type { Size } from './types';

/** libheif's working memory for each pixel that it decodes in one call. */
const DECODER_BYTES_PER_PIXEL = 12;

export interface RawImage extends Size {
  channels: 3 | 4;
  pixels: Uint8Array;
}

/** Copies `plane` to (`left`, `top`) of `target`, omitting what lies outside it. */
function copyPlane(plane: PixelPlane, target: RawImage, left: number, top: number): void {
  const startX = Math.max(0, left);
  const endX = Math.min(target.width, left + plane.width);
  const endY = Math.min(target.height, top + plane.height);
  const rowByteCount = (endX - startX) * target.channels;
  if (rowByteCount <= 0) return;
  for (let y = Math.max(0, top); y < endY; y += 1) {
    const rowOffset = (y - top) * plane.stride + (startX - left) * target.channels;
    const rowBytes = plane.bytes.subarray(rowOffset, rowOffset + rowByteCount);
    target.pixels.set(rowBytes, (y * target.width + startX) * target.channels);
  }
}

function decodeTiles(image: HeifImage, tiling: HeifTiling, target: RawImage): void {
  const { columnCount, rowCount, tileSize } = tiling;
  const gridLeft = tiling.isPaddedAtLeft ? image.width - columnCount * tileSize.width : 0;
  const gridTop = tiling.isPaddedAtTop ? image.height - rowCount * tileSize.height : 0;
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const left = gridLeft + column * tileSize.width;
      const top = gridTop + row * tileSize.height;
      withDecodedPixels(image, { column, row }, (plane) => copyPlane(plane, target, left, top));
    }
  }
}

/** Returns the upright pixels. Cameras write a grid of small tiles, which are decoded in turn. */
export function decodeHeic(bytes: Uint8Array): RawImage {
  if (isHeifTruncated(bytes)) throw new Error('The HEIF container is truncated');
  return withPrimaryImage(bytes, (image) => {
    checkPixelLimit(image);
    const { width, height, channels } = image;
    const tiling = getTiling(image);
    // libheif applies a crop only when it decodes the whole image.
    const isCropped = tiling.gridSize.width !== width || tiling.gridSize.height !== height;
    const usesTiles = tiling.columnCount * tiling.rowCount > 1 && !isCropped;
    const decodedSize = usesTiles ? tiling.tileSize : tiling.gridSize;
    const byteCount = width * height * channels;
    checkMemoryBudget(byteCount + decodedSize.width * decodedSize.height * DECODER_BYTES_PER_PIXEL);

    const target = { width, height, channels, pixels: new Uint8Array(byteCount) };
    if (usesTiles) decodeTiles(image, tiling, target);
    else withDecodedPixels(image, null, (plane) => copyPlane(plane, target, 0, 0));
    return target;
  });
}
