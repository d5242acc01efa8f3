import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import BlobUtil from 'react-native-blob-util';
import { createApiError, NetworkError } from '../../api/errors';
import type { FileRequest } from '../files';
import type { RemoteFile } from '../share';
import { deletePath } from './paths';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

/** Streams the file at `path` as the body of `request`. */
export async function uploadFile(
  path: string,
  { method, url, headers, signal, onProgress }: FileRequest,
): Promise<{ status: number; body: string }> {
  if (signal?.aborted) throw new Error('request.signal was aborted before the upload started.');

  const requestHeaders = { ...headers, 'Content-Type': 'application/octet-stream' };
  const task = BlobUtil.fetch(method, url, requestHeaders, BlobUtil.wrap(path));
  const cancelTask = (): unknown => task.cancel();
  task.uploadProgress((sentBytes) => onProgress?.(sentBytes));
  signal?.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    return { status: response.info().status, body: await response.text() };
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}

/** Creates an empty directory that `deleteDownloads` removes. */
export async function createDownloadDirectory(): Promise<string> {
  const directory = `${DOWNLOAD_DIRECTORY}/${randomUUID()}`;
  await mkdir(directory);
  return directory;
}

/** Downloads `file` into the cache directory, under its `fileName`, and returns the path. */
export async function downloadFile(file: RemoteFile): Promise<string> {
  const directory = await createDownloadDirectory();
  const path = `${directory}/${file.fileName}`;
  try {
    const response = await BlobUtil.config({ path })
      .fetch('GET', file.url, file.headers)
      .catch(() => {
        throw new NetworkError();
      });
    const { status } = response.info();
    if (status !== 200) throw createApiError(status, await response.json().catch(() => null));
    return path;
  } catch (error) {
    await deletePath(directory);
    throw error;
  }
}

export function deleteDownloads(): Promise<void> {
  return deletePath(DOWNLOAD_DIRECTORY);
}
