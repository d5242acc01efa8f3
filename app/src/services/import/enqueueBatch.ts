import { getNameFromFileName } from '@drawerful/contract';
import type { Api } from '../../api';
import type { Device } from '../../device';
import type { StoredFile } from '../../device/files';
import { toCalendarDate } from '../../utils/dates';
import { checkFile, deleteFiles } from '../fileIntake';
import type { RecordScope } from '../records/recordScope';
import {
  buildCreateJob,
  buildPutJobChange,
  JOB_COLLECTION,
  type DocumentFields,
  type UploadJob,
} from '../uploads/uploadJob';
import type { UploadQueue } from '../uploads/uploadQueue';
import { listExistingHashes } from './existingHashes';
import {
  isMarkedSensitive,
  type ImportFile,
  type ImportGroup,
  type SkippedFile,
} from './importPlan';
import { IMPORT_COLLECTION, saveImportRecord, type ImportRecord } from './importRecord';

export interface ImportDependencies {
  api: Pick<Api, 'cabinet' | 'duplicates'>;
  device: Pick<Device, 'createId' | 'files' | 'network'>;
  records: RecordScope;
  queue: Pick<UploadQueue, 'open' | 'getSnapshot'>;
  timeZone: string;
}

export interface ImportBatch {
  importId: string;
  group: ImportGroup;
  folderId: string | null;
  files: ImportFile[];
  skipsDuplicates: boolean;
}

function buildFields(
  { group, folderId }: ImportBatch,
  source: ImportFile,
  timeZone: string,
): DocumentFields {
  const { modifiedAt } = source.file;
  return {
    folderId,
    name: getNameFromFileName(source.name),
    source: 'web',
    sensitive: isMarkedSensitive(group, source),
    capturedAt: new Date().toISOString(),
    // A `modifiedAt` of 0 means that the file system has no date.
    paperDate: modifiedAt ? toCalendarDate(modifiedAt, timeZone) : undefined,
  };
}

/** Returns null for a file that was changed or removed since its inspection. */
async function copyFile(
  { files }: ImportDependencies['device'],
  { file, mediaType }: ImportFile,
): Promise<StoredFile | null> {
  try {
    return await files.storeFile(file, mediaType);
  } catch (error) {
    const isReadable = (await checkFile(files, file).catch(() => null)) !== null;
    if (isReadable) throw error;
    return null;
  }
}

async function commitBatch(
  records: RecordScope,
  batch: ImportBatch,
  jobs: UploadJob[],
  skippedFiles: SkippedFile[],
): Promise<ImportRecord> {
  const record = await records.getRecord<ImportRecord>(IMPORT_COLLECTION, batch.importId);
  if (!record) throw new Error(`No import record has id ${batch.importId}.`);
  const updatedRecord = {
    ...record,
    remainingCount: record.remainingCount - batch.files.length,
    queuedCount: record.queuedCount + jobs.length,
    skippedFiles: [...record.skippedFiles, ...skippedFiles],
  };
  await saveImportRecord(records, updatedRecord, jobs.map(buildPutJobChange));
  return updatedRecord;
}

/** `copies` has one element for each of `batch.files`. */
async function enqueueCopies(
  dependencies: ImportDependencies,
  batch: ImportBatch,
  copies: (StoredFile | null)[],
): Promise<ImportRecord> {
  const { device, records, timeZone } = dependencies;
  const hashes = copies.filter((copy) => copy !== null).map(({ sha256 }) => sha256);
  const existingHashes = batch.skipsDuplicates
    ? await listExistingHashes(dependencies, batch.folderId, hashes)
    : null;
  const jobs: UploadJob[] = [];
  const skippedFiles: SkippedFile[] = [];

  for (const [index, source] of batch.files.entries()) {
    const copy = copies[index];
    if (!copy) {
      skippedFiles.push({ path: source.path, reason: 'unreadable' });
    } else if (existingHashes?.has(copy.sha256)) {
      skippedFiles.push({ path: source.path, reason: 'duplicate' });
      await device.files.deleteFile(copy.key);
    } else {
      existingHashes?.add(copy.sha256);
      const job = buildCreateJob(device.createId(), buildFields(batch, source, timeZone), [copy]);
      jobs.push({ ...job, importId: batch.importId });
    }
  }
  return records.runExclusive(JOB_COLLECTION, () =>
    commitBatch(records, batch, jobs, skippedFiles),
  );
}

/** Copies the files to lasting storage, then commits their jobs with the updated import record. */
export async function enqueueBatch(
  dependencies: ImportDependencies,
  batch: ImportBatch,
): Promise<ImportRecord> {
  const { device, records } = dependencies;
  const results = await Promise.allSettled(batch.files.map((source) => copyFile(device, source)));
  const copies = results.map((result) => (result.status === 'fulfilled' ? result.value : null));
  try {
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection) throw rejection.reason;
    // The lock keeps two concurrent imports of one file from both queuing it.
    return await records.runExclusive(IMPORT_COLLECTION, () =>
      enqueueCopies(dependencies, batch, copies),
    );
  } catch (error) {
    await deleteFiles(
      device.files,
      copies.filter((copy) => copy !== null),
    );
    throw error;
  }
}
