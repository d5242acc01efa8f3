import type { Device } from '../device';
import { deleteFiles } from './fileIntake';
import { createRecordScope } from './records/recordScope';
import { DRAFT_COLLECTION, type Draft } from './scan/draft';
import { isAccountScope } from './session';
import { hasUnsentPages, JOB_COLLECTION, type UploadJob } from './uploads/uploadJob';
import { WORKER_LOCK } from './uploads/uploadWorker';

/** What one account has stored on this device, for its current and earlier businesses. */
export interface AccountData {
  countUnsentDocuments(): Promise<number>;
  /** Deletes the records, files and shared entries. Call it after the session has ended. */
  deleteData(): Promise<void>;
}

export function createAccountData(
  device: Pick<Device, 'coordinator' | 'files' | 'recordStore' | 'sharedInbox'>,
  serverUrl: string,
  accountId: string,
): AccountData {
  const { files, recordStore, sharedInbox } = device;

  function isOwnScope(scope: string | null): boolean {
    return scope !== null && isAccountScope(scope, serverUrl, accountId);
  }

  async function listScopes(): Promise<string[]> {
    return (await recordStore.listScopes()).filter(isOwnScope);
  }

  async function listSharedEntryIds(): Promise<string[]> {
    const entries = await sharedInbox.listEntries();
    return entries.filter(({ scope }) => isOwnScope(scope)).map(({ id }) => id);
  }

  async function countUnsentDocuments(): Promise<number> {
    let documentCount = (await listSharedEntryIds()).length;
    for (const scope of await listScopes()) {
      const drafts = await recordStore.listRecords<Draft>(scope, DRAFT_COLLECTION);
      const jobs = await recordStore.listRecords<UploadJob>(scope, JOB_COLLECTION);
      documentCount += drafts.length + jobs.filter(hasUnsentPages).length;
    }
    return documentCount;
  }

  async function deleteScope(scope: string): Promise<void> {
    const drafts = await recordStore.listRecords<Draft>(scope, DRAFT_COLLECTION);
    const jobs = await recordStore.listRecords<UploadJob>(scope, JOB_COLLECTION);
    const storedFiles = [...drafts, ...jobs].flatMap((record) => record.files);
    // Records first: after an interruption, `sweepOrphanedFiles` deletes the remaining files.
    await recordStore.deleteScope(scope);
    await deleteFiles(files, storedFiles);
  }

  async function deleteData(): Promise<void> {
    for (const id of await listSharedEntryIds()) await sharedInbox.deleteEntry(id);
    for (const scope of await listScopes()) {
      // An aborted upload stores its job once more before it releases the lock.
      await createRecordScope(device, scope).runExclusive(WORKER_LOCK, () => deleteScope(scope));
    }
  }

  return { countUnsentDocuments, deleteData };
}
