import type { DocumentSummary } from '@drawerful/contract';
import { memo, type ReactElement } from 'react';
import { formatCalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { Icon, ListRow } from '../common';
import { LockIcon } from '../locks/LockIcon';
import { DocumentBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';

interface DocumentRowProps {
  document: DocumentSummary;
  isSelected?: boolean;
  /** The name of the document's folder or basket, for lists that span several. */
  location?: string;
  lockedContainer?: 'folder' | 'drawer';
  /** Must be referentially stable, or every row renders again when a page is appended. */
  onPress(documentId: string): void;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  isSelected,
  location,
  lockedContainer,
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
      onPress={() => onPress(document.id)}
    >
      <DocumentBadges document={document} />
    </ListRow>
  );
});
