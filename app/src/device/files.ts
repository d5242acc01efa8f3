import type { MediaType, PageImageSize, Rotation } from '@drawerful/contract';

/** A file outside lasting storage, from the scanner, a picker or another app. */
export interface IncomingFile {
  /** A `file:` URI on the phone; an opaque key in the browser. */
  uri: string;
  /** The original file name; null for a camera capture. */
  name: string | null;
  /** The file's own modification time in epoch milliseconds, if known. */
  modifiedAt: number | null;
}

/** A file in lasting storage. It is plain JSON, so a persisted record can refer to it. */
export interface StoredFile {
  key: string;
  name: string | null;
  mediaType: MediaType;
  bytes: number;
  sha256: string;
  /** Clockwise degrees, applied on display and by the server. The bytes never change. */
  rotation?: Rotation;
}

export interface FileRequest {
  method: 'PUT' | 'POST';
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

export interface FileStorage {
  /** Returns the size of `file` and its first `headerLength` bytes, or fewer if it is shorter. */
  inspectFile(
    file: IncomingFile,
    headerLength: number,
  ): Promise<{ bytes: number; header: Uint8Array }>;
  /** Returns the SHA-256 of `file` in hex, as `storeFile` would report it. */
  hashFile(file: IncomingFile): Promise<string>;
  /** Moves `file` into storage that survives a restart. */
  storeFile(file: IncomingFile, mediaType: MediaType): Promise<StoredFile>;
  /** Frees the temporary copy of a `file` that was refused. */
  releaseFile(file: IncomingFile): Promise<void>;
  hasFile(key: string): Promise<boolean>;
  /** Returns the keys of every account's stored files. */
  listFileKeys(): Promise<string[]>;
  /** Succeeds if the file is already gone. */
  deleteFile(key: string): Promise<void>;
  /**
   * Returns a URI for `<Image>`. Call `release` when it is no longer displayed. A "thumb" is
   * downscaled on a platform whose `<Image>` would decode it at full size.
   */
  openPreview(key: string, size?: PageImageSize): Promise<{ uri: string; release(): void }>;
  /** Hands copies to the user. A browser downloads several files as the ZIP `archiveName`. */
  exportFiles(files: { key: string; fileName: string }[], archiveName: string): Promise<void>;
  /** Streams a stored file as a request body. Rejects only when no response arrives. */
  sendFile(key: string, request: FileRequest): Promise<{ status: number; body: string }>;
}
