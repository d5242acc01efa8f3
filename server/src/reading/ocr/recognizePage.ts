import type { PageContent } from '../types';
import { splitIntoBands } from './bands';
import { decodeLuminance, decodeRedChannel } from './decodePage';
import { createEngine, type OcrEngine } from './engine';
import { findGlyphs, INK_RANGE } from './glyphs';
import { getDarkFraction, type GrayImage, invertImage, WHITE } from './grayImage';
import { addMissedText } from './missedText';
import { findOrientation, type TextOrientation } from './orientation';
import { runPagePasses } from './passes';
import { Transcript } from './transcript';
import { createUprightView, NEUTRAL_GEOMETRY, type UprightView } from './uprightView';
import { getMeanConfidence } from './words';

const DARK_BACKGROUND_THRESHOLD = 90;
const MIN_DARK_PAGE_FRACTION = 0.6;
/** A few specks of dust: less ink than one handwritten word. */
const MAX_BLANK_INK_FRACTION = 0.0002;
const BLANK_PAGE_CONFIDENCE = 100;

export interface RecognitionOptions {
  /** Tesseract language codes, such as "eng". */
  languages: string[];
  /** Defaults to 1. It does not affect the result. */
  threadCount?: number;
}

interface OrientedPage {
  page: GrayImage;
  isInverted: boolean;
  orientation: TextOrientation | null;
}

/** Finds the orientation of `page`, and inverts the page if most of its text is light on dark. */
async function orientPage(engine: OcrEngine, page: GrayImage): Promise<OrientedPage> {
  const orientation = await findOrientation(engine, page);
  const isDark = getDarkFraction(page, DARK_BACKGROUND_THRESHOLD) >= MIN_DARK_PAGE_FRACTION;
  if (!isDark) return { page, isInverted: false, orientation };
  const invertedPage = invertImage(page);
  const invertedOrientation = await findOrientation(engine, invertedPage);
  return (invertedOrientation?.legibleGlyphCount ?? 0) > (orientation?.legibleGlyphCount ?? 0)
    ? { page: invertedPage, isInverted: true, orientation: invertedOrientation }
    : { page, isInverted: false, orientation };
}

function isBlank({ image, cleanImage }: UprightView): boolean {
  return (
    getDarkFraction(cleanImage, INK_RANGE.maxValue) <= MAX_BLANK_INK_FRACTION &&
    getDarkFraction(image, WHITE / 2) <= MAX_BLANK_INK_FRACTION
  );
}

/**
 * Recognizes the text of a JPEG or PNG. A page without words has confidence 100 if it is blank,
 * and 0 if it holds something else, such as a picture. Calls in one process must not overlap.
 */
export async function recognizePage(
  encodedImage: Uint8Array,
  { languages, threadCount = 1 }: RecognitionOptions,
): Promise<PageContent> {
  const engine = createEngine(languages, threadCount);
  const decodedPage = await decodeLuminance(encodedImage);
  const { page, isInverted, orientation } = await orientPage(engine, decodedPage);
  const geometry = orientation ?? NEUTRAL_GEOMETRY;
  const view = await createUprightView(page, geometry);

  async function loadRedChannel(): Promise<GrayImage> {
    const channel = await decodeRedChannel(encodedImage);
    const channelView = await createUprightView(
      isInverted ? invertImage(channel) : channel,
      geometry,
    );
    return channelView.cleanImage;
  }

  const glyphs = findGlyphs(view.cleanImage, INK_RANGE);
  const bands = splitIntoBands(view.cleanImage.height, glyphs);
  const transcript = orientation
    ? await runPagePasses(engine, { luminance: view.cleanImage, bands, loadRedChannel })
    : new Transcript();
  await addMissedText(engine, view, glyphs, transcript);

  const words = transcript.getWords();
  const isBlankPage = words.length === 0 && isBlank(view);
  return {
    text: transcript.getText(),
    source: 'ocr',
    confidence: isBlankPage ? BLANK_PAGE_CONFIDENCE : Math.round(getMeanConfidence(words)),
    words: words.map(view.convertToPageBox),
    textRotation: geometry.rotation,
  };
}
