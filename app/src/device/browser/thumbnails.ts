const THUMBNAIL_WIDTH = 240;

/** Downscales `image`. The lock keeps one full-size bitmap in memory at a time. */
export async function createThumbnail(image: Blob): Promise<Blob> {
  return navigator.locks.request('thumbnail', async () => {
    const bitmap = await createImageBitmap(image, {
      resizeWidth: THUMBNAIL_WIDTH,
      resizeQuality: 'medium',
    });
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    bitmap.close();
    return canvas.convertToBlob();
  });
}
