import { countMatches, countSupportingTerms, type PageEvidence } from './pageEvidence';
import {
  BUSINESS_TERMS,
  BUSINESS_TITLES,
  CONCLUSIVE_TERMS,
  PLACEHOLDER_TERMS,
  SPECIFIC_BUSINESS_TERMS,
} from './vocabulary';

/**
 * A "neutral" page, such as a blank back, neither holds nor releases its document. A "continuation"
 * page is identified only by its "Page 2 of 3", so it must follow an ordinary page.
 */
export type PageClass = 'personal' | 'ordinary' | 'continuation' | 'neutral' | 'unrecognized';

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
const MAX_NEUTRAL_WORD_COUNT = 8;
const MIN_TABLE_AMOUNT_COUNT = 3;

/** Terms inside sentences do not count: "we acknowledge receipt of your letter" is no receipt. */
function isBusinessPage({ labelTerms, amountCount }: PageEvidence): boolean {
  const titleCount = countMatches(labelTerms, BUSINESS_TITLES);
  const isIdentified = titleCount > 0 || countMatches(labelTerms, SPECIFIC_BUSINESS_TERMS) > 0;
  const termScore = 2 * titleCount + countMatches(labelTerms, BUSINESS_TERMS);
  return isIdentified && termScore + Math.min(amountCount, 1) >= MIN_BUSINESS_SCORE;
}

/** Matches a blank page or a lone footer. */
function isNearlyBlankPage({ wordCount, amountCount, confidence }: PageEvidence): boolean {
  return (
    confidence === FULL_CONFIDENCE &&
    wordCount <= MAX_NEUTRAL_WORD_COUNT &&
    amountCount < MIN_TABLE_AMOUNT_COUNT
  );
}

function isContinuationPage({ printedPageNumber, confidence }: PageEvidence): boolean {
  return (
    printedPageNumber !== null && printedPageNumber > 1 && confidence >= MIN_LEGIBLE_CONFIDENCE
  );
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
  if (countSupportingTerms(terms) > 0) return 'unrecognized';
  if (isNearlyBlankPage(evidence)) return 'neutral';
  return isContinuationPage(evidence) ? 'continuation' : 'unrecognized';
}
