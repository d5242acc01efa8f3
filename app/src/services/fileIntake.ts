import { ERROR_DEFINITIONS, MAX_FILE_BYTES, type MediaType } from '@drawerful/contract';
import type { FileStorage, IncomingFile, StoredFile } from '../device/files';

/** PDF readers accept the `%PDF-` marker anywhere in the first 1,024 bytes. */
const HEADER_LENGTH = 1_024;
/** An ISO `ftyp` box with an HEVC image brand, as its major brand or a compatible one. */
const HEIC_SIGNATURE = /^[^]{4}ftyp(?:[^]{4}){0,10}he(?:ic|ix|im|is|vc|vx)/;

export type RefusalCode = 'empty_file' | 'unsupported_file_type' | 'file_too_large';
type FileCheck = { bytes: number; mediaType: MediaType } | { refusalCode: RefusalCode };

/** A file that cannot be filed. Its message is fit to show. */
export class FileRefusedError extends Error {}

/** A file that could not be read. Unlike a refusal, another attempt may succeed. */
export class FileReadError extends Error {}

function detectMediaType(header: Uint8Array): MediaType | null {
  const signature = String.fromCharCode(...header);
  if (signature.startsWith('\xFF\xD8\xFF')) return 'image/jpeg';
  if (signature.startsWith('\x89PNG')) return 'image/png';
  if (HEIC_SIGNATURE.test(signature)) return 'image/heic';
  if (signature.includes('%PDF-')) return 'application/pdf';
  return null;
}

/** Checks the size and type of `file` as the server would, so that a refusal needs no connection. */
export async function checkFile(files: FileStorage, file: IncomingFile): Promise<FileCheck> {
  const { bytes, header } = await files.inspectFile(file, HEADER_LENGTH);
  const mediaType = detectMediaType(header);
  if (bytes === 0) return { refusalCode: 'empty_file' };
  if (!mediaType) return { refusalCode: 'unsupported_file_type' };
  if (bytes > MAX_FILE_BYTES) return { refusalCode: 'file_too_large' };
  return { bytes, mediaType };
}

/** Stores `file`, or releases it and throws `FileRefusedError` if it fails `checkFile`. */
export async function acceptFile(files: FileStorage, file: IncomingFile): Promise<StoredFile> {
  const check = await checkFile(files, file).catch((cause: unknown) => {
    throw new FileReadError(`inspectFile failed for uri "${file.uri}".`, { cause });
  });
  if ('mediaType' in check) return files.storeFile(file, check.mediaType);
  await files.releaseFile(file);
  throw new FileRefusedError(ERROR_DEFINITIONS[check.refusalCode].message);
}

export async function deleteFiles(files: FileStorage, storedFiles: StoredFile[]): Promise<void> {
  for (const { key } of storedFiles) await files.deleteFile(key);
}
