import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useItemMenu } from '../../hooks/useItemMenu';
import type { PlanDuplicates } from '../../hooks/usePlanDuplicates';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import {
  isMarkedSensitive,
  listDuplicateFiles,
  listNewFiles,
  replaceGroup,
  type ImportFile,
  type ImportGroup,
  type ImportPlan,
} from '../../services/import/importPlan';
import { formatCount } from '../../utils/format';
import { Card, SectionHeading, SummaryCard } from '../common';
import { describeDestination } from './describeDestination';
import { GroupRow } from './GroupRow';
import { GroupSheet } from './GroupSheet';
import { PlanOptions } from './PlanOptions';
import { SkippedFiles } from './SkippedFiles';

interface PlanEditorProps {
  plan: ImportPlan;
  cabinet: Cabinet;
  duplicates: PlanDuplicates;
  onChange(plan: ImportPlan): void;
}

function listSensitiveFiles(
  group: ImportGroup,
  cabinet: Cabinet,
  duplicateUris: ReadonlySet<string>,
): ImportFile[] {
  const files = listNewFiles(group, duplicateUris);
  if (describeDestination(group.destination, cabinet).isSensitiveFolder) return files;
  return files.filter((file) => isMarkedSensitive(group, file));
}

export function PlanEditor({ plan, cabinet, duplicates, onChange }: PlanEditorProps): ReactElement {
  const styles = useStyles(createStyles);
  const sheet = useItemMenu<ImportGroup>();
  const editedGroup = plan.groups.find(({ path }) => path === sheet.item?.path);
  const skippedFiles = [...plan.refusedFiles, ...listDuplicateFiles(plan, duplicates.uris)];
  const newFiles = plan.groups.flatMap((group) => listNewFiles(group, duplicates.uris));
  const sensitiveFiles = plan.groups.flatMap((group) =>
    listSensitiveFiles(group, cabinet, duplicates.uris),
  );
  const updateGroup = (group: ImportGroup): void => onChange(replaceGroup(plan, group));

  return (
    <>
      <FlatList
        data={plan.groups}
        keyExtractor={({ path }) => `/${path}`}
        renderItem={({ item }) => (
          <GroupRow
            group={item}
            duplicateUris={duplicates.uris}
            cabinet={cabinet}
            onChange={updateGroup}
            onPress={() => sheet.open(item)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SummaryCard
              items={[
                { label: 'To import', value: newFiles.length },
                { label: 'Sensitive', value: sensitiveFiles.length, tone: 'warning' },
              ]}
            />
            <PlanOptions
              plan={plan}
              cabinet={cabinet}
              duplicates={duplicates}
              onChange={onChange}
            />
            {skippedFiles.length > 0 && (
              <Card style={styles.skippedCard}>
                <SkippedFiles
                  title={`${formatCount(skippedFiles.length, 'file')} will be skipped`}
                  files={skippedFiles}
                />
              </Card>
            )}
            {plan.groups.length > 0 && <SectionHeading title="Where everything goes" />}
          </View>
        }
        contentContainerStyle={styles.content}
      />
      {editedGroup && (
        <GroupSheet
          isVisible={sheet.isOpen}
          group={editedGroup}
          duplicateUris={duplicates.uris}
          cabinet={cabinet}
          onChange={updateGroup}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  content: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.contentWidth,
    padding: spacing.md,
  },
  header: { gap: spacing.ms },
  skippedCard: { paddingBottom: spacing.xs },
}));
