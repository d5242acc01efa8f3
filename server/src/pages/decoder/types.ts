import type { ErrorCode, MediaType, PageImageSize, Rotation } from '@drawerful/contract';
import type { WordLayout } from '../../reading/types';

// The messages between the server process and its decoder workers.

export interface Size {
  width: number;
  height: number;
}

export interface EncodedFile {
  mediaType: MediaType;
  bytes: Uint8Array;
}

export interface FileInspection {
  needsPassword: boolean;
  /** As displayed: pixels for an image, points for a PDF page. */
  pageSizes: Size[];
}

export type InspectionResult = FileInspection | { errorCode: ErrorCode };

/** "reduced" is the image that is sent to the AI service. */
export type RenderSize = PageImageSize | 'reduced';

export interface RenderOptions {
  pageIndex: number;
  rotation: Rotation;
  size: RenderSize;
}

/** Consecutive pages of an assembled PDF that come from one file. */
export interface PdfSection<File = EncodedFile> {
  file: File;
  pages: { pageIndex: number; rotation: Rotation; wordLayout?: WordLayout }[];
}
