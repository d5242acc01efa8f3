import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useScope } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import {
  getCopyLockName,
  IMPORT_COLLECTION,
  type ImportRecord,
} from '../services/import/importRecord';
import { createCollectionCache } from '../services/records/collectionCache';
import { createRecordScope, type RecordScope } from '../services/records/recordScope';
import { showStorageError } from '../utils/storageError';

interface ImportRecords {
  /** Newest first. */
  importRecords: ImportRecord[];
  deleteRecord(id: string): void;
}

function useRecordScope(): RecordScope {
  const device = useDevice();
  const scope = useScope();
  return useMemo(() => createRecordScope(device, scope), [device, scope]);
}

export function useImportRecords(): ImportRecords {
  const records = useRecordScope();
  const cache = useMemo(
    () => createCollectionCache<ImportRecord>(records, IMPORT_COLLECTION, ({ id }) => id),
    [records],
  );
  const snapshot = useSyncExternalStore(cache.subscribe, cache.getSnapshot);

  useEffect(() => {
    cache.open().catch(showStorageError);
    return cache.close;
  }, [cache]);

  return {
    importRecords: [...(snapshot ?? [])].reverse(),
    deleteRecord(id) {
      records
        .commit([{ type: 'delete', collection: IMPORT_COLLECTION, id }])
        .catch(showStorageError);
    },
  };
}

/** Returns true while any tab is copying the files of `importId` into the queue. */
export function useIsCopying(importId: string): boolean {
  const records = useRecordScope();
  const [isCopying, setIsCopying] = useState(true);
  useEffect(() => {
    records
      .runExclusive(getCopyLockName(importId), async () => setIsCopying(false))
      .catch(console.warn);
  }, [records, importId]);
  return isCopying;
}
