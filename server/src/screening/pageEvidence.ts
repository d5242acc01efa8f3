import type { PageText } from '../reading/pageText';
import { createTermMatcher, splitWords } from './termMatcher';
import {
  BUSINESS_TERMS,
  BUSINESS_TITLES,
  CONCLUSIVE_TERMS,
  FUNCTION_WORDS,
  NEAR_MISS_TERMS,
  PERSONAL_NUMBER_PATTERNS,
  PERSONAL_TOPICS,
  PLACEHOLDER_TERMS,
} from './vocabulary';

export type ScreenedPage = Omit<PageText, 'index'>;

export interface PageEvidence {
  /** Every vocabulary term on the page. */
  terms: Set<string>;
  hasPersonalNumber: boolean;
  /** The number of words, not counting numbers. */
  wordCount: number;
  /** The page's function words, with repeats. */
  functionWords: string[];
  amountCount: number;
  /** From 0 to 100. It is 0 for a page that could not be read. */
  confidence: number;
}

const AMOUNT_PATTERN = /\d[.,]\d{2}(?![.,]?\d)/g;

const matchTerms = createTermMatcher([
  ...CONCLUSIVE_TERMS,
  ...PERSONAL_TOPICS.flatMap((topic) => topic.supportingTerms),
  ...BUSINESS_TITLES,
  ...BUSINESS_TERMS,
  ...NEAR_MISS_TERMS,
  ...PLACEHOLDER_TERMS,
]);

export function collectPageEvidence({ text, source, confidence }: ScreenedPage): PageEvidence {
  const words = splitWords(text);
  return {
    terms: matchTerms(words),
    hasPersonalNumber: PERSONAL_NUMBER_PATTERNS.some((pattern) => pattern.test(text)),
    wordCount: words.filter((word) => /\p{L}/u.test(word)).length,
    functionWords: words.filter((word) => FUNCTION_WORDS.has(word)),
    amountCount: text.match(AMOUNT_PATTERN)?.length ?? 0,
    confidence: source === 'unreadable' ? 0 : confidence,
  };
}

export function countMatches(terms: Set<string>, vocabulary: string[]): number {
  return vocabulary.filter((term) => terms.has(term)).length;
}

/** Returns the highest number of supporting terms that any one personal topic has in `terms`. */
export function countSupportingTerms(terms: Set<string>): number {
  return Math.max(...PERSONAL_TOPICS.map((topic) => countMatches(terms, topic.supportingTerms)));
}
