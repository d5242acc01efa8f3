/**
 * In UTF-16 code units, each at most 3 bytes of UTF-8. Leaves room for an extension and a " (2)"
 * suffix within the usual limit of 255 bytes.
 */
const MAX_BASE_NAME_LENGTH = 80;
/** Keeps an extracted "Archive/Drawer/Folder/Name.pdf" within Windows' 260-character path limit. */
const MAX_DIRECTORY_NAME_LENGTH = 40;
const RESERVED_CHARACTERS = /[\\/:*?"<>|]/g;
const WINDOWS_DEVICE_NAME = /^(con|conin\$|conout\$|prn|aux|nul|(?:com|lpt)[\d¹²³])(?= *\.|$)/i;

function sanitizeName(name: string, maxLength: number): string {
  const characters = Array.from(
    name.replace(RESERVED_CHARACTERS, '-').replace(/\p{Bidi_Control}/gu, ''),
  );
  while (characters.join('').length > maxLength) characters.pop();
  return characters
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
}

/** Returns a file name for `documentName` that is valid on Windows, macOS, iOS and Android. */
export function buildFileName(documentName: string, extension: string): string {
  const baseName = sanitizeName(documentName, MAX_BASE_NAME_LENGTH);
  const suffix = `.${extension}`;
  return baseName.toLowerCase().endsWith(suffix) ? baseName : `${baseName || 'Document'}${suffix}`;
}

/** As `buildFileName`, for the directory of a drawer or folder. */
export function buildDirectoryName(containerName: string): string {
  return sanitizeName(containerName, MAX_DIRECTORY_NAME_LENGTH) || 'Folder';
}
