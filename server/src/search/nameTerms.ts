import {
  compactToken,
  isFraction,
  joinParts,
  listTokens,
  MAX_TOKEN_LENGTH,
  tokenizeText,
  type Word,
} from './tokenizer';

/*
 * A name is indexed under three kinds of term:
 *   prefix    "a", "ac", "acm", "acme"
 *   whole     "acme$"
 *   wildcard  "?cme", "a?me", "ac?e", "acm?"
 * Prefix and typo matching are therefore exact lookups in one document's own terms. There is no
 * shared dictionary through which a hidden document could affect a result.
 */

/** A condition on a set of terms. It holds if every term of at least one alternative is present. */
export type TermCondition = string[][];

const WILDCARD = '?';
/** Tokens with digits are excluded: invoice 1043 is not a misspelling of invoice 1042. */
const TYPO_TOLERANT_PATTERN = /^[\p{L}\p{M}]{4,24}$/u;

function toWholeTerm(token: string): string {
  return `${token}$`;
}

function listPrefixTerms(token: string): string[] {
  const characters = Array.from(token);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

function listWildcardTerms(token: string): string[] {
  const characters = Array.from(token);
  return characters.map((_, index) => characters.with(index, WILDCARD).join(''));
}

/** Returns the terms under which a document or folder called `name` is found. */
export function buildNameTerms(name: string): Set<string> {
  const words = tokenizeText(name);
  const tokens = words.flatMap(listTokens);
  const typoTolerantTokens = words
    .flatMap(({ parts }) => [...parts, joinParts(parts)])
    .filter((token) => TYPO_TOLERANT_PATTERN.test(token));
  return new Set([
    ...tokens.flatMap(listPrefixTerms),
    ...tokens.map(toWholeTerm),
    ...typoTolerantTokens.flatMap(listWildcardTerms),
  ]);
}

/** Matches a name that contains `word` in full. */
export function buildWholeWordCondition({ parts }: Word): TermCondition {
  return [[toWholeTerm(joinParts(parts))]];
}

/** Matches a name with a token that starts with `word`. */
export function buildPrefixCondition({ parts }: Word): TermCondition {
  const token = joinParts(parts);
  if (parts.length === 1) return [[token]];

  const partTerms = parts.slice(0, MAX_TOKEN_LENGTH).map((part) => toWholeTerm(joinParts([part])));
  const condition = [
    // "O'Brien" matches "Obrien".
    [toWholeTerm(token)],
    // "INV-20" matches "INV-2024". The first part is required, or "AT&T" would match "Attorney".
    [token, ...partTerms.slice(0, 1)],
    // "acme_invoice" matches "Acme invoice".
    partTerms,
  ];
  // While "1,284" is being typed, "1,2" looks like a decimal.
  const leadingParts = parts.slice(0, -1);
  const lastPart = parts.at(-1) ?? '';
  if (isFraction(lastPart)) {
    const groupedToken = joinParts([...leadingParts, compactToken(lastPart)]);
    condition.push([groupedToken, toWholeTerm(joinParts(leadingParts))]);
  }
  return condition;
}

export function isTypoTolerant({ parts }: Word): boolean {
  return TYPO_TOLERANT_PATTERN.test(joinParts(parts));
}

/** Matches as `buildPrefixCondition` does, or a name with a token one edit away from `word`. */
export function buildTypoCondition(word: Word): TermCondition {
  if (!isTypoTolerant(word)) return buildPrefixCondition(word);

  const token = joinParts(word.parts);
  const characters = Array.from(token);
  const substitutions = listWildcardTerms(token);
  const insertions = Array.from({ length: characters.length + 1 }, (_, index) =>
    characters.toSpliced(index, 0, WILDCARD).join(''),
  );
  const deletions = characters.map((_, index) =>
    toWholeTerm(characters.toSpliced(index, 1).join('')),
  );
  const transpositions = characters.slice(1).map((_, index) => {
    const swappedPair = characters.slice(index, index + 2).reverse();
    return toWholeTerm(characters.toSpliced(index, 2, ...swappedPair).join(''));
  });
  const typoTerms = new Set([...substitutions, ...insertions, ...deletions, ...transpositions]);
  return [...buildPrefixCondition(word), ...Array.from(typoTerms, (term) => [term])];
}

export function satisfiesCondition(terms: Set<string>, condition: TermCondition): boolean {
  return condition.some((alternative) => alternative.every((term) => terms.has(term)));
}
