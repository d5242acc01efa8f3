import type { Device } from '../../device';
import type { IncomingFile } from '../../device/files';
import type { ScanOptions } from '../../device/scanner';
import { FileReadError, FileRefusedError } from '../fileIntake';

export type CaptureSource = 'camera' | 'photos' | 'files';

const SOURCE_ERROR_MESSAGES: Record<CaptureSource, string> = {
  camera: 'The scanner stopped. Your earlier pages are safe. Try again.',
  photos: "Your photos couldn't be opened. Try again.",
  files: "Your files couldn't be opened. Try again.",
};
const SAVE_ERROR_MESSAGE = "This couldn't be saved. Check that the device has free space.";
const READ_ERROR_MESSAGE = "This couldn't be read. If it's in cloud storage, download it first.";

function getFileErrorMessage(error: unknown): string {
  if (error instanceof FileRefusedError) return error.message;
  return error instanceof FileReadError ? READ_ERROR_MESSAGE : SAVE_ERROR_MESSAGE;
}

/**
 * Opens `source` and passes each file to `saveFile`, in order. A file that fails does not stop the
 * others. Resolves with a user-facing message for each failure.
 */
export async function captureFiles(
  { picker, scanner }: Pick<Device, 'picker' | 'scanner'>,
  source: CaptureSource,
  saveFile: (file: IncomingFile) => Promise<void>,
  scanOptions?: ScanOptions,
): Promise<string[]> {
  const errorMessages: string[] = [];

  async function handleFile(file: IncomingFile): Promise<boolean> {
    try {
      await saveFile(file);
      return true;
    } catch (error) {
      const reason = getFileErrorMessage(error);
      errorMessages.push(file.name === null ? reason : `${file.name}: ${reason}`);
      return false;
    }
  }

  try {
    if (source === 'camera') {
      await scanner.scanPages(handleFile, scanOptions);
    } else {
      const files = await (source === 'photos' ? picker.pickPhotos() : picker.pickFiles());
      for (const file of files) await handleFile(file);
    }
  } catch {
    errorMessages.push(SOURCE_ERROR_MESSAGES[source]);
  }
  return errorMessages;
}
