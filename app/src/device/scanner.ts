import type { IncomingFile } from './files';

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface Scanner {
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Opens the modal scanner and awaits `onPage` for each page. Resolves when it closes. */
  scanPages(onPage: (page: IncomingFile) => Promise<void>): Promise<void>;
}

/** Each method resolves with an empty array when the picker is cancelled. */
export interface FilePicker {
  pickPhotos(): Promise<IncomingFile[]>;
  pickFiles(): Promise<IncomingFile[]>;
}
