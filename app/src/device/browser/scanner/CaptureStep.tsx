import { useState, type CSSProperties, type ReactElement } from 'react';
import { Header, LoadingState } from '../../../components/common';
import { formatCount } from '../../../utils/format';
import { CameraFailureState } from './CameraFailureState';
import { captureFrame, type CapturedFrame } from './pageImage';
import { PageOutline } from './PageOutline';
import { ScannerLayout } from './ScannerLayout';
import { ShutterBar } from './ShutterBar';
import type { CameraStream } from './useCameraStream';
import { useCameraVideo } from './useCameraVideo';
import { usePageDetection } from './usePageDetection';

interface CaptureStepProps {
  camera: CameraStream;
  pageCount: number;
  lastPageUri: string | null;
  onCapture(frame: CapturedFrame): void;
  onClose(): void;
}

/** The live camera image, with the detected page's outline and the shutter. */
export function CaptureStep({
  camera: { stream, failure, restartCamera },
  pageCount,
  lastPageUri,
  onCapture,
  onClose,
}: CaptureStepProps): ReactElement {
  const { loadedVideo, attachVideo } = useCameraVideo(stream);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const previewFrame = usePageDetection(loadedVideo);
  const hint = previewFrame?.corners
    ? 'Page found. Hold steady.'
    : 'Fit the whole page in view, on a darker surface.';

  async function takePicture(): Promise<void> {
    if (!loadedVideo) return;
    try {
      onCapture(await captureFrame(loadedVideo));
    } catch {
      setErrorMessage("The picture couldn't be taken. Try again.");
    }
  }

  return (
    <ScannerLayout
      header={
        <Header
          title={pageCount === 0 ? 'Scan a page' : `${formatCount(pageCount, 'page')} scanned`}
          backIcon="close"
          backLabel="Close scanner"
          onBack={onClose}
        />
      }
      hint={failure ? null : hint}
      errorMessage={errorMessage}
      controls={
        <ShutterBar
          canCapture={loadedVideo !== null}
          lastPageUri={lastPageUri}
          onCapture={takePicture}
          onDone={onClose}
        />
      }
    >
      {failure && <CameraFailureState failure={failure} onRetry={restartCamera} />}
      {!failure && !stream && <LoadingState label="Starting the camera" />}
      {stream && <div ref={attachVideo} style={VIDEO_CONTAINER_STYLE} />}
      {loadedVideo && previewFrame && <PageOutline frame={previewFrame} />}
    </ScannerLayout>
  );
}

const VIDEO_CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, display: 'flex' };
