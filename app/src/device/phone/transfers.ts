import { CachesDirectoryPath, mkdir, stat } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import { createApiError, NetworkError } from '../../api/errors';
import type { FileRequest } from '../files';
import type { RemoteFile } from '../share';
import { deletePath } from './paths';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;

/** Sends the file at `path` as the request body. Android streams it; iOS reads it into memory. */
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

/** react-native-blob-util disables the read timeout of a download on Android, hence the timer. */
async function fetchToPath({ url, headers }: RemoteFile, path: string): Promise<FetchBlobResponse> {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  const cancelTask = (): unknown => task.cancel();
  let idleTimer = setTimeout(cancelTask, DOWNLOAD_IDLE_TIMEOUT_MS);
  task.progress(() => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTask, DOWNLOAD_IDLE_TIMEOUT_MS);
  });
  try {
    return await task;
  } catch {
    throw new NetworkError();
  } finally {
    clearTimeout(idleTimer);
  }
}

/** On iOS, react-native-blob-util ignores write errors, so a full disk truncates the file. */
async function verifyFileSize(path: string, response: FetchBlobResponse): Promise<void> {
  const headers = new Headers(response.info().headers);
  // With a Content-Encoding, Content-Length is the compressed size.
  if (headers.has('Content-Encoding')) return;
  const contentLength = Number(headers.get('Content-Length'));
  const { size } = await stat(path);
  if (size < contentLength) {
    throw new Error(
      `The downloaded file has ${size} bytes, but Content-Length is ${contentLength}.`,
    );
  }
}

/** Downloads `file` into the cache directory, under its `fileName`, and returns the path. */
export async function downloadFile(file: RemoteFile): Promise<string> {
  const directory = await createDownloadDirectory();
  const path = `${directory}/${file.fileName}`;
  try {
    const response = await fetchToPath(file, path);
    const { status } = response.info();
    if (status !== 200) throw createApiError(status, await response.json().catch(() => null));
    await verifyFileSize(path, response);
    return path;
  } catch (error) {
    await deletePath(directory);
    throw error;
  }
}

export function deleteDownloads(): Promise<void> {
  return deletePath(DOWNLOAD_DIRECTORY);
}
