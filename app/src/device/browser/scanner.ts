import { showInfoToast } from '../../utils/toast';
import type { Scanner } from '../scanner';
import { chooseFiles } from './filePicker';
import { createIncomingFile } from './incomingFiles';

/** Takes pages with the system's camera app, which needs no permission from the page. */
export const scanner: Scanner = {
  // Desktop browsers ignore the `capture` attribute and open a file chooser instead.
  requestPermission: async () =>
    matchMedia('(pointer: coarse)').matches ? 'granted' : 'unavailable',

  // A page cannot open the browser's settings.
  async openSettings() {
    showInfoToast('Choose the icon beside the web address, then allow the camera.');
  },

  async scanPages(onPage) {
    // Without a recent tap, as after a reload, the browser does not open the camera.
    if (!navigator.userActivation.isActive) return;
    const photos = await chooseFiles({ accept: 'image/*', capture: 'environment' });
    for (const photo of photos) await onPage(createIncomingFile(photo, null));
  },
};
