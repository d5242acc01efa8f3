import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useItemMenu } from '../../hooks/useItemMenu';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import {
  isMarkedSensitive,
  listIncludedFiles,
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
  onChange(plan: ImportPlan): void;
}

function listSensitiveFiles(group: ImportGroup, cabinet: Cabinet): ImportFile[] {
  const files = listIncludedFiles(group);
  if (describeDestination(group.destination, cabinet).isSensitiveFolder) return files;
  return files.filter((file) => isMarkedSensitive(group, file));
}

export function PlanEditor({ plan, cabinet, onChange }: PlanEditorProps): ReactElement {
  const styles = useStyles(createStyles);
  const sheet = useItemMenu<ImportGroup>();
  const editedGroup = plan.groups.find(({ path }) => path === sheet.item?.path);
  const { refusedFiles } = plan;
  const sensitiveFiles = plan.groups.flatMap((group) => listSensitiveFiles(group, cabinet));
  const updateGroup = (group: ImportGroup): void => onChange(replaceGroup(plan, group));

  return (
    <>
      <FlatList
        data={plan.groups}
        keyExtractor={({ path }) => `/${path}`}
        renderItem={({ item }) => (
          <GroupRow
            group={item}
            cabinet={cabinet}
            onChange={updateGroup}
            onPress={() => sheet.open(item)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SummaryCard
              items={[
                { label: 'To import', value: plan.groups.flatMap(listIncludedFiles).length },
                { label: 'Sensitive', value: sensitiveFiles.length, tone: 'warning' },
              ]}
            />
            <PlanOptions plan={plan} cabinet={cabinet} onChange={onChange} />
            {refusedFiles.length > 0 && (
              <Card style={styles.skippedCard}>
                <SkippedFiles
                  title={`${formatCount(refusedFiles.length, 'file')} will be skipped`}
                  files={refusedFiles}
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
