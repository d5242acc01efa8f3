import type { Box } from './box';
import type { OcrEngine, RecognizedLine, Segmentation } from './engine';
import type { GrayImage } from './grayImage';

/** More than the gap between an accent and its letter. */
const MIN_GAP_PIXELS = 4;
/** A few lines. Tesseract estimates the text size and the ink threshold for each band. */
const MIN_BAND_GLYPH_COUNT = 100;

/** Rows of an upright page, at its full width. */
export type Band = Pick<Box, 'top' | 'height'>;

/**
 * Splits a page between two lines, into the two bands whose glyph counts are closest. Returns one
 * band if the page has little text, or no row that is clear of `glyphs`.
 */
export function splitIntoBands(pageHeight: number, glyphs: Box[]): Band[] {
  const sortedGlyphs = glyphs.toSorted((first, second) => first.top - second.top);
  let bestSplit = { row: 0, smallerGlyphCount: 0 };
  let bottom = 0;
  for (const [index, { top, height }] of sortedGlyphs.entries()) {
    const smallerGlyphCount = Math.min(index, glyphs.length - index);
    if (top - bottom >= MIN_GAP_PIXELS && smallerGlyphCount > bestSplit.smallerGlyphCount) {
      bestSplit = { row: Math.round((bottom + top) / 2), smallerGlyphCount };
    }
    bottom = Math.max(bottom, top + height);
  }
  if (bestSplit.smallerGlyphCount < MIN_BAND_GLYPH_COUNT) return [{ top: 0, height: pageHeight }];
  return [
    { top: 0, height: bestSplit.row },
    { top: bestSplit.row, height: pageHeight - bestSplit.row },
  ];
}

/** Recognizes the `bands` of `image` in parallel, and returns their lines in `image` pixels. */
export async function recognizeBands(
  engine: OcrEngine,
  image: GrayImage,
  bands: Band[],
  segmentation: Segmentation,
): Promise<RecognizedLine[]> {
  async function recognizeBand({ top, height }: Band): Promise<RecognizedLine[]> {
    const { width } = image;
    const pixels = image.pixels.subarray(top * width, (top + height) * width);
    const lines = await engine.recognizeLines({ pixels, width, height }, segmentation);
    return lines.map((line) => line.map((word) => ({ ...word, top: word.top + top })));
  }
  return (await Promise.all(bands.map(recognizeBand))).flat();
}
