import { useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { useShortcut } from './useShortcut';

/** The props through which a row reports its button and its focus. */
export interface RowButtonProps {
  ref(button: View | null): void;
  onFocus(): void;
}

/** Referentially stable. */
export interface RowRegistry {
  getButtonProps(id: string): RowButtonProps;
}

interface ListKeysOptions<Item> {
  items: readonly Item[];
  columnCount?: number;
  /** The id of the document that is open beside the list. */
  openId?: string;
  /** Defaults to the item's `id`. Several items may have the same document. */
  getDocumentId?(item: Item): string;
  onOpen?(item: Item): void;
}

/** Arrow keys move the focus through `items`. While one is open, Up and Down open its neighbor. */
export function useListKeys<Item extends { id: string }>({
  items,
  columnCount = 1,
  openId,
  getDocumentId = ({ id }) => id,
  onOpen,
}: ListKeysOptions<Item>): RowRegistry {
  const buttonsRef = useRef(new Map<string, View>());
  const focusedIdRef = useRef<string>(undefined);
  const hasOpenItem = openId !== undefined;

  function findCurrentItem(): Item | undefined {
    // Virtualization unmounts the focused row once the list is scrolled far from it.
    const isFocused = ({ id }: Item): boolean =>
      id === focusedIdRef.current && buttonsRef.current.has(id);
    if (!hasOpenItem) return items.find(isFocused);
    const openItems = items.filter((item) => getDocumentId(item) === openId);
    return openItems.find(isFocused) ?? openItems[0];
  }

  function moveFocus(offset: number): void {
    const buttons = buttonsRef.current;
    const currentItem = findCurrentItem();
    const target = currentItem
      ? items[items.indexOf(currentItem) + offset]
      : items.find(({ id }) => buttons.has(id));
    if (!target) return;
    buttons.get(target.id)?.focus();
    if (hasOpenItem) onOpen?.(target);
  }

  // Opening a document writes a "view" event, so auto-repeat only moves the focus.
  const verticalOptions = { firesOnRepeat: !hasOpenItem };
  const horizontalOptions = { firesOnRepeat: true, isEnabled: columnCount > 1 && !hasOpenItem };
  const verticalOffset = hasOpenItem ? 1 : columnCount;
  // From a search field, Down moves to the first row. The open document's fields keep the key.
  useShortcut(
    'ArrowDown',
    ({ isInTextField }) => {
      if (isInTextField) focusedIdRef.current = undefined;
      moveFocus(verticalOffset);
    },
    { ...verticalOptions, firesInTextFields: !hasOpenItem },
  );
  useShortcut('ArrowUp', () => moveFocus(-verticalOffset), verticalOptions);
  useShortcut('ArrowRight', () => moveFocus(1), horizontalOptions);
  useShortcut('ArrowLeft', () => moveFocus(-1), horizontalOptions);

  return useMemo(
    () => ({
      getButtonProps: (id) => ({
        ref(button) {
          if (button) buttonsRef.current.set(id, button);
          else buttonsRef.current.delete(id);
        },
        onFocus() {
          focusedIdRef.current = id;
        },
      }),
    }),
    [],
  );
}
