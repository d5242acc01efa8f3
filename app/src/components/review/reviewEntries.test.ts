import type { ReviewItem, ReviewReason } from '@drawerful/contract';
import { expect, test } from 'vitest';
import { buildReviewEntries } from './reviewEntries';

const TODAY = '2027-03-05';

function createItem(reason: ReviewReason, date: string) {
  return { id: `${reason} ${date}`, reason, date } as ReviewItem;
}

function listLines(...pages: ReviewItem[][]) {
  const responses = pages.map((items) => ({ items, nextCursor: null }));
  return buildReviewEntries(responses, TODAY).flatMap(({ heading, id }) =>
    heading ? [heading, id] : [id],
  );
}

test('overdue items of every reason precede the other sections', () => {
  const items = [
    createItem('expiry', '2027-03-01'),
    createItem('due', '2027-03-04'),
    createItem('review', TODAY),
  ];

  expect(listLines(items)).toEqual([
    'Overdue',
    'expiry 2027-03-01',
    'due 2027-03-04',
    'To review',
    'review 2027-03-05',
  ]);
});

test('a bill that is due today is not overdue', () => {
  expect(listLines([createItem('due', TODAY)])).toEqual(['To pay', 'due 2027-03-05']);
});

test('a later page is appended after the entries of the first', () => {
  const lines = listLines([createItem('expiry', '2027-03-06')], [createItem('due', '2027-03-07')]);

  expect(lines).toEqual(['Renewals', 'expiry 2027-03-06', 'To pay', 'due 2027-03-07']);
});
