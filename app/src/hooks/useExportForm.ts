import { exportDateRangeSchema } from '@drawerful/contract';
import type { ExportDateRange, ExportFilter, ExportSummary } from '@drawerful/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useExportPreview } from './useExportPreview';

interface ExportForm {
  range: ExportDateRange;
  isRangeValid: boolean;
  filter: ExportFilter;
  preview: UseQueryResult<ExportSummary>;
  canExport: boolean;
  setRange(range: ExportDateRange): void;
}

/** Narrows `scope` to a range of paper dates, and counts the documents that match. */
export function useExportForm(scope: Omit<ExportFilter, keyof ExportDateRange>): ExportForm {
  const [range, setRange] = useState<ExportDateRange>({});
  const filter = { ...scope, ...range };
  const isRangeValid = exportDateRangeSchema.safeParse(range).success;
  const preview = useExportPreview(isRangeValid ? filter : undefined);
  const canExport = isRangeValid && Boolean(preview.data?.documentCount);
  return { range, isRangeValid, filter, preview, canExport, setRange };
}
