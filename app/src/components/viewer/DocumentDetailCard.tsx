import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { useCabinet } from '../../hooks/useCabinet';
import { useDeadlineAssigneeId } from '../../hooks/useDocumentReviewItems';
import { useMemberName } from '../../hooks/useMemberName';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCalendarDate } from '../../utils/dates';
import { AppText, Card, DetailRow } from '../common';
import { AccessBadges } from './AccessBadges';
import { DATE_FIELDS } from './dateFields';
import { DatesSheet } from './DatesSheet';
import { FoundDates } from './FoundDates';
import { PaidStatusRow } from './PaidStatusRow';

/** The header truncates longer names on a phone, so the card repeats them in full. */
const MAX_HEADER_NAME_LENGTH = 24;

export function DocumentDetailCard({ document }: { document: DocumentDetail }): ReactElement {
  const styles = useStyles(createStyles);
  const { data: cabinet } = useCabinet();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const assigneeName = useMemberName(useDeadlineAssigneeId(document));
  const hasDeadline = (document.dueDate !== null && !document.paid) || document.expiryDate !== null;
  const folder = cabinet?.folders.find(({ id }) => id === document.folderId);
  const drawer = cabinet?.drawers.find(({ id }) => id === folder?.drawerId);

  return (
    <Card style={styles.card}>
      {document.folderId !== null && document.name.length > MAX_HEADER_NAME_LENGTH && (
        <AppText variant="bodyStrong" selectable style={styles.name}>
          {document.name}
        </AppText>
      )}
      <AccessBadges document={document} style={styles.badges} />
      {document.paid && <PaidStatusRow document={document} />}
      {folder && drawer && <DetailRow label="Folder" value={`${drawer.name} › ${folder.name}`} />}
      {DATE_FIELDS.map(({ name, label }) => {
        const date = document[name];
        return (
          <DetailRow
            key={name}
            label={label}
            value={date ? formatCalendarDate(date) : 'None'}
            onPress={() => setIsEditingDates(true)}
          />
        );
      })}
      {hasDeadline && (
        <DetailRow
          label="Remind whom?"
          value={assigneeName ?? ''}
          onPress={() => setIsEditingDates(true)}
        />
      )}
      {document.folderId !== null && <FoundDates document={document} />}
      <DatesSheet
        document={document}
        isVisible={isEditingDates}
        onClose={() => setIsEditingDates(false)}
      />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.sm },
  name: { paddingTop: spacing.sm },
  badges: { paddingTop: spacing.sm },
}));
