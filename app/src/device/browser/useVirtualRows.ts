import {
  measureElement,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
  type VirtualItem,
  type VirtualizerOptions,
} from '@tanstack/react-virtual';
import { useCallback, useDeferredValue, type RefCallback, type RefObject } from 'react';

const ESTIMATED_ROW_HEIGHT = 84;
/** Fills a phone's screen. */
const INITIAL_ROW_COUNT = 8;
/** The number of rows rendered beyond each edge of the viewport. */
const OVERSCAN_ROW_COUNT = 8;

/** A covered screen measures zero. These options keep its rows and offset for the return to it. */
const HIDDEN_LIST_OPTIONS = {
  observeElementRect: (virtualizer, onChange) =>
    observeElementRect(virtualizer, (rect) => {
      if (rect.height > 0) onChange(rect);
    }),
  observeElementOffset: (virtualizer, onChange) =>
    observeElementOffset(virtualizer, (offset, isScrolling) => {
      const isHidden = virtualizer.scrollElement?.clientHeight === 0;
      onChange(isHidden ? (virtualizer.scrollOffset ?? 0) : offset, isScrolling);
    }),
  measureElement(element, entry, virtualizer) {
    const height = measureElement(element, entry, virtualizer);
    if (height > 0) return height;
    const index = Number(element.dataset.index);
    const row = virtualizer.getVirtualItems().find((item) => item.index === index);
    return row?.size ?? ESTIMATED_ROW_HEIGHT;
  },
} satisfies Partial<VirtualizerOptions<HTMLElement, HTMLElement>>;

interface VirtualRows {
  rows: VirtualItem[];
  /** The heights that stand in for the rows that are not rendered. */
  heightBefore: number;
  heightAfter: number;
  /** The `ref` of each row's element, which must also have `data-index`. */
  measureRow: RefCallback<HTMLElement> | null;
}

/** Selects the `items` to render. The first starts `firstRowOffset` pixels into the scroller. */
export function useVirtualRows(
  scrollerRef: RefObject<HTMLElement | null>,
  items: readonly { id: string }[],
  firstRowOffset: number,
): VirtualRows {
  // Measuring forces a layout and another render, so it starts after the first frame.
  const isMeasuring = useDeferredValue(true, false);
  const virtualizer = useVirtualizer<HTMLElement, HTMLElement>({
    ...HIDDEN_LIST_OPTIONS,
    count: items.length,
    getItemKey: useCallback((index: number) => items[index]?.id ?? index, [items]),
    getScrollElement: () => (isMeasuring ? scrollerRef.current : null),
    initialRect: { width: 0, height: INITIAL_ROW_COUNT * ESTIMATED_ROW_HEIGHT },
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    overscan: isMeasuring ? OVERSCAN_ROW_COUNT : 0,
    scrollMargin: firstRowOffset,
    useFlushSync: false,
  });
  // The rows are in normal flow, so the browser's scroll anchoring already makes this adjustment.
  virtualizer.shouldAdjustScrollPositionOnItemSizeChange = () => false;

  const rows = virtualizer.getVirtualItems();
  const startOffset = (rows[0]?.start ?? firstRowOffset) - firstRowOffset;
  const endOffset = (rows.at(-1)?.end ?? firstRowOffset) - firstRowOffset;
  return {
    rows,
    heightBefore: startOffset,
    heightAfter: virtualizer.getTotalSize() - endOffset,
    measureRow: isMeasuring ? virtualizer.measureElement : null,
  };
}
