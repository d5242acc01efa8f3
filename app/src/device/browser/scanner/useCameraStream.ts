import { useEffect, useState } from 'react';
import { isPermissionError, openCameraStream, stopCameraStream } from './cameraAccess';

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

/** Keeps the rear camera open while the component is mounted. */
export function useCameraStream(): CameraStream {
  const [state, setState] = useState(STARTING_STATE);
  const [restartCount, setRestartCount] = useState(0);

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
      for (const track of stream.getTracks()) track.addEventListener('ended', handleError);
      setState({ stream, failure: null });
    }

    openCameraStream().then(handleStream, handleError);
    return () => {
      isActive = false;
      if (openedStream) stopCameraStream(openedStream);
    };
  }, [restartCount]);

  function restartCamera(): void {
    setState(STARTING_STATE);
    setRestartCount(restartCount + 1);
  }

  return { ...state, restartCamera };
}
