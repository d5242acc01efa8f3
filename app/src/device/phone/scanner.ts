import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Scanner } from '../scanner';
import { convertUriToPath, deletePath } from './paths';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
const JPEG_QUALITY = 85;

export const scanner: Scanner = {
  isPrimarySource: true,

  async requestPermission() {
    const status = await request(CAMERA_PERMISSION);
    if (status === RESULTS.GRANTED) return 'granted';
    return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
  },

  openSettings: () => openSettings('application'),

  async scanPages(onPage, { maxPageCount } = {}) {
    const { scannedImages = [] } = await DocumentScanner.scanDocument({
      croppedImageQuality: JPEG_QUALITY,
      // Android only.
      maxNumDocuments: maxPageCount,
    });
    for (const uri of scannedImages) {
      const isSaved = await onPage({ uri, name: null, modifiedAt: null });
      // On iOS, the scanner writes to Documents/, which the system never purges.
      if (!isSaved) await deletePath(convertUriToPath(uri)).catch(console.warn);
    }
  },
};
