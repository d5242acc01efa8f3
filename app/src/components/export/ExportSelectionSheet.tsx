import type { ExportFilter } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { useExportForm } from '../../hooks/useExportForm';
import { formatCount } from '../../utils/format';
import { AppText, Button, Sheet } from '../common';
import { ExportContents } from './ExportContents';
import { ExportDateFields } from './ExportDateFields';

const DATES_LABEL = 'Paper dates';

interface ExportSelectionFormProps {
  documentIds: string[];
  onSubmit(filter: ExportFilter): void;
}

interface ExportSelectionSheetProps extends ExportSelectionFormProps {
  isVisible: boolean;
  onClose(): void;
  onClosed(): void;
}

/** Mounted only while the sheet is open, so that selecting a row requests no preview. */
function ExportSelectionForm({ documentIds, onSubmit }: ExportSelectionFormProps): ReactElement {
  const { range, isRangeValid, filter, preview, canExport, setRange } = useExportForm({
    documentIds,
  });
  return (
    <>
      <AppText variant="label">{DATES_LABEL}</AppText>
      <ExportDateFields label={DATES_LABEL} range={range} onChange={setRange} />
      {isRangeValid && <ExportContents preview={preview} />}
      <Button
        label="Export ZIP"
        icon="download"
        disabled={!canExport}
        onPress={() => onSubmit(filter)}
      />
    </>
  );
}

export function ExportSelectionSheet({
  documentIds,
  isVisible,
  onSubmit,
  onClose,
  onClosed,
}: ExportSelectionSheetProps): ReactElement {
  return (
    <Sheet
      visible={isVisible}
      title={`Download ${formatCount(documentIds.length, 'paper')}`}
      onClose={onClose}
      onClosed={onClosed}
    >
      <ExportSelectionForm documentIds={documentIds} onSubmit={onSubmit} />
    </Sheet>
  );
}
