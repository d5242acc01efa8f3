import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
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
  onChange(plan: ImportPlan): void;
}

export function PlanOptions({ plan, cabinet, onChange }: PlanOptionsProps): ReactElement {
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
        description="The very same file, in the same folder or on its way there."
        value={plan.skipsDuplicates}
        onValueChange={(skipsDuplicates) => onChange({ ...plan, skipsDuplicates })}
      />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  options: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
