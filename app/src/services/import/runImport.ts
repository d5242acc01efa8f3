import type { FileStorage } from '../../device/files';
import { getNextSequence } from '../records/sequence';
import { completeEarlierAttempts } from './completeEarlierAttempts';
import { enqueueBatch, type ImportDependencies } from './enqueueBatch';
import { listIncludedFiles, listSkippedFiles, type ImportPlan } from './importPlan';
import { getCopyLockName, saveImportRecord, type ImportRecord } from './importRecord';
import { splitIntoBatches } from './splitIntoBatches';

export async function releasePlan(storage: FileStorage, plan: ImportPlan): Promise<void> {
  for (const { file } of plan.groups.flatMap(({ files }) => files)) await storage.releaseFile(file);
}

/**
 * Moves the included files of `plan` into the upload queue. If it rejects, the saved record's
 * `remainingCount` is the number of files that were left.
 */
export function runImport(
  dependencies: ImportDependencies,
  plan: ImportPlan,
  folderIdsByPath: Map<string, string | null>,
): Promise<ImportRecord> {
  const { device, queue, records } = dependencies;
  const { name, groups, skipsDuplicates } = plan;
  const importId = device.createId();

  return records.runExclusive(getCopyLockName(importId), async () => {
    let record: ImportRecord = {
      id: importId,
      sequence: getNextSequence(),
      name,
      startedAt: new Date().toISOString(),
      remainingCount: groups.flatMap(listIncludedFiles).length,
      queuedCount: 0,
      skippedFiles: listSkippedFiles(plan),
    };
    await saveImportRecord(records, record);
    await queue.open();

    for (const group of groups) {
      for (const files of splitIntoBatches(listIncludedFiles(group))) {
        const folderId = folderIdsByPath.get(group.path);
        if (folderId === undefined) throw new Error('folderIdsByPath lacks an included group.');
        record = await enqueueBatch(dependencies, {
          importId,
          group,
          folderId,
          files,
          skipsDuplicates,
        });
      }
    }
    await completeEarlierAttempts(records, record);
    return record;
  });
}
