import { CachesDirectoryPath, readdir, writeFile } from '@dr.pogodin/react-native-fs';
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
import { convertPathToUri, deletePath } from './paths';

const PHOTO_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/**
 * Android's picker returns `content:` URIs, which cannot be moved or hashed by path. If the copy
 * fails, the result's `uri` does not exist, so that only this file of the selection is refused.
 */
async function copyToCache({ uri, name, size }: DocumentPickerResponse): Promise<IncomingFile> {
  const fileName = randomUUID();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') return { uri: copy.localUri, name, modifiedAt: null };

  const path = `${CachesDirectoryPath}/${fileName}`;
  // On Android, `keepLocalCopy` reports an empty file as an error.
  if (size === 0) await writeFile(path, '');
  return { uri: convertPathToUri(path), name, modifiedAt: null };
}

async function listPhotoCopyNames(): Promise<string[]> {
  const fileNames = await readdir(CachesDirectoryPath);
  return fileNames.filter((fileName) => fileName.startsWith(PHOTO_COPY_PREFIX));
}

/** On Android, react-native-image-picker copies each photo twice and returns only one copy. */
async function deleteDuplicatePhotos(
  existingNames: string[],
  returnedUris: string[],
): Promise<void> {
  for (const fileName of await listPhotoCopyNames()) {
    const isInUse =
      existingNames.includes(fileName) || returnedUris.some((uri) => uri.endsWith(fileName));
    if (!isInUse) await deletePath(`${CachesDirectoryPath}/${fileName}`);
  }
}

export const picker: FilePicker = {
  pickDirectory: null,

  async pickPhotos() {
    // The previous selection may not be stored yet.
    const existingNames = await listPhotoCopyNames();
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 0,
      assetRepresentationMode: 'current',
    });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode "${errorCode}".`);
    const uris = assets.flatMap(({ uri }) => uri ?? []);
    await deleteDuplicatePhotos(existingNames, uris).catch(console.warn);
    // An asset's `fileName` is a random UUID on iOS and a media id in Android's photo picker.
    const name = `Photo ${lightFormat(new Date(), 'yyyy-MM-dd HH:mm')}`;
    return uris.map((uri) => ({ uri, name, modifiedAt: null }));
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
