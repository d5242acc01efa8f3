import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { lightFormat } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { launchImageLibrary } from 'react-native-image-picker';
import type { IncomingFile } from '../files';
import type { FilePicker } from '../scanner';

/** Android's picker returns `content:` URIs, which cannot be moved or hashed by path. */
async function copyToCache({ uri, name }: DocumentPickerResponse): Promise<IncomingFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: randomUUID() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return { uri: copy.localUri, name, modifiedAt: null };
}

export const picker: FilePicker = {
  pickDirectory: null,

  async pickPhotos() {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 0,
      assetRepresentationMode: 'current',
    });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode "${errorCode}".`);
    // An asset's `fileName` is a random UUID on iOS and a media id in Android's photo picker.
    const name = `Photo ${lightFormat(new Date(), 'yyyy-MM-dd HH:mm')}`;
    return assets.flatMap(({ uri }) => (uri ? [{ uri, name, modifiedAt: null }] : []));
  },

  async pickFiles() {
    try {
      const files = await pick({ type: [types.pdf, types.images], allowMultiSelection: true });
      return await Promise.all(files.map(copyToCache));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
