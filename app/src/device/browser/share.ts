import { createApiError, NetworkError } from '../../api/errors';
import type { RemoteFile, Share } from '../share';

/** Safari reads an object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function fetchFile({ url, headers, fileName, mediaType }: RemoteFile): Promise<File> {
  const response = await fetch(url, { headers }).catch(() => {
    throw new NetworkError();
  });
  if (!response.ok) throw createApiError(response.status, await response.json().catch(() => null));
  return new File([await response.blob()], fileName, { type: mediaType });
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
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

export const share: Share = {
  copyText: async (text) => navigator.clipboard.writeText(text),
  shareText: 'share' in navigator ? shareText : null,
  async shareRemoteFile(remoteFile) {
    const file = await fetchFile(remoteFile);
    // A desktop share sheet cannot save a file, so it is used on touch devices only.
    const isTouchDevice = matchMedia('(pointer: coarse)').matches;
    if (!isTouchDevice || !navigator.canShare?.({ files: [file] })) return downloadFile(file);

    try {
      await navigator.share({ files: [file] });
    } catch (error) {
      // The browser refuses to share if the tap's user activation expired during the fetch.
      if (!isAbortError(error)) downloadFile(file);
    }
  },
};
