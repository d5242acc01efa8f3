import type { Member } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useAssignees } from '../../hooks/useAssignees';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Avatar, ErrorState, Icon, OptionRow, OptionsSkeleton, RowText } from '../common';
import { describeConditions } from '../locks/describeConditions';

export type Assignee = Pick<Member, 'id' | 'displayName'>;

interface AssigneePickerProps {
  /** Members who cannot see this document are listed with the reason and cannot be selected. */
  documentId?: string;
  value: string | null;
  excludedMemberId?: string;
  onChange(assignee: Assignee): void;
}

export function AssigneePicker({
  documentId,
  value,
  excludedMemberId,
  onChange,
}: AssigneePickerProps): ReactElement {
  const styles = useStyles(createStyles);
  const currentMember = useMember();
  const { data, error, refetch } = useAssignees(documentId);

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <OptionsSkeleton />
    );
  }

  const members = data.members.filter(({ id }) => id !== excludedMemberId);
  const eligibleMembers = members.filter(({ failedConditions }) => failedConditions.length === 0);
  const ineligibleMembers = members.filter(({ failedConditions }) => failedConditions.length > 0);

  return (
    <View>
      <View role="radiogroup" aria-label="People">
        {eligibleMembers.map((member) => (
          <OptionRow
            key={member.id}
            label={
              member.id === currentMember.id ? `${member.displayName} (you)` : member.displayName
            }
            description={member.email}
            leading={<Avatar name={member.displayName} />}
            trailing={member.id !== value && <Icon name="radiobox-blank" color="inputOutline" />}
            selected={member.id === value}
            onPress={() => onChange(member)}
          />
        ))}
      </View>
      {ineligibleMembers.map(({ id, displayName, failedConditions }) => (
        <View key={id} accessible style={styles.ineligibleRow}>
          <View style={styles.ineligibleIcon}>
            <Icon name="eye-off" color="textSecondary" />
          </View>
          <RowText
            title={`${displayName} can't see this paper`}
            titleColor="textSecondary"
            subtitle={describeConditions(failedConditions, data).join('. ')}
          />
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  ineligibleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.sm,
  },
  ineligibleIcon: { width: 40, alignItems: 'center' },
}));
