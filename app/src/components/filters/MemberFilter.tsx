import type { ReactElement } from 'react';
import { useMembers } from '../../hooks/useMembers';
import { Avatar } from '../common';
import { OptionFilter, type FilterOption } from './OptionFilter';

interface MemberFilterProps {
  memberId: string | undefined;
  onChange(memberId: string | undefined): void;
}

export function MemberFilter({ memberId, onChange }: MemberFilterProps): ReactElement {
  const { data: members = [] } = useMembers();
  const options = members.map((member): FilterOption<string> => ({
    label: member.displayName,
    description: member.email,
    leading: <Avatar name={member.displayName} />,
    value: member.id,
  }));

  return (
    <OptionFilter
      title="Person"
      defaultOption={{ label: 'Everyone', icon: 'account-group', value: undefined }}
      options={options}
      value={memberId}
      onChange={onChange}
    />
  );
}
