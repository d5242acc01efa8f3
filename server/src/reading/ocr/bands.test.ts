import { expect, test } from 'vitest';
import { splitIntoBands } from './bands';

const PAGE_HEIGHT = 1000;
const WHOLE_PAGE = [{ top: 0, height: PAGE_HEIGHT }];

/** Returns a line of 60 glyphs, 20 pixels high, at each of `tops`. */
function createLines(tops) {
  return tops.flatMap((top) =>
    Array.from({ length: 60 }, (_, index) => ({ left: 12 * index, top, width: 10, height: 20 })),
  );
}

test('a page is split between lines, at half of its glyphs', () => {
  const glyphs = createLines([100, 130, 160, 190, 220, 900]);

  expect(splitIntoBands(PAGE_HEIGHT, glyphs)).toEqual([
    { top: 0, height: 185 },
    { top: 185, height: 815 },
  ]);
});

test('columns whose lines leave no clear row are not split', () => {
  const leftColumn = createLines([100, 130, 160, 190]);
  const rightColumn = createLines([115, 145, 175, 205]);

  expect(splitIntoBands(PAGE_HEIGHT, [...leftColumn, ...rightColumn])).toEqual(WHOLE_PAGE);
});

test('a page with little text is not split', () => {
  expect(splitIntoBands(PAGE_HEIGHT, createLines([100, 900]))).toEqual(WHOLE_PAGE);
});
