import type { SharedEntry } from '../sharedInbox';
import { recordStore } from './recordStore';

/** The inbox belongs to the browser, not to an account; each entry carries its own scope. */
const INBOX_SCOPE = 'sharedInbox';
const ENTRY_COLLECTION = 'entries';
const SETTING_COLLECTION = 'settings';
const SCOPE_SETTING_ID = 'scope';

export interface StoredEntry extends SharedEntry {
  content: Blob | null;
}

/** The IndexedDB records that the page and the service worker both use. */
export const sharedInboxStore = {
  getScope: (): Promise<string | null> =>
    recordStore.getRecord(INBOX_SCOPE, SETTING_COLLECTION, SCOPE_SETTING_ID),

  setScope: (scope: string | null): Promise<void> =>
    recordStore.applyChanges(INBOX_SCOPE, [
      { type: 'put', collection: SETTING_COLLECTION, id: SCOPE_SETTING_ID, value: scope },
    ]),

  listEntries: (): Promise<StoredEntry[]> => recordStore.listRecords(INBOX_SCOPE, ENTRY_COLLECTION),

  getEntry: (id: string): Promise<StoredEntry | null> =>
    recordStore.getRecord(INBOX_SCOPE, ENTRY_COLLECTION, id),

  putEntry: (entry: StoredEntry): Promise<void> =>
    recordStore.applyChanges(INBOX_SCOPE, [
      { type: 'put', collection: ENTRY_COLLECTION, id: entry.id, value: entry },
    ]),

  deleteEntry: (id: string): Promise<void> =>
    recordStore.applyChanges(INBOX_SCOPE, [{ type: 'delete', collection: ENTRY_COLLECTION, id }]),
};
