import sharp, { type JpegOptions } from 'sharp';
import { expect, test } from 'vitest';
import { inspectImage } from './images';
import { createJpegExcerpt } from './jpegExcerpt';

function createNoisyJpeg(width: number, height: number, options: JpegOptions = {}) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'white', noise } })
    .jpeg({ quality: 100, ...options })
    .toBuffer();
}

function inspectExcerpt(jpeg: Buffer) {
  return inspectImage({ mediaType: 'image/jpeg', bytes: createJpegExcerpt(jpeg) });
}

const jpeg = await createNoisyJpeg(400, 500);

test("a complete JPEG's excerpt omits most of its scan", () => {
  expect(createJpegExcerpt(jpeg).length).toBeLessThan(jpeg.length / 2);
});

test("an excerpt has the image's size", async () => {
  expect(await inspectExcerpt(jpeg)).toMatchObject({ pageSizes: [{ width: 400, height: 500 }] });
});

test('a JPEG whose first rows exceed the excerpt is readable', async () => {
  const panorama = await createNoisyJpeg(12_000, 16);

  expect(await inspectExcerpt(panorama)).toMatchObject({ pageSizes: [{ width: 12_000 }] });
});

test('a JPEG that is truncated after the excerpt is unreadable', async () => {
  expect(await inspectExcerpt(jpeg.subarray(0, -50_000))).toEqual({ errorCode: 'unreadable_file' });
});

test('a progressive JPEG is returned whole', async () => {
  const progressiveJpeg = await createNoisyJpeg(400, 500, { progressive: true });

  expect(createJpegExcerpt(progressiveJpeg)).toBe(progressiveJpeg);
});
