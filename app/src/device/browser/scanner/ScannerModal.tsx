import { useDeferredValue, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { ToastHost } from '../../../components/common';
import { ErrorBoundary } from '../../../components/layout/ErrorBoundary';
import { useDevice } from '../../../context/DeviceContext';
import { DarkThemeProvider } from '../../../context/ThemeContext';
import { CaptureStep } from './CaptureStep';
import { CropStep } from './CropStep';
import { useCameraStream } from './useCameraStream';
import { useScannerRun, type ScannerRunOptions } from './useScannerRun';

interface ScannerModalProps extends ScannerRunOptions {
  /** If a page was scanned, the camera stays open after closing, at most until this aborts. */
  retentionSignal?: AbortSignal;
}

/** The full-screen scanner. It alternates between the live camera and cropping one frame. */
export function ScannerModal({ retentionSignal, ...options }: ScannerModalProps): ReactElement {
  const { onClose } = options;
  const { reloadApp } = useDevice();
  const run = useScannerRun(options);
  const camera = useCameraStream(run.pageCount > 0 ? retentionSignal : undefined);
  // The toast would delay the first frame of the camera.
  const hasRenderedOnce = useDeferredValue(true, false);

  return (
    <Modal aria-label="Scanner" onRequestClose={run.frame ? run.discardFrame : onClose}>
      <DarkThemeProvider>
        <ErrorBoundary reloadApp={reloadApp}>
          {run.frame ? (
            <CropStep
              frame={run.frame}
              isSaving={run.isSaving}
              errorMessage={run.errorMessage}
              onKeep={run.keepPage}
              onRetake={run.discardFrame}
            />
          ) : (
            <CaptureStep
              camera={camera}
              pageCount={run.pageCount}
              lastPageUri={run.lastPageUri}
              onCapture={run.setFrame}
              onClose={onClose}
            />
          )}
        </ErrorBoundary>
        {hasRenderedOnce && <ToastHost adoptsActiveToast />}
      </DarkThemeProvider>
    </Modal>
  );
}
