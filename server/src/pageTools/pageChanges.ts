import { isDeepStrictEqual } from 'node:util';
import type { PagePlacement } from '@drawerful/contract';

/** The `after` fields of an "edit_pages" event. */
interface PageChanges {
  rotatedIndexes: number[];
  removedIndexes: number[];
  restoredIndexes: number[];
  isReordered: boolean;
}

export function listIndexes(pages: PagePlacement[]): number[] {
  return pages.map((page) => page.index);
}

function mapRotationsByIndex(pages: PagePlacement[]): Map<number, number> {
  return new Map(pages.map((page) => [page.index, page.rotation]));
}

/** Returns the differences between two page sequences, or null if there are none. */
export function comparePages(before: PagePlacement[], after: PagePlacement[]): PageChanges | null {
  const rotationsBefore = mapRotationsByIndex(before);
  const rotationsAfter = mapRotationsByIndex(after);
  if (isDeepStrictEqual([...rotationsBefore], [...rotationsAfter])) return null;

  const commonBefore = listIndexes(before).filter((index) => rotationsAfter.has(index));
  const commonAfter = listIndexes(after).filter((index) => rotationsBefore.has(index));
  return {
    rotatedIndexes: commonAfter.filter(
      (index) => rotationsBefore.get(index) !== rotationsAfter.get(index),
    ),
    removedIndexes: listIndexes(before).filter((index) => !rotationsAfter.has(index)),
    restoredIndexes: listIndexes(after).filter((index) => !rotationsBefore.has(index)),
    isReordered: !isDeepStrictEqual(commonBefore, commonAfter),
  };
}
