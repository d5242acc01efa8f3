import type { ReviewItem } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMemberName } from '../../hooks/useMemberName';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/format';
import { AppText, Badge, Button, Card, IconButton, Touchable } from '../common';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import { MarkDoneButton } from './MarkDoneButton';
import { describeItemDate, REASONS } from './reviewText';

interface ReviewItemCardProps {
  item: ReviewItem;
  isSelected: boolean;
  checkDoublePress(): boolean;
  onOpen(): void;
  onPass(): void;
  onSnooze(): void;
  onAddNote(): void;
}

export function ReviewItemCard({
  item,
  isSelected,
  checkDoublePress,
  onOpen,
  onPass,
  onSnooze,
  onAddNote,
}: ReviewItemCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const today = useToday();
  const assignerName = useMemberName(item.assignedBy === item.assigneeId ? null : item.assignedBy);

  return (
    <Card
      role="group"
      aria-label={item.document.name}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Touchable aria-current={isSelected} onPress={() => onOpen()} style={styles.summary}>
        <DocumentThumbnail document={item.document} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.document.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([REASONS[item.reason].label, assignerName && `From ${assignerName}`])}
          </AppText>
          <Badge {...describeItemDate(item, today)} />
          {item.note !== null && (
            <AppText variant="small" style={styles.note}>
              “{item.note}”
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <MarkDoneButton item={item} checkDoublePress={checkDoublePress} />
        <Button label="Pass to…" variant="text" compact onPress={onPass} />
        <Button label="Snooze" variant="text" compact onPress={onSnooze} />
        <IconButton
          icon="comment-check-outline"
          label="Add a note and finish"
          color="primary"
          onPress={onAddNote}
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
  text: { flex: 1, gap: spacing.xxs },
  note: { marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
