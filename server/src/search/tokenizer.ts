/** Stored with every index row. Increment it when the terms produced for a text change. */
export const TOKENIZER_VERSION = 2;

/** Longer tokens are truncated to this many code points, in text and in queries alike. */
export const MAX_TOKEN_LENGTH = 40;

/**
 * A run of text between spaces, split at punctuation and between letters and digits.
 * "INV-2024-0042" has the parts "inv", "2024" and "0042"; "I-9" and "i9" both have "i" and "9".
 * A decimal fraction keeps its point: "1,284.50" and "1.284,50" have "1", "284" and ".50".
 */
export interface Word {
  parts: string[];
}

/** Lower-case letters that Unicode decomposition does not reduce to their base letters. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'gu');

const ASCII_PATTERN = /^\p{ASCII}*$/u;
/** Symbols such as "™" decompose into letters, which would join the preceding word. */
const SYMBOL_PATTERN = /(?!\p{Emoji_Presentation})\p{So}/gu;
/** Marks are optional in these scripts. In others, such as Devanagari, they are vowels. */
const ACCENTED_LETTER_PATTERN =
  /([\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}])\p{M}+/gu;
/** Unicode classifies these apostrophes, and the Arabic elongation stroke, as letters. */
const LETTERLIKE_PUNCTUATION_PATTERN = /[\u02b9-\u02bf\u0640]/gu;

/** Scripts in which spaces do not delimit every word. */
const UNSPACED_CHARACTERS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{Emoji_Presentation}`;
/** The group makes `split` keep each run. */
const UNSPACED_RUN_PATTERN = new RegExp(`([${UNSPACED_CHARACTERS}]+)`, 'u');
const SEGMENT_PATTERN = new RegExp(`[${UNSPACED_CHARACTERS}]|[^\\s${UNSPACED_CHARACTERS}]+`, 'gu');
const SEPARATOR_PATTERN = new RegExp(String.raw`[^\p{L}\p{M}\p{N}${UNSPACED_CHARACTERS}]+`, 'gu');
/** One or two digits that end a number, unless they follow another short group, as in "12.03.24". */
const FRACTION = String.raw`(?<=\p{N})(?<!\p{N}[.,]\p{N}{1,2})[.,]\p{N}{1,2}(?![.,]?\p{N})`;
const PART_PATTERN = new RegExp(String.raw`\p{L}[\p{L}\p{M}]*|\p{N}+|${FRACTION}`, 'gu');
const DECIMAL_POINT = '.';

/** Removes differences of case, accent and width, and invisible characters. */
function foldText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .replace(SYMBOL_PATTERN, ' ')
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(ACCENTED_LETTER_PATTERN, '$1')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(LETTERLIKE_PUNCTUATION_PATTERN, "'")
    .normalize('NFC');
}

/** Returns the unigrams and bigrams of `run`, so that any substring of it can be matched. */
function splitUnspacedRun(run: string): Word[] {
  const unigrams = Array.from(run);
  const bigrams = unigrams.slice(1).map((character, index) => `${unigrams[index]}${character}`);
  return [...unigrams, ...bigrams].map((gram) => ({ parts: [gram] }));
}

function splitSpacedRun(run: string): Word[] {
  return run.split(/\s+/).flatMap((chunk) => {
    const parts = chunk.match(PART_PATTERN);
    return parts ? [{ parts: parts.map((part) => part.replace(',', DECIMAL_POINT)) }] : [];
  });
}

/** Splits indexed text or a query into words. */
export function tokenizeText(text: string): Word[] {
  return foldText(text)
    .split(UNSPACED_RUN_PATTERN)
    .flatMap((run) =>
      UNSPACED_RUN_PATTERN.test(run) ? splitUnspacedRun(run) : splitSpacedRun(run),
    );
}

export function isFraction(part: string): boolean {
  return part.startsWith(DECIMAL_POINT);
}

/** Returns the folded letters and digits of `text`, which is much cheaper than tokenizing it. */
export function compactText(text: string): string {
  return foldText(text).replace(SEPARATOR_PATTERN, '');
}

/** Returns the form of `token` that is a substring of `compactText` of any text that has it. */
export function compactToken(token: string): string {
  return token.replaceAll(DECIMAL_POINT, '');
}

/** Iterates over the unfolded source of each word, or of each character in an unspaced script. */
export function matchSegments(text: string): IterableIterator<RegExpExecArray> {
  return text.matchAll(SEGMENT_PATTERN);
}

/** Concatenates `parts` into one token of at most `MAX_TOKEN_LENGTH` code points. */
export function joinParts(parts: string[]): string {
  const joinedParts = parts.join('');
  const token = isFraction(joinedParts) ? joinedParts.slice(1) : joinedParts;
  if (token.length <= MAX_TOKEN_LENGTH) return token;
  return Array.from(token).slice(0, MAX_TOKEN_LENGTH).join('');
}

/** Returns a token for every run of consecutive parts: "O'Brien" gives "o", "obrien", "brien". */
export function listTokens({ parts }: Word): string[] {
  const tokens = new Set<string>();
  for (let start = 0; start < parts.length; start++) {
    const maxEnd = Math.min(parts.length, start + MAX_TOKEN_LENGTH);
    for (let end = start + 1; end <= maxEnd; end++) {
      tokens.add(joinParts(parts.slice(start, end)));
    }
  }
  return [...tokens];
}
