/** Removing a frame cancels its print dialog, and no event reports that the dialog has closed. */
let printFrame: HTMLIFrameElement | undefined;

export function removePrintFrame(): void {
  if (!printFrame) return;
  URL.revokeObjectURL(printFrame.src);
  printFrame.remove();
  printFrame = undefined;
}

/** Loads `pdf` in the browser's PDF viewer, in a hidden frame, and opens the print dialog. */
export async function printFile(pdf: File): Promise<void> {
  removePrintFrame();
  const frame = document.createElement('iframe');
  printFrame = frame;
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  // Firefox does not print a frame that has no layout.
  frame.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; border: 0; opacity: 0';
  frame.src = URL.createObjectURL(pdf);
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
