import type { ExportFilter, ExportSummary } from '@drawerful/contract';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Counts the documents that match `filter`. An undefined `filter` sends no request. */
export function useExportPreview(filter: ExportFilter | undefined): UseQueryResult<ExportSummary> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.exportPreview(filter),
    queryFn: filter ? ({ signal }) => api.exports.previewExport(filter, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
}
