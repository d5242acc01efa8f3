import type { DocumentSummary } from '@drawerful/contract';

const DOCUMENTS_TYPE = 'application/x-drawerful-documents';

/** Kept out of the `DataTransfer`, which any other site could read after a drop. */
let draggedDocuments: DocumentSummary[] | null = null;

export function startDocumentDrag(dataTransfer: DataTransfer, documents: DocumentSummary[]): void {
  // A drag that starts on a thumbnail would otherwise carry that image.
  dataTransfer.items.clear();
  dataTransfer.setData(DOCUMENTS_TYPE, String(documents.length));
  dataTransfer.effectAllowed = 'move';
  draggedDocuments = documents;
}

export function endDocumentDrag(): void {
  draggedDocuments = null;
}

/** Returns null unless the drag started at a `DragSource` of this tab. */
export function getDraggedDocuments(dataTransfer: DataTransfer): DocumentSummary[] | null {
  return dataTransfer.types.includes(DOCUMENTS_TYPE) ? draggedDocuments : null;
}

export function hasFiles(dataTransfer: DataTransfer | null): boolean {
  const types = dataTransfer?.types ?? [];
  return types.includes('Files') && !types.includes(DOCUMENTS_TYPE);
}
