import { createLazyComponent } from '../../../components/layout/lazyComponent';
import { showInfoToast } from '../../../utils/toast';
import type { Scanner } from '../../scanner';
import { createIncomingFile } from '../incomingFiles';
import { ALLOW_CAMERA_HINT, requestCameraPermission } from './cameraAccess';
import { getRetainedStream } from './retainedStream';
import { getScannerElement, setScannerElement } from './ScannerHost';

const ScannerModal = createLazyComponent(async () => (await import('./ScannerModal')).ScannerModal);

// A desktop's webcam faces the user, so it starts only on request.
const isTouchDevice = matchMedia('(pointer: coarse)').matches;

export const scanner: Scanner = {
  isPrimarySource: isTouchDevice,

  requestPermission: async () =>
    getRetainedStream() ? 'granted' : requestCameraPermission({ shouldPrompt: isTouchDevice }),

  // A page cannot open the browser's settings.
  async openSettings() {
    showInfoToast(ALLOW_CAMERA_HINT);
  },

  async scanPages(onPage, { maxPageCount, signal, expectsMoreDocuments } = {}) {
    await ScannerModal.preload();
    if (signal?.aborted) return;
    // A second tap during the import must not replace the open scanner.
    if (getScannerElement()) return;

    await new Promise<void>((resolve) => {
      signal?.addEventListener('abort', () => resolve());
      setScannerElement(
        <ScannerModal
          maxPageCount={maxPageCount}
          retentionSignal={expectsMoreDocuments ? signal : undefined}
          onPage={(jpeg) => onPage(createIncomingFile(jpeg, null))}
          onClose={() => resolve()}
        />,
      );
    });
    setScannerElement(null);
  },
};
