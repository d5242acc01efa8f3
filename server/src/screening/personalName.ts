import { tokenizeText } from '../search/tokenizer';
import { createTermMatcher, splitWords } from './termMatcher';
import { CONCLUSIVE_TERMS, PERSONAL_NUMBER_PATTERNS, PERSONAL_TOPICS } from './vocabulary';

const matchConclusiveTerms = createTermMatcher(CONCLUSIVE_TERMS);

/** Name terms match exactly: a `TermMatcher` would confuse "I-9" with the "19" of a date. */
const NAME_TERM_PATTERNS = PERSONAL_TOPICS.flatMap((topic) => topic.nameTerms).map(
  (term) => new RegExp(`\\b${splitWords(term).join(' ?')}s?\\b`),
);

/** Returns true if a document's `name` describes a personal paper, as "Dana W-2 2026" does. */
export function isPersonalName(name: string): boolean {
  // File names often join words in camel case.
  const spacedName = name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/\p{P}/gu, ' ');
  const words = tokenizeText(spacedName).map((word) => word.parts.join(''));
  const normalizedName = words.join(' ');
  return (
    matchConclusiveTerms(words).size > 0 ||
    NAME_TERM_PATTERNS.some((pattern) => pattern.test(normalizedName)) ||
    PERSONAL_NUMBER_PATTERNS.some((pattern) => pattern.test(name))
  );
}
