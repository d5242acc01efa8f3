import { readFile } from 'node:fs/promises';
import { readLargeHeicFixture } from '@drawerful/test/helpers/largeFiles';
import { expect, test } from 'vitest';
import { decodeHeic, type RawImage } from './heic';

const FIXTURE_DIRECTORY_URL = new URL('../../../../test/fixtures/', import.meta.url);

/** Returns the first and last pixel of the red tile, the only one without green. */
function findRedCorners({ pixels, width, channels }: RawImage) {
  const greenValues = pixels.filter((_value, index) => index % channels === 1);
  const isRed = (green: number) => green < 128;
  return [greenValues.findIndex(isRed), greenValues.findLastIndex(isRed)].map((index) => [
    index % width,
    Math.floor(index / width),
  ]);
}

// As stored, each fixture is 150 by 100 pixels in 64-pixel tiles, and its first tile is red.
test.each([
  { rotation: 90, firstPixel: [36, 0], lastPixel: [99, 63] },
  { rotation: 180, firstPixel: [86, 36], lastPixel: [149, 99] },
])(
  'the tiles of an image rotated by $rotation degrees are aligned with its edges',
  async ({ rotation, firstPixel, lastPixel }) => {
    const heic = await readFile(new URL(`tiles-${rotation}.heic`, FIXTURE_DIRECTORY_URL));

    expect(findRedCorners(decodeHeic(heic))).toEqual([firstPixel, lastPixel]);
  },
);

test('a pooled worker declines a 200-megapixel image', async () => {
  const heic = await readLargeHeicFixture();

  expect(() => decodeHeic(heic)).toThrow("exceeds a pooled worker's budget");
});
