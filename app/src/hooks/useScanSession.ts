import { useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useScanStack } from '../context/ScanStackContext';
import type { IncomingFile } from '../device/files';
import { captureFiles, type CaptureSource } from '../services/scan/captureFiles';
import { useCameraPermission, type CameraAccess } from './useCameraPermission';
import { useUnmountSignal } from './useUnmountSignal';

export interface ScanSession {
  camera: CameraAccess;
  isSaving: boolean;
  /** The failures of the last capture. */
  errorMessages: string[];
  dismissErrors(): void;
  /**
   * Adds pages to `draftId`. Without it, scanned pages or photos form one new document, and each
   * chosen file forms its own.
   */
  capturePages(source: CaptureSource, draftId?: string): Promise<void>;
  /** Scans a replacement for `fileKey`, which is removed only after the replacement is stored. */
  retakePage(draftId: string, fileKey: string): Promise<void>;
}

/** Captures pages into the scan stack. No state waits on the scanner, which may never resolve. */
export function useScanSession(folderId: string | null): ScanSession {
  const device = useDevice();
  const stack = useScanStack();
  const camera = useCameraPermission();
  const signalRef = useUnmountSignal();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  function saveFile(draftId: string, file: IncomingFile, nextFileKey?: string): Promise<void> {
    setIsSaving(true);
    return stack.addFile(draftId, file, folderId, nextFileKey).finally(() => setIsSaving(false));
  }

  async function capturePages(source: CaptureSource, draftId?: string): Promise<void> {
    const sharedDraftId = draftId ?? (source === 'files' ? null : device.createId());
    setErrorMessages(
      await captureFiles(
        device,
        source,
        (file) => saveFile(sharedDraftId ?? device.createId(), file),
        { signal: signalRef.current, expectsMoreDocuments: camera.isPrimarySource },
      ),
    );
  }

  async function retakePage(draftId: string, fileKey: string): Promise<void> {
    const files = stack.getSnapshot()?.find(({ id }) => id === draftId)?.files ?? [];
    const nextFile = files[files.findIndex(({ key }) => key === fileKey) + 1];

    async function replacePage(file: IncomingFile): Promise<void> {
      await saveFile(draftId, file, nextFile?.key);
      await stack.removeFile(draftId, fileKey);
    }

    setErrorMessages(
      await captureFiles(device, 'camera', replacePage, {
        maxPageCount: 1,
        signal: signalRef.current,
      }),
    );
  }

  return {
    camera,
    isSaving,
    errorMessages,
    dismissErrors: () => setErrorMessages([]),
    capturePages,
    retakePage,
  };
}
