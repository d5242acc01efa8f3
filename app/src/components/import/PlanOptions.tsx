import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import type { PlanDuplicates } from '../../hooks/usePlanDuplicates';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { changeRootLevel } from '../../services/import/buildPlan';
import type { ImportPlan, RootLevel } from '../../services/import/importPlan';
import { AppText, Card, Chip, SwitchRow } from '../common';

const ROOT_LEVEL_OPTIONS: { rootLevel: RootLevel; label: string }[] = [
  { rootLevel: 'folder', label: 'A folder' },
  { rootLevel: 'drawer', label: 'A drawer' },
  { rootLevel: 'cabinet', label: 'The cabinet' },
];

interface PlanOptionsProps {
  plan: ImportPlan;
  cabinet: Cabinet;
  duplicates: PlanDuplicates;
  onChange(plan: ImportPlan): void;
}

function describeDuplicateCheck({ isChecking, hasFailed }: PlanDuplicates): string {
  if (isChecking) return "Looking for them now. You don't have to wait to import.";
  if (hasFailed) return "Couldn't look for them now. The import will still skip them.";
  return 'The very same file, in the same folder or on its way there.';
}

export function PlanOptions({
  plan,
  cabinet,
  duplicates,
  onChange,
}: PlanOptionsProps): ReactElement {
  const styles = useStyles(createStyles);
  const canCreateFolders = useMember().role === 'owner';
  const isMapped = plan.location.folderId === undefined;

  return (
    <Card style={styles.card}>
      {isMapped && !canCreateFolders && (
        <AppText variant="small" color="textSecondary">
          Only owners can add folders. Files with no matching folder go to the Filing Basket, unless
          you choose a folder below.
        </AppText>
      )}
      {isMapped && canCreateFolders && (
        <View role="group" aria-label="Treat the top folder as" style={styles.options}>
          <AppText variant="bodyStrong">Treat the top folder as</AppText>
          <View style={styles.chips}>
            {ROOT_LEVEL_OPTIONS.map(({ rootLevel, label }) => (
              <Chip
                key={rootLevel}
                label={label}
                selected={plan.rootLevel === rootLevel}
                onPress={() =>
                  onChange(changeRootLevel(plan, rootLevel, { cabinet, canCreateFolders }))
                }
              />
            ))}
          </View>
        </View>
      )}
      <SwitchRow
        label="Skip files already there"
        description={describeDuplicateCheck(duplicates)}
        value={plan.skipsDuplicates}
        onValueChange={(skipsDuplicates) => onChange({ ...plan, skipsDuplicates })}
      />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  options: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
