import type { PageLayout } from '@drawerful/contract';
import { useState } from 'react';
import { createPageDraft, hasPageChanges, type PageDraft, type PageSelection } from './pageEdits';

export interface PageEditor {
  draft: PageDraft;
  selection: PageSelection;
  hasChanges: boolean;
  isAllSelected: boolean;
  setDraft(draft: PageDraft): void;
  togglePage(index: number): void;
  selectAllPages(): void;
  clearSelection(): void;
}

export function usePageEditor(layout: PageLayout): PageEditor {
  const [draft, setDraft] = useState(() => createPageDraft(layout));
  const [selection, setSelection] = useState<PageSelection>(new Set());
  const indexes = draft.parts.flat().map((page) => page.index);

  function togglePage(index: number): void {
    const nextSelection = new Set(selection);
    if (selection.has(index)) nextSelection.delete(index);
    else nextSelection.add(index);
    setSelection(nextSelection);
  }

  return {
    draft,
    selection,
    hasChanges: hasPageChanges(layout, draft),
    isAllSelected: selection.size === indexes.length,
    setDraft,
    togglePage,
    selectAllPages: () => setSelection(new Set(indexes)),
    clearSelection: () => setSelection(new Set()),
  };
}
