import sharp, { type Sharp } from 'sharp';
import { type GrayImage, renderGrayImage } from './grayImage';

/** A4 at 300 dpi. */
export const MAX_SIDE_PIXELS = 3500;

/** Opens a JPEG or PNG with its EXIF orientation applied and transparency on white. */
function openPage(encodedImage: Uint8Array): Sharp {
  // Intake has already applied the pixel limit.
  return sharp(encodedImage, { failOn: 'truncated', limitInputPixels: false })
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true });
}

export function decodeLuminance(encodedImage: Uint8Array): Promise<GrayImage> {
  return renderGrayImage(openPage(encodedImage).grayscale());
}

/** In the red channel, red stamps and pen marks are as light as the paper. */
export function decodeRedChannel(encodedImage: Uint8Array): Promise<GrayImage> {
  const redOnly: [number, number, number] = [1, 0, 0];
  return renderGrayImage(openPage(encodedImage).recomb([redOnly, redOnly, redOnly]));
}
