export interface DocumentSelectionProps {
  selectedDocumentId?: string;
  onOpenDocument(documentId: string): void;
}
