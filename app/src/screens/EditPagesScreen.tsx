import type { ReactElement } from 'react';
import { ErrorState, Header, Screen } from '../components/common';
import { PageGridSkeleton } from '../components/pageTools/PageGridSkeleton';
import { PageLayoutForm } from '../components/pageTools/PageLayoutForm';
import { usePageLayout } from '../hooks/usePageTools';
import type { RootScreenProps } from '../navigation/types';

export function EditPagesScreen({ navigation, route }: RootScreenProps<'EditPages'>): ReactElement {
  const { documentId } = route.params;
  const { data: layout, dataUpdatedAt, error, refetch } = usePageLayout(documentId);

  if (layout && !error) {
    return (
      <PageLayoutForm
        key={dataUpdatedAt}
        documentId={documentId}
        layout={layout}
        onReload={() => void refetch()}
      />
    );
  }
  return (
    <Screen header={<Header title="Edit pages" onBack={() => navigation.goBack()} />}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <PageGridSkeleton />}
    </Screen>
  );
}
