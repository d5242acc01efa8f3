import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastAnimationConfig, type ToastShowParams } from 'react-native-toast-message';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

export const NO_TOAST_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };

export type ToastType = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastProps {
  action?: ToastAction;
  isDismissible?: boolean;
}

let activeToast: { params: ToastShowParams; expiresAtMs: number } | null = null;

/** A toast with its own `durationMs` also gets a button that dismisses it. */
function showToast(
  type: ToastType,
  message: string,
  action?: ToastAction,
  durationMs?: number,
): void {
  const defaultDurationMs = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const visibilityTime = durationMs ?? defaultDurationMs;
  const params: ToastShowParams = {
    type,
    text1: message,
    props: { action, isDismissible: durationMs !== undefined } satisfies ToastProps,
    visibilityTime,
    onHide: () => {
      if (activeToast?.params === params) activeToast = null;
    },
  };
  activeToast = { params, expiresAtMs: Date.now() + visibilityTime };
  Toast.show(params);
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
  if (!activeToast) return;
  const visibilityTime = activeToast.expiresAtMs - Date.now();
  if (visibilityTime <= 0) return;
  Toast.show({ ...activeToast.params, visibilityTime, animationConfig: NO_TOAST_ANIMATION });
}
