import { useMemo, useState, type ReactElement } from 'react';
import { ActivityFilterBar } from '../components/activity/ActivityFilterBar';
import { EmptyState, Header, Screen } from '../components/common';
import { PagedList } from '../components/documents/PagedList';
import { buildHistoryEntries } from '../components/history/historyEntries';
import { HistoryRow } from '../components/history/HistoryRow';
import { OwnerOnly } from '../components/team/OwnerOnly';
import { useMember } from '../context/AuthContext';
import { useActivity, type ActivityFilter } from '../hooks/useActivity';
import { useLayout } from '../hooks/useLayout';
import type { RootScreenProps } from '../navigation/types';

function ActivityContent({ navigation }: RootScreenProps<'Activity'>): ReactElement {
  const { timeZone } = useMember();
  const { isWide } = useLayout();
  const [filter, setFilter] = useState<ActivityFilter>({});
  const query = useActivity(filter);
  const entries = useMemo(
    () => buildHistoryEntries(query.data ?? [], timeZone),
    [query.data, timeZone],
  );

  return (
    <Screen header={<Header title="Activity" onBack={isWide ? undefined : navigation.goBack} />}>
      <ActivityFilterBar filter={filter} onChange={setFilter} />
      <PagedList
        query={query}
        items={entries}
        renderItem={({ item }) => <HistoryRow entry={item} timeZone={timeZone} showsDocumentName />}
        emptyState={
          <EmptyState
            icon="history"
            title="Nothing matches"
            hint="Try another person, action or date."
            action={{ label: 'Show all activity', onPress: () => setFilter({}) }}
          />
        }
      />
    </Screen>
  );
}

export function ActivityScreen(props: RootScreenProps<'Activity'>): ReactElement {
  return (
    <OwnerOnly title="Activity">
      <ActivityContent {...props} />
    </OwnerOnly>
  );
}
