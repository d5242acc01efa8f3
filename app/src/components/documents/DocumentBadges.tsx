import type { DocumentSummary } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCalendarDate } from '../../utils/dates';
import { Badge } from '../common';

interface DocumentBadge {
  label: string;
  tone: Tone;
}

function listBadges({ status, holdReason, dueDate, expiryDate }: DocumentSummary): DocumentBadge[] {
  const badges: DocumentBadge[] = [];
  if (status === 'uploading') badges.push({ label: 'Still uploading', tone: 'info' });
  if (status === 'failed') badges.push({ label: 'Incomplete', tone: 'error' });
  if (holdReason && status !== 'uploading') badges.push({ label: 'Held', tone: 'neutral' });
  if (dueDate) badges.push({ label: `Due ${formatCalendarDate(dueDate)}`, tone: 'warning' });
  if (expiryDate) badges.push({ label: `Expires ${formatCalendarDate(expiryDate)}`, tone: 'teal' });
  return badges;
}

export function DocumentBadges({ document }: { document: DocumentSummary }): ReactElement | null {
  const styles = useStyles(createStyles);
  const badges = listBadges(document);
  if (badges.length === 0) return null;

  return (
    <View style={styles.row}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
}));
