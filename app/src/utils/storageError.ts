import { showErrorToast } from './toast';

export const STORAGE_ERROR_MESSAGE =
  "Couldn't save on this device. Free up some space and try again.";

export function showStorageError(): void {
  showErrorToast(STORAGE_ERROR_MESSAGE);
}
