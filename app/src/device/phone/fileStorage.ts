import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import type { FileStorage } from '../files';
import { exportFiles } from './exportFiles';
import { convertPathToUri, convertUriToPath, deletePath } from './paths';
import { uploadFile } from './transfers';

const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/pages`;

/** A `key` is relative to the storage directory, because iOS moves the container on updates. */
function resolveKey(key: string): string {
  return `${STORAGE_DIRECTORY}/${key}`;
}

export const fileStorage: FileStorage = {
  async inspectFile(file, headerLength) {
    const path = convertUriToPath(file.uri);
    const { size } = await stat(path);
    if (size === 0) return { bytes: 0, header: new Uint8Array() };
    const header = atob(await read(path, Math.min(size, headerLength), 0, 'base64'));
    return { bytes: size, header: Uint8Array.from(header, (character) => character.charCodeAt(0)) };
  },

  async storeFile(file, mediaType) {
    const sourcePath = convertUriToPath(file.uri);
    const [{ size }, sha256] = await Promise.all([stat(sourcePath), hash(sourcePath, 'sha256')]);
    // The iOS image loader appends ".png" to a path that has no extension.
    const key = `${randomUUID()}.${mediaType.split('/')[1]}`;
    await mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(sourcePath, resolveKey(key));
    return { key, name: file.name, mediaType, bytes: size, sha256 };
  },

  hashFile: (file) => hash(convertUriToPath(file.uri), 'sha256'),
  releaseFile: (file) => deletePath(convertUriToPath(file.uri)),
  hasFile: (key) => exists(resolveKey(key)),
  listFileKeys: async () => ((await exists(STORAGE_DIRECTORY)) ? readdir(STORAGE_DIRECTORY) : []),
  deleteFile: (key) => deletePath(resolveKey(key)),
  openPreview: async (key) => ({ uri: convertPathToUri(resolveKey(key)), release() {} }),
  exportFiles: (files) =>
    exportFiles(files.map(({ key, fileName }) => ({ path: resolveKey(key), fileName }))),
  sendFile: (key, request) => uploadFile(resolveKey(key), request),
};
