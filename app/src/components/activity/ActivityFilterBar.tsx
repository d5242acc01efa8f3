import type { ReactElement } from 'react';
import type { ActivityFilter } from '../../hooks/useActivity';
import { useMembers } from '../../hooks/useMembers';
import { DateRangeFilter } from '../filters/DateRangeFilter';
import { FilterBar } from '../filters/FilterBar';
import { OptionFilter, type FilterOption } from '../filters/OptionFilter';
import { ACTION_GROUPS } from './actionGroups';

interface ActivityFilterBarProps {
  filter: ActivityFilter;
  onChange(filter: ActivityFilter): void;
}

export function ActivityFilterBar({ filter, onChange }: ActivityFilterBarProps): ReactElement {
  const { data: members = [] } = useMembers();
  const memberOptions = members.map((member): FilterOption<string> => ({
    label: member.displayName,
    description: member.email,
    icon: 'account',
    value: member.id,
  }));

  return (
    <FilterBar>
      <OptionFilter
        title="Person"
        defaultOption={{ label: 'Everyone', icon: 'account-group', value: undefined }}
        options={memberOptions}
        value={filter.actorId}
        onChange={(actorId) => onChange({ ...filter, actorId })}
      />
      <OptionFilter
        title="Action"
        defaultOption={{ label: 'All actions', icon: 'history', value: undefined }}
        options={ACTION_GROUPS}
        value={filter.actions}
        onChange={(actions) => onChange({ ...filter, actions })}
      />
      <DateRangeFilter
        range={filter}
        onChange={({ from, to }) => onChange({ ...filter, from, to })}
      />
    </FilterBar>
  );
}
