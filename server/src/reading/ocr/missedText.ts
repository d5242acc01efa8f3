import { type Box, containsPoint, expandBox, getCenter } from './box';
import { isolateDarkAreas } from './darkAreas';
import type { OcrEngine, RecognizedWord } from './engine';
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
const MIN_KNOWN_WORD_CONFIDENCE = 60;
const MIN_RUN_HEIGHT_PIXELS = 9;
/** Runs are recognized in batches until one is mostly illegible, as a picture's texture is. */
const RUN_BATCH_SIZE = 12;
const MAX_INK_FRACTION = 0.5;
const RUN_MARGIN_RATIO = 0.15;
const LINE_HEIGHT_PIXELS = 32;
const LINE_PADDING_PIXELS = 12;

/** Returns the runs of `glyphs` that lie outside the transcript's words, the largest first. */
function findMissedRuns(glyphs: Box[], transcript: Transcript): Box[] {
  const knownWords = transcript
    .getWords()
    .filter((word) => word.confidence >= MIN_KNOWN_WORD_CONFIDENCE);
  const missedGlyphs = glyphs.filter((glyph) => {
    const center = getCenter(glyph);
    return !knownWords.some((word) => containsPoint(word, center));
  });
  return groupGlyphRuns(missedGlyphs)
    .filter((run) => run.height >= MIN_RUN_HEIGHT_PIXELS)
    .sort((first, second) => second.width * second.height - first.width * first.height);
}

function convertToDarkText(image: GrayImage, range: ValueRange): GrayImage {
  if (range === INK_RANGE) return image;
  // `minValue` becomes middle gray, so the strokes keep the outline that `findGlyphs` found.
  const contrast = WHITE / 2 / (WHITE - range.minValue);
  return mapPixels(image, (value) => (WHITE - value) * contrast);
}

async function recognizeRun(
  engine: OcrEngine,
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
  return (await engine.recognizeLines(line, 'line')).flat().map((word) => ({
    ...word,
    left: region.left + (word.left - padding) / scale,
    top: region.top + (word.top - padding) / scale,
    width: word.width / scale,
    height: word.height / scale,
  }));
}

/**
 * Adds to `transcript` what page segmentation skips: very large type, text in a frame or on a
 * picture, pale gray print, and light text on a dark band.
 */
export async function addMissedText(
  engine: OcrEngine,
  view: UprightView,
  inkGlyphs: Box[],
  transcript: Transcript,
): Promise<void> {
  async function addMissedRuns(image: GrayImage, range: ValueRange, glyphs: Box[]): Promise<void> {
    const pendingRuns = findMissedRuns(glyphs, transcript);
    while (pendingRuns.length > 0) {
      const batch = pendingRuns.splice(0, RUN_BATCH_SIZE);
      const lines = await Promise.all(batch.map((run) => recognizeRun(engine, image, range, run)));
      const legibleLines = lines.filter((words) => words.some(isLegibleWord));
      for (const words of legibleLines) transcript.mergeWords(words);
      if (legibleLines.length <= batch.length / 2) return;
    }
  }

  await addMissedRuns(view.cleanImage, INK_RANGE, inkGlyphs);
  const darkAreas = await isolateDarkAreas(view.image);
  if (!darkAreas) return;
  for (const range of LIGHT_TEXT_RANGES) {
    await addMissedRuns(view.image, range, findGlyphs(darkAreas, range));
  }
}
