import { showErrorToast } from './toast';

export function showStorageError(): void {
  showErrorToast("Couldn't save on this device. Free up some space and try again.");
}
