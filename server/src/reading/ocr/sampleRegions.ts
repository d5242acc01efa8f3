import { type Box, containsPoint, expandBox, getCenter } from './box';
import type { GrayImage } from './grayImage';
import type { TextLayout } from './layout';

const SAMPLE_RADIUS_GLYPHS = 7;
const MAX_SAMPLE_POSITION_COUNT = 100;
export const MAX_SAMPLE_COUNT = 2;

/** Excludes the dashes and dots of dotted rules, which are dense but have no orientation. */
function isLetterSized({ width, height }: Box, glyphHeight: number): boolean {
  return Math.min(width, height) > 0.3 * glyphHeight && Math.max(width, height) > 0.7 * glyphHeight;
}

/** Returns up to `MAX_SAMPLE_COUNT` squares of the page, those with the most letters first. */
export function findSampleRegions(page: GrayImage, { glyphs, glyphHeight }: TextLayout): Box[] {
  const regions: Box[] = [];
  let centers = glyphs.filter((glyph) => isLetterSized(glyph, glyphHeight)).map(getCenter);
  while (regions.length < MAX_SAMPLE_COUNT && centers.length > 0) {
    const stride = Math.ceil(centers.length / MAX_SAMPLE_POSITION_COUNT);
    const { region } = centers
      .filter((_center, index) => index % stride === 0)
      .map(({ x, y }) => {
        const origin = { left: x, top: y, width: 0, height: 0 };
        const square = expandBox(origin, SAMPLE_RADIUS_GLYPHS * glyphHeight, page);
        const glyphCount = centers.filter((center) => containsPoint(square, center)).length;
        return { region: square, glyphCount };
      })
      .reduce((best, sample) => (sample.glyphCount > best.glyphCount ? sample : best));
    regions.push(region);
    centers = centers.filter((center) => !containsPoint(region, center));
  }
  return regions;
}
