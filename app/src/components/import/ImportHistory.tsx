import { useSyncExternalStore, type ReactElement } from 'react';
import { useUploadQueue } from '../../context/UploadQueueContext';
import { useImportRecords } from '../../hooks/useImportRecords';
import { getImportProgress } from '../../services/import/importProgress';
import { SectionHeading } from '../common';
import { ImportSummary } from './ImportSummary';

export function ImportHistory(): ReactElement | null {
  const queue = useUploadQueue();
  const jobs = useSyncExternalStore(queue.subscribe, queue.getSnapshot);
  const { importRecords, deleteRecord } = useImportRecords();
  if (!jobs || importRecords.length === 0) return null;

  return (
    <>
      <SectionHeading title="Recent imports" />
      {importRecords.map((record) => (
        <ImportSummary
          key={record.id}
          record={record}
          progress={getImportProgress(record, jobs)}
          onDismiss={() => deleteRecord(record.id)}
        />
      ))}
    </>
  );
}
