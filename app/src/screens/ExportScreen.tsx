import type { ReactElement } from 'react';
import { ActionBar, AppText, Button, Card, Header, Screen } from '../components/common';
import { ExportContents } from '../components/export/ExportContents';
import { ExportDateFields } from '../components/export/ExportDateFields';
import { ExportScopeField } from '../components/export/ExportScopeField';
import { ExportSection } from '../components/export/ExportSection';
import { useExport } from '../hooks/useExport';
import { useExportForm } from '../hooks/useExportForm';
import { defineStyles, useStyles } from '../hooks/useStyles';
import type { RootScreenProps } from '../navigation/types';

const SCOPE_LABEL = 'What to export';
const DATES_LABEL = 'Paper dates';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>): ReactElement {
  const styles = useStyles(createStyles);
  const scope = { drawerId: route.params?.drawerId, folderId: route.params?.folderId };
  const { range, isRangeValid, filter, preview, canExport, setRange } = useExportForm(scope);
  const { startExport, isExporting } = useExport();

  const footer = (
    <ActionBar direction="row">
      <Button
        label="Export ZIP"
        icon="download"
        loading={isExporting}
        disabled={!canExport}
        onPress={() => startExport(filter)}
      />
    </ActionBar>
  );
  return (
    <Screen scroll header={<Header title="Export" onBack={navigation.goBack} />} footer={footer}>
      <ExportSection title={SCOPE_LABEL}>
        <ExportScopeField
          label={SCOPE_LABEL}
          scope={scope}
          onChange={({ drawerId, folderId }) => navigation.setParams({ drawerId, folderId })}
        />
      </ExportSection>
      <ExportSection title={DATES_LABEL}>
        <ExportDateFields label={DATES_LABEL} range={range} onChange={setRange} />
      </ExportSection>
      <ExportSection title="In the ZIP">
        <Card style={styles.contents}>
          {isRangeValid ? (
            <ExportContents preview={preview} />
          ) : (
            <AppText color="textSecondary">
              Check the dates above to see which papers match.
            </AppText>
          )}
        </Card>
      </ExportSection>
      <AppText variant="small" color="textSecondary">
        You get only the papers you can see. Each download is noted in the paper's History.
      </AppText>
    </Screen>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  contents: { gap: spacing.ms },
}));
