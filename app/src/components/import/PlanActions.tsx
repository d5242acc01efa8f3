import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useImport } from '../../context/ImportContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listNewFiles, type ImportPlan } from '../../services/import/importPlan';
import { formatCount } from '../../utils/format';
import { ActionBar, Button, Notice } from '../common';

interface PlanActionsProps {
  plan: ImportPlan;
  duplicateUris: ReadonlySet<string>;
}

export function PlanActions({ plan, duplicateUris }: PlanActionsProps): ReactElement {
  const { cancelPlan, confirmPlan } = useImport();
  const isOnline = useIsOnline();
  const confirmation = useMutation({ mutationFn: () => confirmPlan(plan) });
  const fileCount = plan.groups.flatMap((group) => listNewFiles(group, duplicateUris)).length;

  const notice = (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="You're offline. Connect to start this import."
        />
      )}
      {confirmation.error && <Notice tone="error" message={getErrorMessage(confirmation.error)} />}
    </>
  );
  return (
    <ActionBar direction="row" notice={notice}>
      <Button
        label="Cancel"
        variant="outline"
        disabled={confirmation.isPending}
        onPress={() => void cancelPlan(plan).catch(console.warn)}
      />
      <Button
        label={fileCount === 0 ? 'Nothing to import' : `Import ${formatCount(fileCount, 'file')}`}
        loading={confirmation.isPending}
        disabled={fileCount === 0 || !isOnline}
        onPress={() => confirmation.mutate()}
      />
    </ActionBar>
  );
}
