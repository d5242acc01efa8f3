/**
 * In UTF-16 code units, each at most 3 bytes of UTF-8. Leaves room for an extension and a " (2)"
 * suffix within the usual limit of 255 bytes.
 */
const MAX_BASE_NAME_LENGTH = 80;
const RESERVED_CHARACTERS = /[\\/:*?"<>|]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name for `documentName` that is valid on Windows, macOS, iOS and Android. */
export function buildFileName(documentName: string, extension: string): string {
  const characters = Array.from(
    documentName.replace(RESERVED_CHARACTERS, '-').replace(/\p{Bidi_Control}/gu, ''),
  );
  while (characters.join('').length > MAX_BASE_NAME_LENGTH) characters.pop();
  const baseName = characters
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  const suffix = `.${extension}`;
  return baseName.toLowerCase().endsWith(suffix) ? baseName : `${baseName || 'Document'}${suffix}`;
}
