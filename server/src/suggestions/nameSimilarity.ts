import { joinParts, tokenizeText } from '../search/tokenizer';

const ISSUER_KEYWORD_COUNT = 2;
const STOP_WORD_PATTERN = /^(the|of|and|for|from|no|inc|llc|ltd|co|corp|scan|img)$/;
const MONTH_PATTERN =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)$/;
/** Matches numbers, serial numbers and quarters, but not "w2", "i9" or "3m". */
const NUMBER_PATTERN = /^q?\d$|\d.*\d/;
const IGNORED_PATTERNS = [STOP_WORD_PATTERN, MONTH_PATTERN, NUMBER_PATTERN];

/** Returns the tokens of `name` that stay the same across a series of documents, in order. */
export function listKeywords(name: string): string[] {
  return tokenizeText(name.replaceAll('_', ' '))
    .map(({ parts }) => joinParts(parts))
    .filter((token) => !IGNORED_PATTERNS.some((pattern) => pattern.test(token)));
}

/** True if both lists start with the same keyword, and one contains all of the other. */
export function isSameSeries(left: string[], right: string[]): boolean {
  const [shorter, longer] = left.length <= right.length ? [left, right] : [right, left];
  return left[0] === right[0] && shorter.every((keyword) => longer.includes(keyword));
}

/** True if both lists start with the same `ISSUER_KEYWORD_COUNT` keywords. */
export function isSameIssuer(left: string[], right: string[]): boolean {
  return (
    left.slice(0, ISSUER_KEYWORD_COUNT).join(' ') === right.slice(0, ISSUER_KEYWORD_COUNT).join(' ')
  );
}
