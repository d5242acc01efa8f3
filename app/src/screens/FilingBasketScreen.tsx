import type { ReactElement } from 'react';
import { EmptyState, Header, Screen } from '../components/common';
import { LazyDocumentList } from '../components/documents/LazyDocumentList';
import { ListDetailLayout } from '../components/layout/ListDetailLayout';
import { SortButton } from '../components/sorting/SortButton';
import { useCabinet } from '../hooks/useCabinet';
import { useDocumentList } from '../hooks/useDocumentList';
import { useDocumentSelection } from '../hooks/useDocumentSelection';
import { useListSort } from '../hooks/useListSort';
import { useListView } from '../hooks/useListView';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { formatCount } from '../utils/format';

export function FilingBasketScreen(): ReactElement {
  const { selectedDocumentId, closeDocument } = useDocumentSelection();
  const { view } = useListView();
  const [sort] = useListSort();
  const listQuery = useDocumentList(null, 'all', sort);
  const cabinetQuery = useCabinet();
  useRefetchOnFocus(listQuery.refetch);
  useRefetchOnFocus(cabinetQuery.refetch);

  const basketCount = cabinetQuery.data?.basketCount;
  const subtitle = basketCount ? `${formatCount(basketCount, 'paper')} to file` : undefined;

  return (
    <ListDetailLayout
      documentId={selectedDocumentId}
      expandsList={view !== 'rows' || basketCount === 0}
      hasCompactList
      onClose={closeDocument}
    >
      <Screen
        header={<Header title="Filing Basket" subtitle={subtitle} actions={<SortButton />} />}
      >
        <LazyDocumentList
          folderId={null}
          query={listQuery}
          emptyState={
            <EmptyState
              icon="inbox-outline"
              title="Nothing to file"
              hint="Papers that have no folder yet wait here until someone files them."
            />
          }
        />
      </Screen>
    </ListDetailLayout>
  );
}
