export interface SelectionState {
  selectedIds: ReadonlySet<string>;
  /** The most recently toggled id, at which a range starts. */
  anchorId: string | null;
}

export const EMPTY_SELECTION: SelectionState = { selectedIds: new Set(), anchorId: null };

/** Returns `orderedIds` from `anchorId` to `id`, or only `id` if the anchor is not among them. */
function getRange(orderedIds: string[], anchorId: string | null, id: string): string[] {
  const anchorIndex = anchorId === null ? -1 : orderedIds.indexOf(anchorId);
  if (anchorIndex === -1) return [id];
  const index = orderedIds.indexOf(id);
  return orderedIds.slice(Math.min(anchorIndex, index), Math.max(anchorIndex, index) + 1);
}

/** Toggles `id`. With `extendsRange`, every id between it and the anchor takes its new state. */
export function toggleSelection(
  state: SelectionState,
  orderedIds: string[],
  id: string,
  extendsRange: boolean,
): SelectionState {
  const wasSelected = state.selectedIds.has(id);
  const selectedIds = new Set(state.selectedIds);
  for (const changedId of extendsRange ? getRange(orderedIds, state.anchorId, id) : [id]) {
    if (wasSelected) selectedIds.delete(changedId);
    else selectedIds.add(changedId);
  }
  return { selectedIds, anchorId: id };
}
