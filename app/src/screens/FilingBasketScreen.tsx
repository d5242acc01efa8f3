import type { ReactElement } from 'react';
import { EmptyState, Header, Screen } from '../components/common';
import { DocumentList } from '../components/documents/DocumentList';
import { ListDetailLayout } from '../components/layout/ListDetailLayout';
import { ScanButton } from '../components/layout/ScanButton';
import { useCabinet } from '../hooks/useCabinet';
import { useDocumentList } from '../hooks/useDocumentList';
import { useDocumentSelection } from '../hooks/useDocumentSelection';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { formatCount } from '../utils/format';

export function FilingBasketScreen(): ReactElement {
  const { selectedDocumentId, closeDocument } = useDocumentSelection();
  const listQuery = useDocumentList(null);
  const cabinetQuery = useCabinet();
  useRefetchOnFocus(listQuery.refetch);
  useRefetchOnFocus(cabinetQuery.refetch);

  const basketCount = cabinetQuery.data?.basketCount;
  const subtitle = basketCount ? `${formatCount(basketCount, 'paper')} to file` : undefined;

  return (
    <ListDetailLayout documentId={selectedDocumentId} onClose={closeDocument}>
      <Screen header={<Header title="Filing Basket" subtitle={subtitle} />}>
        <DocumentList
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
        <ScanButton />
      </Screen>
    </ListDetailLayout>
  );
}
