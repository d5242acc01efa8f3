import { useState } from 'react';

interface ItemMenu<Item> {
  /** The item that the menu was last opened for. It outlasts `close`, for follow-up sheets. */
  item: Item | null;
  isOpen: boolean;
  open(item: Item): void;
  close(): void;
}

/** The state of one menu that is shared by all items of a list. */
export function useItemMenu<Item>(): ItemMenu<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    item,
    isOpen,
    open(nextItem) {
      setItem(nextItem);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
