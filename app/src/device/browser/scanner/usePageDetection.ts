import { useEffect, useState } from 'react';
import { captureFrame, type CapturedFrame } from './pageImage';

const PREVIEW_MAX_DIMENSION = 640;
const DETECTION_INTERVAL_MS = 120;

/** Repeatedly detects the page in a downscaled frame of `video`. Pauses while `video` is null. */
export function usePageDetection(video: HTMLVideoElement | null): CapturedFrame | null {
  const [frame, setFrame] = useState<CapturedFrame | null>(null);

  // Each new `frame` schedules the next detection, so detections never overlap.
  useEffect(() => {
    if (!video) return;
    const timeoutId = setTimeout(() => {
      // A failure only hides the outline; the shutter runs its own detection.
      captureFrame(video, PREVIEW_MAX_DIMENSION).then(setFrame, () => setFrame(null));
    }, DETECTION_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [video, frame]);

  return frame;
}
