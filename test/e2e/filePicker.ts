import type { Page } from '@playwright/test';
import { createJpeg } from '../helpers/files';
import { getButton } from './buttons';

/** Presses a button and answers the file chooser that it opens. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  contentsByName: Record<string, Buffer>,
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const files = Object.entries(contentsByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));
  await (await chooser).setFiles(files);
}

/** Adds a document on Scan, on a device without touch, for a fraction of the camera's CPU time. */
export async function choosePhotos(page: Page, photoCount = 1) {
  await chooseFiles(page, 'Choose files', { 'IMG_0042.jpg': await createJpeg() });
  for (let index = 1; index < photoCount; index += 1) {
    await chooseFiles(page, 'Add page to document 1', { 'IMG_0043.jpg': await createJpeg() });
  }
}
