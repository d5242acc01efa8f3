import type { MemberVisibility } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { joinDetails } from '../../utils/format';
import { Icon } from '../common';
import { MemberRow } from '../team/MemberRow';
import { describeConditions } from './describeConditions';
import type { LockableItem } from './lockableItem';

interface LockMemberListProps {
  item: Pick<LockableItem, 'type' | 'isInBasket'>;
  members: MemberVisibility[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function LockMemberList({
  item,
  members,
  selectedIds,
  onChange,
}: LockMemberListProps): ReactElement {
  const styles = useStyles(createStyles);
  const currentMember = useMember();

  function renderMember(member: MemberVisibility): ReactElement {
    const isSelected = selectedIds.includes(member.id);
    const otherIds = selectedIds.filter((id) => id !== member.id);
    const otherConditions = member.failedConditions.filter((name) => name !== `${item.type}Lock`);
    const isStillExcluded = isSelected && otherConditions.length > 0;
    const reasons = joinDetails(describeConditions(otherConditions, item));
    return (
      <MemberRow
        key={member.id}
        member={member}
        details={[isStillExcluded && `Still can't see it: ${reasons}`]}
        trailing={isStillExcluded ? <Icon name="alert" size={20} color="warning" /> : undefined}
        selected={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, member.id])}
      />
    );
  }

  return (
    <View role="group" aria-label="People on the lock" style={styles.list}>
      <MemberRow selected disabled member={currentMember} details={['Always included']} />
      {members.filter(({ id }) => id !== currentMember.id).map(renderMember)}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  list: { gap: spacing.xs },
}));
