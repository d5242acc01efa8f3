import type { TreeEntry } from './dragAndDrop';
import type { IncomingFile } from './files';

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

/** The phone's system scanner may ignore these. */
export interface ScanOptions {
  /** The scanner closes after this many pages. */
  maxPageCount?: number;
  /** Closes the scanner when aborted. */
  signal?: AbortSignal;
  /** The caller reopens the scanner after each document, until `signal` aborts. */
  expectsMoreDocuments?: boolean;
}

export interface Scanner {
  /** False on a desktop, where files are the first offer and the camera starts only on request. */
  readonly isPrimarySource: boolean;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /**
   * Opens the modal scanner and resolves when it closes. Awaits `onPage` for each page, which
   * resolves with false if the page was not saved.
   */
  scanPages(onPage: (page: IncomingFile) => Promise<boolean>, options?: ScanOptions): Promise<void>;
}

/** Each method resolves with an empty array when the picker is cancelled. */
export interface FilePicker {
  pickPhotos(): Promise<IncomingFile[]>;
  pickFiles(): Promise<IncomingFile[]>;
  /** Lists every file under a chosen directory. Null where directories cannot be chosen. */
  pickDirectory: (() => Promise<TreeEntry[]>) | null;
}
