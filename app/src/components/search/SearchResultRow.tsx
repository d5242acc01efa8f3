import type { Cabinet, DocumentSummary, PageMatch } from '@drawerful/contract';
import { memo, type ReactElement } from 'react';
import type { RowRegistry } from '../../hooks/useListKeys';
import { DocumentRow } from '../documents/DocumentRow';
import { findLockedContainer } from '../locks/lockableItem';
import { getLocationName } from './locationNames';

interface SearchResultRowProps {
  document: DocumentSummary & { match: PageMatch | null };
  cabinet: Cabinet | undefined;
  isOpen: boolean;
  rowRegistry: RowRegistry;
  /** Must be referentially stable, or every row renders again when a page is appended. */
  onOpen(documentId: string, pageNumber?: number): void;
}

export const SearchResultRow = memo(function SearchResultRow({
  document,
  cabinet,
  isOpen,
  rowRegistry,
  onOpen,
}: SearchResultRowProps): ReactElement {
  const { id, folderId, match } = document;
  return (
    <DocumentRow
      document={document}
      match={match}
      location={getLocationName(cabinet, folderId)}
      lockedContainer={findLockedContainer(cabinet, folderId)}
      isOpen={isOpen}
      buttonProps={rowRegistry.getButtonProps(id)}
      onPress={() => onOpen(id, match?.pageNumber)}
    />
  );
});
