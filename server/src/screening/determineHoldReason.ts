import { setImmediate } from 'node:timers/promises';
import type { HoldReason } from '@drawerful/contract';
import { classifyPage, type PageClass } from './classifyPage';
import { collectPageEvidence, countSupportingTerms, type ScreenedPage } from './pageEvidence';
import { isPersonalName } from './personalName';

/** The supporting terms of one topic, across all pages, that make a document personal. */
const MIN_DOCUMENT_SUPPORTING_TERM_COUNT = 5;

/** Returns why a fully read document must stay held, or null if the team may see it. */
export async function determineHoldReason(
  names: string[],
  pages: ScreenedPage[],
): Promise<Exclude<HoldReason, 'unread'> | null> {
  if (names.some(isPersonalName)) return 'personal';

  const pageClasses = new Set<PageClass>();
  const documentTerms = new Set<string>();
  for (const page of pages) {
    const evidence = collectPageEvidence(page);
    const pageClass = classifyPage(evidence);
    if (pageClass === 'personal') return 'personal';
    const lacksFirstPage = pageClass === 'continuation' && !pageClasses.has('ordinary');
    pageClasses.add(lacksFirstPage ? 'unrecognized' : pageClass);
    for (const term of evidence.terms) documentTerms.add(term);
    // Yields the event loop, so that a long document does not delay requests.
    await setImmediate();
  }

  if (countSupportingTerms(documentTerms) >= MIN_DOCUMENT_SUPPORTING_TERM_COUNT) return 'personal';
  return pageClasses.has('ordinary') && !pageClasses.has('unrecognized') ? null : 'unrecognized';
}
