import { ERROR_DEFINITIONS, getNameFromFileName } from '@drawerful/contract';
import type { Device } from '../../device';
import type { SharedEntry } from '../../device/sharedInbox';
import { acceptFile, FileRefusedError } from '../fileIntake';
import { createRecordScope } from '../records/recordScope';
import { RECEIPT_COLLECTION } from '../uploads/sentReceipt';
import type { DocumentFields } from '../uploads/uploadJob';
import type { UploadQueue } from '../uploads/uploadQueue';

const INBOX_LOCK = 'sharedInbox';

const ENTRY_ERROR_MESSAGES: Record<NonNullable<SharedEntry['error']>, string> = {
  too_large: ERROR_DEFINITIONS.file_too_large.message,
  unreadable: "This file didn't come through. Check that you have free space and share it again.",
};
const STORAGE_ERROR_MESSAGE =
  "This couldn't be saved yet. Free up some space, then open Drawerful again.";

export interface ShareResult extends Pick<SharedEntry, 'id' | 'name'> {
  /** A user-facing message, or null if the file is in the upload queue with `id` as `localId`. */
  errorMessage: string | null;
}

/** Moves the shared files of one scope into its upload queue. Other scopes' entries are kept. */
export interface ShareIntake {
  /** Returns the scope's entries, oldest first. */
  listEntries(): Promise<SharedEntry[]>;
  /** Queues or refuses each of `entries` that is still in the inbox. */
  queueEntries(entries: SharedEntry[]): Promise<ShareResult[]>;
  /** Queues without a UI. An entry that fails stays in the inbox, for `queueEntries` to report. */
  queueValidEntries(): Promise<void>;
  discardEntries(entries: SharedEntry[]): Promise<void>;
}

function buildDocumentFields({ name, sharedAt }: SharedEntry): DocumentFields {
  return {
    name: getNameFromFileName(name ?? ''),
    folderId: null,
    source: 'share',
    capturedAt: new Date(sharedAt).toISOString(),
  };
}

export function createShareIntake(
  device: Pick<Device, 'coordinator' | 'files' | 'recordStore' | 'sharedInbox'>,
  scope: string,
  queue: Pick<UploadQueue, 'enqueueDocument'>,
): ShareIntake {
  const { files, sharedInbox } = device;
  const records = createRecordScope(device, scope);

  async function listEntries(): Promise<SharedEntry[]> {
    const entries = await sharedInbox.listEntries();
    return entries
      .filter((entry) => entry.scope === scope)
      .sort((left, right) => left.sharedAt - right.sharedAt);
  }

  async function listEntryIds(): Promise<Set<string>> {
    return new Set((await listEntries()).map((entry) => entry.id));
  }

  /** Throws `FileRefusedError` for a file that cannot be filed. */
  async function createJob(entry: SharedEntry): Promise<void> {
    if (entry.error) throw new FileRefusedError(ENTRY_ERROR_MESSAGES[entry.error]);
    const file = await acceptFile(files, await sharedInbox.copyContent(entry));
    await queue.enqueueDocument(entry.id, buildDocumentFields(entry), [file]);
  }

  /** Returns null if the queue or the iOS extension has already uploaded `entry`. */
  async function queueEntry(entry: SharedEntry): Promise<ShareResult | null> {
    const { id, name } = entry;
    // An entry outlives its job if the app stopped between the job's commit and the deletion below.
    if (await records.getRecord(RECEIPT_COLLECTION, id)) {
      await sharedInbox.deleteEntry(id);
      return null;
    }

    let errorMessage: string | null = null;
    try {
      await createJob(entry);
    } catch (error) {
      if (!(error instanceof FileRefusedError)) {
        const isInInbox = (await listEntryIds()).has(id);
        return isInInbox ? { id, name, errorMessage: STORAGE_ERROR_MESSAGE } : null;
      }
      errorMessage = error.message;
    }
    await sharedInbox.deleteEntry(id);
    return { id, name, errorMessage };
  }

  return {
    listEntries,

    queueEntries: (entries) =>
      records.runExclusive(INBOX_LOCK, async () => {
        const remainingIds = await listEntryIds();
        const results: ShareResult[] = [];
        for (const entry of entries.filter(({ id }) => remainingIds.has(id))) {
          const result = await queueEntry(entry);
          if (result) results.push(result);
        }
        return results;
      }),

    queueValidEntries: () =>
      records.runExclusive(INBOX_LOCK, async () => {
        if (sharedInbox.requiresConfirmation) return;
        for (const entry of await listEntries()) {
          try {
            await createJob(entry);
          } catch {
            continue;
          }
          await sharedInbox.deleteEntry(entry.id);
        }
      }),

    discardEntries: (entries) =>
      records.runExclusive(INBOX_LOCK, async () => {
        for (const { id } of entries) await sharedInbox.deleteEntry(id);
      }),
  };
}
