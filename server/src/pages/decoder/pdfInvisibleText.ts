import {
  beginText,
  endText,
  PDFHexString,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { TextRotation, WordBox, WordLayout } from '../../reading/types';
import { GLYPH_WIDTH, type InvisibleFonts } from './pdfInvisibleFonts';

/** The baseline's distance from the bottom of a word's box, as a fraction of its height. */
const BASELINE_OFFSET = 0.2;
const RIGHT_TO_LEFT_LETTER_PATTERN = /(?=\p{Letter})[\p{Script=Arabic}\p{Script=Hebrew}]/u;

type Point = [x: number, y: number];
/** Three corners of a word's box, named as they appear when the word is upright. */
type WordCorners = [bottomLeft: Point, bottomRight: Point, topLeft: Point];

function getWordCorners(
  { left, top, width, height }: WordBox,
  rotation: TextRotation,
): WordCorners {
  const topLeft: Point = [left, top];
  const topRight: Point = [left + width, top];
  const bottomLeft: Point = [left, top + height];
  const bottomRight: Point = [left + width, top + height];
  const cornersByRotation: Record<TextRotation, WordCorners> = {
    0: [bottomLeft, bottomRight, topLeft],
    90: [bottomRight, topRight, bottomLeft],
    180: [topRight, topLeft, bottomRight],
    270: [topLeft, bottomLeft, topRight],
  };
  return cornersByRotation[rotation];
}

/** Converts fractions of the displayed page to the page's user space. */
function convertToUserSpace(page: PDFPage, [left, top]: Point): Point {
  const rotatedPoints: Record<number, Point> = {
    90: [top, left],
    180: [1 - left, top],
    270: [1 - top, 1 - left],
  };
  const angle = ((page.getRotation().angle % 360) + 360) % 360;
  const [x, y] = rotatedPoints[angle] ?? [left, 1 - top];
  const cropBox = page.getCropBox();
  return [cropBox.x + x * cropBox.width, cropBox.y + y * cropBox.height];
}

/** Returns the text matrix with which `characterCount` characters of size 1 fill the word's box. */
function buildTextMatrix(
  page: PDFPage,
  [bottomLeft, bottomRight, topLeft]: WordCorners,
  characterCount: number,
): PDFOperator {
  const [originX, originY] = convertToUserSpace(page, bottomLeft);
  const [endX, endY] = convertToUserSpace(page, bottomRight);
  const [topX, topY] = convertToUserSpace(page, topLeft);
  const textWidth = characterCount * GLYPH_WIDTH;
  return setTextMatrix(
    (endX - originX) / textWidth,
    (endY - originY) / textWidth,
    topX - originX,
    topY - originY,
    originX + (topX - originX) * BASELINE_OFFSET,
    originY + (topY - originY) * BASELINE_OFFSET,
  );
}

/** Lays recognized words over a scanned page, before the document's rotation is applied to it. */
export function drawInvisibleText(
  page: PDFPage,
  { words, textRotation }: WordLayout,
  fonts: InvisibleFonts,
): void {
  page.pushOperators(
    pushGraphicsState(),
    beginText(),
    setTextRenderingMode(TextRenderingMode.Invisible),
  );
  for (const word of words) {
    const characters = Array.from(word.text);
    if (characters.length === 0) continue;
    // A PDF stores text in visual order.
    if (RIGHT_TO_LEFT_LETTER_PATTERN.test(word.text)) characters.reverse();

    page.pushOperators(
      buildTextMatrix(page, getWordCorners(word, textRotation), characters.length),
    );
    for (const { fontName, fontRef, codes } of fonts.encodeCharacters([...characters, ' '])) {
      page.node.setFontDictionary(PDFName.of(fontName), fontRef);
      const encodedText = PDFHexString.of(Buffer.from(codes).toString('hex'));
      page.pushOperators(setFontAndSize(fontName, 1), showText(encodedText));
    }
  }
  page.pushOperators(endText(), popGraphicsState());
}
