import { MAX_NAME_LENGTH } from './limits';

/** Returns NFC text on one line, without control characters, lone surrogates or outer spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .trim();
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Normalizes `text` and truncates it to `MAX_NAME_LENGTH` code points. */
export function truncateName(text: string): string {
  return Array.from(normalizeText(text)).slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}

/** Returns the initial document name of a file: its name without the extension, truncated. */
export function getNameFromFileName(fileName: string): string {
  return truncateName(fileName.replace(/\.[a-z][a-z0-9]{1,4}$/i, ''));
}
