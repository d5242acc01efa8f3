import { createBackupObjectStore } from '../backup/layout';
import type { Dependencies } from '../dependencies';
import { rereadDamagedPages } from '../reading/damagedPages';
import { createFileStore } from '../storage/fileStore';
import { checkFile } from './checkFile';
import type { FileProblem } from './verifyFiles';

export interface RepairResult {
  isRepaired: boolean;
  message: string;
}

async function restoreOriginal(
  { settings, keyStore, objectStore, fileStore }: Dependencies,
  { location, file }: FileProblem,
): Promise<RepairResult> {
  const backupObjectStore = createBackupObjectStore(settings.backupDirectory);
  const backupFileStore = createFileStore(backupObjectStore, keyStore);
  const backupCondition = await checkFile(backupFileStore, location, file.sha256);
  if (backupCondition !== 'intact') {
    return { isRepaired: false, message: `its copy in BACKUP_DIR is ${backupCondition}` };
  }

  await objectStore.putObject(location.key, await backupObjectStore.getObject(location.key));
  const condition = await checkFile(fileStore, location, file.sha256);
  if (condition !== 'intact') {
    return { isRepaired: false, message: `it is ${condition} again after being copied` };
  }
  return { isRepaired: true, message: 'copied from BACKUP_DIR' };
}

export async function repairFile(
  dependencies: Dependencies,
  problem: FileProblem,
): Promise<RepairResult> {
  if (problem.kind === 'original') return restoreOriginal(dependencies, problem);
  if (problem.kind === 'text') {
    await rereadDamagedPages(dependencies, problem.file);
    return { isRepaired: true, message: 'the server reads it again from the original' };
  }
  await dependencies.fileStore.deleteFile(problem.location);
  return { isRepaired: true, message: 'the next view renders it again from the original' };
}
