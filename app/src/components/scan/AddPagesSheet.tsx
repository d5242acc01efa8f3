import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useUploadQueue } from '../../context/UploadQueueContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { acceptFile } from '../../services/fileIntake';
import { captureFiles, type CaptureSource } from '../../services/scan/captureFiles';
import { showErrorToast, showInfoToast } from '../../utils/toast';
import { ActionSheet, Dialog } from '../common';
import { CAMERA_DENIED_MESSAGE, CAMERA_DENIED_TITLE } from './cameraText';

interface AddPagesSheetProps {
  document: DocumentDetail;
  isVisible: boolean;
  onClose(): void;
}

/** Captures pages and queues them for the end of `document`. */
export function AddPagesSheet({ document, isVisible, onClose }: AddPagesSheetProps): ReactElement {
  const device = useDevice();
  const queue = useUploadQueue();
  const camera = useCameraPermission();
  const signalRef = useUnmountSignal();
  const [isDenialVisible, setIsDenialVisible] = useState(false);

  async function addPages(source: CaptureSource): Promise<void> {
    // One job for each file makes a page durable as soon as it is captured.
    const errorMessages = await captureFiles(
      device,
      source,
      async (file) => queue.enqueuePages(document, [await acceptFile(device.files, file)]),
      { signal: signalRef.current },
    );
    if (errorMessages.length > 0) showErrorToast(errorMessages.join('\n'));
  }

  async function scanPages(): Promise<void> {
    const permission = await camera.requestPermission();
    if (permission === 'granted') await addPages('camera');
    else if (permission === 'denied') setIsDenialVisible(true);
    else showInfoToast("This device can't scan. Choose photos or files instead.");
  }

  function openSettings(): void {
    setIsDenialVisible(false);
    void camera.openSettings();
  }

  return (
    <>
      <ActionSheet
        visible={isVisible}
        title="Add page"
        actions={[
          { label: 'Scan pages', icon: 'camera', onPress: scanPages },
          { label: 'Choose photos', icon: 'image', onPress: () => addPages('photos') },
          { label: 'Choose files', icon: 'upload', onPress: () => addPages('files') },
        ]}
        onClose={onClose}
      />
      <Dialog
        visible={isDenialVisible}
        icon="camera-off-outline"
        title={CAMERA_DENIED_TITLE}
        message={CAMERA_DENIED_MESSAGE}
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={openSettings}
        onCancel={() => setIsDenialVisible(false)}
      />
    </>
  );
}
