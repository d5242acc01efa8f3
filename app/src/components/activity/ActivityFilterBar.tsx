import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ActivityFilter } from '../../hooks/useActivity';
import { useMembers } from '../../hooks/useMembers';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ACTION_GROUPS } from './actionGroups';
import { DateRangeFilter } from './DateRangeFilter';
import { OptionFilter, type FilterOption } from './OptionFilter';

interface ActivityFilterBarProps {
  filter: ActivityFilter;
  onChange(filter: ActivityFilter): void;
}

export function ActivityFilterBar({ filter, onChange }: ActivityFilterBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const { data: members = [] } = useMembers();
  const memberOptions = members.map((member): FilterOption<string> => ({
    label: member.displayName,
    description: member.email,
    icon: 'account',
    value: member.id,
  }));

  return (
    <View style={styles.bar}>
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
    </View>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingTop: spacing.ms,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
  },
}));
