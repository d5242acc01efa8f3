import { createApiError, NetworkError } from '../../api/errors';
import { showInfoToast } from '../../utils/toast';
import type { RemoteFile, Share } from '../share';
import { downloadFile, downloadUrl } from './downloadFile';
import { printFile } from './printFile';

function throwNetworkError(): never {
  throw new NetworkError();
}

async function fetchFile({ url, headers, fileName, mediaType }: RemoteFile): Promise<File> {
  const response = await fetch(url, { headers }).catch(throwNetworkError);
  if (!response.ok) throw createApiError(response.status, await response.json().catch(() => null));
  return new File([await response.blob().catch(throwNetworkError)], fileName, { type: mediaType });
}

function isTouchDevice(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}

function isAbortError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'AbortError';
}

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    if (!isAbortError(error)) throw error;
  }
}

async function openShareSheet(file: File): Promise<void> {
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    if (!isAbortError(error)) downloadFile(file);
  }
}

export const share: Share = {
  copyText: async (text) => navigator.clipboard.writeText(text),
  shareText: 'share' in navigator ? shareText : null,
  async printRemoteFile(remoteFile) {
    const file = await fetchFile(remoteFile);
    // Safari on iOS has a PDF viewer, but shows only the first page of a PDF in a frame.
    if (navigator.pdfViewerEnabled && !isTouchDevice()) return printFile(file);
    downloadFile(file);
    showInfoToast('Open the downloaded PDF to print it.');
  },
  saveRemoteFile: async ({ url, fileName }) => downloadUrl(url, fileName),
  async shareRemoteFile(remoteFile) {
    const file = await fetchFile(remoteFile);
    // A desktop share sheet cannot save a file, so it is used on touch devices only.
    if (!isTouchDevice() || !navigator.canShare?.({ files: [file] })) return downloadFile(file);

    if (navigator.userActivation.isActive) return openShareSheet(file);
    // The tap's user activation expired during the fetch, and Web Share requires a new one.
    showInfoToast('Your PDF is ready.', {
      label: 'Share now',
      onPress: () => void openShareSheet(file),
    });
  },
};
