import type { TreeEntry } from '../../device/dragAndDrop';
import type { FileStorage } from '../../device/files';
import { checkFile } from '../fileIntake';
import type { ImportFile, SkippedFile, SkipReason } from './importPlan';
import { isSensitiveName, isSystemName } from './pathRules';

const CONCURRENT_READ_COUNT = 50;

export interface Inspection {
  acceptedFiles: ImportFile[];
  refusedFiles: SkippedFile[];
}

async function inspectEntry(
  storage: FileStorage,
  { directoryNames, name, file }: TreeEntry,
): Promise<ImportFile | SkippedFile> {
  const path = [...directoryNames, name].join('/');

  async function refuseFile(reason: SkipReason): Promise<SkippedFile> {
    if (file) await storage.releaseFile(file);
    return { path, reason };
  }

  // The outermost directory is exempt, because the user chose it.
  if ([...directoryNames.slice(1), name].some(isSystemName)) return refuseFile('system_file');
  const check = file && (await checkFile(storage, file).catch(() => null));
  if (!file || !check) return refuseFile('unreadable');
  if ('refusalCode' in check) return refuseFile(check.refusalCode);
  return {
    ...check,
    path,
    directoryNames,
    name,
    file,
    hasSensitiveName: isSensitiveName(name),
    isIncluded: true,
  };
}

/** Checks the name, size and first bytes of each entry, and releases the refused files. */
export async function inspectEntries(
  storage: FileStorage,
  entries: TreeEntry[],
): Promise<Inspection> {
  const inspection: Inspection = { acceptedFiles: [], refusedFiles: [] };
  for (let offset = 0; offset < entries.length; offset += CONCURRENT_READ_COUNT) {
    const batch = entries.slice(offset, offset + CONCURRENT_READ_COUNT);
    for (const result of await Promise.all(batch.map((entry) => inspectEntry(storage, entry)))) {
      if ('reason' in result) inspection.refusedFiles.push(result);
      else inspection.acceptedFiles.push(result);
    }
  }
  return inspection;
}
