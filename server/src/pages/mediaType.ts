import type { MediaType } from '@drawerful/contract';
import { fileTypeFromBuffer } from 'file-type';

/** PDF readers look for the header within this many bytes. */
export const FILE_HEAD_BYTES = 1024;
/** Covers every accepted signature. Given more, file-type follows PNG chunks past a partial input. */
const SIGNATURE_BYTES = 40;
/** Some web applications print blank lines or warnings before the PDF that they generate. */
const PDF_HEADER_PATTERN = /^[^\0]*%PDF-\d/;

const MEDIA_TYPES_BY_DETECTED_TYPE: Record<string, MediaType> = {
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
  'image/heic-sequence': 'image/heic',
  'image/heif': 'image/heic',
  'image/heif-sequence': 'image/heic',
};

/** Returns the media type of a file that starts with `head`, or undefined if it is not accepted. */
export async function detectMediaType(head: Buffer): Promise<MediaType | undefined> {
  if (PDF_HEADER_PATTERN.test(head.toString('latin1', 0, FILE_HEAD_BYTES)))
    return 'application/pdf';
  const detected = await fileTypeFromBuffer(head.subarray(0, SIGNATURE_BYTES));
  return detected && MEDIA_TYPES_BY_DETECTED_TYPE[detected.mime];
}
