import type { TextRotation } from '../types';
import type { Box } from './box';
import type { OcrEngine, RecognizedWord } from './engine';
import { type GrayImage, openGrayImage, renderGrayImage } from './grayImage';
import { findTextLayouts, type TextLayout } from './layout';
import { findSampleRegions, MAX_SAMPLE_COUNT } from './sampleRegions';
import { createUprightView, type TextGeometry } from './uprightView';
import { countCharacters, isLegibleWord } from './words';

const DECISIVE_CHARACTER_COUNT = 15;
const DECISIVE_LEGIBLE_FRACTION = 0.5;
/** Noise can produce this many legible characters at any rotation. */
const NOISE_CHARACTER_COUNT = 5;

export interface TextOrientation extends TextGeometry {
  /** An estimate for the whole page, from the samples. */
  legibleGlyphCount: number;
}

interface Candidate {
  geometry: TextGeometry;
  glyphCount: number;
  sampleRegions: Box[];
  sampleWords: RecognizedWord[];
}

function createCandidates(page: GrayImage, layout: TextLayout): Candidate[] {
  const { isVertical, skewDegrees, glyphHeight, glyphs } = layout;
  const sampleRegions = findSampleRegions(page, layout);
  const rotations: TextRotation[] = isVertical ? [90, 270] : [0, 180];
  return rotations.map((rotation) => ({
    geometry: { rotation, skewDegrees, glyphHeight },
    glyphCount: glyphs.length,
    sampleRegions,
    sampleWords: [],
  }));
}

function countLegibleCharacters({ sampleWords }: Candidate): number {
  return countCharacters(sampleWords.filter(isLegibleWord));
}

function getLegibleFraction(candidate: Candidate): number {
  return countLegibleCharacters(candidate) / Math.max(1, countCharacters(candidate.sampleWords));
}

function getScore(candidate: Candidate): number {
  const uprightBonus = candidate.geometry.rotation === 0 ? NOISE_CHARACTER_COUNT : 0;
  return countLegibleCharacters(candidate) + uprightBonus;
}

function getOrientation(candidate: Candidate): TextOrientation {
  const legibleGlyphCount = candidate.glyphCount * getLegibleFraction(candidate);
  return { ...candidate.geometry, legibleGlyphCount };
}

async function recognizeSample(
  engine: OcrEngine,
  page: GrayImage,
  region: Box,
  geometry: TextGeometry,
): Promise<RecognizedWord[]> {
  const sample = await renderGrayImage(openGrayImage(page).extract(region));
  const { cleanImage } = await createUprightView(sample, geometry);
  return (await engine.recognizeLines(cleanImage, 'block')).flat();
}

/**
 * Recognizes small samples of the page's dark text at each possible rotation, and returns the most
 * legible. Returns null for a blank page or a picture.
 */
export async function findOrientation(
  engine: OcrEngine,
  page: GrayImage,
): Promise<TextOrientation | null> {
  const layouts = await findTextLayouts(page);
  if (layouts.length === 0) return null;
  const candidates = layouts.flatMap((layout) => createCandidates(page, layout));
  for (let sampleIndex = 0; sampleIndex < MAX_SAMPLE_COUNT; sampleIndex++) {
    for (const candidate of candidates) {
      const region = candidate.sampleRegions[sampleIndex];
      if (!region) continue;
      candidate.sampleWords.push(
        ...(await recognizeSample(engine, page, region, candidate.geometry)),
      );
      const isDecisive =
        countLegibleCharacters(candidate) >= DECISIVE_CHARACTER_COUNT &&
        getLegibleFraction(candidate) >= DECISIVE_LEGIBLE_FRACTION;
      if (isDecisive) return getOrientation(candidate);
    }
  }
  const best = candidates.reduce((first, second) =>
    getScore(second) > getScore(first) ? second : first,
  );
  // Print that is too faint for the samples still lines up along one axis. A picture does not.
  const isPicture = layouts.length > 1 && countLegibleCharacters(best) <= NOISE_CHARACTER_COUNT;
  return isPicture ? null : getOrientation(best);
}
