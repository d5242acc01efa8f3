import { useEffect, useState, type ReactNode } from 'react';
import type { WindowDropTargetProps } from '../../dragAndDrop';
import { hasFiles } from './dragData';
import { readTree } from './readTree';

/** Office programs copy text together with a picture of it. In a field, the text is meant. */
function isTextPaste({ target, clipboardData }: ClipboardEvent): boolean {
  const isInField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return isInField && clipboardData?.types.includes('text/plain') === true;
}

/** A dragged page image counts as a file, and dropping it would import a copy of that page. */
function preventImageDrag(event: DragEvent): void {
  if (hasFiles(event.dataTransfer)) event.preventDefault();
}

export function WindowDropTarget({ hint, onDropFiles }: WindowDropTargetProps): ReactNode {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    // `defaultPrevented` means that a `DropTarget` has handled the event.
    function handleDragOver(event: DragEvent): void {
      if (!hasFiles(event.dataTransfer)) return;
      setIsActive(!event.defaultPrevented);
      event.preventDefault();
    }

    function handleDragLeave(event: DragEvent): void {
      if (event.relatedTarget === null) setIsActive(false);
    }

    function receiveFiles(event: Event, dataTransfer: DataTransfer | null): void {
      if (event.defaultPrevented || !dataTransfer || !hasFiles(dataTransfer)) return;
      event.preventDefault();
      onDropFiles(readTree(dataTransfer));
    }

    function handleDrop(event: DragEvent): void {
      setIsActive(false);
      receiveFiles(event, event.dataTransfer);
    }

    function handlePaste(event: ClipboardEvent): void {
      if (!isTextPaste(event)) receiveFiles(event, event.clipboardData);
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('dragstart', preventImageDrag, options);
    window.addEventListener('dragover', handleDragOver, options);
    window.addEventListener('dragleave', handleDragLeave, options);
    window.addEventListener('drop', handleDrop, options);
    window.addEventListener('paste', handlePaste, options);
    return () => controller.abort();
  }, [onDropFiles]);

  return isActive ? hint : null;
}
