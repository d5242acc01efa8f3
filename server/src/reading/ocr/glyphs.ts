import { type Box, getHorizontalOverlap, getUnion, getVerticalOverlap } from './box';
import type { GrayImage } from './grayImage';

const MIN_GLYPH_SIDE_PIXELS = 5;
const MAX_GLYPH_SIDE_PIXELS = 250;
const MIN_RUN_GLYPH_COUNT = 3;
const MAX_NEIGHBOR_HEIGHT_RATIO = 2;

/** The pixel values, inclusive, that count as text. */
export interface ValueRange {
  minValue: number;
  maxValue: number;
}

/** Ink, in an image whose background has been removed. */
export const INK_RANGE: ValueRange = { minValue: 0, maxValue: 205 };

/** Adjacent glyphs of similar height on one line: a word or a phrase. */
export interface GlyphRun extends Box {
  glyphs: Box[];
}

function createMask({ pixels }: GrayImage, { minValue, maxValue }: ValueRange): Uint8Array {
  const mask = new Uint8Array(pixels.length);
  for (let index = 0; index < mask.length; index++) {
    const value = pixels[index] ?? 0;
    if (value >= minValue && value <= maxValue) mask[index] = 1;
  }
  return mask;
}

/** Clears the connected component of `mask` at `startIndex`, and returns its bounding box. */
function clearComponent(mask: Uint8Array, width: number, startIndex: number): Box {
  let box = { left: startIndex % width, top: Math.floor(startIndex / width), width: 1, height: 1 };
  const stack = [startIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (!mask[index]) continue;
    const top = Math.floor(index / width);
    const rowStart = top * width;
    let start = index;
    let end = index;
    while (start > rowStart && mask[start - 1]) start--;
    while (end < rowStart + width && mask[end]) end++;
    mask.fill(0, start, end);
    box = getUnion(box, { left: start - rowStart, top, width: end - start, height: 1 });
    if (top > 0) pushSpanStarts(stack, mask, start - width, end - width);
    if (end + width <= mask.length) pushSpanStarts(stack, mask, start + width, end + width);
  }
  return box;
}

function pushSpanStarts(stack: number[], mask: Uint8Array, start: number, end: number): void {
  for (let index = start; index < end; index++) {
    if (mask[index] && (index === start || !mask[index - 1])) stack.push(index);
  }
}

/** Returns the bounding box of each connected component of pixels in `range`. */
export function findComponents(image: GrayImage, range: ValueRange): Box[] {
  const mask = createMask(image, range);
  const components: Box[] = [];
  for (let index = mask.indexOf(1); index !== -1; index = mask.indexOf(1, index)) {
    components.push(clearComponent(mask, image.width, index));
  }
  return components;
}

/** Returns the components in `range` that have the size of a character. */
export function findGlyphs(image: GrayImage, range: ValueRange): Box[] {
  return findComponents(image, range).filter(({ width, height }) => {
    const longSide = Math.max(width, height);
    return longSide >= MIN_GLYPH_SIDE_PIXELS && longSide <= MAX_GLYPH_SIDE_PIXELS;
  });
}

function isWithinReach(run: GlyphRun, glyph: Box): boolean {
  const lastGlyph = run.glyphs.at(-1) ?? run;
  return -getHorizontalOverlap(run, glyph) <= lastGlyph.height;
}

function isAligned(run: GlyphRun, glyph: Box): boolean {
  const lastGlyph = run.glyphs.at(-1) ?? run;
  const maxHeight = Math.max(lastGlyph.height, glyph.height);
  return getVerticalOverlap(lastGlyph, glyph) * MAX_NEIGHBOR_HEIGHT_RATIO >= maxHeight;
}

/** Groups `glyphs` into horizontal runs. Specks, rules and most of a picture belong to none. */
export function groupGlyphRuns(glyphs: Box[]): GlyphRun[] {
  const runs: GlyphRun[] = [];
  let openRuns: GlyphRun[] = [];
  for (const glyph of glyphs.toSorted((first, second) => first.left - second.left)) {
    if (glyph.height < MIN_GLYPH_SIDE_PIXELS) continue;
    openRuns = openRuns.filter((run) => isWithinReach(run, glyph));
    const run = openRuns.find((openRun) => isAligned(openRun, glyph));
    if (run) {
      Object.assign(run, getUnion(run, glyph));
      run.glyphs.push(glyph);
    } else {
      const newRun = { ...glyph, glyphs: [glyph] };
      runs.push(newRun);
      openRuns.push(newRun);
    }
  }
  return runs.filter((run) => run.glyphs.length >= MIN_RUN_GLYPH_COUNT && run.width > run.height);
}
