import axios from 'axios';

const MAX_ENTRY_COUNT = 300;

/** Data URLs by thumbnail URI, oldest first. Unlike a `Blob`, a string is never paged to disk. */
let dataUrls = new Map<string, string>();

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export function getCachedThumbnail(uri: string): string | undefined {
  return dataUrls.get(uri);
}

/** Downloads and caches the thumbnail at `uri`. Returns its data URL. */
export async function downloadThumbnail(uri: string, signal: AbortSignal): Promise<string> {
  // A download that outlasts `clearThumbnailCache` writes to the discarded map.
  const cache = dataUrls;
  const response = await axios.get<Blob>(uri, { responseType: 'blob', signal });
  const dataUrl = await readDataUrl(response.data);
  cache.set(uri, dataUrl);
  const [oldestUri] = cache.keys();
  if (oldestUri && cache.size > MAX_ENTRY_COUNT) cache.delete(oldestUri);
  return dataUrl;
}

export function clearThumbnailCache(): void {
  dataUrls = new Map();
}
