import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { usePlanDuplicates } from '../../hooks/usePlanDuplicates';
import type { ImportPlan } from '../../services/import/importPlan';
import { Screen } from '../common';
import { PlanActions } from './PlanActions';
import { PlanEditor } from './PlanEditor';

interface PlanReviewProps {
  header: ReactElement;
  plan: ImportPlan;
  cabinet: Cabinet;
  onChange(plan: ImportPlan): void;
}

export function PlanReview({ header, plan, cabinet, onChange }: PlanReviewProps): ReactElement {
  const duplicates = usePlanDuplicates(plan);
  return (
    <Screen header={header} footer={<PlanActions plan={plan} duplicateUris={duplicates.uris} />}>
      <PlanEditor plan={plan} cabinet={cabinet} duplicates={duplicates} onChange={onChange} />
    </Screen>
  );
}
