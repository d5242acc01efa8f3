import { MAX_NAME_LENGTH, normalizeText } from '@drawerful/contract';

const SYSTEM_NAME =
  /^(\.|~\$)|^(thumbs\.db|desktop\.ini|icon\r|__macosx|@eadir|\$recycle\.bin|system volume information)$/i;
/** Matches the output of `splitWords`. */
const SENSITIVE_TERM = /payroll|medical| (legal|human resource)| (hr|i 9) /;
const LEVEL_SEPARATOR = ' - ';

/** Returns the lower-case words and numbers of `name`, each between spaces. */
function splitWords(name: string): string {
  const words = normalizeText(name)
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{Lu})(\p{Lu}\p{Ll})/gu, '$1 $2')
    .toLowerCase()
    .match(/\p{L}+|\p{N}+/gu);
  return ` ${(words ?? []).join(' ')} `;
}

export function isSystemName(name: string): boolean {
  return SYSTEM_NAME.test(name);
}

export function isSensitiveName(name: string): boolean {
  return SENSITIVE_TERM.test(splitWords(name));
}

/** Joins directory names. A long result loses its middle, because siblings differ at the end. */
export function joinLevels(directoryNames: string[]): string {
  const name = normalizeText(directoryNames.join(LEVEL_SEPARATOR));
  const characters = Array.from(name);
  if (characters.length <= MAX_NAME_LENGTH) return name;
  const halfLength = MAX_NAME_LENGTH / 2;
  return [...characters.slice(0, halfLength - 1), '…', ...characters.slice(-halfLength)].join('');
}

/** Compares as the server does: normalized and ignoring case. */
export function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item | undefined {
  const expectedName = normalizeText(name).toLowerCase();
  return items.find((item) => item.name.toLowerCase() === expectedName);
}
