import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

const FRAME_COUNT = 40;
/** Chromium draws each frame on the CPU. It plays Motion JPEG at a fixed 30, but Y4M at any rate. */
const FRAMES_PER_SECOND = 5;
export const FRAME_SIZE = { width: 720, height: 960 };
export const PAGE_SIZE = { width: 425, height: 550 };
const TILT_DEGREES = 14;
const MARKER_SIZE = 44;

/** The colored squares on the page. `x` and `y` are their centers, as fractions of its size. */
export const PAGE_MARKERS = [
  { rgb: [255, 0, 0], x: 0.13, y: 0.1 },
  { rgb: [0, 255, 0], x: 0.87, y: 0.1 },
  { rgb: [0, 0, 255], x: 0.87, y: 0.9 },
  { rgb: [255, 0, 255], x: 0.13, y: 0.9 },
];

/** The length of the last text line depends on `frameIndex`, so that no two frames are equal. */
function drawFrame(frameIndex: number) {
  const { width, height } = PAGE_SIZE;
  const markers = PAGE_MARKERS.map(
    ({ rgb, x, y }) =>
      `<rect x="${x * width - MARKER_SIZE / 2}" y="${y * height - MARKER_SIZE / 2}"
        width="${MARKER_SIZE}" height="${MARKER_SIZE}" fill="rgb(${rgb.join()})"/>`,
  );
  const textLines = [180, 320, 300, 325, 280, 310, 60 + frameIndex * 6].map(
    (lineWidth, index) =>
      `<rect x="50" y="${160 + index * 34}" width="${lineWidth}" height="8" fill="#555"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE.width}" height="${FRAME_SIZE.height}">
    <rect width="100%" height="100%" fill="#4a3b30"/>
    <g transform="translate(${FRAME_SIZE.width / 2} ${FRAME_SIZE.height / 2})
      rotate(${TILT_DEGREES}) skewX(6) translate(${-width / 2} ${-height / 2})">
      <rect width="${width}" height="${height}" fill="#f6f5f0"/>
      ${markers.join('')}${textLines.join('')}
    </g>
  </svg>`;
}

/** The BT.601 weights of red, green and blue in each plane. Chroma has half the resolution. */
const YUV_PLANES = [
  { weights: [0.257, 0.504, 0.098], offset: 16, scale: 1 },
  { weights: [-0.148, -0.291, 0.439], offset: 128, scale: 0.5 },
  { weights: [0.439, -0.368, -0.071], offset: 128, scale: 0.5 },
];

async function encodeFrame(svg: string) {
  const planes = YUV_PLANES.map(({ weights, offset, scale }) =>
    sharp(Buffer.from(svg))
      .resize(FRAME_SIZE.width * scale)
      .recomb([weights, weights, weights])
      .linear(1, offset)
      .extractChannel(0)
      .raw()
      .toBuffer(),
  );
  return Buffer.concat([Buffer.from('FRAME\n'), ...(await Promise.all(planes))]);
}

/** Returns a Y4M video of a rotated and skewed page on a dark desk. */
async function createTiltedPageVideo() {
  const { width, height } = FRAME_SIZE;
  const header = `YUV4MPEG2 W${width} H${height} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420\n`;
  const frames = Array.from({ length: FRAME_COUNT }, (_, index) => encodeFrame(drawFrame(index)));
  return Buffer.concat([Buffer.from(header), ...(await Promise.all(frames))]);
}

/** Global setup: writes the video that Chromium's camera plays, and sets `CAMERA_VIDEO_PATH`. */
export default async function writeCameraVideo() {
  const videoDirectory = await mkdtemp(path.join(tmpdir(), 'drawerful-camera-'));
  process.env.CAMERA_VIDEO_PATH = path.join(videoDirectory, 'page.y4m');
  await writeFile(process.env.CAMERA_VIDEO_PATH, await createTiltedPageVideo());
  return () => rm(videoDirectory, { recursive: true });
}
