import { extractDocument, scanDocument, type CornerPoints } from 'scanic';

/** scanic also reports contours that fail its geometry checks, with a confidence up to 0.33. */
const MIN_CONFIDENCE = 0.4;
/** A fraction of the contour's perimeter. scanic's default of 0.02 can cut a corner off. */
const CONTOUR_TOLERANCE = 0.008;
const JPEG_QUALITY = 0.85;

export interface CapturedFrame {
  canvas: HTMLCanvasElement;
  /** The page's corners in pixels of `canvas`; null if no page was detected. */
  corners: CornerPoints | null;
}

/** Copies the current frame, at most `maxDimension` pixels a side, and detects the page in it. */
export async function captureFrame(
  video: HTMLVideoElement,
  maxDimension = Infinity,
): Promise<CapturedFrame> {
  const scale = Math.min(1, maxDimension / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${canvas.width}x${canvas.height} canvas.`);
  context.drawImage(video, 0, 0, canvas.width, canvas.height);

  const { corners, confidence } = await scanDocument(canvas, {
    detector: 'classical',
    epsilon: CONTOUR_TOLERANCE,
  });
  return { canvas, corners: (confidence ?? 0) >= MIN_CONFIDENCE ? corners : null };
}

export function getCanvasCorners({ width, height }: HTMLCanvasElement): CornerPoints {
  return {
    topLeft: { x: 0, y: 0 },
    topRight: { x: width, y: 0 },
    bottomRight: { x: width, y: height },
    bottomLeft: { x: 0, y: height },
  };
}

/** Warps the area inside `corners` to a rectangle and encodes it as a JPEG. */
export async function flattenPage(canvas: HTMLCanvasElement, corners: CornerPoints): Promise<Blob> {
  const { output, message } = await extractDocument(canvas, corners, { output: 'canvas' });
  if (!(output instanceof HTMLCanvasElement)) throw new Error(message);

  const jpeg = await new Promise<Blob | null>((resolve) => {
    output.toBlob(resolve, 'image/jpeg', JPEG_QUALITY);
  });
  if (!jpeg) throw new Error(`JPEG encoding failed for a ${output.width}x${output.height} canvas.`);
  return jpeg;
}
