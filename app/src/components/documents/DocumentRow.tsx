import type { DocumentSummary, PageMatch } from '@drawerful/contract';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ListRow } from '../common';
import { AccessIcons } from './AccessIcons';
import { describeDocument } from './describeDocument';
import { DocumentBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';
import type { ItemViewProps } from './itemProps';
import { PageSnippet } from './PageSnippet';

interface DocumentRowProps extends Partial<ItemViewProps> {
  document: DocumentSummary;
  /** The name of the document's folder or basket, for lists that span several. */
  location?: string;
  /** The page that matched a search. */
  match?: PageMatch | null;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function DocumentRow({
  document,
  isOpen,
  isChecked,
  location,
  lockedContainer,
  match,
  checkbox,
  buttonProps,
  style,
  onPress,
}: DocumentRowProps): ReactElement {
  return (
    <ListRow
      title={document.name}
      details={[location, describeDocument(document)]}
      leadingAction={checkbox}
      leading={<DocumentThumbnail document={document} />}
      trailing={<AccessIcons document={document} lockedContainer={lockedContainer} />}
      selected={isOpen}
      highlighted={isChecked}
      buttonProps={buttonProps}
      style={style}
      onPress={onPress}
    >
      {match && <PageSnippet match={match} showsPageNumber={document.pageCount > 1} />}
      <DocumentBadges document={document} />
    </ListRow>
  );
}
