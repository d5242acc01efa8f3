const MAX_ENTRY_COUNT = 300;

/**
 * Loaded image elements that are not in the document, by URI, oldest first. Thumbnails are sent
 * with `no-store`, so a new element would download its image again.
 */
const detachedImages = new Map<string, HTMLImageElement>();
/** Part of each URL, because a browser reuses a loaded image until it is garbage-collected. */
let cacheVersion = 0;

function createImage(uri: string): HTMLImageElement {
  const url = new URL(uri);
  url.searchParams.set('cacheVersion', String(cacheVersion));
  const image = Object.assign(new Image(), { src: url.href, alt: '', draggable: false });
  Object.assign(image.style, { width: '100%', height: '100%', objectFit: 'cover' });
  return image;
}

export function isThumbnailCached(uri: string): boolean {
  return detachedImages.has(uri);
}

/** Appends the thumbnail at `uri` to `container`. Returns the function that removes it. */
export function attachThumbnail(
  container: HTMLElement,
  uri: string,
  onError: () => void,
): () => void {
  const imageVersion = cacheVersion;
  const image = detachedImages.get(uri) ?? createImage(uri);
  detachedImages.delete(uri);
  image.onerror = onError;
  container.append(image);

  return () => {
    image.onerror = null;
    image.remove();
    const isLoaded = image.complete && image.naturalWidth > 0;
    // Removing `src` cancels the download and releases the image.
    if (!isLoaded || imageVersion !== cacheVersion) return image.removeAttribute('src');

    detachedImages.set(uri, image);
    const [oldestUri] = detachedImages.keys();
    if (oldestUri && detachedImages.size > MAX_ENTRY_COUNT) detachedImages.delete(oldestUri);
  };
}

export function clearThumbnailCache(): void {
  detachedImages.clear();
  cacheVersion += 1;
}
