import { createIncomingFile } from '@drawerful/app/src/device/browser/incomingFiles';
import type { Scanner } from '@drawerful/app/src/device/scanner';

/** Each run returns one invoice page that the development server generates. */
export const fakeScanner: Scanner = {
  isPrimarySource: true,
  requestPermission: async () => 'granted',
  openSettings: async () => {},
  async scanPages(onPage) {
    const response = await fetch('/preview/scan.jpg');
    await onPage(createIncomingFile(await response.blob(), null));
  },
};
