import type { DocumentSummary, PageMatch } from '@drawerful/contract';
import { memo, type ReactElement } from 'react';
import { formatCalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { Icon, ListRow } from '../common';
import { LockIcon } from '../locks/LockIcon';
import { DocumentBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';
import { PageSnippet } from './PageSnippet';

interface DocumentRowProps {
  document: DocumentSummary;
  isSelected?: boolean;
  /** The name of the document's folder or basket, for lists that span several. */
  location?: string;
  lockedContainer?: 'folder' | 'drawer';
  /** The page that matched a search. */
  match?: PageMatch | null;
  /** Must be referentially stable, or every row renders again when a page is appended. */
  onPress(documentId: string, pageNumber?: number): void;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  isSelected,
  location,
  lockedContainer,
  match,
  onPress,
}: DocumentRowProps): ReactElement {
  return (
    <ListRow
      title={document.name}
      details={[
        location,
        formatCalendarDate(document.paperDate),
        formatCount(document.pageCount, 'page'),
      ]}
      leading={<DocumentThumbnail document={document} />}
      trailing={
        <>
          {document.sensitive && <Icon name="shield-lock" size={18} label="Sensitive" />}
          <LockIcon hasOwnLock={document.lockedTo !== null} lockedContainer={lockedContainer} />
        </>
      }
      selected={isSelected}
      onPress={() => onPress(document.id, match?.pageNumber)}
    >
      {match && <PageSnippet match={match} showsPageNumber={document.pageCount > 1} />}
      <DocumentBadges document={document} />
    </ListRow>
  );
});
