import type { ReactElement } from 'react';
import type { CameraAccess } from '../../hooks/useCameraPermission';
import type { CaptureSource } from '../../services/scan/captureFiles';
import { EmptyState, LoadingState } from '../common';
import { CAMERA_DENIED_MESSAGE, CAMERA_DENIED_TITLE } from './cameraText';

interface ScanStartProps {
  camera: CameraAccess;
  defaultSource: CaptureSource;
  onCapture(source: CaptureSource): void;
}

/** The Scan screen's content while the stack is empty. */
export function ScanStart({ camera, defaultSource, onCapture }: ScanStartProps): ReactElement {
  if (camera.permission === null && camera.isPrimarySource) {
    return <LoadingState label="Opening the scanner" />;
  }
  if (camera.permission === 'denied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={CAMERA_DENIED_TITLE}
        hint={CAMERA_DENIED_MESSAGE}
        action={{ label: 'Open Settings', onPress: camera.openSettings }}
      />
    );
  }
  if (defaultSource === 'camera') {
    return (
      <EmptyState
        icon="line-scan"
        title="Ready to scan"
        hint="Scan every page of one paper, then tap New document for the next."
        action={{ label: 'Scan pages', onPress: () => onCapture('camera') }}
      />
    );
  }
  return (
    <EmptyState
      icon="upload"
      title="Add papers from this device"
      hint="PDF, JPEG, PNG or HEIC, up to 50 MB each. Each file becomes its own document."
      action={{ label: 'Choose files', onPress: () => onCapture('files') }}
    />
  );
}
