export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mediaType: string;
}

export interface Share {
  /** Downloads `file` and hands it to the system share sheet, or saves it where there is none. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
}
