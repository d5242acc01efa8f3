import { useEffect, useState } from 'react';
import type { CornerPoints } from 'scanic';
import { flattenPage, type CapturedFrame } from './pageImage';

const SAVE_ERROR_MESSAGE = "This page couldn't be saved. Free some space, then try again.";

export interface ScannerRunOptions {
  /** The scanner closes after this many pages. */
  maxPageCount?: number;
  /** Resolves with false if `jpeg` was not saved. */
  onPage(jpeg: Blob): Promise<boolean>;
  onClose(): void;
}

interface ScannerRun {
  /** The frame that is being cropped; null while the live camera is displayed. */
  frame: CapturedFrame | null;
  pageCount: number;
  lastPageUri: string | null;
  isSaving: boolean;
  errorMessage: string | null;
  setFrame(frame: CapturedFrame): void;
  discardFrame(): void;
  keepPage(corners: CornerPoints): Promise<void>;
}

/** The state of one open scanner. Each page is saved before the next one can be captured. */
export function useScannerRun({ maxPageCount, onPage, onClose }: ScannerRunOptions): ScannerRun {
  const [frame, setFrame] = useState<CapturedFrame | null>(null);
  const [pageCount, setPageCount] = useState(0);
  const [lastPageUri, setLastPageUri] = useState<string | null>(null);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const isSaving = saveStatus === 'saving';

  useEffect(() => {
    if (!lastPageUri) return;
    return () => URL.revokeObjectURL(lastPageUri);
  }, [lastPageUri]);

  function discardFrame(): void {
    if (isSaving) return;
    setFrame(null);
    setSaveStatus('idle');
  }

  function handleSavedPage(jpeg: Blob): void {
    if (pageCount + 1 === maxPageCount) {
      onClose();
      return;
    }
    setPageCount(pageCount + 1);
    setLastPageUri(URL.createObjectURL(jpeg));
    setFrame(null);
    setSaveStatus('idle');
  }

  async function keepPage(corners: CornerPoints): Promise<void> {
    if (!frame || isSaving) return;
    setSaveStatus('saving');
    try {
      const jpeg = await flattenPage(frame.canvas, corners);
      const isSaved = await onPage(jpeg);
      if (isSaved) handleSavedPage(jpeg);
      else setSaveStatus('failed');
    } catch {
      setSaveStatus('failed');
    }
  }

  return {
    frame,
    pageCount,
    lastPageUri,
    isSaving,
    errorMessage: saveStatus === 'failed' ? SAVE_ERROR_MESSAGE : null,
    setFrame,
    discardFrame,
    keepPage,
  };
}
