import { stopCameraStream } from './cameraAccess';

const RETENTION_TIMEOUT_MS = 30_000;

let retention: { stream: MediaStream; listeners: AbortController } | null = null;

/** Returns the stream that is kept open between two scanners, unless its camera has stopped. */
export function getRetainedStream(): MediaStream | null {
  return retention?.stream.active ? retention.stream : null;
}

/** As `getRetainedStream`, but ends the retention: the caller must stop the stream. */
export function takeRetainedStream(): MediaStream | null {
  const stream = getRetainedStream();
  retention?.listeners.abort();
  retention = null;
  return stream;
}

function stopRetainedStream(): void {
  const stream = takeRetainedStream();
  if (stream) stopCameraStream(stream);
}

/**
 * Keeps `stream` open for the next scanner, because a camera is slow to start. It stops when
 * `signal` aborts, when the tab is hidden, or after `RETENTION_TIMEOUT_MS`.
 */
export function retainStream(stream: MediaStream, signal: AbortSignal): void {
  stopRetainedStream();
  if (signal.aborted || document.hidden) {
    stopCameraStream(stream);
    return;
  }

  const listeners = new AbortController();
  const timer = setTimeout(stopRetainedStream, RETENTION_TIMEOUT_MS);
  listeners.signal.addEventListener('abort', () => clearTimeout(timer));
  signal.addEventListener('abort', stopRetainedStream, { signal: listeners.signal });
  document.addEventListener('visibilitychange', stopRetainedStream, { signal: listeners.signal });
  retention = { stream, listeners };
}
