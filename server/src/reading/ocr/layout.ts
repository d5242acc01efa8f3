import { type Box, getCenter, transposeBox } from './box';
import { removeBackground } from './background';
import { findGlyphs, groupGlyphRuns, INK_RANGE } from './glyphs';
import { type GrayImage, openGrayImage, renderGrayImage } from './grayImage';

const OVERVIEW_PIXEL_COUNT = 1_500_000;
const BACKGROUND_WINDOW_PIXELS = 70;
const MAX_SKEW_DEGREES = 20;
const SKEW_STEP_DEGREES = 0.25;
const MIN_SKEW_GLYPH_COUNT = 20;
/** Rotation blurs the image, so an angle must beat 0° by this factor. */
const MIN_DESKEW_GAIN = 1.05;
/** An axis is ruled out if the other has this many times its glyphs. */
const DOMINANT_AXIS_RATIO = 3;

/** The geometry of the page's text, on the assumption that its lines follow one axis. */
export interface TextLayout {
  isVertical: boolean;
  /** The glyphs that form runs along the axis, in page pixels. */
  glyphs: Box[];
  /** The median, in page pixels. */
  glyphHeight: number;
  /** The clockwise angle of the lines against the axis. */
  skewDegrees: number;
}

/** Returns the angle at which the glyphs' centers fall into the fewest rows. */
function measureSkew(glyphs: Box[], glyphHeight: number): number {
  if (glyphs.length < MIN_SKEW_GLYPH_COUNT) return 0;
  const centers = glyphs.map(getCenter);
  const rowHeight = glyphHeight / 3;
  function countAlignedPairs(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const countsByRow = new Map<number, number>();
    let pairCount = 0;
    for (const { x, y } of centers) {
      const row = Math.floor((y - x * slope) / rowHeight);
      const count = countsByRow.get(row) ?? 0;
      countsByRow.set(row, count + 1);
      pairCount += count;
    }
    return pairCount;
  }
  let best = { degrees: 0, pairCount: countAlignedPairs(0) * MIN_DESKEW_GAIN };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const pairCount = countAlignedPairs(degrees);
    if (pairCount > best.pairCount) best = { degrees, pairCount };
  }
  return best.degrees;
}

/** Weights each glyph by its height, so that specks and fragments count for little. */
function getMedianHeight(glyphs: Box[]): number {
  const heights = glyphs.map((glyph) => glyph.height).sort((first, second) => first - second);
  let remainingWeight = heights.reduce((sum, height) => sum + height, 0) / 2;
  for (const height of heights) {
    remainingWeight -= height;
    if (remainingWeight <= 0) return height;
  }
  return 0;
}

function measureHorizontalLayout(overviewGlyphs: Box[], pageScale: number): TextLayout {
  const glyphs = groupGlyphRuns(overviewGlyphs)
    .flatMap((run) => run.glyphs)
    .map(({ left, top, width, height }) => ({
      left: left * pageScale,
      top: top * pageScale,
      width: width * pageScale,
      height: height * pageScale,
    }));
  const glyphHeight = getMedianHeight(glyphs);
  return { isVertical: false, glyphs, glyphHeight, skewDegrees: measureSkew(glyphs, glyphHeight) };
}

function measureVerticalLayout(overviewGlyphs: Box[], pageScale: number): TextLayout {
  const transposed = measureHorizontalLayout(overviewGlyphs.map(transposeBox), pageScale);
  return {
    isVertical: true,
    glyphs: transposed.glyphs.map(transposeBox),
    glyphHeight: transposed.glyphHeight,
    skewDegrees: -transposed.skewDegrees,
  };
}

/** Returns a layout for each axis that the page's dark text may follow, the likelier first. */
export async function findTextLayouts(page: GrayImage): Promise<TextLayout[]> {
  const scale = Math.min(1, Math.sqrt(OVERVIEW_PIXEL_COUNT / page.pixels.length));
  const overview = await renderGrayImage(openGrayImage(page).resize(Math.ceil(page.width * scale)));
  const glyphs = findGlyphs(await removeBackground(overview, BACKGROUND_WINDOW_PIXELS), INK_RANGE);
  const pageScale = page.width / overview.width;
  const layouts = [
    measureHorizontalLayout(glyphs, pageScale),
    measureVerticalLayout(glyphs, pageScale),
  ];
  const maxGlyphCount = Math.max(...layouts.map((layout) => layout.glyphs.length));
  return layouts
    .filter((layout) => layout.glyphs.length * DOMINANT_AXIS_RATIO > maxGlyphCount)
    .sort((first, second) => second.glyphs.length - first.glyphs.length);
}
