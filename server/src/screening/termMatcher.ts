import { distance } from 'fastest-levenshtein';
import { tokenizeText } from '../search/tokenizer';

/** The most words that one term can span, including the fragments that OCR splits off. */
const MAX_PHRASE_WORD_COUNT = 6;
/** A shorter term is often one edit from an unrelated word: "patient" and "patent". */
const MIN_FUZZY_TERM_LENGTH = 9;
/** One edit leaves either the prefix or the suffix of this length intact. */
const AFFIX_LENGTH = 4;

/** Maps each group of glyphs that OCR confuses to one member of the group. */
const CONFUSABLE_GLYPHS: Record<string, string> = {
  0: 'o',
  1: 'l',
  i: 'l',
  5: 's',
  m: 'rn',
  w: 'vv',
};
const CONFUSABLE_GLYPH_PATTERN = new RegExp(`[${Object.keys(CONFUSABLE_GLYPHS).join('')}]`, 'g');

/** Returns the terms that occur in `words`, which must come from `splitWords`. */
export type TermMatcher = (words: string[]) => Set<string>;

/** Splits `text` at spaces and punctuation, without case and accents. */
export function splitWords(text: string): string[] {
  return tokenizeText(text).flatMap((word) => word.parts);
}

/** Splits a comma-separated list of terms. */
export function parseTerms(list: string): string[] {
  return list.split(',').map((term) => term.trim());
}

function foldGlyphs(word: string): string {
  return word.replace(CONFUSABLE_GLYPH_PATTERN, (glyph) => CONFUSABLE_GLYPHS[glyph] ?? glyph);
}

function listAffixes(key: string): string[] {
  return [key.slice(0, AFFIX_LENGTH), key.slice(-AFFIX_LENGTH)];
}

function indexByAffix(keys: string[]): Map<string, string[]> {
  const keysByAffix = new Map<string, string[]>();
  for (const key of keys) {
    for (const affix of listAffixes(key)) {
      keysByAffix.set(affix, [...(keysByAffix.get(affix) ?? []), key]);
    }
  }
  return keysByAffix;
}

/**
 * Creates a matcher of whole words and phrases. It tolerates a plural "s", missing or extra spaces,
 * confused glyphs, and one further edit in a term of at least `MIN_FUZZY_TERM_LENGTH` characters.
 */
export function createTermMatcher(terms: string[]): TermMatcher {
  const termsByKey = new Map<string, string>();
  const fuzzyKeys: string[] = [];
  for (const term of terms) {
    const characters = splitWords(term).join('');
    const key = foldGlyphs(characters);
    termsByKey.set(key, term).set(`${key}s`, term);
    if (characters.length >= MIN_FUZZY_TERM_LENGTH) fuzzyKeys.push(key);
  }
  const keysByAffix = indexByAffix(fuzzyKeys);

  function findSimilarTerm(phrase: string): string | undefined {
    if (phrase.length < MIN_FUZZY_TERM_LENGTH - 1) return undefined;
    for (const affix of listAffixes(phrase)) {
      const similarKey = keysByAffix
        .get(affix)
        ?.find((key) => Math.abs(key.length - phrase.length) <= 1 && distance(key, phrase) <= 1);
      if (similarKey) return termsByKey.get(similarKey);
    }
    return undefined;
  }

  return (words) => {
    const foldedWords = words.map(foldGlyphs);
    const matchedTerms = new Set<string>();
    for (let startIndex = 0; startIndex < foldedWords.length; startIndex += 1) {
      let phrase = '';
      for (const word of foldedWords.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT)) {
        phrase += word;
        const term = termsByKey.get(phrase) ?? findSimilarTerm(phrase);
        if (term) matchedTerms.add(term);
      }
    }
    return matchedTerms;
  };
}
