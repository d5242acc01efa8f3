import type { MemberVisibility } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useItemAccess } from '../../hooks/useItemAccess';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { AppText, ErrorState, Icon, OptionsSkeleton, Sheet } from '../common';
import { MemberRow } from '../team/MemberRow';
import { describeConditions } from './describeConditions';
import type { LockableItem } from './lockableItem';

const GROUPS = [
  { canSee: true, title: 'Can see it', icon: 'eye', color: 'success' },
  { canSee: false, title: "Can't see it", icon: 'eye-off', color: 'textSecondary' },
] as const;

interface VisibilitySheetProps {
  item: LockableItem;
  isVisible: boolean;
  onClose(): void;
}

function canSeeItem(member: MemberVisibility): boolean {
  return member.failedConditions.length === 0;
}

export function VisibilitySheet({ item, isVisible, onClose }: VisibilitySheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const { access, error, refetch } = useItemAccess(item.type, item.id, isVisible);

  function renderGroup({
    canSee,
    title,
    icon,
    color,
  }: (typeof GROUPS)[number]): ReactElement | null {
    const members = access?.members.filter((member) => canSeeItem(member) === canSee) ?? [];
    if (members.length === 0) return null;
    return (
      // A sheet without focusable content cannot be scrolled by keyboard.
      <View key={title} tabIndex={0} role="group" aria-label={title} style={styles.group}>
        <View style={styles.heading}>
          <Icon name={icon} size={18} color={color} />
          <AppText role="heading" aria-level={3} variant="label" color={color}>
            {`${title} (${formatNumber(members.length)})`}
          </AppText>
        </View>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            details={describeConditions(member.failedConditions, item)}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet visible={isVisible} title="Who can see this?" onClose={onClose}>
      <AppText variant="small" color="textSecondary">
        {item.type === 'document' ? item.name : `The ${item.type} “${item.name}”`}
      </AppText>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && !access && <OptionsSkeleton />}
      {GROUPS.map(renderGroup)}
    </Sheet>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
