import type { ReactElement } from 'react';
import type { ActivityFilter } from '../../hooks/useActivity';
import { DateRangeFilter } from '../filters/DateRangeFilter';
import { FilterBar } from '../filters/FilterBar';
import { MemberFilter } from '../filters/MemberFilter';
import { OptionFilter } from '../filters/OptionFilter';
import { ACTION_GROUPS } from './actionGroups';

interface ActivityFilterBarProps {
  filter: ActivityFilter;
  onChange(filter: ActivityFilter): void;
}

export function ActivityFilterBar({ filter, onChange }: ActivityFilterBarProps): ReactElement {
  return (
    <FilterBar>
      <MemberFilter
        memberId={filter.actorId}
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
