import type { ReviewItem } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RowButtonProps } from '../../hooks/useListKeys';
import { useMemberName } from '../../hooks/useMemberName';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/format';
import { AppText, Badge, Button, Card, Touchable } from '../common';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import { MarkDoneButton } from './MarkDoneButton';
import { describeItemDate, REASONS } from './reviewText';

interface ReviewItemCardProps {
  item: ReviewItem;
  isSelected: boolean;
  buttonProps: RowButtonProps;
  checkDoublePress(): boolean;
  onOpen(): void;
  onPass(): void;
  onSnooze(): void;
  onAddNote(): void;
}

export function ReviewItemCard({
  item,
  isSelected,
  buttonProps,
  checkDoublePress,
  onOpen,
  onPass,
  onSnooze,
  onAddNote,
}: ReviewItemCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const today = useToday();
  const assignerName = useMemberName(item.assignedBy === item.assigneeId ? null : item.assignedBy);
  // The date badge already names the `review` reason.
  const reasonLabel = item.reason !== 'review' && REASONS[item.reason].label;

  return (
    <Card
      role="group"
      aria-label={item.document.name}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Touchable
        {...buttonProps}
        aria-current={isSelected}
        onPress={() => onOpen()}
        style={styles.summary}
      >
        <DocumentThumbnail document={item.document} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.document.name}
          </AppText>
          <View style={styles.details}>
            <Badge {...describeItemDate(item, today)} />
            <AppText variant="caption" color="textSecondary" style={styles.detailText}>
              {joinDetails([reasonLabel, assignerName && `From ${assignerName}`])}
            </AppText>
          </View>
          {item.note !== null && <AppText variant="small">“{item.note}”</AppText>}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <MarkDoneButton item={item} checkDoublePress={checkDoublePress} />
        <Button
          label="Pass to…"
          variant="neutralText"
          compact
          onPress={onPass}
          style={styles.secondaryAction}
        />
        <Button
          label="Snooze"
          variant="neutralText"
          compact
          onPress={onSnooze}
          style={styles.secondaryAction}
        />
        <Button
          label="Note"
          aria-label="Add a note and finish"
          variant="neutralText"
          compact
          onPress={onAddNote}
          style={styles.secondaryAction}
        />
      </View>
    </Card>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: { padding: 0 },
  selected: { borderColor: colors.primary },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.lg,
  },
  text: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  detailText: { maxWidth: '100%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  secondaryAction: { flexGrow: 1, paddingHorizontal: 0 },
}));
