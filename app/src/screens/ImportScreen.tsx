import type { ReactElement } from 'react';
import { ErrorState, Header, LoadingState, Screen } from '../components/common';
import { ImportHistory } from '../components/import/ImportHistory';
import { ImportStart } from '../components/import/ImportStart';
import { PlanReview } from '../components/import/PlanReview';
import { useImport } from '../context/ImportContext';
import { useCabinet } from '../hooks/useCabinet';
import type { RootScreenProps } from '../navigation/types';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { plan, setPlan, isInspecting } = useImport();
  const { data: cabinet, error, refetch } = useCabinet();
  const header = <Header title="Import" subtitle={plan?.name} onBack={() => navigation.goBack()} />;

  if (plan && cabinet) {
    return <PlanReview header={header} plan={plan} cabinet={cabinet} onChange={setPlan} />;
  }
  if (plan || isInspecting) {
    return (
      <Screen header={header}>
        {plan && error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState label="Looking through the files" />
        )}
      </Screen>
    );
  }
  return (
    <Screen scroll header={header}>
      <ImportStart />
      <ImportHistory />
    </Screen>
  );
}
