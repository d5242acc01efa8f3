import type { TextRotation, WordBox } from '../types';
import { removeBackground } from './background';
import { getCenter } from './box';
import type { RecognizedWord } from './engine';
import { type GrayImage, openGrayImage, renderGrayImage } from './grayImage';

const TARGET_GLYPH_HEIGHT_PIXELS = 22;
const BACKGROUND_WINDOW_PIXELS = 5 * TARGET_GLYPH_HEIGHT_PIXELS;
const MAX_SCALE = 3;
/** A full page at 200 dpi is legible as it is. */
const MAX_ENLARGED_PIXEL_COUNT = 3_500_000;
const MAX_PIXEL_COUNT = 6_000_000;

export interface TextGeometry {
  rotation: TextRotation;
  /** The clockwise angle of the lines that remains after `rotation`. */
  skewDegrees: number;
  /** The median, in page pixels. */
  glyphHeight: number;
}

/** Leaves a page's size and orientation unchanged. */
export const NEUTRAL_GEOMETRY: TextGeometry = {
  rotation: 0,
  skewDegrees: 0,
  glyphHeight: TARGET_GLYPH_HEIGHT_PIXELS,
};

/** A page scaled and rotated about its center, so that its text is level and of a standard size. */
export interface UprightView {
  image: GrayImage;
  /** `image` without shadows or paper color. */
  cleanImage: GrayImage;
  convertToPageBox(word: RecognizedWord): WordBox;
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export async function createUprightView(
  page: GrayImage,
  { rotation, skewDegrees, glyphHeight }: TextGeometry,
): Promise<UprightView> {
  const scale = Math.min(
    TARGET_GLYPH_HEIGHT_PIXELS / glyphHeight,
    Math.sqrt(MAX_PIXEL_COUNT / page.pixels.length),
    Math.max(1, Math.sqrt(MAX_ENLARGED_PIXEL_COUNT / page.pixels.length)),
    MAX_SCALE,
  );
  const degrees = rotation - skewDegrees;
  const rotateImage = async (source: GrayImage): Promise<GrayImage> =>
    degrees === 0
      ? source
      : renderGrayImage(openGrayImage(source).rotate(degrees, { background: 'white' }));
  const scaled =
    scale === 1
      ? page
      : await renderGrayImage(openGrayImage(page).resize(Math.ceil(page.width * scale)));
  const image = await rotateImage(scaled);
  const cleanImage = await rotateImage(await removeBackground(scaled, BACKGROUND_WINDOW_PIXELS));

  function convertToPageBox(word: RecognizedWord): WordBox {
    const radians = (degrees * Math.PI) / 180;
    const center = getCenter(word);
    const offsetX = center.x - image.width / 2;
    const offsetY = center.y - image.height / 2;
    const x = scaled.width / 2 + offsetX * Math.cos(radians) + offsetY * Math.sin(radians);
    const y = scaled.height / 2 - offsetX * Math.sin(radians) + offsetY * Math.cos(radians);
    const [width, height] =
      rotation % 180 === 0 ? [word.width, word.height] : [word.height, word.width];
    const left = clampFraction((x - width / 2) / scaled.width);
    const top = clampFraction((y - height / 2) / scaled.height);
    const right = clampFraction((x + width / 2) / scaled.width);
    const bottom = clampFraction((y + height / 2) / scaled.height);
    return { text: word.text, left, top, width: right - left, height: bottom - top };
  }

  return { image, cleanImage, convertToPageBox };
}
