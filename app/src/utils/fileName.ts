/** File systems allow 255 bytes; the remainder is for the extension and a " (2)" suffix. */
const MAX_STEM_BYTES = 240;
const FALLBACK_STEM = 'Paper';

/** Returns a single path segment that is valid on iOS, Android, macOS and Windows. */
export function buildFileName(name: string, extension: string): string {
  const characters = Array.from(name.replace(/[\\/:*?"<>|]/g, '-').replace(/^[.\s]+|[.\s]+$/g, ''));
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_STEM_BYTES) characters.pop();
  return `${characters.join('') || FALLBACK_STEM}.${extension}`;
}
