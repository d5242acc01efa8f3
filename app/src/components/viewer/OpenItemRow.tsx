import type { ReviewItem } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useMemberName } from '../../hooks/useMemberName';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { Badge, IconTile, RowText } from '../common';
import { MarkDoneButton } from '../review/MarkDoneButton';
import { describeItemDate, REASONS } from '../review/reviewText';

export function OpenItemRow({ item }: { item: ReviewItem }): ReactElement {
  const styles = useStyles(createStyles);
  const today = useToday();
  const isOwnItem = useMember().id === item.assigneeId;
  const assigneeName = useMemberName(item.assigneeId);
  const { label, icon, tone } = REASONS[item.reason];
  const title = [label, isOwnItem ? 'You' : assigneeName].filter(Boolean).join(' · ');

  return (
    <View role="listitem" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <RowText title={title} subtitle={item.note ? `“${item.note}”` : undefined}>
        <View style={styles.footer}>
          <Badge {...describeItemDate(item, today)} />
          {isOwnItem && <MarkDoneButton item={item} />}
        </View>
      </RowText>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.ms, paddingVertical: spacing.sm },
  footer: { alignItems: 'flex-start', gap: spacing.sm },
}));
