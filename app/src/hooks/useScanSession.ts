import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useScanStack } from '../context/ScanStackContext';
import { captureFiles, type CaptureSource } from '../services/scan/captureFiles';
import { useCameraPermission, type CameraAccess } from './useCameraPermission';

interface ScanSession {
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
}

/** Captures pages into the scan stack. Opens the scanner on mount if the stack is empty. */
export function useScanSession(folderId: string | null): ScanSession {
  const device = useDevice();
  const stack = useScanStack();
  const camera = useCameraPermission();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  const capturePages = useCallback(
    async (source: CaptureSource, draftId?: string) => {
      const sharedDraftId = draftId ?? (source === 'files' ? null : device.createId());
      const messages = await captureFiles(device, source, async (file) => {
        setIsSaving(true);
        await stack
          .addFile(sharedDraftId ?? device.createId(), file, folderId)
          .finally(() => setIsSaving(false));
      });
      setErrorMessages(messages);
    },
    [device, stack, folderId],
  );

  const { requestPermission } = camera;
  useEffect(() => {
    let isMounted = true;
    void requestPermission().then((permission) => {
      const isStackEmpty = stack.getSnapshot()?.length === 0;
      if (isMounted && permission === 'granted' && isStackEmpty) void capturePages('camera');
    });
    return () => {
      isMounted = false;
    };
  }, [capturePages, requestPermission, stack]);

  return {
    camera,
    isSaving,
    errorMessages,
    dismissErrors: () => setErrorMessages([]),
    capturePages,
  };
}
