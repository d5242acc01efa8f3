import { countMatches, countSupportingTerms, type PageEvidence } from './pageEvidence';
import { BUSINESS_TERMS, BUSINESS_TITLES, CONCLUSIVE_TERMS, PLACEHOLDER_TERMS } from './vocabulary';

/** A "neutral" page, such as a blank back, neither holds nor releases its document. */
export type PageClass = 'personal' | 'ordinary' | 'neutral' | 'unrecognized';

/** The supporting terms of one topic that make a page personal. */
const MIN_SUPPORTING_TERM_COUNT = { businessPage: 3, otherPage: 2 };
/** A business title scores 2, a business term 1, and the presence of an amount 1. */
const MIN_BUSINESS_SCORE = 3;
/** Below this, OCR has probably missed the words that would show a page to be personal. */
const MIN_CONFIDENCE = 40;
/** Applies to a page that has no business terms to identify it. */
const MIN_LEGIBLE_CONFIDENCE = 75;
/** The confidence of a text layer or a page without ink, where no word can have been missed. */
const FULL_CONFIDENCE = 100;
/** Shorter text can be a letterhead or a caption above handwriting. */
const MIN_PROSE_WORD_COUNT = 20;
const MIN_FUNCTION_WORD_RATIO = 0.15;
const MIN_DISTINCT_FUNCTION_WORD_COUNT = 5;
const MAX_NEUTRAL_WORD_COUNT = 8;
const MIN_TABLE_AMOUNT_COUNT = 3;

function isBusinessPage({ terms, amountCount }: PageEvidence): boolean {
  const termScore = 2 * countMatches(terms, BUSINESS_TITLES) + countMatches(terms, BUSINESS_TERMS);
  return termScore + Math.min(amountCount, 1) >= MIN_BUSINESS_SCORE;
}

function isProse({ wordCount, functionWords }: PageEvidence): boolean {
  return (
    wordCount >= MIN_PROSE_WORD_COUNT &&
    functionWords.length / wordCount >= MIN_FUNCTION_WORD_RATIO &&
    new Set(functionWords).size >= MIN_DISTINCT_FUNCTION_WORD_COUNT
  );
}

/** Matches a blank page, a lone footer, or the rest of a table of amounts. */
function isContinuationPage({ wordCount, amountCount, confidence }: PageEvidence): boolean {
  const isNearlyBlank = confidence === FULL_CONFIDENCE && wordCount <= MAX_NEUTRAL_WORD_COUNT;
  return isNearlyBlank || amountCount >= MIN_TABLE_AMOUNT_COUNT;
}

function isPersonalPage(evidence: PageEvidence): boolean {
  const pageKind = isBusinessPage(evidence) ? 'businessPage' : 'otherPage';
  return (
    evidence.hasPersonalNumber ||
    countMatches(evidence.terms, CONCLUSIVE_TERMS) > 0 ||
    countSupportingTerms(evidence.terms) >= MIN_SUPPORTING_TERM_COUNT[pageKind]
  );
}

export function classifyPage(evidence: PageEvidence): PageClass {
  const { terms, confidence } = evidence;
  if (isPersonalPage(evidence)) return 'personal';
  if (confidence < MIN_CONFIDENCE) return 'unrecognized';
  if (countMatches(terms, PLACEHOLDER_TERMS) > 0) return 'unrecognized';
  if (isBusinessPage(evidence)) return 'ordinary';
  if (confidence < MIN_LEGIBLE_CONFIDENCE || countSupportingTerms(terms) > 0) return 'unrecognized';
  if (isProse(evidence)) return 'ordinary';
  return isContinuationPage(evidence) ? 'neutral' : 'unrecognized';
}
