import { useEffect, useEffectEvent, useState } from 'react';
import { isPermissionError, openCameraStream, stopCameraStream } from './cameraAccess';
import { getRetainedStream, retainStream, takeRetainedStream } from './retainedStream';

export type CameraFailure = 'denied' | 'unavailable';

interface CameraState {
  /** Null while the camera starts and after a failure. */
  stream: MediaStream | null;
  failure: CameraFailure | null;
}

export interface CameraStream extends CameraState {
  restartCamera(): void;
}

const STARTING_STATE: CameraState = { stream: null, failure: null };

/**
 * Keeps the rear camera open while the component is mounted. With `retentionSignal`, it then stays
 * open for the next scanner: see `retainStream`.
 */
export function useCameraStream(retentionSignal: AbortSignal | undefined): CameraStream {
  const [state, setState] = useState<CameraState>(() => ({
    stream: getRetainedStream(),
    failure: null,
  }));
  const [restartCount, setRestartCount] = useState(0);

  const releaseStream = useEffectEvent((stream: MediaStream) => {
    if (retentionSignal) retainStream(stream, retentionSignal);
    else stopCameraStream(stream);
  });

  useEffect(() => {
    let isActive = true;
    let openedStream: MediaStream | null = null;

    function handleError(error: unknown): void {
      if (!isActive) return;
      setState({ stream: null, failure: isPermissionError(error) ? 'denied' : 'unavailable' });
    }

    function handleStream(stream: MediaStream): void {
      if (!isActive) {
        stopCameraStream(stream);
        return;
      }
      openedStream = stream;
      // A track ends when the camera is unplugged or another app takes it.
      for (const track of stream.getTracks()) track.onended = handleError;
      setState((current) => (current.stream === stream ? current : { stream, failure: null }));
    }

    const retainedStream = takeRetainedStream();
    if (retainedStream) handleStream(retainedStream);
    else openCameraStream().then(handleStream, handleError);

    return () => {
      isActive = false;
      if (openedStream) releaseStream(openedStream);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [restartCount]);

  function restartCamera(): void {
    setState(STARTING_STATE);
    setRestartCount(restartCount + 1);
  }

  return { ...state, restartCamera };
}
