import type { AuditEvent } from '@drawerful/contract';
import { formatCount } from '../../utils/format';
import type { EventDescribers } from './eventDescription';

function describePageCount(verb: string, indexes: unknown): string[] {
  if (!Array.isArray(indexes) || indexes.length === 0) return [];
  return [`${verb} ${formatCount(indexes.length, 'page')}`];
}

function describePageChanges({ after }: AuditEvent): string[] {
  return [
    ...describePageCount('Rotated', after?.rotatedIndexes),
    ...describePageCount('Removed', after?.removedIndexes),
    ...describePageCount('Brought back', after?.restoredIndexes),
    ...(after?.isReordered ? ['Changed the order'] : []),
  ];
}

export const PAGE_TOOL_DESCRIBERS = {
  edit_pages: (event, document) => ({
    icon: 'rotate-right',
    tone: 'primary',
    phrase: document ? `edited the pages of ${document}` : 'edited the pages',
    details: describePageChanges(event),
  }),
  split: ({ after }, document = 'it') => ({
    icon: 'call-split',
    tone: 'primary',
    phrase: `split ${document} into ${formatCount(Number(after?.partCount), 'paper')}`,
    details: [`This one kept ${formatCount(Number(after?.pageCount), 'page')}`],
  }),
  create_from_split: (_event, document = 'this paper') => ({
    icon: 'call-split',
    tone: 'success',
    phrase: `split ${document} off from another paper`,
  }),
  merge: ({ after }, document = 'it') => ({
    icon: 'call-merge',
    tone: 'primary',
    phrase: `merged ${formatCount(Number(after?.sourceCount), 'other paper')} into ${document}`,
  }),
  merge_into: (_event, document = 'it') => ({
    icon: 'call-merge',
    tone: 'neutral',
    phrase: `merged ${document} into another paper`,
  }),
} satisfies Partial<EventDescribers>;
