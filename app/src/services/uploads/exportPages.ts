import { buildFileName, type MediaType } from '@drawerful/contract';
import type { FileStorage, StoredFile } from '../../device/files';

const FILE_EXTENSIONS: Record<MediaType, string> = {
  'application/pdf': 'pdf',
  'image/heic': 'heic',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** Hands the user copies of the `storedFiles` that still exist, numbered after `name`. */
export async function exportPages(
  files: FileStorage,
  name: string,
  storedFiles: StoredFile[],
): Promise<{ missingCount: number }> {
  const digitCount = String(storedFiles.length).length;
  const namedFiles: { key: string; fileName: string }[] = [];
  for (const [index, { key, mediaType }] of storedFiles.entries()) {
    if (!(await files.hasFile(key))) continue;
    // The number comes first, because `buildFileName` truncates the end of a long name.
    const pageNumber = String(index + 1).padStart(digitCount, '0');
    const stem = storedFiles.length > 1 ? `${pageNumber} ${name}` : name;
    namedFiles.push({ key, fileName: buildFileName(stem, FILE_EXTENSIONS[mediaType]) });
  }
  if (namedFiles.length > 0) await files.exportFiles(namedFiles, buildFileName(name, 'zip'));
  return { missingCount: storedFiles.length - namedFiles.length };
}
