import sharp, { type Sharp } from 'sharp';

export const WHITE = 255;

/** One byte a pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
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

/** Decodes a JPEG or PNG with its EXIF orientation applied and transparency on white. */
export function decodeGrayImage(encodedImage: Uint8Array, maxSide: number): Promise<GrayImage> {
  return renderGrayImage(
    // Intake has already applied the pixel limit.
    sharp(encodedImage, { failOn: 'truncated', limitInputPixels: false })
      .autoOrient()
      .flatten({ background: 'white' })
      .grayscale()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true }),
  );
}

/** Encodes `image` as a binary PGM, which costs no compression on either side. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}
