import type { DocumentSummary } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { Badge } from '../common';
import { describeItemDate } from '../review/reviewText';

interface DocumentBadge {
  label: string;
  tone: Tone;
}

interface DocumentBadgesProps {
  document: DocumentSummary;
  showsDeadlines?: boolean;
}

function listStatusBadges({ status, holdReason }: DocumentSummary): DocumentBadge[] {
  const badges: DocumentBadge[] = [];
  if (status === 'uploading') badges.push({ label: 'Still uploading', tone: 'info' });
  if (status === 'failed') badges.push({ label: 'Incomplete', tone: 'error' });
  if (holdReason && status !== 'uploading') badges.push({ label: 'Held', tone: 'neutral' });
  return badges;
}

function listDeadlineBadges(document: DocumentSummary, today: string): DocumentBadge[] {
  const { dueDate, expiryDate, paid } = document;
  const badges: DocumentBadge[] = [];
  if (paid) badges.push({ label: 'Paid', tone: 'success' });
  if (dueDate && !paid) badges.push(describeItemDate({ reason: 'due', date: dueDate }, today));
  if (expiryDate) badges.push(describeItemDate({ reason: 'expiry', date: expiryDate }, today));
  return badges;
}

export function DocumentBadges({
  document,
  showsDeadlines = true,
}: DocumentBadgesProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const today = useToday();
  const badges = listStatusBadges(document);
  if (showsDeadlines) badges.push(...listDeadlineBadges(document, today));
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
