import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

export type ToastType = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

let activeToast: ToastShowParams | null = null;

function showToast(type: ToastType, message: string, action?: ToastAction): void {
  const toast: ToastShowParams = {
    type,
    text1: message,
    props: { action },
    visibilityTime: action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: () => {
      if (activeToast === toast) activeToast = null;
    },
  };
  activeToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  showToast('success', message, action);
}

export function showInfoToast(message: string, action?: ToastAction): void {
  showToast('info', message, action);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  showToast('error', message, action);
}

/** Shows the unexpired toast in the topmost host, so that it outlives the modal it appeared in. */
export function restoreActiveToast(): void {
  if (activeToast) Toast.show(activeToast);
}
