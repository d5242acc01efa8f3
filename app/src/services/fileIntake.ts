import { ERROR_DEFINITIONS, MAX_FILE_BYTES, type MediaType } from '@drawerful/contract';
import type { FileStorage, IncomingFile, StoredFile } from '../device/files';

/** PDF readers accept the `%PDF-` marker anywhere in the first 1,024 bytes. */
const HEADER_LENGTH = 1_024;
/** An ISO `ftyp` box with an HEVC image brand, as its major brand or a compatible one. */
const HEIC_SIGNATURE = /^[^]{4}ftyp(?:[^]{4}){0,10}he(?:ic|ix|im|is|vc|vx)/;

/** A file that cannot be filed. Its message is fit to show. */
export class FileRefusedError extends Error {}

function detectMediaType(header: Uint8Array): MediaType | null {
  const signature = String.fromCharCode(...header);
  if (signature.startsWith('\xFF\xD8\xFF')) return 'image/jpeg';
  if (signature.startsWith('\x89PNG')) return 'image/png';
  if (HEIC_SIGNATURE.test(signature)) return 'image/heic';
  if (signature.includes('%PDF-')) return 'application/pdf';
  return null;
}

/**
 * Checks the size and type of `file`, so that a refusal needs no connection, and stores it.
 * Throws `FileRefusedError` for a file that the server would refuse on those grounds.
 */
export async function acceptFile(files: FileStorage, file: IncomingFile): Promise<StoredFile> {
  async function refuseFile(code: keyof typeof ERROR_DEFINITIONS): Promise<never> {
    await files.releaseFile(file);
    throw new FileRefusedError(ERROR_DEFINITIONS[code].message);
  }

  const { bytes, header } = await files.inspectFile(file, HEADER_LENGTH);
  const mediaType = detectMediaType(header);
  if (bytes === 0) return refuseFile('empty_file');
  if (!mediaType) return refuseFile('unsupported_file_type');
  if (bytes > MAX_FILE_BYTES) return refuseFile('file_too_large');
  return files.storeFile(file, mediaType);
}

export async function deleteFiles(files: FileStorage, storedFiles: StoredFile[]): Promise<void> {
  for (const { key } of storedFiles) await files.deleteFile(key);
}
