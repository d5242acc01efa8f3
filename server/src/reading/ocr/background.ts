import { type GrayImage, openGrayImage, renderGrayImage, WHITE } from './grayImage';

const MEDIAN_WINDOW_PIXELS = 7;

/**
 * Makes shadowed or tinted paper white, by dividing each pixel by the median of the `windowSize`
 * pixels square around it. The median is taken on a reduced copy.
 */
export async function removeBackground(image: GrayImage, windowSize: number): Promise<GrayImage> {
  const { width, height } = image;
  const scale = MEDIAN_WINDOW_PIXELS / windowSize;
  const reduceSide = (side: number): number =>
    Math.max(MEDIAN_WINDOW_PIXELS, Math.round(side * scale));
  const reduced = await renderGrayImage(
    openGrayImage(image).resize(reduceSide(width), reduceSide(height), { fit: 'fill' }),
  );
  const median = await renderGrayImage(openGrayImage(reduced).median(MEDIAN_WINDOW_PIXELS));
  const background = await renderGrayImage(
    openGrayImage(median).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );
  return { pixels: dividePixels(image.pixels, background.pixels), width, height };
}

function dividePixels(dividends: Uint8Array, divisors: Uint8Array): Uint8Array {
  const quotients = new Uint8Array(dividends.length);
  for (let index = 0; index < quotients.length; index++) {
    const dividend = dividends[index] ?? 0;
    const divisor = divisors[index] ?? 0;
    quotients[index] = dividend >= divisor ? WHITE : (WHITE * dividend) / divisor;
  }
  return quotients;
}
