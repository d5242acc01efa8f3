import type { Worker } from 'tesseract.js';
import { type Box, containsPoint, expandBox, getCenter } from './box';
import { type RecognizedWord, recognizeLines } from './engine';
import { findGlyphs, groupGlyphRuns, INK_RANGE, type ValueRange } from './glyphs';
import {
  getDarkFraction,
  type GrayImage,
  mapPixels,
  openGrayImage,
  renderGrayImage,
  WHITE,
} from './grayImage';
import type { Transcript } from './transcript';
import type { UprightView } from './uprightView';
import { isLegibleWord } from './words';

/** Pure white, which separates from a bright picture, then the white of photographed paper. */
const LIGHT_TEXT_RANGES: ValueRange[] = [
  { minValue: 240, maxValue: WHITE },
  { minValue: 170, maxValue: WHITE },
];
/** A cell is larger than a letter, so cells of ordinary dark text average lighter than this. */
const DARK_CELL_THRESHOLD = 170;
const CELL_SIZE_PIXELS = 24;
const MIN_KNOWN_WORD_CONFIDENCE = 60;
const MIN_RUN_HEIGHT_PIXELS = 9;
/** Bounds the time spent on a picture's texture. */
const MAX_RUN_COUNT = 12;
const MAX_INK_FRACTION = 0.5;
const RUN_MARGIN_RATIO = 0.15;
const LINE_HEIGHT_PIXELS = 32;
const LINE_PADDING_PIXELS = 12;

async function hasDarkArea(image: GrayImage): Promise<boolean> {
  const columnCount = Math.ceil(image.width / CELL_SIZE_PIXELS);
  const cells = await renderGrayImage(
    openGrayImage(image).resize(columnCount, null, { kernel: 'linear' }),
  );
  return getDarkFraction(cells, DARK_CELL_THRESHOLD) > 0;
}

/** Returns the largest runs of glyphs in `range` that lie outside the transcript's words. */
function findMissedRuns(image: GrayImage, range: ValueRange, transcript: Transcript): Box[] {
  const knownWords = transcript
    .getWords()
    .filter((word) => word.confidence >= MIN_KNOWN_WORD_CONFIDENCE);
  const missedGlyphs = findGlyphs(image, range).filter((glyph) => {
    const center = getCenter(glyph);
    return !knownWords.some((word) => containsPoint(word, center));
  });
  return groupGlyphRuns(missedGlyphs)
    .filter((run) => run.height >= MIN_RUN_HEIGHT_PIXELS)
    .sort((first, second) => second.width * second.height - first.width * first.height)
    .slice(0, MAX_RUN_COUNT);
}

function convertToDarkText(image: GrayImage, range: ValueRange): GrayImage {
  if (range === INK_RANGE) return image;
  // `minValue` becomes middle gray, so the strokes keep the outline that `findGlyphs` found.
  const contrast = WHITE / 2 / (WHITE - range.minValue);
  return mapPixels(image, (value) => (WHITE - value) * contrast);
}

async function recognizeRun(
  worker: Worker,
  image: GrayImage,
  range: ValueRange,
  run: Box,
): Promise<RecognizedWord[]> {
  const region = expandBox(run, run.height * RUN_MARGIN_RATIO, image);
  const crop = convertToDarkText(
    await renderGrayImage(openGrayImage(image).extract(region)),
    range,
  );
  // The cells of a table and the holes in dark letters also form light runs.
  if (getDarkFraction(crop, WHITE / 2) > MAX_INK_FRACTION) return [];
  const scale = LINE_HEIGHT_PIXELS / run.height;
  const padding = LINE_PADDING_PIXELS;
  const line = await renderGrayImage(
    openGrayImage(crop)
      .resize(Math.ceil(crop.width * scale))
      .extend({
        top: padding,
        right: padding,
        bottom: padding,
        left: padding,
        background: 'white',
      }),
  );
  return (await recognizeLines(worker, line, 'line')).flat().map((word) => ({
    ...word,
    left: region.left + (word.left - padding) / scale,
    top: region.top + (word.top - padding) / scale,
    width: word.width / scale,
    height: word.height / scale,
  }));
}

/**
 * Adds to `transcript` what page segmentation skips: very large type, text in a frame or on a
 * picture, and light text on a dark band.
 */
export async function addMissedText(
  worker: Worker,
  view: UprightView,
  transcript: Transcript,
): Promise<void> {
  const lightRanges = (await hasDarkArea(view.image)) ? LIGHT_TEXT_RANGES : [];
  const layers = [
    { image: view.cleanImage, range: INK_RANGE },
    ...lightRanges.map((range) => ({ image: view.image, range })),
  ];
  for (const { image, range } of layers) {
    for (const run of findMissedRuns(image, range, transcript)) {
      const words = await recognizeRun(worker, image, range, run);
      if (words.some(isLegibleWord)) transcript.mergeWords(words);
    }
  }
}
