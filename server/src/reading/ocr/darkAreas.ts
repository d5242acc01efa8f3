import { type Box, expandBox } from './box';
import { findComponents, type ValueRange } from './glyphs';
import { getRowRanges, type GrayImage, openGrayImage, renderGrayImage } from './grayImage';

const CELL_SIZE_PIXELS = 24;
/** A cell is larger than a letter, so cells of ordinary dark text average lighter than this. */
const DARK_CELL_RANGE: ValueRange = { minValue: 0, maxValue: 169 };

async function findDarkAreas(image: GrayImage): Promise<Box[]> {
  const columnCount = Math.ceil(image.width / CELL_SIZE_PIXELS);
  const cells = await renderGrayImage(
    openGrayImage(image).resize(columnCount, null, { kernel: 'linear' }),
  );
  const cellWidth = image.width / cells.width;
  const cellHeight = image.height / cells.height;
  return findComponents(cells, DARK_CELL_RANGE).map(({ left, top, width, height }) => ({
    left: left * cellWidth,
    top: top * cellHeight,
    width: width * cellWidth,
    height: height * cellHeight,
  }));
}

/**
 * Returns a copy of `image` that is black outside its dark areas, so that the grain of light paper
 * is not taken for light text. Returns null if `image` has no dark area.
 */
export async function isolateDarkAreas(image: GrayImage): Promise<GrayImage | null> {
  const areas = await findDarkAreas(image);
  if (areas.length === 0) return null;
  const pixels = new Uint8Array(image.pixels.length);
  for (const area of areas) {
    for (const [start, end] of getRowRanges(image, expandBox(area, CELL_SIZE_PIXELS, image))) {
      pixels.set(image.pixels.subarray(start, end), start);
    }
  }
  return { ...image, pixels };
}
