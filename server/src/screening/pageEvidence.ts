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
  /** The terms outside sentences: in headings, field labels and table rows. */
  labelTerms: Set<string>;
  hasPersonalNumber: boolean;
  /** The N of a printed "Page N of M", or null. */
  printedPageNumber: number | null;
  /** The number of words, not counting numbers. */
  wordCount: number;
  amountCount: number;
  /** From 0 to 100. It is 0 for a page that could not be read. */
  confidence: number;
}

const AMOUNT_PATTERN = /\d[.,]\d{2}(?![.,]?\d)/g;
const PAGE_NUMBER_PATTERN = /\b(?:page|página|seite):? ?(\d+) ?(?:of|sur|de|von|\/) ?\d+/i;
const SEGMENT_SEPARATOR = /\n|(?<=\p{L}{4})[.!?]\s/u;
const MIN_SENTENCE_WORD_COUNT = 6;
const MIN_SENTENCE_FUNCTION_WORD_RATIO = 0.25;

const matchTerms = createTermMatcher([
  ...CONCLUSIVE_TERMS,
  ...PERSONAL_TOPICS.flatMap((topic) => topic.supportingTerms),
  ...BUSINESS_TITLES,
  ...BUSINESS_TERMS,
  ...NEAR_MISS_TERMS,
  ...PLACEHOLDER_TERMS,
]);

function isSentence(words: string[]): boolean {
  const functionWordCount = words.filter((word) => FUNCTION_WORDS.has(word)).length;
  return (
    words.length >= MIN_SENTENCE_WORD_COUNT &&
    functionWordCount / words.length >= MIN_SENTENCE_FUNCTION_WORD_RATIO
  );
}

export function collectPageEvidence({ text, source, confidence }: ScreenedPage): PageEvidence {
  const segments = text.split(SEGMENT_SEPARATOR).map(splitWords);
  const words = segments.flat();
  const labelSegments = segments.filter((segment) => !isSentence(segment));
  const pageNumberMatch = PAGE_NUMBER_PATTERN.exec(text);
  return {
    terms: matchTerms(words),
    labelTerms: matchTerms(labelSegments.flat()),
    hasPersonalNumber: PERSONAL_NUMBER_PATTERNS.some((pattern) => pattern.test(text)),
    printedPageNumber: pageNumberMatch ? Number(pageNumberMatch[1]) : null,
    wordCount: words.filter((word) => /\p{L}/u.test(word)).length,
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
