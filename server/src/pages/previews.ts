import type { PageImageSize } from '@drawerful/contract';
import type { Dependencies } from '../dependencies';
import type { FileLocation } from '../storage/fileStore';
import { ObjectNotFoundError } from '../storage/objectStore';
import type { Decoder } from './decoder';
import { LARGE_INPUT_BYTES } from './decoder/workerPool';
import { createSourceFile, getShardedFileKey } from './originals';
import type { PageSource } from './queries';

/** Increment when the decoder's output changes, to invalidate stored and client-cached previews. */
const RENDERER_VERSION = 1;

/** Lets concurrent requests share one rendering, by object key. */
const pendingPreviews = new Map<string, Promise<Uint8Array>>();

/** The key names everything that determines the image, so a stored preview is never stale. */
export function getPreviewLocation(source: PageSource, size: PageImageSize): FileLocation {
  const { file, filePageIndex, rotation } = source;
  const variant = `${filePageIndex}-${rotation}-${size}-v${RENDERER_VERSION}`;
  return { businessId: file.businessId, key: `previews/${getShardedFileKey(file.id)}-${variant}` };
}

/** Previews are a cache of the original: a failure to read or write one only costs a rendering. */
async function readOrRenderPreview(
  { fileStore, logger }: Dependencies,
  source: PageSource,
  size: PageImageSize,
  renderPage: Decoder['renderPage'],
): Promise<Uint8Array> {
  const location = getPreviewLocation(source, size);
  try {
    return await fileStore.readFile(location);
  } catch (error) {
    if (!(error instanceof ObjectNotFoundError)) {
      logger.warn({ err: error, objectKey: location.key }, 'Failed to read a stored preview');
    }
  }

  const jpeg = await renderPage(createSourceFile(fileStore, source.file), {
    pageIndex: source.filePageIndex,
    rotation: source.rotation,
    size,
  });
  try {
    await fileStore.writeFile(location, jpeg);
  } catch (error) {
    logger.warn({ err: error, objectKey: location.key }, 'Failed to store a preview');
  }
  return jpeg;
}

/** Returns a page as an upright JPEG, rendering and storing it if necessary. */
export function loadPreview(
  dependencies: Dependencies,
  source: PageSource,
  size: PageImageSize,
): Promise<Uint8Array> {
  const { key } = getPreviewLocation(source, size);
  let preview = pendingPreviews.get(key);
  if (!preview) {
    preview = readOrRenderPreview(
      dependencies,
      source,
      size,
      dependencies.decoder.renderPage,
    ).finally(() => pendingPreviews.delete(key));
    pendingPreviews.set(key, preview);
  }
  return preview;
}

/**
 * Stores a preview ahead of its first request, at a low CPU priority. No request waits for that
 * rendering. A large file goes to the requests' workers instead, which limit and cache its copies.
 */
export async function prerenderPreview(
  dependencies: Dependencies,
  source: PageSource,
  size: PageImageSize,
): Promise<void> {
  if (source.file.byteCount >= LARGE_INPUT_BYTES) {
    await loadPreview(dependencies, source, size);
  } else {
    const { renderPageAtLowPriority } = dependencies.decoder;
    await readOrRenderPreview(dependencies, source, size, renderPageAtLowPriority);
  }
}
