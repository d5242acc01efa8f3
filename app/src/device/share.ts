export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mediaType: string;
}

export interface Share {
  /** Writes `text` to the clipboard. */
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet, and resolves on cancellation too. Null where there is none. */
  shareText: ((text: string) => Promise<void>) | null;
  /** Downloads `file` and hands it to the system share sheet, or saves it where there is none. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /**
   * Downloads `file`, of any size, without holding it in memory. A browser resolves once its download
   * manager has the URL. A phone resolves after the download and its share sheet.
   */
  saveRemoteFile(file: RemoteFile): Promise<void>;
  /** Downloads the PDF `file` and opens the print dialog. Resolves on cancellation too. */
  printRemoteFile(file: RemoteFile): Promise<void>;
}
