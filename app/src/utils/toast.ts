import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

export type ToastType = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastProps {
  action?: ToastAction;
  isDismissible?: boolean;
}

let activeToast: ToastShowParams | null = null;

/** A toast with its own `durationMs` also gets a button that dismisses it. */
function showToast(
  type: ToastType,
  message: string,
  action?: ToastAction,
  durationMs?: number,
): void {
  const defaultDurationMs = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const toast: ToastShowParams = {
    type,
    text1: message,
    props: { action, isDismissible: durationMs !== undefined } satisfies ToastProps,
    visibilityTime: durationMs ?? defaultDurationMs,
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

export function showUndoToast(message: string, onUndo: () => void, durationMs: number): void {
  showToast('info', message, { label: 'Undo', onPress: onUndo }, durationMs);
}

/** Shows the unexpired toast in the topmost host, so that it outlives the modal it appeared in. */
export function restoreActiveToast(): void {
  if (activeToast) Toast.show(activeToast);
}
