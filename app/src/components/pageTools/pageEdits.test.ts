import { expect, test } from 'vitest';
import {
  joinWithPreviousPart,
  movePagesEarlier,
  movePagesLater,
  movePagesToPosition,
  type PageDraft,
  removePages,
  restorePage,
  splitAtPages,
} from './pageEdits';

function buildDraft(...parts: number[][]): PageDraft {
  return {
    parts: parts.map((part) => part.map((index) => ({ index, rotation: 0, width: 3, height: 4 }))),
    removedPages: [],
  };
}

function formatParts({ parts }: PageDraft) {
  return parts.map((part) => part.map((page) => page.index).join(' ')).join(' | ');
}

test('adjacent selected pages move together', () => {
  expect(formatParts(movePagesEarlier(buildDraft([0, 1, 2, 3]), new Set([2, 3])))).toBe('0 2 3 1');
});

test('selected pages at the end keep their order when moved later', () => {
  expect(formatParts(movePagesLater(buildDraft([0, 1, 2]), new Set([1, 2])))).toBe('0 1 2');
});

test('a page crosses into the next part without displacing another', () => {
  expect(formatParts(movePagesLater(buildDraft([0, 1], [2]), new Set([1])))).toBe('0 | 1 2');
});

test('each selected page starts a part', () => {
  expect(formatParts(splitAtPages(buildDraft([0, 1, 2, 3]), new Set([0, 1, 3])))).toBe(
    '0 | 1 2 | 3',
  );
});

test('joining affects only the previous part', () => {
  expect(formatParts(joinWithPreviousPart(buildDraft([0], [1], [2]), 2))).toBe('0 | 1 2');
});

test("removing a part's only page removes the part", () => {
  expect(formatParts(removePages(buildDraft([0], [1], [2]), new Set([1])))).toBe('0 | 2');
});

test.each([0, 1, 2])('restored page %i returns to its upload position', (index) => {
  const draft = removePages(buildDraft([0, 1, 2]), new Set([index]));

  expect(formatParts(restorePage(draft, draft.removedPages[0]))).toBe('0 1 2');
});

test.each([
  { name: 'a later page goes after it', selected: [], source: 0, target: 2, expected: '1 2 0 | 3' },
  {
    name: 'an earlier page goes before it',
    selected: [],
    source: 2,
    target: 0,
    expected: '2 0 1 | 3',
  },
  {
    name: 'another part leaves no empty part',
    selected: [],
    source: 3,
    target: 1,
    expected: '0 3 1 2',
  },
  {
    name: 'an unselected page moves its whole selection',
    selected: [0, 2],
    source: 0,
    target: 3,
    expected: '1 | 3 0 2',
  },
  {
    name: 'its own selection changes nothing',
    selected: [0, 2],
    source: 0,
    target: 2,
    expected: '0 1 2 | 3',
  },
])('a page dropped on $name', ({ selected, source, target, expected }) => {
  const draft = movePagesToPosition(buildDraft([0, 1, 2], [3]), new Set(selected), source, target);

  expect(formatParts(draft)).toBe(expected);
});
