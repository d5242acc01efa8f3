import { useMemo, type ReactElement } from 'react';
import { EmptyState, Header, Screen } from '../components/common';
import { PagedList } from '../components/documents/PagedList';
import { buildHistoryEntries } from '../components/history/historyEntries';
import { HistoryRow } from '../components/history/HistoryRow';
import { useMember } from '../context/AuthContext';
import { useDocumentHistory } from '../hooks/useDocumentHistory';
import type { RootScreenProps } from '../navigation/types';

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>): ReactElement {
  const { documentId } = route.params;
  const { timeZone } = useMember();
  const query = useDocumentHistory(documentId);
  const entries = useMemo(
    () => buildHistoryEntries(query.data ?? [], timeZone),
    [query.data, timeZone],
  );
  // Fetching the document for its name would write a "view" event.
  const documentName = query.data?.[0]?.namesById[documentId];

  return (
    <Screen
      header={<Header title="History" subtitle={documentName} onBack={() => navigation.goBack()} />}
    >
      <PagedList
        query={query}
        items={entries}
        renderItem={({ item }) => <HistoryRow entry={item} timeZone={timeZone} />}
        emptyState={
          <EmptyState
            icon="history"
            title="No history yet"
            hint="Every view and change of this paper appears here."
          />
        }
      />
    </Screen>
  );
}
