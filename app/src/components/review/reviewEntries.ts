import type { ListResponse, ReviewItem } from '@drawerful/contract';

/** In display order. */
const SECTIONS = [
  { name: 'overdue', heading: 'Overdue' },
  { name: 'review', heading: 'To review' },
  { name: 'due', heading: 'To pay' },
  { name: 'expiry', heading: 'Renewals' },
] as const;

export interface ReviewEntry {
  id: string;
  item: ReviewItem;
  /** Set on the first entry of a section. */
  heading: string | undefined;
}

function getSectionName(item: ReviewItem, today: string): (typeof SECTIONS)[number]['name'] {
  return item.date < today ? 'overdue' : item.reason;
}

/** Groups each page separately, so a later page never inserts items above the scroll position. */
export function buildReviewEntries(
  pages: ListResponse<ReviewItem>[],
  today: string,
): ReviewEntry[] {
  const entries: ReviewEntry[] = [];
  let previousHeading: string | undefined;
  for (const { items } of pages) {
    for (const { name, heading } of SECTIONS) {
      const sectionItems = items.filter((item) => getSectionName(item, today) === name);
      for (const item of sectionItems) {
        entries.push({
          id: item.id,
          item,
          heading: heading === previousHeading ? undefined : heading,
        });
        previousHeading = heading;
      }
    }
  }
  return entries;
}
