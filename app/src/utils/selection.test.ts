import { expect, it } from 'vitest';
import { toggleSelection } from './selection';

const ORDERED_IDS = ['a', 'b', 'c', 'd'];

function toggleRange(selectedIds: string[], anchorId: string | null, id: string) {
  const state = { selectedIds: new Set(selectedIds), anchorId };
  return [...toggleSelection(state, ORDERED_IDS, id, true).selectedIds].sort();
}

it('selects a range below the anchor', () => {
  expect(toggleRange(['b'], 'b', 'd')).toEqual(['b', 'c', 'd']);
});

it('selects a range above the anchor', () => {
  expect(toggleRange(['c'], 'c', 'a')).toEqual(['a', 'b', 'c']);
});

it('deselects a range that ends at a selected id', () => {
  expect(toggleRange(ORDERED_IDS, 'd', 'b')).toEqual(['a']);
});

it('selects one id when the anchor is no longer listed', () => {
  expect(toggleRange([], 'removed', 'c')).toEqual(['c']);
});
