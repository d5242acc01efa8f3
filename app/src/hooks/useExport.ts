import type { ExportFilter, PreparedExport } from '@drawerful/contract';
import { useMutation, type UseMutateFunction } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { useDevice } from '../context/DeviceContext';
import { formatCount } from '../utils/format';
import { showErrorToast, showInfoToast, showSuccessToast } from '../utils/toast';

interface ExportAction {
  startExport: UseMutateFunction<PreparedExport, Error, ExportFilter>;
  isExporting: boolean;
}

function showExportToast(
  { documentCount }: PreparedExport,
  { documentIds, from, to }: ExportFilter,
): void {
  const message = `Downloading ${formatCount(documentCount, 'paper')}.`;
  // With a date range, fewer documents than were selected is the expected result.
  const unavailableCount = documentIds && !from && !to ? documentIds.length - documentCount : 0;
  if (unavailableCount === 0) {
    showSuccessToast(message);
    return;
  }
  showInfoToast(
    `${message} Left out: ${formatCount(unavailableCount, 'paper')} no longer available.`,
  );
}

/** Downloads the ZIP of the documents that match a filter, and reports the result in a toast. */
export function useExport(): ExportAction {
  const api = useApi();
  const { share } = useDevice();
  const { mutate, isPending } = useMutation({
    async mutationFn(filter: ExportFilter) {
      const preparedExport = await api.exports.createExport(filter);
      showExportToast(preparedExport, filter);
      await share.saveRemoteFile(api.exports.getArchiveFile(preparedExport));
      return preparedExport;
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  return { startExport: mutate, isExporting: isPending };
}
