import type { Member } from '@drawerful/contract';
import type { ReactElement, ReactNode } from 'react';
import { useMember } from '../../context/AuthContext';
import { joinDetails, type Detail } from '../../utils/format';
import { AppText, Avatar, ListRow, OptionRow } from '../common';
import { RoleBadge } from './RoleBadge';

interface MemberRowProps {
  member: Pick<Member, 'id' | 'displayName' | 'role'>;
  details?: readonly Detail[];
  /** A line below `details`. A checkbox row omits it. */
  note?: string;
  /** Makes the row a checkbox. */
  selected?: boolean;
  disabled?: boolean;
  /** Replaces the role badge. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function MemberRow({
  member,
  details = [],
  note,
  selected,
  disabled,
  trailing = <RoleBadge role={member.role} />,
  onPress,
}: MemberRowProps): ReactElement {
  const isCurrentMember = useMember().id === member.id;
  const name = isCurrentMember ? `${member.displayName} (you)` : member.displayName;
  const avatar = <Avatar name={member.displayName} size={40} />;

  if (selected === undefined) {
    return (
      <ListRow
        title={name}
        details={details}
        leading={avatar}
        trailing={trailing}
        onPress={disabled ? undefined : onPress}
      >
        {note ? (
          <AppText variant="captionStrong" color="textSecondary">
            {note}
          </AppText>
        ) : null}
      </ListRow>
    );
  }
  return (
    <OptionRow
      multiple
      label={name}
      description={joinDetails(details)}
      leading={avatar}
      trailing={trailing}
      selected={selected}
      disabled={disabled}
      onPress={() => onPress?.()}
    />
  );
}
