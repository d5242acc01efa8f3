import { type Band, recognizeBands } from './bands';
import { expandBox } from './box';
import type { OcrEngine, RecognizedLine, RecognizedWord, Segmentation } from './engine';
import { INK_RANGE } from './glyphs';
import {
  getDarkFraction,
  getRowRanges,
  type GrayImage,
  mapPixels,
  openGrayImage,
  type PixelRange,
  renderGrayImage,
  WHITE,
} from './grayImage';
import { Transcript } from './transcript';
import { countCharacters } from './words';

/** One upright page with its background removed. */
export interface PageChannels {
  luminance: GrayImage;
  bands: Band[];
  loadRedChannel(): Promise<GrayImage>;
}

interface RetryPass {
  channel: 'luminance' | 'red';
  /** Above 1, widens condensed type. Below 1, narrows the spaced type of till receipts. */
  horizontalScale: number;
  /** Joins the dots of thermal and dot-matrix print. */
  blurSigma: number;
  /** Above 1, darkens faint strokes. */
  gamma: number;
  segmentation: Segmentation;
}

const RETRY_PASSES: RetryPass[] = [
  { channel: 'luminance', horizontalScale: 1, blurSigma: 0.9, gamma: 1, segmentation: 'sparse' },
  { channel: 'red', horizontalScale: 1.25, blurSigma: 1.3, gamma: 2, segmentation: 'sparse' },
  { channel: 'luminance', horizontalScale: 0.9, blurSigma: 1.1, gamma: 3, segmentation: 'block' },
];
const MIN_CERTAIN_CONFIDENCE = 88;
const MAX_UNCERTAIN_FRACTION = 0.05;
const MIN_RED_INK_FRACTION = 0.05;
const WORD_MARGIN_PIXELS = 2;

function isUncertain(word: RecognizedWord): boolean {
  return word.confidence < MIN_CERTAIN_CONFIDENCE;
}

function eraseCertainWords(image: GrayImage, words: RecognizedWord[]): GrayImage {
  const getWordRanges = (word: RecognizedWord): PixelRange[] =>
    getRowRanges(image, expandBox(word, WORD_MARGIN_PIXELS, image));
  const pixels = new Uint8Array(image.pixels);
  for (const [start, end] of words.filter((word) => !isUncertain(word)).flatMap(getWordRanges)) {
    pixels.fill(WHITE, start, end);
  }
  // Tesseract's boxes can overlap, so the uncertain words are restored afterwards.
  for (const [start, end] of words.filter(isUncertain).flatMap(getWordRanges)) {
    pixels.set(image.pixels.subarray(start, end), start);
  }
  return { ...image, pixels };
}

function hasRedMarks(luminance: GrayImage, redChannel: GrayImage): boolean {
  const inkFraction = getDarkFraction(luminance, INK_RANGE.maxValue);
  const redInkFraction = inkFraction - getDarkFraction(redChannel, INK_RANGE.maxValue);
  return redInkFraction >= MIN_RED_INK_FRACTION * inkFraction;
}

async function createRetryImage(
  page: PageChannels,
  { channel }: RetryPass,
  words: RecognizedWord[],
): Promise<GrayImage> {
  if (channel === 'luminance') return eraseCertainWords(page.luminance, words);
  const redChannel = await page.loadRedChannel();
  // A stamp cuts words into fragments that seem certain, so a stamped page is retried whole.
  return hasRedMarks(page.luminance, redChannel)
    ? redChannel
    : eraseCertainWords(redChannel, words);
}

async function runRetryPass(
  engine: OcrEngine,
  image: GrayImage,
  bands: Band[],
  pass: RetryPass,
): Promise<RecognizedLine[]> {
  const { horizontalScale, blurSigma, gamma, segmentation } = pass;
  const blurred = await renderGrayImage(
    openGrayImage(image)
      .resize(Math.round(image.width * horizontalScale), image.height, {
        fit: 'fill',
        kernel: 'linear',
      })
      .blur(blurSigma),
  );
  const darkened = mapPixels(blurred, (value) => WHITE * (value / WHITE) ** gamma);
  const lines = await recognizeBands(engine, darkened, bands, segmentation);
  return lines.map((line) =>
    line.map((word) => ({
      ...word,
      left: word.left / horizontalScale,
      width: word.width / horizontalScale,
    })),
  );
}

/**
 * Recognizes the dark text of the whole page. Each retry gets only the words that are still
 * uncertain, and a clean page needs none.
 */
export async function runPagePasses(engine: OcrEngine, page: PageChannels): Promise<Transcript> {
  // As one block, a label and its value stay on one line however far apart they are.
  const transcript = new Transcript(
    await recognizeBands(engine, page.luminance, page.bands, 'block'),
  );
  for (const pass of RETRY_PASSES) {
    const words = transcript.getWords();
    const uncertainCount = countCharacters(words.filter(isUncertain));
    if (uncertainCount < MAX_UNCERTAIN_FRACTION * countCharacters(words)) break;
    const image = await createRetryImage(page, pass, words);
    const lines = await runRetryPass(engine, image, page.bands, pass);
    transcript.mergeWords(lines.flat());
  }
  return transcript;
}
