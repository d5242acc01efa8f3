import type { IncomingFile } from './files';

/** One file that another app has shared. */
export interface SharedEntry {
  /** A UUID, which becomes the document id. */
  id: string;
  /** The record-store scope at the time of the share; null if nobody was signed in. */
  scope: string | null;
  /** The original file name. */
  name: string | null;
  /** Epoch milliseconds. */
  sharedAt: number;
  /** Why the content was not copied. An entry whose `scope` is null has no content either. */
  error: 'too_large' | 'unreadable' | null;
}

/** Durable storage that native code or the service worker fills, even while the app is closed. */
export interface SharedInbox {
  /** True where an entry can arrive without a user action, so it must not be sent unasked. */
  requiresConfirmation: boolean;
  /** True where the receiver has already told the user that the entry will be sent. */
  hasNativeFeedback: boolean;
  /** Sets the `scope` of future entries. */
  setScope(scope: string | null): Promise<void>;
  /** Lists the entries of every scope. The order is unspecified. */
  listEntries(): Promise<SharedEntry[]>;
  /** Returns a temporary copy of the content, which `FileStorage` may move or release. */
  copyContent(entry: SharedEntry): Promise<IncomingFile>;
  /** Succeeds if the entry is already gone. */
  deleteEntry(id: string): Promise<void>;
  /** Reports entries that arrive while the app is active. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
