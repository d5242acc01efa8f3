import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { ApiClient } from './apiClient';
import { requireSuccess } from './cabinet';
import { computeSha256 } from './files';

const QUADRANT_NAMES = ['top-left', 'top-right', 'bottom-left', 'bottom-right'];

/** Uploads `bytes` at `index`, by default with their correct hash. */
export function putFile(
  client: ApiClient,
  documentId: string,
  index: number,
  bytes: Uint8Array,
  { sha256 = computeSha256(bytes), rotation = 0 } = {},
) {
  const url = `/documents/${documentId}/pages/${index}?rotation=${rotation}`;
  return client.put(url, bytes, { 'x-sha256': sha256 });
}

/** Returns the document's audit events that have `action`, newest first. */
export async function listEvents(client: ApiClient, documentId: string, action: string) {
  const { items } = await requireSuccess(client.get(`/documents/${documentId}/history`));
  return items.filter((event: { action: string }) => event.action === action);
}

/** Returns the sorted paths of all files under `directory`. */
export async function listFilePaths(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Returns the quadrant that holds the red marker of `createJpeg` and `createPng`. */
export async function findMarkerQuadrant(image: Uint8Array) {
  const greenValues = await sharp(image)
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  return QUADRANT_NAMES[greenValues.findIndex((green) => green < 128)];
}

/** Returns the RGB values of one pixel. */
export async function getPixel(image: Uint8Array, left: number, top: number) {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

export async function hasDarkPixels(image: Uint8Array) {
  const grayValues = await sharp(image).grayscale().raw().toBuffer();
  return grayValues.some((gray) => gray < 100);
}
