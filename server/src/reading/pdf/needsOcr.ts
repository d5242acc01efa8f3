import type { PageGraphics } from './pageGraphics';

/** Images that cover less of the page are logos and signatures. */
const MIN_IMAGE_COVERAGE = 0.1;
/** From this coverage, the image is a background or a scan of the whole page. */
const FULL_PAGE_COVERAGE = 0.85;
/** A fax header, a signing service's stamp or a page number has fewer characters. */
const MAX_STAMP_LENGTH = 400;
/** About one line of text that was converted to outlines. */
const MIN_OUTLINE_SEGMENT_COUNT = 1000;
const MAX_UNMAPPED_RATIO = 0.1;
const MIN_ALPHANUMERIC_RATIO = 0.5;

/** What a font without a Unicode mapping extracts as. */
const UNMAPPED_PATTERN = /[\p{Control}\p{Private_Use}\uFFFD]/gu;
const ALPHANUMERIC_PATTERN = /[\p{Letter}\p{Mark}\p{Number}]/gu;
/** White space, and the characters that rules and leaders are typed with. */
const FILLER_PATTERN = /[\s._=*-]/g;

function isGarbled(characters: string): boolean {
  const getRatio = (pattern: RegExp): number =>
    (characters.match(pattern)?.length ?? 0) / characters.length;
  return (
    getRatio(UNMAPPED_PATTERN) > MAX_UNMAPPED_RATIO ||
    getRatio(ALPHANUMERIC_PATTERN) < MIN_ALPHANUMERIC_RATIO
  );
}

/** True if a PDF page may show words that its text layer, `text`, lacks. */
export function needsOcr(
  text: string,
  { objectCount, imageCoverage, pathSegmentCount }: PageGraphics,
): boolean {
  const characters = text.replace(FILLER_PATTERN, '');
  if (characters.length === 0) return objectCount > 0;
  if (isGarbled(characters)) return true;

  const hasLargeImage = imageCoverage >= MIN_IMAGE_COVERAGE;
  if (characters.length <= MAX_STAMP_LENGTH) {
    return hasLargeImage || pathSegmentCount >= MIN_OUTLINE_SEGMENT_COUNT;
  }
  // Much text over a full-page image is the scanner's own OCR, or a letter on stationery.
  return hasLargeImage && imageCoverage < FULL_PAGE_COVERAGE;
}
