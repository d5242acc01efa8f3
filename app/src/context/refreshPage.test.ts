import { expect, it, vi } from 'vitest';
import { refreshPage } from './refreshPage';

const PAGE_SIZE = 3;
const INITIAL_POSITIONS = [10, 20, 30, 40, 50, 60, 70, 80, 90];

function createItem(position: number) {
  return { id: `item-${position}`, updatedAt: 'initial', position };
}

type Item = ReturnType<typeof createItem>;

/** Returns the page loader of a keyset list of `items`. */
function createPageLoader(items: Item[]) {
  return vi.fn(async (cursor: string | undefined) => {
    const remainingItems = items.filter(({ position }) => position > Number(cursor ?? 0));
    const pageItems = remainingItems.slice(0, PAGE_SIZE);
    const hasMore = remainingItems.length > PAGE_SIZE;
    return { items: pageItems, nextCursor: hasMore ? String(pageItems.at(-1)?.position) : null };
  });
}

/** Loads the three initial pages, then refreshes one against `currentItems`. */
async function refreshList(currentItems: Item[], pageIndex = 0) {
  const pageParams = [undefined, '30', '60'];
  const fetchInitialPage = createPageLoader(INITIAL_POSITIONS.map(createItem));
  const pages = await Promise.all(pageParams.map((cursor) => fetchInitialPage(cursor)));
  const fetchPage = createPageLoader(currentItems);
  const data = await refreshPage({ pages, pageParams }, pageIndex, fetchPage);
  const positions = data.pages.flatMap(({ items }) => items.map(({ position }) => position));
  return { data, positions, requestCount: fetchPage.mock.calls.length };
}

it('sends one request for an unchanged page', async () => {
  const { requestCount } = await refreshList(INITIAL_POSITIONS.map(createItem));
  expect(requestCount).toBe(1);
});

it('adds a new item without losing the one that it displaces', async () => {
  const expected = [5, ...INITIAL_POSITIONS];
  expect((await refreshList(expected.map(createItem))).positions).toEqual(expected);
});

it('removes a deleted item from a later page', async () => {
  const expected = INITIAL_POSITIONS.filter((position) => position !== 50);
  expect((await refreshList(expected.map(createItem), 1)).positions).toEqual(expected);
});

it('lists an item once after an edit moves it to the first page', async () => {
  const otherPositions = INITIAL_POSITIONS.filter((position) => position !== 80);
  const editedItem = { id: 'item-80', updatedAt: 'edited', position: 5 };
  const { positions } = await refreshList([editedItem, ...otherPositions.map(createItem)]);
  expect(positions).toEqual([5, ...otherPositions]);
});

it('drops the later pages if two requests do not reach them', async () => {
  const newItems = [1, 2, 3, 4, 5, 6].map(createItem);
  const { data } = await refreshList([...newItems, ...INITIAL_POSITIONS.map(createItem)]);
  expect(data.pages).toEqual([{ items: newItems, nextCursor: '6' }]);
});
