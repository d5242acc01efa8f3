import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import type { RowButtonProps } from '../../hooks/useListKeys';
import { formatDayHeading } from '../../utils/dates';
import { AppText, Badge, ListHeading, ListRow } from '../common';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import type { AgendaEntry } from './agenda';
import { AGENDA_KINDS } from './agendaKinds';
import type { DocumentSelectionProps } from './viewProps';

interface AgendaRowProps extends DocumentSelectionProps {
  entry: AgendaEntry;
  /** The row has a day heading unless this entry has the same date. */
  previousEntry: AgendaEntry | undefined;
  buttonProps: RowButtonProps;
}

export function AgendaRow({
  entry,
  previousEntry,
  buttonProps,
  selectedDocumentId,
  onOpenDocument,
}: AgendaRowProps): ReactElement {
  const { timeZone } = useMember();
  const { date, document, kind, note } = entry;

  return (
    <View>
      {date !== previousEntry?.date && <ListHeading title={formatDayHeading(date, timeZone)} />}
      <ListRow
        title={document.name}
        leading={<DocumentThumbnail document={document} />}
        selected={document.id === selectedDocumentId}
        buttonProps={buttonProps}
        onPress={() => onOpenDocument(document.id)}
      >
        <Badge {...AGENDA_KINDS[kind]} />
        {note !== null && (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            “{note}”
          </AppText>
        )}
      </ListRow>
    </View>
  );
}
