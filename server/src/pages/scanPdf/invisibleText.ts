import type { TextRotation, WordBox, WordLayout } from '../../reading/types';
import type { Size } from '../decoder/types';
import { encodeCharacters, getFontName, GLYPH_WIDTH } from './invisibleFonts';
import { formatPdfNumber } from './pdfSyntax';

/** The baseline's distance from the bottom of a word's box, as a fraction of its height. */
const BASELINE_OFFSET = 0.2;
const INVISIBLE_RENDERING_MODE = 3;
const RIGHT_TO_LEFT_LETTER_PATTERN = /(?=\p{Letter})[\p{Script=Arabic}\p{Script=Hebrew}]/u;

interface PageGeometry {
  /** The page's own Rotate entry, in degrees. */
  rotation: number;
  cropBox: Size & { x: number; y: number };
}

interface InvisibleText {
  /** Content stream operators. */
  content: string;
  /** The fonts that the page's resources must list. */
  blockIndexes: number[];
}

type Point = [x: number, y: number];
/** Three corners of a word's box, named as they appear when the word is upright. */
type WordCorners = [bottomLeft: Point, bottomRight: Point, topLeft: Point];
type PointConverter = (point: Point) => Point;

/** User space has its origin at the bottom left. */
const flipPoint: PointConverter = ([left, top]) => [left, 1 - top];

/** For each page rotation but 0, the conversion to fractions of the unrotated page's user space. */
const POINT_ROTATIONS: Record<number, PointConverter> = {
  90: ([left, top]) => [top, left],
  180: ([left, top]) => [1 - left, top],
  270: ([left, top]) => [1 - top, 1 - left],
};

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

/** Returns a function that converts fractions of the displayed page to the page's user space. */
function createPointConverter({ rotation, cropBox }: PageGeometry): PointConverter {
  const angle = ((rotation % 360) + 360) % 360;
  const rotatePoint = POINT_ROTATIONS[angle] ?? flipPoint;
  return (point) => {
    const [x, y] = rotatePoint(point);
    return [cropBox.x + x * cropBox.width, cropBox.y + y * cropBox.height];
  };
}

/** Returns the text matrix with which `characterCount` characters of size 1 fill the word's box. */
function formatTextMatrix(
  convertToUserSpace: PointConverter,
  [bottomLeft, bottomRight, topLeft]: WordCorners,
  characterCount: number,
): string {
  const [originX, originY] = convertToUserSpace(bottomLeft);
  const [endX, endY] = convertToUserSpace(bottomRight);
  const [topX, topY] = convertToUserSpace(topLeft);
  const textWidth = characterCount * GLYPH_WIDTH;
  const matrix = [
    (endX - originX) / textWidth,
    (endY - originY) / textWidth,
    topX - originX,
    topY - originY,
    originX + (topX - originX) * BASELINE_OFFSET,
    originY + (topY - originY) * BASELINE_OFFSET,
  ];
  return matrix.map(formatPdfNumber).join(' ');
}

/** Lays recognized words over a scanned page, before the document's rotation is applied to it. */
export function buildInvisibleText(
  { words, textRotation }: WordLayout,
  geometry: PageGeometry,
): InvisibleText {
  const convertToUserSpace = createPointConverter(geometry);
  const operators = ['q', 'BT', `${INVISIBLE_RENDERING_MODE} Tr`];
  const blockIndexes = new Set<number>();
  let selectedBlockIndex: number | undefined;

  for (const word of words) {
    const characters = Array.from(word.text);
    if (characters.length === 0) continue;
    // A PDF stores text in visual order.
    if (RIGHT_TO_LEFT_LETTER_PATTERN.test(word.text)) characters.reverse();

    const corners = getWordCorners(word, textRotation);
    operators.push(`${formatTextMatrix(convertToUserSpace, corners, characters.length)} Tm`);
    for (const { blockIndex, codes } of encodeCharacters([...characters, ' '])) {
      if (blockIndex !== selectedBlockIndex) operators.push(`/${getFontName(blockIndex)} 1 Tf`);
      selectedBlockIndex = blockIndex;
      blockIndexes.add(blockIndex);
      operators.push(`<${Buffer.from(codes).toString('hex')}> Tj`);
    }
  }
  operators.push('ET', 'Q');
  return { content: operators.join('\n'), blockIndexes: [...blockIndexes] };
}
