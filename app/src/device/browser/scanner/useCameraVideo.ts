import { useCallback, useSyncExternalStore } from 'react';

/** One element per stream, because a new element has to wait for the camera's next frame. */
const videosByStream = new WeakMap<MediaStream, HTMLVideoElement>();

interface CameraVideo {
  /** Null until the video element has a frame. */
  loadedVideo: HTMLVideoElement | null;
  /** The `ref` of the element that displays the video. */
  attachVideo(container: HTMLElement | null): () => void;
}

function createVideo(stream: MediaStream): HTMLVideoElement {
  const video = document.createElement('video');
  Object.assign(video, { srcObject: stream, autoplay: true, muted: true, playsInline: true });
  Object.assign(video.style, { width: '100%', height: '100%', objectFit: 'contain' });
  video.setAttribute('aria-label', 'Camera view');
  // Removal from the document pauses a video, which would leave the shutter a stale frame.
  video.addEventListener('pause', () => {
    if (stream.active) video.play().catch(console.warn);
  });
  return video;
}

function getOrCreateVideo(stream: MediaStream): HTMLVideoElement {
  const video = videosByStream.get(stream) ?? createVideo(stream);
  videosByStream.set(stream, video);
  return video;
}

/** Provides the video element that plays `stream`, which is null while the camera starts. */
export function useCameraVideo(stream: MediaStream | null): CameraVideo {
  const video = stream && getOrCreateVideo(stream);

  const subscribeToFirstFrame = useCallback(
    (listener: () => void) => {
      video?.addEventListener('loadeddata', listener);
      return () => video?.removeEventListener('loadeddata', listener);
    },
    [video],
  );
  const loadedVideo = useSyncExternalStore(subscribeToFirstFrame, () =>
    video && video.readyState >= video.HAVE_CURRENT_DATA ? video : null,
  );

  const attachVideo = useCallback(
    (container: HTMLElement | null) => {
      if (video) container?.append(video);
      return () => video?.remove();
    },
    [video],
  );

  return { loadedVideo, attachVideo };
}
