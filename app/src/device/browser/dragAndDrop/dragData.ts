import type { DocumentSummary } from '@drawerful/contract';

const DOCUMENTS_TYPE = 'application/x-drawerful-documents';
const LIST_ITEM_TYPE = 'application/x-drawerful-list-item';

/** Kept out of the `DataTransfer`, which any other site could read after a drop. */
let draggedDocuments: DocumentSummary[] | null = null;
/** Kept out of the `DataTransfer`, whose data is unreadable until the drop. */
let draggedItemIndex: number | null = null;

function startDrag(dataTransfer: DataTransfer, type: string, data: string): void {
  // A drag that starts on a thumbnail would otherwise carry that image.
  dataTransfer.items.clear();
  dataTransfer.setData(type, data);
  dataTransfer.effectAllowed = 'move';
}

export function startDocumentDrag(dataTransfer: DataTransfer, documents: DocumentSummary[]): void {
  startDrag(dataTransfer, DOCUMENTS_TYPE, String(documents.length));
  draggedDocuments = documents;
}

export function endDocumentDrag(): void {
  draggedDocuments = null;
}

/** Returns null unless the drag started at a `DragSource` of this tab. */
export function getDraggedDocuments(dataTransfer: DataTransfer): DocumentSummary[] | null {
  return dataTransfer.types.includes(DOCUMENTS_TYPE) ? draggedDocuments : null;
}

export function startItemDrag(dataTransfer: DataTransfer, index: number): void {
  startDrag(dataTransfer, LIST_ITEM_TYPE, String(index));
  draggedItemIndex = index;
}

export function endItemDrag(): void {
  draggedItemIndex = null;
}

/** Returns null unless the drag started at a `ReorderableItem` of this tab. */
export function getDraggedItemIndex(dataTransfer: DataTransfer): number | null {
  return dataTransfer.types.includes(LIST_ITEM_TYPE) ? draggedItemIndex : null;
}

export function hasFiles(dataTransfer: DataTransfer | null): boolean {
  const types = dataTransfer?.types ?? [];
  return (
    types.includes('Files') && !types.includes(DOCUMENTS_TYPE) && !types.includes(LIST_ITEM_TYPE)
  );
}
