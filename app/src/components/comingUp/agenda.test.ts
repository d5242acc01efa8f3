import { expect, test } from 'vitest';
import { buildAgenda, buildAgendaPage, getCursorInRange } from './agenda';

const TODAY = '2027-01-08';
const document = { id: 'bill', paid: false };

function buildList<Item>(rows: object[], nextCursor: string | null = null) {
  return { items: rows.map((fields) => ({ document, ...fields }) as Item), nextCursor };
}

function listEntries(deadlines: object[], items: object[], deadlineCursor?: string) {
  const page = buildAgendaPage(buildList(deadlines, deadlineCursor), buildList(items), TODAY);
  return buildAgenda([page], { from: '2027-01-01' }).map(({ kind, date }) => `${kind} ${date}`);
}

test('merges deadlines and reviews in date order', () => {
  const review = { reason: 'review', date: '2027-01-12', remindOn: '2027-01-12' };

  expect(listEntries([{ reason: 'due', date: '2027-01-20' }], [review])).toEqual([
    'review 2027-01-12',
    'due 2027-01-20',
  ]);
});

test('lists a deadline and its item once', () => {
  const deadline = { reason: 'due', date: '2027-01-20' };

  expect(listEntries([deadline], [{ ...deadline, remindOn: '2027-01-17' }])).toEqual([
    'due 2027-01-20',
  ]);
});

test('lists an item snoozed past its date on the day that it returns', () => {
  const item = { reason: 'due', date: '2026-12-20', remindOn: '2027-01-15' };

  expect(listEntries([], [item])).toEqual(['snoozed 2027-01-15']);
});

test.each([
  ['overdue', { reason: 'due' }],
  ['paid', { reason: 'due', document: { ...document, paid: true } }],
  ['expired', { reason: 'expiry' }],
])('marks a past deadline as %s', (expectedKind, fields) => {
  expect(listEntries([{ date: '2027-01-07', ...fields }], [])).toEqual([
    `${expectedKind} 2027-01-07`,
  ]);
});

test('omits a review that is later than the loaded deadlines', () => {
  const review = { reason: 'review', date: '2027-03-01', remindOn: '2027-03-01' };

  expect(listEntries([{ reason: 'due', date: '2027-01-20' }], [review], 'cursor')).toEqual([
    'due 2027-01-20',
  ]);
});

test('stops paging a list that has passed the end of the range', () => {
  const list = { items: [{ date: '2027-02-01' }], nextCursor: 'cursor' };

  expect(getCursorInRange(list, { from: '2027-01-01', to: '2027-01-31' })).toBeNull();
});
